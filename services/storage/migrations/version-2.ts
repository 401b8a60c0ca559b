const POINT_COLUMNS = `
    sequence INTEGER NOT NULL,
    id TEXT NOT NULL,
    segment INTEGER NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracyM REAL NOT NULL,
    heading REAL,
    speedMps REAL,
    timestamp TEXT NOT NULL`;
const PASS_POINTS = 'FROM track_points WHERE passId = passes.id';

export const VERSION_2_STATEMENTS = [
  `ALTER TABLE settings ADD COLUMN keepScreenOn INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE permission_refusals RENAME TO permission_denials`,

  `ALTER TABLE lands ADD COLUMN boundaryJson TEXT`,
  `ALTER TABLE lands ADD COLUMN coveredSince TEXT`,

  `ALTER TABLE passes ADD COLUMN pausesJson TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE passes ADD COLUMN trimStartedAt TEXT`,
  `ALTER TABLE passes ADD COLUMN trimEndedAt TEXT`,
  `ALTER TABLE passes ADD COLUMN driveStartedAt TEXT`,
  `ALTER TABLE passes ADD COLUMN firstSequence INTEGER NOT NULL DEFAULT 1`,
  `ALTER TABLE passes ADD COLUMN pointCount INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE passes ADD COLUMN mergedPointCount INTEGER NOT NULL DEFAULT 0`,
  // Version 1 has only the sum of the pauses, which becomes one pause before the latest Record.
  `UPDATE passes SET pausesJson = '[{"startedAt":"' ||
     strftime('%Y-%m-%dT%H:%M:%fZ', resumedAt, -pausedDurationS || ' seconds') ||
     '","endedAt":"' || resumedAt || '"}]'
   WHERE pausedDurationS > 0`,
  `UPDATE passes SET firstSequence = COALESCE((SELECT MIN(sequence) ${PASS_POINTS}), 1)`,
  `UPDATE passes SET pointCount =
     COALESCE((SELECT MAX(sequence) ${PASS_POINTS}), 0) - firstSequence + 1`,
  `UPDATE passes SET mergedPointCount = MAX(0, MIN(pointCount,
     (SELECT mergedPointSequence FROM events WHERE id = passes.eventId) - firstSequence + 1))`,

  `CREATE TABLE staged_points (
    passId TEXT NOT NULL, ${POINT_COLUMNS},
    PRIMARY KEY (passId, sequence)
  ) WITHOUT ROWID`,
  `CREATE TABLE point_log (
    passId TEXT NOT NULL REFERENCES passes (id) ON DELETE CASCADE, ${POINT_COLUMNS}
  )`,

  `CREATE TABLE partial_footprints (
    id TEXT NOT NULL PRIMARY KEY REFERENCES events (id) ON DELETE CASCADE,
    progressJson TEXT NOT NULL
  )`,
  `CREATE TABLE partial_tiles (
    eventId TEXT NOT NULL REFERENCES partial_footprints (id) ON DELETE CASCADE,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    areaM2 REAL NOT NULL,
    geoJson TEXT NOT NULL,
    UNIQUE (eventId, x, y)
  )`,

  `ALTER TABLE stale_events RENAME TO dirty_events`,
  `ALTER TABLE stale_lands RENAME TO dirty_lands`,
  `CREATE TABLE dirty_land_tiles (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    landId TEXT NOT NULL REFERENCES lands (id) ON DELETE CASCADE,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    addedEventId TEXT NOT NULL DEFAULT '',
    UNIQUE (landId, x, y, addedEventId)
  )`,
  `CREATE INDEX dirty_land_tiles_by_land ON dirty_land_tiles (landId)`,
  `INSERT INTO dirty_land_tiles (landId, x, y) SELECT landId, x, y FROM stale_land_tiles`,
  `DROP TABLE stale_land_tiles`,

  // A version 1 outline can hold a hatch pattern.
  `UPDATE events SET footprintGeoJson = NULL`,
  `UPDATE lands SET footprintGeoJson = NULL`,
  `INSERT OR IGNORE INTO dirty_events (eventId) SELECT id FROM events`,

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

  `CREATE TABLE recorder_values (
    name TEXT NOT NULL PRIMARY KEY,
    valueJson TEXT NOT NULL
  )`,

  // `boundaryJson` is the boundary of the land's blocks. The areas are null until all are stored.
  `CREATE TABLE boundary_results (
    id TEXT NOT NULL PRIMARY KEY REFERENCES lands (id) ON DELETE CASCADE,
    boundaryJson TEXT NOT NULL,
    coveredSince TEXT,
    boundaryAreaM2 REAL,
    coveredAreaM2 REAL,
    searchedAreaM2 REAL
  )`,
  `CREATE TABLE boundary_blocks (
    landId TEXT NOT NULL REFERENCES boundary_results (id) ON DELETE CASCADE,
    blockKey TEXT NOT NULL,
    coveredAreaM2 REAL NOT NULL,
    searchedAreaM2 REAL NOT NULL,
    regionsJson TEXT NOT NULL,
    groundJson TEXT NOT NULL,
    UNIQUE (landId, blockKey)
  )`,
  `CREATE INDEX boundary_blocks_by_land ON boundary_blocks (landId)`,
  `CREATE TABLE dirty_boundary_tiles (
    landId TEXT NOT NULL REFERENCES boundary_results (id) ON DELETE CASCADE,
    indexesJson TEXT NOT NULL
  )`,
  `CREATE INDEX dirty_boundary_tiles_by_land ON dirty_boundary_tiles (landId)`,
  `CREATE TABLE boundary_drafts (
    id TEXT NOT NULL PRIMARY KEY REFERENCES lands (id) ON DELETE CASCADE,
    draftJson TEXT NOT NULL
  )`,

  `CREATE TABLE backup_status (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lastBackupAt TEXT,
    reminderResetAt TEXT NOT NULL DEFAULT '',
    firstEditAt TEXT
  )`,
  `INSERT INTO backup_status (id) VALUES (1)`,
];
