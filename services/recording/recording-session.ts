import { chunk } from 'es-toolkit/array';
import type { MotionState } from '../../models/drive-filter';
import { setDriveStart, setResumeTime } from '../../models/event-state';
import type { ReceivedFix } from '../../models/gps-quality';
import type { FilteredFix } from '../../models/plausibility-filter';
import { toTimestamp } from '../../models/timestamp';
import {
  createTrackFilter,
  getStoredTimeMs,
  hasUsableAccuracy,
} from '../../models/track-filter';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { yieldWithQuery } from '../concurrency/yield';
import type { EventStore, NewPoint } from '../events/event-store';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { TrackingListener } from '../location/position-feed';
import type { ServiceContext } from '../service-context';
import { createGapCounter } from './gap-counter';
import type { GapCounter } from './gap-counter';

const MERGE_INTERVAL_MS = 5000;
const MAX_FIXES_PER_TASK = 25;
/** The most fixes that wait for the pass clock to confirm a change made during the pause. */
const MAX_DEFERRED_FIX_COUNT = 5;

/** Turns the fixes that follow one Record command into track points. */
export type RecordingSession = {
  eventId: string;
  /** Queues each fix behind the commands that were called before it. */
  listener: TrackingListener;
  gapCounter: GapCounter;
  getMotionState: () => MotionState;
  /** Stores the queued fixes that were measured by `endTimeMs`. The caller holds the lock. */
  flushFixes: (endTimeMs: number) => Promise<void>;
  /** Discards the queued and all later fixes. */
  endSession: () => void;
};

/** `revisionMs` is the pass clock's value at the fix's delivery. */
type QueueEntry = { fix: ReceivedFix; revisionMs: number } | 'updates-stopped';
type TimedFix = ReceivedFix & { storedTimeMs: number };

const toFiniteOrNull = (value: number | null): number | null =>
  Number.isFinite(value) ? value : null;

export const createRecordingSession = (
  { database, clock, tasks }: ServiceContext,
  { eventStore, merger }: { eventStore: EventStore; merger: FootprintMerger },
  eventId: string,
  startTimeMs: number,
  onFixesProcessed: () => void,
): RecordingSession => {
  const filter = createTrackFilter<TimedFix>();
  const gapCounter = createGapCounter(startTimeMs);
  const revisionAtStartMs = clock.getRevisionMs();
  const queue: QueueEntry[] = [];
  let hasEnded = false;
  let hasProcessedFix = false;
  let resumedAtMs = startTimeMs;
  let lastPointAtMs = -Infinity;
  let lastMergeAtMs = startTimeMs;
  let notedDriveStart: TimedFix | null = null;

  /** The first fixes after a pause can reveal that Record was timed by a changed clock. */
  const reviseResumeTime = (): void => {
    const revisionMs = clock.getRevisionMs() - revisionAtStartMs;
    if (hasProcessedFix || revisionMs === 0) {
      return;
    }
    eventStore.applyTransition(eventId, state => {
      const revisedState = setResumeTime(state, startTimeMs + revisionMs);
      const { passes } = revisedState;
      resumedAtMs = Date.parse(passes[passes.length - 1].resumedAt);
      return revisedState;
    });
    gapCounter.resetGaps(resumedAtMs);
  };

  const filterEntry = (
    entry: QueueEntry,
    endTimeMs: number,
  ): FilteredFix<TimedFix>[] => {
    if (entry === 'updates-stopped') {
      filter.endSegment();
      gapCounter.noteUpdatesStopped();
      return [];
    }
    hasProcessedFix = true;
    const { fix } = entry;
    const revisionMs = clock.getRevisionMs() - entry.revisionMs;
    const storedTimeMs = getStoredTimeMs(
      revisionMs === 0
        ? fix
        : { receivedAtMs: fix.receivedAtMs + revisionMs, delayMs: 0 },
      resumedAtMs,
    );
    if (storedTimeMs > endTimeMs) {
      return [];
    }
    gapCounter.addFix(storedTimeMs, hasUsableAccuracy(fix));
    return filter.addFix({ ...fix, storedTimeMs });
  };

  const createPoint = ({
    fix,
    isSegmentStart,
  }: FilteredFix<TimedFix>): NewPoint => {
    // A trim selects points by time, so their times never decrease.
    lastPointAtMs = Math.max(lastPointAtMs, fix.storedTimeMs);
    return {
      isSegmentStart,
      lat: fix.lat,
      lng: fix.lng,
      accuracyM: fix.accuracyM,
      heading: toFiniteOrNull(fix.headingDeg),
      speedMps: toFiniteOrNull(fix.speedMps),
      timestamp: toTimestamp(lastPointAtMs),
    };
  };

  const noteDriveStart = (): void => {
    const driveStart = filter.getDriveStart();
    if (driveStart && driveStart !== notedDriveStart) {
      notedDriveStart = driveStart;
      eventStore.applyTransition(eventId, state =>
        setDriveStart(
          state,
          state.passes[state.passes.length - 1].id,
          toTimestamp(driveStart.storedTimeMs),
        ),
      );
    }
  };

  /** Fix arrival drives the throttle, because Android suspends timers on a locked screen. */
  const mergeIfDue = (): void => {
    const nowMs = clock.getTimeMs();
    if (Math.abs(nowMs - lastMergeAtMs) >= MERGE_INTERVAL_MS) {
      lastMergeAtMs = nowMs;
      merger.mergePoints(eventId);
    }
  };

  const flushFixes = async (endTimeMs: number): Promise<void> => {
    reviseResumeTime();
    const pages = chunk(queue.splice(0), MAX_FIXES_PER_TASK);
    for (const entries of pages) {
      eventStore.appendPoints(
        eventId,
        entries
          .flatMap(entry => filterEntry(entry, endTimeMs))
          .map(createPoint),
      );
      if (pages.length > 1) {
        await yieldWithQuery(database);
      }
    }
    noteDriveStart();
    onFixesProcessed();
  };

  const processQueue = coalesceCalls(async () => {
    const isDeferred =
      !hasProcessedFix &&
      clock.isRevisionPending() &&
      queue.length <= MAX_DEFERRED_FIX_COUNT;
    if (!hasEnded && !isDeferred) {
      await flushFixes(Infinity);
      mergeIfDue();
    }
  }, eventStore.mutex);

  const enqueueEntry = (entry: QueueEntry): void => {
    queue.push(entry);
    tasks.trackTask('process location fixes', processQueue());
  };

  return {
    eventId,
    listener: {
      onFix: fix => enqueueEntry({ fix, revisionMs: clock.getRevisionMs() }),
      onUpdatesStopped: () => enqueueEntry('updates-stopped'),
    },
    gapCounter,
    getMotionState: filter.getMotionState,
    flushFixes,
    endSession: () => {
      hasEnded = true;
    },
  };
};
