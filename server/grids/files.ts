import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { DataFolder } from "@server/dataFolder";

function gridFolder(data: DataFolder): string {
  return join(data.path, "grids");
}

export function gridPath(data: DataFolder, checksum: string): string {
  return join(gridFolder(data), `${checksum}.grid`);
}

export function checksumOf(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

export function isChecksum(text: string): boolean {
  return /^[0-9a-f]{64}$/.test(text);
}

/** Stores a file under its checksum, which it returns. The name appears only once all is on disk. */
export function storeFile(data: DataFolder, bytes: Uint8Array): string {
  const checksum = checksumOf(bytes);
  const path = gridPath(data, checksum);
  mkdirSync(gridFolder(data), { recursive: true });
  writeFileSync(`${path}.part`, bytes, { flush: true });
  renameSync(`${path}.part`, path);
  return checksum;
}

/** Removes files that no row names, such as those a killed publisher left. Needs the lock. */
export function removeUnusedFiles(data: DataFolder): void {
  const used = namedFiles(data);
  for (const name of readdirSync(gridFolder(data))) {
    const [checksum] = name.split(".grid");
    const isUnused = !used.has(checksum) || name.endsWith(".part");
    if (isChecksum(checksum) && isUnused) rmSync(join(gridFolder(data), name), { force: true });
  }
}

/** Forgets rows whose files are gone, as after restoring the database alone, so they come again. */
export function forgetLostFiles(data: DataFolder): void {
  for (const checksum of namedFiles(data)) {
    if (existsSync(gridPath(data, checksum))) continue;
    data.database.prepare("DELETE FROM observedDays WHERE checksum = ?").run(checksum);
    data.database.prepare("DELETE FROM publishedGrids WHERE checksum = ?").run(checksum);
  }
}

function namedFiles({ database }: DataFolder): Set<string> {
  const query = "SELECT checksum FROM observedDays UNION SELECT checksum FROM publishedGrids";
  return new Set(database.prepare<[], string>(query).pluck().all());
}
