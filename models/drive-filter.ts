import type { LocationFix } from '.';
import { MAX_WALKING_SPEED_MPS } from './plausibility-filter';
import type { FilteredFix } from './plausibility-filter';
import { getDistanceM } from './track-distance';

/** An implied speed includes position error, so more of it is required. */
const MIN_DRIVE_SPEEDS_MPS = { reported: 5, implied: 12 };
const MIN_DRIVE_DISTANCE_M = 150;
/** A faster step between two fixes is a position error. */
const MAX_DRIVE_SPEED_MPS = 60;
/** Fewer consecutive fixes above walking speed are outliers. */
const MIN_FAST_FIX_COUNT = 3;
const MIN_WALK_DURATION_MS = 180_000;
const MIN_WALK_EXTENT_M = 20;
/** Lanes in a plot that is smaller than `MIN_WALK_EXTENT_M` are a walk too. */
const MIN_WALK_DISTANCE_M = 60;
const MIN_WALKING_SPEED_MPS = 0.3;

/** In `after-drive`, accepted fixes are withheld until they amount to a walk. */
export type MotionState = 'walking' | 'too-fast' | 'driving' | 'after-drive';

/** Withholds the slow parts of a drive, such as junctions and queues. */
type DriveFilter<Fix> = {
  /** Takes `fix` with the plausibility filter's result for it, and returns the fixes on foot. */
  addFix: (fix: Fix, acceptedFixes: FilteredFix<Fix>[]) => FilteredFix<Fix>[];
  getMotionState: () => MotionState;
  /** The last fix on foot before the latest drive. */
  getDriveStart: () => Fix | null;
};

type PendingWalk<Fix> = {
  fixes: FilteredFix<Fix>[];
  segmentStart: Fix | null;
  durationMs: number;
  /** The greatest distance from a segment's start, which drift does not add up to. */
  extentM: number;
  /** The distance covered at a reported walking speed. */
  distanceM: number;
};

const extendWalk = <Fix extends LocationFix>(
  walk: PendingWalk<Fix>,
  { fix, isSegmentStart }: FilteredFix<Fix>,
): void => {
  const previousFix = walk.fixes.at(-1)?.fix;
  if (isSegmentStart || !previousFix || !walk.segmentStart) {
    walk.segmentStart = fix;
  } else {
    walk.durationMs += fix.timestampMs - previousFix.timestampMs;
    walk.extentM = Math.max(walk.extentM, getDistanceM(walk.segmentStart, fix));
    if ((fix.speedMps ?? 0) >= MIN_WALKING_SPEED_MPS) {
      walk.distanceM += getDistanceM(previousFix, fix);
    }
  }
  walk.fixes.push({ fix, isSegmentStart: walk.segmentStart === fix });
};

type Speed = { speedMps: number; source: keyof typeof MIN_DRIVE_SPEEDS_MPS };

/** The meter returns a fix's reported speed, or its implied speed if the source reports none. */
const createSpeedMeter = (): ((fix: LocationFix) => Speed) => {
  let previousFix: LocationFix | null = null;
  let isSpeedReported = false;
  return fix => {
    const from = previousFix ?? fix;
    previousFix = fix;
    isSpeedReported ||= (fix.speedMps ?? 0) > 0;
    if (isSpeedReported && fix.speedMps !== null) {
      return { speedMps: fix.speedMps, source: 'reported' };
    }
    const speedMps =
      (getDistanceM(from, fix) * 1000) / (fix.timestampMs - from.timestampMs);
    return {
      speedMps: speedMps <= MAX_DRIVE_SPEED_MPS ? speedMps : 0,
      source: 'implied',
    };
  };
};

export const createDriveFilter = <
  Fix extends LocationFix,
>(): DriveFilter<Fix> => {
  const measureSpeed = createSpeedMeter();
  let lastWalkedFix: Fix | null = null;
  let driveStart: Fix | null = null;
  let fastFixCount = 0;
  /** Set from the start of a drive until a walk has ended it. */
  let pendingWalk: PendingWalk<Fix> | null = null;

  const detectDrive = (fix: Fix, { speedMps, source }: Speed): void => {
    fastFixCount += 1;
    const isDriveSpeedAndDistance =
      lastWalkedFix !== null &&
      speedMps >= MIN_DRIVE_SPEEDS_MPS[source] &&
      getDistanceM(lastWalkedFix, fix) > MIN_DRIVE_DISTANCE_M;
    if (
      fastFixCount >= MIN_FAST_FIX_COUNT &&
      (pendingWalk || isDriveSpeedAndDistance)
    ) {
      driveStart = lastWalkedFix;
      pendingWalk = {
        fixes: [],
        segmentStart: null,
        durationMs: 0,
        extentM: 0,
        distanceM: 0,
      };
    }
  };

  const releaseFixes = (fixes: FilteredFix<Fix>[]): FilteredFix<Fix>[] => {
    const walk = pendingWalk;
    if (!walk) {
      return fixes;
    }
    fixes.forEach(fix => extendWalk(walk, fix));
    if (
      walk.durationMs < MIN_WALK_DURATION_MS ||
      (walk.extentM < MIN_WALK_EXTENT_M && walk.distanceM < MIN_WALK_DISTANCE_M)
    ) {
      return [];
    }
    pendingWalk = null;
    return walk.fixes;
  };

  return {
    addFix: (fix, acceptedFixes) => {
      const speed = measureSpeed(fix);
      // A fix after a gap is accepted at any speed, so only a step shows walking.
      const isWalkingStep = acceptedFixes.at(-1)?.isSegmentStart === false;
      if (isWalkingStep) {
        fastFixCount = 0;
      } else if (speed.speedMps > MAX_WALKING_SPEED_MPS) {
        detectDrive(fix, speed);
      }
      const walkedFixes = releaseFixes(acceptedFixes);
      if (!pendingWalk && (isWalkingStep || !lastWalkedFix)) {
        lastWalkedFix = fix;
      }
      return walkedFixes;
    },
    getMotionState: () => {
      const isFast = fastFixCount >= MIN_FAST_FIX_COUNT;
      if (pendingWalk) {
        return isFast ? 'driving' : 'after-drive';
      }
      return isFast ? 'too-fast' : 'walking';
    },
    getDriveStart: () => driveStart,
  };
};
