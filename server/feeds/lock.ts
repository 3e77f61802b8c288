import Sqlite from "better-sqlite3";
import { join } from "node:path";
import type { DataFolder } from "@server/dataFolder";

/** Providers bar addresses that ask twice at once, so only one process fetches for a folder. */
export function takeFetchingLock(data: DataFolder): () => void {
  const lock = new Sqlite(join(data.path, "fetching.lock"), { timeout: 0 });
  try {
    lock.exec("BEGIN EXCLUSIVE");
    return () => lock.close();
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== "SQLITE_BUSY") throw error;
    throw new Error(
      `another process is fetching feeds into ${data.path}: try again when it is done`,
    );
  }
}
