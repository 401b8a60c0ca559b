import { createComputationRunner } from '../../geometry/computation';
import { computeOutline } from '../../geometry/rendering/outline';
import type { TileReader } from '../../geometry/types';
import type { EventEditor } from '../events/event-editor';
import type { EventStore } from '../events/event-store';
import type { ServiceContext } from '../service-context';
import {
  buildDirtyEventFlagDelete,
  buildDirtyLandFlag,
  readDirtyEventFlag,
  readDirtyEventIds,
  readDirtyLandFlag,
} from '../storage/dirty-flags';
import {
  buildLandFootprintUpdate,
  buildTrackCenterUpdate,
} from '../storage/land-queries';
import { buildDelete, buildUpdate } from '../storage/sql';
import { createTileReader } from '../storage/tile-queries';
import type { FootprintMerger } from './footprint-merger';
import { updateLandUnion } from './land-union';
import { createPartialFootprintUpdater } from './partial-footprints';

export type RefreshCollaborators = {
  eventStore: EventStore;
  editor: EventEditor;
  merger: FootprintMerger;
  /** Updates what is derived from the land's boundary and its current `tiles`. */
  refreshBoundary: (landId: string, tiles: TileReader) => Promise<void>;
};

/** `addedEventIds` holds the `addedEventId` of each processed `DirtyTileFlag`. */
export type UnionChange = { landId: string; addedEventIds: string[] };

type RefreshListeners = {
  onChange: () => void;
  /** Called once for all the tiles that a refresh has changed. */
  onUnionChange: (change: UnionChange) => void;
};

/** The returned function recomputes whatever is flagged in one land, in order of dependency. */
export const createLandRefresh = (
  context: ServiceContext,
  { eventStore, editor, merger, refreshBoundary }: RefreshCollaborators,
  { onChange, onUnionChange }: RefreshListeners,
): ((landId: string) => Promise<void>) => {
  const { database, writeQueue } = context;
  const updatePartialFootprints = createPartialFootprintUpdater(
    context,
    eventStore,
    editor,
  );

  const buildOutline = (reader: TileReader): Promise<string | null> =>
    computeOutline(reader, createComputationRunner(context.yieldToEventLoop));

  const refreshEvent = async (eventId: string): Promise<void> => {
    const event = await eventStore.loadEvent(eventId);
    if (event?.status !== 'recording' || merger.isRebuilding(eventId)) {
      await merger.mergePoints(eventId);
      await merger.storeCheckpoints();
    }
    const flag = await readDirtyEventFlag(database, eventId);
    // A running rebuild is followed by another refresh. A failed one must not make lists read and retry.
    if (
      event &&
      flag &&
      !(eventId in merger.store.getState().rebuildProgress)
    ) {
      const footprintGeoJson = await buildOutline(
        merger.getTileReader(eventId),
      );
      await database.executeBatch([
        buildUpdate('events', eventId, { footprintGeoJson }),
        buildDirtyLandFlag(event.landId),
        buildDirtyEventFlagDelete(flag),
      ]);
      onChange();
    }
  };

  return async landId => {
    await merger.storeCheckpoints();
    if (writeQueue.store.getState().writeError) {
      return;
    }
    for (const eventId of await readDirtyEventIds(database, landId)) {
      await refreshEvent(eventId);
    }
    const flag = await readDirtyLandFlag(database, landId);
    const partialEventIds = flag && (await updatePartialFootprints(landId));
    if (!flag || !partialEventIds) {
      return;
    }
    const addedEventIds = await updateLandUnion(
      context,
      landId,
      partialEventIds,
      change => merger.tileChanges.emit({ ownerId: landId, change }),
    );
    onUnionChange({ landId, addedEventIds });
    const tiles = createTileReader(database, { type: 'land', id: landId });
    await refreshBoundary(landId, tiles);
    await database.executeBatch([
      buildLandFootprintUpdate(landId, await buildOutline(tiles)),
      buildTrackCenterUpdate(landId),
      buildDelete('dirty_lands', flag.id),
    ]);
    onChange();
  };
};
