import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { timeDecoder } from "@server/ingest/cf/time";
import { listed } from "../grids/folder";
import { axis, gridded, ingestAlone, lat, lon, sst, steps } from "./madeUp";

const dayOfMonth = { ...sst, value: (at: Record<string, number>) => at.time };
const january = (days: number[]) => ({ time: axis(days, "days since 2025-12-31"), lat, lon });

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["Date"], now: Date.parse("2026-01-20T13:00Z") });
  vi.stubEnv("TZ", "America/Costa_Rica");
});
afterEach(() => vi.useRealTimers().unstubAllEnvs());

test.each([
  [82_800, "seconds since 1981-01-01 00:00:00", "", "1981-01-01T23:00Z"],
  [12, "hours since 2026-08-10 12:00:00.000 UTC", "", "2026-08-11T00:00Z"],
  [1e12, "milliseconds since 1970-01-01T00:00:00Z", "", "2001-09-09T01:46:40Z"],
  [90, "Minutes since 2026-1-5 0:0:0", "Gregorian", "2026-01-05T01:30Z"],
  [0, "s since 2026-01-15 20:00:00 -6:00", "", "2026-01-16T02:00Z"],
  [0, "d since 2026-01-15T02:00:00+0530", "", "2026-01-14T20:30Z"],
  [0, "sec since 2026-01-15 00:00:00 0:00", "", "2026-01-15T00:00Z"],
  [0.9999999, "days since 2026-01-14", "", "2026-01-15T00:00Z"],
  [17_067_072, "hours since 1-1-1 00:00:0.0", "standard", "1948-01-01T00:00Z"],
  [719_162, "days since 0001-01-01", "proleptic_gregorian", "1970-01-01T00:00Z"],
  [26 * 365 + 59.5, "days since 2000-01-01", "noleap", "2026-03-01T12:00Z"],
  [-1, "days since 2024-03-01", "365_day", "2024-02-28T00:00Z"],
  [26 * 360 + 60, "days since 2000-01-01", "360_day", "2026-03-01T00:00Z"],
  [2 * 366, "days since 2024-01-01", "all_leap", "2026-01-01T00:00Z"],
  [1461 + 60, "days since 2020-01-01", "julian", "2024-03-01T00:00Z"],
])("field report 5: %d %s %s is %s", (value, units, calendar, instant) => {
  expect(new Date(timeDecoder(units, calendar)!(value))).toEqual(new Date(instant));
});

test("field report 5: of a forecast, the step nearest now is taken", async () => {
  const { at } = await ingestAlone(gridded({ sst: dayOfMonth }, january(steps(20, 0.25, 30))));
  expect(at()).toMatchObject({ dataDate: "2026-01-20", value: 20.5 });
});

test("a file of many days, in any order, also publishes the six days before", async () => {
  const file = gridded({ sst: dayOfMonth }, january([12, 19, 15, 13, 18, 25]));
  const { data, at } = await ingestAlone(file);
  expect(at()).toMatchObject({ dataDate: "2026-01-19", value: 19 });
  const history = listed(data).history?.map(({ dataDate }) => dataDate);
  expect(history).toEqual(["2026-01-18", "2026-01-15", "2026-01-13"]);
});

test("a wholly clouded day does not hold back the rest of its file", async () => {
  const cloudy = { ...sst, value: (at: Record<string, number>) => (at.time === 19 ? NaN : 25) };
  const { dataDate } = await ingestAlone(gridded({ sst: cloudy }, january([18, 19])));
  expect(dataDate).toBe("2026-01-18");
});

test("a date up to a day ahead is taken, and a later one refused", async () => {
  expect((await ingestAlone(gridded({ sst }, january([21.5])))).dataDate).toBe("2026-01-21");
  await expect(ingestAlone(gridded({ sst }, january([22])))).rejects.toThrow(/2026-01-22.*future/);
  const undated = gridded({ sst }, { lat, lon });
  await expect(ingestAlone(undated, { date: "2027-01-20" })).rejects.toThrow("future");
});

test("the date is the time coordinate, else time_coverage_start, else --date, never today", async () => {
  const file = gridded({ sst }, { lat, lon });
  const dateOf = async () => (await ingestAlone(file, { date: "2026-01-03" })).dataDate;
  await expect(ingestAlone(file)).rejects.toThrow(/no date.*--date/);
  expect(await dateOf()).toBe("2026-01-03");

  for (const start of [
    "2026-01-02T21:00:00.000Z",
    "20260102T210000Z",
    "2026-01-02 21:00",
    "20260102",
  ]) {
    file.attributes = { time_coverage_start: start };
    expect(await dateOf()).toBe("2026-01-02");
  }

  const scalar = { dimensions: [], attributes: { units: "days since 2026-01-01" } };
  file.variables.time_run = { ...scalar, values: Int32Array.of(-5) };
  file.variables.time = { ...scalar, values: Int32Array.of(0) };
  expect(await dateOf()).toBe("2026-01-01");
});

test.each(["hours since analysis", "hours since 0000-01-01"])(
  "time in %s dates nothing, so one step needs --date and several are refused",
  async (units) => {
    const withSteps = (...hours: number[]) =>
      ingestAlone(gridded({ sst }, { time: axis(hours, units), lat, lon }), { date: "2026-01-03" });
    expect((await withSteps(6)).dataDate).toBe("2026-01-03");
    await expect(withSteps(6, 12)).rejects.toThrow(units);
  },
);
