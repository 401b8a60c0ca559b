import { Mutex } from 'async-mutex';
import { lightFormat } from 'date-fns/lightFormat';
import type { Collaborators } from '../collaborators';
import { logFailure } from '../concurrency/background-tasks';
import { throwIfAborted } from '../concurrency/cancellation';
import type { TaskOptions } from '../files/file-dependencies';
import { createTemporaryDirectory } from '../files/temporary-directory';
import type { ServiceContext } from '../service-context';
import { countLands } from './backup-queries';
import { createBackupStatusStore } from './backup-status';
import { createArchive } from './create-archive';
import { assertFreeSpace } from './free-space';
import { openArchive } from './open-archive';
import type { OpenBackup } from './open-archive';
import { restoreRecords } from './restore-records';
import type {
  BackupContents,
  BackupService,
  RestoreOptions,
  RestoreResult,
} from './types';

export const createBackupService = (
  context: ServiceContext,
  collaborators: Collaborators,
): BackupService => {
  const { database, clock, tasks, dataChanges } = context;
  const { dependencies, settings, photoFiles, landChanges } = collaborators;
  const { fileSystem, dialogs } = dependencies.files;
  const { markEdited, markBackedUp, ...statusMethods } =
    createBackupStatusStore(context);
  const mutex = new Mutex();
  let isRestoring = false;

  const runInDirectory = <Result>(
    run: (directory: string) => Promise<Result>,
  ): Promise<Result> =>
    mutex.runExclusive(async () => {
      const { path, deleteDirectory } =
        await createTemporaryDirectory(fileSystem);
      return run(path).finally(deleteDirectory);
    });

  const saveBackup = async (
    directory: string,
    options: TaskOptions,
  ): Promise<BackupContents | null> => {
    const archivePath = `${directory}/swathmap-backup-${lightFormat(clock.getTimeMs(), 'yyyy-MM-dd-HHmm')}.zip`;
    const contents = await photoFiles.mutex.runExclusive(() =>
      createArchive(context, collaborators, archivePath, options),
    );
    throwIfAborted(options.signal);
    if (!(await dialogs.saveFile(archivePath, 'application/zip'))) {
      return null;
    }
    await logFailure(
      'store the time of the backup',
      markBackedUp(contents.createdAt),
    );
    return contents;
  };

  const applyBackup = async (
    backup: OpenBackup,
    isAppEmpty: boolean,
    options: TaskOptions,
  ): Promise<RestoreResult> => {
    isRestoring = true;
    try {
      // Before any record, because after a kill the app would no longer be empty.
      if (isAppEmpty) {
        await settings.updateSettings(backup.manifest.settings);
        await markBackedUp(backup.manifest.createdAt);
      }
      return {
        ...(await restoreRecords(context, collaborators, backup, options)),
        areSettingsRestored: isAppEmpty,
      };
    } finally {
      isRestoring = false;
      collaborators.derivedData.refreshAllLands();
      dataChanges.emit();
    }
  };

  const restoreBackup = async (
    directory: string,
    { confirmRestore, ...options }: RestoreOptions,
  ): Promise<RestoreResult | null> => {
    const archivePath = `${directory}/backup.zip`;
    const pickedFile = await dialogs.pickFile(archivePath, ({ sizeBytes }) => {
      options.onProgress?.(0);
      return assertFreeSpace(fileSystem, sizeBytes ?? 0);
    });
    if (!pickedFile) {
      return null;
    }
    const backup = await openArchive(dependencies.files, archivePath, options);
    throwIfAborted(options.signal);
    const {
      manifest: { createdAt, counts },
      missingPhotoCount,
    } = backup;
    const isAppEmpty = (await countLands(database)) === 0;
    return (await confirmRestore(
      {
        createdAt,
        counts,
        missingPhotoCount,
      },
      isAppEmpty,
    ))
      ? applyBackup(backup, isAppEmpty, options)
      : null;
  };

  tasks.trackTask(
    'delete stale temporary files',
    fileSystem.deleteStaleFiles(),
  );
  landChanges.subscribe(() => {
    if (!isRestoring) {
      tasks.trackTask('store the time of an edit', markEdited());
    }
  });

  return {
    ...statusMethods,
    saveBackup: options =>
      runInDirectory(directory => saveBackup(directory, options)),
    restoreBackup: options =>
      runInDirectory(directory => restoreBackup(directory, options)),
  };
};
