import type { LocationFix } from '.';
import { createPlausibilityFilter } from './plausibility-filter';
import { getDistanceM } from './track-distance';
import { hasUsableAccuracy } from './track-filter';

const SIGNAL_TIMEOUT_MS = 15_000;
const MAX_CURRENT_FIX_AGE_MS = 5000;

export type ReceivedFix = LocationFix & {
  receivedAtMs: number;
  /** Time from measurement to delivery, without any constant offset of the device clock. */
  delayMs: number;
  isOutlier: boolean;
};

export type GpsQuality = 'good' | 'weak' | 'waiting';

export const getGpsQuality = (
  latestFix: ReceivedFix | null,
  nowMs: number,
): GpsQuality => {
  if (
    latestFix === null ||
    Math.abs(nowMs - latestFix.receivedAtMs) >= SIGNAL_TIMEOUT_MS
  ) {
    return 'waiting';
  }
  return hasUsableAccuracy(latestFix) ? 'good' : 'weak';
};

/** Returns `latestFix` if it may position a find: measured under 5 s ago, accurate, no outlier. */
export const getCurrentFix = (
  latestFix: ReceivedFix | null,
  nowMs: number,
): ReceivedFix | null =>
  latestFix !== null &&
  hasUsableAccuracy(latestFix) &&
  !latestFix.isOutlier &&
  Math.abs(nowMs - latestFix.receivedAtMs) + latestFix.delayMs <
    MAX_CURRENT_FIX_AGE_MS
    ? latestFix
    : null;

/** The detector takes each fix in turn. An outlier is a jump that its accuracy does not explain. */
export const createOutlierDetector = (): ((fix: LocationFix) => boolean) => {
  const filter = createPlausibilityFilter<LocationFix>();
  return fix => {
    if (!hasUsableAccuracy(fix) || filter.addFix(fix).length > 0) {
      return false;
    }
    return getDistanceM(filter.getReferenceFix() ?? fix, fix) > fix.accuracyM;
  };
};
