import { gridKey, type GridKey } from "@/downloads/keys";
import { LAYERS } from "@/ocean/layers";
import type { Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import { defineTable } from "@/platform/repository/tables";
import { isSimulated, readWater, type Water } from "@/water/water";

export type KnownReading = Reading & { value: number };
type ReadingRow = KnownReading & { id: string };
export type Place = Position & { id: string };

/** A point's last real value from each grid, for when that grid is clouded over or deleted. */
export const readingTable = defineTable<ReadingRow>("readings");

export function readingId(pointId: string, key: GridKey): string {
  return `${pointId} ${key}`;
}

export function knownReading(water: Water, position: Position): KnownReading | null {
  const found = readWater(water, position);
  if (!found) return null;
  const { grid, ...sample } = found;
  return { ...sample, layerId: water.layerId, variant: grid.info.variant };
}

/** Simulated values are not, so they go when their grids do. */
export function isRecorded(water: Water): boolean {
  return LAYERS[water.layerId].dated && water.grids.length > 0 && !isSimulated(water);
}

export function* readingRows(
  points: Place[],
  waters: Water[],
): Work<{ pointId: string; row: ReadingRow }[]> {
  const rows = [];
  for (const point of points) {
    for (const reading of waters.flatMap((water) => knownReading(water, point) ?? [])) {
      const id = readingId(point.id, gridKey(reading.layerId, reading.variant));
      rows.push({ pointId: point.id, row: { ...reading, id } });
    }
    yield;
  }
  return rows;
}

export async function readingsOf(pointIds: string[]): Promise<ReadingRow[]> {
  const wanted = new Set(pointIds);
  return (await readingTable.all()).filter(({ id }) => wanted.has(id.split(" ")[0]));
}
