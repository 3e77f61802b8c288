import { GridFormatError, openGrid, type Grid } from "@/ocean/grid/open";
import { listFiles, readFile, removeFile } from "@/platform/files/folder";
import { sha256 } from "@/platform/files/sha256";
import { filesOf, type StoredGrid } from "./holding";
import type { Inventory } from "./inventory";
import { pendingFiles } from "./offers";

/** Null if the file is gone or no longer what was downloaded. Throws if the disk can't be read. */
export async function openStored({ fileUri, checksum }: StoredGrid): Promise<Grid | null> {
  try {
    const bytes = await readFile(fileUri);
    return (await sha256(bytes)) === checksum ? openGrid(bytes) : null;
  } catch (error) {
    if (error instanceof GridFormatError) return null;
    if ((await listFiles()).includes(fileUri)) throw error;
    return null;
  }
}

/** Removes every file that is neither a held grid nor part of a pending download. */
export async function removeStrayFiles(inventory: Inventory): Promise<void> {
  const held = Object.values(inventory.holdings).flatMap(filesOf);
  const pending = pendingFiles(inventory);
  for (const name of await listFiles()) {
    const inUse =
      held.some(({ fileUri }) => name === fileUri) ||
      pending.some(({ checksum }) => name.startsWith(checksum));
    if (!inUse) await removeFile(name);
  }
}
