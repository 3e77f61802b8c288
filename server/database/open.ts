import Sqlite, { type Database } from "better-sqlite3";
import { mkdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { migrate } from "./migrations";

export function openDatabase(dataDir: string): Database {
  if (statSync(dataDir, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${dataDir} is a file: the data needs a folder`);
  }
  mkdirSync(dataDir, { recursive: true });
  const database = new Sqlite(join(dataDir, "ocean.sqlite"), { timeout: 30_000 });
  try {
    database.pragma("journal_mode = WAL");
    // What the server has acknowledged must survive a power cut too.
    database.pragma("synchronous = FULL");
    database.transaction(() => migrate(database)).immediate();
    return database;
  } catch (error) {
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test((error as { code?: string }).code ?? "")) throw error;
    throw new Error(`${database.name} is damaged: restore it from a backup`);
  }
}
