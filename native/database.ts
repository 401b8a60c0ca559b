import { Mutex } from 'async-mutex';
import SQLite from 'react-native-sqlite-storage';
import type { ResultSet, SQLError } from 'react-native-sqlite-storage';
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '../services/dependencies';
import { logError } from '../services/errors';

/** The published typings give these callbacks a leading transaction argument that is never passed. */
type Connection = {
  executeSql: (
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: ResultSet) => void,
    onError: (error: SQLError) => void,
  ) => void;
};

// Callbacks, because the library's promise mode resolves before the file is open and then never
// settles a query if opening fails.
const openConnection = (): Promise<Connection> =>
  new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // On iOS, `default` is a directory that is excluded from backup.
      { name: 'swathmap.db', location: 'default' },
      connection => resolve(connection as unknown as Connection),
      reject,
    );
  });

const executeStatement = <Row>(
  connection: Connection,
  { sql, parameters = [] }: SqlStatement,
): Promise<Row[]> =>
  new Promise((resolve, reject) => {
    connection.executeSql(
      sql,
      parameters,
      result => resolve(result.rows.raw()),
      error => reject(new Error(error.message)),
    );
  });

// The library's `sqlBatch` is not atomic: it continues after a failed statement, so when SQLite
// has rolled back by itself (SQLITE_FULL, SQLITE_IOERR) each remaining statement is committed.
const executeTransaction = async (
  connection: Connection,
  statements: SqlStatement[],
): Promise<void> => {
  // One statement is atomic by itself, which saves two round trips for each track point.
  if (statements.length === 1) {
    await executeStatement(connection, statements[0]);
    return;
  }
  try {
    for (const statement of [
      { sql: 'BEGIN' },
      ...statements,
      { sql: 'COMMIT' },
    ]) {
      await executeStatement(connection, statement);
    }
  } catch (error) {
    // ROLLBACK fails after an automatic rollback; `error` is the cause either way.
    await executeStatement(connection, { sql: 'ROLLBACK' }).catch(cause =>
      logError('roll back a transaction', cause),
    );
    throw error;
  }
};

export const openDatabase = async (): Promise<Database> => {
  const connection = await openConnection();
  // Keeps queries out of an open transaction, whose rows may yet be rolled back.
  const mutex = new Mutex();
  const database: Database = {
    queryRows: (sql, parameters) =>
      mutex.runExclusive(() =>
        executeStatement(connection, { sql, parameters }),
      ),
    executeBatch: statements =>
      mutex.runExclusive(() => executeTransaction(connection, statements)),
  };

  // The rollback journal is equally safe, so a failure must not prevent startup.
  await database
    .queryRows('PRAGMA journal_mode = WAL')
    .catch(error => logError('enable WAL', error));
  await database.queryRows('PRAGMA foreign_keys = ON');
  const [pragma] = await database.queryRows<{ foreign_keys: number }>(
    'PRAGMA foreign_keys',
  );
  if (pragma?.foreign_keys !== 1) {
    throw new Error(
      `PRAGMA foreign_keys must be 1, received ${pragma?.foreign_keys}`,
    );
  }
  return database;
};
