import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeField } from "@/ocean/grid/reader";
import { isLand } from "@/ocean/land";
import { contains, REGION } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { summarize } from "@/water/summary";
import {
  cellsOver,
  fieldOf,
  gridOf,
  OPEN_SEA,
  planeOf,
  randomFrom,
  SEEDED,
  withAges,
} from "@tests/ocean/grids";
import { readTileTotals } from "@/ocean/grid/tileTotals";
import { waterFrom } from "@tests/support/madeGrid";

const EXACT = { exact: true };
/** Off the round numbers, so that no cell's centre lies exactly on the coast. */
const BOTH_COASTS = { west: -88.000037, south: 6, east: -80.000037, north: 13 };
const near = (value: number) => expect.closeTo(value, 5);

test.each([
  ["decoded", undefined],
  ["taken from tile totals", {}],
])(
  "exact values, %s, equal a count of every cell, with land, clouds and older days",
  (_, lines) => {
    const random = randomFrom(5);
    const geometry = cellsOver(BOTH_COASTS, 0.01, 0.008);
    const noisy = fieldOf(geometry, () =>
      random() < 0.3 ? NaN : 20 + Math.log(random() / random()),
    );
    const grid = gridOf(
      "sst",
      withAges(noisy, () => Math.floor(random() * 3)),
      lines,
    );
    expect(readTileTotals(grid).length > 0).toBe(lines !== undefined);
    const { bands, ages } = decodeField(grid);
    const land = planeOf(geometry, (cell) => Number(isLand(cell)));

    function bruteForce(view, latestOnly: boolean) {
      const inView = planeOf(geometry, (cell) => Number(contains(view, cell)));
      const water = [...inView.keys()].filter((cell) => inView[cell] && !land[cell]);
      const seen = water.filter((cell) => !isNaN(bands[0][cell]) && !(latestOnly && ages[cell]));
      const values = Float32Array.from(seen, (cell) => bands[0][cell]).sort();
      return {
        shareWithData: near(seen.length / water.length),
        days: (latestOnly ? [0] : [0, 1, 2]).map((age) => ({
          date: `2026-01-${15 - age}`,
          share: near(seen.filter((cell) => ages[cell] === age).length / water.length),
        })),
        values: {
          min: near(values[0]),
          mean: near(values.reduce((sum, value) => sum + value) / values.length),
          max: near(values.at(-1)),
        },
      };
    }

    const inset = fc.nat(1000).map((steps) => (steps * Math.PI) / 1000);
    const property = fc.property(
      fc.tuple(inset, inset, inset, inset),
      fc.boolean(),
      (by, latestOnly) => {
        const { west, south, east, north } = BOTH_COASTS;
        const view = {
          west: west + by[0],
          south: south + by[1],
          east: east - by[2],
          north: north - by[3],
        };
        const summary = finish(summarize(waterFrom(grid, latestOnly), view, EXACT));
        expect(summary).toMatchObject(bruteForce(view, latestOnly));
      },
    );
    fc.assert(property, { ...SEEDED, numRuns: 8, examples: [[[0, 0, 0, 0], false]] });
  },
  60_000,
);

test.each([0.004, 0.1])("one odd cell of %s° sets the extreme that an estimate misses", (size) => {
  const u = ({ column, row }) => (column === 21 && row === 20 ? -3 : 0);
  const grid = gridOf(
    "currents",
    fieldOf(cellsOver(OPEN_SEA, size), u, () => 4),
  );
  expect(finish(summarize(waterFrom(grid), OPEN_SEA)).values.max).toBeLessThan(5);
  expect(finish(summarize(waterFrom(grid), OPEN_SEA, EXACT)).values).toMatchObject({
    min: 4,
    max: 5,
  });
});

test("a view that holds no cell's centre still has values", () => {
  const grid = gridOf(
    "thermocline",
    fieldOf(cellsOver(REGION, 1), () => 40),
  );
  const view = { west: -93.4, east: -93.2, south: 5, north: 5.4 };
  expect(finish(summarize(waterFrom(grid), view, EXACT)).values).toMatchObject({
    min: 40,
    max: 40,
  });
});

test("an exact count decodes a tile a step, each once, and keeps none", () => {
  const opened = gridOf(
    "sst",
    fieldOf(cellsOver(OPEN_SEA, 0.01), () => 28),
  );
  let decoded = 0;
  const chunk = (index: number) => {
    if (index < opened.tileCount) decoded++;
    return opened.chunk(index);
  };
  const grid = { ...opened, chunk };

  const work = summarize(waterFrom(grid), OPEN_SEA, EXACT);
  for (let before = 0; !work.next().done; before = decoded) {
    expect(decoded - before).toBeLessThanOrEqual(1);
  }
  expect(decoded).toBe(grid.levels[0].tileCount);
  sampleGrid(grid, { lat: 5, lon: -93 });
  expect(decoded).toBe(grid.levels[0].tileCount + 1);
});
