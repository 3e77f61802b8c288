import type { Database } from "better-sqlite3";
import { resolve } from "node:path";
import { openDatabase } from "./database/open";

/** Everything the server stores. Several processes may hold the same folder open. */
export type DataFolder = { path: string; database: Database };

export function openDataFolder(path: string): DataFolder {
  return { path: resolve(path), database: openDatabase(path) };
}
