import { runComputation } from '../../geometry/computation';
import { subtractTile } from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type {
  Computation,
  FootprintTile,
  TileReader,
  TileSource,
} from '../../geometry/types';
import type { ServiceContext } from '../service-context';
import { CorruptTileError, createTileReader } from '../storage/tile-queries';
import type { DerivedData } from './derived-data';
import type { FootprintMerger } from './footprint-merger';
import type { FootprintScope } from './types';

function* subtractTiles(
  tiles: FootprintTile[],
  subtractedTiles: FootprintTile[],
): Computation<FootprintTile[]> {
  const subtractedByKey = new Map(
    subtractedTiles.map(tile => [getTileKey(tile), tile]),
  );
  const differences: FootprintTile[] = [];
  for (const tile of tiles) {
    const subtracted = subtractedByKey.get(getTileKey(tile));
    differences.push(subtracted ? yield* subtractTile(tile, subtracted) : tile);
  }
  return differences;
}

export const createTileSourceFactory = (
  { database, yieldToEventLoop }: ServiceContext,
  merger: FootprintMerger,
  derivedData: DerivedData,
): ((scope: FootprintScope) => TileSource) => {
  const createSource = (ownerId: string, reader: TileReader): TileSource => ({
    listTiles: reader.listTiles,
    readTiles: indexes =>
      reader.readTiles(indexes).catch(async error => {
        if (!(error instanceof CorruptTileError)) {
          throw error;
        }
        await derivedData.repairTiles(error);
        return reader.readTiles(indexes);
      }),
    subscribe: listener =>
      merger.tileChanges.subscribe(message => {
        if (message.ownerId === ownerId) {
          listener(message.change);
        }
      }),
  });

  const createEventSource = (id: string): TileSource =>
    createSource(id, merger.getTileReader(id));

  const createLandSource = (id: string): TileSource =>
    createSource(id, createTileReader(database, { type: 'land', id }));

  /** `listTiles` reports the land's tiles, so a tile that is read can be smaller, or empty. */
  const createOtherEventsSource = (
    landId: string,
    eventId: string,
  ): TileSource => {
    const land = createLandSource(landId);
    const event = createEventSource(eventId);
    return {
      listTiles: land.listTiles,
      readTiles: async indexes => {
        const tiles = await land.readTiles(indexes);
        return runComputation(
          subtractTiles(tiles, await event.readTiles(tiles)),
          yieldToEventLoop,
        );
      },
      subscribe: listener =>
        derivedData.unionChanges.subscribe(change => {
          if (
            change.landId === landId &&
            change.addedEventIds.some(id => id !== eventId)
          ) {
            listener({ type: 'reset' });
          }
        }),
    };
  };

  return scope => {
    switch (scope.type) {
      case 'event':
        return createEventSource(scope.eventId);
      case 'land':
        return createLandSource(scope.landId);
      case 'other-events':
        return createOtherEventsSource(scope.landId, scope.eventId);
    }
  };
};
