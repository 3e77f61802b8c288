import { useEffect, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time in milliseconds, renewed each minute and whenever the app comes back to the front. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE_MS);
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, []);
  return now;
}
