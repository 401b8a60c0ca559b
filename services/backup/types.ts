import type { RecordCounts } from '../../formats/backup/version-1';
import type { Timestamp } from '../../models';
import type { TaskOptions } from '../files/file-dependencies';

export type BackupContents = {
  createdAt: Timestamp;
  /** `photos` includes the missing ones. */
  counts: RecordCounts;
  /** Photos that have a record and no file. */
  missingPhotoCount: number;
};

export type RestoreOptions = TaskOptions & {
  /** Called once the whole file is valid. Progress then starts again from 0. */
  confirmRestore: (
    contents: BackupContents,
    isAppEmpty: boolean,
  ) => Promise<boolean>;
};

export type RestoredRecords = {
  /** `passes` includes those that only gained points. `boundaries` omits those of added lands. */
  addedCounts: Omit<RecordCounts, 'points'> & { boundaries: number };
  /** Passes that were left out because the phone has another continuation of them. */
  divergedPassCount: number;
  /** Photos whose file neither the backup nor the phone has. */
  missingPhotoCount: number;
  /** Photos of finds that already have the maximum. */
  excessPhotoCount: number;
  /** Added finds whose number another find has too. */
  duplicateNumberCount: number;
};

export type RestoreResult = RestoredRecords & { areSettingsRestored: boolean };

export type BackupStatus = {
  lastBackupAt: Timestamp | null;
  isReminderDue: boolean;
};

/**
 * A backup and a restore resolve null if the user declines a dialog, and reject with a
 * `CancellationError` after an abort. A `BackupError` means that nothing has changed.
 */
export type BackupService = {
  saveBackup: (options: TaskOptions) => Promise<BackupContents | null>;
  /** Adds what the phone lacks. After an interruption, a second restore adds the rest. */
  restoreBackup: (options: RestoreOptions) => Promise<RestoreResult | null>;
  getStatus: () => Promise<BackupStatus>;
  dismissReminder: () => Promise<void>;
};
