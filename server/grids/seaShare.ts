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

/** The region's sea, as runs of samples along parallels. */
const SEA_RUNS = Array.from(
  { length: Math.round((REGION.north - REGION.south) / SPACING_DEG) },
  (_, row) => {
    const lat = REGION.south + (row + 0.5) * SPACING_DEG;
    return waterRuns(SAMPLES, lat).map((run) => ({ lat, ...run }));
  },
).flat();
const SEA_SAMPLES = SEA_RUNS.reduce((sum, { start, end }) => sum + end - start, 0);

/** The share of the region's sea, from 0 to 1, where a field has a value. */
export function seaShareOf({ geometry, bands: [values] }: Field): number {
  const columns = Int32Array.from({ length: SAMPLES.width }, (_, sample) =>
    Math.floor(columnAt(geometry, REGION.west + (sample + 0.5) * SPACING_DEG)),
  );
  let seen = 0;
  for (const { lat, start, end } of SEA_RUNS) {
    const row = Math.floor(rowAt(geometry, lat));
    if (row < 0 || row >= geometry.height) continue;
    const cells = values.subarray(row * geometry.width, (row + 1) * geometry.width);
    for (let sample = start; sample < end; sample++) {
      if (Number.isFinite(cells[columns[sample]])) seen++;
    }
  }
  return seen / SEA_SAMPLES;
}

/** The same for a stored day or a published grid. */
export function coverOf(data: DataFolder, file: ObservedDay): number {
  return file.seaShare ?? seaShareOf(decodeField(openStored(data, file)));
}
