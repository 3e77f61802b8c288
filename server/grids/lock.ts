import type { DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";

const LONGEST_WAIT_MS = 15 * 60_000;

export function withPublishingLock<T>(data: DataFolder, work: () => T): T {
  const release = lockFolder(data, "publishing", LONGEST_WAIT_MS);
  try {
    return work();
  } finally {
    release();
  }
}
