import type { Coordinate, Land } from '../../models';
import type { LandDetail, LandOverview } from '../../models/read-models';
import type { Database, SqlStatement } from '../dependencies';
import { buildInsert, queryFirstRow, queryInPages } from './sql';

type LandRow<Result> = Omit<Result, 'boundary'> & {
  boundaryJson: string | null;
};

const LAND_COLUMNS =
  'id, name, note, centerLat, centerLng, boundaryJson, coveredSince, createdAt, updatedAt';
const OVERVIEW_COLUMNS = `
  ${LAND_COLUMNS}, coveredAreaM2,
  (SELECT COUNT(*) FROM events WHERE landId = lands.id) AS eventCount,
  (SELECT COUNT(*) FROM finds WHERE landId = lands.id) AS findCount,
  (SELECT COUNT(*) FROM finds CROSS JOIN photos ON findId = finds.id
   WHERE landId = lands.id) AS photoCount,
  NULLIF(MAX(
    COALESCE((SELECT MAX(foundAt) FROM finds WHERE landId = lands.id), ''),
    COALESCE((SELECT MAX(COALESCE(trimEndedAt, endedAt, pausedAt, resumedAt))
              FROM events CROSS JOIN passes ON eventId = events.id
              WHERE landId = lands.id), '')
  ), '') AS lastVisitedAt`;
const DETAIL_COLUMNS = `
  ${OVERVIEW_COLUMNS},
  (SELECT COUNT(*) FROM events CROSS JOIN passes ON eventId = events.id
   WHERE landId = lands.id) AS passCount,
  (SELECT MIN(swathM) FROM events WHERE landId = lands.id) AS minSwathM`;

const parseLandRow = <Result extends Land>({
  boundaryJson,
  ...columns
}: LandRow<Result>): Result =>
  ({
    ...columns,
    boundary: JSON.parse(boundaryJson ?? 'null'),
  }) as unknown as Result;

const readLandRow = async <Result extends Land>(
  database: Database,
  landId: string,
  columns: string,
): Promise<Result | null> => {
  const row = await queryFirstRow<LandRow<Result>>(
    database,
    `SELECT ${columns} FROM lands WHERE id = ?`,
    [landId],
  );
  return row && parseLandRow(row);
};

export const readLand = (
  database: Database,
  landId: string,
): Promise<Land | null> => readLandRow(database, landId, LAND_COLUMNS);

export const readLandDetail = (
  database: Database,
  landId: string,
): Promise<Omit<LandDetail, 'footprintGeoJson'> | null> =>
  readLandRow(database, landId, DETAIL_COLUMNS);

/** In insertion order. */
export const readLandOverviews = async (
  database: Database,
): Promise<LandOverview[]> => {
  const rows = await queryInPages<LandRow<LandOverview>>(database, {
    table: 'lands',
    columns: OVERVIEW_COLUMNS,
  });
  return rows.map(parseLandRow<LandOverview>);
};

export const buildLandInsert = ({ boundary, ...columns }: Land): SqlStatement =>
  buildInsert('lands', {
    ...columns,
    boundaryJson: boundary && JSON.stringify(boundary),
  });

/** Sets the center of a land that has none. */
export const buildDefaultCenterUpdate = (
  landId: string,
  { lat, lng }: Coordinate,
): SqlStatement => ({
  sql: 'UPDATE lands SET centerLat = ?, centerLng = ? WHERE id = ? AND centerLat IS NULL',
  parameters: [lat, lng, landId],
});

export const buildLandFootprintUpdate = (
  landId: string,
  footprintGeoJson: string | null,
): SqlStatement => ({
  sql: `UPDATE lands SET footprintGeoJson = ?,
        coveredAreaM2 = (SELECT TOTAL(areaM2) FROM land_tiles WHERE landId = lands.id)
        WHERE id = ?`,
  parameters: [footprintGeoJson, landId],
});

/** Sets the center of a land that has none to the middle point of its first walked pass. */
export const buildTrackCenterUpdate = (landId: string): SqlStatement => {
  const point = `FROM events CROSS JOIN passes ON eventId = events.id
    CROSS JOIN track_points ON passId = passes.id AND sequence = firstSequence + pointCount / 2
    WHERE landId = lands.id AND passes.distanceM > 0 LIMIT 1`;
  return {
    sql: `UPDATE lands SET centerLat = (SELECT lat ${point}), centerLng = (SELECT lng ${point})
          WHERE id = ? AND centerLat IS NULL`,
    parameters: [landId],
  };
};

/** Clears a center that `buildTrackCenterUpdate` took from the pass. A user's own can equal its first point. */
export const buildTrackCenterReset = (
  landId: string,
  passId: string,
): SqlStatement => ({
  sql: `UPDATE lands SET centerLat = NULL, centerLng = NULL WHERE id = ? AND EXISTS (
          SELECT 1 FROM passes CROSS JOIN track_points ON passId = passes.id
          WHERE passes.id = ? AND sequence > firstSequence AND lat = centerLat AND lng = centerLng)`,
  parameters: [landId, passId],
});
