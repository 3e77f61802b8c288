import { readdirSync, rmSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { afterEach, beforeEach, expect, test } from "vitest";
import { z } from "zod";
import { catalogSchema } from "@/ocean/api/layers";
import { openGrid } from "@/ocean/grid/reader";
import { sampleGrid } from "@/ocean/sample";
import { createApp } from "@server/app/createApp";
import { cutFolder } from "@server/areas/cut";
import { createCutter } from "@server/areas/cutter";
import { checksumOf, gridPath } from "@server/grids/files";
import { withdrawDay } from "@server/grids/publish";
import { emptyFolder, listed, march, publishDay, strip } from "../grids/folder";

const AREA = "-90,2,-89,4";
const HIGH = { variant: "high" } as const;
const RUN_AT = Date.parse(`${march(10)}T06:00Z`);

let data;
let app;
const get = (url) => app.inject({ url });
const list = async (url) => catalogSchema.parse((await get(url)).json());
const highOf = async (area = AREA) => (await list(`/layers?area=${area}`))[0].grids.at(-1);
const cutFiles = () => readdirSync(cutFolder(data)).map((name) => join(cutFolder(data), name));
const wholeHigh = () => listed(data).grids[1];

beforeEach(async () => {
  data = emptyFolder();
  publishDay(data, 10, [25]);
  for (const day of [8, 9, 10]) publishDay(data, day, Array(10).fill(10 + day), HIGH);
  publishDay(data, 10, Array(10).fill(900), { layerId: "bathy", dataDate: null });
  const { geometry, bands } = strip(Array(10).fill(5));
  const forecast = { runAt: RUN_AT, steps: [RUN_AT] };
  publishDay(data, 10, { geometry, bands: Array(3).fill(bands[0]) }, { layerId: "wind", forecast });
  app = await createApp({ data, env: {} });
});
afterEach(() => app.close());

test("an area gets its own HD days, relief and forecasts, and the standard grids whole", async () => {
  const catalog = [
    ...(await list(`/layers?area=${AREA}`)),
    ...(await list(`/forecasts?area=${AREA}`)),
  ];
  const [standard, high, relief, wind] = catalog.flatMap(({ grids }) => grids);
  expect(standard).toEqual(listed(data).grids[0]);
  expect(wind.runAt).toBe(new Date(RUN_AT).toISOString());

  const values = [];
  for (const { url, checksum, bytes, area } of [high, ...high.history, relief, wind]) {
    const { rawPayload, headers } = await get(url);
    expect([checksumOf(rawPayload), rawPayload.length, area]).toEqual([checksum, bytes, AREA]);
    expect(headers["cache-control"]).toContain("immutable");
    const grid = openGrid(rawPayload);
    expect(grid.geometry.width).toBe(2);
    values.push(Math.round(sampleGrid(grid, { lat: 3, lon: -89.5 }).value));
  }
  expect(values).toEqual([20, 19, 18, 900, 7]);
});

test("the whole region gets the whole files, with their earlier days", async () => {
  expect(await highOf("-96,0,-76,19")).toEqual({
    ...wholeHigh(),
    history: [9, 8].map((day) => expect.objectContaining({ dataDate: march(day) })),
  });
});

test("a cut's address outlives its file, whether that is evicted or damaged", async () => {
  const { url, checksum } = await highOf();
  for (const lose of [(path) => rmSync(path), (path) => truncateSync(path, 20)]) {
    cutFiles().forEach(lose);
    expect(checksumOf((await get(url)).rawPayload)).toBe(checksum);
  }
  expect((await get(url.replace(checksum, "0".repeat(64)))).statusCode).toBe(404);
});

test("cuts are shared across a restart and spellings, and stray files go", async () => {
  const first = await highOf();
  const identities = () => cutFiles().map((path) => [path, statSync(path).ctimeMs]);
  const before = identities();
  writeFileSync(join(cutFolder(data), "1.part"), "half");
  await app.close();
  app = await createApp({ data, env: {} });
  expect(await highOf("-090,02,-89,4")).toEqual(first);
  expect(identities()).toEqual(before);
});

test("a damaged grid is neither served nor cut, and the day before is listed", async () => {
  const [whole, cut] = [wholeHigh(), await highOf()];
  truncateSync(gridPath(data, whole.checksum), 20);
  for (const { url } of [whole, cut]) {
    const { statusCode, headers } = await get(url);
    expect([statusCode, headers["cache-control"]]).toEqual([404, undefined]);
  }
  expect((await highOf()).dataDate).toBe(march(9));
});

test("an area that is not whole degrees in the region is refused, with the rule", async () => {
  for (const area of [
    "",
    "-87,7,-82",
    "-87.5,7,-82,11",
    "-82,7,-87,11",
    "-87,7,-82,7",
    "-97,7,-82,11",
    "-87,7,-82,20",
    "../x",
  ]) {
    for (const path of ["/layers", "/forecasts"]) {
      const reply = await get(`${path}?area=${area}`);
      expect(reply.statusCode, area).toBe(400);
      expect(reply.json().fields.area).toContain("whole degrees");
    }
  }
});

const LIMITS = { bytes: 1e6, files: 100, waiting: 4, waitingPerCaller: 3 };
const boxAt = (west) => `${west},2,${west + 1},4`;

test("the disk holds no more than its limit, and keeps the cuts used last", async () => {
  const { checksum, bytes } = wholeHigh();
  const cut = createCutter(data, new AbortController().signal, {
    ...LIMITS,
    bytes: Math.round(2.5 * bytes),
  });
  for (const west of [-90, -89, -90, -88]) await cut([checksum], boxAt(west), "a");
  expect(cutFiles().map((path) => path.split("_").at(-2))).toEqual([-88, -90].map(boxAt));
});

test("a greedy caller delays only itself, and a full line refuses at once", async () => {
  const cut = createCutter(data, new AbortController().signal, LIMITS);
  const ended = [];
  await Promise.all(
    ["a", "a", "a", "a", "b", "c"].map((caller, at) =>
      cut([wholeHigh().checksum], boxAt(-90 + at), caller).then(
        () => ended.push(caller),
        ({ statusCode }) => ended.push(`${caller} ${statusCode}`),
      ),
    ),
  );
  expect(ended).toEqual(["a 429", "c 429", "a", "b", "a", "a"]);
});

test("/changes moves with each publication and withdrawal, which the list names", async () => {
  const changes = async () => (await get("/changes")).json();
  const first = await changes();
  expect(await changes()).toEqual(first);
  expect(first.content).toBe((await get("/content")).json().cursor);
  expect(first.alerts).toBe((await get("/alerts")).json().cursor);

  publishDay(data, 11, [30], HIGH);
  const second = await changes();
  withdrawDay(data, { layerId: "sst", ...HIGH, dataDate: march(11) });
  expect(new Set([first, second, await changes()].map(({ grids }) => grids)).size).toBe(3);
  expect((await list("/layers"))[0].withdrawn).toEqual([{ ...HIGH, dataDate: march(11) }]);
});

test("release 0.1.0's schema accepts /layers, with or without an area", async () => {
  const file = z.object({
    bytes: z
      .int()
      .positive()
      .max(128 * 1024 * 1024),
    checksum: z.string().regex(/^[0-9a-f]{64}$/),
    url: z.string().startsWith("/layers/"),
  });
  const grid = file.extend({
    variant: z.enum(["standard", "high"]),
    dataDate: z.iso.date().nullable(),
    resolutionDeg: z.number().positive(),
    updateHours: z.number().nonnegative(),
    source: z.string(),
    simulated: z.boolean(),
  });
  const released = z.object({
    id: z.enum(["sst", "chl", "currents", "sla", "thermocline", "bathy"]),
    ...{
      name: z.string(),
      unit: z.string(),
      min: z.number(),
      max: z.number(),
      palette: z.string(),
    },
    updateHours: z.int().nonnegative(),
    grids: z.array(grid),
    history: z.array(file.extend({ dataDate: z.iso.date() })).optional(),
  });
  withdrawDay(data, { layerId: "sst", ...HIGH, dataDate: march(8) });
  for (const url of ["/layers", `/layers?area=${AREA}`])
    expect(z.array(released).parse((await get(url)).json())).toHaveLength(6);
});
