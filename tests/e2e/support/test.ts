import { test as base, expect, type Page } from "@playwright/test";
import { cpSync } from "node:fs";
import { runCli, temporaryFolder } from "@tests/support/cli";
import { startFixtureServer, type FixtureServer } from "@tests/support/fixtureServer";
import { DEMO_FOLDER } from "./demoFolder";

type Fixtures = {
  /** With `test.use`: files to ingest, each with its arguments. With none the server has the demo. */
  ingested: Record<string, string[]>;
  server: FixtureServer;
};

/** Every test has a fresh install and a server of its own, and fails on an uncaught page error. */
export const test = base.extend<Fixtures>({
  ingested: [{}, { option: true }],

  server: async ({ ingested }, provide) => {
    const dataDir = temporaryFolder();
    if (Object.keys(ingested).length === 0) cpSync(DEMO_FOLDER, dataDir, { recursive: true });
    for (const [file, args] of Object.entries(ingested)) {
      expect(await runCli(["ingest", file, ...args, "--data", dataDir])).toMatchObject({ code: 0 });
    }
    const server = await startFixtureServer({ dataDir });
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.context().on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith("http") && hostname !== "127.0.0.1") faults.push(request.url());
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export { expect };

/** The sheet that is showing. Those beneath it stay in the page, hidden. */
export function sheet(page: Page) {
  return page.getByTestId("sheet").filter({ visible: true });
}

/** Before the first `goto`: starts a remembered store, such as "preferences", with these values. */
export async function remember(page: Page, key: string, values: object) {
  await page.addInitScript(
    ([name, json]) => localStorage.getItem(name) ?? localStorage.setItem(name, json),
    [key, JSON.stringify(values)],
  );
}

export async function toggle(page: Page, name: string) {
  // The row around a switch takes its touches.
  await sheet(page).getByRole("switch", { name }).click({ force: true });
}

/** Airplane mode, once the app has stored its own copy. */
export async function goOffline(page: Page, server: FixtureServer) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  server.setFaults({ drop: true });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page, server: FixtureServer) {
  server.setFaults({});
  await page.context().setOffline(false);
}
