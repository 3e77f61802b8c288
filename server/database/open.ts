import Sqlite, { type Database } from "better-sqlite3";
import { mkdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { migrate } from "./migrations";

const ADVICE: [codes: RegExp, advice: string][] = [
  [/^SQLITE_(CORRUPT|NOTADB)/, "is damaged: restore it from a backup"],
  [/^SQLITE_(READONLY|CANTOPEN)/, "cannot be written to: check its disk and its folder's owner"],
  [/^SQLITE_(FULL|IOERR)/, "is on a full or failing disk: free some space"],
];

export function openDatabase(dataDir: string): Database {
  if (statSync(dataDir, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`${dataDir} is a file: the data needs a folder`);
  }
  mkdirSync(dataDir, { recursive: true });
  const path = join(dataDir, "ocean.sqlite");
  try {
    const database = new Sqlite(path, { timeout: 30_000 });
    database.pragma("journal_mode = WAL");
    // What the server has acknowledged must survive a power cut too.
    database.pragma("synchronous = FULL");
    database.transaction(() => migrate(database)).immediate();
    return database;
  } catch (error) {
    const { code = "" } = error as { code?: string };
    const advice = ADVICE.find(([codes]) => codes.test(code))?.[1];
    throw advice ? new Error(`${path} ${advice}`) : error;
  }
}
