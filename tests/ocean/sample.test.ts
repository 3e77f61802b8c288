import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { probeGrids } from "@/ocean/probe";
import { REGION } from "@/ocean/region";
import { currentDirection, sampleGrid } from "@/ocean/sample";
import { cellsOver, fieldOf, gridOf, OPEN_SEA, randomFrom, SEEDED, withAges } from "./grids";

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
/** Four cells, with centres at 94 and 92°W, 6 and 4°N. */
const quarters = (...bands: number[][]) =>
  fieldOf(
    cellsOver(OPEN_SEA, 2),
    ...bands.map(
      (band) =>
        ({ column, row }) =>
          band[2 * row + column],
    ),
  );

describe("a sample", () => {
  test("of a sloping plane is that plane, across tile edges too", () => {
    const plane = ({ lat, lon }) => 20 + 2 * (lon + 95) + lat;
    const grid = gridOf("sst", fieldOf(cellsOver(OPEN_SEA, 0.01, 0.02), plane));
    const position = fc.record({ lat: between(3.01, 6.99), lon: between(-94.99, -91.01) });
    fc.assert(
      fc.property(position, (at) => Math.abs(sampleGrid(grid, at).value - plane(at)) < 1e-9),
      { ...SEEDED, numRuns: 2000 },
    );
  });

  test("exists exactly in valid cells, is never dragged toward 0, and has its cell's date", () => {
    const random = randomFrom(1);
    const cloudy = fieldOf(cellsOver(OPEN_SEA, 0.04), () => (random() < 0.5 ? NaN : 27 + random()));
    const field = withAges(cloudy, () => Math.floor(random() * 4));
    const grid = gridOf("sst", field);
    const inside = between(0.002, 0.998);
    const property = fc.property(fc.nat(99), fc.nat(99), inside, inside, (column, row, x, y) => {
      const sample = sampleGrid(grid, {
        lon: -95 + (column + x) * 0.04,
        lat: 7 - (row + y) * 0.04,
      });
      const cell = row * 100 + column;
      if (isNaN(field.bands[0][cell])) return sample === null;
      return (
        sample.value >= 27 &&
        sample.value <= 28 &&
        sample.dataDate === `2026-01-${15 - field.ages[cell]}`
      );
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });

  test("renormalises its weights over the valid corners", () => {
    const grid = gridOf("sst", quarters([20, 24, 28, NaN]));
    expect(sampleGrid(grid, { lat: 5.5, lon: -93.5 }).value).toBeCloseTo(
      (9 * 20 + 3 * 24 + 3 * 28) / 15,
      9,
    );
  });

  test("within 1/1000 of a cell of an edge lies in both cells", () => {
    const grid = gridOf("sst", quarters([20, NaN, NaN, NaN]));
    const valueAt = (lon: number) => sampleGrid(grid, { lat: 6, lon })?.value;
    expect([-95.003, -95.001, -92.999, -92.997].map(valueAt)).toEqual([
      undefined,
      20,
      20,
      undefined,
    ]);
  });

  test("of chlorophyll is interpolated in mg/m³, not in its logarithm", () => {
    const grid = gridOf("chl", quarters([0.1, 10, 0.1, 10]));
    expect(sampleGrid(grid, { lat: 5, lon: -93 }).value).toBeCloseTo(5.05, 6);
  });
});

describe("currents", () => {
  test("are named for where they go, clockwise from north", () => {
    const directions = [
      [0, 1],
      [1, 0],
      [0, -1],
      [-1, 0],
    ].map(([u, v]) => currentDirection(u, v));
    expect(directions).toEqual([0, 90, 180, 270]);
  });

  test("midway between 350° and 10° run toward 0°", () => {
    const grid = gridOf("currents", quarters([-0.17, 0.17, -0.17, 0.17], [0.98, 0.98, 0.98, 0.98]));
    const { value, u, v } = sampleGrid(grid, { lat: 5, lon: -93 });
    expect([value, currentDirection(u, v)]).toEqual([0.98, 0]);
  });
});

describe("the probe", () => {
  const beyondRegion = cellsOver({ west: -98, south: -2, east: -74, north: 24 }, 1);
  const grids = [
    gridOf(
      "sst",
      fieldOf(beyondRegion, () => 28.15),
    ),
    gridOf("bathy", quarters([1, 2, 3, 4])),
  ];

  test.each([
    ["off Nicoya", 9.5, -85, "sea", 28.15],
    ["on the region's corner", REGION.south, REGION.west, "sea", 28.15],
    ["in San José", 9.93, -84.08, "land", null],
    ["on Isla del Coco", 5.53, -87.06, "land", null],
    ["north of the region", 22, -85, "outside", null],
  ])("%s", (_, lat, lon, place, value) => {
    const rest = { variant: "standard", u: null, v: null };
    expect(probeGrids(grids, { lat, lon })).toEqual({
      place,
      readings: [
        { layerId: "sst", dataDate: "2026-01-15", value, ...rest },
        { layerId: "bathy", dataDate: null, value: null, ...rest },
      ],
    });
  });
});
