import { getDistance } from "geolib";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { proxy, ref, subscribe } from "valtio/vanilla";
import { placeOf, type Probe } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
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
let stopWatch: (() => void) | undefined;
let restarts = 0;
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

function replaceWatch(stopNew?: () => void): void {
  stopWatch?.();
  stopWatch = stopNew;
}

/**
 * Starts a new watch if anyone needs one, and only then ends the old: a receiver that is switched off
 * while it searches must begin again. `known` saves asking the phone twice.
 */
async function restartWatch(known?: Access): Promise<void> {
  const restart = ++restarts;
  clearTimeout(restartTimer);
  // Timers stand still while the phone sleeps.
  if (!liveFix()) loseFix();
  if (users.size === 0 || AppState.currentState === "background") return replaceWatch();

  try {
    const access = known ?? (await receiver.access(false));
    if (restart !== restarts) return;
    boat.access = access;
    if (access !== "allowed") {
      loseFix();
      // The switch can be turned on without leaving the app.
      if (access === "off") restartIn(RETRY_MS);
      return replaceWatch();
    }
    restartIn(SILENCE_MS);
    let reports = 0;
    const stop = await receiver.watch(
      (report) => {
        const fix = readFix(report, reports++ === 0);
        if (!fix) return;
        restartIn(SILENCE_MS);
        takeFix(fix);
      },
      () => restartIn(RETRY_MS),
    );
    if (restart === restarts) replaceWatch(stop);
    else stop();
  } catch (error) {
    log.warn("Location is unavailable", error);
    if (restart === restarts) restartIn(RETRY_MS);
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

/** Reads one thing, so that a screen is not drawn again by fixes that leave it alone. */
function useBoat<T>(read: () => T): T {
  useEffect(() => watchFixes(), []);
  return useSyncExternalStore(onBoatChange, read);
}

export function useHasLiveFix(): boolean {
  return useBoat(() => boat.live !== null);
}

/** Changes every second or two. Null once the fix is old. */
export function useLiveFix(): Fix | null {
  return useBoat(() => boat.live);
}

/** However old: for showing where the boat was, never for steering. */
export function useLastFix(): Fix | null {
  return useBoat(() => boat.last);
}

/** As `useLiveFix`, but it changes only once the boat has moved 25 m. */
export function useBoatPosition(): Fix | null {
  return useBoat(() => boat.position);
}

/** A moving position as it was, until it has gone so far. For work that a few metres can't change. */
export function useSteadied<Place extends Position>(position: Place, metres: number): Place {
  const [held, setHeld] = useState(position);
  if (getDistance(held, position) < metres) return held;
  setHeld(position);
  return position;
}

export function useWhereabouts(): Boat["whereabouts"] {
  return useBoat(() => boat.whereabouts);
}

/** Whether the boat has made way at sea of late. */
export function useMoving(): boolean {
  return useBoat(() => boat.moving);
}

export function useLocationAccess(): Access | null {
  return useBoat(() => boat.access);
}
