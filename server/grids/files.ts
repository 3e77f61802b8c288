import { LRUCache } from "lru-cache";
import { createHash } from "node:crypto";
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import { join } from "node:path";
import { openGrid, type Grid } from "@/ocean/grid/reader";
import type { DataFolder } from "@server/dataFolder";
import { lockFolder } from "@server/folderLock";

const LONGEST_LOCK_WAIT_MS = 15 * 60_000;

function gridFolder(data: DataFolder): string {
  return join(data.path, "grids");
}

export function gridPath(data: DataFolder, checksum: string): string {
  return join(gridFolder(data), `${checksum}.grid`);
}

export function openStored(data: DataFolder, { checksum }: { checksum: string }): Grid {
  return openGrid(readFileSync(gridPath(data, checksum)));
}

export function checksumOf(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

export function isChecksum(text: string): boolean {
  return /^[0-9a-f]{64}$/.test(text);
}

/** Entries expire, since a failing disk changes a file's bytes and not its times. */
const checksums = new LRUCache<string, string>({ max: 4096, ttl: 60 * 60_000 });

/** Whether the file is there with these very bytes. It is read again only once it has changed. */
export function isSound(path: string, checksum: string): boolean {
  try {
    const { ino, size, ctimeMs } = statSync(path);
    const key = [path, ino, size, ctimeMs].join();
    const found = checksums.get(key) ?? checksumOf(readFileSync(path));
    checksums.set(key, found, { noUpdateTTL: true });
    return found === checksum;
  } catch (error) {
    // Any other fault, such as too many open files, is no reason to give up a day.
    if (["ENOENT", "EIO"].includes((error as NodeJS.ErrnoException).code!)) return false;
    throw error;
  }
}

/** Stores a file under its checksum, which it returns. The name appears only once all is on disk. */
export function storeFile(data: DataFolder, bytes: Uint8Array): string {
  const checksum = checksumOf(bytes);
  const path = gridPath(data, checksum);
  writeFileSync(`${path}.part`, bytes, { flush: true });
  renameSync(`${path}.part`, path);
  return checksum;
}

/**
 * Lets one process at a time change the grids. Afterwards it removes the files that no row names:
 * those that were replaced, and those that a failed or killed publisher left.
 */
export function withPublishingLock<T>(data: DataFolder, work: () => T): T {
  const release = lockFolder(data, "publishing", LONGEST_LOCK_WAIT_MS);
  try {
    mkdirSync(gridFolder(data), { recursive: true });
    try {
      return work();
    } finally {
      removeUnusedFiles(data);
    }
  } finally {
    release();
  }
}

function removeUnusedFiles(data: DataFolder): void {
  const query = "SELECT checksum FROM observedDays UNION SELECT checksum FROM publishedGrids";
  const used = new Set(data.database.prepare<[], string>(query).pluck().all());
  for (const name of readdirSync(gridFolder(data))) {
    const [checksum] = name.split(".grid");
    const isUnused = !used.has(checksum) || name.endsWith(".part");
    if (isChecksum(checksum) && isUnused) rmSync(join(gridFolder(data), name), { force: true });
  }
}
