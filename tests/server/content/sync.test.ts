import { join } from "node:path";
import { expect, it } from "vitest";
import { DAY_MS } from "@/ocean/calendar";
import { readSeeds } from "@server/content/seed";
import { temporaryFolder } from "@tests/support/cli";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS } from "@tests/support/drafts";

it("starts with no alerts, and answers a quiet day in a few bytes", async () => {
  const { app, get } = await openContentServer();
  expect(await get("/alerts")).toMatchObject({ alerts: [], deleted: [], full: true });
  for (const path of ["/alerts", "/content"]) {
    const quiet = await app.inject(`${path}?since=${(await get(path)).cursor}`);
    expect(quiet.json().full).toBe(false);
    expect(quiet.body.length).toBeLessThan(150);
  }
});

it("carries new, edited and withdrawn alerts after a cursor", async () => {
  const { get, post } = await openContentServer();
  const send = async (title) => (await post("alerts", { ...DRAFTS.alerts, title })).json();
  const [, edited, withdrawn] = [await send("kept"), await send("old"), await send("gone")];
  const { cursor } = await get("/alerts");

  await post(`alerts/${edited.id}`, { ...edited, title: "edited" });
  await post(`alerts/${withdrawn.id}/delete`);
  await send("new");

  expect(await get(`/alerts?since=${cursor}`)).toMatchObject({
    alerts: [{ title: "new" }, { title: "edited", sentAt: edited.sentAt }],
    deleted: [withdrawn.id],
    full: false,
  });
});

it("leaves out alerts that ended long ago, and tells only a phone that may hold one", async () => {
  const { get, post } = await openContentServer();
  const endedAgo = (days) => ({
    validFrom: "2020-01-01T00:00:00Z",
    validTo: new Date(Date.now() - days * DAY_MS).toISOString(),
  });
  const send = async (fields) => (await post("alerts", { ...DRAFTS.alerts, ...fields })).json();
  const held = await send({});
  const { cursor } = await get("/alerts");

  await send(endedAgo(365));
  const recent = await send(endedAgo(29));
  await post(`alerts/${held.id}`, { ...held, ...endedAgo(31) });
  expect(await get("/alerts")).toMatchObject({ alerts: [recent], deleted: [], more: false });
  expect(await get(`/alerts?since=${cursor}`)).toMatchObject({
    alerts: [recent],
    deleted: [held.id],
  });
});

it("cuts a reply of large alerts at about a megabyte, and sooner for a caller that pages", async () => {
  const { app, get, post } = await openContentServer();
  const long = "x".repeat(10_000);
  const large = { ...DRAFTS.alerts, body: long, translation: { language: "es", body: long } };
  for (let sent = 0; sent < 60; sent++) await post("alerts", large);
  const reply = await app.inject("/alerts");
  const first = reply.json();
  const second = await get(`/alerts?since=${first.cursor}`);
  expect(reply.body.length).toBeLessThan(1_050_000);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...first.alerts, ...second.alerts].map(({ id }) => id)).size).toBe(60);
  expect((await app.inject("/alerts?limit=100000")).body.length).toBeLessThan(150_000);
});

it("pages content by size for a caller that gives a limit, and sends it whole to any other", async () => {
  const { get, post } = await openContentServer();
  const large = { ...DRAFTS.regulations, body: "x".repeat(10_000) };
  for (let sent = 0; sent < 110; sent++) await post("regulations", large);
  await post("species", DRAFTS.species);

  const pages = [await get("/content?limit=100")];
  while (pages.at(-1).more)
    pages.push(await get(`/content?limit=100&since=${pages.at(-1).cursor}`));
  const whole = await get("/content");

  expect(Math.max(...pages.map((page) => JSON.stringify(page).length))).toBeLessThan(140_000);
  expect(pages.map(({ full }) => full)).toEqual(pages.map((_, index) => index === 0));
  expect(whole).toMatchObject({ full: true, more: false, cursor: pages.at(-1).cursor });
  expect(whole.regulations).toHaveLength(readSeeds("regulations").length + 110);
  for (const kind of ["species", "regulations"])
    expect(pages.toReversed().flatMap((page) => page[kind])).toEqual(whole[kind]);
});

it("gives a full snapshot for a since that it did not issue", async () => {
  const [ours, theirs] = [await openContentServer(), await openContentServer()];
  const foreign = (await theirs.get("/content")).cursor;
  for (const since of ["", "0", "2099-01-01T00:00:00Z", foreign]) {
    const reply = await ours.get(`/content?since=${since}`);
    expect(reply.full).toBe(true);
    expect(reply.species).toHaveLength(readSeeds("species").length);
  }
});

it("gives a full snapshot after a restore, even once the restored copy has caught up", async () => {
  const original = await openContentServer();
  const backup = temporaryFolder();
  await original.data.database.backup(join(backup, "ocean.sqlite"));
  await original.post("alerts", { ...DRAFTS.alerts, title: "lost" });
  const { cursor } = await original.get("/alerts");

  const restored = await openContentServer(backup);
  await restored.post("alerts", { ...DRAFTS.alerts, title: "after" });
  const reply = await restored.get(`/alerts?since=${cursor}`);
  expect(reply).toMatchObject({ full: true, alerts: [{ title: "after" }] });
});

it("limits the rate of each address", async () => {
  const { app } = await openContentServer();
  const limit = Number((await app.inject("/alerts")).headers["x-ratelimit-limit"]);
  for (let call = 2; call < limit; call++) await app.inject("/alerts");
  expect((await app.inject("/alerts")).statusCode).toBe(200);
  expect((await app.inject("/alerts")).statusCode).toBe(429);
  expect((await app.inject({ url: "/alerts", remoteAddress: "127.0.0.2" })).statusCode).toBe(200);
});
