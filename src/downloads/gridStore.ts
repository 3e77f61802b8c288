import { GridFormatError } from "@/ocean/grid/container";
import { openGrid, type Grid } from "@/ocean/grid/reader";
import { HISTORY_DAYS } from "@/ocean/layers";
import { sha256 } from "@/platform/files/sha256";
import type { Bytes, GridFolder } from "@/platform/files/types";
import { log } from "@/platform/logger";
import { createMutex } from "@/platform/mutex";
import { GRID_KEYS, isEssential, keyOfGrid, type GridKey } from "./keys";
import { obsoleteFiles, pendingFiles, type MissingFile } from "./offers";
import { DownloadError, findReceived } from "./receive";
import {
  filesOf,
  withEarlier,
  withLatest,
  without,
  type GridRecord,
  type StoredGrid,
} from "./records";
import type { DownloadState } from "./snapshot";

export type GridStoreDependencies = {
  folder: GridFolder;
  gridRecords: { all(): Promise<GridRecord[]>; put(record: GridRecord): Promise<void> };
  /** The files of the grids that ship inside the app. */
  readBundled(): Promise<Bytes[]>;
};

type RecordChange = (record: GridRecord) => Partial<GridRecord>;

export type GridStore = {
  /** Opens the latest day of each grid. The earlier ones follow. */
  restore(): Promise<void>;
  /** Resolves with whether it was saved, which the screens also learn. */
  saveChoice(key: GridKey, change: RecordChange): Promise<boolean>;
  /** Forgets the held files that the server's lists have made obsolete. */
  dropObsolete(): Promise<void>;
  /** Keeps a downloaded file, unless it is no longer wanted. Throws if it is not what was listed. */
  install(file: MissingFile, bytes: Bytes): Promise<void>;
  /** Removes the files that nothing needs, and measures the unfinished ones. */
  tidy(): Promise<void>;
};

/**
 * The grids on the phone. Files are named for their content and a record says which count, so saving
 * the record is the swap: an old file goes only once no record names it.
 */
export function createGridStore(
  { folder, gridRecords, readBundled }: GridStoreDependencies,
  state: DownloadState,
): GridStore {
  const withLock = createMutex();
  // WeakMap: a file's bytes are freed once it leaves its record.
  const opened = new WeakMap<StoredGrid, Grid>();

  function setRecord(record: GridRecord): void {
    const { records, bundled, openGrids } = state.get();
    const { [record.id]: before = [], ...others } = openGrids;
    const grids = [
      ...filesOf(record)
        .map((file) => opened.get(file))
        .reverse(),
      bundled[record.id]?.grid,
    ].filter((grid) => grid !== undefined);
    const same = grids.length === before.length && grids.every((grid, at) => grid === before[at]);
    state.update({
      records: { ...records, [record.id]: record },
      openGrids: same ? openGrids : { ...others, ...(grids.length > 0 && { [record.id]: grids }) },
    });
  }

  /** A file that can't be read just now is not damaged, and stays on record. */
  async function openFile(file: StoredGrid): Promise<{ damaged: boolean }> {
    try {
      const bytes = await folder.readFile(file.fileUri);
      if ((await sha256(bytes)) !== file.checksum) return { damaged: true };
      opened.set(file, openGrid(bytes));
      return { damaged: false };
    } catch (error) {
      log.warn("Opening a grid", error);
      return {
        damaged:
          error instanceof GridFormatError || !(await folder.listFiles()).includes(file.fileUri),
      };
    }
  }

  /** Opens a grid's newest sound days. Forgetting a damaged one lets the next check fetch it again. */
  async function openDays(record: GridRecord, count: number): Promise<void> {
    const files = filesOf(record);
    const lost: (StoredGrid | null)[] = [];
    for (const file of [...files].reverse()) {
      if (files.filter((each) => opened.has(each)).length >= count) break;
      if (!opened.has(file) && (await openFile(file)).damaged) lost.push(file);
    }
    setRecord({
      ...record,
      latest: lost.includes(record.latest) ? null : record.latest,
      earlier: record.earlier.filter((day) => !lost.includes(day)),
    });
  }

  async function openBundled(): Promise<void> {
    for (const bytes of await readBundled()) {
      const [grid, checksum] = [openGrid(bytes), await sha256(bytes)];
      const key = keyOfGrid(grid);
      state.update({ bundled: { ...state.get().bundled, [key]: { grid, checksum } } });
      setRecord(state.get().records[key]);
    }
  }

  async function removeStrays(): Promise<void> {
    const held = Object.values(state.get().records).flatMap(filesOf);
    const pending = pendingFiles(state.get());
    const partBytes: Record<string, number> = {};
    for (const name of await folder.listFiles()) {
      const checksum = pending.find((file) => name.startsWith(file.checksum))?.checksum;
      if (checksum) partBytes[checksum] ??= (await findReceived(folder, checksum)).length;
      else if (!held.some(({ fileUri }) => name === fileUri)) await folder.removeFile(name);
    }
    state.update({ partBytes });
  }

  const tidy = (): Promise<void> =>
    removeStrays().catch((error) => log.warn("Tidying grids", error));

  const changeRecord = (key: GridKey, change: RecordChange): Promise<void> =>
    withLock(async () => {
      const before = state.get().records[key];
      const after = { ...before, ...change(before) };
      await gridRecords.put(after);
      setRecord(after);
      await tidy();
    });

  async function dropObsolete(): Promise<void> {
    for (const key of GRID_KEYS) {
      if (obsoleteFiles(state.get(), key).length === 0) continue;
      await changeRecord(key, (record) => without(record, obsoleteFiles(state.get(), key)));
    }
  }

  return {
    dropObsolete,
    tidy: () => withLock(tidy),

    async saveChoice(key, change) {
      try {
        await changeRecord(key, change);
        state.update({ unsaved: state.get().unsaved.filter((other) => other !== key) });
        return true;
      } catch (error) {
        log.warn(`Saving a choice about ${key}`, error);
        state.update({ unsaved: [...state.get().unsaved, key] });
        return false;
      }
    },

    async restore() {
      await openBundled().catch((error) => log.warn("Opening the bundled grids", error));
      const saved = await gridRecords.all();
      await Promise.all(saved.map((record) => openDays(record, 1)));
      void withLock(async () => {
        for (const { id } of saved) await openDays(state.get().records[id], HISTORY_DAYS);
        await tidy();
      }).catch((error) => log.warn("Opening earlier days", error));
    },

    async install(file, content) {
      const { key, checksum, bytes, dataDate, resolutionDeg, simulated, area } = file;
      const grid = openGrid(content);
      if (
        keyOfGrid(grid) !== key ||
        grid.info.dataDate !== dataDate ||
        grid.info.simulated !== simulated
      ) {
        throw new DownloadError("corrupt");
      }
      const [fileUri, downloadedAt] = [`${checksum}.grid`, new Date().toISOString()];
      const stored = {
        checksum,
        bytes,
        dataDate,
        resolutionDeg,
        simulated,
        area,
        fileUri,
        downloadedAt,
      };
      await folder.writeFile(fileUri, content);
      opened.set(stored, grid);
      await changeRecord(key, (record) => {
        // The user may have cancelled it, or the server withdrawn it, since its last byte came.
        if (!pendingFiles(state.get()).some((pending) => pending.checksum === checksum)) return {};
        if (!file.isLatest) return withEarlier(record, stored);
        return withLatest(record, stored, isEssential(key) || file.history !== undefined);
      });
      await dropObsolete();
    },
  };
}
