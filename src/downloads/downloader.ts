import type { AppStateStatus } from "react-native";
import { ApiError } from "@/api/client";
import type { Catalog } from "@/ocean/api/layers";
import { GridFormatError } from "@/ocean/grid/container";
import type { Connection } from "@/platform/connection";
import { log } from "@/platform/logger";
import { createGridStore, type GridStoreDependencies } from "./gridStore";
import { GRID_KEYS, type GridKey } from "./keys";
import {
  bytesToFetch,
  dueFiles,
  isDemo,
  mayUseCellular,
  missingFiles,
  type MissingFile,
} from "./offers";
import { DownloadError, receive, type Failure, type TransferOptions } from "./receive";
import { emptyRecord, filesOf, NO_ALLOWANCE, type GridRecord } from "./records";
import { firstSnapshot, type Attempt, type DownloadSnapshot } from "./snapshot";

export type CheckedCatalog = { catalog: Catalog; checkedAt?: number };

export type DownloaderDependencies = GridStoreDependencies &
  Pick<TransferOptions, "transfer"> & {
    /** Rejects with an `ApiError` unless the server gives a catalog. */
    fetchCatalog(): Promise<Catalog>;
    catalogCache: {
      get(): Promise<CheckedCatalog | null>;
      put(checked: CheckedCatalog): Promise<void>;
    };
    getConnection(): Promise<Connection>;
    isWifiOnly(): boolean;
    appState(): AppStateStatus;
    /** Calls back at each change of the three above, with the connection if that is what changed. */
    watchDevice(changed: (connection?: Connection) => void): void;
    askAboutCellular(bytes: number): Promise<boolean>;
    reportServer(outcome: "answered" | "failed"): void;
  };

/** Only `restore` rejects. */
export type Downloader = {
  getSnapshot(): DownloadSnapshot;
  subscribe(listener: () => void): () => void;
  /** Opens the grids on disk, with no network. Only the first call does the work. */
  restore(): Promise<void>;
  /** Brings the wanted grids up to date without a question, and ends when its downloads do. */
  refresh(): Promise<void>;
  /** The user's tap. It ends when these grids' latest files have come or failed. */
  request(keys: readonly GridKey[]): Promise<void>;
  /** A grid already on the phone skips these files and takes the next. Any other is no longer wanted. */
  cancel(key: GridKey): Promise<void>;
  /** Removes a grid with its history. It stays away until the user asks for it again. */
  discard(key: GridKey): Promise<void>;
  /** Resolves once none of the files that matter is downloading or in line to. */
  idle(matters?: (file: MissingFile) => boolean): Promise<void>;
};

// Few enough that the first grids arrive early on a weak signal, and other calls get a connection.
const AT_ONCE = 3;
// A broken connection is often back at once, as when the phone changes towers.
const TRIES = 3;
// The pieces and the finished file are on disk together for a moment.
const ROOM_NEEDED = 2;

export function createDownloader(dependencies: DownloaderDependencies): Downloader {
  const { folder, catalogCache } = dependencies;
  const listeners = new Set<() => void>();
  const running = new Map<
    string,
    { file: MissingFile; stop: AbortController; ended: Promise<void> }
  >();
  const store = createGridStore(dependencies, { get: () => snapshot, update });
  let snapshot = firstSnapshot();
  let restored: Promise<void> | undefined;
  let checksMade = 0;
  let lastAnswered = 0;

  /** Every change comes through here, so the queue is never behind the state. */
  function update(changes: Partial<DownloadSnapshot>): void {
    snapshot = { ...snapshot, ...changes, wifiOnly: dependencies.isWifiOnly() };
    advanceQueue();
    listeners.forEach((listener) => listener());
  }

  function updateAttempt({ checksum }: MissingFile, changes: Partial<Attempt>): void {
    const { attempts } = snapshot;
    update({
      attempts: { ...attempts, [checksum]: { triesLeft: 0, ...attempts[checksum], ...changes } },
    });
  }

  function advanceQueue(): void {
    const due = dueFiles(snapshot);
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
      dependencies.appState() !== "background" || snapshot.records[file.key].requested;
    await store.tidy();
    if ((await folder.freeBytes()) < ROOM_NEEDED * file.bytes) throw new DownloadError("no-space");
    // A suspended app is not told when the network changes.
    update({ connection: await dependencies.getConnection() });
    if (signal.aborted) return;
    const bytes = await receive(file, {
      folder,
      transfer: dependencies.transfer,
      signal,
      mayRunUnattended: () => userStarted && mayUseCellular(snapshot, file),
      onProgress(share) {
        // Whole percents, so that screens draw a hundred times at most.
        const progress = Math.floor(share * 100) / 100;
        if (progress !== snapshot.attempts[file.checksum]?.progress)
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
    const triesLeft = (snapshot.attempts[checksum]?.triesLeft ?? 0) - 1;
    if (failure === "unreachable" && triesLeft > 0) return updateAttempt(file, { triesLeft });
    updateAttempt(file, { triesLeft: 0, failure });
    if (failure === "unreachable" || failure === "stalled") dependencies.reportServer("failed");
    if (failure === "corrupt" || failure === "newer-version") {
      await saveChoice(key, ({ skippedFiles }) => ({
        requested: false,
        skippedFiles: { ...skippedFiles, [checksum]: failure },
      }));
    }
  }

  /** The server has just answered, so every missing file is worth a try, even one that failed. */
  function tryMissingFiles(): void {
    const missing = GRID_KEYS.flatMap((key) => missingFiles(snapshot, key));
    const attempts = missing.map(({ checksum }) => [
      checksum,
      { triesLeft: TRIES, progress: snapshot.attempts[checksum]?.progress },
    ]);
    update({ attempts: Object.fromEntries(attempts), unsaved: [] });
  }

  async function idle(matters: (file: MissingFile) => boolean = () => true): Promise<void> {
    for (;;) {
      const jobs = [...running.values()];
      const busy = [...jobs.map(({ file }) => file), ...dueFiles(snapshot)];
      if (jobs.length === 0 || !busy.some(matters)) return;
      await Promise.race(jobs.map(({ ended }) => ended));
    }
  }

  async function saveChoice(
    key: GridKey,
    change: (record: GridRecord) => Partial<GridRecord>,
  ): Promise<boolean> {
    try {
      await store.changeRecord(key, change);
      update({ unsaved: snapshot.unsaved.filter((other) => other !== key) });
      return true;
    } catch (error) {
      log.warn(`Saving a choice about ${key}`, error);
      update({ unsaved: [...snapshot.unsaved, key] });
      return false;
    }
  }

  function stopChecking(keys: readonly GridKey[]): void {
    update({ checking: snapshot.checking.filter((key) => !keys.includes(key)) });
  }

  async function openStored(): Promise<void> {
    const { catalog = null, checkedAt = null } = (await catalogCache.get()) ?? {};
    update({ catalog, checkedAt });
    await store.restore();
    dependencies.watchDevice((connection = snapshot.connection) => update({ connection }));
  }

  const restore = (): Promise<void> => (restored ??= openStored());

  async function dropSimulated(): Promise<void> {
    for (const record of Object.values(snapshot.records)) {
      if (!filesOf(record).some(({ simulated }) => simulated)) continue;
      await store.changeRecord(record.id, ({ latest, earlier }) => ({
        latest: latest?.simulated ? null : latest,
        earlier: earlier.filter(({ simulated }) => !simulated),
      }));
    }
  }

  /** Asks the server what it has, and resolves with whether it answered. */
  async function checkServer(): Promise<boolean> {
    const check = ++checksMade;
    try {
      // Until the records are known, every file on disk would be taken for a stray.
      await restore();
      update({ connection: await dependencies.getConnection() });
      const checked = { catalog: await dependencies.fetchCatalog(), checkedAt: Date.now() };
      // A slow reply must not undo a later one.
      if (check < lastAnswered) return true;
      lastAnswered = check;
      update({ ...checked, checkFailure: null });
      await catalogCache.put(checked).catch((error) => log.warn("Caching the catalog", error));
      if (!isDemo(checked.catalog)) await dropSimulated();
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) log.warn("Checking for grids", error);
      if (check >= lastAnswered)
        update({ checkFailure: error instanceof ApiError ? error.failure : "storage" });
      return false;
    }
  }

  async function request(keys: readonly GridKey[]): Promise<void> {
    update({ checking: [...snapshot.checking, ...keys] });
    const answered = await checkServer();
    // A slow server leaves time to cancel or delete.
    const chosen = keys.filter((key) => snapshot.checking.includes(key));
    const missing = chosen.flatMap((key) => missingFiles(snapshot, key));
    const checksums = missing.map(({ checksum }) => checksum);
    const mustAsk =
      answered && snapshot.wifiOnly && snapshot.connection !== "wifi" && missing.length > 0;
    if (mustAsk) {
      // The answer replaces any earlier yes, which must not act while the question is open.
      await Promise.all(chosen.map((key) => saveChoice(key, () => NO_ALLOWANCE)));
      stopChecking(keys);
      if (!(await dependencies.askAboutCellular(bytesToFetch(snapshot, missing)))) return;
    }

    const ask = ({ id }: GridRecord): Partial<GridRecord> => ({
      wanted: true,
      requested: snapshot.catalog
        ? missingFiles(snapshot, id).some(({ isLatest }) => isLatest)
        : !snapshot.openGrids[id],
      skippedFiles: {},
      tappedFiles: checksums,
      allowedOnCellular: mustAsk ? checksums : [],
    });
    const saved = await Promise.all(chosen.map((key) => saveChoice(key, ask)));
    if (answered && saved.every(Boolean)) tryMissingFiles();
    stopChecking(keys);
    await idle(({ key, isLatest }) => isLatest && keys.includes(key));
  }

  return {
    getSnapshot: () => snapshot,
    restore,
    request,
    idle,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async refresh() {
      if (!(await checkServer())) return;
      tryMissingFiles();
      await idle();
      await store.tidy();
    },

    async cancel(key) {
      stopChecking([key]);
      const skipped = missingFiles(snapshot, key).map(({ checksum }) => [checksum, "cancelled"]);
      await saveChoice(key, (record) => ({
        ...NO_ALLOWANCE,
        wanted: filesOf(record).length > 0,
        requested: false,
        skippedFiles: Object.fromEntries(skipped),
      }));
    },

    async discard(key) {
      stopChecking([key]);
      const forget = (): Promise<boolean> =>
        saveChoice(key, () => ({ ...emptyRecord(key), wanted: false }));
      if (await forget()) return;
      // A full disk has no room for the record until the files are gone.
      for (const { fileUri } of filesOf(snapshot.records[key])) await folder.removeFile(fileUri);
      await forget();
    },
  };
}
