import { useEffect, useState } from "react";
import { runInSlices, type Work } from "@/ocean/work";
import { log } from "./logger";

/**
 * Runs memoised work between frames. The last result stays until the next is ready; work that a
 * newer one overtakes is dropped, and work that fails leaves null, never an outdated result.
 */
export function useWork<T>(start: () => Work<T> | null): T | null {
  const [result, setResult] = useState<T | null>(null);
  useEffect(() => {
    const overtaken = new AbortController();
    const work = start();
    void Promise.resolve(work && runInSlices(work, overtaken.signal))
      .catch((error) => {
        if (!overtaken.signal.aborted) log.error("Drawing failed", error);
        return null;
      })
      .then((done) => overtaken.signal.aborted || setResult(done));
    return () => overtaken.abort();
  }, [start]);
  return result;
}
