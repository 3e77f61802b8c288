import { useEffect } from "react";
import { AppState } from "react-native";
import { TIME_LIMIT_MS } from "@/api/client";
import { log } from "@/platform/logger";
import { syncContent } from "./sync";

/** No oftener than a call may take, so that calls never queue up on a weak signal. */
const CHECK_EVERY_MS = TIME_LIMIT_MS;

const sync = (): void => void syncContent().catch(log.warn);

/** Keeps an open list up with the editor's changes. Returns the way to try again at once. */
export function useContentSync(): () => void {
  useEffect(() => {
    sync();
    const timer = setInterval(() => AppState.currentState === "active" && sync(), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return sync;
}
