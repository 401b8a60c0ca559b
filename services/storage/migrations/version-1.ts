export const VERSION_1_STATEMENTS = [
  `CREATE TABLE schema_versions (version INTEGER PRIMARY KEY)`,

  `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      units TEXT NOT NULL,
      defaultSwathM REAL NOT NULL,
      defaultMapStyle TEXT NOT NULL,
      followDefault INTEGER NOT NULL
    )`,
  `INSERT INTO settings VALUES (1, 'metric', 1.5, 'standard', 1)`,

  `CREATE TABLE permission_refusals (permission TEXT NOT NULL PRIMARY KEY)`,

  `CREATE TABLE lands (
      id TEXT NOT NULL PRIMARY KEY,
      name TEXT NOT NULL,
      note TEXT,
      centerLat REAL,
      centerLng REAL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      coveredAreaM2 REAL NOT NULL DEFAULT 0,
      footprintGeoJson TEXT
    )`,

  `CREATE TABLE events (
      id TEXT NOT NULL PRIMARY KEY,
      landId TEXT NOT NULL REFERENCES lands (id) ON DELETE CASCADE,
      name TEXT NOT NULL,
      date TEXT NOT NULL,
      swathM REAL NOT NULL,
      status TEXT NOT NULL DEFAULT 'planned',
      coveredAreaM2 REAL NOT NULL DEFAULT 0,
      distanceM REAL NOT NULL DEFAULT 0,
      durationS REAL NOT NULL DEFAULT 0,
      mergedPointSequence INTEGER NOT NULL DEFAULT 0,
      finishedAt TEXT,
      createdAt TEXT NOT NULL,
      footprintGeoJson TEXT
    )`,
  `CREATE INDEX events_by_land ON events (landId)`,
  `CREATE UNIQUE INDEX one_recording_event ON events (status) WHERE status = 'recording'`,

  `CREATE TABLE passes (
      id TEXT NOT NULL PRIMARY KEY,
      eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      "index" INTEGER NOT NULL,
      startedAt TEXT NOT NULL,
      endedAt TEXT,
      pausedAt TEXT,
      resumedAt TEXT NOT NULL,
      pausedDurationS REAL NOT NULL,
      distanceM REAL NOT NULL DEFAULT 0,
      addedAreaM2 REAL NOT NULL DEFAULT 0,
      UNIQUE (eventId, "index")
    )`,
  `CREATE UNIQUE INDEX one_open_pass ON passes (eventId) WHERE endedAt IS NULL`,

  `CREATE TABLE track_points (
      passId TEXT NOT NULL REFERENCES passes (id) ON DELETE CASCADE,
      sequence INTEGER NOT NULL,
      id TEXT NOT NULL,
      segment INTEGER NOT NULL,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      accuracyM REAL NOT NULL,
      heading REAL,
      speedMps REAL,
      timestamp TEXT NOT NULL,
      PRIMARY KEY (passId, sequence)
    ) WITHOUT ROWID`,

  `CREATE TABLE finds (
      id TEXT NOT NULL PRIMARY KEY,
      eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      landId TEXT NOT NULL REFERENCES lands (id) ON DELETE CASCADE,
      lat REAL NOT NULL,
      lng REAL NOT NULL,
      type TEXT NOT NULL,
      customLabel TEXT,
      markerColor TEXT NOT NULL,
      markerIcon TEXT NOT NULL,
      foundAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      notes TEXT
    )`,
  `CREATE INDEX finds_by_event ON finds (eventId)`,
  `CREATE INDEX finds_by_land ON finds (landId)`,
  `CREATE INDEX finds_by_land_and_time ON finds (landId, foundAt, id)`,

  `CREATE TABLE photos (
      id TEXT NOT NULL PRIMARY KEY,
      findId TEXT NOT NULL REFERENCES finds (id) ON DELETE CASCADE,
      localUri TEXT NOT NULL UNIQUE,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      source TEXT NOT NULL,
      addedAt TEXT NOT NULL
    )`,
  `CREATE INDEX photos_by_find ON photos (findId)`,

  `CREATE TABLE find_draft (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      findId TEXT REFERENCES finds (id) ON DELETE CASCADE,
      draftJson TEXT NOT NULL
    )`,

  `CREATE TABLE event_tiles (
      eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
      x INTEGER NOT NULL,
      y INTEGER NOT NULL,
      areaM2 REAL NOT NULL,
      geoJson TEXT NOT NULL,
      UNIQUE (eventId, x, y)
    )`,
  `CREATE INDEX event_tiles_by_event ON event_tiles (eventId)`,

  `CREATE TABLE land_tiles (
      landId TEXT NOT NULL REFERENCES lands (id) ON DELETE CASCADE,
      x INTEGER NOT NULL,
      y INTEGER NOT NULL,
      areaM2 REAL NOT NULL,
      geoJson TEXT NOT NULL,
      UNIQUE (landId, x, y)
    )`,
  `CREATE INDEX land_tiles_by_land ON land_tiles (landId)`,

  `CREATE TABLE stale_events (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      eventId TEXT NOT NULL UNIQUE REFERENCES events (id) ON DELETE CASCADE
    )`,
  `CREATE TABLE stale_lands (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      landId TEXT NOT NULL UNIQUE REFERENCES lands (id) ON DELETE CASCADE
    )`,
  `CREATE TABLE stale_land_tiles (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      landId TEXT NOT NULL REFERENCES lands (id) ON DELETE CASCADE,
      x INTEGER NOT NULL,
      y INTEGER NOT NULL,
      UNIQUE (landId, x, y)
    )`,
  `CREATE INDEX stale_land_tiles_by_land ON stale_land_tiles (landId)`,
];
