import { chunk } from 'es-toolkit/array';
import type { FootprintTile, TileIndex } from '../../geometry/types';
import type { Database, SqlStatement } from '../dependencies';
import { GEOJSON_ROW_PAGE_SIZE, INTEGER_PARAMETER, queryInPages } from './sql';

type TileTable = { table: string; ownerTable: string; ownerColumn: string };

export const EVENT_TILES: TileTable = {
  table: 'event_tiles',
  ownerTable: 'events',
  ownerColumn: 'eventId',
};

export const LAND_TILES: TileTable = {
  table: 'land_tiles',
  ownerTable: 'lands',
  ownerColumn: 'landId',
};

const TILE_COLUMNS = 'x, y, areaM2, geoJson';
const IS_REQUESTED = 'x = requestedX AND y = requestedY';

export const readTileIndexes = (
  database: Database,
  { table, ownerColumn }: TileTable,
  ownerId: string,
): Promise<TileIndex[]> =>
  queryInPages(database, {
    table,
    columns: 'x, y',
    filter: { column: ownerColumn, value: ownerId },
  });

export const readAllEventTiles = (
  database: Database,
  eventId: string,
): Promise<FootprintTile[]> =>
  queryInPages(database, {
    table: 'event_tiles',
    columns: TILE_COLUMNS,
    filter: { column: 'eventId', value: eventId },
    pageSize: GEOJSON_ROW_PAGE_SIZE,
  });

const readMatchingTiles = async (
  database: Database,
  table: string,
  indexes: TileIndex[],
  condition: Required<SqlStatement>,
): Promise<FootprintTile[]> => {
  const indexRow = `SELECT ${INTEGER_PARAMETER} AS requestedX, ${INTEGER_PARAMETER} AS requestedY`;
  const tiles: FootprintTile[] = [];
  for (const page of chunk(indexes, GEOJSON_ROW_PAGE_SIZE)) {
    const rows = await database.queryRows<FootprintTile>(
      `SELECT ${TILE_COLUMNS} FROM (${page.map(() => indexRow).join(' UNION ALL ')})
       CROSS JOIN ${table} ON ${IS_REQUESTED} WHERE ${condition.sql}`,
      [...page.flatMap(({ x, y }) => [x, y]), ...condition.parameters],
    );
    tiles.push(...rows);
  }
  return tiles;
};

export const readTiles = (
  database: Database,
  { table, ownerColumn }: TileTable,
  ownerId: string,
  indexes: TileIndex[],
): Promise<FootprintTile[]> =>
  readMatchingTiles(database, table, indexes, {
    sql: `${ownerColumn} = ?`,
    parameters: [ownerId],
  });

/** Reads the land's tiles that are not stale and to which `eventId` contributes nothing. */
export const readLandTilesWithoutEvent = (
  database: Database,
  landId: string,
  eventId: string,
  indexes: TileIndex[],
): Promise<FootprintTile[]> =>
  readMatchingTiles(database, 'land_tiles', indexes, {
    sql: `landId = ?
      AND NOT EXISTS (SELECT 1 FROM stale_land_tiles WHERE landId = ? AND ${IS_REQUESTED})
      AND NOT EXISTS (SELECT 1 FROM event_tiles WHERE eventId = ? AND ${IS_REQUESTED})`,
    parameters: [landId, landId, eventId],
  });

/** Reads the tile at `index` of each event of the land. */
export const readOverlappingTiles = async (
  database: Database,
  landId: string,
  { x, y }: TileIndex,
): Promise<(FootprintTile & { eventId: string })[]> => {
  type Row = FootprintTile & { eventId: string; eventRowId: number };
  const tiles: Row[] = [];
  for (;;) {
    const page = await database.queryRows<Row>(
      `SELECT events.rowid AS eventRowId, eventId, ${TILE_COLUMNS}
       FROM events CROSS JOIN event_tiles ON eventId = events.id
       WHERE landId = ? AND events.rowid > ${INTEGER_PARAMETER}
         AND x = ${INTEGER_PARAMETER} AND y = ${INTEGER_PARAMETER}
       ORDER BY events.rowid LIMIT ${GEOJSON_ROW_PAGE_SIZE}`,
      [landId, tiles.at(-1)?.eventRowId ?? 0, x, y],
    );
    tiles.push(...page);
    if (page.length < GEOJSON_ROW_PAGE_SIZE) {
      return tiles;
    }
  }
};

/** Has no effect if the owner has been deleted. */
export const buildTileUpsert = (
  { table, ownerTable, ownerColumn }: TileTable,
  ownerId: string,
  { x, y, areaM2, geoJson }: FootprintTile,
): SqlStatement => ({
  sql: `INSERT OR REPLACE INTO ${table} (${ownerColumn}, ${TILE_COLUMNS})
        SELECT id, ?, ?, ?, ? FROM ${ownerTable} WHERE id = ?`,
  parameters: [x, y, areaM2, geoJson, ownerId],
});

export const buildLandTileDelete = (
  landId: string,
  { x, y }: TileIndex,
): SqlStatement => ({
  sql: 'DELETE FROM land_tiles WHERE landId = ? AND x = ? AND y = ?',
  parameters: [landId, x, y],
});
