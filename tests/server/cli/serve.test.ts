import { expect, onTestFinished, test } from "vitest";
import { catalogSchema } from "@/ocean/api/layers";
import { serveCli, temporaryFolder } from "@tests/support/cli";
import { CASES, failure, ingested } from "./commands";

async function started() {
  const folder = temporaryFolder();
  const server = await serveCli(folder);
  onTestFinished(() => server.stop());
  return { ...server, folder };
}

test("an ingest shows on a running server, and ends its demo", async () => {
  const { url, folder } = await started();
  await ingested(folder, [`${CASES}/sst-plain.nc`, "--layer", "sst"]);
  const catalog = catalogSchema.parse(await (await fetch(`${url}/layers`)).json());
  expect(catalog.flatMap(({ grids }) => grids)).toMatchObject([
    { dataDate: "2026-01-15", simulated: false },
    { dataDate: null, simulated: false },
  ]);
});

test("a busy or impossible port is reported in plain words", async () => {
  const { port } = new URL((await started()).url);
  const serveOn = (text: string) => failure(["serve", "--port", text, "--data", temporaryFolder()]);
  expect(await serveOn(port)).toContain(`port ${port} is already in use`);
  expect(await serveOn("70000")).toContain("0 to 65535");
});

test.each(["SIGTERM", "SIGINT"] as const)("%s stops it, with a connection open", async (signal) => {
  const { url, stop, output } = await started();
  await fetch(`${url}/layers/bathy/grid`);
  await stop(signal);
  await expect(fetch(`${url}/layers`)).rejects.toThrow();
  expect(output()).not.toMatch(/error/i);
});
