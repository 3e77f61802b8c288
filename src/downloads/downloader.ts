import { ApiError } from "@/api/client";
import type { Catalog } from "@/ocean/api/layers";
import { comesCut } from "@/ocean/cuts";
import { LAYERS } from "@/ocean/layers";
import type { Connection } from "@/platform/connection";
import { log } from "@/platform/logger";
import { createGridStore, type GridStoreDependencies } from "./gridStore";
import { HOME_KEYS, type GridKey } from "./keys";
import { bytesToFetch, holdsListOf, missingFiles } from "./offers";
import { createQueue, type Queue, type QueueDependencies } from "./queue";
import type { Failure } from "./receive";
import { emptyRecord, filesOf, NO_ALLOWANCE, type GridRecord } from "./records";
import { firstSnapshot, type CheckedCatalog, type DownloadSnapshot } from "./snapshot";

export type DownloaderDependencies = GridStoreDependencies &
  QueueDependencies & {
    /** Rejects with an `ApiError` unless the server gives a catalog. */
    fetchCatalog(path: string): Promise<Catalog>;
    catalogCache: {
      get(): Promise<Partial<CheckedCatalog> | null>;
      put(checked: CheckedCatalog): Promise<void>;
    };
    /** The home port's area, as the server takes it. */
    getArea(): string | null;
    isWifiOnly(): boolean;
    /** Calls back when the connection, which it then passes, the app's state or a setting changes. */
    watchDevice(changed: (connection?: Connection) => void): void;
    askAboutCellular(bytes: number): Promise<boolean>;
  };

/** Only `restore` rejects. */
export type Downloader = Pick<Queue, "idle"> & {
  getSnapshot(): DownloadSnapshot;
  subscribe(listener: () => void): () => void;
  /** Opens the grids on disk, with no network. Only the first call does the work. */
  restore(): Promise<void>;
  /**
   * Brings the wanted grids up to date without a question, and ends when its downloads do. With the
   * server's `tag` from `/changes`, lists that are already held are not asked for.
   */
  refresh(server?: { tag?: string }): Promise<void>;
  /** The user's tap. It ends when these grids' latest files have come or failed. */
  request(keys: readonly GridKey[]): Promise<void>;
  /** A grid already on the phone skips these files and takes the next. Any other is no longer wanted. */
  cancel(key: GridKey): Promise<void>;
  /** Removes a grid with its history. It stays away until the user asks for it again. */
  discard(key: GridKey): Promise<void>;
};

const NOT_FOUND = 404;

type Lists = CheckedCatalog & { checkFailure?: Failure };

/** The whole region's list, but with the cuts that were listed `before`, less any since withdrawn. */
function withEarlierCuts(layers: Catalog, before: Catalog | null): Catalog {
  return layers.map((layer) => {
    const { id, grids, withdrawn = [] } = layer;
    const cuts = (before?.find((other) => other.id === id)?.grids ?? []).filter(
      ({ variant, dataDate }) =>
        comesCut(id, variant) &&
        !withdrawn.some((day) => day.variant === variant && day.dataDate === dataDate),
    );
    return { ...layer, grids: [...grids.filter(({ variant }) => !comesCut(id, variant)), ...cuts] };
  });
}

export function createDownloader(dependencies: DownloaderDependencies): Downloader {
  const { folder, catalogCache } = dependencies;
  const listeners = new Set<() => void>();
  const state = { get: () => snapshot, update };
  const store = createGridStore(dependencies, state);
  const { saveChoice } = store;
  const queue = createQueue(dependencies, state, store);
  let snapshot = firstSnapshot();
  let restored: Promise<void> | undefined;
  let checksMade = 0;
  let lastAnswered = 0;

  /** Every change comes through here, so the queue is never behind the state. */
  function update(changes: Partial<DownloadSnapshot>): void {
    snapshot = {
      ...snapshot,
      ...changes,
      wifiOnly: dependencies.isWifiOnly(),
      area: dependencies.getArea(),
    };
    queue.advance();
    listeners.forEach((listener) => listener());
  }

  function stopChecking(keys: readonly GridKey[]): void {
    update({ checking: snapshot.checking.filter((key) => !keys.includes(key)) });
  }

  async function openStored(): Promise<void> {
    update((await catalogCache.get()) ?? {});
    await store.restore();
    dependencies.watchDevice((connection = snapshot.connection) => update({ connection }));
  }

  const restore = (): Promise<void> => (restored ??= openStored());

  /** A server that gives no forecasts, or cannot cut the area, must not hold up the rest. */
  async function fetchLists(tag: string | null): Promise<Lists> {
    const { area, catalog, catalogArea, catalogTag } = snapshot;
    if (tag && tag === catalogTag && area === catalogArea)
      return { catalog, catalogArea, catalogTag, forecastFailure: null, checkedAt: Date.now() };

    const query = area ? `?area=${area}` : "";
    let forecastFailure: Failure | null = null;
    let checkFailure: Failure | undefined;
    const lists = await Promise.all([
      dependencies.fetchCatalog(`/layers${query}`).catch(async (error: ApiError) => {
        if (!area || error.failure !== "refused") throw error;
        checkFailure = error.failure;
        return withEarlierCuts(await dependencies.fetchCatalog("/layers"), catalog);
      }),
      dependencies.fetchCatalog(`/forecasts${query}`).catch(({ status, failure }: ApiError) => {
        if (status !== NOT_FOUND) forecastFailure = failure;
        return catalog?.filter(({ id }) => LAYERS[id].forecast && area === catalogArea) ?? [];
      }),
    ]);
    return {
      catalog: lists.flat(),
      catalogArea: checkFailure ? catalogArea : area,
      catalogTag: forecastFailure || checkFailure ? null : tag,
      checkFailure,
      forecastFailure,
      checkedAt: Date.now(),
    };
  }

  /** Asks the server what it has, and resolves with whether it answered. */
  async function checkServer(tag: string | null = null): Promise<boolean> {
    const check = ++checksMade;
    try {
      // Until the records are known, every file on disk would be taken for a stray.
      await restore();
      update({ connection: await dependencies.getConnection() });
      const { checkFailure = null, ...checked } = await fetchLists(tag);
      // A slow reply must not undo a later one.
      if (check < lastAnswered) return true;
      lastAnswered = check;
      const isNewHome = checked.catalogArea && checked.catalogArea !== snapshot.catalogArea;
      update({ ...checked, checkFailure });
      if (isNewHome)
        await Promise.all(HOME_KEYS.map((key) => saveChoice(key, () => ({ wanted: true }))));
      await catalogCache.put(checked).catch((error) => log.warn("Caching the catalog", error));
      await store.dropObsolete();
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
      requested: holdsListOf(snapshot, id)
        ? missingFiles(snapshot, id).some(({ isLatest }) => isLatest)
        : !snapshot.openGrids[id],
      skippedFiles: {},
      tappedFiles: checksums,
      allowedOnCellular: mustAsk ? checksums : [],
    });
    const saved = await Promise.all(chosen.map((key) => saveChoice(key, ask)));
    if (answered && saved.every(Boolean)) queue.tryMissingFiles();
    stopChecking(keys);
    await queue.idle(({ key, isLatest }) => isLatest && keys.includes(key));
  }

  return {
    getSnapshot: () => snapshot,
    restore,
    request,
    idle: queue.idle,

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async refresh(server) {
      if (!(await checkServer(server?.tag))) return;
      queue.tryMissingFiles();
      await queue.idle();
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
