import type { SearchEvent } from '../../models';
import type { EventOverview } from '../../models/read-models';
import type { Database } from '../dependencies';
import { queryFirstRow, queryInPages, sortDescending } from './sql';

const EVENT_COLUMNS =
  'id, landId, name, date, swathM, status, finishedAt, createdAt';
const OVERVIEW_COLUMNS = `
  ${EVENT_COLUMNS}, coveredAreaM2, distanceM, durationS,
  (SELECT COUNT(*) FROM passes WHERE eventId = events.id) AS passCount,
  (SELECT COUNT(*) FROM finds WHERE eventId = events.id) AS findCount,
  (SELECT COUNT(*) FROM finds CROSS JOIN photos ON findId = finds.id
   WHERE eventId = events.id) AS photoCount`;

const readLandEvents = <Row>(
  database: Database,
  landId: string,
  columns: string,
): Promise<Row[]> =>
  queryInPages<Row>(database, {
    table: 'events',
    columns,
    filter: { column: 'landId', value: landId },
  });

export const readEventOverviews = async (
  database: Database,
  landId: string,
): Promise<EventOverview[]> =>
  sortDescending(
    await readLandEvents<EventOverview>(database, landId, OVERVIEW_COLUMNS),
    event => `${event.date} ${event.createdAt}`,
  );

export const readEventIds = async (
  database: Database,
  landId: string,
): Promise<string[]> => {
  const rows = await readLandEvents<{ id: string }>(database, landId, 'id');
  return rows.map(row => row.id);
};

export const readEventOverview = (
  database: Database,
  eventId: string,
): Promise<EventOverview | null> =>
  queryFirstRow(
    database,
    `SELECT ${OVERVIEW_COLUMNS} FROM events WHERE id = ?`,
    [eventId],
  );

export const readEvent = (
  database: Database,
  eventId: string,
): Promise<SearchEvent | null> =>
  queryFirstRow(database, `SELECT ${EVENT_COLUMNS} FROM events WHERE id = ?`, [
    eventId,
  ]);

export const readRecordingEventId = async (
  database: Database,
): Promise<string | null> => {
  const row = await queryFirstRow<{ id: string }>(
    database,
    "SELECT id FROM events WHERE status = 'recording'",
  );
  return row?.id ?? null;
};
