import sortedIndex from 'es-toolkit/compat/sortedIndex';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import { clamp } from 'es-toolkit/math';
import type { Coordinate, Interval, TrackPoint } from '.';
import { toTimestamp } from './timestamp';
import { createDistanceCounter } from './track-distance';

const MIN_TRIM_DURATION_MS = 1000;

export type TrimEdge = 'start' | 'end';
/** In epoch milliseconds, inclusive. */
export type TimeRange = Record<TrimEdge, number>;

/** The points of a pass as parallel arrays, so that a trim is found by binary search. */
export type IndexedTrack = {
  coordinates: Coordinate[];
  /** Never decreasing. */
  timesMs: number[];
  /** From the first point. */
  distancesM: number[];
  /** The index of the first point of each segment. */
  segmentStarts: number[];
};

export type SplitTrack = {
  keptLines: Coordinate[][];
  trimmedLines: Coordinate[][];
  keptDistanceM: number;
};

export const toTimeRange = ({ startedAt, endedAt }: Interval): TimeRange => ({
  start: Date.parse(startedAt),
  end: Date.parse(endedAt),
});

export const toInterval = ({ start, end }: TimeRange): Interval => ({
  startedAt: toTimestamp(start),
  endedAt: toTimestamp(end),
});

/** `addPoints` takes the points of one pass in order, and extends `track`. */
export const createTrackIndexer = (): {
  track: IndexedTrack;
  addPoints: (points: TrackPoint[]) => void;
} => {
  const track: IndexedTrack = {
    coordinates: [],
    timesMs: [],
    distancesM: [],
    segmentStarts: [],
  };
  const countDistance = createDistanceCounter();
  let segment = -1;
  let timeMs = -Infinity;
  let distanceM = 0;
  const addPoint = (point: TrackPoint): void => {
    if (point.segment !== segment) {
      segment = point.segment;
      track.segmentStarts.push(track.coordinates.length);
    }
    timeMs = Math.max(timeMs, Date.parse(point.timestamp));
    distanceM += countDistance(point);
    track.coordinates.push({ lat: point.lat, lng: point.lng });
    track.timesMs.push(timeMs);
    track.distancesM.push(distanceM);
  };
  return { track, addPoints: points => points.forEach(addPoint) };
};

/** One line for each segment that has two points or more from `fromIndex` up to `toIndex`. */
const sliceLines = (
  { coordinates, segmentStarts }: IndexedTrack,
  fromIndex: number,
  toIndex: number,
): Coordinate[][] =>
  segmentStarts
    .map((startIndex, segmentIndex) =>
      coordinates.slice(
        Math.max(startIndex, fromIndex),
        Math.min(segmentStarts[segmentIndex + 1] ?? toIndex, toIndex),
      ),
    )
    .filter(line => line.length >= 2);

/** A trimmed line includes the kept point that it adjoins. */
export const splitTrack = (
  track: IndexedTrack,
  trim: TimeRange,
): SplitTrack => {
  const { coordinates, timesMs, distancesM } = track;
  const firstIndex = sortedIndex(timesMs, trim.start);
  const lastIndex = sortedLastIndex(timesMs, trim.end) - 1;
  if (firstIndex > lastIndex) {
    return {
      keptLines: [],
      trimmedLines: sliceLines(track, 0, coordinates.length),
      keptDistanceM: 0,
    };
  }
  return {
    keptLines: sliceLines(track, firstIndex, lastIndex + 1),
    trimmedLines: [
      ...sliceLines(track, 0, firstIndex + 1),
      ...sliceLines(track, lastIndex, coordinates.length),
    ],
    keptDistanceM: distancesM[lastIndex] - distancesM[firstIndex],
  };
};

/** Moves `edge` as near to `timeMs` as `limits` and the other edge allow. */
export const moveTrimEdge = (
  trim: TimeRange,
  limits: TimeRange,
  edge: TrimEdge,
  timeMs: number,
): TimeRange => ({
  ...trim,
  [edge]: clamp(
    edge === 'start'
      ? Math.min(Math.round(timeMs), trim.end - MIN_TRIM_DURATION_MS)
      : Math.max(Math.round(timeMs), trim.start + MIN_TRIM_DURATION_MS),
    limits.start,
    limits.end,
  ),
});

/**
 * `timeMs + stepMs`, or the next point in that direction if it is further, so that one step
 * crosses a pause or a drive.
 */
export const stepTrimTime = (
  { timesMs }: IndexedTrack,
  timeMs: number,
  stepMs: number,
): number =>
  stepMs > 0
    ? Math.max(
        timeMs + stepMs,
        timesMs[sortedLastIndex(timesMs, timeMs)] ?? timeMs,
      )
    : Math.min(
        timeMs + stepMs,
        timesMs[sortedIndex(timesMs, timeMs) - 1] ?? timeMs,
      );
