import { AppState } from "react-native";
import { subscribeKey } from "valtio/vanilla/utils";
import reliefAsset from "@assets/relief.grid";
import { ApiError } from "@/api/client";
import { openGrid } from "@/ocean/grid/open";
import { readAsset } from "@/platform/files/assets";
import { sha256 } from "@/platform/files/sha256";
import { log } from "@/platform/logger";
import { getConnection, onConnectionChange } from "@/platform/network";
import { preferences } from "@/preferences/preferences";
import { activity } from "./activity";
import { refreshCatalog, restoreCatalog } from "./catalog";
import type { Failure } from "./failures";
import { holdBundledRelief } from "./heldGrids";
import { getInventory, setInventory } from "./inventory";
import { restoreHoldings, tidyFiles } from "./ledger";
import { advanceQueue, downloadsEnded, startDownloads } from "./queue";

async function openBundledRelief(): Promise<void> {
  const bytes = await readAsset(reliefAsset);
  const relief = openGrid(bytes);
  holdBundledRelief(relief);
  const resolutionDeg = relief.geometry.cellHeight;
  setInventory({ bundledRelief: { checksum: await sha256(bytes), resolutionDeg } });
}

async function restore(): Promise<void> {
  await openBundledRelief().catch((error) => log.warn("Opening the bundled relief", error));
  await Promise.all([restoreCatalog(), restoreHoldings()]);
  onConnectionChange((connection) => {
    activity.connection = connection;
    advanceQueue();
  });
  subscribeKey(preferences, "wifiOnly", advanceQueue, true);
  AppState.addEventListener("change", advanceQueue);
}

let restored: Promise<void> | undefined;

/** Opens the grids on disk, with no network. Only the first call does the work. */
export function restoreGrids(): Promise<void> {
  return (restored ??= restore());
}

/** Asks the server what it has, and stops what it has withdrawn. Resolves with any failure. */
export async function checkServer(): Promise<Failure | null> {
  try {
    // Until the holdings are known, every file on disk would be taken for a stray.
    await restoreGrids();
    await refreshCatalog();
    activity.connection = await getConnection();
    advanceQueue();
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.failure;
    log.warn("Checking for grids", error);
    return "storage";
  }
}

export function failRequests(failure: Failure): void {
  for (const { id, requested } of Object.values(getInventory().holdings)) {
    if (requested) activity.failures[id] = failure;
  }
}

/** Brings the wanted grids up to date. It never asks or rejects, and ends when its downloads do. */
export async function refreshGrids(): Promise<void> {
  const failure = await checkServer();
  if (failure) return failRequests(failure);
  startDownloads();
  await downloadsEnded(() => true);
  await tidyFiles();
}
