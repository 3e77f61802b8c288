import { setTimeout as sleep } from "node:timers/promises";
import { log } from "@server/log";
import { messageOf } from "@server/messageOf";

/** Runs `work` now, and again `pauseMs` after each run ends. A failed run is logged, not fatal. */
export async function repeat(
  work: () => Promise<void>,
  pauseMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await work();
    } catch (error) {
      if (!signal.aborted) log("error", messageOf(error));
    }
    await sleep(pauseMs, undefined, { ref: false });
  }
}
