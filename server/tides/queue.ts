import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import type { Work } from "@/ocean/work";

/** Predictions take at most two thirds of the server's thread, a few milliseconds at a time. */
const SLICE_MS = 4;
const REST_MS = 2;
/** A year at every station twice over, or a thousand phones at one instant. */
const MAX_DAYS_AHEAD = 40_000;

type Waiting<T> = {
  days: number;
  work: Work<T>;
  resolve: (result: T) => void;
  reject: (error: unknown) => void;
};

/** Runs the shortest prediction first, so that a flood of long ones delays nobody else. */
export class PredictionQueue<T> {
  private readonly waiting: Waiting<T>[] = [];

  /** Null when too much would be done before it. */
  add(days: number, work: Work<T>): Promise<T> | null {
    const ahead = this.waiting.filter((other) => other.days <= days);
    if (ahead.reduce((sum, other) => sum + other.days, 0) > MAX_DAYS_AHEAD) return null;
    return new Promise((resolve, reject) => {
      this.waiting.splice(ahead.length, 0, { days, work, resolve, reject });
      if (this.waiting.length === 1) this.drain();
    });
  }

  private async drain(): Promise<void> {
    await nextTurn();
    for (;;) {
      for (const restAt = performance.now() + SLICE_MS; performance.now() < restAt;) {
        this.advance();
        if (this.waiting.length === 0) return;
      }
      await sleep(REST_MS);
    }
  }

  private advance(): void {
    try {
      const step = this.waiting[0].work.next();
      if (step.done) this.waiting.shift()!.resolve(step.value);
    } catch (error) {
      this.waiting.shift()!.reject(error);
    }
  }
}
