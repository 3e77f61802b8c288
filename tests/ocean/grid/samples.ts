import { waveBands, windBands } from "@/ocean/forecast";
import type { Field, GridLines } from "@/ocean/grid/types";
import { fieldOf, planeOf, withAges } from "../grids";

const corner = { west: -92, north: 5, cellWidth: 0.01, cellHeight: 0.02 };
const wide = { ...corner, width: 260, height: 6 };
const small = { ...corner, width: 9, height: 70 };

/** What the files in tests/fixtures/v1 hold. Between them they use every part of the format. */
export const SAMPLES: Record<
  "sst" | "chl" | "currents" | "bathy",
  { field: Field; lines?: GridLines }
> = {
  sst: {
    field: withAges(
      fieldOf(wide, ({ column, row }) =>
        (column + 3 * row) % 41 < 4 || column >> 6 === 2
          ? NaN
          : 25 + (column + ((column * row) % 7)) / 100,
      ),
      ({ column }) => (column >> 4) % 3,
    ),
    lines: {
      breaks: [
        {
          points: [
            [-91.9, 4.96],
            [-91.5, 4.9],
            [-91, 4.94],
          ],
          strength: 3,
          step: 0.8,
          widthKm: 3.5,
        },
        {
          points: [
            [-90, 4.98],
            [-89.9, 4.9],
          ],
          strength: 1,
          step: 0.25,
          widthKm: 6,
        },
      ],
    },
  },
  chl: { field: fieldOf(small, ({ column, row }) => 10 ** ((column * row - 200) * 0.008)) },
  currents: {
    field: fieldOf(
      small,
      ({ column, row }) => (column === 4 ? NaN : (row - 30) / 50),
      ({ column }) => (column === 4 ? NaN : -column / 10),
    ),
  },
  bathy: {
    field: fieldOf(small, ({ column, row }) => 10 + ((column * 997 + row * row * 31) % 5000)),
    lines: {
      depthLines: [
        {
          points: [
            [-91.98, 4.9],
            [-91.95, 4.5],
            [-91.93, 3.7],
          ],
          depthM: 182.88,
        },
      ],
    },
  },
};

// What the files in tests/fixtures/v2 hold.

export const RUN = {
  runAt: Date.parse("2026-01-15T06:00Z"),
  steps: ["09", "12", "18"].map((hour) => Date.parse(`2026-01-15T${hour}:00Z`)),
};

const plane = (valueAt) => planeOf(small, (cell) => (cell.column === 4 ? NaN : valueAt(cell)));
const stepsOf = (bandsAt): Field[] =>
  RUN.steps.map((_, step) => {
    const bands = bandsAt(step);
    const blanked = (band) => band.map((value, cell) => (isNaN(bands[0][cell]) ? NaN : value));
    return { geometry: small, bands: bands.map(blanked) };
  });

export const FORECAST_SAMPLES = {
  wind: stepsOf((step) =>
    windBands({
      u: plane(() => 3 * (step + 1)),
      v: plane(({ row }) => row / 10),
      gust: step < 2 ? plane(() => 12) : undefined,
    }),
  ),
  waves: stepsOf((step) =>
    waveBands({
      height: plane(({ row }) => 1 + step + row * 0.04),
      period: plane(() => 14),
      fromDeg: step < 2 ? plane(() => 180) : undefined,
    }),
  ),
};

/** Large enough to carry tile totals: 16 × 10 tiles, each a quarter cloud and a quarter a day old. */
export const TOTALLED_SAMPLE = withAges(
  fieldOf(
    { ...corner, cellWidth: 0.002, cellHeight: 0.002, width: 1024, height: 640 },
    ({ column, row }) =>
      row % 64 < 16 ? NaN : 20 + (column >> 6) / 2 + (row % 64 >= 40 ? 0.1 : 0),
  ),
  ({ row }) => (row % 64 >= 48 ? 1 : 0),
);
