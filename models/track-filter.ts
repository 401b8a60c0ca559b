import type { Coordinate, LocationFix } from '.';
import { createDriveFilter } from './drive-filter';
import type { MotionState } from './drive-filter';
import { createPlausibilityFilter } from './plausibility-filter';
import type { FilteredFix } from './plausibility-filter';
import { getDistanceM } from './track-distance';

const MAX_ACCURACY_M = 25;
const MIN_POINT_SPACING_M = 1;
const MAX_FIRST_FIX_AGE_MS = 5000;

/** The fixes that have not become points, by reason. */
export type OmissionCounts = {
  /** Coordinates or a timestamp that are out of range or not finite. */
  invalid: number;
  inaccurate: number;
  repeatedTimestamp: number;
  /** Unreachable on foot from the previous fix, or earlier than it. */
  tooFast: number;
  /** At walking speed, but part of a drive. */
  driving: number;
  /** Less than 1 m from the previous point. */
  tooClose: number;
};

/** Selects the fixes to store as track points. */
type TrackFilter<Fix> = {
  /** Takes fixes in delivery order. The result can include fixes that were omitted earlier. */
  addFix: (fix: Fix) => FilteredFix<Fix>[];
  /** Call when location updates stop, so that no line bridges the time without them. */
  endSegment: () => void;
  getMotionState: () => MotionState;
  /** The last fix on foot before the latest drive. */
  getDriveStart: () => Fix | null;
  /** The counts and the returned points add up to the number of added fixes. */
  getOmissionCounts: () => OmissionCounts;
};

export const hasValidCoordinates = ({ lat, lng }: Coordinate): boolean =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180;

export const hasUsableAccuracy = ({ accuracyM }: LocationFix): boolean =>
  Number.isFinite(accuracyM) && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;

/** Creates the filter for the fixes that follow one Record command. */
export const createTrackFilter = <
  Fix extends LocationFix,
>(): TrackFilter<Fix> => {
  const plausibilityFilter = createPlausibilityFilter<Fix>();
  const driveFilter = createDriveFilter<Fix>();
  const counts: OmissionCounts = {
    invalid: 0,
    inaccurate: 0,
    repeatedTimestamp: 0,
    tooFast: 0,
    driving: 0,
    tooClose: 0,
  };
  let lastStoredFix: Fix | null = null;

  const applySpacing = (fixes: FilteredFix<Fix>[]): FilteredFix<Fix>[] =>
    fixes.filter(({ fix, isSegmentStart }) => {
      const isStored =
        isSegmentStart ||
        lastStoredFix === null ||
        getDistanceM(lastStoredFix, fix) >= MIN_POINT_SPACING_M;
      lastStoredFix = isStored ? fix : lastStoredFix;
      return isStored;
    });

  return {
    addFix: fix => {
      const isValid =
        hasValidCoordinates(fix) && Number.isFinite(fix.timestampMs);
      if (!isValid || !hasUsableAccuracy(fix)) {
        counts[isValid ? 'inaccurate' : 'invalid'] += 1;
        plausibilityFilter.noteDiscardedFix();
        return [];
      }
      if (plausibilityFilter.hasRepeatedTimestamp(fix)) {
        counts.repeatedTimestamp += 1;
        return [];
      }
      const acceptedFixes = plausibilityFilter.addFix(fix);
      const walkedFixes = driveFilter.addFix(fix, acceptedFixes);
      const storedFixes = applySpacing(walkedFixes);
      // A difference is negative when a stage releases fixes that it had omitted.
      counts.tooFast += 1 - acceptedFixes.length;
      counts.driving += acceptedFixes.length - walkedFixes.length;
      counts.tooClose += walkedFixes.length - storedFixes.length;
      return storedFixes;
    },
    endSegment: plausibilityFilter.endSegment,
    getMotionState: driveFilter.getMotionState,
    getDriveStart: driveFilter.getDriveStart,
    getOmissionCounts: () => ({ ...counts }),
  };
};

/**
 * The time of a fix's measurement, from the Record command at the earliest. A fix that is dated
 * long before Record, or after its delivery, has the time of its delivery.
 */
export const getStoredTimeMs = (
  { receivedAtMs, delayMs }: { receivedAtMs: number; delayMs: number },
  resumedAtMs: number,
): number => {
  const measuredAtMs = receivedAtMs - delayMs;
  const isMisdated = measuredAtMs < resumedAtMs - MAX_FIRST_FIX_AGE_MS;
  return Math.max(resumedAtMs, isMisdated ? receivedAtMs : measuredAtMs);
};
