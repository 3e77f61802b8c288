import type { Database } from "better-sqlite3";
import { VERSION_1 } from "./version1";
import { VERSION_2 } from "./version2";

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
const MIGRATIONS = [VERSION_1, VERSION_2];

export function migrate(database: Database): void {
  const version = database.pragma("user_version", { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new Error(`${database.name} was written by a newer release: update the app to open it`);
  }
  if (version === MIGRATIONS.length) return;
  for (const sql of MIGRATIONS.slice(version)) database.exec(sql);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}
