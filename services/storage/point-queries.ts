import type { Interval, TrackPoint } from '../../models';
import type { Database } from '../dependencies';
import { INTEGER_PARAMETER } from './sql';

/** `staged_points` holds the points of passes that are being imported or restored. */
export type PointTable = 'track_points' | 'staged_points';

export type PointRange = { firstSequence: number; pointCount: number };

export const POINT_PAGE_SIZE = 500;

export const readPoints = (
  database: Database,
  table: PointTable,
  passId: string,
  { firstSequence, pointCount }: PointRange,
): Promise<TrackPoint[]> =>
  database.queryRows(
    `SELECT * FROM ${table} WHERE passId = ? AND sequence >= ${INTEGER_PARAMETER}
     ORDER BY sequence LIMIT ${pointCount}`,
    [passId, firstSequence],
  );

/** The points from the first to the last that is timed inside `interval`; null selects all. */
export const readPointRange = async (
  database: Database,
  table: PointTable,
  passId: string,
  interval: Interval | null,
): Promise<PointRange> => {
  const points = `FROM ${table} WHERE passId = ?${interval ? ' AND timestamp BETWEEN ? AND ?' : ''}`;
  const parameters = interval
    ? [passId, interval.startedAt, interval.endedAt]
    : [passId];
  const [{ firstSequence, lastSequence }] = await database.queryRows<{
    firstSequence: number;
    lastSequence: number;
  }>(
    `SELECT COALESCE((SELECT MIN(sequence) ${points}), 1) AS firstSequence,
            COALESCE((SELECT MAX(sequence) ${points}), 0) AS lastSequence`,
    [...parameters, ...parameters],
  );
  return { firstSequence, pointCount: lastSequence - firstSequence + 1 };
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
