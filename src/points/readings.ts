import { useMemo } from "react";
import { GRID_KEYS, gridKey, type GridKey } from "@/downloads/keys";
import { useWater, useWeek } from "@/layers/hooks/useShown";
import type { LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import type { Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import { useRow } from "@/platform/repository/hooks";
import { defineTable } from "@/platform/repository/tables";
import type { Change } from "@/platform/repository/types";
import { isSimulated, readWater, type Water } from "@/water/water";

export type KnownReading = Reading & { value: number };
type Place = Position & { id: string };

/** A point's last real value from each grid, for when that grid is clouded over or deleted. */
export const readingTable = defineTable<KnownReading & { id: string }>("readings");

export function readingId(pointId: string, key: GridKey): string {
  return `${pointId} ${key}`;
}

export function knownReading(water: Water, position: Position): KnownReading | null {
  const found = readWater(water, position);
  if (!found) return null;
  const { grid, ...sample } = found;
  return { ...sample, layerId: water.layerId, variant: grid.info.variant };
}

/** Simulated values are never stored, so they go when their grids do. */
export function* readingRows(
  points: Place[],
  waters: Water[],
): Work<{ pointId: string; row: KnownReading & { id: string } }[]> {
  const real = waters.filter((water) => LAYERS[water.layerId].dated && !isSimulated(water));
  const rows = [];
  for (const point of points) {
    for (const reading of real.flatMap((water) => knownReading(water, point) ?? [])) {
      const id = readingId(point.id, gridKey(reading.layerId, reading.variant));
      rows.push({ pointId: point.id, row: { ...reading, id } });
    }
    yield;
  }
  return rows;
}

export function forgetReadings(pointId: string): Change {
  return readingTable.remove(GRID_KEYS.map((key) => readingId(pointId, key)));
}

/** The water's answer at a point or, failing that, the newest value of the week or on record. */
export function useReading(
  { id, lat, lon }: Place,
  layerId: LayerId,
): { live?: KnownReading; earlier?: KnownReading } {
  const water = useWater(layerId);
  const week = useWeek(layerId);
  const high = useRow(readingTable, readingId(id, gridKey(layerId, "high"))).data;
  const standard = useRow(readingTable, readingId(id, layerId)).data;
  return useMemo(() => {
    const live = knownReading(water, { lat, lon });
    if (live) return { live };
    const [earlier] = [...week.map((day) => knownReading(day.water, { lat, lon })), high, standard]
      .flatMap((reading) => reading ?? [])
      .sort((a, b) => Date.parse(b.dataDate ?? "") - Date.parse(a.dataDate ?? ""));
    return { earlier };
  }, [water, week, high, standard, lat, lon]);
}
