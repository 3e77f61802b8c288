export const CONTENT_TABLES = `
  -- A cursor is random, so one issued by another database, or after the backup that this one was
  -- restored from, is never mistaken for a revision of this one.
  CREATE TABLE content_revisions (
    revision INTEGER PRIMARY KEY,
    cursor TEXT NOT NULL UNIQUE DEFAULT (lower(hex(randomblob(12))))
  );
  -- A deleted record keeps its row, with no document, so that phones learn of the deletion.
  CREATE TABLE content_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL REFERENCES content_revisions,
    document TEXT,
    PRIMARY KEY (kind, id)
  );
  CREATE INDEX content_records_by_revision ON content_records (kind, revision);
  CREATE TABLE editor_sessions (digest TEXT PRIMARY KEY, expires_at INTEGER NOT NULL);
`;
