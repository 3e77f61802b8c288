import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { daysAgo, erddapError, page, sstFile } from "@tests/support/feedProvider";
import { listed } from "../grids/folder";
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
