import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { currentGrids } from "@server/grids/published";
import { daysAgo, erddapError, page, sstFile, windFile } from "@tests/support/feedProvider";
import { latestGrid, listed } from "../grids/folder";
import { setUp } from "./setUp";

const downloads = ({ requests }) => requests.splice(0).filter(({ url }) => url.includes(".nc?"));

test("the same values publish nothing, and a revised day replaces that day", async () => {
  const { provider, run, grid, celsius } = await setUp();
  provider.addSst("main", 1, 28);
  await run({ updateHours: 30 });
  const first = grid();
  expect(first).toMatchObject({ dataDate: daysAgo(1), source: "main", updateHours: 30 });

  provider.addSst("main", 1, 28);
  expect(await run({ updateHours: 30 })).toBeNull();
  expect(grid()).toEqual(first);

  provider.addSst("main", 1, 28.2);
  expect(await run({ updateHours: 30 })).toBeNull();
  expect([grid().dataDate, celsius()]).toEqual([daysAgo(1), 28.2]);
});

test("a file is downloaded only when its check has changed, across restarts too", async () => {
  const { provider, run, celsius } = await setUp();
  const entry = { checkUrl: provider.checkUrl("main") };
  provider.addSst("main", 1, 28);
  await run(entry);
  await run(entry);
  expect(downloads(provider)).toHaveLength(1);

  provider.addSst("main", 0, 29);
  await run(entry);
  expect(celsius()).toBe(29);
});

test("a check that runs ahead of its data, or fails, loses no day", async () => {
  const { provider, run, celsius } = await setUp();
  const entry = { checkUrl: provider.checkUrl("main") };
  provider.addSst("main", 2, 27);
  await run(entry);
  provider.addSst("main", 1, 28);
  provider.faults.push(null, page(200, sstFile(daysAgo(2), 27)));
  await run(entry);
  await run(entry);
  expect(celsius()).toBe(28);

  provider.addSst("main", 0, 29);
  provider.faults.push(erddapError(400));
  expect(await run(entry)).toMatch(/its check failed/);
  expect(celsius()).toBe(29);
});

test("the fallback serves while the first source fails, and is not asked otherwise", async () => {
  const { provider, run, grid } = await setUp();
  const entry = { fallback: { ...provider.source("spare"), updateHours: 60 } };
  provider.addSst("spare", 1, 27);
  expect(await run(entry)).toMatch(/^main: .*404/);
  expect(grid()).toMatchObject({ source: "spare", updateHours: 60 });

  provider.addSst("main", 1, 28);
  provider.requests.length = 0;
  expect(await run(entry)).toBeNull();
  expect(grid()).toMatchObject({ source: "main", updateHours: 48 });
  expect(provider.requests).toHaveLength(1);
});

test("a dead dataset that keeps answering is passed over for the fallback", async () => {
  const { provider, run, grid } = await setUp();
  const entry = { checkUrl: provider.checkUrl("main"), fallback: provider.source("spare") };
  provider.addSst("main", 60, 25);
  for (const age of [2, 1]) {
    provider.addSst("spare", age, 28);
    expect(await run(entry)).toBe(`main: it has gone stale: its newest day is ${daysAgo(60)}`);
    expect(grid()).toMatchObject({ source: "spare", dataDate: daysAgo(age) });
  }
});

test.each([9, 50])(
  "a stalled source keeps its grid against a fallback %i days old",
  async (age) => {
    const { provider, run, grid } = await setUp();
    provider.addSst("main", 9, 28);
    provider.addSst("spare", age, 27);
    expect(await run({ fallback: provider.source("spare") })).toMatch(
      /main: .*stale.*; spare: .*stale/,
    );
    expect(grid()).toMatchObject({ source: "main", dataDate: daysAgo(9) });
  },
);

test("a first source that is fresh, though behind its fallback, is no error", async () => {
  const { provider, run, celsius } = await setUp();
  const entry = { fallback: provider.source("spare") };
  provider.addSst("spare", 1, 27);
  await run(entry);
  provider.addSst("main", 2, 28);
  expect(await run(entry)).toBeNull();
  expect(celsius()).toBe(27);
});

test("earlier days are fetched once each, and dated by what is in them", async () => {
  const { provider, data, run } = await setUp();
  const entry = { earlierUrl: provider.earlierUrl("main") };
  for (const age of [1, 2, 4, 5, 6, 7, 8]) provider.addSst("main", age, 20 + age);
  expect(await run(entry)).toBeNull();
  expect(listed(data).history.map(({ dataDate }) => dataDate)).toEqual(
    [2, 4, 5, 6, 7].map(daysAgo),
  );
  expect(downloads(provider)).toHaveLength(6);

  await run(entry);
  expect(downloads(provider)).toHaveLength(1);
});

test("a bad earlier day does not hold back the others, but a server that is down does", async () => {
  const { provider, data, run } = await setUp();
  const entry = { earlierUrl: provider.earlierUrl("main") };
  for (const age of [1, 2, 3, 4, 5]) provider.addSst("main", age, 20 + age);
  provider.faults.push(null, page(200, ""), null, erddapError(502));
  expect(await run(entry)).toMatch(new RegExp(`${daysAgo(2)}: .*empty.*${daysAgo(4)}: .*502`));
  expect(listed(data).history).toHaveLength(1);

  expect(await run(entry)).toBeNull();
  expect(listed(data).history).toHaveLength(4);
});

test("relief is fetched once, and again when its grid is lost or its entry edited", async () => {
  const { provider, data, run } = await setUp();
  const relief = { [daysAgo(0)]: readFileSync("tests/fixtures/relief-etopo1-6min.nc") };
  Object.assign(provider.datasets, { main: relief, finer: relief });
  for (let i = 0; i < 2; i++) expect(await run({ layer: "bathy" })).toBeNull();
  expect(downloads(provider)).toHaveLength(1);
  expect(listed(data, "bathy").grids).toMatchObject([{ source: "main", dataDate: null }]);

  rmSync(join(data.path, "grids"), { recursive: true });
  await run({ layer: "bathy" });
  expect(downloads(provider)).toHaveLength(1);

  await run({ layer: "bathy", ...provider.source("finer") });
  expect(downloads(provider)).toHaveLength(1);
});

test("a blank day is downloaded once, is no error, and the days around it come", async () => {
  const { provider, data, run } = await setUp();
  const entry = { checkUrl: provider.checkUrl("main"), earlierUrl: provider.earlierUrl("main") };
  [NaN, 27, NaN, 25].forEach((celsius, age) => provider.addSst("main", age, celsius));
  for (let i = 0; i < 2; i++) expect(await run(entry)).toBeNull();
  expect(currentGrids(data).map(({ dataDate }) => dataDate)).toEqual([1, 3].map(daysAgo));
  expect(provider.requests.filter(({ url }) => url.includes("[(last)]"))).toHaveLength(1);
  expect(provider.requests.filter(({ url }) => url.includes(daysAgo(2)))).toHaveLength(1);
});

test("a fallback's sliver and its nearest-day reply leave the first source's days alone", async () => {
  const { provider, data, run } = await setUp();
  const entry = {
    fallback: { ...provider.source("spare"), earlierUrl: provider.earlierUrl("spare") },
  };
  provider.addSst("main", 2, 28);
  await run(entry);
  const before = listed(data);
  provider.addSst("spare", 2, 22, 48);
  provider.addSst("spare", 0, (row) => (row === 10 ? 22 : NaN), 48);
  provider.faults.push(erddapError(502));
  expect(await run(entry)).toMatch(/^main: [^;]*502[^;]*$/);
  expect(listed(data)).toEqual(before);
});

test("edited labels reach every day's grid, even while the provider is down", async () => {
  const { provider, data, run } = await setUp();
  for (const age of [2, 1]) {
    provider.addSst("main", age, 28);
    await run();
  }
  provider.stop();
  await run({ credit: "Océano" });
  await run({ credit: "Instituto", updateHours: 70, gapFilled: true });
  const labels = { source: "Instituto", updateHours: 70, estimated: true };
  expect(currentGrids(data)).toMatchObject([labels, labels]);
  expect(latestGrid(data).info).toMatchObject(labels);
});

test("a model that has stopped is stale by its run, though its steps reach today", async () => {
  const { provider, data, run } = await setUp();
  const now = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  provider.datasets.main = { [daysAgo(0)]: windFile(now - 3 * DAY_MS, 5, now) };
  const entry = { layer: "wind", fallback: provider.source("spare") };
  for (const runAt of [now - 2 * HOUR_MS, now - HOUR_MS]) {
    provider.datasets.spare = { [daysAgo(0)]: windFile(runAt, 7) };
    expect(await run(entry)).toMatch(/^main: it has gone stale: its newest run[^;]*$/);
    expect(currentGrids(data)).toMatchObject([{ source: "spare", forecast: { runAt } }]);
  }
});

test("an address may hold today's date, and yesterday's is tried until today's file is there", async () => {
  const { provider, run, celsius } = await setUp();
  const entry = { url: provider.earlierUrl("main") };
  provider.addSst("main", 1, 27);
  provider.addSst("main", 0, 28);
  provider.faults.push(erddapError(404));
  expect([await run(entry), celsius()]).toEqual([null, 27]);
  expect([await run(entry), celsius()]).toEqual([null, 28]);
});
