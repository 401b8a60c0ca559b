import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { coalesceCalls } from '../concurrency/coalesce-calls';
import type { ServiceContext } from '../service-context';
import type { CachedEvent } from '../storage/event-cache';
import type { FootprintState } from './types';
import { mergeNextBatch } from './merge-batch';

/** A merge of more points counts as a rebuild: it shows progress, and no command waits for it. */
const MAX_AWAITED_POINT_COUNT = 250;

/** Brings an event's tiles up to date with its points, without waiting for a timer. */
export type FootprintMerger = {
  store: StoreApi<FootprintState>;
  /** Resolves when every point is merged, or the merge has failed and been logged. */
  mergePoints: (event: CachedEvent) => Promise<void>;
  /** `mergePoints` with its progress published in `store`. */
  rebuildFootprint: (event: CachedEvent) => Promise<void>;
  isRebuilding: (eventId: string) => boolean;
};

export const countUnmergedPoints = (event: CachedEvent): number =>
  (event.lastPoint?.sequence ?? 0) - event.mergedPointSequence;

export const createFootprintMerger = (
  context: ServiceContext,
): FootprintMerger => {
  const store = createStore<FootprintState>(() => ({ rebuildProgress: {} }));
  const mergeRunners = new WeakMap<CachedEvent, () => Promise<void>>();

  const isRebuilding = (eventId: string): boolean =>
    eventId in store.getState().rebuildProgress;

  const publishProgress = (event: CachedEvent): void =>
    store.setState(({ rebuildProgress }) => ({
      rebuildProgress: {
        ...rebuildProgress,
        [event.id]:
          event.mergedPointSequence / (event.lastPoint?.sequence ?? 1),
      },
    }));

  const endRebuild = (eventId: string): void => {
    const rebuildProgress = { ...store.getState().rebuildProgress };
    delete rebuildProgress[eventId];
    store.setState({ rebuildProgress });
    context.dataChanges.emit();
  };

  const mergeAllBatches = async (event: CachedEvent): Promise<void> => {
    try {
      while (
        countUnmergedPoints(event) > 0 &&
        context.eventCache.getCachedEvent(event.id)
      ) {
        await mergeNextBatch(context, event);
        if (isRebuilding(event.id)) {
          publishProgress(event);
        }
      }
    } finally {
      if (isRebuilding(event.id)) {
        endRebuild(event.id);
      }
    }
  };

  const startMerge = (event: CachedEvent): Promise<void> => {
    const runMerge =
      mergeRunners.get(event) ?? coalesceCalls(() => mergeAllBatches(event));
    mergeRunners.set(event, runMerge);
    return context.tasks.trackTask(
      `merge the points of event ${event.id}`,
      runMerge(),
    );
  };

  const rebuildFootprint = (event: CachedEvent): Promise<void> => {
    if (countUnmergedPoints(event) > 0) {
      publishProgress(event);
    }
    return startMerge(event);
  };

  return {
    store,
    rebuildFootprint,
    mergePoints: event =>
      countUnmergedPoints(event) > MAX_AWAITED_POINT_COUNT
        ? rebuildFootprint(event)
        : startMerge(event),
    isRebuilding,
  };
};
