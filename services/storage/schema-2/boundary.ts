export const BOUNDARY_STATEMENTS = [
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
];
