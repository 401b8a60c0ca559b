import type { LocationFix } from '.';
import {
  createPlausibilityFilter,
  MAX_WALKING_SPEED_MPS,
} from './plausibility-filter';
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

const isReportedMotion = (from: LocationFix, to: LocationFix): boolean => {
  const speedMps = to.speedMps ?? 0;
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  return (
    speedMps > MAX_WALKING_SPEED_MPS &&
    getDistanceM(from, to) <= speedMps * elapsedS + to.accuracyM
  );
};

/** The detector takes each fix in turn. An outlier is a jump that neither its accuracy nor its speed explains. */
export const createOutlierDetector = (): ((fix: LocationFix) => boolean) => {
  const filter = createPlausibilityFilter<LocationFix>();
  let previousFix: LocationFix | null = null;
  return fix => {
    if (!hasUsableAccuracy(fix)) {
      return false;
    }
    const isMoving = previousFix !== null && isReportedMotion(previousFix, fix);
    previousFix = fix;
    return (
      filter.addFix(fix).length === 0 &&
      !isMoving &&
      getDistanceM(filter.getReferenceFix() ?? fix, fix) > fix.accuracyM
    );
  };
};
