import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { HOUR_MS, isStale } from "@/ocean/calendar";
import { wavesAt, windAt } from "@/ocean/forecast";
import { openStored } from "@server/grids/files";
import { withdrawDay } from "@server/grids/publish";
import { currentGrids } from "@server/grids/published";
import { ingestFile, type IngestOptions } from "@server/ingest/ingestFile";
import { readForecast } from "@server/ingest/readForecast";
import { saveFile, type Attributes, type MadeFile } from "@tests/support/netcdf";
import { emptyFolder, listed } from "../grids/folder";
import { axis, gridded, ingestAlone, steps } from "./madeUp";

const NOW = Date.parse("2026-01-20T12:00Z");
const SINCE_NOW = "Hour since 2026-01-20T12:00:00Z";
const lat = axis([4, 3, 2], "degrees_north");
const lon = axis([269, 270, 271], "degrees_east");

const on = (hours: number[]) => ({ time: axis(hours, SINCE_NOW), lat, lon });
const part = (units: string, value, attributes?: Attributes) => ({
  value: typeof value === "number" ? () => value : value,
  attributes: { units, ...attributes },
});
const wind = (u, v, axes: object = on([0, 3])) =>
  gridded({ u10: part("m/s", u), v10: part("m/s", v) }, axes as never);
const merged = (a: MadeFile, b: MadeFile): MadeFile => ({
  dimensions: { ...a.dimensions, ...b.dimensions },
  variables: { ...a.variables, ...b.variables },
});
function ranAt(file: MadeFile, hours: number | number[], name = "reftime") {
  const dimensions = Array.isArray(hours) ? ["time"] : [];
  const values = Float64Array.from([hours].flat());
  return merged(
    {
      dimensions: {},
      variables: { [name]: { dimensions, values, attributes: { units: SINCE_NOW } } },
    },
    file,
  );
}

async function ingest(file: MadeFile, given: Partial<IngestOptions> = {}, data = emptyFolder()) {
  const options: IngestOptions = { layerId: "wind", ...given };
  const { outcome } = await ingestFile(data, saveFile(file), options);
  const [run] = currentGrids(data, options);
  const at = (hours = 0, east = -90, north = 3) =>
    (options.layerId === "wind" ? windAt : wavesAt)(
      openStored(data, run),
      { lat: north, lon: east },
      NOW + hours * HOUR_MS,
    );
  return {
    outcome,
    data,
    run,
    at,
    hours: run?.forecast.steps.map((step) => (step - NOW) / HOUR_MS),
  };
}
const ingestWaves = (fields) =>
  ingest(gridded({ Thgt: part("meters", 2), ...fields }, on([0, 3])), { layerId: "waves" });
const near = (value: number) => expect.closeTo(value, 1);
const degreesBetween = (a: number, b: number) => Math.abs(((a - b + 540) % 360) - 180);

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"], now: NOW }));
afterEach(() => vi.useRealTimers());

describe("directions", () => {
  test.each([
    [0, -5, 0],
    [-5, 0, 90],
    [0, 5, 180],
    [5, 0, 270],
  ])("a wind of u %d and v %d comes from %d°", async (u, v, fromDeg) => {
    expect((await ingest(wind(u, v))).at()).toEqual({
      speed: 5,
      gust: null,
      fromDeg: near(fromDeg),
    });
  });

  test.each<[string, string, number, Attributes]>([
    ["Tdir", "degrees", 60, {}],
    ["Primary_wave_direction_surface", "degree_true", 60, {}],
    ["mwd", "Degree true", 60, { long_name: "Mean direction, relative to true north" }],
    ["dir", "rad", Math.PI / 3, {}],
    ["heading", "degree", 240, { standard_name: "sea_surface_wave_to_direction" }],
    ["dir", "deg", -120, { long_name: "Direction towards which waves travel" }],
  ])("waves with %s in %s of %d %o come from 60°", async (name, units, value, attributes) => {
    const { at } = await ingestWaves({ [name]: part(units, value, attributes) });
    expect(degreesBetween(at().fromDeg, 60)).toBeLessThan(2);
  });

  test("midway between 350° and 10°, in place or in time, is north", async () => {
    const { at } = await ingestWaves({
      Tdir: part("degrees", (cell) => (cell.lon === 270 && cell.time === 0 ? 350 : 10)),
    });
    for (const { fromDeg } of [at(0, -89.5), at(1.5)])
      expect(degreesBetween(fromDeg ?? NaN, 0)).toBeLessThan(1);
    const veering = await ingest(wind((cell) => (cell.time === 0 ? 1 : -1), -6));
    expect(veering.at(1.5)).toMatchObject({ fromDeg: near(0) });
  });
});

test("a narrow gap wind keeps its place and its strength, with the north row first", async () => {
  const { at } = await ingest(wind(0, (cell) => (cell.lat === 4 ? -24.6 : -3)));
  expect([at(0, -90, 4), at(0, -90, 2)]).toMatchObject([{ speed: 24.6 }, { speed: 3 }]);
});

test("a gulf with no wave cell has no data, never a calm", async () => {
  const { at } = await ingestWaves({ Thgt: part("m", (cell) => (cell.lon === 271 ? NaN : 2)) });
  expect([at(0, -89.6), at(0, -89.2)]).toEqual([{ height: 2, period: null, fromDeg: null }, null]);
});

test.each([
  ["knots", 19.44],
  ["kt", 19.44],
  ["km h-1", 36],
  ["km/hr", 36],
  ["mph", 22.37],
  ["cm s**-1", 1000],
])("a wind in %s of %d is 10 m/s", async (units, value) => {
  const file = gridded({ ugrd10m: part(units, value), vgrd10m: part(units, 0) }, on([0]));
  expect((await ingest(file)).at()).toMatchObject({ speed: 10 });
});

test("waves in feet, and a wild period or direction that is only unknown", async () => {
  const wild = (value: number) => (cell) => (cell.time === 0 ? value : -999);
  const { at } = await ingestWaves({
    Thgt: part("ft", 10.5),
    Tper: part("second", wild(14)),
    Tdir: part("degrees", wild(270)),
  });
  expect([at(0), at(3)]).toEqual([
    { height: 3.2, period: near(14), fromDeg: near(270) },
    { height: 3.2, period: null, fromDeg: null },
  ]);
});

test("gusts on a time axis of their own are matched by the hour, beside the wind at 10 m", async () => {
  const heights = { time: axis([0, 3, 6], SINCE_NOW), height: axis([100, 10, 2], "m"), lat, lon };
  const gusts = gridded(
    { Wind_speed_gust_surface: part("m/s", (cell) => cell.time1) },
    { time1: axis([15, 18, 21], "Hour since 2026-01-20T00:00:00Z"), lat, lon },
  );
  const { at } = await ingest(
    merged(
      wind((cell) => cell.height, 0, heights),
      gusts,
    ),
  );
  expect([at(0), at(3), at(6)]).toMatchObject([
    { speed: 10, gust: null },
    { gust: 15 },
    { gust: 18 },
  ]);
});

test("--variable names the parts in order, and may leave out the optional ones", async () => {
  const file = gridded({ a: part("m/s", 3), b: part("m/s", 4), c: part("m/s", 9) }, on([0]));
  expect((await ingest(file, { variables: ["a", "b", "c"] })).at()).toMatchObject({
    speed: 5,
    gust: 9,
  });
  expect((await ingest(file, { variables: ["a", "b"] })).at()).toMatchObject({ gust: null });
  await expect(ingest(file, { variables: ["a"] })).rejects.toThrow("two or three variables");
  await expect(ingest(file)).rejects.toThrow("--variable are a, b, c");
});

test.each([
  ["at 100 m", wind(5, 0, { ...on([0]), height: axis([100], "m") })],
  ['levels in "hPa"', wind(5, 0, { ...on([0]), level: axis([850], "hPa", { positive: "down" }) })],
  ["no time axis", wind(5, 0, { lat, lon })],
  ["every cell is missing", wind(NaN, 0)],
])("refused: %s", async (message, file) => {
  await expect(ingest(file)).rejects.toThrow(message);
});

test.each([
  ["hourly steps are thinned, from six hours ago", steps(-12, 1, 19), [-6, -3, 0, 3, 6]],
  ["wider steps are all kept", [0, 3, 6, 12, 18], [0, 3, 6, 12, 18]],
  ["seven days are the most", steps(0, 24, 16), steps(0, 24, 8)],
  ["a run that is all past starts at its first step", [-42, -48, -45], [-48, -45, -42]],
])("%s", async (_name, given, published) => {
  const { hours, at } = await ingest(wind(5, 0, on(given)));
  expect(hours).toEqual(published);
  expect(at(published.at(-1) + 0.01)).toBeNull();
});

test("a forecast past the limit is refused from its axes alone", () => {
  const line = (name: string, values: number[], units: string, dimensions = [name]) => ({
    name,
    dimensions,
    shape: dimensions.map(() => values.length),
    attributes: new Map([["units", units]]),
    read: () => Float64Array.from(values),
  });
  const variables = [
    line("time", steps(0, 3, 40), SINCE_NOW),
    line("lat", steps(0, 0.01, 1000), "degrees_north"),
    line("lon", steps(-95, 0.01, 1000), "degrees_east"),
    line("hs", [], "m", ["time", "lat", "lon"]),
  ];
  const dataset = { variables, attributes: new Map(), close() {} };
  expect(() => readForecast(dataset, "waves")).toThrow(/too large.*20 million/);
});

describe("runs", () => {
  const run = (hours: number, speed: number, times: number[]) =>
    ranAt(wind(speed, 0, on(times)), hours);

  test("a newer run replaces the older whole, and an older one changes nothing", async () => {
    const { data } = await ingest(run(-18, 5, [0, 3, 6]));
    await ingest(run(-12, 6, [0, 3, 6]), {}, data);
    const { at } = await ingest(run(-6, 7, [0, 3]), {}, data);
    expect([at(0), at(6)]).toMatchObject([{ speed: 7 }, null]);
    const late = await ingest(run(-12, 6, [0, 3, 6]), {}, data);
    expect([late.outcome, late.at()]).toMatchObject(["outdated", { speed: 7 }]);
    expect((await ingest(run(-6, 7, [0, 3]), {}, data)).outcome).toBe("unchanged");
    expect(currentGrids(data)).toHaveLength(1);
  });

  test("the run is the newest reftime, else the first step, and never in the future", async () => {
    const runOf = async (file: MadeFile) =>
      ((await ingest(file)).run.forecast.runAt - NOW) / HOUR_MS;
    expect(await runOf(ranAt(wind(5, 0), [-12, -6]))).toBe(-6);
    expect(await runOf(wind(5, 0, on([-12, 0, 12])))).toBe(-12);
    expect(await runOf(wind(5, 0, on([30, 33])))).toBe(0);
  });

  test("a feed does not bring a withdrawn run back, but does bring the next", async () => {
    const first = await ingest(run(-12, 5, [0, 3]));
    withdrawDay(first.data, first.run);
    const fed = async (file: MadeFile) =>
      (await ingest(file, { fromFeed: true }, first.data)).outcome;
    expect([await fed(run(-12, 5, [3, 6])), await fed(run(-6, 7, [0, 3]))]).toEqual([
      "withdrawn",
      "published",
    ]);
  });

  test("a model that has stopped is stale by its run, though it has a step for now", async () => {
    expect(isStale((await ingest(run(-30, 5, [0, 3]))).run, NOW)).toBe(true);

    const flow = gridded({ water_u: part("m/s", 0.3), water_v: part("m/s", 0.4) }, on([0]));
    const staleness = [];
    for (const hours of [-6, -47, -49, -140]) {
      const { data } = await ingestAlone(ranAt(flow, [hours], "time_run"), { layerId: "currents" });
      const [grid] = listed(data, "currents").grids;
      expect(grid.dataDate).toBe("2026-01-20");
      staleness.push(isStale(grid, NOW));
    }
    expect(staleness).toEqual([false, false, true, true]);
  });
});

test("a wholly blank run is skipped from a feed, and refused by hand", async () => {
  const { data, run } = await ingest(ranAt(wind(5, 0), -6));
  expect(await ingest(wind(NaN, NaN), { fromFeed: true }, data)).toMatchObject({
    outcome: "blank",
    run,
  });
  await expect(ingest(wind(NaN, NaN), {}, data)).rejects.toThrow("no valid data");
});
