import { describe, expect, test } from "vitest";
import { readField } from "@server/ingest/readFields";
import { findLines } from "@server/lines/findLines";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { cellsToLines, clouds, curve, eachCell, ramp, SEEDS, SIZE, water } from "./waters";

const KM_PER_CELL = 1.112;

/** The front's points, a cell apart, in stretches of 10 km or more that lie over 3 cells from a gap. */
function visiblePoints(front, toCloud, kmPerCell) {
  const stretches = [[]];
  for (const [x, y] of front.points) {
    if (Math.min(toCloud(x, y), x + 1, SIZE - x) > 3) stretches.at(-1).push([x, y]);
    else stretches.push([]);
  }
  return stretches.filter(({ length }) => length * kmPerCell >= 10).flat();
}

describe.each([0.01, 0.0075])("on %s° cells with 0.05 °C of noise", (cellDeg) => {
  const kmPerCell = 111.2 * cellDeg;

  test.each(SEEDS)("a curved 0.5 °C front 3 km wide is found between clouds (seed %i)", (seed) => {
    const [front, toCloud] = [curve(seed), clouds(seed)];
    const sst = (x, y) => 28 + 0.5 * ramp(front.across(x, y) * kmPerCell, 3);
    const field = water(seed, (x, y) => (toCloud(x, y) < 0 ? NaN : sst(x, y)), { cellDeg });
    const { breaks } = findLines("sst", field);

    const visible = visiblePoints(front, toCloud, kmPerCell);
    const found = visible.filter((point) => cellsToLines(field, breaks, point) <= 2);
    expect(found.length / visible.length).toBeGreaterThanOrEqual(0.9);
    for (const [lon, lat] of breaks.flatMap(({ points }) => points)) {
      const stray = front.across((lon + 94) / cellDeg - 0.5, (6 - lat) / cellDeg - 0.5);
      expect(Math.abs(stray)).toBeLessThan(2);
    }
  });

  test.each(SEEDS)("flat water with clouds and a 0.5 °C seam has no break (seed %i)", (seed) => {
    const [today, yesterday, seam] = [clouds(seed), clouds(seed + 50), curve(seed)];
    const age = (x, y) => Number(today(x, y) < 0 || seam.across(x, y) > 0);
    const sst = (x, y) => (!age(x, y) ? 28 : yesterday(x, y) < 0 ? NaN : 28.5);
    const field = water(seed, sst, { cellDeg });

    expect(findLines("sst", { ...field, ages: Uint8Array.from(eachCell(age)) }).breaks).toEqual([]);
    expect(findLines("sst", field).breaks).not.toEqual([]);
  });

  test.each(SEEDS)("the cold rim of a cloud is no break (seed %i)", (seed) => {
    const toCloud = clouds(seed);
    const chilled = (cells) => (cells < 0 ? NaN : 28 - 1.5 * Math.exp(-cells / 1.5));
    const field = water(seed, (x, y) => chilled(toCloud(x, y)), { cellDeg });
    expect(findLines("sst", field).breaks).toEqual([]);
  });
});

test("lone bad cells are no break", () => {
  const field = water(1, (x, y) => ((7 * x + 3 * y) % 23 === 0 || x === 100 ? 22 : 28));
  expect(findLines("sst", field).breaks).toEqual([]);
});

test.each([
  { step: 0.35, widthKm: 3, strength: 1 },
  { step: 0.5, widthKm: 3, strength: 2 },
  { step: 0.7, widthKm: 6, strength: 2 },
  { step: 1, widthKm: 3, strength: 3 },
  { step: 2, widthKm: 12, strength: 3 },
])("a front of $step °C across $widthKm km is told as it is", ({ step, widthKm, strength }) => {
  for (const seed of SEEDS) {
    const front = curve(seed);
    const field = water(
      seed,
      (x, y) => 27 + step * ramp(front.across(x, y) * KM_PER_CELL, widthKm),
    );
    const { breaks } = findLines("sst", field);

    expect(breaks).not.toEqual([]);
    for (const line of breaks) {
      expect(Math.abs(line.step / step - 1)).toBeLessThan(0.15);
      expect(Math.abs(line.widthKm / widthKm - 1)).toBeLessThan(0.25);
      expect(line.strength).toBe(strength);
    }
  }
});

test("a doubling of chlorophyll is the same break in blue water as in green", () => {
  const front = curve(1);
  for (const clearer of [0.05, 3]) {
    const chl = (x, y) => clearer * 2 ** ramp(front.across(x, y) * KM_PER_CELL, 3);
    const { breaks } = findLines("chl", water(1, chl, { noise: 0 }));
    expect(breaks.length).toBeGreaterThan(3);
    for (const line of breaks)
      expect(line).toMatchObject({ strength: 2, step: expect.closeTo(0.3, 1.5) });
  }
});

test("a front that fades along its length is strong at one end and weak at the other", () => {
  const field = water(1, (x, y) => 28 + (1.3 - x / 220) * ramp((y - 120) * KM_PER_CELL, 3));
  const fromWest = findLines("sst", field).breaks.toSorted(
    (a, b) => a.points[0][0] - b.points[0][0],
  );
  expect([fromWest[0].strength, fromWest.at(-1).strength]).toEqual([3, 1]);
});

test("an edge in a lake is no break", () => {
  const field = water(1, (x) => (x < 120 ? 27 : 29), { cellDeg: 0.001 });
  const lakeNicaragua = { ...field.geometry, west: -85.45, north: 11.65 };
  expect(findLines("sst", field).breaks).not.toEqual([]);
  expect(findLines("sst", { ...field, geometry: lakeNicaragua }).breaks).toEqual([]);
});

test.each([1, 2, 5])("a grid %i cells wide has no line and no fault", (width) => {
  const geometry = { ...water(1, () => 0).geometry, width, height: width };
  const field = {
    geometry,
    bands: [Float32Array.from({ length: width * width }, (_, i) => i / 2)],
  };
  expect(findLines("sst", field)).toEqual({ breaks: [] });
  expect(findLines("bathy", field)).toEqual({ depthLines: [] });
});

test.skipIf(!hasReferenceData)(
  "a 0.25° analysis shows the edge of the Tehuantepec upwelling",
  async () => {
    const path = referencePath("data/region/sst-mur25-global-20181231.nc");
    const { breaks } = findLines("sst", await readField(path, { layerId: "sst" }));
    const passes = ({ points }) => points.some(([lon, lat]) => Math.hypot(lon + 94, lat - 14) < 1);
    expect(Math.max(...breaks.filter(passes).map(({ strength }) => strength))).toBeGreaterThan(1);
  },
);
