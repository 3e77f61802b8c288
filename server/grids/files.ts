import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { DataFolder } from "@server/dataFolder";

const STORED_NAME = /^([0-9a-f]{64})\.grid(\.part)?$/;

function gridFolder(data: DataFolder): string {
  return join(data.path, "grids");
}

export function gridPath(data: DataFolder, checksum: string): string {
  return join(gridFolder(data), `${checksum}.grid`);
}

export function checksumOf(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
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
  const query = "SELECT checksum FROM observedDays UNION SELECT checksum FROM publishedGrids";
  const used = new Set(data.database.prepare(query).pluck().all());
  for (const name of readdirSync(gridFolder(data))) {
    const [, checksum, unfinished] = STORED_NAME.exec(name) ?? [];
    if (checksum && (unfinished || !used.has(checksum))) rmSync(join(gridFolder(data), name));
  }
}
