export const BACKUP_STATEMENTS = [
  `CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastBackupAt TEXT,
    reminderResetAt TEXT NOT NULL DEFAULT '',
    firstEditAt TEXT
  )`,
  `INSERT INTO backup_status (id) VALUES (1)`,
];
