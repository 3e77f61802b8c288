import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { boundsOf } from "@/ocean/grid/geometry";
import { decodeField, openGrid } from "@/ocean/grid/reader";
import { finish } from "@/ocean/work";
import { breaksIn, depthLinesIn } from "@/water/lines";
import { waterFrom } from "@tests/support/madeGrid";
import { infoOf } from "../grids";
import { SAMPLES } from "./samples";

const rounded = (values) => Array.from(values, (value: number) => Number(value.toPrecision(6)));
const tidy = (lines) => lines.map((line) => ({ ...line, points: line.points.map(rounded) }));

// Phones hold files like these. Never write them again: a new format gets new fixtures.
test.each(["sst", "chl", "currents", "bathy"] as const)("a version 1 %s file opens", (layerId) => {
  const { field, lines } = SAMPLES[layerId];
  const grid = openGrid(readFileSync(`tests/fixtures/v1/${layerId}.grid`));
  const { bands, ages } = decodeField(grid);
  const bounds = boundsOf(grid.geometry);

  expect(grid.info).toEqual(infoOf(layerId));
  expect(grid.geometry).toEqual(field.geometry);
  expect(bands.map(rounded)).toEqual(field.bands.map(rounded));
  expect(ages).toEqual(field.ages?.map((age, cell) => (isNaN(field.bands[0][cell]) ? 0 : age)));
  expect(tidy(finish(breaksIn(waterFrom(grid), bounds, 1)))).toEqual(lines?.breaks ?? []);
  expect(tidy(finish(depthLinesIn(waterFrom(grid), bounds)))).toEqual(lines?.depthLines ?? []);
});
