import { folderFault, type DataFolder } from "@server/dataFolder";
import { dayName, type Series } from "@server/grids/days";
import { MEND_JOB } from "@server/grids/jobs";
import { gridsToMend } from "@server/grids/mend";
import { runJob } from "@server/jobs/run";
import { log } from "@server/log";
import { messageOf } from "@server/messageOf";

/** How often a running server looks for damaged files. A look costs one `stat` a file. */
export const MEND_CHECK_MS = 30_000;
const PAUSE_AFTER_FAILURE_MS = 10 * 60_000;

/** Returns a function that rebuilds what is damaged, and says which layers it worked on. */
export function createMender(data: DataFolder, signal: AbortSignal): () => Promise<Series[]> {
  let pausedUntil = 0;
  /** What the disk could not give back: only a feed or `ingest` can. */
  let lost: string[] = [];
  return async () => {
    if (performance.now() < pausedUntil) return [];
    try {
      const unsound = gridsToMend(data);
      lost = unsound.map(dayName).filter((name) => lost.includes(name));
      const damaged = unsound.filter((day) => !lost.includes(dayName(day)));
      if (damaged.length === 0 || folderFault(data)) return [];
      await runJob(data, MEND_JOB, null, signal);
      lost = gridsToMend(data).map(dayName);
      return damaged;
    } catch (error) {
      signal.throwIfAborted();
      log("error", `damaged grids could not be mended: ${messageOf(error)}`);
      pausedUntil = performance.now() + PAUSE_AFTER_FAILURE_MS;
      return [];
    }
  };
}
