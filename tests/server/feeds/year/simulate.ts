import assert from "node:assert/strict";
import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { clearTimeout, setTimeout } from "node:timers";
import { daysBetween } from "@/ocean/calendar";
import { CLI, temporaryFolder } from "@tests/support/cli";
import { checkHealth, checkRecovered, downloadAll, type Served } from "./checks";
import { pick, planFaults, startWorld, STEPS_A_DAY, timeOf, TWO_ROUNDS, type Fault } from "./world";

const MACHINE = resolve("tests/server/feeds/year/machine.cjs");

export type DayReport = {
  day: number;
  files: number;
  diskBytes: number;
  heapUsed: number;
  rss: number;
};

type Plan = {
  seed: number;
  days: number;
  faultCount: number;
  /** One process runs all the jobs of a server, which is much quicker. */
  reusesJobs?: boolean;
  /** To run a part of the days, on the folder that the part before left. */
  part?: { from: number; to: number; folder: string };
  onDay?: (report: DayReport) => void;
};

/** The built server, run by its own schedule on a clock that moves three hours at a time. */
function simulatedServer(folder: string, list: string) {
  let child: ChildProcess;
  let output = "";
  const server = {
    url: "",
    log: () => output,
    kill: () => child?.kill("SIGKILL"),
    order: (order: string | object) => child.send(order, () => {}),
    /** Undefined if the server ends first. */
    async answer() {
      const waiting = new AbortController();
      const { signal } = waiting;
      const [message] = await Promise.race([
        once(child, "message", { signal }),
        once(child, "close", { signal }).then(() => []),
      ]);
      waiting.abort();
      return message;
    },
    /** Resolves once the server has done all that was due. It is started again only after a kill. */
    async runOn(machine: { now: number; fullFor: string | null; reusesJobs?: boolean }) {
      let address: Promise<string> | undefined;
      if (child?.connected) server.order(machine);
      else {
        child = fork(CLI, ["serve", "--port", "0", "--data", folder, "--feeds", list], {
          env: {
            ...process.env,
            NODE_OPTIONS: `--require "${MACHINE}"`,
            SIMULATED_MACHINE: JSON.stringify(machine),
          },
          execArgv: ["--expose-gc"],
          silent: true,
        });
        address = new Promise((found) => {
          for (const stream of [child.stdout, child.stderr]) {
            stream!.on("data", (text) => {
              output = (output + text).slice(-3000);
              if (text.includes("The app is at")) found(/is at (\S+)/.exec(text)![1]);
            });
          }
        });
      }
      if (await server.answer()) server.url = (await address) ?? server.url;
      else if (child.killed) await server.runOn(machine);
      else throw new Error("the server stopped by itself");
    },
  };
  return server;
}

function damageFile(grids: string, luck: number) {
  const names = existsSync(grids)
    ? readdirSync(grids).filter((name) => name.endsWith(".grid"))
    : [];
  if (names.length === 0) return undefined;
  const name = pick(names.sort(), luck);
  const path = join(grids, name);
  const flipBit = () =>
    writeFileSync(
      path,
      readFileSync(path).map((byte, at) => byte ^ +(at === 99)),
    );
  pick([() => rmSync(path), () => truncateSync(path, 50), flipBit], (luck * 1000) % 1)();
  return name.replace(".grid", "");
}

/** Runs the server through seeded faults, and throws at the first thing that it gets wrong. */
export async function simulate({ seed, days, faultCount, reusesJobs, part, onDay }: Plan) {
  const { from, to, folder } = part ?? { from: 0, to: days, folder: temporaryFolder() };
  const grids = join(folder, "grids");
  const faults = planFaults(seed, days * STEPS_A_DAY, faultCount);
  const tally = { faults: 0, kills: 0, steps: 0, illSteps: 0, recoveries: 0 };
  let killAfterMs: number | undefined;
  let killTimer: NodeJS.Timeout | undefined;
  const world = await startWorld(faults, {
    onHang: () => server.order("time out"),
    // A kill waits for a download, so that it falls on the work.
    onFile() {
      if (killAfterMs === undefined) return;
      killTimer ??= setTimeout(() => {
        killAfterMs = undefined;
        tally.kills++;
        server.kill();
      }, killAfterMs);
    },
  });
  const server = simulatedServer(folder, world.list);
  const readHealth = async () => (await fetch(`${server.url}/health`)).json();
  const isQuiet = (step: number) =>
    faults.every((fault) => step < fault.from || step >= fault.to + TWO_ROUNDS);
  let served: Served | undefined;

  async function strike({ kind, luck }: Fault) {
    tally.faults++;
    if (kind === "kill") killAfterMs = 500 * luck;
    if (kind === "lost grids") rmSync(grids, { recursive: true, force: true });
    const damaged = kind === "damaged file" ? damageFile(grids, luck) : undefined;
    const listed = served ? [...served.sst, ...served.wind] : [];
    for (const { url } of listed.filter(
      (grid) => kind === "lost grids" || grid.url.endsWith(`/${damaged}`),
    )) {
      assert.equal((await fetch(server.url + url)).status, 404, "a damaged grid is served");
      assert.match(JSON.stringify((await readHealth()).problems), /gridDamaged/);
      served = undefined;
    }
  }

  async function runStep(step: number) {
    world.moveTo(step);
    for (const fault of faults) if (fault.from === step) await strike(fault);
    const fills = world.active("disk fills").length > 0 ? grids : null;
    await server.runOn({
      reusesJobs,
      now: timeOf(step),
      fullFor: world.active("full disk").length > 0 ? folder : fills,
    });
    // The work was done before the kill fell, so the next download gets a quicker one.
    if (killTimer && killAfterMs) killAfterMs /= 2;
    clearTimeout(killTimer);
    killTimer = undefined;

    const before = served?.sst[0];
    served = await downloadAll(server.url);
    const [latest] = served.sst;
    if (before && before.cover > 0.5 && daysBetween(before.dataDate, latest.dataDate) <= 3) {
      assert(latest.cover > 0.5, "a sliver replaced good cover");
    }
    const health = await readHealth();
    checkHealth(health, served, faults, step);
    if (isQuiet(step)) checkRecovered(served, world, step);
    tally.steps++;
    if (!health.ok) tally.illSteps++;
    if (isQuiet(step) && !isQuiet(step - 1)) tally.recoveries++;
  }

  let step = from * STEPS_A_DAY;
  try {
    for (let day = from + 1; day <= to; day++) {
      for (; step < day * STEPS_A_DAY; step++) await runStep(step);
      if (!onDay) continue;
      const sizes = readdirSync(folder, { recursive: true, encoding: "utf8" }).map(
        (name) => statSync(join(folder, name)).size,
      );
      server.order("weigh");
      const { heapUsed, rss } = await server.answer();
      onDay({ day, files: sizes.length, diskBytes: sizes.reduce((a, b) => a + b), heapUsed, rss });
    }
    return tally;
  } catch (cause) {
    const near = faults.filter((fault) => fault.from <= step && step < fault.to + 2 * TWO_ROUNDS);
    const facts = JSON.stringify({ near, health: await readHealth().catch(String) });
    throw new Error(`Seed ${seed}, step ${step}: ${cause}\n${facts}\n${server.log()}`, { cause });
  } finally {
    server.kill();
    world.stop();
  }
}
