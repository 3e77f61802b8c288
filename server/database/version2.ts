// `forecast` is a run's time and steps, as JSON. `seaShare` is null in the rows of version 1.
const newColumns = (table: string): string => `
  ALTER TABLE ${table} ADD COLUMN estimated INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE ${table} ADD COLUMN forecast TEXT;
  ALTER TABLE ${table} ADD COLUMN seaShare REAL;`;

const GRIDS = `
  ${newColumns("observedDays")}
  ${newColumns("publishedGrids")}

  -- Version 1 kept only a day's credit, so a gap-filled product is known by a word in that.
  UPDATE observedDays SET estimated = 1 WHERE dataDate NOT NULL AND NOT simulated AND EXISTS (
    SELECT 1 FROM json_each('["mur", "l4", "level?4", "oisst", "ostia", "coraltemp", "geo?polar",
      "dineof", "gap?filled", "gap?free", "optim* interpol*"]')
    WHERE ' ' || lower(source) || ' ' GLOB '*[^a-z0-9]' || value || '[^a-z]*');

  -- An empty fingerprint has a grid built again: for more depth lines, a week of high grids, and
  -- the new label.
  UPDATE publishedGrids SET fingerprint = '' WHERE layerId = 'bathy' OR variant = 'high'
    OR source IN (SELECT source FROM observedDays WHERE estimated);

  -- Days that the operator took back. Of a forecast's day, the runs up to runAt.
  CREATE TABLE withdrawnDays (
    layerId TEXT NOT NULL,
    variant TEXT NOT NULL,
    dataDate TEXT,
    runAt INTEGER,
    withdrawnAt INTEGER NOT NULL
  ) STRICT;
`;

const FEEDS = `
  -- Which source served in the feed's last turn ("first", "fallback" or "none"), and the kind of
  -- the first thing that went wrong in it.
  ALTER TABLE feedStatus ADD COLUMN servedBy TEXT;
  ALTER TABLE feedStatus ADD COLUMN errorKind TEXT;
  UPDATE feedStatus SET servedBy = iif(lastError IS NULL, 'first', 'none') WHERE checkedAt NOT NULL;

  -- Why the file's day was not stored, and what says when it goes stale.
  ALTER TABLE feedReceipts ADD COLUMN skipped TEXT;
  ALTER TABLE feedReceipts ADD COLUMN updateHours REAL;
  ALTER TABLE feedReceipts ADD COLUMN runAt REAL;
`;

const CONTENT = `
  -- A phone whose cursor is older than a record's first revision cannot be holding that record.
  ALTER TABLE contentRecords ADD COLUMN firstRevision INTEGER NOT NULL DEFAULT 0;

  -- These are read from their indexes, so that no listing opens thousands of large documents.
  ALTER TABLE contentRecords ADD COLUMN endsAt INTEGER
    AS (unixepoch(document ->> 'validTo') * 1000);
  ALTER TABLE contentRecords ADD COLUMN sentAt TEXT AS (document ->> 'sentAt');
  ALTER TABLE contentRecords ADD COLUMN areaNames TEXT AS (CASE
    WHEN document ->> 'areaGeoJson' IS NOT NULL AND document ->> 'areaRough' IS NOT 1
    THEN json_object(
      'title', document ->> 'title',
      'placeName', document ->> 'placeName',
      'translation', json_object(
        'language', document ->> '$.translation.language',
        'title', document ->> '$.translation.title',
        'placeName', document ->> '$.translation.placeName'))
    END);
  DROP INDEX contentRecordsByRevision;
  CREATE INDEX contentRecordsByRevision ON contentRecords (kind, revision, endsAt, firstRevision);
  CREATE INDEX alertsBySentAt ON contentRecords (sentAt) WHERE sentAt IS NOT NULL;
  CREATE INDEX areasByName ON contentRecords (areaNames, revision) WHERE areaNames IS NOT NULL;

  -- Documents that an edit or a deletion replaced.
  CREATE TABLE contentVersions (
    revision INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    document TEXT NOT NULL
  ) STRICT;
  CREATE INDEX contentVersionsByRecord ON contentVersions (kind, id);

  -- The rules that a deleted species was taken off, to put it back on them if it is restored.
  CREATE TABLE unlinkedSpecies (speciesId TEXT NOT NULL, ruleId TEXT NOT NULL, effect TEXT) STRICT;

  -- Each seed as this database last received it. Release 0.1.0's seeds were revisions 1 to 60.
  CREATE TABLE contentSeeds (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    document TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  ) STRICT;
  INSERT INTO contentSeeds
    SELECT kind, id, json_remove(document, '$.id', '$.updatedAt') FROM contentRecords
    WHERE revision <= 60 AND document IS NOT NULL;

  CREATE TABLE photos (
    path TEXT PRIMARY KEY,
    uploadedAt INTEGER NOT NULL,
    bytes BLOB NOT NULL
  ) STRICT;
`;

export const VERSION_2 = GRIDS + FEEDS + CONTENT;
