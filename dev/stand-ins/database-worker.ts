import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { once, retry } from 'es-toolkit/function';
import type { SqlStatement, SqlValue } from '../../services/dependencies';

/** Rejects while another worker holds any file below `directory`. */
const assertFilesUnlocked = async (
  directory: FileSystemDirectoryHandle,
): Promise<void> => {
  for await (const handle of directory.values()) {
    if (handle.kind === 'directory') {
      await assertFilesUnlocked(handle);
    } else {
      await (await handle.createWritable()).abort();
    }
  }
};

const openConnection = once(async () => {
  const sqlite = await initializeSqlite();
  // After a reload the previous worker can hold its files a moment longer, and a VFS that fails
  // to install deletes its directory.
  await retry(
    async () => assertFilesUnlocked(await navigator.storage.getDirectory()),
    { retries: 250, delay: 20 },
  );
  const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'swathmap' });
  const database = new pool.OpfsSAHPoolDb('/swathmap.db');
  database.exec(
    'PRAGMA foreign_keys = ON; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL',
  );
  return { pool, database };
});

const databaseWorker = {
  queryRows: async (
    sql: string,
    parameters?: SqlValue[],
  ): Promise<unknown[]> => {
    const { database } = await openConnection();
    return database.exec({
      sql,
      bind: parameters,
      rowMode: 'object',
      returnValue: 'resultRows',
    });
  },
  executeBatch: async (statements: SqlStatement[]): Promise<void> => {
    const { database } = await openConnection();
    database.transaction(() => {
      for (const { sql, parameters } of statements) {
        database.exec({ sql, bind: parameters });
      }
    });
  },
  deleteDatabase: async (): Promise<void> => {
    const { database, pool } = await openConnection();
    database.close();
    await pool.wipeFiles();
  },
};

export type DatabaseWorker = typeof databaseWorker;

expose(databaseWorker);
