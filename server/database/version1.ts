const GRID_FILE_COLUMNS = `
  checksum TEXT PRIMARY KEY,
  layerId TEXT NOT NULL,
  variant TEXT NOT NULL,
  dataDate TEXT,
  source TEXT NOT NULL,
  updateHours REAL NOT NULL,
  simulated INTEGER NOT NULL`;

export const VERSION_1 = `
  -- Each day as it arrived, gaps and all. A checksum names a file in the grid folder.
  CREATE TABLE observedDays (${GRID_FILE_COLUMNS}) STRICT;

  -- What phones download, which is always derived from those days.
  CREATE TABLE publishedGrids (
    ${GRID_FILE_COLUMNS},
    resolutionDeg REAL NOT NULL,
    bytes INTEGER NOT NULL,
    fingerprint TEXT NOT NULL,
    supersededAt INTEGER
  ) STRICT;

  -- A row for each entry of the feed list last used.
  CREATE TABLE feedStatus (
    layerId TEXT NOT NULL,
    variant TEXT NOT NULL,
    checkedAt TEXT,
    lastError TEXT,
    PRIMARY KEY (layerId, variant)
  ) STRICT;

  -- What each source last gave at each address, so that a restart fetches no large file again.
  CREATE TABLE feedReceipts (
    source TEXT NOT NULL,
    url TEXT NOT NULL,
    dataDate TEXT,
    checkDigest TEXT,
    PRIMARY KEY (source, url)
  ) STRICT;

  -- A cursor is random, so one issued by another database, or after the backup that this one was
  -- restored from, is never mistaken for a revision of this one.
  CREATE TABLE contentRevisions (
    revision INTEGER PRIMARY KEY,
    cursor TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(12))))
  ) STRICT;

  -- A deleted record keeps its row, with no document, so that phones learn of the deletion.
  CREATE TABLE contentRecords (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL REFERENCES contentRevisions,
    document TEXT,
    PRIMARY KEY (kind, id)
  ) STRICT;
  CREATE INDEX contentRecordsByRevision ON contentRecords (kind, revision);

  CREATE TABLE editorSessions (digest TEXT PRIMARY KEY, expiresAt INTEGER NOT NULL) STRICT;
`;
