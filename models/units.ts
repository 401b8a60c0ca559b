import type { UnitSystem } from '.';

const METERS_PER_FOOT = 0.3048;

type Unit = 'm' | 'km' | 'ft' | 'mi' | 'm2' | 'ha' | 'ft2' | 'ac';
export type Quantity = { value: number; unit: Unit; fractionDigits: number };

type UnitScale = {
  smallUnit: Unit;
  /** Size of `smallUnit` in meters or square meters. */
  smallUnitSize: number;
  largeUnit: Unit;
  smallUnitsPerLargeUnit: number;
};

export const LENGTH_SCALES: Record<UnitSystem, UnitScale> = {
  metric: {
    smallUnit: 'm',
    smallUnitSize: 1,
    largeUnit: 'km',
    smallUnitsPerLargeUnit: 1000,
  },
  imperial: {
    smallUnit: 'ft',
    smallUnitSize: METERS_PER_FOOT,
    largeUnit: 'mi',
    smallUnitsPerLargeUnit: 5280,
  },
};

export const AREA_SCALES: Record<UnitSystem, UnitScale> = {
  metric: {
    smallUnit: 'm2',
    smallUnitSize: 1,
    largeUnit: 'ha',
    smallUnitsPerLargeUnit: 10_000,
  },
  imperial: {
    smallUnit: 'ft2',
    smallUnitSize: METERS_PER_FOOT ** 2,
    largeUnit: 'ac',
    smallUnitsPerLargeUnit: 43_560,
  },
};

/** Whole small units below one large unit; otherwise large units with two decimals. */
export const toQuantity = (metricValue: number, scale: UnitScale): Quantity => {
  const value = metricValue / scale.smallUnitSize;
  return Math.round(value) < scale.smallUnitsPerLargeUnit
    ? { value, unit: scale.smallUnit, fractionDigits: 0 }
    : {
        value: value / scale.smallUnitsPerLargeUnit,
        unit: scale.largeUnit,
        fractionDigits: 2,
      };
};

/** The longest length of 1, 2 or 5 × 10ⁿ display units that is at most `maxLengthM`. */
export const getRoundLength = (
  maxLengthM: number,
  units: UnitSystem,
): Quantity & { lengthM: number } => {
  const scale = LENGTH_SCALES[units];
  const largeUnitM = scale.smallUnitSize * scale.smallUnitsPerLargeUnit;
  const isLarge = maxLengthM >= largeUnitM;
  const unitM = isLarge ? largeUnitM : scale.smallUnitSize;
  const exponent = Math.floor(Math.log10(maxLengthM / unitM));
  const mantissa = maxLengthM / unitM / 10 ** exponent;
  const value = ([5, 2].find(step => step <= mantissa) ?? 1) * 10 ** exponent;
  return {
    value,
    unit: isLarge ? scale.largeUnit : scale.smallUnit,
    fractionDigits: Math.max(0, -exponent),
    lengthM: value * unitM,
  };
};
