import inPolygon from "point-in-polygon-hao";
import { expect, test } from "vitest";
import { isLand, LAND, landMask } from "@/ocean/land";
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
