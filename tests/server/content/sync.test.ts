import { join } from "node:path";
import { expect, it } from "vitest";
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

it("gives a full snapshot for a since that it did not issue", async () => {
  const [ours, theirs] = [await openContentServer(), await openContentServer()];
  const foreign = (await theirs.get("/content")).cursor;
  for (const since of ["", "0", "2099-01-01T00:00:00Z", foreign]) {
    const reply = await ours.get(`/content?since=${since}`);
    expect(reply.full).toBe(true);
    expect(reply.species).toHaveLength(28);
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
