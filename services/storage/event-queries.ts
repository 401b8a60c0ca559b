import { sumBy } from 'es-toolkit/math';
import type { Pass, SearchEvent } from '../../models';
import type { EventState } from '../../models/event-state';
import { getDurationS } from '../../models/pass-duration';
import type { EventOverview } from '../../models/read-models';
import type { Database, SqlStatement } from '../dependencies';
import {
  buildInsert,
  buildUpdate,
  GEOJSON_ROW_PAGE_SIZE,
  queryFirstRow,
  queryInPages,
  sortDescending,
} from './sql';

/** An event without its metrics and outline. */
export type EventHeader = Pick<
  SearchEvent,
  'id' | 'landId' | 'name' | 'swathM' | 'status' | 'finishedAt'
> & {
  /** `sequence` of the last track point that the tiles include. */
  mergedPointSequence: number;
};

const HEADER_COLUMNS = 'id, landId, name, swathM, status, finishedAt';
const OVERVIEW_COLUMNS = `
  ${HEADER_COLUMNS}, date, coveredAreaM2, distanceM, durationS, createdAt, footprintGeoJson,
  (SELECT COUNT(*) FROM passes WHERE eventId = events.id) AS passCount,
  (SELECT COUNT(*) FROM finds WHERE eventId = events.id) AS findCount,
  (SELECT COUNT(*) FROM finds CROSS JOIN photos ON findId = finds.id
   WHERE eventId = events.id) AS photoCount`;

const readLandEvents = <Row>(
  database: Database,
  landId: string,
  columns: string,
  pageSize?: number,
): Promise<Row[]> =>
  queryInPages<Row>(database, {
    table: 'events',
    columns,
    filter: { column: 'landId', value: landId },
    pageSize,
  });

export const readEventOverviews = async (
  database: Database,
  landId: string,
): Promise<EventOverview[]> =>
  sortDescending(
    await readLandEvents<EventOverview>(
      database,
      landId,
      OVERVIEW_COLUMNS,
      GEOJSON_ROW_PAGE_SIZE,
    ),
    event => `${event.date} ${event.createdAt}`,
  );

export const readEventIds = async (
  database: Database,
  landId: string,
): Promise<string[]> => {
  const rows = await readLandEvents<{ id: string }>(database, landId, 'id');
  return rows.map(row => row.id);
};

export const readEventOutlines = async (
  database: Database,
  landId: string,
): Promise<string[]> => {
  const rows = await readLandEvents<Pick<SearchEvent, 'footprintGeoJson'>>(
    database,
    landId,
    'footprintGeoJson',
    GEOJSON_ROW_PAGE_SIZE,
  );
  return rows.flatMap(row => row.footprintGeoJson ?? []);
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

export const readEventHeader = (
  database: Database,
  eventId: string,
): Promise<EventHeader | null> =>
  queryFirstRow(
    database,
    `SELECT ${HEADER_COLUMNS}, mergedPointSequence FROM events WHERE id = ?`,
    [eventId],
  );

export const readRecordingEventId = async (
  database: Database,
): Promise<string | null> => {
  const row = await queryFirstRow<{ id: string }>(
    database,
    "SELECT id FROM events WHERE status = 'recording'",
  );
  return row?.id ?? null;
};

export const readPasses = (
  database: Database,
  eventId: string,
): Promise<Pass[]> =>
  database.queryRows(
    'SELECT * FROM passes WHERE eventId = ? ORDER BY "index"',
    [eventId],
  );

/** Leaves `distanceM` and `addedAreaM2` to the writes of points and tiles. */
const buildPassUpsert = (pass: Pass): SqlStatement[] => {
  const { id, eventId, index, startedAt } = pass;
  const { endedAt, pausedAt, resumedAt, pausedDurationS } = pass;
  const timing = { endedAt, pausedAt, resumedAt, pausedDurationS };
  return [
    buildInsert(
      'passes',
      { id, eventId, index, startedAt, ...timing },
      'INSERT OR IGNORE',
    ),
    buildUpdate('passes', id, timing),
  ];
};

export const buildTransitionWrites = (
  eventId: string,
  previousState: EventState,
  { status, finishedAt, passes }: EventState,
  nowMs: number,
): SqlStatement[] => [
  buildUpdate('events', eventId, {
    status,
    finishedAt,
    distanceM: sumBy(passes, pass => pass.distanceM),
    durationS: getDurationS(passes, nowMs),
  }),
  ...passes
    .filter((pass, index) => pass !== previousState.passes[index])
    .flatMap(buildPassUpsert),
];
