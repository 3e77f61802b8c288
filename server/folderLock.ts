import Sqlite from "better-sqlite3";
import { join } from "node:path";
import type { DataFolder } from "./dataFolder";

/**
 * Lets one process at a time do a kind of work in a folder, and returns the release. The lock is a
 * database of its own, so that the server's writes never wait for it, and the system frees it when
 * its holder is killed.
 */
export function lockFolder(
  data: DataFolder,
  work: "publishing" | "fetching",
  waitMs: number,
): () => void {
  const lock = new Sqlite(join(data.path, `${work}.lock`), { timeout: waitMs });
  try {
    lock.exec("BEGIN EXCLUSIVE");
    return () => lock.close();
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== "SQLITE_BUSY") throw error;
    throw new Error(`another process is ${work} into ${data.path}: try again when it is done`);
  }
}
