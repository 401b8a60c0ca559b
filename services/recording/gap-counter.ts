import type { MissedTime } from './types';

/** A shorter time without usable fixes is not reported. */
const MIN_GAP_MS = 120_000;
/** Inaccurate fixes at longer intervals count as none. */
const MAX_WEAK_FIX_INTERVAL_MS = 30_000;

type Gaps = Pick<MissedTime, 'cause' | 'durationS'>;

/** Adds up the long gaps between the usable fixes of one recording. */
export type GapCounter = {
  addFix: (timeMs: number, isUsable: boolean) => void;
  noteUpdatesStopped: () => void;
  /** Includes the gap that is open at `nowMs`, which fixes that arrive late can still fill. */
  getGaps: (nowMs: number) => Gaps | null;
  /** Forgets the time before `timeMs`. */
  resetGaps: (timeMs: number) => void;
};

export const createGapCounter = (startTimeMs: number): GapCounter => {
  let closedGaps: Gaps | null = null;
  let lastUsableAtMs = startTimeMs;
  let weakFixCount = 0;
  let haveUpdatesStopped = false;

  const getCause = (gapMs: number): Gaps['cause'] => {
    if (haveUpdatesStopped) {
      return 'off-screen';
    }
    return weakFixCount * MAX_WEAK_FIX_INTERVAL_MS >= gapMs
      ? 'weak-signal'
      : 'no-fixes';
  };

  const getGaps = (nowMs: number): Gaps | null => {
    const gapMs = nowMs - lastUsableAtMs;
    return gapMs < MIN_GAP_MS
      ? closedGaps
      : {
          cause: getCause(gapMs),
          durationS: (closedGaps?.durationS ?? 0) + Math.floor(gapMs / 1000),
        };
  };

  const openGap = (timeMs: number): void => {
    lastUsableAtMs = timeMs;
    weakFixCount = 0;
    haveUpdatesStopped = false;
  };

  return {
    addFix: (timeMs, isUsable) => {
      if (!isUsable) {
        weakFixCount += 1;
      } else if (timeMs > lastUsableAtMs) {
        closedGaps = getGaps(timeMs);
        openGap(timeMs);
      }
    },
    noteUpdatesStopped: () => {
      haveUpdatesStopped = true;
    },
    getGaps,
    resetGaps: timeMs => {
      closedGaps = null;
      openGap(timeMs);
    },
  };
};
