import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { wavesAt, windAt } from "@/ocean/forecast";
import { fromCode } from "@/ocean/grid/cells";
import { boundsOf } from "@/ocean/grid/geometry";
import { decodeField, openGrid, stepOf } from "@/ocean/grid/reader";
import { readTileTotals } from "@/ocean/grid/tileTotals";
import { finish } from "@/ocean/work";
import { breaksIn, depthLinesIn } from "@/water/lines";
import { waterFrom } from "@tests/support/madeGrid";
import { infoOf } from "../grids";
import { FORECAST_SAMPLES, RUN, SAMPLES, TOTALLED_SAMPLE } from "./samples";

const rounded = (values) =>
  Array.from(values, (value: number) => Number(Number(value.toFixed(9)).toPrecision(6)));
const tidy = (lines) => lines.map((line) => ({ ...line, points: line.points.map(rounded) }));

// Phones hold files like these. Never write them again: a new format gets new fixtures.
const openReleased = (name) => openGrid(readFileSync(`tests/fixtures/${name}.grid`));

function expectCells(grid, field) {
  const { bands, ages } = decodeField(grid);
  expect(grid.geometry).toEqual(field.geometry);
  expect(bands.map(rounded)).toEqual(field.bands.map(rounded));
  expect(ages).toEqual(field.ages?.map((age, cell) => (isNaN(field.bands[0][cell]) ? 0 : age)));
}

test.each(["sst", "chl", "currents", "bathy"] as const)("a version 1 %s file opens", (layerId) => {
  const { field, lines } = SAMPLES[layerId];
  const grid = openReleased(`v1/${layerId}`);
  const bounds = boundsOf(grid.geometry);

  expect(grid.info).toEqual(infoOf(layerId));
  expectCells(grid, field);
  expect(tidy(finish(breaksIn(waterFrom(grid), bounds, 1)))).toEqual(lines?.breaks ?? []);
  expect(tidy(finish(depthLinesIn(waterFrom(grid), bounds)))).toEqual(lines?.depthLines ?? []);
});

test.each([
  [
    "wind",
    windAt,
    [
      { speed: 6, gust: 12, fromDeg: 270 },
      { speed: 9, gust: null, fromDeg: 270 },
    ],
  ],
  [
    "waves",
    wavesAt,
    [
      { height: 2, period: 14, fromDeg: 180 },
      { height: 3, period: 14, fromDeg: null },
    ],
  ],
] as const)("a version 2 %s file opens", (layerId, readAt, expected) => {
  const grid = openReleased(`v2/${layerId}`);
  expect(grid.info).toEqual({ ...infoOf(layerId), forecast: RUN });
  FORECAST_SAMPLES[layerId].forEach((field, step) => expectCells(stepOf(grid, step), field));

  const inFirstCell = RUN.steps
    .slice(1)
    .map((time) => readAt(grid, { lat: 4.99, lon: -91.995 }, time));
  const figures = (reading) =>
    Object.entries(reading).map(([name, value]) => [name, value && rounded([value])[0]]);
  expect(inFirstCell.map(figures)).toEqual(expected.map(figures));
});

test("an estimated version 1 file opens, with its tile totals", () => {
  const grid = openReleased("v2/sst-high");
  expect(grid.info).toEqual({ ...infoOf("sst"), variant: "high", estimated: true });
  expectCells(grid, TOTALLED_SAMPLE);

  const totals = readTileTotals(grid).map(({ sea, codes, counts, olderCounts }) => {
    const values = codes.map((code) => fromCode(grid.coding, code));
    const seen = counts.reduce((sum, count) => sum + count);
    const mean = values.reduce((sum, value, at) => sum + value * counts[at], 0) / seen;
    return rounded([sea, seen, ...olderCounts, values[0], values[1], mean]);
  });
  expect(totals).toEqual(
    Array.from({ length: 160 }, (_, tile) => {
      const coolest = 20 + (tile % 16) / 2;
      return rounded([4096, 3072, 1024, coolest, coolest + 0.1, coolest + 0.05]);
    }),
  );
});
