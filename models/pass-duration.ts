import { clamp, sumBy } from 'es-toolkit/math';
import type { Interval, Pass } from '.';
import { clampTimestamp, getIntervalS, toTimestamp } from './timestamp';

/** The part of `pass` that counts. An open pass counts up to its pause, or `nowMs`. */
export const getCountedInterval = (pass: Pass, nowMs: number): Interval =>
  pass.trim ?? {
    startedAt: pass.startedAt,
    endedAt:
      pass.endedAt ?? pass.pausedAt ?? clampTimestamp(nowMs, pass.resumedAt),
  };

const getOverlapS = (first: Interval, second: Interval): number =>
  Math.max(
    0,
    getIntervalS(
      first.startedAt > second.startedAt ? first.startedAt : second.startedAt,
      first.endedAt < second.endedAt ? first.endedAt : second.endedAt,
    ),
  );

export const getDurationS = (passes: Pass[], nowMs: number): number =>
  sumBy(passes, pass => {
    const { startedAt, endedAt } = getCountedInterval(pass, nowMs);
    return getIntervalS(startedAt, endedAt);
  });

/** The paused time inside the part of `pass` that counts. */
export const getPausedDurationS = (pass: Pass): number =>
  sumBy(pass.pauses, pause => getOverlapS(pause, pass.trim ?? pause));

/** `getDurationS` without the pauses. */
export const getActiveDurationS = (passes: Pass[], nowMs: number): number =>
  Math.max(0, getDurationS(passes, nowMs) - sumBy(passes, getPausedDurationS));

/** Limits `trim` to a closed pass. Null if it leaves the whole pass. */
export const limitTrim = (pass: Pass, trim: Interval): Interval | null => {
  const [startedAt, endedAt] = [trim.startedAt, trim.endedAt].map(time =>
    toTimestamp(
      clamp(
        Date.parse(time),
        Date.parse(pass.startedAt),
        Date.parse(pass.endedAt ?? time),
      ),
    ),
  );
  return startedAt === pass.startedAt && endedAt === pass.endedAt
    ? null
    : { startedAt, endedAt };
};
