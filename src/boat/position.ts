import { getDistance } from "geolib";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { proxy, ref, subscribe } from "valtio/vanilla";
import { placeOf, type Probe } from "@/ocean/probe";
import { log } from "@/platform/logger";
import { createFixReader, makesWay, OLD_AFTER_MS, type Access, type Fix } from "./fix";
import { receiver } from "./receiver";

type Boat = {
  /** Null until the phone has been asked. */
  access: Access | null;
  last: Fix | null;
  live: Fix | null;
  position: Fix | null;
  /** Of the last fix. */
  whereabouts: Probe["place"] | null;
  moving: boolean;
};

const boat = proxy<Boat>({
  access: null,
  last: null,
  live: null,
  position: null,
  whereabouts: null,
  moving: false,
});

const POSITION_STEP_M = 25;
/** A boat that stops for a fish is still on its trip. One at the dock soon is not. */
const LONGEST_STOP_MS = { sea: 3_600_000, land: 120_000, outside: 0 };
const RETRY_MS = 5000;
/** Android reports no error when a watch dies, and a browser is silent while the boat is still. */
const SILENCE_MS = 20_000;

const readFix = createFixReader();
const users = new Set<(fix: Fix) => void>();
let madeWayAt = -Infinity;
let appState: { remove(): void } | undefined;
let watch: AbortController | undefined;
let restartTimer: ReturnType<typeof setTimeout> | undefined;
let ageTimer: ReturnType<typeof setTimeout> | undefined;

function loseFix(): void {
  boat.live = null;
  boat.position = null;
}

function takeFix(fix: Fix): void {
  boat.last = ref(fix);
  boat.whereabouts = placeOf(fix);
  if (boat.whereabouts === "sea" && makesWay(fix)) madeWayAt = fix.fixedAt;
  boat.moving = Date.now() - madeWayAt < LONGEST_STOP_MS[boat.whereabouts];

  clearTimeout(ageTimer);
  const liveForMs = fix.fixedAt + OLD_AFTER_MS - Date.now();
  if (liveForMs <= 0) return loseFix();
  ageTimer = setTimeout(loseFix, liveForMs);
  boat.live = fix;
  if (!boat.position || getDistance(boat.position, fix) >= POSITION_STEP_M) {
    boat.position = fix;
  }
  for (const onFix of users) onFix(fix);
}

function restartIn(delayMs: number): void {
  clearTimeout(restartTimer);
  restartTimer = setTimeout(() => void restartWatch(), delayMs);
}

/** Ends the watch, and starts another if anyone needs it. `known` saves asking the phone again. */
async function restartWatch(known?: Access): Promise<void> {
  watch?.abort();
  clearTimeout(restartTimer);
  // Timers stand still while the phone sleeps.
  if (!liveFix()) loseFix();
  if (users.size === 0 || AppState.currentState === "background") return;

  const { signal } = (watch = new AbortController());
  try {
    const access = known ?? (await receiver.access(false));
    if (signal.aborted) return;
    boat.access = access;
    if (access !== "allowed") {
      loseFix();
      return restartIn(RETRY_MS);
    }
    restartIn(SILENCE_MS);
    let reports = 0;
    const stop = await receiver.watch(
      (report) => {
        const fix = !signal.aborted && readFix(report, reports++ === 0);
        if (!fix) return;
        restartIn(SILENCE_MS);
        takeFix(fix);
      },
      () => signal.aborted || restartIn(RETRY_MS),
    );
    if (signal.aborted) stop();
    else signal.addEventListener("abort", stop);
  } catch (error) {
    log.warn("Location is unavailable", error);
    if (!signal.aborted) restartIn(RETRY_MS);
  }
}

/**
 * Calls back with each live fix, if location is allowed. The receiver runs only while someone
 * watches and the app is in front. No position leaves the phone.
 */
export function watchFixes(onFix?: (fix: Fix) => void): () => void {
  const user = (fix: Fix): void => onFix?.(fix);
  if (users.add(user).size === 1) {
    appState = AppState.addEventListener("change", () => void restartWatch());
    void restartWatch();
  }
  return () => {
    if (!users.delete(user) || users.size > 0) return;
    appState?.remove();
    void restartWatch();
  };
}

/** Asks for permission and, where the system can, to switch location on. */
export async function requestAccess(): Promise<Access> {
  if (liveFix()) return "allowed";
  const access = await receiver.access(true).catch((error): Access => {
    log.warn("Location is unavailable", error);
    return "off";
  });
  boat.access = access;
  await restartWatch(access);
  return access;
}

export function liveFix(): Fix | null {
  return boat.live && Date.now() - boat.live.fixedAt < OLD_AFTER_MS ? boat.live : null;
}

const onBoatChange = (changed: () => void): (() => void) => subscribe(boat, changed, true);

/** One field, so that a screen is not drawn again by fixes that leave it alone. */
function useBoat<Key extends keyof Boat>(key: Key): Boat[Key] {
  useEffect(() => watchFixes(), []);
  return useSyncExternalStore(onBoatChange, () => boat[key]);
}

/** Changes every second or two. Null once the fix is old. */
export function useLiveFix(): Fix | null {
  return useBoat("live");
}

/** However old: for showing where the boat was, never for steering. */
export function useLastFix(): Fix | null {
  return useBoat("last");
}

/** As `useLiveFix`, but it changes only once the boat has moved 25 m. */
export function useBoatPosition(): Fix | null {
  return useBoat("position");
}

export function useWhereabouts(): Boat["whereabouts"] {
  return useBoat("whereabouts");
}

/** Whether the boat has made way at sea of late. */
export function useMoving(): boolean {
  return useBoat("moving");
}

export function useLocationAccess(): Access | null {
  return useBoat("access");
}
