import { useEffect } from "react";
import { AppState } from "react-native";
import { proxy } from "valtio/vanilla";
import { useNow } from "@/platform/clock";
import { useStore } from "@/platform/stores";
import { PRESENT, type Moment } from "./timeline";

export type MapMoment = Moment & { playing: boolean; now: number };

// Never remembered: a map that opened on an old day would be taken for today's.
const moment = proxy<MapMoment>({ ...PRESENT, playing: false, now: Date.now() });

export function useMoment(): MapMoment {
  return useStore(moment);
}

export function showMoment(to: Moment, { playing = false } = {}): void {
  Object.assign(moment, to, { playing });
}

export function stopPlaying(): void {
  moment.playing = false;
}

/** Keeps a forecast at the present hour, and goes back to the present when the app is left. */
export function usePresentKeeping(): void {
  const now = useNow();
  useEffect(() => {
    moment.now = now;
    if (moment.time !== null && moment.time <= now) moment.time = null;
  }, [now]);
  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "background") showMoment(PRESENT);
    });
    return () => appState.remove();
  }, []);
}
