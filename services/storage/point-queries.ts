import type { Interval, TrackPoint } from '../../models';
import type { Database, SqlStatement } from '../dependencies';
import { buildInserts, INTEGER_PARAMETER } from './sql';

/**
 * A new point is appended to `point_log`, which has no index and so costs one page write. An insert
 * into `track_points` costs two. `staged_points` holds the points of an import or a restore.
 */
const POINT_TABLES = {
  track_points: ['track_points', 'point_log'],
  staged_points: ['staged_points'],
};

export type PointTable = keyof typeof POINT_TABLES;

export type PointRange = { firstSequence: number; pointCount: number };

const POINT_PAGE_SIZE = 500;

export const buildPointLogInserts = (points: TrackPoint[]): SqlStatement[] =>
  buildInserts('point_log', points);

export const buildPointLogMove = (): SqlStatement[] => [
  { sql: 'INSERT OR IGNORE INTO track_points SELECT * FROM point_log' },
  { sql: 'DELETE FROM point_log' },
];

export const readPoints = (
  database: Database,
  source: PointTable,
  passId: string,
  { firstSequence, pointCount }: PointRange,
): Promise<TrackPoint[]> => {
  const selects = POINT_TABLES[source].map(
    table =>
      `SELECT * FROM ${table} WHERE passId = ? AND sequence >= ${INTEGER_PARAMETER}`,
  );
  return database.queryRows(
    `${selects.join(' UNION ALL ')} ORDER BY sequence LIMIT ${pointCount}`,
    selects.flatMap(() => [passId, firstSequence]),
  );
};

/** The points from the first to the last that is timed inside `interval`; null selects all. */
export const readPointRange = async (
  database: Database,
  source: PointTable,
  passId: string,
  interval: Interval | null,
): Promise<PointRange> => {
  const condition = `passId = ?${interval ? ' AND timestamp BETWEEN ? AND ?' : ''}`;
  const selects = POINT_TABLES[source].flatMap(table =>
    ['MIN', 'MAX'].map(
      name =>
        `SELECT ${name}(sequence) AS sequence FROM ${table} WHERE ${condition}`,
    ),
  );
  const [range] = await database.queryRows<PointRange>(
    `SELECT COALESCE(MIN(sequence), 1) AS firstSequence,
            COALESCE(MAX(sequence) - MIN(sequence) + 1, 0) AS pointCount
     FROM (${selects.join(' UNION ALL ')})`,
    selects.flatMap(() =>
      interval ? [passId, interval.startedAt, interval.endedAt] : [passId],
    ),
  );
  return range;
};

export const splitIntoPages = ({
  firstSequence,
  pointCount,
}: PointRange): PointRange[] =>
  Array.from(
    { length: Math.ceil(pointCount / POINT_PAGE_SIZE) },
    (_, pageIndex) => ({
      firstSequence: firstSequence + pageIndex * POINT_PAGE_SIZE,
      pointCount: Math.min(
        POINT_PAGE_SIZE,
        pointCount - pageIndex * POINT_PAGE_SIZE,
      ),
    }),
  );
