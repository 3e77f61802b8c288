import fc from "fast-check";
import { expect, test } from "vitest";
import { windAt, windBands } from "@/ocean/forecast";
import { boundsOf } from "@/ocean/grid/geometry";
import { DEPTH_LEVELS_M } from "@/ocean/grid/lines";
import { openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { contains } from "@/ocean/region";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { depthLinesIn, nearestBreak } from "@/water/lines";
import { cutGrid } from "@server/areas/cut";
import { ingestFile } from "@server/ingest/ingestFile";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { emptyFolder, latestGrid } from "../grids/folder";

const INFO = {
  layerId: "sst",
  variant: "high",
  dataDate: "2026-03-10",
  source: "Made up",
  updateHours: 24,
  simulated: false,
} as const;

let seed = 1;
const noise = () => (seed = (seed * 48271) % 2147483647) / 2147483647;

/** About 6° a side from this corner, with clouds, older cells and wandering breaks. */
function scene(west, north, cellWidth, cellHeight = cellWidth) {
  const [width, height] = [cellWidth, cellHeight].map((cell) => Math.round(6 / cell));
  const cells = { length: width * height };
  const field = {
    geometry: { west, north, cellWidth, cellHeight, width, height },
    bands: [Float32Array.from(cells, () => (noise() < 0.2 ? NaN : 20 + 10 * noise()))],
    ages: Uint8Array.from(cells, () => 4 * noise()),
  };
  const breaks = Array.from({ length: 30 }, (_, index) => {
    let [lon, lat] = [west + 6 * noise(), north - 6 * noise()];
    const wander = (): [number, number] => [(lon += noise() - 0.5), (lat += noise() - 0.5)];
    const points = Array.from({ length: 12 }, wander);
    return { points, strength: 2 as const, step: index / 10, widthKm: 3 };
  });
  return openGrid(encodeGrid(INFO, field, { breaks }));
}

// Whole degrees fall on cells' edges, on their centres, and anywhere.
const SCENES = [scene(-94, 8, 0.05), scene(-94.02, 8.02, 0.04), scene(-93.87, 7.71, 0.0375, 0.061)];

const anyArea = fc
  .tuple(
    ...[
      [-96, -87],
      [0, 9],
      [1, 6],
      [1, 6],
    ].map(([min, max]) => fc.integer({ min, max })),
  )
  .map(([west, south, across, up]) => ({ west, south, east: west + across, north: south + up }));

/** Corners, edges, just inside them, and between. */
function placesIn({ west, south, east, north }) {
  const shares = () => [0, 0.001, noise(), noise(), 0.999, 1];
  return shares().flatMap((x) =>
    shares().map((y) => ({ lon: west + x * (east - west), lat: south + y * (north - south) })),
  );
}

const breakNear = (grid, place) =>
  nearestBreak({ layerId: "sst", grids: [grid], leftOut: [], latestOnly: false }, place, 1);

test("over random boxes, a cut agrees with the whole grid everywhere inside, edges included", () => {
  const compared = { values: 0, breaks: 0 };
  fc.assert(
    fc.property(fc.nat(SCENES.length - 1), anyArea, (index, area) => {
      const whole = SCENES[index];
      const cut = openGrid(cutGrid(whole, area));
      expect(cut.info).toEqual(whole.info);
      for (const place of placesIn(area)) {
        const sample = sampleGrid(whole, place);
        compared.values += Number(sample !== null);
        expect(sampleGrid(cut, place)).toEqual(
          sample && { ...sample, value: expect.closeTo(sample.value, 6) },
        );

        const { position, distanceKm } = breakNear(whole, place);
        if (!contains(area, position)) continue;
        compared.breaks++;
        expect(breakNear(cut, place).distanceKm).toBeCloseTo(distanceKm, 2);
      }
    }),
    { numRuns: 150 },
  );
  expect(Math.min(compared.values, compared.breaks)).toBeGreaterThan(300);
});

test("a cut reaches no more than a cell and a half beyond its area", () => {
  const area = { west: -92, south: 4, east: -90, north: 5 };
  for (const whole of SCENES) {
    const bounds = boundsOf(openGrid(cutGrid(whole, area)).geometry);
    for (const side in area)
      expect(Math.abs(bounds[side] - area[side])).toBeLessThan(1.501 * whole.geometry.cellHeight);
  }
});

test("a forecast's cut keeps every step", () => {
  const geometry = {
    west: -94.125,
    north: 8.125,
    cellWidth: 0.25,
    cellHeight: 0.25,
    width: 24,
    height: 24,
  };
  const plane = () => Float32Array.from({ length: 24 * 24 }, () => 20 * noise());
  const steps = [1, 2, 3].map((hour) => Date.UTC(2026, 2, 10, 3 * hour));
  const whole = openGrid(
    encodeGrid(
      { ...INFO, layerId: "wind", variant: "standard", forecast: { runAt: steps[0], steps } },
      steps.map(() => ({ geometry, bands: windBands({ u: plane(), v: plane(), gust: plane() }) })),
    ),
  );
  const area = { west: -92, south: 4, east: -90, north: 5 };
  const cut = openGrid(cutGrid(whole, area));
  for (const time of steps)
    for (const place of placesIn(area))
      expect(windAt(cut, place, time).speed).toBeCloseTo(windAt(whole, place, time).speed, 6);
});

test.runIf(hasReferenceData)(
  "a real relief's cut has lines at round depths, where the bottom is that deep",
  async () => {
    const [data, series] = [emptyFolder(), { layerId: "bathy", variant: "standard" } as const];
    await ingestFile(data, referencePath("data/relief/srtm30plus-30s.nc"), series);
    const area = { west: -87, south: 7, east: -82, north: 11 };
    const cut = openGrid(cutGrid(latestGrid(data, series), area));
    const water = { ...series, grids: [cut], leftOut: [], latestOnly: false };
    for (const depthM of Object.values(DEPTH_LEVELS_M).flat()) {
      const misses = finish(depthLinesIn(water, area, [depthM]))
        .flatMap(({ points }) =>
          points.flatMap(([lon, lat]) => sampleGrid(cut, { lat, lon }) ?? []),
        )
        .map(({ value }) => Math.abs(value / depthM - 1))
        .sort((a, b) => a - b);
      expect(misses.length).toBeGreaterThan(100);
      expect(misses[misses.length >> 1]).toBeLessThan(0.05);
    }
  },
);
