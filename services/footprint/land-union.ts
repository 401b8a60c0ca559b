import { chunk, groupBy, partition, uniq } from 'es-toolkit/array';
import { createComputationRunner } from '../../geometry/computation';
import { unionTiles } from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type {
  Computation,
  FootprintTile,
  TileChange,
  TileIndex,
} from '../../geometry/types';
import { buildBoundaryFlags } from '../boundary/boundary-flags';
import type { ServiceContext } from '../service-context';
import {
  buildTileFlagDeletes,
  readDirtyTileFlags,
} from '../storage/dirty-flags';
import type { DirtyTileFlag } from '../storage/dirty-flags';
import {
  buildLandTileDelete,
  buildTileUpserts,
  createTileReader,
  readContributors,
  TILE_PAGE_SIZE,
} from '../storage/tile-queries';
import type { TileOwner } from '../storage/tile-queries';

const TILES_PER_TRANSACTION = 3 * TILE_PAGE_SIZE;
/** More tiles than this are reduced to their unions before the next read. */
const MAX_HELD_TILE_COUNT = 6 * TILES_PER_TRANSACTION;

type TileRequest = { owner: TileOwner; indexes: TileIndex[] };

function* unionByIndex(tiles: FootprintTile[]): Computation<FootprintTile[]> {
  const unions: FootprintTile[] = [];
  for (const group of Object.values(groupBy(tiles, getTileKey))) {
    unions.push(yield* unionTiles(group));
  }
  return unions;
}

/**
 * Updates the land's flagged tiles. Where events have only added ground, it is added to the stored
 * union, and no other event is read. `partialEventIds` contribute their partial footprints.
 * Resolves with the distinct `addedEventId` values of the flags.
 */
export const updateLandUnion = async (
  { database, yieldToEventLoop }: ServiceContext,
  landId: string,
  partialEventIds: Set<string>,
  onChange: (change: TileChange) => void,
): Promise<string[]> => {
  const land: TileOwner = { type: 'land', id: landId };
  const runComputation = createComputationRunner(yieldToEventLoop);

  const listRequests = async (
    cells: DirtyTileFlag[][],
  ): Promise<TileRequest[]> => {
    const [grownCells, invalidCells] = partition(cells, flags =>
      flags.every(flag => flag.addedEventId !== ''),
    );
    const invalidIndexes = invalidCells.map(([index]) => index);
    const contributors =
      invalidIndexes.length > 0
        ? await readContributors(database, landId, invalidIndexes)
        : [];
    const flagsByEventId = groupBy(
      grownCells.flat(),
      flag => flag.addedEventId,
    );
    return [
      { owner: land, indexes: grownCells.map(([index]) => index) },
      ...Object.entries(flagsByEventId).map(([id, indexes]): TileRequest => ({
        owner: { type: partialEventIds.has(id) ? 'partial' : 'event', id },
        indexes,
      })),
      ...contributors.map(owner => ({ owner, indexes: invalidIndexes })),
    ];
  };

  const computeUnions = async (
    cells: DirtyTileFlag[][],
  ): Promise<FootprintTile[]> => {
    let tiles: FootprintTile[] = [];
    for (const { owner, indexes } of await listRequests(cells)) {
      if (tiles.length > MAX_HELD_TILE_COUNT) {
        tiles = await runComputation(unionByIndex(tiles));
      }
      tiles.push(
        ...(await createTileReader(database, owner).readTiles(indexes)),
      );
    }
    return runComputation(unionByIndex(tiles));
  };

  const flags = await readDirtyTileFlags(database, landId);
  let hasDeletedTile = false;
  try {
    for (const cells of chunk(
      Object.values(groupBy(flags, getTileKey)),
      TILES_PER_TRANSACTION,
    )) {
      const tiles = await computeUnions(cells);
      const coveredKeys = new Set(tiles.map(getTileKey));
      const emptyIndexes = cells
        .map(([index]) => index)
        .filter(index => !coveredKeys.has(getTileKey(index)));
      await database.executeBatch([
        ...buildTileUpserts(land, tiles),
        ...(emptyIndexes.length > 0
          ? [buildLandTileDelete(landId, emptyIndexes)]
          : []),
        ...buildBoundaryFlags(
          landId,
          cells.map(([index]) => index),
        ),
        ...buildTileFlagDeletes(cells.flat()),
      ]);
      hasDeletedTile ||= emptyIndexes.length > 0;
      if (!hasDeletedTile) {
        onChange({ type: 'update', tiles });
      }
    }
  } finally {
    if (hasDeletedTile) {
      onChange({ type: 'reset' });
    }
  }
  return uniq(flags.map(flag => flag.addedEventId));
};
