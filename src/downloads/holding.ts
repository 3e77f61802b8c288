import type { PublishedGrid } from "@/ocean/api/layers";
import type { Failure } from "./failures";
import type { GridKey } from "./keys";

export type StoredGrid = Pick<
  PublishedGrid,
  "checksum" | "bytes" | "dataDate" | "resolutionDeg" | "simulated"
> & {
  /** A name inside the grid folder, never a whole path. */
  fileUri: string;
  downloadedAt: string;
};

/** What the phone has of one grid, and what its user wants done about it. */
export type Holding = {
  id: GridKey;
  latest: StoredGrid | null;
  /** Oldest first. */
  earlier: StoredGrid[];
  /** Kept up to date unasked. */
  wanted: boolean;
  /** The user asked for a download that has not ended yet. */
  requested: boolean;
  /** Checksums that the user let through on mobile data in spite of "Wi-Fi only". */
  allowedOnCellular: string[];
  /** By checksum, files that only a tap fetches again, so that a bad one is not paid for all day. */
  setAside: Record<string, Failure | "cancelled">;
};

export const EARLIER_DAYS = 6;

/** These come at the first start, keep a week of history, and make a phone ready for a trip. */
export const ESSENTIAL_KEYS: readonly GridKey[] = ["sst", "chl"];

export function emptyHolding(id: GridKey): Holding {
  return {
    id,
    latest: null,
    earlier: [],
    wanted: id === "bathy" || ESSENTIAL_KEYS.includes(id),
    requested: false,
    allowedOnCellular: [],
    setAside: {},
  };
}

/** Oldest first. */
export function filesOf({ earlier, latest }: Holding): StoredGrid[] {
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
export function withLatest(holding: Holding, latest: StoredGrid): Holding {
  const before = filesOf(holding).filter((held) => dayOf(held) < dayOf(latest));
  const earlier = ESSENTIAL_KEYS.includes(holding.id) ? before.slice(-EARLIER_DAYS) : [];
  return { ...holding, latest, earlier, requested: false, setAside: {} };
}

export function withEarlier(holding: Holding, day: StoredGrid): Holding {
  const before = holding.earlier.filter((held) => dayOf(held) < dayOf(day));
  const after = holding.earlier.filter((held) => dayOf(held) > dayOf(day));
  return { ...holding, earlier: [...before, day, ...after].slice(-EARLIER_DAYS) };
}
