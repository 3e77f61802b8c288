export const VERSION_2_CONTENT = `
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
