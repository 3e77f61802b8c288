import { expect, test } from "vitest";
import { isLand } from "@/ocean/land";
import { REGION } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { summarize } from "@/water/summary";
import { cellsOver, fieldOf, gridOf, OPEN_SEA, randomFrom } from "@tests/ocean/grids";
import { waterFrom } from "@tests/support/madeGrid";

const near = (value: number, digits = 2) => expect.closeTo(value, digits);
const NOTHING = { shareWithData: 0, days: [], values: null };

test("gives the extremes and mean of the visible cells, and percentiles that ignore a spike", () => {
  const field = fieldOf(cellsOver(OPEN_SEA, 0.01), ({ column, row }) =>
    column === 150 && row === 150 ? 35 : 20 + column / 100,
  );
  const view = { west: -94, east: -93, south: 5, north: 6 };
  expect(finish(summarize(waterFrom(gridOf("sst", field)), view))).toEqual({
    shareWithData: 1,
    days: [expect.objectContaining({ date: "2026-01-15", share: 1 })],
    values: { min: 21, mean: near(21.496), max: 35, low: near(21.02, 1), high: near(21.98, 1) },
  });
});

test("leaves out land, even where the grid has values for it", () => {
  const view = { west: -86, south: 8, east: -82, north: 12 };
  const grid = gridOf(
    "sst",
    fieldOf(cellsOver(view, 0.01), (cell) => (isLand(cell) ? 10 : 28)),
  );
  expect(finish(summarize(waterFrom(grid), view))).toMatchObject({
    shareWithData: 1,
    values: { low: 28, mean: near(28, 1) },
  });
  expect(
    finish(summarize(waterFrom(grid), { west: -84.2, east: -84, south: 9.8, north: 10 })),
  ).toEqual(NOTHING);
});

test("counts water beyond the grid as unseen, and water beyond the region not at all", () => {
  const grid = gridOf(
    "sst",
    fieldOf(cellsOver(OPEN_SEA, 0.05), () => 28),
  );
  expect(finish(summarize(waterFrom(grid), { ...OPEN_SEA, west: -110 })).shareWithData).toBeCloseTo(
    4 / 5,
  );
  expect(finish(summarize(waterFrom(grid), { ...OPEN_SEA, south: 8, north: 9 }))).toEqual(NOTHING);
  expect(finish(summarize(waterFrom(grid), { ...OPEN_SEA, south: 20, north: 22 }))).toEqual(
    NOTHING,
  );
});

test("tells the latest day from older ones, and keeps the shares in an overview", () => {
  const random = randomFrom(3);
  const field = fieldOf(
    cellsOver(OPEN_SEA, 0.004),
    () => [NaN, NaN, 24, 29][Math.floor(random() * 4)],
  );
  const ages = Uint8Array.from(field.bands[0], (value) => (value === 24 ? 2 : 0));
  const grid = gridOf("sst", { ...field, ages });
  for (const view of [OPEN_SEA, { ...OPEN_SEA, east: -94 }]) {
    expect(finish(summarize(waterFrom(grid), view))).toMatchObject({
      shareWithData: near(0.5),
      days: [
        { date: "2026-01-15", share: near(0.25, 1.5) },
        { date: "2026-01-13", share: near(0.25, 1.5) },
      ],
      values: { min: 24, max: 29 },
    });
    expect(finish(summarize(waterFrom(grid, true), view))).toMatchObject({
      shareWithData: near(0.25),
      days: [{ date: "2026-01-15", share: near(0.25) }],
      values: { min: 29, max: 29 },
    });
  }
});

test("inside one large cell, gives what the probe would find there", () => {
  const grid = gridOf(
    "thermocline",
    fieldOf(cellsOver(REGION, 1), ({ column }) => 40 * column),
  );
  const { values } = finish(
    summarize(waterFrom(grid), { west: -93.5, east: -93.25, south: 5, north: 5.5 }),
  );
  expect(values).toMatchObject({ min: near(80, 0), mean: near(85, 1), max: near(90, 0) });
});

test.each([0.01, 1])("gives the speed of currents on cells of %s°", (size) => {
  const grid = gridOf(
    "currents",
    fieldOf(
      cellsOver(OPEN_SEA, size),
      () => -0.3,
      () => 0.4,
    ),
  );
  expect(finish(summarize(waterFrom(grid), OPEN_SEA)).values).toMatchObject({
    min: 0.5,
    mean: 0.5,
    max: 0.5,
  });
});
