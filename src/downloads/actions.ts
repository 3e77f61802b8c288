import { t } from "i18next";
import { removeFile } from "@/platform/files/folder";
import { log } from "@/platform/logger";
import { preferences } from "@/preferences/preferences";
import { confirm } from "@/ui/confirm";
import { activity } from "./activity";
import { emptyHolding, filesOf, totalBytes, type Holding } from "./holding";
import { getInventory } from "./inventory";
import type { GridKey } from "./keys";
import { changeHolding } from "./ledger";
import { missingFiles } from "./offers";
import { advanceQueue, downloadsEnded, startDownloads } from "./queue";
import { checkServer, failRequests } from "./refresh";
import { formatSize } from "./sizes";

async function decide(
  key: GridKey,
  change: (holding: Holding) => Partial<Holding>,
): Promise<boolean> {
  try {
    await changeHolding(key, change);
    activity.failures[key] = undefined;
    return true;
  } catch (error) {
    log.warn(`Saving a choice about ${key}`, error);
    activity.failures[key] = "storage";
    return false;
  }
}

function lacksLatest(key: GridKey): boolean {
  const inventory = getInventory();
  if (!inventory.catalog) return key !== "bathy" && !inventory.holdings[key].latest;
  return missingFiles(inventory, key).some(({ isLatest }) => isLatest);
}

function askAboutCellular(bytes: number): Promise<boolean> {
  return confirm({
    title: t("downloads.cellularTitle"),
    message: t("downloads.cellularBody", { size: formatSize(bytes, t) }),
    confirmLabel: t("downloads.cellularConfirm"),
  });
}

/** The user's tap. It never rejects, and ends when these grids' latest files have come or failed. */
export async function requestDownloads(keys: readonly GridKey[]): Promise<void> {
  const setChecking = (on: boolean): void => keys.forEach((key) => (activity.checking[key] = on));
  setChecking(true);
  const failure = await checkServer();
  // A slow server leaves time to cancel or delete.
  const chosen = keys.filter((key) => activity.checking[key]);

  const missing = chosen.flatMap((key) => missingFiles(getInventory(), key));
  const mustAsk = !failure && preferences.wifiOnly && activity.connection !== "wifi";
  if (mustAsk && missing.length > 0) {
    setChecking(false);
    if (!(await askAboutCellular(totalBytes(missing)))) return;
  }
  const ask = ({ id }: Holding): Partial<Holding> => ({
    wanted: true,
    requested: lacksLatest(id),
    setAside: {},
    ...(mustAsk && { allowedOnCellular: missing.map(({ checksum }) => checksum) }),
  });
  const saved = await Promise.all(chosen.map((key) => decide(key, ask)));
  if (failure) failRequests(failure);
  else if (saved.every(Boolean)) startDownloads();
  setChecking(false);
  await downloadsEnded(({ key, isLatest }) => isLatest && keys.includes(key));
}

/** A grid already on the phone skips this file and takes the next. Any other is no longer wanted. */
export async function abandonDownload(key: GridKey): Promise<void> {
  activity.checking[key] = false;
  const [next] = missingFiles(getInventory(), key);
  await decide(key, ({ latest }) => ({
    wanted: latest !== null,
    requested: false,
    allowedOnCellular: [],
    setAside: next?.isLatest ? { [next.checksum]: "cancelled" } : {},
  }));
  advanceQueue();
}

/** Removes a grid with its history. It stays away until the user asks for it again. */
export async function discardGrid(key: GridKey): Promise<void> {
  activity.checking[key] = false;
  const forget = (): Promise<boolean> =>
    decide(key, () => ({ ...emptyHolding(key), wanted: false }));
  if (!(await forget())) {
    // A full disk has no room for the record until the files are gone.
    for (const { fileUri } of filesOf(getInventory().holdings[key])) await removeFile(fileUri);
    await forget();
  }
  advanceQueue();
}
