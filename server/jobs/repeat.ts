import { setTimeout as sleep } from "node:timers/promises";
import { log } from "@server/log";
import { messageOf } from "@server/messageOf";

/**
 * Runs `work` now, and again `pauseMs` after each run ends. A failed run is logged, not fatal.
 * Returns a function that skips the pause under way, or the next one.
 */
export function repeat(
  work: () => Promise<unknown>,
  pauseMs: number,
  signal: AbortSignal,
): () => void {
  let pause: AbortController;
  async function loop(): Promise<void> {
    do {
      pause = new AbortController();
      await work().catch((error) => signal.aborted || log("error", messageOf(error)));
      await sleep(pauseMs, undefined, { ref: false, signal: pause.signal }).catch(() => {});
    } while (!signal.aborted);
  }
  loop();
  return () => pause.abort();
}
