import { BackupError } from '../../formats/backup/backup-error';
import type { FileSystem } from '../files/file-dependencies';

/** Stays free, so that a recording can still be stored. */
const RESERVED_BYTES = 20e6;

export const assertFreeSpace = async (
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> => {
  const missingBytes =
    requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) {
    throw new BackupError({ code: 'insufficient-space', missingBytes });
  }
};
