import type { FastifyInstance } from "fastify";
import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { afterAll, beforeAll, expect, test } from "vitest";
import { catalogSchema, SEA_LAYER_IDS } from "@/ocean/api/layers";
import { createApp } from "@server/app/createApp";
import { emptyFolder, listed, publishDay } from "./folder";

const data = emptyFolder();
const relief = readFileSync("assets/relief.grid");
const [{ url: reliefUrl, checksum: reliefChecksum }] = listed(data, "bathy").grids;
const reliefTag = `"${reliefChecksum}"`;
let app: FastifyInstance;

const get = (url: string, headers = {}) => app.inject({ url, headers });

beforeAll(async () => {
  app = await createApp({ data, env: {} });
});
afterAll(() => app.close());

test("every listed grid, history included, is served for ever under its checksum", async () => {
  for (const day of [9, 10]) publishDay(data, day, [20 + day]);
  const catalog = catalogSchema.parse((await get("/layers")).json());
  expect(catalog.map(({ id }) => id)).toEqual(SEA_LAYER_IDS);

  const files = catalog.flatMap(({ grids, history = [] }) => [...grids, ...history]);
  expect(files.length).toBeGreaterThanOrEqual(3);
  for (const { url, checksum, bytes } of files) {
    const { headers, rawPayload } = await get(url, { "accept-encoding": "gzip, br" });
    expect(url).toContain(checksum);
    expect(createHash("sha256").update(rawPayload).digest("hex")).toBe(checksum);
    expect(headers).toMatchObject({
      "content-length": String(bytes),
      "cache-control": "public, max-age=31536000, immutable",
      etag: `"${checksum}"`,
    });
  }
});

test("the catalog answers 304 until something is published", async () => {
  const condition = { "if-none-match": (await get("/layers")).headers.etag };
  expect(await get("/layers", condition)).toMatchObject({ statusCode: 304, body: "" });
  publishDay(data, 10, [0.1], { layerId: "sla" });
  expect((await get("/layers", condition)).statusCode).toBe(200);
});

test.each([reliefUrl, "/layers/bathy/grid"])("%s serves ranges and conditions", async (url) => {
  const rest = await get(url, {
    range: "bytes=100-",
    "if-range": reliefTag,
    "if-match": reliefTag,
  });
  expect(rest.statusCode).toBe(206);
  expect(rest.headers["content-range"]).toBe(`bytes 100-${relief.length - 1}/${relief.length}`);
  expect(rest.rawPayload.equals(relief.subarray(100))).toBe(true);

  const pastTheEnd = await get(url, { range: `bytes=${relief.length}-` });
  expect(pastTheEnd.statusCode).toBe(416);
  expect(pastTheEnd.headers["content-range"]).toBe(`bytes */${relief.length}`);
  expect((await get(url, { "if-none-match": reliefTag })).statusCode).toBe(304);
});

test("after a revision the old URL still resumes, and the plain one starts again", async () => {
  const series = { layerId: "thermocline" } as const;
  publishDay(data, 10, [40], series);
  const [old] = listed(data, "thermocline").grids;
  publishDay(data, 10, [50], series);

  const resume = { range: "bytes=10-", "if-range": `"${old.checksum}"` };
  expect((await get(old.url, resume)).statusCode).toBe(206);
  const latest = await get("/layers/thermocline/grid", resume);
  expect(latest.statusCode).toBe(200);
  expect(latest.headers.etag).toContain(listed(data, "thermocline").grids[0].checksum);
  expect(latest.headers["cache-control"]).toContain("max-age=0");
});

test.each([
  "/layers/wind/grid",
  "/layers/currents/grid",
  `/layers/sst/grids/${"0".repeat(64)}`,
  "/layers/sst/grids/..%2Focean.sqlite",
])("%s is not found", async (url) => {
  const reply = await get(url, { accept: "text/html, */*" });
  expect(reply.statusCode).toBe(404);
  expect(reply.headers["cache-control"] ?? "").not.toContain("immutable");
  expect(reply.json()).toHaveProperty("error");
});
