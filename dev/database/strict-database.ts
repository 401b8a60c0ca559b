import initSqlJs from 'sql.js';
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '../../services/dependencies';
import { assertCompatibleSql } from './sql-compatibility';

/** The size of Android's cursor window. */
const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

export type StrictDatabase = Database & {
  /** Runs any SQL without the Android restrictions, for inspection. */
  queryUnchecked: <Row>(sql: string, parameters?: SqlValue[]) => Row[];
  /** Runs statements that are separated by semicolons, such as a dump. */
  executeScript: (sql: string) => void;
  closeDatabase: () => void;
};

const assertReadableRow = (row: object): void => {
  const byteCount = Buffer.byteLength(Object.values(row).join(''));
  if (byteCount > MAX_ROW_BYTE_COUNT) {
    throw new Error(
      `A row must have at most ${MAX_ROW_BYTE_COUNT} bytes, received ${byteCount}`,
    );
  }
};

const assertCommand = (sql: string, commands: string[]): void => {
  if (!commands.some(command => sql.startsWith(command))) {
    throw new Error(
      `sql must begin with one of ${commands.join(', ')}: ${sql}`,
    );
  }
};

/** An in-memory SQLite database that rejects what react-native-sqlite-storage on Android 7 would. */
export const createStrictDatabase = async (): Promise<StrictDatabase> => {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database();
  connection.run('PRAGMA foreign_keys = ON');

  const queryUnchecked = <Row>(
    sql: string,
    parameters: SqlValue[] = [],
  ): Row[] => {
    const statement = connection.prepare(sql);
    try {
      statement.bind(parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  };

  const executeStatement = ({ sql, parameters = [] }: SqlStatement): void => {
    assertCommand(sql, [
      'INSERT',
      'UPDATE',
      'DELETE',
      'CREATE',
      'ALTER',
      'DROP',
    ]);
    assertCompatibleSql(sql, parameters.length);
    queryUnchecked(sql, parameters);
  };

  return {
    queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) => {
      assertCommand(sql, ['SELECT', 'PRAGMA']);
      assertCompatibleSql(sql, parameters.length);
      const rows = queryUnchecked<Row & object>(
        sql,
        parameters.map(value => String(value ?? '')),
      );
      rows.forEach(assertReadableRow);
      return rows;
    },
    executeBatch: async statements => {
      connection.run('BEGIN');
      try {
        statements.forEach(executeStatement);
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
    },
    queryUnchecked,
    executeScript: sql => {
      connection.exec(sql);
    },
    closeDatabase: () => connection.close(),
  };
};
