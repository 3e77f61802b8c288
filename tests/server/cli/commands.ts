import { expect } from "vitest";
import type { Waves, Wind } from "@/ocean/forecast";
import type { Reading } from "@/ocean/probe";
import { runCli } from "@tests/support/cli";

export const CASES = "tests/fixtures/cases";

export async function ingested(dataDir: string, args: string[], env = {}) {
  const { code, stdout, stderr } = await runCli(["ingest", ...args, "--data", dataDir], env);
  expect({ code, stderr }).toEqual({ code: 0, stderr: "" });
  return stdout;
}

export async function probeEntries(dataDir: string, positions: string[], ...flags: string[]) {
  const at = positions.flatMap((position) => ["--at", position]);
  const { stdout } = await runCli(["probe", ...at, ...flags, "--json", "--data", dataDir]);
  return JSON.parse(stdout) as { readings: Reading[]; wind: Wind; waves: Waves }[];
}

/** One layer's reading at each position. */
export async function probed(dataDir: string, layerId: string, positions: string[]) {
  const entries = await probeEntries(dataDir, positions);
  return entries.map(({ readings }) => readings.find((reading) => reading.layerId === layerId)!);
}

/** Runs a command that must fail, and returns the one line that it printed. */
export async function failure(args: string[]) {
  const { code, stdout, stderr } = await runCli(args);
  expect(code).not.toBe(0);
  expect(stderr).toMatch(/^error: .+\n$/);
  return stdout + stderr;
}
