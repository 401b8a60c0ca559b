import { Mutex } from 'async-mutex';
import { createStrictDatabase } from '../../dev/database/strict-database';
import type {
  Database,
  PhotoStorage,
  SqlStatement,
  SqlValue,
} from '../../services/dependencies';
import { createFakeFiles } from './fake-files';
import type { FakeProcess } from './fake-process';

/** The database and the files, which outlive a process. */
export const createFakeStorage = () => {
  const databasePromise = createStrictDatabase();
  const controls = {
    /** Fails every database write, file write and photo copy. */
    isDiskFull: false,
    /** Fails photo copies only. */
    failsToCopy: false,
    failsToOpen: false,
    photoDirectoryUri: 'file:///container-1/photos',
    /** Content by file name, one character per byte. A picked photo contains its source URI. */
    photoFiles: new Map<string, string>(),
    openCount: 0,
    /** Awaited before each database call, so it can delay the call, or fail it by throwing. */
    onDatabaseCall: (
      _type: 'read' | 'write',
      _statements: SqlStatement[],
    ): unknown => undefined,
    /** Called after each committed transaction, photo copy and file deletion. */
    onWrite: () => {},
    /** The connection without faults, for inspection and setup. */
    getDatabase: () => databasePromise,
    queryRows: async (sql: string, parameters?: SqlValue[]) =>
      (await databasePromise).queryUnchecked<any>(sql, parameters),
  };

  const files = createFakeFiles(controls);

  const createDependencies = (appProcess: FakeProcess) => {
    const { guardCall } = appProcess;
    const mutex = new Mutex();
    const runInOrder = guardCall(
      (
        type: 'read' | 'write',
        statements: SqlStatement[],
        run: (database: Database) => Promise<any>,
      ) =>
        mutex.runExclusive(async () => {
          const database = await databasePromise;
          await controls.onDatabaseCall(type, statements);
          return guardCall(run)(database);
        }),
    );

    const connection: Database = {
      queryRows: (sql, parameters) =>
        runInOrder('read', [{ sql, parameters }], database =>
          database.queryRows(sql, parameters),
        ),
      executeBatch: statements =>
        runInOrder('write', statements, async database => {
          if (controls.isDiskFull) {
            throw new Error('database or disk is full');
          }
          await database.executeBatch(statements);
          controls.onWrite();
        }),
    };

    const photoStorage: PhotoStorage = {
      importFile: guardCall((temporaryUri, fileName) => {
        if (controls.isDiskFull || controls.failsToCopy) {
          controls.photoFiles.set(fileName, 'partial copy');
          throw new Error('ENOSPC: no space left on device');
        }
        controls.photoFiles.set(
          fileName,
          files.takeTemporaryFile(temporaryUri) ?? temporaryUri,
        );
        controls.onWrite();
      }),
      deleteFile: guardCall(fileName => {
        controls.photoFiles.delete(fileName);
        controls.onWrite();
      }),
      listFileNames: guardCall(() => [...controls.photoFiles.keys()]),
      getFileUri: fileName => `${controls.photoDirectoryUri}/${fileName}`,
    };

    const openDatabase = guardCall(async () => {
      if (controls.failsToOpen) {
        throw new Error('unable to open database file');
      }
      await databasePromise;
      controls.openCount += 1;
      return connection;
    });

    return {
      openDatabase,
      photoStorage,
      files: files.createDependencies(appProcess),
    };
  };

  return {
    controls: Object.assign(controls, { files: files.controls }),
    createDependencies,
  };
};
