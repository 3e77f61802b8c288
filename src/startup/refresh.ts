import { useEffect } from "react";
import { AppState } from "react-native";
import { listenForAlerts } from "@/alerts/listen";
import { refreshTides } from "@/almanac/refresh";
import { forgetFailures, setOffline, useOffline } from "@/api/offline";
import { keepStorage } from "@/platform/install";
import { log } from "@/platform/logger";
import { onConnectionChange } from "@/platform/network";
import { scheduleBackgroundTask } from "./backgroundTask";
import { refreshChanged } from "./refreshChanged";

const WHILE_OPEN_MS = 30 * 60_000;
const WHILE_OFFLINE_MS = 2 * 60_000;

const REFRESHES = [refreshChanged, refreshTides, scheduleBackgroundTask];

function refreshEverything(): void {
  forgetFailures();
  for (const refresh of REFRESHES) refresh().catch((error) => log.error(refresh.name, error));
}

function refreshIfOpen(): void {
  if (AppState.currentState === "active") refreshEverything();
}

/** Asks for news at each opening, when the network changes, and now and then while open. */
export function useRefreshing(): void {
  const offline = useOffline();
  useEffect(() => listenForAlerts(), []);
  useEffect(() => void keepStorage().catch(log.warn), []);
  useEffect(() => {
    const timer = setInterval(refreshIfOpen, offline ? WHILE_OFFLINE_MS : WHILE_OPEN_MS);
    return () => clearInterval(timer);
  }, [offline]);
  useEffect(() => {
    refreshEverything();
    const appState = AppState.addEventListener("change", refreshIfOpen);
    const stopWatching = onConnectionChange((connection) =>
      connection === "none" ? setOffline(true) : refreshEverything(),
    );
    return () => {
      appState.remove();
      stopWatching();
    };
  }, []);
}
