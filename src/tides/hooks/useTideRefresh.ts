import { useEffect, useState } from "react";
import { refreshTides } from "@/almanac/refresh";
import { log } from "@/platform/logger";
import { onConnectionChange } from "@/platform/network";

type TideRefresh = { loading: boolean; retry(): void };

/** Refreshes when the screen opens, and when `wanted` or the connection changes. */
export function useTideRefresh(wanted = ""): TideRefresh {
  const [attempt, setAttempt] = useState(0);
  const [finished, setFinished] = useState<string>();
  const request = `${wanted} ${attempt}`;

  useEffect(() => onConnectionChange(() => setAttempt((count) => count + 1)), []);
  useEffect(() => {
    let current = true;
    void refreshTides()
      .catch((error) => log.error("Storing tides failed", error))
      .then(() => current && setFinished(request));
    return () => {
      current = false;
    };
  }, [request]);

  return { loading: finished !== request, retry: () => setAttempt(attempt + 1) };
}
