import type { Database, SqlStatement } from '../dependencies';
import { formatPlaceholders, queryFirstRow } from '../storage/sql';

/** With ten photos each, a batch stays below the parameter limit and is parsed in a short task. */
export const FINDS_PER_BATCH = 25;

const readNumber = async (
  database: Database,
  expression: string,
): Promise<number> =>
  (
    await database.queryRows<{ value: number }>(`SELECT ${expression} AS value`)
  )[0].value;

/** The number of finds and of counted points. */
export const readRecordEstimate = (database: Database): Promise<number> =>
  readNumber(
    database,
    '(SELECT TOTAL(pointCount) FROM passes) + (SELECT COUNT(*) FROM finds)',
  );

export const countLands = (database: Database): Promise<number> =>
  readNumber(database, '(SELECT COUNT(*) FROM lands)');

export const countDuplicateFindNumbers = (
  database: Database,
): Promise<number> =>
  readNumber(
    database,
    '(SELECT COUNT(*) - COUNT(DISTINCT findNumber) FROM finds)',
  );

export const readLastFindNumber = (database: Database): Promise<number> =>
  readNumber(database, '(SELECT lastFindNumber FROM find_counter)');

export const buildFindNumberReservation = (
  lastFindNumber: number,
): SqlStatement => ({
  sql: 'UPDATE find_counter SET lastFindNumber = ? WHERE lastFindNumber < ?',
  parameters: [lastFindNumber, lastFindNumber],
});

/** Returns the members of `ids` that `table` has. */
export const readStoredIds = async (
  database: Database,
  table: 'finds' | 'photos',
  ids: string[],
): Promise<Set<string>> => {
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM ${table} WHERE id IN (${formatPlaceholders(ids.length)})`,
    ids,
  );
  return new Set(rows.map(({ id }) => id));
};

export const readPassEventId = async (
  database: Database,
  passId: string,
): Promise<string | undefined> =>
  (
    await queryFirstRow<{ eventId: string }>(
      database,
      'SELECT eventId FROM passes WHERE id = ?',
      [passId],
    )
  )?.eventId;
