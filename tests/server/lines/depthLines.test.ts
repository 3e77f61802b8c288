import { expect, test } from "vitest";
import { findLines } from "@server/lines/findLines";
import { water } from "./waters";

const depthLinesOf = (depth, cellDeg = 0.01) =>
  findLines("bathy", water(1, depth, { cellDeg, noise: 0 })).depthLines;

test("a rough relief has lines at 100 and 1,000 fathoms alone", () => {
  expect(depthLinesOf((x) => 10 * x, 0.02).map(({ depthM }) => depthM)).toEqual([182.88, 1828.8]);
});

test("an even slope has one straight line at each round depth, and none on the rim", () => {
  const lines = depthLinesOf((x) => 10 * x);
  expect(lines.map(({ depthM }) => Math.round(depthM))).toEqual([
    20, 50, 100, 200, 500, 1000, 2000, 18, 37, 91, 183, 366, 914, 1829,
  ]);
  for (const { points, depthM } of lines) {
    const lon = expect.closeTo(-94 + (depthM / 10 + 0.5) * 0.01, 5);
    expect(points.map((point) => point[0])).toEqual([lon, lon]);
    expect(Math.abs(points[0][1] - points[1][1])).toBeCloseTo(2.39);
  }
});

test("a coast or a hole in deep water has no line around it", () => {
  expect(depthLinesOf((x, y) => (x < 20 || Math.hypot(x - 99, y - 99) < 30 ? NaN : 3000))).toEqual(
    [],
  );
});

test("a seamount is ringed by a closed line of few points", () => {
  const [ring, ...others] = depthLinesOf(
    (x, y) => 1028.8 + 20 * Math.hypot(x - 119.5, y - 119.5),
  ).filter(({ depthM }) => depthM === 1828.8);
  expect(others).toEqual([]);
  expect(ring.points.at(-1)).toEqual(ring.points[0]);
  expect(ring.points.length).toBeLessThan(50);
  for (const [lon, lat] of ring.points)
    expect(Math.hypot(lon + 92.8, lat - 4.8)).toBeCloseTo(0.4, 3);
});
