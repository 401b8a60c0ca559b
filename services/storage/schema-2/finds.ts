export const FIND_STATEMENTS = [
  `ALTER TABLE finds ADD COLUMN findNumber INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE finds ADD COLUMN positionSource TEXT`,
  `ALTER TABLE finds ADD COLUMN accuracyM REAL`,
  `CREATE TABLE numbered_finds (findNumber INTEGER PRIMARY KEY, findId TEXT NOT NULL UNIQUE)`,
  `INSERT INTO numbered_finds (findId) SELECT id FROM finds ORDER BY foundAt, rowid`,
  `UPDATE finds SET findNumber = (SELECT findNumber FROM numbered_finds WHERE findId = finds.id)`,
  `DROP TABLE numbered_finds`,
  `CREATE TABLE find_counter (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastFindNumber INTEGER NOT NULL
  )`,
  `INSERT INTO find_counter SELECT 1, COUNT(*) FROM finds`,
  `DROP INDEX finds_by_land_and_time`,
  `CREATE INDEX finds_by_land_and_time ON finds (landId, foundAt, findNumber, id)`,
  `CREATE INDEX finds_by_time ON finds (foundAt, findNumber, id)`,
  `CREATE INDEX finds_by_number ON finds (findNumber, foundAt, id)`,
];
