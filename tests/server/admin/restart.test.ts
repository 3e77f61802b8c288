import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { serveCli, temporaryFolder } from "@tests/support/cli";
import { editorScript } from "@tests/support/editorScript";

async function start(folder) {
  const server = await serveCli(folder, [], { OCEAN_ADMIN_TOKEN: "" });
  onTestFinished(() => server.stop());
  return server;
}

it("keeps its own secret, and all that it acknowledged, through a kill -9", async () => {
  const folder = temporaryFolder();
  const first = await start(folder);
  const file = join(folder, "admin-token");
  const secret = readFileSync(file, "utf8").trim();
  expect(first.output().split("The app is at")[0]).toContain(file);
  expect(first.output()).not.toContain(secret);
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const send = async ({ url }) => (await editorScript(url, secret).create("alerts")).id;

  const acknowledged = [];
  const writers = [1, 2, 3, 4].map(async () => {
    while (acknowledged.push(await send(first)) !== 30);
    await first.stop("SIGKILL");
  });
  await Promise.allSettled(writers);

  const second = await start(folder);
  acknowledged.push(await send(second));
  const alerts = await editorScript(second.url, secret).list("alerts");
  expect(acknowledged.length).toBeGreaterThan(30);
  expect(alerts.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});
