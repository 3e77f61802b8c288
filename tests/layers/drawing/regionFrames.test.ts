import fc from "fast-check";
import { expect, test } from "vitest";
import { planFrames, planRegionFrames } from "@/layers/drawing/frames";
import { fromCode } from "@/ocean/grid/cells";
import { pixelsWithin } from "@/ocean/picture/lattice";
import { levelFor, rasterize, type Raster } from "@/ocean/picture/raster";
import { REGION, type Bounds } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { cellsOver, centreOf, fieldOf, gridOf, PHONE, SEEDED } from "@tests/ocean/grids";
import { viewAround } from "../../../bench/support/places";

const [sharpest, sharp, standard] = [0.0075, 0.01, 0.05].map((size) =>
  gridOf(
    "sst",
    fieldOf(
      cellsOver({ ...REGION, east: -86, north: 10 }, size),
      ({ column, row }) => 25 + Math.sin(column / 9) + Math.sin(row / 9),
    ),
  ),
);
const centre = { lat: 5, lon: -91 };

function codesIn({ frame, codes }: Raster, view: Bounds) {
  const { left, top, right, bottom } = pixelsWithin(frame, view);
  return Array.from({ length: bottom - top }, (_, row) =>
    codes
      .subarray((top + row) * frame.width)
      .subarray(left, right)
      .join(),
  );
}

test("a picture of several grids reads the source cells of each whose own picture does", () => {
  const grids = [standard, sharp, sharpest];
  const property = fc.property(fc.nat(100), fc.nat(100), fc.nat(50), (north, east, width) => {
    const view = viewAround({ lat: north / 10, lon: east / 10 - 96 }, 0.5 + width / 10);
    const { detail } = planRegionFrames(view, PHONE, grids);
    return grids
      .filter((grid) => levelFor(grid, planFrames(grid, view, PHONE).detail).factor === 1)
      .every((grid) => levelFor(grid, detail).factor === 1);
  });
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});

test.each([1.5, 3.44])("in a view of %s° it has the sharp grid's own pixels", (degrees) => {
  const view = viewAround(centre, degrees);
  const [own, shared] = [
    planFrames(sharp, view, PHONE),
    planRegionFrames(view, PHONE, [standard, sharp]),
  ].map(({ detail }) => codesIn(finish(rasterize(sharp, detail)), view));
  expect(own.length).toBeGreaterThan(200);
  expect(shared).toEqual(own);
});

test("a coarser grid on those pixels stays within a pixel of the probe", () => {
  const { detail } = planRegionFrames(viewAround(centre, 3.44), PHONE, [standard, sharp]);
  const { codes, coding } = finish(rasterize(standard, detail));
  expect(detail.dense).toBe(true);
  for (let at = 0; at < codes.length; at += 997) {
    const position = centreOf(detail, at % detail.width, Math.floor(at / detail.width));
    const error = fromCode(coding, codes[at]) - sampleGrid(standard, position).value;
    expect(Math.abs(error)).toBeLessThan(0.03);
  }
});
