import type { Interval, LocationFix } from '../../models';
import { toCalendarDate } from '../../models/calendar-date';
import { toTimestamp } from '../../models/timestamp';
import { getDistanceM } from '../../models/track-distance';
import {
  createTrackFilter,
  hasValidCoordinates,
} from '../../models/track-filter';
import type { OmissionCounts } from '../../models/track-filter';
import type { GpxPoint } from './gpx-reader';

/** The longest step that the track filter accepts: 3 m/s for 60 s. */
const MAX_STEP_M = 180;
/** A walk that continues through midnight with no longer gap stays one pass. */
const MAX_MIDNIGHT_GAP_MS = 3_600_000;
const MAX_PASS_DURATION_MS = 86_400_000;
/** Receivers also start a `trkseg` after a brief loss of signal. */
const MIN_PAUSE_MS = 60_000;

export type OmittedPointCounts = OmissionCounts & {
  /** Timed points that would each be a segment of their own. */
  isolated: number;
};

/** The accepted points of one track on one day. */
export type TrackPart = {
  pointCount: number;
  segmentCount: number;
  firstPoint: GpxPoint | null;
  lastPoint: GpxPoint | null;
  /** Null if no point is timed. */
  timeRange: { startMs: number; endMs: number } | null;
  /** The time between the track's `trkseg` elements. */
  pauses: Interval[];
};

export type TrackSplitter = {
  addPoint: (point: GpxPoint) => void;
  endSegment: () => void;
  getOmittedCounts: () => OmittedPointCounts;
};

type SplitterOptions = {
  /** True for a pass that this app has exported, which is already filtered and must stay whole. */
  isRecordedPass: boolean;
  /** Returns the part that receives the next points. */
  startPart: () => TrackPart;
  /** `part` already includes `point`. */
  onPoint: (point: GpxPoint, part: TrackPart) => void;
};

export const createTrackPart = (): TrackPart => ({
  pointCount: 0,
  segmentCount: 0,
  firstPoint: null,
  lastPoint: null,
  timeRange: null,
  pauses: [],
});

const isOnAnotherDay = (
  { timeMs }: GpxPoint,
  { timeRange }: TrackPart,
): boolean =>
  timeMs !== null &&
  timeRange !== null &&
  (Math.abs(timeMs - timeRange.endMs) > MAX_MIDNIGHT_GAP_MS ||
    timeMs - timeRange.startMs > MAX_PASS_DURATION_MS) &&
  toCalendarDate(timeMs) !== toCalendarDate(timeRange.startMs);

const extendTimeRange = (
  part: TrackPart,
  timeMs: number,
  isAfterSegmentEnd: boolean,
): void => {
  const { startMs, endMs } = part.timeRange ?? {
    startMs: timeMs,
    endMs: timeMs,
  };
  if (isAfterSegmentEnd && timeMs - endMs >= MIN_PAUSE_MS) {
    part.pauses.push({
      startedAt: toTimestamp(endMs),
      endedAt: toTimestamp(timeMs),
    });
  }
  part.timeRange = {
    startMs: Math.min(startMs, timeMs),
    endMs: Math.max(endMs, timeMs),
  };
};

/** Filters the points of one track, and divides them into segments and days. */
export const createTrackSplitter = ({
  isRecordedPass,
  startPart,
  onPoint,
}: SplitterOptions): TrackSplitter => {
  const filter = createTrackFilter<LocationFix & { point: GpxPoint }>();
  let part: TrackPart | null = null;
  let isAfterSegmentEnd = false;
  /** The first point of a filtered segment, until a second one follows. */
  let pendingPoint: GpxPoint | null = null;
  let isolatedCount = 0;
  let invalidCount = 0;

  const acceptPoint = (point: GpxPoint, isSegmentStart: boolean): void => {
    if (!part || (!isRecordedPass && isOnAnotherDay(point, part))) {
      part = startPart();
    }
    if (
      isSegmentStart ||
      isAfterSegmentEnd ||
      !part.lastPoint ||
      getDistanceM(part.lastPoint, point) > MAX_STEP_M
    ) {
      part.segmentCount += 1;
    }
    if (point.timeMs !== null) {
      extendTimeRange(part, point.timeMs, isAfterSegmentEnd);
    }
    isAfterSegmentEnd = false;
    part.pointCount += 1;
    part.firstPoint ??= point;
    part.lastPoint = point;
    onPoint(point, part);
  };

  const filterPoint = (point: GpxPoint, timestampMs: number): void => {
    const filteredFixes = filter.addFix({
      lat: point.lat,
      lng: point.lng,
      accuracyM: point.accuracyM ?? 0,
      speedMps: point.speedMps,
      headingDeg: null,
      timestampMs,
      point,
    });
    for (const { fix, isSegmentStart } of filteredFixes) {
      if (isSegmentStart) {
        pendingPoint = fix.point;
        isolatedCount += 1;
        continue;
      }
      if (pendingPoint) {
        acceptPoint(pendingPoint, true);
        pendingPoint = null;
        isolatedCount -= 1;
      }
      acceptPoint(fix.point, false);
    }
  };

  return {
    addPoint: point => {
      if (!hasValidCoordinates(point) || Number.isNaN(point.timeMs)) {
        invalidCount += 1;
      } else if (isRecordedPass || point.timeMs === null) {
        acceptPoint(point, false);
      } else {
        filterPoint(point, point.timeMs);
      }
    },
    endSegment: () => {
      filter.endSegment();
      isAfterSegmentEnd = true;
    },
    getOmittedCounts: () => ({
      ...filter.getOmissionCounts(),
      invalid: invalidCount,
      isolated: isolatedCount,
    }),
  };
};
