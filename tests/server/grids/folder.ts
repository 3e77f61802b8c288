import { readFileSync } from "node:fs";
import { shiftDate } from "@/ocean/calendar";
import { openGrid } from "@/ocean/grid/reader";
import type { Field, Geometry, GridInfo } from "@/ocean/grid/types";
import { probeGrids } from "@/ocean/probe";
import { openDataFolder, type DataFolder } from "@server/dataFolder";
import { listLayers, pathOf } from "@server/grids/catalog";
import type { Series } from "@server/grids/days";
import { publishArrivals, toArrival, type PublishOptions } from "@server/grids/publish";
import { temporaryFolder } from "@tests/support/cli";

export const SST: Series = { layerId: "sst", variant: "standard" };

export const emptyFolder = () => openDataFolder(temporaryFolder());

export const march = (day: number) => shiftDate("2026-03-01", day - 1);

/** One row of cells at sea, centred on 3°N and on 90°W, 89°W and so on. */
export function strip(values: number[], changes: Partial<Geometry> = {}): Field {
  const cells = { west: -90.5, north: 3.5, cellWidth: 1, cellHeight: 1, ...changes };
  return {
    geometry: { ...cells, width: values.length, height: 1 },
    bands: [Float32Array.from(values)],
  };
}

export function publishDay(
  data: DataFolder,
  day: number,
  cells: number[] | Field,
  changes: Partial<GridInfo> = {},
  options: PublishOptions = {},
) {
  const info = {
    ...SST,
    dataDate: march(day),
    source: "Made up",
    updateHours: 24,
    simulated: false,
  };
  const field = Array.isArray(cells) ? strip(cells) : cells;
  return publishArrivals(data, [toArrival({ ...info, ...changes }, field)], options);
}

export function listed(data: DataFolder, layerId = "sst") {
  return listLayers(data).find(({ id }) => id === layerId)!;
}

export function latestGrid(data: DataFolder, { layerId, variant } = SST) {
  const { checksum } = listed(data, layerId).grids.find((grid) => grid.variant === variant)!;
  return openGrid(readFileSync(pathOf(data, checksum)));
}

export function readingAt(data: DataFolder, series = SST, lat = 3, lon = -90) {
  return probeGrids([latestGrid(data, series)], { lat, lon }).readings[0];
}
