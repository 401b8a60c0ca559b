/** The messages of SQLite, POSIX, Cocoa and browsers for a full disk. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space|quota/i;

export const isStorageFullError = (error: unknown): boolean =>
  STORAGE_FULL_PATTERN.test(String(error));

/** `description` completes "Failed to". */
export const logError = (description: string, error: unknown): void =>
  console.warn(`Failed to ${description}`, error);
