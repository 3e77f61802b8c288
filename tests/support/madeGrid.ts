import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";

/** An opened grid of the whole region at 0.1°, with a function of position for each band. */
export function madeGrid(info, ...valuesAt) {
  const geometry = {
    west: -96.1,
    north: 19.1,
    cellWidth: 0.1,
    cellHeight: 0.1,
    width: 197,
    height: 192,
  };
  const bands = valuesAt.map((valueAt) =>
    Float32Array.from({ length: 197 * 192 }, (_, n) =>
      valueAt({ lat: 19.05 - Math.floor(n / 197) / 10, lon: -96.05 + (n % 197) / 10 }),
    ),
  );
  const usual = {
    variant: "standard",
    dataDate: "2026-01-15",
    source: "Test",
    updateHours: 48,
    simulated: false,
  };
  return openGrid(encodeGrid({ ...usual, ...info }, { geometry, bands }));
}

/** The water that one grid makes. */
export function waterFrom(grid, latestOnly = false) {
  return { layerId: grid.info.layerId, grids: [grid], leftOut: [], latestOnly };
}
