import { chunk } from 'es-toolkit/array';
import type { Find, FindDraft, Photo } from '../../models';
import type { FindDetail, FindMarker, FindSummary } from '../../models/find';
import { findDraftSchema } from '../../models/find';
import type { Database, SqlStatement } from '../dependencies';
import {
  buildDelete,
  buildInsert,
  formatPlaceholders,
  queryFirstRow,
  queryInPages,
} from './sql';

const DRAFT_ROW_ID = 1;
const FINDS_PER_PHOTO_QUERY = 50;

export const readFindMarkers = (
  database: Database,
  column: 'eventId' | 'landId',
  value: string,
): Promise<FindMarker[]> =>
  queryInPages(database, {
    table: 'finds',
    columns: 'id, lat, lng, type, customLabel, markerColor, markerIcon',
    filter: { column, value },
  });

const readPhotos = (database: Database, findIds: string[]): Promise<Photo[]> =>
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
  const find = await queryFirstRow<Find>(
    database,
    'SELECT * FROM finds WHERE id = ?',
    [findId],
  );
  return find && { ...find, photos: await readPhotos(database, [findId]) };
};

export const readFindSummary = async (
  database: Database,
  eventId: string,
): Promise<FindSummary> => {
  const typeCounts: FindSummary['typeCounts'] = await database.queryRows(
    `SELECT type, COUNT(*) AS count FROM finds WHERE eventId = ?
     GROUP BY type ORDER BY count DESC, MIN(rowid)`,
    [eventId],
  );
  const finds = await queryInPages<{ id: string }>(database, {
    table: 'finds',
    columns: 'id',
    filter: { column: 'eventId', value: eventId },
  });
  const findIds = finds.map(find => find.id);
  const photos: Photo[] = [];
  for (const page of chunk(findIds, FINDS_PER_PHOTO_QUERY)) {
    photos.push(...(await readPhotos(database, page)));
  }
  return { typeCounts, photos };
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
  return row && findDraftSchema.parse(JSON.parse(row.draftJson));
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

/** A find without a `findNumber` gets the next one. Later numbers continue above the highest. */
export const buildFindInsert = (
  find: Omit<Find, 'findNumber'> & { findNumber?: number },
): SqlStatement[] => [
  buildInsert('finds', { ...find, findNumber: find.findNumber ?? 0 }),
  {
    sql: `UPDATE finds SET findNumber = (SELECT lastFindNumber + 1 FROM find_counter)
          WHERE id = ? AND findNumber = 0`,
    parameters: [find.id],
  },
  {
    sql: `UPDATE find_counter
          SET lastFindNumber = MAX(lastFindNumber, (SELECT findNumber FROM finds WHERE id = ?))`,
    parameters: [find.id],
  },
];
