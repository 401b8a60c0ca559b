import type { LocationFix } from '.';
import { hasUsableAccuracy } from './track-filter';

const MAX_FIX_AGE_MS = 15_000;

type TimedFix = LocationFix & { receivedAtMs: number };

export const getGpsQuality = (
  latestFix: TimedFix | null,
  nowMs: number,
): 'good' | 'weak' | 'waiting' => {
  if (latestFix === null || nowMs - latestFix.receivedAtMs >= MAX_FIX_AGE_MS) {
    return 'waiting';
  }
  return hasUsableAccuracy(latestFix) ? 'good' : 'weak';
};

/** Returns `latestFix` if it is recent and accurate enough to position a find. */
export const getCurrentFix = <Fix extends TimedFix>(
  latestFix: Fix | null,
  nowMs: number,
): Fix | null =>
  getGpsQuality(latestFix, nowMs) === 'good' ? latestFix : null;
