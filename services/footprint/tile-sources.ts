import { yieldWithTimer } from '../../geometry/computation';
import { createDifferenceReader } from '../../geometry/footprint/footprint-tiles';
import type { TileReader, TileSource } from '../../geometry/types';
import type { ServiceContext } from '../service-context';
import { CorruptTileError, createTileReader } from '../storage/tile-queries';
import type { DerivedData } from './derived-data';
import type { FootprintMerger } from './footprint-merger';
import type { FootprintScope } from './types';

export const createTileSourceFactory = (
  { database }: ServiceContext,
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

  const createOtherEventsSource = (
    landId: string,
    eventId: string,
  ): TileSource => {
    const land = createLandSource(landId);
    const event = createEventSource(eventId);
    return {
      ...createDifferenceReader(land, event, yieldWithTimer),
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
