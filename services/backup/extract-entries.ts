import { chunk } from 'es-toolkit/array';
import { BackupError } from '../../formats/backup/backup-error';
import { isStorageFullError } from '../errors';
import { throwIfAborted } from '../concurrency/cancellation';
import type { FileDependencies, TaskOptions } from '../files/file-dependencies';
import { assertFreeSpace } from './free-space';

/** A native call reads the whole central directory, and compares each entry with each selected path. */
const ENTRIES_PER_BATCH = 64;

type Extraction = {
  archivePath: string;
  targetDirectory: string;
  requiredPaths: string[];
  optionalPaths: string[];
};

/** Returns the corrupt members of `optionalPaths`, and leaves no file for them. */
export const extractEntries = async (
  { fileSystem, archiver }: FileDependencies,
  { archivePath, targetDirectory, requiredPaths, optionalPaths }: Extraction,
  { signal, onProgress }: TaskOptions,
): Promise<Set<string>> => {
  const corruptPaths = new Set<string>();

  /** Resolves with the error of a corrupt entry, and rejects with any other. */
  const attemptExtraction = async (
    entryPaths?: string[],
  ): Promise<BackupError | null> => {
    try {
      await archiver.extractArchive(
        archivePath,
        targetDirectory,
        entryPaths ? { signal, entryPaths } : { signal, onProgress },
      );
      return null;
    } catch (error) {
      throwIfAborted(signal);
      // iOS reports a failed write without its cause.
      await assertFreeSpace(fileSystem, 0);
      if (isStorageFullError(error)) {
        throw error;
      }
      return new BackupError({ code: 'damaged' }, error);
    }
  };

  const extractByBisection = async (paths: string[]): Promise<void> => {
    if ((await attemptExtraction(paths)) === null) {
      return;
    }
    for (const path of paths) {
      await fileSystem.deletePath(`${targetDirectory}/${path}`);
    }
    if (paths.length === 1) {
      corruptPaths.add(paths[0]);
      return;
    }
    for (const half of chunk(paths, Math.ceil(paths.length / 2))) {
      await extractByBisection(half);
    }
  };

  if ((await attemptExtraction()) === null) {
    return corruptPaths;
  }
  await fileSystem.deletePath(targetDirectory);
  const corruptionError = await attemptExtraction(requiredPaths);
  if (corruptionError) {
    throw corruptionError;
  }
  const batches = chunk(optionalPaths, ENTRIES_PER_BATCH);
  for (const [index, paths] of batches.entries()) {
    onProgress?.(index / batches.length);
    await extractByBisection(paths);
  }
  return corruptPaths;
};
