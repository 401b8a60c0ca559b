import { chunk } from 'es-toolkit/array';
import { runComputation, yieldWithTimer } from '../../geometry/computation';
import { unionTiles } from '../../geometry/footprint/footprint-tiles';
import { getTileKey } from '../../geometry/tile-grid';
import type { FootprintTile, TileIndex } from '../../geometry/types';
import type { Database } from '../dependencies';
import type { ServiceContext } from '../service-context';
import { buildDelete, GEOJSON_ROW_PAGE_SIZE } from '../storage/sql';
import { readStaleTileMarks } from '../storage/dirty-flags';
import {
  buildLandTileDelete,
  buildTileUpsert,
  LAND_TILES,
  readOverlappingTiles,
} from '../storage/tile-queries';

/** Computes the union of the land's events at each index. Omits indexes that no event covers. */
export const computeUnionTiles = async (
  database: Database,
  landId: string,
  indexes: TileIndex[],
  excludedEventId?: string,
): Promise<FootprintTile[]> => {
  const unions: FootprintTile[] = [];
  for (const index of indexes) {
    const tiles = (await readOverlappingTiles(database, landId, index))
      .filter(tile => tile.eventId !== excludedEventId)
      .map(({ x, y, areaM2, geoJson }) => ({ x, y, areaM2, geoJson }));
    if (tiles.length > 0) {
      unions.push(await runComputation(unionTiles(tiles), yieldWithTimer));
    }
  }
  return unions;
};

export const refreshStaleLandTiles = async (
  { database, tileChanges }: ServiceContext,
  landId: string,
): Promise<void> => {
  const allMarks = await readStaleTileMarks(database, landId);
  let hasDeletedTile = false;
  try {
    for (const marks of chunk(allMarks, GEOJSON_ROW_PAGE_SIZE)) {
      const tiles = await computeUnionTiles(database, landId, marks);
      const coveredKeys = new Set(tiles.map(getTileKey));
      const emptyIndexes = marks.filter(
        mark => !coveredKeys.has(getTileKey(mark)),
      );
      await database.executeBatch([
        ...tiles.map(tile => buildTileUpsert(LAND_TILES, landId, tile)),
        ...emptyIndexes.map(index => buildLandTileDelete(landId, index)),
        ...marks.map(mark => buildDelete('stale_land_tiles', mark.id)),
      ]);
      hasDeletedTile ||= emptyIndexes.length > 0;
      if (!hasDeletedTile) {
        tileChanges.emit({
          ownerId: landId,
          change: { type: 'update', tiles },
        });
      }
    }
  } finally {
    if (hasDeletedTile) {
      tileChanges.emit({ ownerId: landId, change: { type: 'reset' } });
    }
  }
};
