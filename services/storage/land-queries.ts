import type { Coordinate } from '../../models';
import type { LandOverview } from '../../models/read-models';
import type { Database, SqlStatement } from '../dependencies';
import {
  GEOJSON_ROW_PAGE_SIZE,
  queryFirstRow,
  queryInPages,
  sortDescending,
} from './sql';

const OVERVIEW_COLUMNS = `
  id, name, note, centerLat, centerLng, createdAt, updatedAt, coveredAreaM2, footprintGeoJson,
  (SELECT COUNT(*) FROM events WHERE landId = lands.id) AS eventCount,
  (SELECT COUNT(*) FROM finds WHERE landId = lands.id) AS findCount,
  (SELECT COUNT(*) FROM finds CROSS JOIN photos ON findId = finds.id
   WHERE landId = lands.id) AS photoCount,
  NULLIF(MAX(
    COALESCE((SELECT MAX(foundAt) FROM finds WHERE landId = lands.id), ''),
    COALESCE((SELECT MAX(COALESCE(endedAt, pausedAt, resumedAt))
              FROM events CROSS JOIN passes ON eventId = events.id
              WHERE landId = lands.id), '')
  ), '') AS lastVisitedAt`;

export const readLandOverviews = async (
  database: Database,
): Promise<LandOverview[]> =>
  sortDescending(
    await queryInPages<LandOverview>(database, {
      table: 'lands',
      columns: OVERVIEW_COLUMNS,
      pageSize: GEOJSON_ROW_PAGE_SIZE,
    }),
    land => land.lastVisitedAt ?? land.createdAt,
  );

export const readLandOverview = (
  database: Database,
  landId: string,
): Promise<LandOverview | null> =>
  queryFirstRow(
    database,
    `SELECT ${OVERVIEW_COLUMNS} FROM lands WHERE id = ?`,
    [landId],
  );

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
