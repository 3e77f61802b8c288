import Sqlite, { type Database } from "better-sqlite3";
import { mkdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { MIGRATIONS } from "./migrations";

export function openDatabase(dataDir: string): Database {
  if (statSync(dataDir, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${dataDir} is a file: the data needs a folder`);
  }
  mkdirSync(dataDir, { recursive: true });
  const database = new Sqlite(join(dataDir, "ocean.sqlite"), { timeout: 30_000 });
  database.pragma("journal_mode = WAL");
  // What the server has acknowledged must survive a power cut too.
  database.pragma("synchronous = FULL");
  database.transaction(() => migrate(database, dataDir)).immediate();
  return database;
}

function migrate(database: Database, dataDir: string): void {
  const version = database.pragma("user_version", { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new Error(`${dataDir} was written by a newer release: update the app to open it`);
  }
  if (version === MIGRATIONS.length) return;
  for (const sql of MIGRATIONS.slice(version)) database.exec(sql);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}
