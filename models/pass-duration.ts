import { sumBy } from 'es-toolkit/math';
import type { Pass } from '.';
import { clampTimestamp, getIntervalS } from './timestamp';

/** Time from the start to the end of each pass. An open pass counts up to its pause, or `nowMs`. */
export const getDurationS = (passes: Pass[], nowMs: number): number =>
  sumBy(passes, pass =>
    getIntervalS(
      pass.startedAt,
      pass.endedAt ?? pass.pausedAt ?? clampTimestamp(nowMs, pass.resumedAt),
    ),
  );

/** `getDurationS` without the pauses. */
export const getActiveDurationS = (passes: Pass[], nowMs: number): number =>
  Math.max(
    0,
    getDurationS(passes, nowMs) - sumBy(passes, pass => pass.pausedDurationS),
  );
