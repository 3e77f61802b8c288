import { GridFormatError, openGrid, type Grid } from "@/ocean/grid/open";
import { freeBytes, writeFile } from "@/platform/files/folder";
import { log } from "@/platform/logger";
import { DownloadError, type Failure } from "./failures";
import { withEarlier, withLatest, type StoredGrid } from "./holding";
import { getInventory } from "./inventory";
import { gridKey } from "./keys";
import { changeHolding } from "./ledger";
import { pendingFiles, type MissingFile } from "./offers";
import { receive, type Supervision } from "./receive";

// The pieces and the finished file are on disk together for a moment.
const ROOM_NEEDED = 2;

function isAsListed({ info }: Grid, file: MissingFile): boolean {
  return (
    gridKey(info.layerId, info.variant) === file.key &&
    info.dataDate === file.dataDate &&
    info.simulated === file.simulated
  );
}

function toStored({
  checksum,
  bytes,
  dataDate,
  resolutionDeg,
  simulated,
}: MissingFile): StoredGrid {
  const downloadedAt = new Date().toISOString();
  const fileUri = `${checksum}.grid`;
  return { checksum, bytes, dataDate, resolutionDeg, simulated, fileUri, downloadedAt };
}

function isPending(file: MissingFile): boolean {
  return pendingFiles(getInventory()).some(({ checksum }) => checksum === file.checksum);
}

async function downloadAndSwap(file: MissingFile, supervision: Supervision): Promise<void> {
  if ((await freeBytes()) < ROOM_NEEDED * file.bytes) throw new DownloadError("no-space");
  const bytes = await receive(file, supervision);
  const grid = openGrid(bytes);
  if (!isAsListed(grid, file)) throw new DownloadError("corrupt");
  const stored = toStored(file);
  await writeFile(stored.fileUri, bytes);
  const add = file.isLatest ? withLatest : withEarlier;
  // The user may have cancelled it, or the server withdrawn it, since its last byte came.
  await changeHolding(file.key, (holding) => (isPending(file) ? add(holding, stored) : {}), grid);
}

/** Brings one file from the server into its holding. Resolves with what went wrong, or null. */
export async function install(
  file: MissingFile,
  supervision: Supervision,
): Promise<Failure | null> {
  try {
    await downloadAndSwap(file, supervision);
    return null;
  } catch (error) {
    if (error instanceof GridFormatError) return error.reason;
    // Each platform words a full disk differently, and may report it as a broken download.
    if ((await freeBytes().catch(() => Infinity)) < file.bytes) return "no-space";
    if (error instanceof DownloadError) return error.failure;
    log.warn(`Storing ${file.key}`, error);
    return "storage";
  }
}
