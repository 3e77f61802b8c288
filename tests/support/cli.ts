import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

/** The packaging check points this at an installed copy. */
export const CLI = process.env.OCEAN_TEST_COMMAND ?? resolve("dist/cli.js");

export function temporaryFolder() {
  return mkdtempSync(join(tmpdir(), "ocean-test-"));
}

/** Runs the built `ocean-fishing` command to its end. */
export function runCli(args: string[], env = {}) {
  return new Promise<{ code: number; stdout: string; stderr: string }>((done) => {
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
      done({ code: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** Starts the built server on a free loopback port and waits for its address. */
export async function serveCli(dataDir: string, args: string[] = [], env = {}) {
  const child = spawn(process.execPath, [CLI, "serve", "--port", "0", "--data", dataDir, ...args], {
    env: { ...process.env, ...env },
  });
  const exited = once(child, "exit");
  let output = "";
  const url = await new Promise<string>((found, failed) => {
    child.stderr.on("data", (chunk) => (output += chunk));
    child.stdout.on("data", (chunk) => {
      output += chunk;
      const address = /The app is at (\S+)/.exec(output);
      if (address) found(address[1]);
    });
    exited.then(() => failed(new Error(`The server stopped:\n${output}`)));
  });
  return {
    url,
    output: () => output,
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await exited;
    },
  };
}
