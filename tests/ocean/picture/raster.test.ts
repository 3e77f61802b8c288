import { expect, test } from "vitest";
import { planFrames } from "@/layers/drawing/frames";
import { fromCode } from "@/ocean/grid/cells";
import { LAYERS } from "@/ocean/layers";
import { rasterize, type Raster } from "@/ocean/picture/raster";
import { REGION } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { cellsOver, centreOf, fieldOf, gridOf, OPEN_SEA, randomFrom, withAges } from "../grids";

function pixels({ frame, codes, coding }: Raster) {
  return Array.from(codes, (code, at) => ({
    ...centreOf(frame, at % frame.width, Math.floor(at / frame.width)),
    value: code ? fromCode(coding, code) : null,
  }));
}

test("rows are in Web Mercator: 9.5°N falls on row 963 of 1,900, not 950", () => {
  const strip = { ...REGION, east: -95.99 };
  const grid = gridOf(
    "sst",
    fieldOf(cellsOver(strip, 0.01), ({ lat }) => (lat > 9.5 ? NaN : 28)),
  );
  const { codes } = finish(rasterize(grid, { bounds: strip, width: 1, height: 1900 }));
  expect(codes.findIndex(Boolean)).toBe(963);
});

test("at one pixel a cell, every cell shows, from the equator to 19°N", () => {
  const geometry = cellsOver({ ...REGION, east: -95.95 }, 0.01);
  const grid = gridOf(
    "bathy",
    fieldOf(geometry, ({ column, row }) => 1 + row * 5 + column),
  );
  const { detail } = planFrames(grid, REGION, { width: 1950, height: 1950 });
  expect(detail.width).toBeLessThanOrEqual(16);
  expect(new Set(finish(rasterize(grid, detail)).codes.filter(Boolean)).size).toBe(5 * 1900);
});

test.each(["sst", "chl", "currents"] as const)(
  "a magnified %s pixel holds the probe's value",
  (layerId) => {
    const random = randomFrom(5);
    const valueAt = () => (random() < 0.2 ? NaN : 0.05 + 3 * random());
    const bands = layerId === "currents" ? [valueAt, () => random() - 0.5] : [valueAt];
    const grid = gridOf(layerId, fieldOf(cellsOver(OPEN_SEA, 0.5, 0.25), ...bands));
    const frame = {
      bounds: { west: -95.5, east: -92, south: 4.5, north: 7.4 },
      width: 70,
      height: 58,
    };
    const { step, log } = LAYERS[layerId];
    const scaled = log ? Math.log10 : Number;

    const wrong = pixels(finish(rasterize(grid, frame))).filter((pixel) => {
      const sample = sampleGrid(grid, pixel);
      if (!sample || pixel.value === null) return sample !== pixel.value;
      return Math.abs(scaled(sample.value) - scaled(pixel.value)) > 0.101 * step;
    });
    expect(wrong).toEqual([]);
  },
);

test.each([
  [750, 0.02],
  [300, 0.02],
  [100, 0.05],
])(
  "a frame %s pixels wide that is not the grid's own shows each value in its place",
  (width, error) => {
    const plane = ({ lat, lon }) => 115 + lon + lat;
    const grid = gridOf("sst", fieldOf(cellsOver(OPEN_SEA, 0.01), plane));
    const frame = {
      bounds: { west: -96.003, east: -90.2, south: 2.1, north: 6.5 },
      width,
      height: width,
    };
    const wrong = pixels(finish(rasterize(grid, frame))).filter(({ lat, lon, value }) =>
      lon > -95 && lon < -91 && lat > 3
        ? Math.abs(value - plane({ lat, lon })) > error
        : value !== null,
    );
    expect(wrong).toEqual([]);
  },
);

test.each([0.01, 1])("a frame beside a grid of %s° cells is empty", (size) => {
  const grid = gridOf(
    "sst",
    fieldOf(cellsOver(OPEN_SEA, size), () => 28),
  );
  for (const bounds of [
    { ...OPEN_SEA, west: -85, east: -81 },
    { ...OPEN_SEA, south: 10, north: 14 },
  ]) {
    expect(finish(rasterize(grid, { bounds, width: 50, height: 50 })).codes).toEqual(
      new Uint16Array(2500),
    );
  }
});

test.each([0.004, 0.01, 1])("older cells of %s° can be hidden, and leave no trace", (size) => {
  const isOld = ({ lon }) => lon > -93;
  const field = fieldOf(cellsOver(OPEN_SEA, size), (cell) => (isOld(cell) ? 20 : 28));
  const grid = gridOf(
    "sst",
    withAges(field, (cell) => Number(isOld(cell))),
  );
  const frame = { bounds: OPEN_SEA, width: 200, height: 200 };
  const latest = pixels(finish(rasterize(grid, frame, { latestOnly: true })));
  expect(latest.filter((pixel) => pixel.value !== (isOld(pixel) ? null : 28))).toEqual([]);
  expect(finish(rasterize(grid, frame)).codes.every(Boolean)).toBe(true);
});

test.each([false, true])("under a sharper raster every gap is filled, dense: %s", (dense) => {
  const random = randomFrom(9);
  const grid = gridOf(
    "chl",
    fieldOf(cellsOver(OPEN_SEA, 0.25), () => (random() < 0.2 ? NaN : 0.05 + 3 * random())),
  );
  const frame = { bounds: OPEN_SEA, width: 151, height: 97, dense };
  const covered = new Uint16Array(frame.width * frame.height).fill(1);
  // From single pixels to whole rows.
  for (let at = 0; at < covered.length; at += Math.ceil(90 * random())) {
    covered.fill(0, at, (at += Math.ceil(200 * random() ** 4)));
  }
  const [whole, under] = [{}, { covered }].map(
    (options) => finish(rasterize(grid, frame, options)).codes,
  );
  const inGaps = (codes) => codes.filter((_, at) => !covered[at]);
  expect(inGaps(under)).toEqual(inGaps(whole));
  expect(under.filter(Boolean).length).toBeLessThan(whole.filter(Boolean).length);
});
