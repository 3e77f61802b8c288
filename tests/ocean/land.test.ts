import inPolygon from "point-in-polygon-hao";
import { expect, test } from "vitest";
import { crossesLand, isLand, LAND, landMask, seaAround } from "@/ocean/land";
import { cellsOver, planeOf, randomFrom } from "./grids";

test("agrees with a point-in-polygon library close to the coast", () => {
  const random = randomFrom(7);
  const polygons = LAND.features.map(({ geometry }) => geometry.coordinates);
  const vertices = polygons.flat(2);
  const positions = Array.from({ length: 1500 }, () => {
    const [lon, lat] = vertices[Math.floor(random() * vertices.length)];
    return { lon: lon + (random() - 0.5) / 50, lat: lat + (random() - 0.5) / 50 };
  });
  const expected = positions.map(({ lat, lon }) =>
    polygons.some((rings) => inPolygon([lon, lat], rings)),
  );
  expect(new Set(expected).size).toBe(2);
  expect(positions.map(isLand)).toEqual(expected);
});

test.each([
  ["both coasts", { west: -86, south: 8, east: -82, north: 12 }],
  ["land alone", { west: -87, south: 14, east: -86, north: 15 }],
  ["land on its west side", { west: -84, south: 9.5, east: -82, north: 11 }],
])("a mask over %s marks the cells whose centres are on land", (_, bounds) => {
  const geometry = cellsOver(bounds, 0.0171, 0.0313);
  expect(landMask(geometry)).toEqual(
    new Uint8Array(planeOf(geometry, (cell) => Number(isLand(cell)))),
  );
});

test.each([
  ["open sea", [9, -85], [8, -86], false],
  ["the isthmus", [8.8, -79.5], [9.8, -79.9], true],
  ["a peninsula, along a parallel", [9.7, -84.8], [9.7, -85.5], true],
  ["an island, along a meridian", [7.2, -81.75], [7.8, -81.75], true],
  ["the dock at Quepos", [9.4, -84.3], [9.4306, -84.1623], false],
  ["the way to a town inland", [9.4, -84.3], [9.93, -84.08], true],
  ["no distance at all", [9, -85], [9, -85], false],
])("a line over %s", (_, [lat, lon], to, crosses) => {
  const ends = [
    { lat, lon },
    { lat: to[0], lon: to[1] },
  ];
  expect([crossesLand(ends[0], ends[1]), crossesLand(ends[1], ends[0])]).toEqual([
    crosses,
    crosses,
  ]);
});

test("among islands, a line crosses land just when a close walk along it meets some", () => {
  const random = randomFrom(11);
  const places = Array.from({ length: 300 }, () => ({
    lat: 7.3 + random(),
    lon: -82.4 + random(),
  }));
  const [first, ...others] = places.filter((place) => !isLand(place));
  const walked = others.map((to, at) => {
    const from = others[at - 1] ?? first;
    const along = (share) => ({
      lat: from.lat + share * (to.lat - from.lat),
      lon: from.lon + share * (to.lon - from.lon),
    });
    return Array.from({ length: 1500 }).some((_, step) => isLand(along(step / 1500)));
  });
  expect(new Set(walked).size).toBe(2);
  expect(others.map((to, at) => crossesLand(others[at - 1] ?? first, to))).toEqual(walked);
});

test("frames a port's own sea, and not the one across the isthmus", () => {
  const balboa = seaAround({ lat: 8.95, lon: -79.57 }, 111);
  expect(balboa.south).toBeLessThan(8.2);
  expect(balboa.north).toBeLessThan(9.3);
  const colon = seaAround({ lat: 9.36, lon: -79.9 }, 111);
  expect(colon.south).toBeGreaterThan(9);
  expect(colon.north).toBeGreaterThan(10.1);
  const inland = seaAround({ lat: 14.1, lon: -87.2 }, 46);
  expect(inland.north - inland.south).toBeCloseTo(0.2, 1);
});
