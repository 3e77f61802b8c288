import type { Catalog } from "@/ocean/api/layers";
import type { Grid } from "@/ocean/grid/reader";
import type { Connection } from "@/platform/connection";
import { GRID_KEYS, type GridKey } from "./keys";
import type { OpenGrids } from "./openGrids";
import type { Failure } from "./receive";
import { emptyRecord, type GridRecord } from "./records";

/** The server's last answer. All is null until there is one. */
export type CheckedCatalog = {
  /** Layers, then forecasts. */
  catalog: Catalog | null;
  /** The area that it was asked for, if any. */
  catalogArea: string | null;
  /** What `/changes` called these lists, if it was asked. */
  catalogTag: string | null;
  /** What went wrong, if the layers were listed and the forecasts were not. */
  forecastFailure: Failure | null;
  /** In milliseconds. */
  checkedAt: number | null;
};

/** All that a downloader knows. Each change replaces it whole. */
export type DownloadSnapshot = CheckedCatalog & {
  records: Record<GridKey, GridRecord>;
  /** The grids that ship inside the app. */
  bundled: Partial<Record<GridKey, { grid: Grid; checksum: string }>>;
  openGrids: OpenGrids;
  /** By checksum, the bytes on disk of each unfinished download. */
  partBytes: Record<string, number>;

  /** What went wrong, if the last check failed. */
  checkFailure: Failure | null;
  connection: Connection;
  wifiOnly: boolean;
  /** The home port's. It runs ahead of `catalogArea` until the server answers. */
  area: string | null;

  /** Tapped, and waiting for the server to say what its latest is. */
  checking: readonly GridKey[];
  /** The user's last choice about these could not be saved. */
  unsaved: readonly GridKey[];
  /** By checksum, the files worth a try since the server last answered. */
  attempts: Record<string, Attempt | undefined>;
};

/** `progress` runs from 0 to 1. `failure` is set once no try is left. */
export type Attempt = { triesLeft: number; progress?: number; failure?: Failure };

/** A snapshot and the one way to change it. */
export type DownloadState = {
  get(): DownloadSnapshot;
  update(changes: Partial<DownloadSnapshot>): void;
};

export function firstSnapshot(): DownloadSnapshot {
  const records = Object.fromEntries(GRID_KEYS.map((key) => [key, emptyRecord(key)]));
  return {
    records: records as DownloadSnapshot["records"],
    bundled: {},
    openGrids: {},
    partBytes: {},
    catalog: null,
    catalogArea: null,
    catalogTag: null,
    forecastFailure: null,
    checkedAt: null,
    checkFailure: null,
    connection: "cellular",
    wifiOnly: true,
    area: null,
    checking: [],
    unsaved: [],
    attempts: {},
  };
}
