import { expect, it } from "vitest";
import { placeLabels } from "@/map/labels";
import { depthLevelsAt, earlierBreaksIn } from "@/map/lines";
import { visibleBounds } from "@/map/projection";
import { decodeField, openGrid } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { contains } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { depthLinesIn } from "@/water/lines";
import { readWater, waterOf } from "@/water/water";
import { cutGrid } from "@server/areas/cut";
import { readField } from "@server/ingest/readFields";
import { findLines } from "@server/lines/findLines";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { readFileSync } from "node:fs";

const INFO = { variant: "standard", source: "Test", updateHours: 0, simulated: false };

function viewOf(camera) {
  const viewpoint = { camera, screen: { width: 360, height: 640 } };
  return { ...viewpoint, bounds: visibleBounds(viewpoint) };
}

it.skipIf(!hasReferenceData)(
  "draws round depths from a fine relief, more as the zoom grows, and the built-in lines beyond it",
  async () => {
    const field = await readField(referencePath("data/relief/srtm30plus-30s.nc"), {
      layerId: "bathy",
    });
    const info = { ...INFO, layerId: "bathy", dataDate: null };
    const area = { west: -87, south: 7, east: -82, north: 11 };
    const cut = decodeField(openGrid(cutGrid(openGrid(encodeGrid(info, field)), area)));
    const fine = encodeGrid(info, cut, findLines("bathy", cut));
    const bathy = [fine, readFileSync("assets/relief.grid")].map(openGrid);
    const water = waterOf({ bathy }, "bathy");
    const offQuepos = { west: -84.9, south: 8.5, east: -83.9, north: 9.5 };
    const linesAt = (zoom, unit, bounds = offQuepos) =>
      finish(depthLinesIn(water, bounds, depthLevelsAt(zoom, unit)));
    const depths = (lines, per = 1) =>
      [...new Set(lines.map(({ depthM }) => Math.round(depthM / per)))].sort((a, b) => a - b);

    expect(depths(linesAt(6, "metres"))).toEqual([200, 2000]);
    expect(depths(linesAt(9, "metres"))).toEqual([20, 50, 100, 200, 500, 1000, 2000]);
    expect(depths(linesAt(9, "feet"), 0.3048)).toEqual([60, 120, 300, 600, 1200, 3000, 6000]);
    expect(
      depths(linesAt(9, "metres", { west: -92, south: 12, east: -90, north: 14 }), 1.8288),
    ).toEqual([100, 1000]);

    const errors = linesAt(9, "metres").flatMap(({ points, depthM }) =>
      points
        .map(([lon, lat]) => ({ lat, lon }))
        .filter((position) => contains(offQuepos, position))
        .map((position) => Math.abs(readWater(water, position)?.value / depthM - 1)),
    );
    expect(errors.filter((error) => error < 0.1).length / errors.length).toBeGreaterThan(0.95);
  },
);

it("gives the breaks of the three days before the one shown", () => {
  const geometry = { west: -93, north: 6, cellWidth: 0.1, cellHeight: 0.1, width: 20, height: 20 };
  const sst = [20, 19, 18, 16, 15].map((date) => {
    const points = [4.6, 5.4].map((lat) => [-92 + (date - 18) / 10, lat]);
    const info = { ...INFO, layerId: "sst", dataDate: `2026-01-${date}` };
    const breaks = [{ points, strength: 2, step: 1, widthKm: 5 }];
    return openGrid(encodeGrid(info, { geometry, bands: [new Float32Array(400)] }, { breaks }));
  });
  const water = waterOf({ sst }, "sst", { day: "2026-01-19" });
  const lines = finish(earlierBreaksIn({ sst }, water, viewOf({ lat: 5, lon: -92, zoom: 7 }), 2));
  expect(lines.map(({ daysAgo, points }) => [daysAgo, points[0][0]])).toEqual([
    [1, -92],
    [3, -92.2],
  ]);
});

it("moves a point's name to its other side for the selection or a control", () => {
  const view = viewOf({ lat: 5, lon: -92, zoom: 8 });
  const at = (lon, name?) => ({
    geometry: { type: "Point", coordinates: [lon, 5] },
    properties: { name },
  });
  const sides = (marks, controls) => {
    const features = { boat: [], area: [], rings: [], depth: [], points: [at(-92, "Bajo")], marks };
    return finish(placeLabels(view, features, String, controls)).map(({ side }) => side);
  };
  const control = { left: 100, top: 300, right: 150, bottom: 340 };
  expect([sides([at(-92)], []), sides([at(-91.9)], []), sides([at(-91.9)], [control])]).toEqual([
    ["right"],
    ["left"],
    [],
  ]);
});
