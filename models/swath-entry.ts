import { clamp, round } from 'es-toolkit/math';
import { z } from 'zod';
import type { UnitSystem } from '.';
import { LENGTH_SCALES } from './units';
import {
  addViolation,
  MAX_SWATH_M,
  MIN_SWATH_M,
  swathSchema,
} from './validation';

/** The value of a swath field. */
export type SwathEntry = {
  text: string;
  units: UnitSystem;
  /** The width that `text` was rounded from; null once the user has edited `text`. */
  exactM: number | null;
};

/** Arabic, Persian, N’Ko, Devanagari, Bengali, Thai, Tibetan, Burmese and Ol Chiki. */
const ZERO_DIGIT_CODES = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0x1c50,
];
/** A point, a comma, the Arabic decimal separator or the Arabic comma. */
const SEPARATOR_PATTERN = /[.,\u066b\u060c]/;
const DIRECTION_MARK_PATTERN = /[\u061c\u200e\u200f]/g;

const toAsciiDigits = (text: string): string =>
  text.replace(/./g, character => {
    const digit = ZERO_DIGIT_CODES.map(
      code => character.charCodeAt(0) - code,
    ).find(offset => offset >= 0 && offset <= 9);
    return String(digit ?? character);
  });

const toDisplayedWidth = (swathM: number, units: UnitSystem): number =>
  round(swathM / LENGTH_SCALES[units].smallUnitSize, 2);

export const createSwathEntry = (
  swathM: number,
  units: UnitSystem,
  decimalSeparator: string,
): SwathEntry => ({
  text: String(toDisplayedWidth(swathM, units)).replace('.', decimalSeparator),
  units,
  exactM: swathM,
});

/** The limits as the field displays them. */
export const getSwathLimits = (
  units: UnitSystem,
): { min: number; max: number } => ({
  min: toDisplayedWidth(MIN_SWATH_M, units),
  max: toDisplayedWidth(MAX_SWATH_M, units),
});

/** Parses a `SwathEntry` to meters. Accepts local digits, a decimal point or comma, and the field's own unit. */
export const swathEntrySchema = z
  .custom<SwathEntry>()
  .transform(({ text, units, exactM }, context) => {
    if (exactM !== null) {
      return exactM;
    }
    const { smallUnit, smallUnitSize } = LENGTH_SCALES[units];
    const digitGroups = toAsciiDigits(text.normalize('NFKC'))
      .replace(DIRECTION_MARK_PATTERN, '')
      .trim()
      .replace(new RegExp(`${smallUnit}$`, 'i'), '')
      .split(SEPARATOR_PATTERN)
      .map(group => group.trim());
    const decimal = digitGroups.join('.');
    if (digitGroups.length > 2) {
      addViolation(
        context,
        { rule: 'multipleSeparators' },
        `must have at most one decimal separator, received "${text}"`,
      );
    } else if (!/^-?(\d+|\d+\.\d*|\.\d+)$/.test(decimal)) {
      addViolation(
        context,
        { rule: 'notNumeric' },
        `must be a decimal number, received "${text}"`,
      );
    }
    const width = Number(decimal);
    const { min, max } = getSwathLimits(units);
    // A displayed limit can be rounded outward: 32.81 ft is 10.0005 m.
    return width >= min && width <= max
      ? clamp(width * smallUnitSize, MIN_SWATH_M, MAX_SWATH_M)
      : width * smallUnitSize;
  })
  .pipe(swathSchema);
