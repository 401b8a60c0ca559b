import { chunk, compact } from 'es-toolkit/array';
import type { FindListItem } from '../../models/find';
import type { Database, SqlStatement } from '../dependencies';
import { PARENT_NAME_COLUMNS } from './find-queries';
import {
  formatPlaceholders,
  INTEGER_PARAMETER,
  SMALL_ROW_PAGE_SIZE,
} from './sql';

const SELECT_LIST_ITEMS = `SELECT
  id, findNumber, type, customLabel, notes, foundAt, markerColor, markerIcon,
  (SELECT localUri FROM photos WHERE findId = finds.id ORDER BY rowid LIMIT 1) AS photoLocalUri,
  ${PARENT_NAME_COLUMNS} FROM finds`;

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
