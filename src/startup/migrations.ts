import type { SqlDatabase } from "@/platform/repository/sql";

const createTables = (names: string[]): string =>
  names
    .map((name) => `CREATE TABLE ${name} (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);`)
    .join("");

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  createTables([
    "grids",
    "points",
    "readings",
    "tide_stations",
    "tide_forecasts",
    "species",
    "regulations",
    "alerts",
    "licenses",
    "sync_state",
  ]),
  `UPDATE grids SET body = json_set(
    json_remove(body, '$.setAside'),
    '$.skippedFiles', body -> '$.setAside',
    '$.tappedFiles', json('[]')
  );
  -- Lists now tell when an alert starts, and the map must know which have an area.
  UPDATE sync_state SET body = json_set(body, '$.headlines', (
    SELECT json_group_array(json_set(
      json_remove(body, '$.body', '$.translation.body', '$.areaGeoJson', '$.areaCircle'),
      '$.hasArea', json(iif(body ->> 'areaGeoJson' IS NULL, 'false', 'true'))
    ) ORDER BY body ->> 'sentAt' DESC) FROM alerts
  )) WHERE id = 'alert-headlines';
  -- Version 1 dropped the fields that it did not know. An unknown cursor brings everything again.
  UPDATE sync_state SET body = json_replace(body, '$.cursor', 'version-1')
    WHERE id IN ('content', 'alerts');`,
];

export class NewerDatabaseError extends Error {}

export async function migrate(database: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(`The database has version ${version}: update the app`);
  }
  if (version === MIGRATIONS.length) return;
  await database.execAsync("PRAGMA journal_mode = WAL");
  await database.withTransactionAsync(async () => {
    for (const sql of MIGRATIONS.slice(version)) await database.execAsync(sql);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
