import { getDistance } from "geolib";
import { describe, expect, it } from "vitest";
import { alertInput } from "@server/content/inputs/alert";
import { AREA_LIMITS, PROBLEMS } from "@server/content/inputs/problems";
import { DRAFTS, NICOYA_AREA, NICOYA_RING } from "@tests/support/drafts";

const polygon = (ring) => ({ type: "Polygon", coordinates: [ring] });
const feature = (geometry) => ({ type: "Feature", properties: { name: "<b>" }, geometry });
const collection = (...geometries) => ({
  type: "FeatureCollection",
  features: geometries.map(feature),
});
const point = { type: "Point", coordinates: [-85, 9.5] };

const check = (fields) => alertInput.safeParse({ ...DRAFTS.alerts, ...fields });
const checkArea = (area) =>
  check({ areaGeoJson: typeof area === "string" ? area : JSON.stringify(area) });
const faults = ({ error }) =>
  Object.fromEntries(error.issues.map(({ path, message }) => [path.join("."), message]));

function roundRing(corners) {
  const angles = Array.from({ length: corners }, (_, i) => (2 * Math.PI * i) / (corners - 1));
  return angles.map((angle) => [-86 + Math.cos(angle), 8 + Math.sin(angle)]);
}

describe("an alert's area", () => {
  it.each([
    ["a geometry", NICOYA_AREA],
    ["a Feature", feature(NICOYA_AREA)],
    ["a FeatureCollection", collection(NICOYA_AREA)],
    ["a collection with a label and an empty feature", collection(point, null, NICOYA_AREA)],
    ["a GeometryCollection", { type: "GeometryCollection", geometries: [NICOYA_AREA] }],
    ["a MultiPolygon of one", { type: "MultiPolygon", coordinates: [[NICOYA_RING]] }],
    ["a clockwise ring", polygon(NICOYA_RING.toReversed())],
    ["heights", polygon(NICOYA_RING.map((position) => [...position, 12]))],
    ["an unclosed ring", polygon(NICOYA_RING.slice(0, -1))],
    ["a Windows file", `\uFEFF${JSON.stringify(NICOYA_AREA, null, 2).replaceAll("\n", "\r\n")}`],
  ])("reads %s as the same polygon", (_, area) => {
    expect(JSON.parse(checkArea(area).data.areaGeoJson)).toEqual(NICOYA_AREA);
  });

  it("keeps every polygon, and winds holes against their outline", () => {
    const outline = roundRing(5).map(([lon, lat]) => [(lon + 86) * 3 - 85, (lat - 8) * 3 + 10]);
    const holed = { type: "Polygon", coordinates: [outline, NICOYA_RING] };
    const area = JSON.parse(checkArea(collection(NICOYA_AREA, holed)).data.areaGeoJson);
    expect(area.type).toBe("MultiPolygon");
    expect(area.coordinates[0]).toEqual([NICOYA_RING]);
    expect(area.coordinates[1][1]).toEqual(NICOYA_RING.toReversed());
  });

  it("accepts a storm that reaches past the region", () => {
    const ring = NICOYA_RING.map(([lon, lat]) => [lon === -84.6 ? -70 : lon, lat]);
    expect(checkArea(polygon(ring)).success).toBe(true);
  });

  it.each([
    ["swapped", polygon(NICOYA_RING.map(([lon, lat]) => [lat, lon]))],
    ["outsideRegion", polygon(NICOYA_RING.map(([lon, lat]) => [lon, lat + 15]))],
    ["outsideRegion", polygon(NICOYA_RING.map(([lon, lat]) => [-lon, lat]))],
    ["outsideRegion", polygon(NICOYA_RING.with(2, [84.6, 10.1]))],
    ["notDegrees", polygon(NICOYA_RING.map(([lon, lat]) => [lon * 1e5, lat * 1e5]))],
    ["flatRing", polygon(NICOYA_RING.slice(0, 2))],
    ["flatRing", polygon([])],
    ["noPolygon", point],
    ["notGeoJson", JSON.stringify(NICOYA_AREA).slice(0, -3)],
    ["notGeoJson", "null"],
    ["notGeoJson", polygon(NICOYA_RING.map((position) => position.map(String)))],
    ["notGeoJson", "[".repeat(100_000) + "]".repeat(100_000)],
  ])("names the fault: %s (%#)", (problem, area) => {
    expect(faults(checkArea(area))).toEqual({ areaGeoJson: PROBLEMS[problem] });
  });

  it("drops slivers, as parts and as holes, and keeps the rest", () => {
    const sliver = [
      [-85, 9.8],
      [-84.9999999, 9.8000002],
      [-84.999, 9.801],
    ];
    const area = { type: "MultiPolygon", coordinates: [[sliver], [NICOYA_RING, sliver], [[]]] };
    expect(JSON.parse(checkArea(area).data.areaGeoJson)).toEqual(NICOYA_AREA);
  });

  it("simplifies an outline of too many corners, and keeps an islet beside it", () => {
    const islet = roundRing(9).map(([lon, lat]) => [(lon + 86) / 1e4 - 88, (lat - 8) / 1e4 + 8]);
    const { data } = checkArea(collection(polygon(roundRing(6_000)), polygon(islet)));
    const [[outline], [kept]] = JSON.parse(data.areaGeoJson).coordinates;
    expect(outline.length).toBeGreaterThan(500);
    expect(outline.length + kept.length).toBeLessThanOrEqual(AREA_LIMITS.positions);
    expect(check(data).data).toEqual(data);
  });

  it.each(["urn:ogc:def:crs:EPSG::5367", "EPSG:8908"])("reads metres in %s", (name) => {
    const crs = { type: "name", properties: { name } };
    const fromOrigin = [
      [500_000, 0],
      [600_000, 0],
      [500_000, 100_000],
    ];
    const read = (area) => JSON.parse(checkArea({ ...area, crs }).data.areaGeoJson);
    expect(read(polygon(fromOrigin)).coordinates[0].slice(0, 2)).toEqual([
      [-84, 0],
      [expect.closeTo(-83.1016, 3), 0],
    ]);
    expect(read(NICOYA_AREA)).toEqual(NICOYA_AREA);
  });

  it("limits corners, nesting and length", () => {
    const nested = (levels) =>
      '{"type":"GeometryCollection","geometries":['.repeat(levels - 1) +
      JSON.stringify(NICOYA_AREA) +
      "]}".repeat(levels - 1);
    const { positions, nesting, characters } = AREA_LIMITS;
    const fault = (area) => faults(checkArea(area)).areaGeoJson;

    expect(checkArea(polygon(roundRing(positions))).success).toBe(true);
    const spiky = roundRing(positions + 501).map(([lon, lat], i) =>
      i % 2 ? [(lon - 86) / 2, (lat + 8) / 2] : [lon, lat],
    );
    expect(fault(polygon(spiky))).toBe(PROBLEMS.tooManyPositions);
    expect(checkArea(nested(nesting)).success).toBe(true);
    expect(fault(nested(nesting + 1))).toBe(PROBLEMS.nestedTooDeep);
    expect(fault(nested(5_000))).toBe(PROBLEMS.nestedTooDeep);
    expect(fault({ ...NICOYA_AREA, name: "x".repeat(characters) })).toContain(String(characters));
  });

  it("outlines a circle at its radius, and takes its own output back", () => {
    const areaCircle = { centre: { lat: 9.75, lon: -84.8 }, radiusKm: 25 };
    const { data } = check({ areaCircle });
    for (const [lon, lat] of JSON.parse(data.areaGeoJson).coordinates[0]) {
      expect(getDistance(areaCircle.centre, { lat, lon }) / 1000).toBeCloseTo(25, 1);
    }
    expect(check(data).data).toEqual(data);
  });

  it.each([
    [{ lat: -84.8, lon: 9.75 }, { "areaCircle.centre": PROBLEMS.swappedCentre }],
    [{ lat: 9.75, lon: 84.8 }, { "areaCircle.centre": PROBLEMS.outsideRegion }],
    [{ lat: 22, lon: -85 }, { "areaCircle.centre": PROBLEMS.outsideRegion }],
  ])("refuses the centre %o", (centre, expected) => {
    expect(faults(check({ areaCircle: { centre, radiusKm: 5 } }))).toEqual(expected);
  });

  it("refuses a circle together with another outline", () => {
    const areaCircle = { centre: { lat: 9.75, lon: -84.8 }, radiusKm: 25 };
    const both = check({ areaCircle, areaGeoJson: JSON.stringify(NICOYA_AREA) });
    expect(faults(both)).toEqual({ areaGeoJson: PROBLEMS.twoAreas });
  });
});

describe("an alert's period", () => {
  it("compares instants, not their spelling", () => {
    expect(check({ validTo: "2027-01-07T07:00:00-06:00" }).success).toBe(true);
  });

  it("reports an end before the start along with other faults", () => {
    const found = faults(check({ type: "storm", validTo: "2027-01-07T11:00:00Z" }));
    expect(found).toEqual({ type: expect.any(String), validTo: PROBLEMS.endBeforeStart });
  });

  it("will not guess a zone", () => {
    const found = faults(check({ validFrom: "2027-01-07T06:00:00" }));
    expect(found).toEqual({ validFrom: PROBLEMS.dateTime });
  });
});
