import fc from "fast-check";
import { getDistance } from "geolib";
import { describe, expect, test } from "vitest";
import type { BreakLine, BreakStrength, GridLines, LonLat } from "@/ocean/grid/types";
import { contains, REGION } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { breaksIn, depthLinesIn, nearestBreak } from "@/water/lines";
import { cellsOver, gridOf, randomFrom, SEEDED } from "@tests/ocean/grids";
import { waterFrom } from "@tests/support/madeGrid";

const geometry = cellsOver(REGION, 0.02);
const blank = { geometry, bands: [new Float32Array(geometry.width * geometry.height).fill(NaN)] };
const gridWith = (lines: GridLines) => gridOf("sst", blank, lines);

/** Each line's `widthKm` is its number. */
function wanderingBreaks(count: number): BreakLine[] {
  const random = randomFrom(11);
  return Array.from({ length: count }, (_, widthKm) => {
    let [lon, lat] = [-96 + random() * 19.5, random() * 19];
    const stride = random() < 0.1 ? 0.5 : 0.1;
    const points = Array.from({ length: 2 + random() * 20 }, (): LonLat => [
      (lon += (random() - 0.5) * stride),
      (lat += (random() - 0.5) * stride),
    ]);
    return { points, strength: (1 + (widthKm % 3)) as BreakStrength, step: 0.8, widthKm };
  });
}

const anywhere = fc
  .record({ lat: fc.integer({ min: 0, max: 1800 }), lon: fc.integer({ min: -9600, max: -7750 }) })
  .map(({ lat, lon }) => ({ lat: lat / 100, lon: lon / 100 }));

describe("of 1,500 breaks", () => {
  const breaks = wanderingBreaks(1500);
  const grid = gridWith({ breaks });

  test("a close view gets all that reach it and are strong enough", () => {
    const property = fc.property(anywhere, ({ lat, lon }) => {
      const inner = { west: lon + 0.01, east: lon + 0.99, south: lat + 0.01, north: lat + 0.99 };
      const found = finish(
        breaksIn(waterFrom(grid), { west: lon, east: lon + 1, south: lat, north: lat + 1 }, 2),
      );
      const expected = breaks.filter(
        ({ points, strength }) =>
          strength >= 2 &&
          points.length > 3 &&
          points.some(([lon, lat]) => contains(inner, { lat, lon })),
      );
      expect(found.map((line) => line.widthKm)).toEqual(
        expect.arrayContaining(expected.map((line) => line.widthKm)),
      );
      expect(found.filter(({ strength }) => strength < 2)).toEqual([]);
      expect(found.length).toBeLessThan(30);
    });
    fc.assert(property, SEEDED);
  });

  test("the nearest is the one that a walk along them all finds", () => {
    const walk = breaks
      .filter(({ strength }) => strength === 3)
      .flatMap(({ points }) => points.slice(1).map((to, at) => [points[at], to]))
      .flatMap(([from, to]) =>
        Array.from({ length: 21 }, (_, step) => ({
          lon: from[0] + ((to[0] - from[0]) * step) / 20,
          lat: from[1] + ((to[1] - from[1]) * step) / 20,
        })),
      );
    const property = fc.property(anywhere, (from) => {
      const nearby = walk.filter(({ lat, lon }) => Math.hypot(lat - from.lat, lon - from.lon) < 2);
      const walkedKm = Math.min(...nearby.map((to) => getDistance(from, to))) / 1000;
      const { line, distanceKm } = nearestBreak(waterFrom(grid), from, 3);
      // Stored points move by up to 0.4 km, and the walk's steps are up to 2 km long.
      return line.strength === 3 && distanceKm < walkedKm + 0.5 && distanceKm > walkedKm - 1.5;
    });
    fc.assert(property, SEEDED);
  });
});

test("the nearest point may lie between a line's points", () => {
  const line: BreakLine = {
    points: [
      [-86, 9],
      [-84, 9],
    ],
    strength: 2,
    step: 0.8,
    widthKm: 3,
  };
  const grid = gridWith({ breaks: [line] });
  expect(nearestBreak(waterFrom(grid), { lat: 9.5, lon: -85 }, 2)).toMatchObject({
    line,
    position: { lat: 9, lon: -85 },
    distanceKm: expect.closeTo(55.6, 0),
  });
  expect(nearestBreak(waterFrom(grid), { lat: 9.5, lon: -85 }, 3)).toBeNull();
});

test("a wide view of very many lines has a bounded number of points, from north and south alike", () => {
  const found = finish(
    breaksIn(waterFrom(gridWith({ breaks: wanderingBreaks(20_000) })), REGION, 1),
  );
  const points = found.flatMap((line) => line.points);
  expect(points.length).toBeGreaterThan(11_000);
  expect(points.length).toBeLessThanOrEqual(12_000);
  expect(points.filter(([, lat]) => lat > 9.5).length / points.length).toBeCloseTo(0.5, 1);
});

test("a long depth line comes back whole, in pieces that meet, to an eighth of a cell", () => {
  const points = Array.from({ length: 600 }, (_, at): LonLat => [
    -95 + at * 0.0297,
    9 + (at % 2) * 0.3,
  ]);
  const pieces = finish(
    depthLinesIn(waterFrom(gridWith({ depthLines: [{ points, depthM: 1828.8 }] })), REGION),
  );
  pieces.sort((a, b) => a.points[0][0] - b.points[0][0]);

  expect(pieces.map(({ depthM }) => depthM)).toEqual([1828.8, 1828.8, 1828.8]);
  expect(pieces.slice(1).map((piece) => piece.points[0])).toEqual(
    pieces.slice(0, -1).map((piece) => piece.points.at(-1)),
  );
  const joined = pieces.flatMap((piece, index) => piece.points.slice(index && 1)).flat();
  const errors = points.flat().map((coordinate, at) => Math.abs(coordinate - joined[at]));
  expect(Math.max(...errors)).toBeLessThan(0.02 / 8 + 1e-9);
});
