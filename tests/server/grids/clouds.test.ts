import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { VARIANTS } from "@/ocean/api/layers";
import {
  emptyFolder,
  latestGrid,
  listed,
  march,
  publishDay,
  readingAt,
  SST,
  strip,
} from "./folder";

const GAP = NaN;

describe.each(VARIANTS)("the %s variant", (variant) => {
  test("a gap takes the newest clear value, with the day that it was seen", () => {
    const data = emptyFolder();
    publishDay(data, 8, [21, 21, 21, GAP], { variant });
    publishDay(data, 9, [22, 22, GAP, GAP], { variant });
    publishDay(data, 10, [23, GAP, GAP, GAP], { variant });
    const readings = [-90, -89, -88, -87].map((lon) =>
      readingAt(data, { ...SST, variant }, 3, lon),
    );
    expect(readings).toMatchObject([
      { value: 23, dataDate: march(10) },
      { value: 22, dataDate: march(9) },
      { value: 21, dataDate: march(8) },
      { value: null },
    ]);
  });

  test.each([
    ["sst", 3],
    ["chl", 7],
  ] as const)("%s looks back %i days, and a filled value is not handed on", (layerId, days) => {
    const data = emptyFolder();
    const series = { layerId, variant };
    publishDay(data, 1, [10, 10], series);
    publishDay(data, 1 + days, [GAP, 20], series);
    expect(readingAt(data, series)).toMatchObject({ value: 10, dataDate: march(1) });
    publishDay(data, 2 + days, [GAP, 20], series);
    expect(readingAt(data, series).value).toBeNull();
  });

  test("any order of arrival, late and revised days included, gives the same bytes", () => {
    const cell = fc.oneof(fc.constant(GAP), fc.double({ min: 0.01, max: 35, noNaN: true }));
    const arrival = fc.tuple(
      fc.integer({ min: 1, max: 18 }),
      fc.array(cell, { minLength: 4, maxLength: 4 }),
    );
    const arrivals = fc.array(arrival, { minLength: 12, maxLength: 24 });
    const sameBytes = fc.property(
      fc.constantFrom("sst", "chl"),
      arrivals,
      (layerId, asTheyCame) => {
        const lastWordsInOrder = [...new Map(asTheyCame)].sort(([a], [b]) => a - b);
        const [shuffled, tidy] = [asTheyCame, lastWordsInOrder].map((days) => {
          const data = emptyFolder();
          for (const [day, values] of days) publishDay(data, day, values, { layerId, variant });
          return listed(data, layerId);
        });
        expect(shuffled).toEqual(tidy);
      },
    );
    fc.assert(sameBytes, { seed: 1, numRuns: 6 });
  });
});

test("a late day that fills nothing leaves the latest grid's checksum alone", () => {
  const data = emptyFolder();
  publishDay(data, 10, [23, GAP]);
  const { grids } = listed(data);
  publishDay(data, 9, [22, GAP]);
  expect(listed(data).grids).toEqual(grids);
});

test("a scene of another extent fills the cells that it shares, despite axis jitter", () => {
  const data = emptyFolder();
  publishDay(data, 9, strip([11, 12, 13], { west: -92.50002, cellWidth: 1.000004 }));
  publishDay(data, 10, [GAP, GAP, 23]);
  expect(readingAt(data)).toMatchObject({ value: 13, dataDate: march(9) });
  expect(readingAt(data, SST, 3, -89).value).toBeNull();
});

test.each([{ west: -91 }, { north: 3.8 }, { cellWidth: 0.5 }, { cellHeight: 2 }])(
  "a day on other cells (%o) fills nothing",
  (otherCells) => {
    const data = emptyFolder();
    publishDay(data, 9, strip([22, 22], otherCells));
    publishDay(data, 10, [GAP, 23]);
    expect(latestGrid(data).hasAges).toBe(false);
  },
);
