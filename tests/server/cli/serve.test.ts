import { spawn } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { catalogSchema } from "@/ocean/api/layers";
import { CLI, serveCli, temporaryFolder } from "@tests/support/cli";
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

test.each(["SIGTERM", "SIGINT"] as const)(
  "%s stops it and the demo's job with it",
  async (signal) => {
    const args = [CLI, "serve", "--port", "0", "--data", temporaryFolder()];
    // In a process group of its own, which is empty once its jobs have ended too.
    const server = spawn(process.execPath, args, { detached: true });
    onTestFinished(() => void server.kill());
    let output = "";
    for (const stream of [server.stdout, server.stderr])
      stream.on("data", (text) => (output += text));
    await vi.waitUntil(() => output.includes("The app is at"), { timeout: 100_000 });

    server.kill(signal);
    expect(await once(server, "exit")).toEqual([0, null]);
    expect(() => process.kill(-server.pid!, 0)).toThrow("ESRCH");
    expect(output).toMatch(/The app is at \S+\n$/);
  },
);
