import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { planFrames, planRegionFrames } from "@/layers/drawing/frames";
import { mercatorY } from "@/ocean/mercator";
import { pixelSize } from "@/ocean/picture/lattice";
import { rasterize } from "@/ocean/picture/raster";
import { intersect, REGION, type Bounds } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { summarize } from "@/water/summary";
import { cellsOver, gridOf, OPEN_SEA, PHONE, SEEDED } from "@tests/ocean/grids";
import { waterFrom } from "@tests/support/madeGrid";
import { viewAround } from "../../../bench/support/places";

function flatGrid(bounds: Bounds, cellWidth: number, cellHeight = cellWidth) {
  const geometry = cellsOver(bounds, cellWidth, cellHeight);
  return gridOf("sst", {
    geometry,
    bands: [new Float32Array(geometry.width * geometry.height).fill(28)],
  });
}

const sharp = flatGrid(REGION, 0.01);
const oblong = flatGrid(REGION, 0.075, 0.04);
const coarse = flatGrid(REGION, 0.5);
const scene = flatGrid(OPEN_SEA, 0.0075);
const anyView = fc
  .tuple(fc.nat(1900), fc.nat(1950), fc.nat(100))
  .map(([lat, lon, zoom]) =>
    viewAround({ lat: lat / 100, lon: lon / 100 - 96 }, 30 / 2 ** (zoom / 10)),
  );
const expectWhole = (pixels: number) => expect(pixels).toBeCloseTo(Math.round(pixels), 5);

describe.each([
  ["1 km cells", (view) => planFrames(sharp, view, PHONE)],
  ["oblong cells", (view) => planFrames(oblong, view, PHONE)],
  ["0.5° cells", (view) => planFrames(coarse, view, PHONE)],
  ["the region", (view) => planRegionFrames(view, PHONE, [])],
  ["the region with grids", (view) => planRegionFrames(view, PHONE, [coarse, sharp, oblong])],
  ["the region with a small scene", (view) => planRegionFrames(view, PHONE, [scene])],
])("any view of %s", (_, plan) => {
  test("is covered by a detail frame of bounded size", () => {
    const property = fc.property(anyView, (view) => {
      const { detail } = plan(view);
      const visible = intersect(view, REGION);
      const covered = intersect(visible, detail.bounds);
      for (const side in visible) expect(covered[side]).toBeCloseTo(visible[side], 5);
      expect(detail.width * detail.height).toBeLessThan(600_000);
    });
    fc.assert(property, { ...SEEDED, numRuns: 500 });
  });

  test("has its detail's edges on the backdrop's pixel edges", () => {
    const property = fc.property(anyView, (view) => {
      const { detail, backdrop } = plan(view);
      fc.pre(backdrop !== null);
      const { x, y } = pixelSize(backdrop);
      const { west, south, east, north } = detail.bounds;
      for (const lon of [west, east]) expectWhole((lon - backdrop.bounds.west) / x);
      for (const lat of [south, north])
        expectWhole((mercatorY(backdrop.bounds.north) - mercatorY(lat)) / y);
      expect(backdrop.width * backdrop.height).toBeLessThan(70_000);
    });
    fc.assert(property, SEEDED);
  });
});

const centre = { lat: 5, lon: -93 };

test.each([1, 1.5, 2.9])("cells of %s screen points get one pixel each", (points) => {
  const { detail } = planFrames(sharp, viewAround(centre, 3.6 / points), PHONE);
  expect(pixelSize(detail).x).toBeCloseTo(0.01, 10);
  expectWhole((detail.bounds.west - REGION.west) / 0.01);
});

test.each([1, 2, 4.5])("large cells in a view of %s° get pixels of 1.5 to 3 points", (degrees) => {
  const { detail } = planFrames(coarse, viewAround(centre, degrees), PHONE);
  const points = (pixelSize(detail).x / degrees) * PHONE.width;
  expect(points).toBeGreaterThanOrEqual(1.5);
  expect(points).toBeLessThanOrEqual(3);
});

test("most pans of one point give the same frames", () => {
  const plans = Array.from({ length: 100 }, (_, pan) =>
    planFrames(sharp, viewAround({ lat: 5, lon: -93 + pan / 120 }, 3), PHONE),
  );
  expect(new Set(plans.map((plan) => JSON.stringify(plan))).size).toBeLessThan(10);
});

test("a view of the whole grid needs no backdrop, and one that misses it no detail", () => {
  expect(planFrames(sharp, viewAround({ lat: 9, lon: -86 }, 22), PHONE).backdrop).toBeNull();
  expect(planFrames(sharp, viewAround({ lat: 30, lon: -86 }, 2), PHONE)).toMatchObject({
    detail: null,
    backdrop: { width: 122 },
  });
});

test("a view reads no more tiles of a large grid than of a small one", () => {
  const view = viewAround(centre, 1.5);
  const [small, large] = [flatGrid({ ...OPEN_SEA, west: -96, north: 7.48 }, 0.01), sharp].map(
    (grid) => {
      let tiles = 0;
      const chunk = (index: number) => {
        if (index < grid.tileCount) tiles++;
        return grid.chunk(index);
      };
      finish(summarize(waterFrom({ ...grid, chunk }), view));
      finish(rasterize({ ...grid, chunk }, planFrames(grid, view, PHONE).detail));
      return tiles;
    },
  );
  expect(small).toBeGreaterThan(0);
  expect(large).toBeLessThanOrEqual(small * 1.25);
});
