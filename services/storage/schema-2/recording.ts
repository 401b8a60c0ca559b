export const RECORDING_STATEMENTS = [
  `CREATE TABLE recorder_values (
    name TEXT NOT NULL PRIMARY KEY,
    valueJson TEXT NOT NULL
  )`,
];
