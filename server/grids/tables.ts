const FILE_COLUMNS = `
  checksum TEXT PRIMARY KEY,
  layerId TEXT NOT NULL,
  variant TEXT NOT NULL,
  dataDate TEXT,
  source TEXT NOT NULL,
  updateHours REAL NOT NULL,
  simulated INTEGER NOT NULL`;

/**
 * `observedDays` holds each day as it arrived, gaps and all. `publishedGrids` holds what phones
 * download, which is always derived from those days. A checksum names a file in the grid folder.
 */
export const GRID_TABLES = `
  CREATE TABLE observedDays (${FILE_COLUMNS}) STRICT;

  CREATE TABLE publishedGrids (
    ${FILE_COLUMNS},
    resolutionDeg REAL NOT NULL,
    bytes INTEGER NOT NULL,
    fingerprint TEXT NOT NULL,
    supersededAt INTEGER
  ) STRICT;
`;
