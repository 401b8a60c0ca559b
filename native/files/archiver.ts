import {
  BEST_SPEED,
  cancel,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { throwIfAborted } from '../../services/concurrency/cancellation';
import type {
  Archiver,
  TaskOptions,
} from '../../services/files/file-dependencies';

/** The library's own `signal` option rejects while the native worker is still writing. */
const runOperation = async (
  startOperation: () => Promise<unknown>,
  { signal, onProgress }: TaskOptions,
): Promise<void> => {
  throwIfAborted(signal);
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancel);
  try {
    await startOperation();
  } catch (error) {
    throwIfAborted(signal);
    throw error;
  } finally {
    signal?.removeEventListener('abort', cancel);
    subscription.remove();
  }
};

export const archiver: Archiver = {
  createArchive: (filePaths, archivePath, { signal, onProgress }) => {
    // For a list of files, Android reports a progress of 1 after each file.
    let eventCount = 0;
    return runOperation(() => zip(filePaths, archivePath, BEST_SPEED), {
      signal,
      onProgress: () =>
        onProgress?.(Math.min(1, eventCount++ / filePaths.length)),
    });
  },
  listEntries: async archivePath =>
    (await listContents(archivePath)).map(({ path, size, isEncrypted }) => ({
      path,
      sizeBytes: size,
      isEncrypted,
    })),
  extractArchive: (archivePath, targetDirectory, options) =>
    runOperation(
      () =>
        unzip(archivePath, targetDirectory, { entries: options.entryPaths }),
      options,
    ),
};
