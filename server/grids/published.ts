import { DAY_MS } from "@/ocean/calendar";
import type { Geometry, GridInfo } from "@/ocean/grid/types";
import type { DataFolder } from "@server/dataFolder";
import type { Series } from "./days";

/** Long enough for a phone to finish a download that it began before a trip. */
const SUPERSEDED_STAY_MS = 3 * DAY_MS;

export type GridFile = GridInfo & { checksum: string; bytes: number; resolutionDeg: number };

/** `fingerprint` stands for all that went into the file, so that it is not built twice. */
export type BuiltGrid = GridFile & { fingerprint: string };

/** Of an oblong cell, the longer side. */
export function resolutionOf({ cellWidth, cellHeight }: Geometry): number {
  return Number(Math.max(cellWidth, cellHeight).toPrecision(6));
}

/** The grids that are not superseded, newest first. */
export function currentGrids({ database }: DataFolder, only: Partial<Series> = {}): BuiltGrid[] {
  return database
    .prepare<unknown[], BuiltGrid>(
      `SELECT * FROM publishedGrids
       WHERE supersededAt IS NULL AND layerId = ifnull(?, layerId) AND variant = ifnull(?, variant)
       ORDER BY dataDate DESC`,
    )
    .all(only.layerId ?? null, only.variant ?? null)
    .map((grid) => ({ ...grid, simulated: Boolean(grid.simulated) }));
}

/** Makes these the current grids of their layer and variant, superseding the rest. */
export function replaceCurrentGrids({ database }: DataFolder, grids: BuiltGrid[]): void {
  const [{ layerId, variant }] = grids;
  database
    .prepare(
      `UPDATE publishedGrids SET supersededAt = ?
       WHERE layerId = ? AND variant = ? AND supersededAt IS NULL`,
    )
    .run(Date.now(), layerId, variant);
  const insert = database.prepare(
    `INSERT OR REPLACE INTO publishedGrids VALUES (:checksum, :layerId, :variant, :dataDate,
       :source, :updateHours, :simulated, :resolutionDeg, :bytes, :fingerprint, NULL)`,
  );
  for (const grid of grids) insert.run({ ...grid, simulated: Number(grid.simulated) });
}

export function forgetSupersededGrids({ database }: DataFolder): void {
  database
    .prepare("DELETE FROM publishedGrids WHERE supersededAt < ?")
    .run(Date.now() - SUPERSEDED_STAY_MS);
}
