/**
 * `feedStatus` has a row for each entry of the list last used. `feedReceipts` remembers what each
 * source last gave at each of its addresses, so that a restart fetches no large file again.
 */
export const FEED_TABLES = `
  CREATE TABLE feedStatus (
    layerId TEXT NOT NULL,
    variant TEXT NOT NULL,
    checkedAt TEXT,
    lastError TEXT,
    PRIMARY KEY (layerId, variant)
  ) STRICT;

  CREATE TABLE feedReceipts (
    source TEXT NOT NULL,
    url TEXT NOT NULL,
    dataDate TEXT,
    checkDigest TEXT,
    PRIMARY KEY (source, url)
  ) STRICT;
`;
