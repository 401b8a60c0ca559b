import type { MeasuredPass, UnitSystem } from '.';
import {
  getActiveDurationS,
  getDurationS,
  getPausedDurationS,
} from './pass-duration';
import { AREA_SCALES, LENGTH_SCALES } from './units';

export type RoundedPass = MeasuredPass & {
  activeDurationS: number;
  pausedDurationS: number;
  /** The time that `trim` excludes. */
  trimmedDurationS: number;
};

/** Returns a function that rounds successive values so that their sum is the rounded total. */
export const createCumulativeRounder = (
  unitSize: number,
  roundValue: (value: number) => number = Math.round,
): ((value: number) => number) => {
  let total = 0;
  return value => {
    const previousUnitCount = roundValue(total / unitSize);
    total += value;
    return (
      Math.max(0, roundValue(total / unitSize) - previousUnitCount) * unitSize
    );
  };
};

/** Rounds each pass's metrics to whole display units that add up to the event's displayed totals. */
export const roundPassMetrics = (
  passes: MeasuredPass[],
  units: UnitSystem,
  nowMs: number,
): RoundedPass[] => {
  const roundDistance = createCumulativeRounder(
    LENGTH_SCALES[units].smallUnitSize,
  );
  const roundArea = createCumulativeRounder(AREA_SCALES[units].smallUnitSize);
  const roundDuration = createCumulativeRounder(1, Math.floor);
  return passes.map(pass => ({
    ...pass,
    distanceM: roundDistance(pass.distanceM),
    addedAreaM2: roundArea(pass.addedAreaM2),
    activeDurationS: roundDuration(getActiveDurationS([pass], nowMs)),
    pausedDurationS: getPausedDurationS(pass),
    trimmedDurationS: Math.round(
      getDurationS([{ ...pass, trim: null }], nowMs) -
        getDurationS([pass], nowMs),
    ),
  }));
};
