import fc from "fast-check";
import { computeDestinationPoint } from "geolib";
import pointInPolygon from "point-in-polygon-hao";
import { expect, it } from "vitest";
import { isCrossed, isInside, isWithin, openOutline } from "@/content/outlines";

const closed = (ring) => [...ring, ring[0]];
const box = (west, south, east, north) =>
  closed([
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
const outlineOf = (...coordinates) =>
  openOutline(JSON.stringify({ type: "MultiPolygon", coordinates }));
const at = (lon, lat) => ({ lat, lon });

const RING_AND_ISLET = outlineOf(
  [box(-86, 8, -84, 10), box(-85.5, 8.5, -84.5, 9.5)],
  [box(-83, 8, -82, 9)],
);

it("agrees with another program on what lies inside jagged outlines", () => {
  const corner = fc.tuple(fc.nat(12), fc.nat(12));
  fc.assert(
    fc.property(fc.array(corner, { minLength: 3 }), corner, (corners, point) => {
      const expected = pointInPolygon(point, [closed(corners)]);
      // 0 is on the line itself.
      return expected === 0 || isInside(outlineOf([closed(corners)]), at(...point)) === expected;
    }),
    { seed: 8436, numRuns: 2000 },
  );
});

it("leaves out a hole, and takes in every part, even where two overlap", () => {
  const places = [at(-85.8, 9), at(-85, 9), at(-83.5, 8.5), at(-82.5, 8.5)];
  expect(places.map((place) => isInside(RING_AND_ISLET, place))).toEqual([
    true,
    false,
    false,
    true,
  ]);
  expect(isInside(outlineOf([box(0, 0, 2, 2)], [box(1, 1, 3, 3)]), at(1.5, 1.5))).toBe(true);
});

it.each([
  ["right through", at(-87, 9), at(-83.5, 9), true],
  ["over a corner", at(-86.5, 9.4), at(-85.4, 10.5), true],
  ["just past a corner", at(-86.5, 9.6), at(-85.6, 10.5), false],
  ["between two parts", at(-83.5, 7), at(-83.5, 11), false],
  ["short of it", at(-88, 9), at(-86.1, 9), false],
  ["out of the hole", at(-85, 9), at(-85, 9.8), true],
])("tells whether a line %s crosses", (_, from, to, crosses) => {
  expect(isCrossed(RING_AND_ISLET, from, to)).toBe(crosses);
});

it("measures reach to the nearest edge, not the nearest corner", () => {
  const { latitude, longitude } = computeDestinationPoint(at(-86, 9), 50_000, 270);
  const reaches = (km) => isWithin(RING_AND_ISLET, at(longitude, latitude), km);
  expect([reaches(49), reaches(51)]).toEqual([false, true]);
  expect(isWithin(RING_AND_ISLET, at(-85.75, 9), 1)).toBe(true);
});
