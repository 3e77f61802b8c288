import type { PublishedGrid } from "@/ocean/api/layers";
import { HISTORY_DAYS, LAYERS } from "@/ocean/layers";
import { isEssential, layerOf, type GridKey } from "./keys";
import type { Failure } from "./receive";

export type StoredGrid = Pick<
  PublishedGrid,
  "checksum" | "bytes" | "dataDate" | "resolutionDeg" | "simulated" | "area"
> & {
  /** A name inside the grid folder, never a whole path. */
  fileUri: string;
  downloadedAt: string;
};

/** What the phone has of one grid, and what its user wants done about it. */
export type GridRecord = {
  id: GridKey;
  latest: StoredGrid | null;
  /** Oldest first. */
  earlier: StoredGrid[];
  /** Kept up to date unasked. */
  wanted: boolean;
  /** The user asked for a download that has not ended yet. */
  requested: boolean;
  /** Checksums that the user asked for. They may use mobile data unless "Wi-Fi only" is on. */
  tappedFiles: string[];
  /** Checksums that the user let through on mobile data in spite of "Wi-Fi only". */
  allowedOnCellular: string[];
  /** By checksum, files that only a tap fetches again, so that a bad one is not paid for all day. */
  skippedFiles: Record<string, Failure | "cancelled">;
};

export const NO_ALLOWANCE = { tappedFiles: [], allowedOnCellular: [] };
export const EARLIER_DAYS = HISTORY_DAYS - 1;

export function emptyRecord(id: GridKey): GridRecord {
  const wanted = isEssential(id) || !LAYERS[layerOf(id)].dated;
  return {
    id,
    latest: null,
    earlier: [],
    wanted,
    requested: false,
    skippedFiles: {},
    ...NO_ALLOWANCE,
  };
}

/** Oldest first. */
export function filesOf({ earlier, latest }: GridRecord): StoredGrid[] {
  return latest ? [...earlier, latest] : earlier;
}

export function totalBytes(files: readonly { bytes: number }[]): number {
  return files.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Sorts as text. Bathymetry has no day, so each of its files revises the one before. */
export function dayOf({ dataDate }: Pick<StoredGrid, "dataDate">): string {
  return dataDate ?? "";
}

/** The grid that was the latest becomes history, unless this is a revision of the same day. */
export function withLatest(
  record: GridRecord,
  latest: StoredGrid,
  keepsHistory: boolean,
): GridRecord {
  const before = filesOf(record).filter((held) => dayOf(held) < dayOf(latest));
  const earlier = keepsHistory ? before.slice(-EARLIER_DAYS) : [];
  return {
    ...withAllowanceSpent(record, latest),
    latest,
    earlier,
    requested: false,
    skippedFiles: {},
  };
}

export function withEarlier(record: GridRecord, day: StoredGrid): GridRecord {
  const before = record.earlier.filter((held) => dayOf(held) < dayOf(day));
  const after = record.earlier.filter((held) => dayOf(held) > dayOf(day));
  return {
    ...withAllowanceSpent(record, day),
    earlier: [...before, day, ...after].slice(-EARLIER_DAYS),
  };
}

/** If the latest goes, the newest day that is left takes its place. */
export function without(record: GridRecord, files: StoredGrid[]): GridRecord {
  const earlier = filesOf(record).filter((file) => !files.includes(file));
  return { ...record, latest: (record.latest && earlier.pop()) ?? null, earlier };
}

/** A yes pays for a file once, though it may be damaged and needed again. */
function withAllowanceSpent(record: GridRecord, { checksum }: StoredGrid): GridRecord {
  const isOther = (allowed: string): boolean => allowed !== checksum;
  return {
    ...record,
    tappedFiles: record.tappedFiles.filter(isOther),
    allowedOnCellular: record.allowedOnCellular.filter(isOther),
  };
}
