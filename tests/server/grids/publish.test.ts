import { existsSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, expect, test, vi } from "vitest";
import { DAY_MS } from "@/ocean/calendar";
import { pathOf } from "@server/grids/catalog";
import { storedDays } from "@server/grids/days";
import { dropSimulated, hasRealData } from "@server/grids/simulated";
import { emptyFolder, listed, march, publishDay, readingAt, SST } from "./folder";

const RELIEF = { layerId: "bathy", variant: "standard", dataDate: null } as const;

afterEach(() => vi.useRealTimers());

test("an older day joins the history and never replaces the latest", () => {
  const data = emptyFolder();
  publishDay(data, 10, [28]);
  expect(publishDay(data, 9, [27])).toMatchObject({ outcome: "published", dataDate: march(9) });
  expect(readingAt(data)).toMatchObject({ value: 28, dataDate: march(10) });
  expect(listed(data).history).toMatchObject([{ dataDate: march(9) }]);
});

test("an older day of a layer without history is reported as outdated", () => {
  const data = emptyFolder();
  publishDay(data, 10, [0.1], { layerId: "sla" });
  const before = listed(data, "sla");
  expect(publishDay(data, 9, [0.2], { layerId: "sla" }).outcome).toBe("outdated");
  expect(listed(data, "sla")).toEqual(before);
  expect(before).not.toHaveProperty("history");
});

test("the same values publish nothing, even from another source or below the stored step", () => {
  const data = emptyFolder();
  const first = publishDay(data, 10, [28]);
  const before = listed(data);
  const again = publishDay(data, 10, [28.001], { source: "A mirror" });
  expect(again).toEqual({ ...first, outcome: "unchanged" });
  expect(listed(data)).toEqual(before);
});

test("a revised day replaces that day, and the superseded file stays three days", () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const data = emptyFolder();
  publishDay(data, 10, [28]);
  const superseded = pathOf(data, listed(data).grids[0].checksum);
  publishDay(data, 10, [29]);
  expect(readingAt(data).value).toBe(29);
  expect(listed(data).history).toEqual([]);

  vi.advanceTimersByTime(3 * DAY_MS - 1);
  publishDay(data, 11, [29]);
  expect(existsSync(superseded)).toBe(true);
  vi.advanceTimersByTime(2);
  publishDay(data, 11, [29]);
  expect(existsSync(superseded)).toBe(false);
});

test("a revision that is taken back is current again, and is not pruned", () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const data = emptyFolder();
  for (const value of [28, 29, 28]) publishDay(data, 10, [value]);
  vi.advanceTimersByTime(30 * DAY_MS);
  publishDay(data, 10, [28]);
  expect(readingAt(data).value).toBe(28);
});

test("seven dates are kept, however old, with the days that fill their clouds", () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  const data = emptyFolder();
  for (let day = 1; day <= 15; day++) publishDay(data, day, [20 + day]);
  vi.advanceTimersByTime(365 * DAY_MS);
  expect(publishDay(data, 2, [22]).outcome).toBe("outdated");

  const dates = listed(data).history?.map(({ dataDate }) => dataDate);
  expect(dates).toEqual([14, 13, 12, 11, 10, 9].map(march));
  expect(storedDays(data, SST).at(-1)?.dataDate).toBe(march(6));
  expect(readdirSync(join(data.path, "grids"))).toHaveLength(7 + 10);
});

test("the two variants stand side by side, and only the standard one has a history", () => {
  const data = emptyFolder();
  publishDay(data, 8, [27]);
  for (const day of [9, 10]) publishDay(data, day, [28], { variant: "high" });
  expect(listed(data)).toMatchObject({
    grids: [
      { variant: "standard", dataDate: march(8) },
      { variant: "high", dataDate: march(10) },
    ],
    history: [],
  });
});

test("one real day drops every simulated grid, and none is taken afterwards", () => {
  const data = emptyFolder();
  for (const day of [9, 20]) publishDay(data, day, [25, 25], { simulated: true });
  publishDay(data, 20, [1], { layerId: "chl", simulated: true });
  expect(hasRealData(data)).toBe(false);

  publishDay(data, 10, [NaN, 28]);
  expect(publishDay(data, 21, [1], { layerId: "chl", simulated: true }).outcome).toBe("refused");
  expect(listed(data)).toMatchObject({
    grids: [{ dataDate: march(10), simulated: false }],
    history: [],
  });
  expect(listed(data, "chl").grids).toEqual([]);
  expect(readingAt(data).value).toBeNull();
  expect(readdirSync(join(data.path, "grids"))).toHaveLength(2);
});

test("the demo can be dropped before anything real has come", () => {
  const data = emptyFolder();
  publishDay(data, 10, [25], { simulated: true });
  dropSimulated(data);
  expect(listed(data).grids).toEqual([]);
  expect(readdirSync(join(data.path, "grids"))).toEqual([]);
});

test("the bundled relief is listed, without counting as ingested, until another is", () => {
  const data = emptyFolder();
  expect(listed(data, "bathy").grids).toMatchObject([{ dataDate: null, simulated: false }]);
  expect(readingAt(data, RELIEF).value).toBeGreaterThan(1000);
  expect(hasRealData(data)).toBe(false);

  for (const depth of [500, 600]) publishDay(data, 1, [depth], RELIEF);
  expect(listed(data, "bathy").grids).toHaveLength(1);
  expect(readingAt(data, RELIEF).value).toBe(600);
});

test("what a killed publisher left is removed, and an operator's own file is not", () => {
  const data = emptyFolder();
  publishDay(data, 10, [28]);
  const names = [`${"a".repeat(64)}.grid`, `${"b".repeat(64)}.grid.part`, "notes.txt"];
  const paths = names.map((name) => join(data.path, "grids", name));
  for (const path of paths) writeFileSync(path, "");
  publishDay(data, 11, [28]);
  expect(paths.map(existsSync)).toEqual([false, false, true]);
});

test("a day whose files were lost is published again", () => {
  const data = emptyFolder();
  for (const day of [9, 10]) publishDay(data, day, [28]);
  for (const lost of [pathOf(data, listed(data).grids[0].checksum), join(data.path, "grids")]) {
    rmSync(lost, { recursive: true });
    expect(publishDay(data, 10, [28]).outcome).toBe("published");
    expect(readingAt(data).value).toBe(28);
  }
});
