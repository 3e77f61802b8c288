import type { AppStateStatus } from "react-native";
import { GridFormatError } from "@/ocean/grid/container";
import type { Connection } from "@/platform/connection";
import { log } from "@/platform/logger";
import type { GridStore } from "./gridStore";
import { GRID_KEYS } from "./keys";
import { dueFiles, mayUseCellular, missingFiles, type MissingFile } from "./offers";
import { DownloadError, receive, type Failure, type TransferOptions } from "./receive";
import type { Attempt, DownloadState } from "./snapshot";

export type QueueDependencies = Pick<TransferOptions, "folder" | "transfer"> & {
  getConnection(): Promise<Connection>;
  appState(): AppStateStatus;
  reportServer(outcome: "answered" | "failed"): void;
  countUsage(bytes: number, connection: Connection): void;
};

export type Queue = {
  /** Starts and stops downloads to match the state. */
  advance(): void;
  /** The server has just answered, so every missing file is worth a try, even one that failed. */
  tryMissingFiles(): void;
  /** Resolves once none of the files that matter is downloading or in line to. */
  idle(matters?: (file: MissingFile) => boolean): Promise<void>;
};

type Running = { file: MissingFile; stop: AbortController; ended: Promise<void> };

// Few enough that the first grids arrive early on a weak signal, and other calls get a connection.
const AT_ONCE = 3;
// A broken connection is often back at once, as when the phone changes towers.
const TRIES = 3;
// The pieces and the finished file are on disk together for a moment.
const ROOM_NEEDED = 2;

export function createQueue(
  dependencies: QueueDependencies,
  state: DownloadState,
  store: GridStore,
): Queue {
  const { folder } = dependencies;
  const running = new Map<string, Running>();

  function updateAttempt({ checksum }: MissingFile, changes: Partial<Attempt>): void {
    const { attempts } = state.get();
    state.update({
      attempts: { ...attempts, [checksum]: { triesLeft: 0, ...attempts[checksum], ...changes } },
    });
  }

  function advance(): void {
    const due = dueFiles(state.get());
    for (const [checksum, { stop }] of running) {
      if (!due.some((file) => file.checksum === checksum)) stop.abort();
    }
    const latest = due.filter(({ isLatest }) => isLatest);
    // "inactive" is iOS about to suspend the app, and only downloads under way by then carry on.
    const limit =
      dependencies.appState() === "inactive" ? Math.max(AT_ONCE, latest.length) : AT_ONCE;
    for (const file of latest.length > 0 ? latest : due) {
      if (running.size < limit && !running.has(file.checksum)) start(file);
    }
  }

  function start(file: MissingFile): void {
    const stop = new AbortController();
    const ended = download(file, stop.signal)
      .catch(async (error) => stop.signal.aborted || markFailed(file, await failureOf(error, file)))
      .then(store.tidy)
      .then(() => {
        running.delete(file.checksum);
        updateAttempt(file, { progress: undefined });
      });
    running.set(file.checksum, { file, stop, ended });
  }

  async function download(file: MissingFile, signal: AbortSignal): Promise<void> {
    // iOS may put off for hours what the background task hands it, so that task does its own work.
    const userStarted =
      dependencies.appState() !== "background" || state.get().records[file.key].requested;
    await store.tidy();
    if ((await folder.freeBytes()) < ROOM_NEEDED * file.bytes) throw new DownloadError("no-space");
    // A suspended app is not told when the network changes.
    const connection = await dependencies.getConnection();
    state.update({ connection });
    if (signal.aborted) return;
    const bytes = await receive(file, {
      folder,
      transfer: dependencies.transfer,
      signal,
      mayRunUnattended: () => userStarted && mayUseCellular(state.get(), file),
      onReceived: (count) => dependencies.countUsage(count, connection),
      onProgress(share) {
        // Whole percents, so that screens draw a hundred times at most.
        const progress = Math.floor(share * 100) / 100;
        if (progress !== state.get().attempts[file.checksum]?.progress)
          updateAttempt(file, { progress });
      },
    });
    await store.install(file, bytes);
    if (!signal.aborted) updateAttempt(file, { triesLeft: 0 });
    dependencies.reportServer("answered");
  }

  async function failureOf(error: unknown, file: MissingFile): Promise<Failure> {
    if (error instanceof GridFormatError) return error.reason;
    // Each platform words a full disk differently, and may report it as a broken download.
    if ((await folder.freeBytes().catch(() => Infinity)) < file.bytes) return "no-space";
    if (error instanceof DownloadError) return error.failure;
    log.warn(`Storing ${file.key}`, error);
    return "storage";
  }

  async function markFailed(file: MissingFile, failure: Failure): Promise<void> {
    const { key, checksum } = file;
    const triesLeft = (state.get().attempts[checksum]?.triesLeft ?? 0) - 1;
    if (failure === "unreachable" && triesLeft > 0) return updateAttempt(file, { triesLeft });
    updateAttempt(file, { triesLeft: 0, failure });
    if (failure === "unreachable" || failure === "stalled") dependencies.reportServer("failed");
    if (failure === "corrupt" || failure === "newer-version") {
      await store.saveChoice(key, ({ skippedFiles }) => ({
        requested: false,
        skippedFiles: { ...skippedFiles, [checksum]: failure },
      }));
    }
  }

  function tryMissingFiles(): void {
    const missing = GRID_KEYS.flatMap((key) => missingFiles(state.get(), key));
    const attempts = missing.map(({ checksum }) => [
      checksum,
      { triesLeft: TRIES, progress: state.get().attempts[checksum]?.progress },
    ]);
    state.update({ attempts: Object.fromEntries(attempts), unsaved: [] });
  }

  async function idle(matters: (file: MissingFile) => boolean = () => true): Promise<void> {
    for (;;) {
      const jobs = [...running.values()];
      const busy = [...jobs.map(({ file }) => file), ...dueFiles(state.get())];
      if (jobs.length === 0 || !busy.some(matters)) return;
      await Promise.race(jobs.map(({ ended }) => ended));
    }
  }

  return { advance, tryMissingFiles, idle };
}
