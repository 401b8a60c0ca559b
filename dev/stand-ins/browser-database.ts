import { wrap } from 'comlink';
import { once } from 'es-toolkit/function';
import type { Database, SqlValue } from '../../services/dependencies';
import { assertStorageWritable } from './controls';
import type { DatabaseWorker } from './database-worker';

const getWorker = once(() =>
  wrap<DatabaseWorker>(
    new Worker(new URL('./database-worker.ts', import.meta.url), {
      type: 'module',
    }),
  ),
);

/** SQLite WASM on the origin's private file system. */
export const openBrowserDatabase = async (): Promise<Database> => ({
  queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
    (await getWorker().queryRows(sql, parameters)) as Row[],
  executeBatch: async statements => {
    assertStorageWritable();
    await getWorker().executeBatch(statements);
  },
});

export const deleteBrowserDatabase = (): Promise<void> =>
  getWorker().deleteDatabase();
