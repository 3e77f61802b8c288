import { useEffect } from "react";
import { AppState } from "react-native";
import { TIME_LIMIT_MS } from "@/api/client";
import { log } from "@/platform/logger";
import { syncContent } from "./sync";

/** No sooner than a call may take, so that calls never queue up on a weak signal. */
const FIRST_WAIT_MS = TIME_LIMIT_MS;
const LONGEST_WAIT_MS = 15 * 60_000;

const sync = (): void => void syncContent().catch(log.warn);

/** Keeps an open list up with the editor's changes. Returns the way to try again at once. */
export function useContentSync(): () => void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function check(waitMs: number): void {
      if (AppState.currentState !== "background") sync();
      // Each wait doubles, so that a list left open spends little prepaid data.
      timer = setTimeout(() => check(Math.min(2 * waitMs, LONGEST_WAIT_MS)), waitMs);
    }
    check(FIRST_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return sync;
}
