import type { TileIndex } from '../../geometry/types';
import type { Database, SqlStatement } from '../dependencies';
import { buildBulkStatements, queryFirstRow, queryInPages } from './sql';

/**
 * A flag commits together with the change that invalidates derived data, and is deleted by `id`
 * together with the recomputed data. Setting it again assigns a new `id`, so a change during the
 * recomputation keeps its flag.
 */
type DirtyFlag = { id: number };

export type DirtyTileFlag = DirtyFlag &
  TileIndex & {
    /** The event whose tile has only grown, or `''` if the union must be recomputed. */
    addedEventId: string;
  };

export const buildDirtyEventFlag = (eventId: string): SqlStatement => ({
  sql: 'INSERT OR REPLACE INTO dirty_events (eventId) SELECT id FROM events WHERE id = ?',
  parameters: [eventId],
});

/** Keeps the flag while a point is unmerged, because the next launch finds that work by it. */
export const buildDirtyEventFlagDelete = ({ id }: DirtyFlag): SqlStatement => ({
  sql: `DELETE FROM dirty_events WHERE id = ? AND NOT EXISTS (
          SELECT 1 FROM passes
          WHERE eventId = dirty_events.eventId AND mergedPointCount < pointCount)`,
  parameters: [id],
});

export const buildDirtyLandFlag = (landId: string): SqlStatement => ({
  sql: 'INSERT OR REPLACE INTO dirty_lands (landId) SELECT id FROM lands WHERE id = ?',
  parameters: [landId],
});

const INSERT_TILE_FLAGS =
  'INSERT OR REPLACE INTO dirty_land_tiles (landId, addedEventId, x, y)';

/** Flags the land's tiles to which the event has added ground. */
export const buildAddedTileFlags = (
  eventId: string,
  indexes: TileIndex[],
): SqlStatement[] =>
  buildBulkStatements(
    indexes.map(({ x, y }) => [x, y]),
    values => `${INSERT_TILE_FLAGS}
      SELECT landId, id, tiles.* FROM (${values}) AS tiles, events WHERE id = ?`,
    [eventId],
  );

/** Flags the land's tiles for recomputation from all of its events. */
export const buildInvalidTileFlags = (
  landId: string,
  indexes: TileIndex[],
): SqlStatement[] =>
  buildBulkStatements(
    indexes.map(({ x, y }) => [x, y]),
    values => `${INSERT_TILE_FLAGS}
      SELECT id, '', tiles.* FROM (${values}) AS tiles, lands WHERE id = ?`,
    [landId],
  );

/** Flags the land's tiles under all stored tiles of the event. Must precede their removal. */
export const buildEventTileFlags = (
  eventId: string,
  change: 'added' | 'removed',
): SqlStatement[] =>
  ['event_tiles', 'partial_tiles'].map(table => ({
    sql: `${INSERT_TILE_FLAGS}
          SELECT landId, ${change === 'added' ? 'eventId' : "''"}, x, y
          FROM events CROSS JOIN ${table} ON eventId = events.id WHERE events.id = ?`,
    parameters: [eventId],
  }));

export const buildTileFlagDeletes = (flags: DirtyFlag[]): SqlStatement[] =>
  buildBulkStatements(
    flags.map(({ id }) => [id]),
    values => `DELETE FROM dirty_land_tiles WHERE id IN (${values})`,
  );

export const readDirtyLandIds = async (
  database: Database,
): Promise<string[]> => {
  const rows = await database.queryRows<{ landId: string }>(
    `SELECT landId FROM dirty_lands
     UNION SELECT landId FROM dirty_events CROSS JOIN events ON events.id = eventId`,
  );
  return rows.map(row => row.landId);
};

/** The latest event comes first. */
export const readDirtyEventIds = async (
  database: Database,
  landId: string,
): Promise<string[]> => {
  const rows = await database.queryRows<{ eventId: string }>(
    `SELECT eventId FROM events CROSS JOIN dirty_events ON eventId = events.id
     WHERE landId = ? ORDER BY events.rowid DESC`,
    [landId],
  );
  return rows.map(row => row.eventId);
};

export const readDirtyEventFlag = (
  database: Database,
  eventId: string,
): Promise<DirtyFlag | null> =>
  queryFirstRow(database, 'SELECT id FROM dirty_events WHERE eventId = ?', [
    eventId,
  ]);

export const readDirtyLandFlag = (
  database: Database,
  landId: string,
): Promise<DirtyFlag | null> =>
  queryFirstRow(database, 'SELECT id FROM dirty_lands WHERE landId = ?', [
    landId,
  ]);

export const readDirtyTileFlags = (
  database: Database,
  landId: string,
): Promise<DirtyTileFlag[]> =>
  queryInPages(database, {
    table: 'dirty_land_tiles',
    columns: 'id, x, y, addedEventId',
    filter: { column: 'landId', value: landId },
  });
