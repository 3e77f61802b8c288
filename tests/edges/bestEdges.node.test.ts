import { getDistance } from "geolib";
import { describe, expect, test } from "vitest";
import { PORTS } from "@/boat/ports";
import { reachFrom } from "@/edges/reach";
import { crossesLand } from "@/ocean/land";
import { finish } from "@/ocean/work";
import { closestPoint } from "@/water/lines";
import { readField } from "@server/ingest/readFields";
import { cellsOver, planeOf, randomFrom } from "@tests/ocean/grids";
import { ramp } from "@tests/server/lines/waters";
import { madeGrid } from "@tests/support/madeGrid";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { daysOf, edgesIn, LAST_DAY } from "./weeks";

const BOAT = { lat: 5, lon: -92 };
const random = randomFrom(3);

const kmFrom = (origin, { lat, lon }) => ({
  x: (lon - origin.lon) * 111.2 * Math.cos((origin.lat * Math.PI) / 180),
  y: (lat - origin.lat) * 111.2,
});

/** Noisy days of 1 km cells. `valueAt` takes kilometres east and north of the origin, and days ago. */
function planted(layerId, days, valueAt, origin = BOAT, degrees = 1.2) {
  const { lat, lon } = origin;
  const box = {
    west: lon - degrees,
    east: lon + degrees,
    south: lat - degrees,
    north: lat + degrees,
  };
  const geometry = cellsOver(box, 0.01);
  const noisy = (value) =>
    layerId === "chl" ? value * (0.97 + 0.06 * random()) : value + 0.1 * (random() - 0.5);
  const fields = Array.from({ length: days }, (_, ago) => ({
    geometry,
    bands: [
      Float32Array.from(planeOf(geometry, (cell) => noisy(valueAt(kmFrom(origin, cell), ago)))),
    ],
  }));
  return { [`${layerId}-high`]: daysOf(layerId, fields) };
}

const wavy = ({ x, y }) => y - 4 * Math.sin(x / 20);

describe("a week with four planted edges", () => {
  const open = {
    ...planted("sst", 7, (place, ago) => {
      const holds = 1.5 * ramp(wavy(place) - 30, 6);
      const drifts = 1.2 * ramp(wavy(place) + 50 - 5 * ago, 4);
      const once = ago === 0 ? ramp(wavy(place) + 85, 4) : 0;
      const shared = ago < 3 ? ramp(wavy(place) - 70, 4) : 0;
      return 25 + holds + drifts + once + shared;
    }),
    ...planted("chl", 3, (place) => 0.6 * 0.2 ** ramp(wavy(place) - 71, 4)),
    bathy: [madeGrid({ layerId: "bathy", dataDate: null }, ({ lat }) => (lat > 4.25 ? 3000 : 300))],
  };
  const { edges, blueWater } = edgesIn(open, BOAT, 60);
  const near = (km) =>
    edges.filter(({ position }) => Math.abs(wavy(kmFrom(BOAT, position)) - km) < 2);

  test("lists each once, though each is stored in pieces, by the ranking rule", () => {
    expect(edges).toEqual([70, 30, -50, -85].flatMap(near));
    expect(edges.map(({ paths }) => paths.length >= 4)).toEqual([true, true, true, true]);
  });

  test("the one that holds", () => {
    const [edge] = near(30);
    expect(edge).toMatchObject({ days: 7, startKnown: false, drift: null });
    expect(edge).toMatchObject({ shared: false, dropOff: false, reading: { dataDate: LAST_DAY } });
    expect(edge.line.step).toBeCloseTo(1.5, 1);
    expect(edge.line.widthKm).toBeCloseTo(6, 0);
    expect(getDistance(BOAT, edge.position)).toBeLessThan(31_000);
  });

  test("the one that drifts", () => {
    const [{ days, drift }] = near(-50);
    expect(days).toBe(7);
    expect(drift.kmPerDay).toBeCloseTo(5, 0);
    expect(Math.abs(drift.towardDeg - 180)).toBeLessThan(15);
  });

  test("the one of a single day, which lies over a drop-off", () => {
    expect(near(-85)).toMatchObject([{ days: 1, startKnown: true, drift: null, dropOff: true }]);
  });

  test("the one that a colour edge shares", () => {
    expect(near(70)).toMatchObject([{ variable: "sst", shared: true, days: 3, startKnown: true }]);
  });

  test("blue water begins just past the colour edge", () => {
    expect(getDistance(BOAT, blueWater.position) / 1000).toBeGreaterThan(70);
    expect(getDistance(BOAT, blueWater.position) / 1000).toBeLessThan(77);
    expect(edgesIn(open, { lat: 5.9, lon: -92 }, 15).blueWater.atStart).toBe(true);
  });

  test("nothing beyond the reach is listed", () => {
    expect(edgesIn(open, BOAT, 20)).toMatchObject({ edges: [{ days: 7 }], blueWater: null });
  });
});

describe("under clouds", () => {
  const front = (place, km = 0) => 26 + 1.5 * ramp(place.y - 20 - km, 4);
  const edgesOf = (days, valueAt) =>
    edgesIn(planted("sst", days, valueAt, BOAT, 0.6), BOAT, 30).edges;

  test("a front that a cloud cuts in two is one row", () => {
    expect(edgesOf(1, (place) => (Math.abs(place.x) < 15 ? NaN : front(place)))).toHaveLength(1);
  });

  test("days that only repeat an earlier sighting are not days held", () => {
    const edges = edgesOf(4, (place, ago) => {
      if (ago < 2) return place.y > -30 ? NaN : 26;
      return ago === 2 ? front(place) : 26;
    });
    expect(edges).toMatchObject([
      { days: 1, startKnown: true, reading: { dataDate: "2026-01-13" } },
    ]);
  });

  test("a hidden day does not end the count", () => {
    const [edge] = edgesOf(4, (place, ago) =>
      ago === 1 && place.y > -30 ? NaN : front(place, -4 * ago),
    );
    expect(edge.days).toBe(4);
    expect(edge.drift.kmPerDay).toBeCloseTo(4, 0);
  });

  test("yesterday's edge is another one if its warm side was the other", () => {
    const edges = edgesOf(2, (place, ago) => (ago ? 53 - front(place) : front(place)));
    expect(edges).toMatchObject([{ days: 1, startKnown: true }]);
  });
});

test("a colour edge alone has a row", () => {
  const open = planted("chl", 2, ({ x }) => 1.5 * 0.25 ** ramp(x - 20, 4), BOAT, 0.5);
  expect(edgesIn(open, BOAT, 30)).toMatchObject({
    edges: [{ variable: "chl", shared: false, days: 2 }],
    blueWater: null,
  });
});

test("each of Panama's coasts gets only its own ocean", () => {
  const panamaCity = { lat: 8.9936, lon: -79.5197 };
  const colon = { lat: 9.3598, lon: -79.9014 };
  const open = {
    ...planted("sst", 1, ({ y }) => 25 + ramp(y + 120, 6) + 2 * ramp(y - 95, 4), panamaCity, 1.4),
    ...planted("chl", 1, ({ y }) => (y > 20 ? 0.1 : 0.8), panamaCity, 1.4),
  };
  const [pacific, caribbean] = [panamaCity, colon].map((port) => edgesIn(open, port, 120));
  expect(pacific.edges.map(({ position }) => position.lat)).toEqual([expect.closeTo(7.9, 1)]);
  expect(pacific.blueWater).toBeNull();
  expect(caribbean.edges.map(({ position }) => position.lat)).toEqual([expect.closeTo(9.85, 1)]);
  expect(caribbean.blueWater.atStart).toBe(true);
});

test("from a port deep in a gulf, courses start at its mouth and cross no land", () => {
  const golfito = { lat: 8.6389, lon: -83.166 };
  const open = planted("sst", 1, ({ x }) => 26 + 1.5 * ramp(x + 75, 4), golfito, 1);
  const { openSea, edges } = edgesIn(open, golfito, 60);
  expect(getDistance(openSea, { lat: 8.37, lon: -83.22 })).toBeLessThan(12_000);
  expect(edges.map(({ position }) => crossesLand(openSea, position))).toEqual([false]);
});

test("no port is shut in by its own islets or sand bar", () => {
  const wellInside = PORTS.slice(0, 60).filter(({ lat }) => lat < 18.4);
  const shutIn = wellInside.filter((port) => {
    const { start, isClear } = finish(reachFrom(port, 100));
    const around = Array.from({ length: 36 }, (_, step) => ({
      x: start.x + 50 * Math.sin((step * Math.PI) / 18),
      y: start.y + 50 * Math.cos((step * Math.PI) / 18),
    }));
    return around.filter(isClear).length < 6;
  });
  expect(shutIn).toEqual([]);
});

test.skipIf(!hasReferenceData)(
  "three real days give distinct edges, most of which held",
  async () => {
    const fields = await Promise.all(
      [3, 2, 1].map((day) =>
        readField(referencePath(`data/scenes/sst-mur-1km-2021010${day}.nc`), { layerId: "sst" }),
      ),
    );
    const { edges } = edgesIn({ "sst-high": daysOf("sst", fields) }, BOAT, 120);
    expect(edges).toHaveLength(5);
    for (const edge of edges) {
      const others = edges.filter((other) => other !== edge).flatMap(({ paths }) => paths);
      const metres = others.map((path) =>
        getDistance(closestPoint(path, edge.position), edge.position),
      );
      expect(Math.min(...metres)).toBeGreaterThan(4000);
    }
    // As the three days' lines show when they are drawn over each other.
    expect(edges.map(({ days }) => days)).toEqual([3, 3, 3, 3, 1]);
    expect(edges.map(({ drift }) => drift && Math.round(drift.towardDeg / 45) * 45)).toEqual([
      315,
      null,
      null,
      null,
      null,
    ]);
  },
);
