import { GRID_KEYS, gridKey, type GridKey } from "@/downloads/keys";
import type { Grid } from "@/ocean/grid/open";
import { probeGrids, type Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { defineTable, save } from "@/platform/repository/tables";
import type { Change } from "@/platform/repository/types";

export type KnownReading = Reading & { value: number };

/** A point's last real value from each grid, for when that grid is clouded over or deleted. */
export const readingTable = defineTable<KnownReading & { id: string }>("readings");

export function readingId(pointId: string, key: GridKey): string {
  return `${pointId} ${key}`;
}

export function knownReadings(grids: readonly Grid[], position: Position): KnownReading[] {
  return probeGrids(grids, position).readings.filter(
    (reading): reading is KnownReading => reading.value !== null,
  );
}

/** Simulated values are never stored, so they go when their grids do. */
export function recordReadings(point: Position & { id: string }, grids: Grid[]): Promise<void> {
  const real = grids.filter(({ info }) => !info.simulated);
  const rows = knownReadings(real, point).map((reading) => ({
    ...reading,
    id: readingId(point.id, gridKey(reading.layerId, reading.variant)),
  }));
  return save(readingTable.put(rows));
}

export function forgetReadings(pointId: string): Change {
  return readingTable.remove(GRID_KEYS.map((key) => readingId(pointId, key)));
}

/** The newest, and the sharper on a tie. */
export function bestReading(readings: KnownReading[]): KnownReading | undefined {
  const rank = ({ dataDate, variant }: Reading): string =>
    `${dataDate} ${Number(variant === "high")}`;
  return [...readings].sort((a, b) => (rank(a) > rank(b) ? -1 : 1))[0];
}
