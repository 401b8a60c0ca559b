import { chunk } from 'es-toolkit/array';
import { throwIfAborted } from '../concurrency/cancellation';
import type { Database, SqlStatement, SqlValue } from '../dependencies';

/** Values by column name. Names come from source code, never from user input. */
type Columns = Record<string, SqlValue>;

type InsertCommand = 'INSERT' | 'INSERT OR IGNORE' | 'INSERT OR REPLACE';

/** Rows per query, chosen so that parsing one result stays a short JavaScript task. */
export const SMALL_ROW_PAGE_SIZE = 250;

const MAX_PARAMETER_COUNT = 999;

/** A numeric SELECT parameter, which Android binds as a string. */
export const INTEGER_PARAMETER = 'CAST(? AS INTEGER)';

const formatNames = (names: string[]): string =>
  names.map(name => `"${name}"`).join(', ');

export const formatPlaceholders = (count: number): string =>
  Array(count).fill('?').join(', ');

/**
 * As few statements as the parameter limit allows. `formatSql` receives a VALUES clause for some
 * of `rows`, and `trailingParameters` are bound after it.
 */
export const buildBulkStatements = (
  rows: SqlValue[][],
  formatSql: (values: string) => string,
  trailingParameters: SqlValue[] = [],
): SqlStatement[] => {
  const columnCount = rows[0]?.length ?? 1;
  const placeholders = `(${formatPlaceholders(columnCount)})`;
  const maxRowCount = Math.min(
    SMALL_ROW_PAGE_SIZE,
    Math.floor((MAX_PARAMETER_COUNT - trailingParameters.length) / columnCount),
  );
  return chunk(rows, maxRowCount).map(page => ({
    sql: formatSql(`VALUES ${page.map(() => placeholders).join(', ')}`),
    parameters: [...page.flat(), ...trailingParameters],
  }));
};

/** Every row has the columns of the first. */
export const buildInserts = (
  table: string,
  rows: Columns[],
  command: InsertCommand = 'INSERT',
): SqlStatement[] => {
  const names = Object.keys(rows[0] ?? {});
  return buildBulkStatements(
    rows.map(row => names.map(name => row[name])),
    values => `${command} INTO ${table} (${formatNames(names)}) ${values}`,
  );
};

export const buildInsert = (
  table: string,
  columns: Columns,
  command?: InsertCommand,
): SqlStatement => buildInserts(table, [columns], command)[0];

export const buildUpdate = (
  table: string,
  id: SqlValue,
  columns: Columns,
): SqlStatement => {
  const assignments = Object.keys(columns).map(name => `"${name}" = ?`);
  return {
    sql: `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    parameters: [...Object.values(columns), id],
  };
};

/** `INSERT OR REPLACE` would delete the row's children, and SQLite 3.9 has no UPSERT. */
export const buildUpsert = (
  table: string,
  id: string,
  columns: Columns,
): SqlStatement[] => {
  const names = Object.keys(columns);
  return [
    buildUpdate(table, id, columns),
    {
      sql: `INSERT INTO ${table} (id, ${formatNames(names)})
            SELECT ${formatPlaceholders(names.length + 1)}
            WHERE NOT EXISTS (SELECT 1 FROM ${table} WHERE id = ?)`,
      parameters: [id, ...Object.values(columns), id],
    },
  ];
};

export const buildDelete = (
  table: string,
  value: SqlValue,
  column = 'id',
): SqlStatement => ({
  sql: `DELETE FROM ${table} WHERE ${column} = ?`,
  parameters: [value],
});

export const queryFirstRow = async <Row>(
  database: Database,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row | null> =>
  (await database.queryRows<Row>(sql, parameters))[0] ?? null;

/** Returns `entity`, or throws if the lookup of `id` found none. */
export const requireEntity = <Row>(
  entity: Row | null,
  parameterName: string,
  id: string,
): Row => {
  if (entity === null) {
    throw new RangeError(
      `${parameterName} must identify a stored entity, received ${id}`,
    );
  }
  return entity;
};

type PagedQuery = {
  table: string;
  columns: string;
  /** Requires an index on `column` alone, whose entries are then in rowid order. */
  filter?: { column: string; value: string };
  pageSize?: number;
  signal?: AbortSignal;
};

/** Reads every matching row in insertion order, one page per round trip. */
export const queryInPages = async <Row>(
  database: Database,
  {
    table,
    columns,
    filter,
    pageSize = SMALL_ROW_PAGE_SIZE,
    signal,
  }: PagedQuery,
): Promise<Row[]> => {
  const condition = filter ? `${filter.column} = ? AND` : '';
  const rows: Row[] = [];
  let lastRowId = 0;
  for (;;) {
    throwIfAborted(signal);
    const page = await database.queryRows<Row & { pageRowId: number }>(
      `SELECT rowid AS pageRowId, ${columns} FROM ${table}
       WHERE ${condition} rowid > ${INTEGER_PARAMETER}
       ORDER BY rowid LIMIT ${pageSize}`,
      filter ? [filter.value, lastRowId] : [lastRowId],
    );
    for (const { pageRowId, ...row } of page) {
      rows.push(row as Row);
      lastRowId = pageRowId;
    }
    if (page.length < pageSize) {
      return rows;
    }
  }
};

/** Sorts `rows` in place. Of two rows with equal keys, the later one comes first. */
export const sortDescending = <Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] =>
  rows.reverse().sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    return Number(firstKey < secondKey) - Number(firstKey > secondKey);
  });
