import { uniqBy } from 'es-toolkit/array';
import type { GpxPass } from '../../formats/gpx/gpx-scanner';
import type { Interval, MeasuredPass, Pass, TrackPoint } from '../../models';
import { closePausedPass } from '../../models/pass-order';
import { toTimestamp } from '../../models/timestamp';
import type { Database } from '../dependencies';
import type { EventStore } from '../events/event-store';
import { readPointRange, readPoints } from '../storage/point-queries';
import type { PointRange } from '../storage/point-queries';
import type { PassIdentity } from './pass-matcher';

/** A stored pass, of which the file has earlier or later points. */
export type PassGrowth = {
  /** Replaces the stored pass. */
  pass: Pass;
  storedRange: PointRange;
  firstPoint: TrackPoint | undefined;
  lastPoint: TrackPoint | undefined;
  /** Orders the file's points against the stored ones. */
  orderKey: 'timestamp' | 'sequence';
  canPrepend: boolean;
};

/** An end that the user has trimmed stays trimmed. */
const extendPass = (
  storedPass: MeasuredPass,
  interval: Interval,
  pauses: Interval[],
): Pass => {
  const pass = closePausedPass(storedPass);
  const { trim, startedAt: storedStart } = pass;
  const storedEnd = pass.endedAt ?? storedStart;
  const startedAt =
    interval.startedAt < storedStart ? interval.startedAt : storedStart;
  const endedAt = interval.endedAt > storedEnd ? interval.endedAt : storedEnd;
  return {
    ...pass,
    startedAt,
    endedAt,
    pauses: [
      ...pauses.filter(
        pause => pause.startedAt >= startedAt && pause.endedAt <= storedStart,
      ),
      ...pass.pauses,
      ...pauses.filter(pause => pause.startedAt >= storedEnd),
    ],
    trim: trim && {
      startedAt: trim.startedAt === storedStart ? startedAt : trim.startedAt,
      endedAt: trim.endedAt === storedEnd ? endedAt : trim.endedAt,
    },
  };
};

/** Null unless `source` adds points to its duplicate. The pass being recorded does not grow. */
const planPassGrowth = async (
  database: Database,
  eventStore: EventStore,
  source: GpxPass,
  { duplicate, isRepeated, hasEarlierDuplicates }: PassIdentity,
): Promise<PassGrowth | null> => {
  if (!duplicate || isRepeated) {
    return null;
  }
  const { status, passes } = await eventStore.requireEvent(duplicate.eventId);
  const pass = passes.find(({ id }) => id === duplicate.id);
  if (!pass || (status === 'recording' && pass.endedAt === null)) {
    return null;
  }
  const storedRange = await readPointRange(
    database,
    'track_points',
    pass.id,
    null,
  );
  const [[firstPoint], [lastPoint]] = await Promise.all(
    [0, storedRange.pointCount - 1].map(offset =>
      readPoints(database, 'track_points', pass.id, {
        firstSequence: storedRange.firstSequence + offset,
        pointCount: 1,
      }),
    ),
  );
  const { timeRange, extension } = source;
  const [firstTime, lastTime] = timeRange
    ? [timeRange.startMs, timeRange.endMs].map(toTimestamp)
    : [pass.startedAt, pass.startedAt];
  const isTimed = Boolean(source.firstPoint?.timeMs);
  const canPrepend = !hasEarlierDuplicates;
  const hasGrown =
    isTimed && storedRange.pointCount > 0
      ? (canPrepend && firstTime < firstPoint.timestamp) ||
        lastTime > lastPoint.timestamp
      : source.pointCount > storedRange.pointCount;
  if (!hasGrown) {
    return null;
  }
  const interval = {
    startedAt: canPrepend
      ? (extension?.startedAt ?? firstTime)
      : pass.startedAt,
    endedAt: extension?.endedAt ?? lastTime,
  };
  return {
    pass: extendPass(pass, interval, (extension ?? source).pauses),
    storedRange,
    firstPoint,
    lastPoint,
    orderKey: isTimed ? 'timestamp' : 'sequence',
    canPrepend,
  };
};

/** By index of `sources`. A stored pass grows from one track per import. */
export const planPassGrowths = async (
  database: Database,
  eventStore: EventStore,
  sources: GpxPass[],
  identities: PassIdentity[],
): Promise<Map<number, PassGrowth>> => {
  const entries: [number, PassGrowth][] = [];
  for (const [index, source] of sources.entries()) {
    const growth = await planPassGrowth(
      database,
      eventStore,
      source,
      identities[index],
    );
    if (growth) {
      entries.push([index, growth]);
    }
  }
  return new Map(uniqBy(entries, ([, { pass }]) => pass.id));
};

type PointMerger = {
  /** Receives the file's points in order. Null for one within the stored part. */
  mergeFilePoint: (point: TrackPoint) => TrackPoint | null;
  /** Valid after the file's last point. */
  shiftStoredPoint: (point: TrackPoint) => TrackPoint;
};

/** Numbers the file's earlier points, the stored ones and the file's later ones as one track. */
export const createPointMerger = ({
  storedRange: { firstSequence, pointCount: storedCount },
  firstPoint,
  lastPoint,
  orderKey,
  canPrepend,
}: PassGrowth): PointMerger => {
  let isPrepending = canPrepend;
  let addedCount = 0;
  let prependedCount = 0;
  let storedSegmentOffset = 0;
  let appendedSegmentOffset: number | undefined;

  const addPoint = (
    point: TrackPoint,
    sequenceOffset: number,
    segmentOffset: number,
  ): TrackPoint => {
    addedCount += 1;
    return {
      ...point,
      id: `${point.passId}-${storedCount + addedCount}`,
      sequence: firstSequence + sequenceOffset + addedCount - 1,
      segment: point.segment + segmentOffset,
    };
  };

  // A segment continues across an end of the stored part only if the file has that end's point.
  return {
    mergeFilePoint: point => {
      if (!firstPoint || !lastPoint) {
        return point;
      }
      const order = point[orderKey];
      isPrepending &&= order < firstPoint[orderKey];
      if (isPrepending) {
        prependedCount += 1;
        storedSegmentOffset = point.segment + 1 - firstPoint.segment;
        return addPoint(point, 0, 0);
      }
      if (order === firstPoint[orderKey] && prependedCount > 0) {
        storedSegmentOffset = point.segment - firstPoint.segment;
      }
      const joiningOffset =
        lastPoint.segment + storedSegmentOffset - point.segment;
      if (order === lastPoint[orderKey]) {
        appendedSegmentOffset = joiningOffset;
      }
      if (order <= lastPoint[orderKey]) {
        return null;
      }
      appendedSegmentOffset ??= joiningOffset + 1;
      return addPoint(point, storedCount, appendedSegmentOffset);
    },
    shiftStoredPoint: point => ({
      ...point,
      sequence: point.sequence + prependedCount,
      segment: point.segment + storedSegmentOffset,
    }),
  };
};
