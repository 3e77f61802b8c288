import { columnAt, rowAt } from "@/ocean/grid/geometry";
import { decodeField } from "@/ocean/grid/reader";
import type { Field } from "@/ocean/grid/types";
import { waterRuns } from "@/ocean/land";
import { REGION } from "@/ocean/region";
import type { DataFolder } from "@server/dataFolder";
import type { ObservedDay } from "./days";
import { openStored } from "./files";

const SPACING_DEG = 0.05;

const SAMPLES = {
  west: REGION.west,
  cellWidth: SPACING_DEG,
  width: Math.round((REGION.east - REGION.west) / SPACING_DEG),
};

/** The share of the region's sea, from 0 to 1, where a field has a value. */
export function seaShareOf({ geometry, bands: [values] }: Field): number {
  let sea = 0;
  let seen = 0;
  for (let lat = REGION.south + SPACING_DEG / 2; lat < REGION.north; lat += SPACING_DEG) {
    const row = Math.floor(rowAt(geometry, lat));
    for (const { start, end } of waterRuns(SAMPLES, lat)) {
      sea += end - start;
      for (let sample = start; sample < end; sample++) {
        const column = Math.floor(columnAt(geometry, REGION.west + (sample + 0.5) * SPACING_DEG));
        if (column < 0 || column >= geometry.width) continue;
        if (Number.isFinite(values[row * geometry.width + column])) seen++;
      }
    }
  }
  return seen / sea;
}

/** The same for a stored day or a published grid. */
export function coverOf(data: DataFolder, file: ObservedDay): number {
  return file.seaShare ?? seaShareOf(decodeField(openStored(data, file)));
}
