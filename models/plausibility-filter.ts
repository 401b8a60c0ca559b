import type { LocationFix } from '.';
import { getDistanceM } from './track-distance';

export const MAX_WALKING_SPEED_MPS = 3;
const MAX_GAP_MS = 60_000;
/** The longest line that may bridge discarded fixes. */
const MAX_BRIDGED_DISTANCE_M = 10;
/** Consecutive rejections after which the reference fix is no longer trusted. */
const MAX_REJECTION_COUNT = 3;
/** Consecutive, mutually plausible fixes that replace an untrusted reference fix. */
const RESTART_FIX_COUNT = 3;

export type FilteredFix<Fix> = { fix: Fix; isSegmentStart: boolean };

/** Accepts the fixes that a walker can reach from the reference fix, the last accepted one. */
type PlausibilityFilter<Fix> = {
  /** Returns the accepted fixes, which can include ones that were rejected earlier. */
  addFix: (fix: Fix) => FilteredFix<Fix>[];
  hasRepeatedTimestamp: (fix: Fix) => boolean;
  getReferenceFix: () => Fix | null;
  /** Notes that a fix was too inaccurate to be added. */
  noteDiscardedFix: () => void;
  /** Makes the next fix start a segment. */
  endSegment: () => void;
};

const isGap = (from: LocationFix, to: LocationFix): boolean =>
  to.timestampMs - from.timestampMs > MAX_GAP_MS;

const isPlausibleStep = (from: LocationFix, to: LocationFix): boolean => {
  const elapsedS = (to.timestampMs - from.timestampMs) / 1000;
  return (
    elapsedS > 0 &&
    !isGap(from, to) &&
    getDistanceM(from, to) <= MAX_WALKING_SPEED_MPS * elapsedS
  );
};

export const createPlausibilityFilter = <
  Fix extends LocationFix,
>(): PlausibilityFilter<Fix> => {
  let referenceFix: Fix | null = null;
  let hasDiscardedFix = false;
  let rejectionCount = 0;
  /** The latest rejected fixes that are plausible among themselves. */
  let candidates: Fix[] = [];

  const hasRepeatedTimestamp = ({ timestampMs }: Fix): boolean =>
    timestampMs === referenceFix?.timestampMs ||
    timestampMs === candidates.at(-1)?.timestampMs;

  const acceptFix = (fix: Fix, isSegmentStart: boolean): FilteredFix<Fix> => {
    const lastCandidate = candidates.at(-1);
    // A cached position that alternates with better fixes elsewhere must not hold the track.
    const keepsCandidates =
      lastCandidate !== undefined &&
      fix.accuracyM > lastCandidate.accuracyM &&
      !isPlausibleStep(lastCandidate, fix);
    if (!keepsCandidates) {
      candidates = [];
    }
    referenceFix = fix;
    hasDiscardedFix = false;
    rejectionCount = 0;
    return { fix, isSegmentStart };
  };

  const rejectFix = (fix: Fix): FilteredFix<Fix>[] => {
    const lastCandidate = candidates.at(-1);
    rejectionCount += 1;
    candidates =
      lastCandidate && isPlausibleStep(lastCandidate, fix)
        ? [...candidates, fix]
        : [fix];
    return candidates.length < RESTART_FIX_COUNT
      ? []
      : candidates
          .splice(0)
          .map((candidate, index) => acceptFix(candidate, index === 0));
  };

  return {
    addFix: fix => {
      if (referenceFix === null || isGap(referenceFix, fix)) {
        return [acceptFix(fix, true)];
      }
      if (hasRepeatedTimestamp(fix)) {
        return [];
      }
      if (
        rejectionCount >= MAX_REJECTION_COUNT ||
        !isPlausibleStep(referenceFix, fix)
      ) {
        return rejectFix(fix);
      }
      const isUnobservedStep =
        hasDiscardedFix &&
        getDistanceM(referenceFix, fix) > MAX_BRIDGED_DISTANCE_M;
      return [acceptFix(fix, isUnobservedStep)];
    },
    hasRepeatedTimestamp,
    getReferenceFix: () => referenceFix,
    noteDiscardedFix: () => {
      hasDiscardedFix = true;
    },
    endSegment: () => {
      referenceFix = null;
      candidates = [];
    },
  };
};
