/** A long computation that yields every few milliseconds, so that its runner can pause it. */
export type Work<T> = Generator<void, T>;

const SLICE_MS = 12;

export function finish<T>(work: Work<T>): T {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

let sliceEndsAt: number | null = null;

/** All runs share one slice. With one each, five pictures started together would block for five. */
function endOfSlice(): number {
  if (sliceEndsAt === null) {
    sliceEndsAt = performance.now() + SLICE_MS;
    setTimeout(() => (sliceEndsAt = null), 0);
  }
  return sliceEndsAt;
}

/** Hands the thread back between slices. Once aborted it rejects with an "AbortError". */
export async function runInSlices<T>(work: Work<T>, signal?: AbortSignal): Promise<T> {
  // React Native's AbortSignal has neither `throwIfAborted` nor `reason`.
  while (!signal?.aborted) {
    const pauseAt = endOfSlice();
    do {
      const step = work.next();
      if (step.done) return step.value;
    } while (performance.now() < pauseAt);
    await new Promise((resume) => setTimeout(resume, 0));
  }
  throw Object.assign(new Error("The work was aborted."), { name: "AbortError" });
}

const CELLS_PER_STEP = 4_096;

/** Visits each row of an image, yielding after every few thousand cells. */
export function* eachRow(
  { width, height }: { width: number; height: number },
  visit: (row: number) => void,
): Work<void> {
  const rowsPerStep = Math.ceil(CELLS_PER_STEP / width);
  for (let row = 0; row < height; row++) {
    visit(row);
    if ((row + 1) % rowsPerStep === 0) yield;
  }
}
