import type { Field, GridLines } from "@/ocean/grid/types";
import { fieldOf, withAges } from "../grids";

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
