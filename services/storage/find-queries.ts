import { chunk, compact, groupBy, keyBy } from 'es-toolkit/array';
import type { Find, FindDraft, Photo } from '../../models';
import type {
  FindDetail,
  FindListItem,
  FindMarker,
  FindSummary,
  FindTitleFields,
} from '../../models/find';
import { findDraftSchema } from '../../models/find';
import type { Database, SqlStatement } from '../dependencies';
import {
  buildDelete,
  buildInsert,
  formatPlaceholders,
  INTEGER_PARAMETER,
  queryFirstRow,
  queryInPages,
  SMALL_ROW_PAGE_SIZE,
} from './sql';

const DRAFT_ROW_ID = 1;
const FINDS_PER_PHOTO_QUERY = 50;
const PARENT_NAME_COLUMNS = `
  (SELECT name FROM events WHERE id = finds.eventId) AS eventName,
  (SELECT name FROM lands WHERE id = finds.landId) AS landName`;
const SELECT_LIST_ITEMS = `SELECT
  id, findNumber, type, customLabel, notes, foundAt, markerColor, markerIcon,
  (SELECT localUri FROM photos WHERE findId = finds.id ORDER BY rowid LIMIT 1) AS photoLocalUri,
  ${PARENT_NAME_COLUMNS} FROM finds`;

export const readFindMarkers = (
  database: Database,
  column: 'eventId' | 'landId',
  value: string,
): Promise<FindMarker[]> =>
  queryInPages(database, {
    table: 'finds',
    columns:
      'id, eventId, lat, lng, type, customLabel, markerColor, markerIcon',
    filter: { column, value },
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

type FindListFilter = {
  /** Omitted for every land. */
  landId?: string;
  findNumber?: number;
  /** The last item of the previous page. */
  after?: FindListItem;
};

/** Newest first. */
export const readFindListPage = (
  database: Database,
  { landId, findNumber, after }: FindListFilter,
  pageSize: number,
): Promise<FindListItem[]> => {
  const conditions: Required<SqlStatement>[] = compact([
    findNumber !== undefined && {
      sql: `findNumber = ${INTEGER_PARAMETER}`,
      parameters: [findNumber],
    },
    // The unary plus keeps SQLite from preferring the land's index to the number's.
    landId !== undefined && {
      sql: findNumber === undefined ? 'landId = ?' : '+landId = ?',
      parameters: [landId],
    },
    after && {
      sql: `foundAt <= ? AND (foundAt < ? OR findNumber < ${INTEGER_PARAMETER}
            OR (findNumber = ${INTEGER_PARAMETER} AND id < ?))`,
      parameters: [
        after.foundAt,
        after.foundAt,
        after.findNumber,
        after.findNumber,
        after.id,
      ],
    },
  ]);
  return database.queryRows(
    `${SELECT_LIST_ITEMS} WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || '1'}
     ORDER BY foundAt DESC, findNumber DESC, id DESC LIMIT ${pageSize}`,
    conditions.flatMap(({ parameters }) => parameters),
  );
};

/** In the order of `findIds`, without the finds that no longer exist. */
export const readFindListItems = async (
  database: Database,
  findIds: string[],
): Promise<FindListItem[]> => {
  const itemsById = new Map<string, FindListItem>();
  for (const page of chunk(findIds, SMALL_ROW_PAGE_SIZE)) {
    const items = await database.queryRows<FindListItem>(
      `${SELECT_LIST_ITEMS} WHERE id IN (${formatPlaceholders(page.length)})`,
      page,
    );
    items.forEach(item => itemsById.set(item.id, item));
  }
  return findIds.flatMap(id => itemsById.get(id) ?? []);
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
