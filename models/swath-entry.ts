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

export const createSwathEntry = (
  swathM: number,
  units: UnitSystem,
  decimalSeparator: string,
): SwathEntry => {
  const value = Number(
    (swathM / LENGTH_SCALES[units].smallUnitSize).toFixed(2),
  );
  return {
    text: String(value).replace('.', decimalSeparator),
    units,
    exactM: swathM,
  };
};

/** The limits in display units, rounded inwards to one decimal so that both are accepted. */
export const getSwathLimits = (
  units: UnitSystem,
): { min: number; max: number } => {
  const unitM = LENGTH_SCALES[units].smallUnitSize;
  return {
    min: Math.ceil((MIN_SWATH_M / unitM) * 10) / 10,
    max: Math.floor((MAX_SWATH_M / unitM) * 10) / 10,
  };
};

/** Parses a `SwathEntry` to metres. Accepts a decimal point or comma, and the field's own unit. */
export const swathEntrySchema = z
  .custom<SwathEntry>()
  .transform(({ text, units, exactM }, context) => {
    if (exactM !== null) {
      return exactM;
    }
    const { smallUnit, smallUnitSize } = LENGTH_SCALES[units];
    const digitGroups = text
      .normalize('NFKC')
      .trim()
      .replace(new RegExp(`${smallUnit}$`, 'i'), '')
      .split(/[.,]/)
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
    return Number(decimal) * smallUnitSize;
  })
  .pipe(swathSchema);
