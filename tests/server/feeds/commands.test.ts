import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { runCli, serveCli, temporaryFolder } from "@tests/support/cli";
import { daysAgo, listFile } from "@tests/support/feedProvider";
import { netcdfBytes } from "@tests/support/netcdf";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import { failure } from "../cli/commands";
import { axis, gridded, lat, lon, time } from "../ingest/madeUp";
import { providerForTest } from "./setUp";

const WATCHED = {
  NODE_OPTIONS: `--require "${resolve("tests/server/feeds/noteConnections.cjs")}"`,
};
const eventually = (check) => vi.waitFor(check, { timeout: 90_000, interval: 100 });

async function serve(dataDir, list?: string) {
  const server = await serveCli(dataDir, list ? ["--feeds", list] : [], WATCHED);
  onTestFinished(() => server.stop());
  const get = async (path) => (await fetch(server.url + path)).json();
  return {
    ...server,
    get,
    grids: async () => (await get("/layers")).flatMap(({ grids }) => grids),
  };
}

test("there is no connection without --feeds, and no simulated grid with it", async () => {
  const dataDir = temporaryFolder();
  const demo = await serve(dataDir);
  expect(await demo.get("/health")).toEqual({ ok: true, simulated: true, feeds: [] });
  await demo.stop();
  expect(demo.output()).not.toContain("outbound connection");

  const provider = await providerForTest();
  const live = await serve(dataDir, listFile([{ layer: "sst", ...provider.source("gone") }]));
  expect(await live.grids()).toMatchObject([{ dataDate: null, simulated: false }]);
  const feed = { layerId: "sst", ageHours: null, lastError: expect.stringContaining("404") };
  await eventually(async () =>
    expect(await live.get("/health")).toMatchObject({ ok: false, simulated: false, feeds: [feed] }),
  );
  expect(live.output()).toContain("outbound connection");
});

test("a running server takes in each new day, and reports its age", async () => {
  const provider = await providerForTest();
  const entry = { layer: "sst", ...provider.source("main"), checkUrl: provider.checkUrl("main") };
  const server = await serve(temporaryFolder(), listFile([entry], { checkHours: 0.0001 }));
  for (const age of [2, 1]) {
    provider.addSst("main", age, 28);
    const feed = { source: "main", dataDate: daysAgo(age), stale: false, lastError: null };
    await eventually(async () =>
      expect(await server.get("/health")).toMatchObject({ ok: true, feeds: [feed] }),
    );
    expect((await server.grids())[0].dataDate).toBe(daysAgo(age));
  }
  const hours = (Date.now() - Date.parse(daysAgo(1))) / 3_600_000;
  expect(Math.abs((await server.get("/health")).feeds[0].ageHours - hours)).toBeLessThan(1.1);
});

test.each(["SIGTERM", "SIGKILL"] as const)(
  "after %s in mid-fetch, the next run carries on",
  async (signal) => {
    const [provider, dataDir] = [await providerForTest(), temporaryFolder()];
    const list = listFile([{ layer: "sst", ...provider.source("main") }]);
    const command = ["feeds", "--feeds", list, "--data", dataDir];
    provider.addSst("main", 1, 28);
    provider.faults.push((response) => response.write("CDF"));
    const server = await serve(dataDir, list);
    await eventually(() => expect(provider.requests).toHaveLength(1));
    expect(await failure(command)).toContain("another process is fetching");

    await server.stop(signal);
    expect(server.output()).not.toMatch(/error|unusable/);
    const { code, stdout } = await runCli(command);
    expect(code).toBe(0);
    expect(stdout).toContain(`sst standard, main: published ${daysAgo(1)}`);
  },
);

test("the feeds command prints a row for each feed, and fails if one has an error", async () => {
  const provider = await providerForTest();
  provider.addSst("main", 1, 28);
  const list = listFile([
    { layer: "sst", ...provider.source("main") },
    { layer: "chl", ...provider.source("gone") },
  ]);
  const output = await failure(["feeds", "--feeds", list, "--data", temporaryFolder()]);
  expect(output).toMatch(new RegExp(`^sst standard +main +${daysAgo(1)} +100.0% +\\d+ +-$`, "m"));
  expect(output).toMatch(/^chl standard[ -]+gone: .*unknown datasetID=gone/m);
});

test.each(["serve", "feeds"])("%s refuses a list with a mistake", async (command) => {
  const list = listFile([{ layer: "sst", credit: "main" }]);
  const output = await failure([command, "--feeds", list, "--data", temporaryFolder()]);
  expect(output).toContain('entry 1, field "url": is missing');
});

test.skipIf(!hasReferenceData)(
  "from an empty folder, providers' files give every layer",
  async () => {
    const provider = await providerForTest();
    const real = (name) => readFileSync(referencePath(`data/${name}.nc`));
    const water_temp = { value: ({ depth }) => 28 - depth / 5, attributes: { units: "degC" } };
    const depth = axis([0, 30, 60], "m", { positive: "down" });
    const mur = [1, 2, 3].map((day) => [
      `2021-01-0${day}`,
      real(`scenes/sst-mur-1km-2021010${day}`),
    ]);
    Object.assign(provider.datasets, {
      sst_high: Object.fromEntries(mur),
      chl_high: {
        "2022-04-08": real("scenes/chl-viirs-750m-20220408"),
        "2022-04-11": real("scenes/chl-viirs-750m-20220411"),
      },
      bathy: { "2009-01-01": real("bundle/relief-etopo1-6min") },
      currents: { "2019-02-23": real("region/currents-duacs-20190223") },
      sla: { "2016-09-01": real("region/sla-duacs-20160901") },
      thermocline: {
        "2026-01-15": netcdfBytes(gridded({ water_temp }, { time, depth, lat, lon })),
      },
      sst: { "2018-12-31": real("region/sst-mur25-global-20181231") },
      chl: { "2025-08-08": real("region/chl-modis-global-20250808") },
    });
    const feeds = Object.keys(provider.datasets).map((id) => {
      const [layer, variant] = id.split("_");
      const url = `${provider.origin}/ncss/${id}.ncd?time=present&accept=netcdf`;
      if (layer === "currents" || layer === "thermocline") return { layer, credit: id, url };
      return { layer, variant, ...provider.source(id), earlierUrl: provider.earlierUrl(id) };
    });

    const dataDir = temporaryFolder();
    const { stdout } = await runCli(["feeds", "--feeds", listFile(feeds), "--data", dataDir]);
    expect(
      provider.requests
        .slice(0, 8)
        .map(({ url }) => /(\w+)\.nc/.exec(url)[1])
        .join(" "),
    ).toBe("sst chl currents sla thermocline sst_high chl_high bathy");
    const grids = await (await serve(dataDir)).grids();
    expect(grids).toHaveLength(8);
    for (const { source, dataDate } of grids) {
      expect(dataDate).toBe(
        source === "bathy" ? null : Object.keys(provider.datasets[source]).at(-1),
      );
    }
    // The last day alone is 98% cloud, and would round to 0.1%.
    expect(stdout).toMatch(/^chl high +chl_high +2022-04-11 +[23]\.\d%/m);
  },
);
