import { getTileKey } from '../../geometry/tile-grid';
import type { TileIndex, TileSource } from '../../geometry/types';
import type { ServiceContext } from '../service-context';
import { readCurrentTiles } from '../storage/event-cache';
import { readEventIds } from '../storage/event-queries';
import {
  EVENT_TILES,
  LAND_TILES,
  readLandTilesWithoutEvent,
  readTileIndexes,
  readTiles,
} from '../storage/tile-queries';
import type { FootprintScope } from './types';
import { computeUnionTiles } from './land-union';

const addIndexes = (
  indexesByKey: Map<string, TileIndex>,
  indexes: TileIndex[],
): void =>
  indexes.forEach(({ x, y }) =>
    indexesByKey.set(getTileKey({ x, y }), { x, y }),
  );

const createOwnerSubscribe =
  ({ tileChanges }: ServiceContext, ownerId: string): TileSource['subscribe'] =>
  listener =>
    tileChanges.subscribe(message => {
      if (message.ownerId === ownerId) {
        listener(message.change);
      }
    });

const createEventSource = (
  context: ServiceContext,
  eventId: string,
): TileSource => {
  const { database, eventCache } = context;
  return {
    listTileIndexes: async () => {
      const pendingFootprint =
        eventCache.getCachedEvent(eventId)?.pendingFootprint;
      const indexesByKey = new Map<string, TileIndex>();
      addIndexes(indexesByKey, [...(pendingFootprint?.tiles.values() ?? [])]);
      addIndexes(
        indexesByKey,
        await readTileIndexes(database, EVENT_TILES, eventId),
      );
      return [...indexesByKey.values()];
    },
    readTiles: indexes =>
      readCurrentTiles(
        database,
        eventId,
        eventCache.getCachedEvent(eventId)?.pendingFootprint ?? null,
        indexes,
      ),
    subscribe: createOwnerSubscribe(context, eventId),
  };
};

const createLandSource = (
  context: ServiceContext,
  landId: string,
): TileSource => ({
  listTileIndexes: () => readTileIndexes(context.database, LAND_TILES, landId),
  readTiles: indexes =>
    readTiles(context.database, LAND_TILES, landId, indexes),
  subscribe: createOwnerSubscribe(context, landId),
});

const createOtherEventsSource = (
  { database, outlineChanges }: ServiceContext,
  landId: string,
  eventId: string,
): TileSource => ({
  listTileIndexes: async () => {
    const indexesByKey = new Map<string, TileIndex>();
    for (const otherId of await readEventIds(database, landId)) {
      if (otherId !== eventId) {
        addIndexes(
          indexesByKey,
          await readTileIndexes(database, EVENT_TILES, otherId),
        );
      }
    }
    return [...indexesByKey.values()];
  },
  readTiles: async indexes => {
    const storedTiles = await readLandTilesWithoutEvent(
      database,
      landId,
      eventId,
      indexes,
    );
    const storedKeys = new Set(storedTiles.map(getTileKey));
    const remainingIndexes = indexes.filter(
      index => !storedKeys.has(getTileKey(index)),
    );
    return storedTiles.concat(
      await computeUnionTiles(database, landId, remainingIndexes, eventId),
    );
  },
  subscribe: listener =>
    outlineChanges.subscribe(change => {
      if (change.landId === landId && change.eventId !== eventId) {
        listener({ type: 'reset' });
      }
    }),
});

export const createTileSource = (
  context: ServiceContext,
  scope: FootprintScope,
): TileSource => {
  switch (scope.type) {
    case 'event':
      return createEventSource(context, scope.eventId);
    case 'land':
      return createLandSource(context, scope.landId);
    case 'other-events':
      return createOtherEventsSource(context, scope.landId, scope.eventId);
  }
};
