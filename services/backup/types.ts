export type BackupService = object;
