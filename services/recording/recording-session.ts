import { chunk } from 'es-toolkit/array';
import type { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import type { Pass, TrackPoint } from '../../models';
import { incrementPassMetric } from '../../models/event-state';
import { toTimestamp } from '../../models/timestamp';
import { createTrackFilter, getStoredTimeMs } from '../../models/track-filter';
import type { FilteredFix } from '../../models/track-filter';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { yieldWithQuery } from '../concurrency/yield';
import { countUnmergedPoints } from '../footprint/footprint-merger';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { ServiceContext } from '../service-context';
import type { CachedEvent } from '../storage/event-cache';
import { buildDefaultCenterUpdate } from '../storage/land-queries';
import { buildInsert, buildUpdate } from '../storage/sql';
import type { ReceivedFix } from '../location/types';

const MERGE_INTERVAL_MS = 5000;
const MAX_FIXES_PER_TASK = 25;

/** Turns the fixes that follow one Record command into track points. */
export type RecordingSession = {
  event: CachedEvent;
  /** Queues `fix` behind the commands that were called before it. */
  receiveFix: (fix: ReceivedFix) => void;
  /** Discards the queued and all later fixes. */
  endSession: () => void;
};

export const getLastPass = ({ state }: CachedEvent): Pass =>
  state.passes[state.passes.length - 1];

const toFiniteOrNull = (value: number | null): number | null =>
  Number.isFinite(value) ? value : null;

const createPoint = (
  event: CachedEvent,
  { fix, isSegmentStart }: FilteredFix<ReceivedFix>,
): TrackPoint => {
  const { id: passId, resumedAt } = getLastPass(event);
  const { lastPoint } = event;
  return {
    id: uuid.v4(),
    passId,
    sequence: (lastPoint?.sequence ?? 0) + 1,
    segment:
      lastPoint?.passId === passId
        ? lastPoint.segment + Number(isSegmentStart)
        : 0,
    lat: fix.lat,
    lng: fix.lng,
    accuracyM: fix.accuracyM,
    heading: toFiniteOrNull(fix.headingDeg),
    speedMps: toFiniteOrNull(fix.speedMps),
    timestamp: toTimestamp(
      getStoredTimeMs(fix.timestampMs, Date.parse(resumedAt), fix.receivedAtMs),
    ),
  };
};

export const createRecordingSession = (
  { database, clock, tasks, writeQueue, newPoints }: ServiceContext,
  merger: FootprintMerger,
  commandMutex: Mutex,
  event: CachedEvent,
): RecordingSession => {
  const filterFix = createTrackFilter<ReceivedFix>();
  const queuedFixes: ReceivedFix[] = [];
  let hasEnded = false;
  let hasDrawnSegment = false;
  let lastMergeAtMs = clock.getTimeMs();

  const appendPoint = (filteredFix: FilteredFix<ReceivedFix>): TrackPoint => {
    const point = createPoint(event, filteredFix);
    event.lastPoint = point;
    event.pendingPoints.set(point.sequence, point);
    event.state = incrementPassMetric(
      event.state,
      point.passId,
      'distanceM',
      filteredFix.addedDistanceM,
    );
    const { distanceM } = getLastPass(event);
    const statements = [
      buildInsert('track_points', point, 'INSERT OR IGNORE'),
      buildUpdate('passes', point.passId, { distanceM }),
    ];
    if (!hasDrawnSegment && !filteredFix.isSegmentStart) {
      hasDrawnSegment = true;
      statements.push(buildDefaultCenterUpdate(event.landId, point));
    }
    writeQueue.enqueueWrite({
      type: 'point',
      eventId: event.id,
      statements,
      onCommit: () => event.pendingPoints.delete(point.sequence),
    });
    return point;
  };

  /** Fix arrival drives the throttle, because Android suspends timers on a locked screen. */
  const mergeIfDue = (): void => {
    const nowMs = clock.getTimeMs();
    if (
      Math.abs(nowMs - lastMergeAtMs) >= MERGE_INTERVAL_MS &&
      countUnmergedPoints(event) > 0
    ) {
      lastMergeAtMs = nowMs;
      merger.mergePoints(event);
    }
  };

  const processQueuedFixes = coalesceCalls(async () => {
    const pages = chunk(queuedFixes.splice(0), MAX_FIXES_PER_TASK);
    if (hasEnded) {
      return;
    }
    for (const fixes of pages) {
      const points = fixes.flatMap(fix => filterFix(fix)).map(appendPoint);
      writeQueue.flushWrites();
      if (points.length > 0) {
        newPoints.emit(points);
      }
      if (pages.length > 1) {
        await yieldWithQuery(database);
      }
    }
    mergeIfDue();
  }, commandMutex);

  return {
    event,
    receiveFix: fix => {
      if (queuedFixes.push(fix) === 1) {
        tasks.trackTask('process location fixes', processQueuedFixes());
      }
    },
    endSession: () => {
      hasEnded = true;
    },
  };
};
