import { DAY_MS } from "@/ocean/calendar";
import type { Geometry, GridInfo } from "@/ocean/grid/types";
import type { DataFolder } from "@server/dataFolder";
import {
  fromRow,
  hasSoundFile,
  toRow,
  type ObservedDay,
  type Row,
  type Series,
  type SeriesDay,
} from "./days";

/** Long enough for a phone to finish a download that it began before a trip. */
const SUPERSEDED_STAY_MS = 3 * DAY_MS;

export type GridFile = GridInfo & { checksum: string; bytes: number; resolutionDeg: number };

/**
 * `fingerprint` stands for the values that went into the file, so that it is not built twice. A
 * migration empties it to have the grid built again.
 */
export type BuiltGrid = GridFile & ObservedDay & { fingerprint: string };

/** Of an oblong cell, the longer side. */
export function resolutionOf({ cellWidth, cellHeight }: Geometry): number {
  return Number(Math.max(cellWidth, cellHeight).toPrecision(6));
}

/** The grids that are not superseded, newest first, without those whose file is damaged or gone. */
export function currentGrids(data: DataFolder, only: Partial<Series> = {}): BuiltGrid[] {
  return data.database
    .prepare<unknown[], Row<BuiltGrid>>(
      `SELECT * FROM publishedGrids
       WHERE supersededAt IS NULL AND layerId = ifnull(?, layerId) AND variant = ifnull(?, variant)
       ORDER BY dataDate DESC`,
    )
    .all(only.layerId ?? null, only.variant ?? null)
    .map(fromRow<BuiltGrid>)
    .filter((grid) => hasSoundFile(data, grid));
}

/** Makes these the current grids of their layer and variant, superseding the rest. */
export function replaceCurrentGrids(
  { database }: DataFolder,
  { layerId, variant }: Series,
  grids: BuiltGrid[],
): void {
  database
    .prepare(
      `UPDATE publishedGrids SET supersededAt = ?
       WHERE layerId = ? AND variant = ? AND supersededAt IS NULL`,
    )
    .run(Date.now(), layerId, variant);
  const insert = database.prepare(
    `INSERT OR REPLACE INTO publishedGrids VALUES (:checksum, :layerId, :variant, :dataDate,
       :source, :updateHours, :simulated, :resolutionDeg, :bytes, :fingerprint, NULL,
       :estimated, :forecast, :seaShare)`,
  );
  for (const grid of grids) insert.run(toRow(grid));
  database
    .prepare("DELETE FROM publishedGrids WHERE supersededAt < ?")
    .run(Date.now() - SUPERSEDED_STAY_MS);
}

/** Stops serving the superseded grids of this day and later ones, which may show its cells. */
export function forgetSupersededSince({ database }: DataFolder, day: SeriesDay): void {
  database
    .prepare(
      `DELETE FROM publishedGrids WHERE supersededAt IS NOT NULL
       AND layerId = ? AND variant = ? AND ifnull(dataDate >= ?, TRUE)`,
    )
    .run(day.layerId, day.variant, day.dataDate);
}
