import { noop } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';
import { formatManifest } from '../../formats/backup/format-records';
import {
  MANIFEST_FILE_NAME,
  RECORDS_FILE_NAME,
} from '../../formats/backup/version-1';
import { toTimestamp } from '../../models/timestamp';
import type { Collaborators } from '../collaborators';
import { throwIfAborted } from '../concurrency/cancellation';
import type { FileSystem, TaskOptions } from '../files/file-dependencies';
import { getParentDirectory } from '../files/paths';
import { scaleProgress } from '../files/task-progress';
import { writeTextFile } from '../files/text-files';
import type { ServiceContext } from '../service-context';
import { readLastFindNumber, readRecordEstimate } from './backup-queries';
import { assertFreeSpace } from './free-space';
import type { BackupContents } from './types';
import { writeRecords } from './write-records';
import type { WrittenRecords } from './write-records';

/** The size of a typical point in the records file. */
const BYTES_PER_RECORD = 160;

/** Starts again if an event is edited meanwhile, because holding the recorder's lock would delay fixes. */
const writeConsistentRecords = async (
  context: ServiceContext,
  collaborators: Collaborators,
  path: string,
  { signal, onProgress }: TaskOptions,
): Promise<WrittenRecords> => {
  const { dependencies, eventStore, landChanges } = collaborators;
  const { fileSystem } = dependencies.files;
  let isEdited: boolean;
  let records: WrittenRecords;
  const unsubscribe = landChanges.subscribe(() => {
    isEdited = true;
  });
  try {
    do {
      isEdited = false;
      await fileSystem.deletePath(path);
      records = await writeTextFile(
        fileSystem,
        path,
        writeText =>
          writeRecords(context, collaborators, writeText, onProgress),
        signal,
      );
      // An edit that has committed emits before it releases the lock.
      await eventStore.mutex.runExclusive(noop);
    } while (isEdited);
    return records;
  } finally {
    unsubscribe();
  }
};

const measureFiles = async (
  fileSystem: FileSystem,
  paths: string[],
  signal?: AbortSignal,
): Promise<{ existingPaths: string[]; totalBytes: number }> => {
  const existingPaths: string[] = [];
  let totalBytes = 0;
  for (const path of paths) {
    throwIfAborted(signal);
    const sizeBytes = await fileSystem.getSizeBytes(path);
    if (sizeBytes !== null) {
      existingPaths.push(path);
      totalBytes += sizeBytes;
    }
  }
  return { existingPaths, totalBytes };
};

/** Uses the directory of `archivePath` for its temporary files. The caller holds `photoFiles.mutex`. */
export const createArchive = async (
  context: ServiceContext,
  collaborators: Collaborators,
  archivePath: string,
  options: TaskOptions,
): Promise<BackupContents> => {
  const { fileSystem, archiver } = collaborators.dependencies.files;
  const directory = getParentDirectory(archivePath);
  const manifestPath = `${directory}/${MANIFEST_FILE_NAME}`;
  const recordsPath = `${directory}/${RECORDS_FILE_NAME}`;
  const createdAt = toTimestamp(context.clock.getTimeMs());

  await assertFreeSpace(
    fileSystem,
    BYTES_PER_RECORD * (await readRecordEstimate(context.database)),
  );
  const { counts, photoFileNames } = await writeConsistentRecords(
    context,
    collaborators,
    recordsPath,
    scaleProgress(options, 0, 0.5),
  );
  const manifest = formatManifest({
    createdAt,
    counts,
    settings: collaborators.settings.store.getState(),
    lastFindNumber: await readLastFindNumber(context.database),
  });
  await writeTextFile(fileSystem, manifestPath, writeText =>
    writeText(manifest),
  );

  const dataFiles = await measureFiles(fileSystem, [manifestPath, recordsPath]);
  const photos = await measureFiles(
    fileSystem,
    photoFileNames.map(name => `${fileSystem.photoDirectory}/${name}`),
    options.signal,
  );
  const totalBytes = dataFiles.totalBytes + photos.totalBytes;
  await assertFreeSpace(fileSystem, totalBytes);
  await archiver.createArchive(
    [manifestPath, recordsPath, ...photos.existingPaths],
    archivePath,
    scaleProgress(options, 0.5, 1),
  );

  const archivedBytes = sumBy(
    await archiver.listEntries(archivePath),
    entry => entry.sizeBytes,
  );
  if (archivedBytes !== totalBytes) {
    throw new Error(
      `The archive's entries must total ${totalBytes} bytes, received ${archivedBytes}`,
    );
  }
  return {
    createdAt,
    counts,
    missingPhotoCount: counts.photos - photos.existingPaths.length,
  };
};
