import type { TileIndex } from '../../geometry/types';
import type { Database, SqlStatement } from '../dependencies';
import { queryFirstRow, queryInPages } from './sql';

/**
 * A mark commits together with the change that makes derived data stale, and is deleted by `id`
 * together with the recomputed data. Marking again assigns a new `id`, so a change that happens
 * during the recomputation keeps its mark.
 */
type StaleMark = { id: number };

export type StaleLandMark = StaleMark & { landId: string };

export const buildStaleEventMark = (eventId: string): SqlStatement => ({
  sql: 'INSERT OR REPLACE INTO stale_events (eventId) SELECT id FROM events WHERE id = ?',
  parameters: [eventId],
});

/** Keeps the mark while a point is unmerged, because the next launch finds that work by it. */
export const buildStaleEventMarkDelete = ({ id }: StaleMark): SqlStatement => ({
  sql: `DELETE FROM stale_events WHERE id = ? AND NOT EXISTS (
          SELECT 1 FROM events
          CROSS JOIN passes ON passes.eventId = events.id
          CROSS JOIN track_points ON passId = passes.id
          WHERE events.id = stale_events.eventId AND sequence > mergedPointSequence)`,
  parameters: [id],
});

/** Marks the area and outline of the event's land. */
export const buildStaleLandMark = (eventId: string): SqlStatement => ({
  sql: 'INSERT OR REPLACE INTO stale_lands (landId) SELECT landId FROM events WHERE id = ?',
  parameters: [eventId],
});

/** Marks one tile of the event's land. */
export const buildStaleTileMark = (
  eventId: string,
  { x, y }: TileIndex,
): SqlStatement => ({
  sql: `INSERT OR REPLACE INTO stale_land_tiles (landId, x, y)
        SELECT landId, ?, ? FROM events WHERE id = ?`,
  parameters: [x, y, eventId],
});

/** Marks everything of the land that depends on the event's tiles. Must precede their deletion. */
export const buildTileRemovalMarks = (eventId: string): SqlStatement[] => [
  {
    sql: `INSERT OR REPLACE INTO stale_land_tiles (landId, x, y)
          SELECT landId, x, y FROM events CROSS JOIN event_tiles ON eventId = events.id
          WHERE events.id = ?`,
    parameters: [eventId],
  },
  buildStaleLandMark(eventId),
];

export const readStaleEventIds = async (
  database: Database,
): Promise<string[]> => {
  const rows = await queryInPages<{ eventId: string }>(database, {
    table: 'stale_events',
    columns: 'eventId',
  });
  return rows.map(row => row.eventId);
};

export const readStaleEventMark = (
  database: Database,
  eventId: string,
): Promise<StaleMark | null> =>
  queryFirstRow(database, 'SELECT id FROM stale_events WHERE eventId = ?', [
    eventId,
  ]);

export const readStaleLandMarks = (
  database: Database,
): Promise<StaleLandMark[]> =>
  queryInPages(database, { table: 'stale_lands', columns: 'id, landId' });

export const readStaleTileMarks = (
  database: Database,
  landId: string,
): Promise<(StaleMark & TileIndex)[]> =>
  queryInPages(database, {
    table: 'stale_land_tiles',
    columns: 'id, x, y',
    filter: { column: 'landId', value: landId },
  });
