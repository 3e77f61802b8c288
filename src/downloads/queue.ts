import { AppState } from "react-native";
import { reportCall } from "@/api/offline";
import { log } from "@/platform/logger";
import { getConnection } from "@/platform/network";
import { preferences } from "@/preferences/preferences";
import { activity } from "./activity";
import { isLarge, mayUseCellular } from "./cellular";
import type { Failure } from "./failures";
import { install } from "./install";
import { getInventory } from "./inventory";
import { GRID_KEYS } from "./keys";
import { changeHolding, tidyFiles } from "./ledger";
import { missingFiles, pendingFiles, type MissingFile } from "./offers";

type Job = { file: MissingFile; stop: AbortController; ended: Promise<void> };

// Few enough that the first grids arrive early on a weak signal, and other calls get a connection.
const AT_ONCE = 3;

// A broken connection is often back at once, as when the phone changes towers.
const TRIES = 3;

const SERVER_FAILURES: Failure[] = ["unreachable", "stalled", "refused", "unreadable"];

const running = new Map<string, Job>();
let triesLeft = new Map<string, number>();

function cellularAllowed({ key, checksum }: MissingFile): boolean {
  return mayUseCellular(getInventory().holdings[key], checksum, preferences.wifiOnly);
}

function dueFiles(): MissingFile[] {
  return pendingFiles(getInventory())
    .filter(({ checksum }) => triesLeft.get(checksum))
    .filter((file) => activity.connection === "wifi" || cellularAllowed(file))
    .sort((a, b) => Number(isLarge(a.key)) - Number(isLarge(b.key)));
}

async function recordFailure(file: MissingFile, failure: Failure): Promise<void> {
  const { key, checksum } = file;
  const left = failure === "unreachable" ? (triesLeft.get(checksum) || 1) - 1 : 0;
  triesLeft.set(checksum, left);
  if (left > 0) return;
  if (file.isLatest) activity.failures[key] = failure;
  if (file.isLatest && SERVER_FAILURES.includes(failure)) reportCall("grids", "failed");
  if (failure === "corrupt" || failure === "newer-version") {
    await changeHolding(key, (held) => ({
      requested: false,
      setAside: { ...held.setAside, [checksum]: failure },
    }));
  }
}

async function run(file: MissingFile, signal: AbortSignal): Promise<void> {
  // iOS may put off for hours what the background task hands it, so that task does its own work.
  const userStarted =
    AppState.currentState !== "background" || getInventory().holdings[file.key].requested;
  await tidyFiles();
  // A suspended app is not told when the network changes.
  activity.connection = await getConnection();
  advanceQueue();
  if (signal.aborted) return;
  const failure = await install(file, {
    signal,
    mayRunUnattended: () => userStarted && cellularAllowed(file),
    onProgress(share) {
      // Whole percents, so that screens draw a hundred times at most.
      const rounded = Math.floor(share * 100) / 100;
      if (file.isLatest && !signal.aborted) activity.progress[file.key] = rounded;
    },
  });
  if (signal.aborted) return tidyFiles();
  if (failure) return recordFailure(file, failure);
  triesLeft.delete(file.checksum);
  reportCall("grids", "answered");
}

function start(file: MissingFile): void {
  const stop = new AbortController();
  const ended = run(file, stop.signal)
    .catch((error) => {
      log.warn(`Downloading ${file.key}`, error);
      return recordFailure(file, "storage");
    })
    .then(() => {
      running.delete(file.checksum);
      advanceQueue();
    });
  running.set(file.checksum, { file, stop, ended });
}

/** Starts what is due and stops what no longer is. Call it after anything that may change which. */
export function advanceQueue(): void {
  const due = dueFiles();
  for (const [checksum, job] of running) {
    if (!due.some((file) => file.checksum === checksum)) job.stop.abort();
  }
  const latest = due.filter(({ isLatest }) => isLatest);
  for (const key of GRID_KEYS) {
    const isDue = latest.some((file) => file.key === key);
    activity.progress[key] = isDue ? (activity.progress[key] ?? 0) : undefined;
  }
  // "inactive" is iOS about to suspend the app, and only downloads under way by then carry on.
  const limit = AppState.currentState === "inactive" ? Math.max(AT_ONCE, latest.length) : AT_ONCE;
  for (const file of latest.length > 0 ? latest : due) {
    if (running.size < limit && !running.has(file.checksum)) start(file);
  }
}

/** The server has just answered, so every missing file is worth a try, even one that failed. */
export function startDownloads(): void {
  const missing = GRID_KEYS.flatMap((key) => missingFiles(getInventory(), key));
  triesLeft = new Map(missing.map(({ checksum }) => [checksum, TRIES]));
  activity.failures = {};
  advanceQueue();
}

export async function downloadsEnded(matters: (file: MissingFile) => boolean): Promise<void> {
  for (;;) {
    const jobs = [...running.values()];
    const busy = [...jobs.map(({ file }) => file), ...dueFiles()];
    if (jobs.length === 0 || !busy.some(matters)) return;
    await Promise.race(jobs.map(({ ended }) => ended));
  }
}
