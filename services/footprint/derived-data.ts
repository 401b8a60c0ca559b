import { runComputation, yieldWithTimer } from '../../geometry/computation';
import { buildOutline, mergeOutlines } from '../../geometry/rendering/outline';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { ServiceContext } from '../service-context';
import { readEventOutlines } from '../storage/event-queries';
import { buildLandFootprintUpdate } from '../storage/land-queries';
import { buildDelete, buildUpdate } from '../storage/sql';
import {
  buildStaleEventMarkDelete,
  buildStaleLandMark,
  readStaleEventIds,
  readStaleEventMark,
  readStaleLandMarks,
} from '../storage/dirty-flags';
import type { StaleLandMark } from '../storage/dirty-flags';
import { readAllEventTiles } from '../storage/tile-queries';
import type { FootprintMerger } from './footprint-merger';
import { refreshStaleLandTiles } from './land-union';

/** A refresh makes screens read again. During a recording, those reads must not start another one. */
const READ_COOLDOWN_MS = 1000;

/** Recomputes, in the background, the outlines and land unions that are marked stale. */
export type DerivedData = {
  refreshAfterWrite: () => void;
  /** Updates what a recording or a failed refresh has left stale. */
  refreshOnRead: () => void;
};

export const createDerivedData = (
  context: ServiceContext,
  merger: FootprintMerger,
): DerivedData => {
  const { database, clock, tasks, writeQueue } = context;
  let lastChangeAtMs = -Infinity;

  const emitChange = (): void => {
    lastChangeAtMs = clock.getTimeMs();
    context.dataChanges.emit();
  };

  const refreshEvent = async (eventId: string): Promise<void> => {
    const event = await context.eventCache.loadEvent(eventId);
    if (event && event.state.status !== 'recording') {
      await merger.mergePoints(event);
    }
    const mark = await readStaleEventMark(database, eventId);
    // The old outline is a better approximation than a partial one. A refresh follows each rebuild.
    if (event === null || mark === null || merger.isRebuilding(eventId)) {
      return;
    }
    const tiles = await readAllEventTiles(database, eventId);
    const footprintGeoJson = await runComputation(
      buildOutline(tiles),
      yieldWithTimer,
    );
    await database.executeBatch([
      buildUpdate('events', eventId, { footprintGeoJson }),
      buildStaleLandMark(eventId),
      buildStaleEventMarkDelete(mark),
    ]);
    context.outlineChanges.emit({ landId: event.landId, eventId });
    emitChange();
  };

  const refreshLand = async ({ id, landId }: StaleLandMark): Promise<void> => {
    await refreshStaleLandTiles(context, landId);
    const outlines = await readEventOutlines(database, landId);
    const outline = await runComputation(
      mergeOutlines(outlines),
      yieldWithTimer,
    );
    await database.executeBatch([
      buildLandFootprintUpdate(landId, outline),
      buildDelete('stale_lands', id),
    ]);
    emitChange();
  };

  const runRefresh = coalesceCalls(async () => {
    if (writeQueue.store.getState().hasWriteError) {
      return;
    }
    for (const eventId of await readStaleEventIds(database)) {
      await tasks.trackTask(`refresh event ${eventId}`, refreshEvent(eventId));
    }
    for (const mark of await readStaleLandMarks(database)) {
      await tasks.trackTask(`refresh land ${mark.landId}`, refreshLand(mark));
    }
  });

  const startRefresh = (): void => {
    tasks.trackTask('read the stale marks', runRefresh());
  };

  writeQueue.store.subscribe(({ hasWriteError }) => {
    if (!hasWriteError) {
      startRefresh();
      context.dataChanges.emit();
    }
  });

  return {
    refreshAfterWrite: startRefresh,
    refreshOnRead: () => {
      if (Math.abs(clock.getTimeMs() - lastChangeAtMs) >= READ_COOLDOWN_MS) {
        startRefresh();
      }
    },
  };
};
