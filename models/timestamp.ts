import type { Timestamp } from '.';

export const toTimestamp = (timeMs: number): Timestamp =>
  new Date(timeMs).toISOString();

/** `timeMs`, or `minimum` if the device clock has been set back to before it. */
export const clampTimestamp = (timeMs: number, minimum: Timestamp): Timestamp =>
  toTimestamp(Math.max(timeMs, Date.parse(minimum)));

export const getIntervalS = (start: Timestamp, end: Timestamp): number =>
  (Date.parse(end) - Date.parse(start)) / 1000;
