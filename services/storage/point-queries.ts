import type { TrackPoint } from '../../models';
import type { Database } from '../dependencies';
import { INTEGER_PARAMETER, queryFirstRow } from './sql';

export type TrackVertex = Pick<
  TrackPoint,
  'passId' | 'sequence' | 'segment' | 'lat' | 'lng'
>;

const VERTEX_COLUMNS = 'passId, sequence, segment, lat, lng';

/** `sequence` ascends with the pass index, so ordering by both needs no sort. */
const EVENT_POINTS =
  'passes CROSS JOIN track_points ON passId = passes.id WHERE eventId = ?';

export const readEventVertices = (
  database: Database,
  eventId: string,
  firstSequence: number,
  limit: number,
): Promise<TrackVertex[]> =>
  database.queryRows(
    `SELECT ${VERTEX_COLUMNS} FROM ${EVENT_POINTS} AND sequence >= ${INTEGER_PARAMETER}
     ORDER BY "index", sequence LIMIT ${limit}`,
    [eventId, firstSequence],
  );

export const readPassVertices = (
  database: Database,
  passId: string,
  firstSequence: number,
  limit: number,
): Promise<TrackVertex[]> =>
  database.queryRows(
    `SELECT ${VERTEX_COLUMNS} FROM track_points
     WHERE passId = ? AND sequence >= ${INTEGER_PARAMETER}
     ORDER BY sequence LIMIT ${limit}`,
    [passId, firstSequence],
  );

export const readLastPoint = (
  database: Database,
  eventId: string,
): Promise<TrackPoint | null> =>
  queryFirstRow(
    database,
    `SELECT track_points.* FROM ${EVENT_POINTS}
     ORDER BY "index" DESC, sequence DESC LIMIT 1`,
    [eventId],
  );
