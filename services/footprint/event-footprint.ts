import { partition, unionBy } from 'es-toolkit/array';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile, TileReader } from '../../geometry/types';
import type { EventWithPasses } from '../../models/read-models';
import { buildAreaWrites } from '../events/event-writes';
import type { ServiceContext } from '../service-context';
import {
  buildAddedTileFlags,
  buildDirtyEventFlag,
} from '../storage/dirty-flags';
import { buildTileUpserts, createTileReader } from '../storage/tile-queries';
import type { PendingWrite } from '../storage/write-queue';

/**
 * An event's stored tiles, overlaid with newer ones in memory. A kill loses only derived data:
 * the next launch merges the points after the last checkpoint again.
 */
export type EventFootprint = TileReader & {
  addTiles: (
    passId: string,
    pointCount: number,
    tiles: FootprintTile[],
  ) => void;
  /** Queues the write of the tiles and areas if at least `minPointCount` merged points lack one. */
  storeCheckpoint: (
    event: EventWithPasses,
    minPointCount: number,
  ) => Promise<void>;
  /** Drops the queued checkpoint. */
  discardTiles: () => void;
};

export const createEventFootprint = (
  { database, clock, writeQueue }: ServiceContext,
  eventId: string,
): EventFootprint => {
  const owner = { type: 'event', id: eventId } as const;
  const storedTiles = createTileReader(database, owner);
  /** The tiles that have not committed, by `getTileKey`. */
  const newTiles = new Map<string, FootprintTile>();
  /** The keys of all tiles once `isListed`, which saves the query for new ground. */
  const tileKeys = new Set<string>();
  let isListed = false;
  const changedPassIds = new Set<string>();
  let newPointCount = 0;
  let checkpoint: PendingWrite | null = null;

  const dropCheckpoint = (): void => {
    if (checkpoint) {
      writeQueue.dropWrites(write => write === checkpoint);
    }
  };

  return {
    listTiles: async () => {
      const tiles = unionBy(
        [...newTiles.values()].map(({ x, y, areaM2 }) => ({ x, y, areaM2 })),
        await storedTiles.listTiles(),
        getTileKey,
      );
      tiles.forEach(tile => tileKeys.add(getTileKey(tile)));
      isListed = true;
      return tiles;
    },
    readTiles: async indexes => {
      const [newIndexes, storedIndexes] = partition(
        indexes.filter(index => !isListed || tileKeys.has(getTileKey(index))),
        index => newTiles.has(getTileKey(index)),
      );
      return newIndexes
        .flatMap(index => newTiles.get(getTileKey(index)) ?? [])
        .concat(await storedTiles.readTiles(storedIndexes));
    },
    addTiles: (passId, pointCount, tiles) => {
      for (const tile of tiles) {
        newTiles.set(getTileKey(tile), tile);
        tileKeys.add(getTileKey(tile));
      }
      changedPassIds.add(passId);
      newPointCount += pointCount;
    },
    storeCheckpoint: async (event, minPointCount) => {
      if (newPointCount < minPointCount) {
        return;
      }
      newPointCount = 0;
      const tiles = [...newTiles.values()];
      const write: PendingWrite = {
        eventId,
        statements: [
          ...buildTileUpserts(owner, tiles),
          ...buildAddedTileFlags(eventId, tiles),
          ...buildAreaWrites(event, changedPassIds, clock.getTimeMs()),
          buildDirtyEventFlag(eventId),
        ],
        onCommit: () => {
          for (const tile of tiles) {
            if (newTiles.get(getTileKey(tile)) === tile) {
              newTiles.delete(getTileKey(tile));
            }
          }
          if (checkpoint === write) {
            checkpoint = null;
          }
          if (checkpoint === null && newPointCount === 0) {
            changedPassIds.clear();
          }
        },
      };
      // Replaced, so that a full disk holds each tile in memory once.
      dropCheckpoint();
      checkpoint = write;
      writeQueue.enqueueWrite(write);
      await writeQueue.flushWrites();
    },
    discardTiles: dropCheckpoint,
  };
};
