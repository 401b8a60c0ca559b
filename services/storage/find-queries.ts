import { chunk, groupBy, keyBy, maxBy } from 'es-toolkit/array';
import type { Find, FindDraft, Photo, Timestamp } from '../../models';
import type {
  FindDetail,
  FindMarker,
  FindSummary,
  FindTitleFields,
} from '../../models/find';
import { findDraftSchema } from '../../models/find';
import type { Database, SqlStatement } from '../dependencies';
import {
  buildDelete,
  buildInsert,
  buildInserts,
  formatPlaceholders,
  queryFirstRow,
  queryInPages,
} from './sql';
import { parseStoredJson } from './stored-json';

const DRAFT_ROW_ID = 1;
const FINDS_PER_PHOTO_QUERY = 50;
export const PARENT_NAME_COLUMNS = `
  (SELECT name FROM events WHERE id = finds.eventId) AS eventName,
  (SELECT name FROM lands WHERE id = finds.landId) AS landName`;

export const readFindMarkers = (
  database: Database,
  column: 'eventId' | 'landId',
  value: string,
  signal?: AbortSignal,
): Promise<FindMarker[]> =>
  queryInPages(database, {
    table: 'finds',
    columns:
      'id, eventId, lat, lng, type, customLabel, markerColor, markerIcon',
    filter: { column, value },
    signal,
  });

/** In the order in which the finds, and then their photos, were inserted. */
export const readPhotos = (
  database: Database,
  findIds: string[],
): Promise<Photo[]> =>
  database.queryRows(
    `SELECT photos.* FROM finds CROSS JOIN photos ON findId = finds.id
     WHERE finds.id IN (${formatPlaceholders(findIds.length)})
     ORDER BY finds.rowid, photos.rowid`,
    findIds,
  );

export const readFind = async (
  database: Database,
  findId: string,
): Promise<FindDetail | null> => {
  const find = await queryFirstRow<Omit<FindDetail, 'photos'>>(
    database,
    `SELECT *, ${PARENT_NAME_COLUMNS} FROM finds WHERE id = ?`,
    [findId],
  );
  return find && { ...find, photos: await readPhotos(database, [findId]) };
};

export const readFindSummary = async (
  database: Database,
  eventId: string,
): Promise<FindSummary> => {
  const finds = await queryInPages<FindTitleFields & Pick<Find, 'id'>>(
    database,
    {
      table: 'finds',
      columns: 'id, type, customLabel, findNumber',
      filter: { column: 'eventId', value: eventId },
    },
  );
  const typeCounts = Object.values(groupBy(finds, find => find.type))
    .map(group => ({
      type: group[0].type,
      count: group.length,
      findIds: group.map(find => find.id),
    }))
    .sort((first, second) => second.count - first.count);
  const photos: FindSummary['photos'] = [];
  for (const page of chunk(finds, FINDS_PER_PHOTO_QUERY)) {
    const findsById = keyBy(page, find => find.id);
    for (const photo of await readPhotos(database, Object.keys(findsById))) {
      photos.push({ ...findsById[photo.findId], ...photo });
    }
  }
  return { typeCounts, photos };
};

/** The land's paused event whose pass was the last to be paused or closed, if that was after `since`. */
export const readPausedEventId = async (
  database: Database,
  landId: string,
  since: Timestamp,
): Promise<string | null> => {
  const [{ eventId }] = await database.queryRows<{ eventId: string | null }>(
    `SELECT eventId, MAX(COALESCE(endedAt, pausedAt)) FROM events CROSS JOIN passes ON eventId = events.id
     WHERE landId = ? AND status = 'paused' AND COALESCE(endedAt, pausedAt) > ?`,
    [landId, since],
  );
  return eventId;
};

/** Returns the members of `fileNames`, at most 999, that belong to a saved photo. */
export const readSavedFileNames = async (
  database: Database,
  fileNames: string[],
): Promise<string[]> => {
  const rows = await database.queryRows<Pick<Photo, 'localUri'>>(
    `SELECT localUri FROM photos WHERE localUri IN (${formatPlaceholders(fileNames.length)})`,
    fileNames,
  );
  return rows.map(row => row.localUri);
};

export const readDraft = async (
  database: Database,
): Promise<FindDraft | null> => {
  const row = await queryFirstRow<{ draftJson: string }>(
    database,
    'SELECT draftJson FROM find_draft',
  );
  return parseStoredJson(findDraftSchema, row?.draftJson);
};

export const buildDraftUpsert = (draft: FindDraft): SqlStatement =>
  buildInsert(
    'find_draft',
    {
      id: DRAFT_ROW_ID,
      eventId: draft.eventId,
      findId: draft.findId,
      draftJson: JSON.stringify(draft),
    },
    'INSERT OR REPLACE',
  );

export const buildDraftDelete = (): SqlStatement =>
  buildDelete('find_draft', DRAFT_ROW_ID);

type NewFind = Omit<Find, 'findNumber'> & { findNumber?: number };

/** Finds without a `findNumber` are numbered in order, above the highest number ever used. */
export const buildFindInserts = (finds: NewFind[]): SqlStatement[] => {
  let unnumberedCount = 0;
  // A negative number is the find's offset from the counter, until the last statement resolves it.
  const rows = finds.map(find => ({
    ...find,
    findNumber: find.findNumber ?? -(unnumberedCount += 1),
  }));
  return [
    ...buildInserts('finds', rows),
    {
      sql: 'UPDATE find_counter SET lastFindNumber = MAX(lastFindNumber, ?) + ?',
      parameters: [
        maxBy(rows, row => row.findNumber)?.findNumber ?? 0,
        unnumberedCount,
      ],
    },
    {
      sql: `UPDATE finds SET findNumber = (SELECT lastFindNumber FROM find_counter) - ? - findNumber
            WHERE findNumber < 0`,
      parameters: [unnumberedCount],
    },
  ];
};

export const buildFindInsert = (find: NewFind): SqlStatement[] =>
  buildFindInserts([find]);
