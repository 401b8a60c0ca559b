import { chunk } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { parseMultiPolygon } from '../../geometry/multi-polygon';
import { getTileKey } from '../../geometry/tile-grid';
import type {
  FootprintTile,
  TileIndex,
  TileReader,
} from '../../geometry/types';
import type { Database, SqlStatement } from '../dependencies';
import { buildBulkStatements, INTEGER_PARAMETER, queryInPages } from './sql';

export const TILE_PAGE_SIZE = 24;

const TILE_TABLES = {
  event: { table: 'event_tiles', ownerTable: 'events', ownerColumn: 'eventId' },
  partial: {
    table: 'partial_tiles',
    ownerTable: 'partial_footprints',
    ownerColumn: 'eventId',
  },
  land: { table: 'land_tiles', ownerTable: 'lands', ownerColumn: 'landId' },
};

/** Identifies one stored footprint. The `id` of a partial footprint is that of its event. */
export type TileOwner = { type: keyof typeof TILE_TABLES; id: string };

export class CorruptTileError extends Error {
  readonly owner: TileOwner;
  readonly indexes: TileIndex[];

  constructor(owner: TileOwner, indexes: TileIndex[]) {
    super(
      `Tile ${getTileKey(indexes[0])} of ${owner.type} ${owner.id} is not a MultiPolygon`,
    );
    this.owner = owner;
    this.indexes = indexes;
  }
}

/** A subquery with the columns `requestedX` and `requestedY`, for 1 to 200 `indexes`. */
const selectIndexes = (indexes: TileIndex[]): Required<SqlStatement> => ({
  sql: indexes
    .map(
      () =>
        `SELECT ${INTEGER_PARAMETER} AS requestedX, ${INTEGER_PARAMETER} AS requestedY`,
    )
    .join(' UNION ALL '),
  parameters: indexes.flatMap(({ x, y }) => [x, y]),
});

/** `readTiles` rejects with a `CorruptTileError` if a tile cannot be parsed. */
export const createTileReader = (
  database: Database,
  owner: TileOwner,
): TileReader => {
  const { table, ownerColumn } = TILE_TABLES[owner.type];
  return {
    listTiles: () =>
      queryInPages(database, {
        table,
        columns: 'x, y, areaM2',
        filter: { column: ownerColumn, value: owner.id },
      }),
    readTiles: async indexes => {
      const tiles: FootprintTile[] = [];
      const corruptTiles: FootprintTile[] = [];
      for (const page of chunk(indexes, TILE_PAGE_SIZE)) {
        const { sql, parameters } = selectIndexes(page);
        const rows = await database.queryRows<FootprintTile>(
          `SELECT x, y, areaM2, geoJson FROM (${sql})
           CROSS JOIN ${table} ON x = requestedX AND y = requestedY WHERE ${ownerColumn} = ?`,
          [...parameters, owner.id],
        );
        for (const tile of rows) {
          const [error] = attempt(() => parseMultiPolygon(tile.geoJson));
          (error ? corruptTiles : tiles).push(tile);
        }
      }
      if (corruptTiles.length > 0) {
        throw new CorruptTileError(owner, corruptTiles);
      }
      return tiles;
    },
  };
};

/** The footprints of the land's union that have a tile at one of `indexes`. */
export const readContributors = (
  database: Database,
  landId: string,
  indexes: TileIndex[],
): Promise<TileOwner[]> => {
  const { sql, parameters } = selectIndexes(indexes);
  const hasTile = (table: string): string =>
    `EXISTS (SELECT 1 FROM (${sql}) CROSS JOIN ${table}
             ON eventId = events.id AND x = requestedX AND y = requestedY)`;
  return database.queryRows(
    `SELECT events.id AS id, CASE WHEN progressJson IS NULL THEN 'event' ELSE 'partial' END AS type
     FROM events LEFT JOIN partial_footprints ON partial_footprints.id = events.id
     WHERE landId = ? AND CASE WHEN progressJson IS NULL
       THEN ${hasTile('event_tiles')} ELSE ${hasTile('partial_tiles')} END`,
    [landId, ...parameters, ...parameters],
  );
};

/** The statements have no effect if the owner has been deleted. */
export const buildTileUpserts = (
  owner: TileOwner,
  tiles: FootprintTile[],
): SqlStatement[] => {
  const { table, ownerTable, ownerColumn } = TILE_TABLES[owner.type];
  return buildBulkStatements(
    tiles.map(({ x, y, areaM2, geoJson }) => [x, y, areaM2, geoJson]),
    values => `INSERT OR REPLACE INTO ${table} (${ownerColumn}, x, y, areaM2, geoJson)
      SELECT id, tiles.* FROM (${values}) AS tiles, ${ownerTable} WHERE id = ?`,
    [owner.id],
  );
};

export const buildLandTileDelete = (
  landId: string,
  indexes: TileIndex[],
): SqlStatement => {
  const { sql, parameters } = selectIndexes(indexes);
  return {
    sql: `DELETE FROM land_tiles WHERE rowid IN (SELECT land_tiles.rowid FROM (${sql})
          CROSS JOIN land_tiles ON x = requestedX AND y = requestedY WHERE landId = ?)`,
    parameters: [...parameters, landId],
  };
};
