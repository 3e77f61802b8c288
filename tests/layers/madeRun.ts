import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";

export const HOUR = 3_600_000;
export const STEPS = [0, 3, 6, 9].map((hours) => Date.parse("2026-01-15") + hours * HOUR);

/** A forecast around 5°N 92°W. `bandsOf` gets a maker of planes from a function of place and step. */
export function madeRun(layerId, bandsOf) {
  const geometry = {
    west: -94,
    north: 7,
    cellWidth: 0.25,
    cellHeight: 0.25,
    width: 16,
    height: 16,
  };
  const centreOf = (n) => ({ lat: 6.875 - (n >> 4) / 4, lon: -93.875 + (n % 16) / 4 });
  const fields = STEPS.map((_, step) => ({
    geometry,
    bands: bandsOf((valueAt) =>
      Float32Array.from({ length: 256 }, (_, n) => valueAt(centreOf(n), step)),
    ),
  }));
  const info = {
    variant: "standard",
    dataDate: "2026-01-15",
    source: "Test",
    updateHours: 12,
    simulated: false,
  };
  return openGrid(
    encodeGrid({ ...info, layerId, forecast: { runAt: STEPS[0], steps: STEPS } }, fields),
  );
}
