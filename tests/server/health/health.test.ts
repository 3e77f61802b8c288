import { closeSync, mkdirSync, openSync, rmSync, truncateSync, writeSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { Fetcher } from "@server/feeds/fetcher";
import { readFeedList } from "@server/feeds/list";
import { gridPath } from "@server/grids/files";
import { checkHealth } from "@server/health/check";
import { openContentServer } from "@tests/support/contentServer";
import { daysAgo, listFile } from "@tests/support/feedProvider";
import { setUp } from "../feeds/setUp";
import { listed, publishDay } from "../grids/folder";

function overwritePages({ database }) {
  database.pragma("wal_checkpoint(TRUNCATE)");
  const file = openSync(database.name, "r+");
  writeSync(file, Buffer.alloc(4096, 7), 0, 4096, 4096 * 10);
  closeSync(file);
}

test.each([
  ["folderGone", ({ path }) => rmSync(path, { recursive: true })],
  ["folderGone", ({ database }) => rmSync(database.name)],
  // Permissions do not bind root, so the trial write is blocked in another way.
  ["readOnly", ({ path }) => mkdirSync(join(path, "write-trial"))],
  ["databaseDamaged", overwritePages],
  ["gridDamaged", (data) => truncateSync(gridPath(data, listed(data).grids[0].checksum), 9)],
  ["stale", (data) => publishDay(data, 1, [0.2], { layerId: "sla", dataDate: daysAgo(3) })],
])("/health names the problem: %s", async (kind, cause) => {
  const { data, get } = await openContentServer();
  publishDay(data, 1, [28], { dataDate: daysAgo(0) });
  expect(await get("/health")).toMatchObject({ ok: true });
  cause(data);
  expect(await get("/health")).toMatchObject({
    ok: false,
    problems: expect.arrayContaining([{ kind, message: expect.any(String) }]),
  });
});

test("a dead first source is a warning while its fallback is sound", async () => {
  const { provider, data, run } = await setUp();
  const { get } = await openContentServer(data.path);
  const entry = { fallback: provider.source("spare") };
  await run(entry);
  const problems = [{ kind: "noGrid" }, { kind: "sourcesFailing" }];
  expect(await get("/health")).toMatchObject({ ok: false, problems });

  provider.addSst("spare", 1, 28);
  await run(entry);
  const warnings = [{ kind: "onFallback", message: expect.stringContaining("404") }];
  expect(await get("/health")).toMatchObject({ ok: true, warnings });
});

test("forecast feeds are listed apart from those of the six layers", async () => {
  const { data, run } = await setUp();
  await run({ layer: "waves" });
  const health = await (await openContentServer(data.path)).get("/health");
  expect(health).toMatchObject({ feeds: [], forecasts: [{ layerId: "waves" }] });
});

test("a round that outlasts the pause between rounds is stuck", async () => {
  const { provider, data } = await setUp();
  provider.faults.push(() => {});
  const stop = new AbortController();
  const list = readFeedList(listFile([{ layer: "sst", ...provider.source("main") }]));
  const fetcher = new Fetcher(data, list, stop.signal);
  fetcher.keepRunning();
  await vi.waitFor(() => expect(provider.requests).toHaveLength(1), 30_000);
  const kinds = () => checkHealth({ data, env: {}, fetcher }).findings.map(({ kind }) => kind);
  expect(kinds()).not.toContain("roundStuck");

  const later = performance.now() + 7 * 3_600_000;
  const clock = vi.spyOn(performance, "now").mockReturnValue(later);
  onTestFinished(() => (clock.mockRestore(), stop.abort()));
  expect(kinds()).toContain("roundStuck");
});
