import Sqlite from "better-sqlite3";
import { join } from "node:path";
import type { DataFolder } from "@server/dataFolder";

const LONGEST_WAIT_MS = 15 * 60_000;

/**
 * Lets one process at a time publish into a folder. The lock is a database of its own, so that
 * the server's writes never wait for it, and the system frees it when its holder is killed.
 */
export function withPublishingLock<T>(data: DataFolder, work: () => T): T {
  const lock = new Sqlite(join(data.path, "publishing.lock"), { timeout: LONGEST_WAIT_MS });
  try {
    lock.exec("BEGIN EXCLUSIVE");
    return work();
  } finally {
    lock.close();
  }
}
