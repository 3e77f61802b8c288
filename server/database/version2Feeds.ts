export const VERSION_2_FEEDS = `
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
