import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { finish, runInSlices } from "@/ocean/work";

let now = 0;
const nextTurn = () => new Promise((resume) => setTimeout(resume));

function* steps(count: number) {
  for (let step = 0; step < count; step++) {
    now += 2;
    yield;
  }
  return count;
}

beforeEach(async () => {
  await nextTurn();
  now = 0;
  vi.spyOn(performance, "now").mockImplementation(() => now);
});
afterEach(() => vi.restoreAllMocks());

test("work gives the same result at once and in slices", async () => {
  expect([finish(steps(40)), await runInSlices(steps(40))]).toEqual([40, 40]);
});

test("runs that start together share one slice before the thread is handed back", async () => {
  const runs = [1, 2, 3].map(() => runInSlices(steps(40)));
  expect(now).toBe(12 + 2 + 2);
  expect(await Promise.all(runs)).toEqual([40, 40, 40]);
});

test("an aborted run rejects and does no more, with a signal as bare as React Native's", async () => {
  const signal = { aborted: false };
  const run = runInSlices(steps(40), signal as AbortSignal);
  signal.aborted = true;
  await expect(run).rejects.toMatchObject({ name: "AbortError" });
  expect(now).toBe(12);
});
