import { build } from "esbuild";
import { execFile } from "node:child_process";
import { rmSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { temporaryFolder } from "@tests/support/cli";
import { SEEDED } from "../grids";

test("100,000 mutated files each give a grid or a clear error, never a hang", async () => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const outfile = join(folder, "fuzzer.mjs");
  await build({
    entryPoints: ["tests/ocean/grid/fuzzer.ts"],
    outfile,
    bundle: true,
    format: "esm",
  });

  // A process of its own can be stopped in an endless loop, and its memory can be capped.
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--max-old-space-size=128", outfile, "100000", String(SEEDED.seed)],
    { timeout: 240_000 },
  );

  const { read, refused, peakMegabytes } = JSON.parse(stdout);
  expect(read + refused).toBe(100_000);
  expect(Math.min(read, refused)).toBeGreaterThan(5_000);
  expect(peakMegabytes).toBeLessThan(400);
}, 300_000);
