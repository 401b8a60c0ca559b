import type { Coordinate, LocationFix } from '.';
import { getDistanceM } from './track-distance';

const MAX_ACCURACY_M = 25;
const MAX_SPEED_MPS = 3;
const MAX_GAP_MS = 60_000;
const MIN_POINT_SPACING_M = 1;
/** Consecutive rejections after which the reference fix is no longer trusted. */
const MAX_REJECTION_COUNT = 3;
/** Consecutive, mutually plausible fixes that replace an untrusted reference fix. */
const RESTART_FIX_COUNT = 3;

/** A fix to store as a track point. */
export type FilteredFix<Fix> = {
  fix: Fix;
  isSegmentStart: boolean;
};

/** Takes fixes in delivery order. Its result can include fixes that it rejected earlier. */
export type TrackFilter<Fix> = (fix: Fix) => FilteredFix<Fix>[];

type SegmentState = {
  /** The last accepted fix, stored or not. */
  referenceFix: LocationFix;
  lastStoredFix: LocationFix;
};

export const hasValidCoordinates = ({ lat, lng }: Coordinate): boolean =>
  Number.isFinite(lat) &&
  Number.isFinite(lng) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180;

export const hasUsableAccuracy = ({ accuracyM }: LocationFix): boolean =>
  Number.isFinite(accuracyM) && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;

const isGap = (from: LocationFix, to: LocationFix): boolean =>
  to.timestampMs - from.timestampMs > MAX_GAP_MS;

const isPlausibleStep = (from: LocationFix, to: LocationFix): boolean => {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  return (
    elapsedS > 0 &&
    !isGap(from, to) &&
    getDistanceM(from, to) <= MAX_SPEED_MPS * elapsedS
  );
};

const extendSegment = <Fix extends LocationFix>(
  segment: SegmentState,
  fix: Fix,
): FilteredFix<Fix>[] => {
  segment.referenceFix = fix;
  if (getDistanceM(segment.lastStoredFix, fix) < MIN_POINT_SPACING_M) {
    return [];
  }
  segment.lastStoredFix = fix;
  return [{ fix, isSegmentStart: false }];
};

/** Creates the filter for the fixes that follow one Record command. */
export const createTrackFilter = <
  Fix extends LocationFix,
>(): TrackFilter<Fix> => {
  let segment: SegmentState | null = null;
  let rejectionCount = 0;
  /** The latest rejected fixes that are plausible among themselves. */
  let candidates: Fix[] = [];

  const resetRejections = (): void => {
    rejectionCount = 0;
    candidates = [];
  };

  const startSegment = ([fix, ...laterFixes]: Fix[]): FilteredFix<Fix>[] => {
    const newSegment = {
      referenceFix: fix,
      lastStoredFix: fix,
    };
    segment = newSegment;
    resetRejections();
    return [
      { fix, isSegmentStart: true },
      ...laterFixes.flatMap(laterFix => extendSegment(newSegment, laterFix)),
    ];
  };

  return fix => {
    if (
      !hasValidCoordinates(fix) ||
      !hasUsableAccuracy(fix) ||
      !Number.isFinite(fix.timestampMs)
    ) {
      return [];
    }
    if (segment === null || isGap(segment.referenceFix, fix)) {
      return startSegment([fix]);
    }
    const lastCandidate = candidates.at(-1);
    if (
      fix.timestampMs === segment.referenceFix.timestampMs ||
      fix.timestampMs === lastCandidate?.timestampMs
    ) {
      return [];
    }
    if (
      rejectionCount < MAX_REJECTION_COUNT &&
      isPlausibleStep(segment.referenceFix, fix)
    ) {
      resetRejections();
      return extendSegment(segment, fix);
    }
    rejectionCount += 1;
    candidates =
      lastCandidate && isPlausibleStep(lastCandidate, fix)
        ? [...candidates, fix]
        : [fix];
    return candidates.length === RESTART_FIX_COUNT
      ? startSegment(candidates)
      : [];
  };
};

/** A fix's own time, unless it lies outside the interval from the Record command to its delivery. */
export const getStoredTimeMs = (
  timestampMs: number,
  resumedAtMs: number,
  receivedAtMs: number,
): number =>
  timestampMs < resumedAtMs || timestampMs > receivedAtMs
    ? receivedAtMs
    : timestampMs;
