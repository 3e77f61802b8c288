// `forecast` is a run's time and steps, as JSON. `seaShare` is null in the rows of version 1.
const newColumns = (table: string): string => `
  ALTER TABLE ${table} ADD COLUMN estimated INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE ${table} ADD COLUMN forecast TEXT;
  ALTER TABLE ${table} ADD COLUMN seaShare REAL;`;

export const VERSION_2_GRIDS = `
  ${newColumns("observedDays")}
  ${newColumns("publishedGrids")}

  -- An empty fingerprint has a grid built again: for more depth lines, and a week of high grids.
  UPDATE publishedGrids SET fingerprint = '' WHERE layerId = 'bathy' OR variant = 'high';

  -- Days that the operator took back. Of a forecast's day, the runs up to runAt.
  CREATE TABLE withdrawnDays (
    layerId TEXT NOT NULL,
    variant TEXT NOT NULL,
    dataDate TEXT,
    runAt INTEGER,
    withdrawnAt INTEGER NOT NULL
  ) STRICT;
`;
