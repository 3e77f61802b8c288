import { LRUCache } from "lru-cache";
import { existsSync, readdirSync, rmSync, statSync } from "node:fs";
import { join } from "node:path";
import { DAY_MS } from "@/ocean/calendar";
import { folderFault, type DataFolder } from "@server/dataFolder";
import { isSound } from "@server/grids/files";
import { Refusal } from "@server/http/errors";
import { runJob } from "@server/jobs/run";
import { CUT_JOB, cutFolder, cutPath, type Cut } from "./cut";

const LIMITS = {
  /** Some hundreds of areas, each with its week. */
  bytes: 1024 ** 3,
  files: 20_000,
  /** Calls that wait for a cut. A mobile carrier puts many phones behind one address. */
  waiting: 1000,
  waitingPerCaller: 100,
};
/** Longer than a day is listed and then still served. */
const UNUSED_STAY_MS = 11 * DAY_MS;

const CUT_NAME = /^([0-9a-f]{64})_([-\d,]+)_([0-9a-f]{64})\.grid$/;

/** Resolves with a cut of each source, on disk. `caller` is the address that asks. */
export type Cutter = (sources: string[], area: string, caller: string) => Promise<Cut[]>;

/** Keeps the cuts that were used last, and makes others in one child process at a time. */
export function createCutter(data: DataFolder, signal: AbortSignal, limits = LIMITS): Cutter {
  const keyOf = (source: string, area: string): string => `${source} ${area}`;
  const cuts = new LRUCache<string, Cut>({
    max: limits.files,
    maxSize: limits.bytes,
    sizeCalculation: ({ bytes }) => bytes || 1,
    ttl: UNUSED_STAY_MS,
    updateAgeOnGet: true,
    dispose: (cut) => rmSync(cutPath(data, cut), { force: true }),
  });
  const keep = (cut: Cut): unknown => cuts.set(keyOf(cut.source, cut.area), cut);
  cutsOnDisk(data).forEach(keep);

  function held(source: string, area: string): Cut | undefined {
    const cut = cuts.get(keyOf(source, area));
    if (cut && isSound(cutPath(data, cut), cut.checksum)) return cut;
    cuts.delete(keyOf(source, area));
  }

  async function cutMissing(sources: string[], area: string): Promise<Cut[]> {
    const found = sources.map((source) => held(source, area));
    const missing = sources.filter((_, at) => !found[at]);
    if (missing.length === 0) return found as Cut[];
    const fault = folderFault(data);
    // Not 503, which tells a phone that the whole server is out of reach.
    if (fault) throw new Refusal(507, fault.message);
    cuts.purgeStale();
    const made = await runJob(data, CUT_JOB, { sources: missing, area }, signal);
    made.forEach(keep);
    return found.map((cut) => cut ?? made.shift()!);
  }

  const inTurn = createFairQueue(limits);
  return async (sources, area, caller) => {
    const found = sources.map((source) => held(source, area));
    return found.every((cut) => cut !== undefined)
      ? found
      : inTurn(caller, () => cutMissing(sources, area));
  };
}

/** Removes whatever else is there, such as a file that a killed job left half written. */
function cutsOnDisk(data: DataFolder): Cut[] {
  const folder = cutFolder(data);
  return (existsSync(folder) ? readdirSync(folder) : []).flatMap((name) => {
    const [, source, area, checksum] = CUT_NAME.exec(name) ?? [];
    if (source) return { source, area, checksum, bytes: statSync(join(folder, name)).size };
    rmSync(join(folder, name), { force: true, recursive: true });
    return [];
  });
}

type FairQueue = <T>(caller: string, work: () => Promise<T>) => Promise<T>;

/** One piece of work at a time. Each caller has one place in line, so a greedy one delays only itself. */
function createFairQueue(limits: typeof LIMITS): FairQueue {
  const callers = new Map<string, Promise<unknown>[]>();
  let line: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  return (caller, work) => {
    const own = callers.get(caller) ?? [];
    if (waiting >= limits.waiting || own.length >= limits.waitingPerCaller)
      throw new Refusal(429, "Too many areas are waiting to be cut. Try again in a minute.");

    const result = Promise.resolve(own.at(-1)).then(() => {
      const turn = line.then(work);
      line = Promise.allSettled([turn]);
      return turn;
    });
    waiting++;
    callers.set(caller, own);
    own.push(
      Promise.allSettled([result]).then(() => {
        waiting--;
        own.shift();
        if (own.length === 0) callers.delete(caller);
      }),
    );
    return result;
  };
}
