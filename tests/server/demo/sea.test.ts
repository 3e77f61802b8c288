import { beforeAll, describe, expect, test } from "vitest";
import { columnAt, rowAt } from "@/ocean/grid/geometry";
import { isForecast, LAYERS } from "@/ocean/layers";
import { loadClimate } from "@server/demo/climate";
import { simulateDay } from "@server/demo/fields";
import { WHOLE_DEMO } from "@server/demo/plan";
import { seaShareOf } from "@server/grids/seaShare";
import { findLines } from "@server/lines/findLines";

const climate = await loadClimate();

function at({ geometry, bands }, lat, lon, band = 0) {
  return bands[band][
    Math.floor(rowAt(geometry, lat)) * geometry.width + Math.floor(columnAt(geometry, lon))
  ];
}

function around(field, lat, lon) {
  const offsets = Array.from({ length: 21 }, (_, i) => (i - 10) / 10);
  const values = offsets.flatMap((north) =>
    offsets.map((east) => at(field, lat + north, lon + east)),
  );
  const sorted = values.filter(Number.isFinite).sort((a, b) => a - b);
  return { least: sorted[0], usual: sorted[sorted.length >> 1] };
}

describe.each(["2027-01-20", "2031-07-25"])("the sea of %s", (date) => {
  const fields: Record<string, any> = {};
  beforeAll(() => {
    const observe = simulateDay(climate, date);
    for (const { layerId, variant } of WHOLE_DEMO) {
      if (isForecast(layerId)) continue;
      fields[variant === "high" ? `${layerId}High` : layerId] = {
        layerId,
        ...observe(layerId, variant),
      };
    }
  });

  test("has possible values, at 9.5°N 85°W too, and none ashore", () => {
    for (const field of Object.values(fields)) {
      const { min, max } = LAYERS[field.layerId].possible;
      expect(field.bands.some((band) => band.some((value) => value < min || value > max))).toBe(
        false,
      );
      expect(at(field, 9.5, -85)).not.toBeNaN();
      expect(at(field, 9.93, -84.08)).toBeNaN();
    }
  });

  test("has clouds only in its sharp layers", () => {
    for (const field of [fields.sst, fields.chl]) expect(seaShareOf(field)).toBeGreaterThan(0.99);
    for (const field of [fields.sstHigh, fields.chlHigh]) {
      expect(seaShareOf(field)).toSatisfy((share) => share > 0.5 && share < 0.9);
    }
  });

  test("is cold under the three wind jets, and green inshore", () => {
    const warmPool = around(fields.sst, 12.5, -91).usual;
    for (const [lat, lon] of [
      [15.3, -94.8],
      [10.7, -86.7],
      [7.8, -79.5],
    ]) {
      expect(around(fields.sst, lat, lon).least).toBeLessThan(warmPool - 1.5);
    }
    expect(at(fields.chl, 9.9, -84.8)).toBeGreaterThan(3 * around(fields.chl, 6, -85).usual);
  });

  test("has clear breaks of both kinds off Costa Rica", () => {
    const isNear = ([lon, lat]) => Math.hypot(lon + 85, lat - 9.3) < 0.7;
    for (const field of [fields.sstHigh, fields.chlHigh]) {
      const { breaks } = findLines(field.layerId, field);
      expect(breaks.some(({ points, strength }) => strength > 1 && points.some(isNear))).toBe(true);
    }
  });

  test("flows north where the sea rises to the east", () => {
    const slopes = Array.from({ length: 40 }, (_, i) => -94.875 + i / 4)
      .map((lon) => ({
        lon,
        rise: at(fields.sla, 4.125, lon + 0.25) - at(fields.sla, 4.125, lon - 0.25),
      }))
      .filter(({ rise }) => Math.abs(rise) > 0.03);
    expect(slopes.length).toBeGreaterThan(5);
    for (const { lon, rise } of slopes)
      expect(at(fields.currents, 4.125, lon, 1) * rise).toBeGreaterThan(0);
  });
});

test("a date always gives the same sea, and the next day's follows on from it", () => {
  const sstOn = (date) => simulateDay(climate, date)("sst", "standard").bands[0];
  const first = sstOn("2027-03-01");
  const meanChange = (date) =>
    sstOn(date).reduce((sum, value, i) => sum + (Math.abs(value - first[i]) || 0), 0) /
    first.length;
  expect(meanChange("2027-03-01")).toBe(0);
  expect(meanChange("2027-03-02")).toSatisfy(
    (change) => change > 0 && change < meanChange("2027-04-01") / 2,
  );
});

test("a week's fronts drift: most are near yesterday's, and fewer near those of six days before", () => {
  const frontsOn = (date) =>
    findLines("sst", simulateDay(climate, date)("sst", "standard"))
      .breaks.filter(({ strength }) => strength > 1)
      .flatMap(({ points }) => points);
  const today = frontsOn("2027-03-07");
  const shareNear = (others) =>
    today.filter(([x, y]) =>
      others.some(([lon, lat]) => Math.abs(lon - x) + Math.abs(lat - y) < 0.15),
    ).length / today.length;
  const [day, week] = ["2027-03-06", "2027-03-01"].map((date) => shareNear(frontsOn(date)));
  expect(day).toBeGreaterThan(0.5);
  expect(week).toBeLessThan(0.8 * day);
});
