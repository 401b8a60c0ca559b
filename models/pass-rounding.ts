import type { MeasuredPass, UnitSystem } from '.';
import { AREA_SCALES, LENGTH_SCALES } from './units';

/** Returns a function that rounds successive values so that their sum is the rounded total. */
const createCumulativeRounder = (
  unitSize: number,
): ((value: number) => number) => {
  let total = 0;
  return value => {
    const previousUnitCount = Math.round(total / unitSize);
    total += value;
    return (
      Math.max(0, Math.round(total / unitSize) - previousUnitCount) * unitSize
    );
  };
};

/** Rounds each pass's metrics to whole display units that add up to the event's displayed totals. */
export const roundPassMetrics = (
  passes: MeasuredPass[],
  units: UnitSystem,
): MeasuredPass[] => {
  const roundDistance = createCumulativeRounder(
    LENGTH_SCALES[units].smallUnitSize,
  );
  const roundArea = createCumulativeRounder(AREA_SCALES[units].smallUnitSize);
  return passes.map(pass => ({
    ...pass,
    distanceM: roundDistance(pass.distanceM),
    addedAreaM2: roundArea(pass.addedAreaM2),
  }));
};
