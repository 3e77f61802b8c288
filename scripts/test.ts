import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { installChromiumIfMissing } from "./chromium";

const RUNNERS = ["vitest run", "jest", "playwright test"];

installChromiumIfMissing();

// The tests make hundreds of data folders. All go in one, which is removed however they end.
const scratch = mkdtempSync(join(tmpdir(), "ocean-"));
const env = { ...process.env, TMPDIR: scratch, TEMP: scratch };
const failed = RUNNERS.filter(
  (runner) => spawnSync(runner, { shell: true, stdio: "inherit", env }).status !== 0,
);
rmSync(scratch, { recursive: true, force: true });

if (failed.length > 0) {
  console.error(`Tests failed in: ${failed.join(", ")}`);
  process.exitCode = 1;
}
