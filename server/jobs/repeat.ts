import { setTimeout } from "node:timers";
import { messageOf } from "@server/messageOf";

/** Runs `work` now, and again `pauseMs` after each run ends. A failed run is logged, not fatal. */
export async function repeat(
  work: () => Promise<void>,
  pauseMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  try {
    await work();
  } catch (error) {
    if (!signal.aborted) console.error(`error: ${messageOf(error)}`);
  }
  setTimeout(() => repeat(work, pauseMs, signal), pauseMs).unref();
}
