import { rmSync } from "node:fs";
import { expect, it, onTestFinished, vi } from "vitest";
import { EditorSessions, SESSION_IDLE_MS } from "@server/admin/sessions";
import { loadEditorSecret } from "@server/admin/secret";
import { KINDS } from "@server/content/store";
import { temporaryFolder } from "@tests/support/cli";
import { openContentServer, SECRET } from "@tests/support/contentServer";
import { DRAFTS } from "@tests/support/drafts";

it("refuses every change without the secret, or with a session but not its form", async () => {
  const server = await openContentServer();
  const [editor, otherEditor] = [await server.signIn(), await server.signIn()];
  for (const kind of KINDS) {
    const payload = (await server.post(kind, DRAFTS[kind])).json();
    const { cursor } = await server.get("/alerts");
    const ofRecord = ["", "/delete", "/restore", "/edit", "/remove", "/undelete"].map(
      (action) => `/${payload.id}${action}`,
    );
    for (const path of ["", "/new", ...ofRecord]) {
      const url = `/admin/${kind}${path}`;
      const foreign = { ...payload, formToken: otherEditor.formToken };
      expect((await server.app.inject({ method: "POST", url, payload })).statusCode).toBe(401);
      expect((await server.submit(url, { ...payload, secret: "" })).statusCode).toBe(401);
      expect((await server.submit(url, payload, editor.headers)).statusCode).toBe(403);
      expect((await server.submit(url, foreign, editor.headers)).statusCode).toBe(403);
    }
    expect((await server.get("/alerts")).cursor).toBe(cursor);
  }
});

it("offers to save a signed-out form only if it came from the editor's page", async () => {
  const server = await openContentServer();
  const laterSession = await server.signIn();
  for (const session of [{}, laterSession.headers]) {
    const postFrom = async (site) => {
      const headers = { ...session, "sec-fetch-site": site };
      return (await server.submit("/admin/alerts/new", { "es.title": "Veda" }, headers)).body;
    };
    expect(await postFrom("same-origin")).toContain('name="es.title" value="Veda"');
    for (const site of ["cross-site", "same-site", ""]) {
      expect(await postFrom(site)).not.toContain("Veda");
    }
  }
});

it("stops answering guesses after ten, by form and header together", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  const byForm = async (secret) => (await server.submit("/admin/sign-in", { secret })).statusCode;
  const byHeader = async (secret) =>
    (await server.post("alerts", DRAFTS.alerts, { authorization: `Bearer ${secret}` })).statusCode;

  for (let call = 0; call < 20; call++) expect(await byHeader(SECRET)).toBe(201);
  for (let guess = 0; guess < 5; guess++) {
    expect([await byForm("wrong"), await byHeader("wrong")]).toEqual([401, 401]);
  }
  expect([await byForm(SECRET), await byHeader(SECRET)]).toEqual([429, 429]);
  expect((await editor.open("/admin/alerts")).statusCode).toBe(200);
});

it("keeps the session from scripts and other sites, and ends it at sign-out", async () => {
  const server = await openContentServer();
  const [cookie] = (await server.submit("/admin/sign-in", { secret: ` ${SECRET}\n` })).cookies;
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: "Lax", path: "/admin" });

  const editor = await server.signIn();
  await editor.submit("/admin/sign-out");
  expect((await editor.open("/admin/species")).headers.location).toBe("/admin");
});

it("ends a session when the secret changes or it lies idle", async () => {
  const { database } = (await openContentServer()).data;
  const sessions = new EditorSessions(database, "old");
  const session = sessions.start();
  expect(sessions.renew(session)).toBe(true);
  expect(new EditorSessions(database, "new").renew(session)).toBe(false);

  const later = Date.now() + SESSION_IDLE_MS + 1;
  const clock = vi.spyOn(Date, "now").mockReturnValue(later);
  onTestFinished(() => clock.mockRestore());
  expect(sessions.renew(session)).toBe(false);
});

it("keeps a session open, and starts another, while the database cannot be written", async () => {
  const server = await openContentServer();
  const editor = await server.signIn();
  server.data.database.pragma("query_only = ON");
  expect((await editor.open("/admin/species")).statusCode).toBe(200);
  expect((await (await server.signIn()).open("/admin/status")).statusCode).toBe(200);
});

it("refuses a short secret", () => {
  expect(() => loadEditorSecret("a", temporaryFolder())).toThrow(/OCEAN_ADMIN_TOKEN is too short/);
});

it("logs each sign-in and edit, with no secret, and refuses one that would be lost", async () => {
  const server = await openContentServer();
  const printed = vi.spyOn(console, "log").mockImplementation(() => {});
  onTestFinished(() => printed.mockRestore());
  await server.submit("/admin/sign-in", { secret: `${SECRET}!` });
  const editor = await server.signIn();
  const alert = (await server.post("alerts", DRAFTS.alerts)).json();
  const path = `alerts/${alert.id}`;
  await server.post(path, { ...alert, title: "Lifted" });
  await server.post(`${path}/delete`);
  await server.post(`${path}/restore`);

  rmSync(server.data.path, { recursive: true });
  const lost = await server.post("alerts", DRAFTS.alerts);
  expect([lost.statusCode, lost.json().error]).toEqual([
    503,
    expect.stringContaining("data folder"),
  ]);
  expect((await editor.submit(`/admin/${path}/remove`)).body).toContain("data folder is gone");

  expect(printed.mock.calls.map(([line]) => line.replace(/^\S+ /, ""))).toEqual([
    "sign-in: a wrong secret came from 127.0.0.1",
    "sign-in: an editor signed in from 127.0.0.1",
    ...["added", "edited", "deleted", "restored"].map((change) => `edit: ${change} ${path}`),
  ]);
});
