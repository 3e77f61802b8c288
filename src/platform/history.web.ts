import type { LeaveGuard } from "./history";

/** Holds the browser's Back, Forward and Reload, which the router hears of only afterwards. */
export function guardHistory(isGuarded: () => boolean, guard: LeaveGuard): () => void {
  const listening = new AbortController();
  const { signal } = listening;
  window.navigation?.addEventListener(
    "navigate",
    (event) => {
      if (event.navigationType !== "traverse" || !event.cancelable || !isGuarded()) return;
      event.preventDefault();
      guard(() => window.navigation.traverseTo(event.destination.key));
    },
    { signal },
  );
  window.addEventListener("beforeunload", (event) => isGuarded() && event.preventDefault(), {
    signal,
  });
  return () => listening.abort();
}
