import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { omit } from 'es-toolkit/object';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { createComputationRunner } from '../../geometry/computation';
import type { TileChange, TileReader } from '../../geometry/types';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import { createEmitter } from '../concurrency/emitter';
import type { Emitter } from '../concurrency/emitter';
import { yieldWithQuery } from '../concurrency/yield';
import { logError } from '../errors';
import type { EventEditor } from '../events/event-editor';
import type { EventStore } from '../events/event-store';
import type { ServiceContext } from '../service-context';
import { CorruptTileError } from '../storage/tile-queries';
import { createEventFootprint } from './event-footprint';
import { mergeNextBatch } from './merge-batch';
import type { FootprintState } from './types';

/** A merge of more points counts as a rebuild: it shows progress, and no command waits for it. */
const MAX_AWAITED_POINT_COUNT = 250;
const RECORDING_CHECKPOINT_POINT_COUNT = 120;
const REBUILD_CHECKPOINT_POINT_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 3;

/** Brings an event's tiles up to date with its points. */
export type FootprintMerger = {
  store: StoreApi<FootprintState>;
  /** `ownerId` is an event id or a land id. */
  tileChanges: Emitter<{ ownerId: string; change: TileChange }>;
  getTileReader: (eventId: string) => TileReader;
  /** Resolves when every point of a loaded event is merged, or the failure has been published. */
  mergePoints: (eventId: string) => Promise<void>;
  /** Stores the tiles that a recording still holds in memory. */
  storeCheckpoints: () => Promise<void>;
  /** Deletes the event's tiles and starts their rebuild. */
  resetFootprint: (eventId: string) => Promise<void>;
  isRebuilding: (eventId: string) => boolean;
};

export const createFootprintMerger = (
  context: ServiceContext,
  eventStore: EventStore,
  editor: EventEditor,
): FootprintMerger => {
  const store = createStore<FootprintState>(() => ({ rebuildProgress: {} }));
  const tileChanges: FootprintMerger['tileChanges'] = createEmitter();
  const footprints = new Map<string, ReturnType<typeof createEventFootprint>>();
  const getFootprint = memoize(
    (eventId: string) => createEventFootprint(context, eventId),
    {
      cache: footprints,
    },
  );

  const countPoints = (
    eventId: string,
    key: 'pointCount' | 'mergedPointCount',
  ): number =>
    sumBy(eventStore.getEvent(eventId)?.passes ?? [], pass => pass[key]);

  const isRebuilding = (eventId: string): boolean =>
    typeof store.getState().rebuildProgress[eventId] === 'number';

  const setProgress = (eventId: string, progress: number | 'failed'): void =>
    store.setState(({ rebuildProgress }) => ({
      rebuildProgress: { ...rebuildProgress, [eventId]: progress },
    }));

  const publishProgress = (eventId: string): void =>
    setProgress(
      eventId,
      countPoints(eventId, 'mergedPointCount') /
        (countPoints(eventId, 'pointCount') || 1),
    );

  const storeCheckpoint = async (
    eventId: string,
    minPointCount: number,
  ): Promise<void> => {
    const event = eventStore.getEvent(eventId);
    if (event) {
      await getFootprint(eventId).storeCheckpoint(event, minPointCount);
    }
  };

  /** Resolves false if no point was left to merge. */
  const mergeBatch = async (eventId: string): Promise<boolean> => {
    const event = eventStore.getEvent(eventId);
    const pass = event?.passes.find(
      ({ mergedPointCount, pointCount }) => mergedPointCount < pointCount,
    );
    if (!event || !pass) {
      return false;
    }
    const footprint = getFootprint(eventId);
    const isCurrent = (): boolean => footprints.get(eventId) === footprint;
    const runComputation = createComputationRunner(
      isRebuilding(eventId)
        ? context.yieldToEventLoop
        : () => yieldWithQuery(context.database),
    );
    try {
      const batch = await mergeNextBatch(
        eventStore,
        pass,
        event.swathM,
        footprint,
        runComputation,
      );
      const { changedTiles: tiles, mergedPointCount } = batch;
      if (isCurrent()) {
        footprint.addTiles(
          pass.id,
          mergedPointCount - pass.mergedPointCount,
          tiles,
        );
        eventStore.applyMerge(pass, mergedPointCount, batch.addedAreaM2);
        if (tiles.length > 0) {
          tileChanges.emit({
            ownerId: eventId,
            change: { type: 'update', tiles },
          });
        }
      }
    } catch (error) {
      // An edit can delete the points of a batch in progress.
      if (isCurrent()) {
        throw error;
      }
    }
    return true;
  };

  const resetFootprint = (eventId: string): Promise<void> =>
    editor.editEvents(async () => {
      const event = await eventStore.loadEvent(eventId);
      return { updates: event ? [event] : [] };
    });

  const mergeAllBatches = async (eventId: string): Promise<void> => {
    while (await mergeBatch(eventId)) {
      if (isRebuilding(eventId)) {
        publishProgress(eventId);
      }
      await storeCheckpoint(eventId, REBUILD_CHECKPOINT_POINT_COUNT);
    }
    const hadProgress = eventId in store.getState().rebuildProgress;
    if (hadProgress) {
      store.setState({
        rebuildProgress: omit(store.getState().rebuildProgress, [eventId]),
      });
    }
    const isRecording = eventStore.getEvent(eventId)?.status === 'recording';
    await storeCheckpoint(
      eventId,
      isRecording ? RECORDING_CHECKPOINT_POINT_COUNT : 1,
    );
    if (hadProgress) {
      context.dataChanges.emit();
    }
  };

  const mergeWithRetries = async (eventId: string): Promise<void> => {
    let lastError: unknown;
    for (
      let attemptIndex = 0;
      attemptIndex < MAX_ATTEMPT_COUNT;
      attemptIndex++
    ) {
      try {
        if (lastError instanceof CorruptTileError) {
          await resetFootprint(eventId);
        }
        return await mergeAllBatches(eventId);
      } catch (error) {
        logError(`merge the points of event ${eventId}`, error);
        lastError = error;
      }
    }
    setProgress(eventId, 'failed');
  };

  const getMergeRunner = memoize((eventId: string) =>
    coalesceCalls(() => mergeWithRetries(eventId)),
  );

  const mergePoints = (eventId: string): Promise<void> => {
    const unmergedCount =
      countPoints(eventId, 'pointCount') -
      countPoints(eventId, 'mergedPointCount');
    if (unmergedCount > MAX_AWAITED_POINT_COUNT) {
      publishProgress(eventId);
    }
    return context.tasks.trackTask(
      `merge event ${eventId}`,
      getMergeRunner(eventId)(),
    );
  };

  editor.footprintResets.subscribe(eventId => {
    footprints.get(eventId)?.discardTiles();
    footprints.delete(eventId);
    tileChanges.emit({ ownerId: eventId, change: { type: 'reset' } });
    if (countPoints(eventId, 'pointCount') > 0) {
      publishProgress(eventId);
    }
  });

  return {
    store,
    tileChanges,
    getTileReader: eventId => ({
      listTiles: () => getFootprint(eventId).listTiles(),
      readTiles: indexes => getFootprint(eventId).readTiles(indexes),
    }),
    mergePoints,
    storeCheckpoints: async () => {
      await Promise.all(
        [...footprints.keys()].map(eventId => storeCheckpoint(eventId, 1)),
      );
    },
    resetFootprint,
    isRebuilding,
  };
};
