import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { readdirSync, watch } from "node:fs";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { daysAgo, erddapError, page, sstFile } from "@tests/support/feedProvider";
import { listed } from "../grids/folder";
import { setUp } from "./setUp";

const today = sstFile(daysAgo(0), 29);

/** Yesterday is published, and the provider has today. */
async function withYesterday() {
  const setting = await setUp();
  setting.provider.addSst("main", 1, 28);
  expect(await setting.run()).toBeNull();
  setting.provider.addSst("main", 0, 29);
  return { ...setting, before: listed(setting.data) };
}

function* endless() {
  for (;;) yield Buffer.alloc(65_536);
}

test("a dataset that disappears for a while changes the grid only once it is back", async () => {
  const { provider, data, run, celsius, before } = await withYesterday();
  for (const [reply, why] of [
    [erddapError(404, "Currently unknown datasetID=main"), /404.*unknown datasetID=main.*retired/],
    [page(200, "<!DOCTYPE html><p>Maintenance"), /a web page/],
    [page(200, today.subarray(0, -500)), /cut short/],
    [page(200, sstFile(daysAgo(2), 20)), `an older day, ${daysAgo(2)}`],
  ] as const) {
    provider.faults.push(reply);
    expect(await run()).toMatch(why);
    expect(listed(data)).toEqual(before);
  }
  expect(await run()).toBeNull();
  expect(celsius()).toBe(29);
});

test("each refusal keeps the grid, says why, and is tried again only where that can help", async () => {
  const { provider, data, run, before } = await withYesterday();
  const html = (words) => `<html><head><style>p{}</style></head><h1>${words}</h1></html>`;
  for (const [reply, tries, why] of [
    [erddapError(400, "Query error"), 1, /400 \(Bad Request: Query error\): mend the address/],
    [erddapError(403, "Your IP address is on the blacklist"), 1, /blacklist.*barred/],
    [page(403, html("Forbidden")), 1, /403 \(Forbidden\).*barred/],
    [page(403, "Request Too Large"), 2, /403.*larger stride/],
    [erddapError(404, "Your query produced no matching results."), 1, /no matching results/],
    [erddapError(408), 2, /408.*ran out of time/],
    [erddapError(413), 2, /413.*larger stride/],
    [page(422, "Unsupported operation"), 1, /422 \(Unsupported operation\): mend/],
    [erddapError(429), 3, /429.*too busy/],
    [page(429, html("Slow down")), 3, /429 \(Slow down\).*too busy/],
    [erddapError(500), 2, /500.*failed/],
    [page(502, html("Proxy Error")), 1, /502.*is down/],
    [erddapError(503), 3, /503.*too busy/],
    [page(504, ""), 2, /504: .*ran out of time/],
  ] as const) {
    provider.requests.length = 0;
    provider.faults.splice(0, Infinity, ...Array(5).fill(reply));
    expect(await run()).toMatch(why);
    expect(provider.requests, String(why)).toHaveLength(tries);
    expect(listed(data)).toEqual(before);
  }
});

test.each([
  ["silence", () => {}, /more than 0.3 s/, { timeoutSeconds: 0.3 }],
  ["a stall", (to) => to.write(today.subarray(0, 99)), /more than 0.3 s/, { timeoutSeconds: 0.3 }],
  ["an endless body", (to) => pipeline(endless, to, () => {}), /over the limit of 1 MB/, {}],
  ["an endless error page", (to) => pipeline(endless, to.writeHead(502), () => {}), /502/, {}],
  [
    "a small reply that unpacks into a huge one",
    page(200, gzipSync(Buffer.alloc(2e7)), { "content-encoding": "gzip" }),
    /over the limit of 1 MB/,
    {},
  ],
  [
    "a cut connection",
    (to) => to.write(today.subarray(0, 99), () => to.socket.end()),
    /closed/,
    {},
  ],
  ["a redirect to a file", page(302, "", { location: "file:///made-up.nc" }), /not HTTPS/, {}],
])("%s keeps the grid, says why and leaves no file", async (_, reply, why, settings) => {
  const { provider, data, run, before } = await withYesterday();
  provider.faults.push(reply);
  expect(await run({}, { maxMegabytes: 1, ...settings })).toMatch(why);
  expect(listed(data)).toEqual(before);
  expect(readdirSync(data.path).filter((name) => name.endsWith(".part"))).toEqual([]);
});

test("a provider that is gone is reported", async () => {
  const { provider, run } = await setUp();
  provider.stop();
  expect(await run()).toMatch(/could not be reached: connect ECONNREFUSED/);
});

test("an ingest that is killed midway keeps the grid, and the day is fetched again", async () => {
  const { provider, data, run, celsius, before } = await withYesterday();
  const checkUrl = provider.checkUrl("main");
  provider.addSst("main", 0, 29, 2000);
  let job;
  const noteJob = (started) => (job = started.process);
  subscribe("child_process", noteJob);
  const watcher = watch(join(data.path, "grids"), () => job.kill("SIGKILL"));
  const lastError = await run({ checkUrl });
  watcher.close();
  unsubscribe("child_process", noteJob);

  expect(lastError).toMatch(/ingest job was stopped \(SIGKILL\)/);
  expect(listed(data)).toEqual(before);
  expect(await run({ checkUrl })).toBeNull();
  expect(celsius()).toBe(29);
});
