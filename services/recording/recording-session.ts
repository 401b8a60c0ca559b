import { chunk } from 'es-toolkit/array';
import { toTimestamp } from '../../models/timestamp';
import { createTrackFilter, getStoredTimeMs } from '../../models/track-filter';
import type { FilteredFix } from '../../models/plausibility-filter';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { yieldWithQuery } from '../concurrency/yield';
import type { EventStore, NewPoint } from '../events/event-store';
import type { FootprintMerger } from '../footprint/footprint-merger';
import type { ServiceContext } from '../service-context';
import type { ReceivedFix } from '../location/types';

const MERGE_INTERVAL_MS = 5000;
const MAX_FIXES_PER_TASK = 25;

/** Turns the fixes that follow one Record command into track points. */
export type RecordingSession = {
  eventId: string;
  /** Queues `fix` behind the commands that were called before it. */
  receiveFix: (fix: ReceivedFix) => void;
  /** Discards the queued and all later fixes. */
  endSession: () => void;
};

const toFiniteOrNull = (value: number | null): number | null =>
  Number.isFinite(value) ? value : null;

const createPoint = (
  { fix, isSegmentStart }: FilteredFix<ReceivedFix>,
  resumedAtMs: number,
): NewPoint => ({
  isSegmentStart,
  lat: fix.lat,
  lng: fix.lng,
  accuracyM: fix.accuracyM,
  heading: toFiniteOrNull(fix.headingDeg),
  speedMps: toFiniteOrNull(fix.speedMps),
  timestamp: toTimestamp(
    getStoredTimeMs(fix.timestampMs, resumedAtMs, fix.receivedAtMs),
  ),
});

export const createRecordingSession = (
  { database, clock, tasks }: ServiceContext,
  merger: FootprintMerger,
  eventStore: EventStore,
  eventId: string,
): RecordingSession => {
  const filterFix = createTrackFilter<ReceivedFix>();
  const queuedFixes: ReceivedFix[] = [];
  let hasEnded = false;
  const resumedAtMs = clock.getTimeMs();
  let lastMergeAtMs = resumedAtMs;

  /** Fix arrival drives the throttle, because Android suspends timers on a locked screen. */
  const mergeIfDue = (): void => {
    const nowMs = clock.getTimeMs();
    if (Math.abs(nowMs - lastMergeAtMs) >= MERGE_INTERVAL_MS) {
      lastMergeAtMs = nowMs;
      merger.mergePoints(eventId);
    }
  };

  const processQueuedFixes = coalesceCalls(async () => {
    const pages = chunk(queuedFixes.splice(0), MAX_FIXES_PER_TASK);
    if (hasEnded) {
      return;
    }
    for (const fixes of pages) {
      eventStore.appendPoints(
        eventId,
        fixes
          .flatMap(fix => filterFix.addFix(fix))
          .map(fix => createPoint(fix, resumedAtMs)),
      );
      if (pages.length > 1) {
        await yieldWithQuery(database);
      }
    }
    mergeIfDue();
  }, eventStore.mutex);

  return {
    eventId,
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
