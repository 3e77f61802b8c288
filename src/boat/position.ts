import * as Location from "expo-location";
import { proxy } from "valtio/vanilla";
import type { Position } from "@/ocean/region";
import { log } from "@/platform/logger";
import { useStore } from "@/platform/stores";

const boat = proxy<{ position: Position | null }>({ position: null });
let watch: Promise<Location.LocationSubscription> | null = null;

// Offshore only satellites give a fix, and lower accuracies don't ask them.
const FIXES = { accuracy: Location.Accuracy.High, distanceInterval: 25, timeInterval: 5000 };

/** Null unless location is allowed and has a fix. It never leaves the phone. */
export function useBoatPosition(): Position | null {
  return useStore(boat).position;
}

async function follow(asking: boolean): Promise<boolean> {
  try {
    const { granted } = await (asking
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return false;
    watch ??= Location.watchPositionAsync(
      { ...FIXES, mayShowUserSettingsDialog: asking },
      ({ coords }) => {
        boat.position = { lat: coords.latitude, lon: coords.longitude };
      },
    );
    await watch;
    return true;
  } catch (error) {
    log.warn("Location is unavailable", error);
    watch = null;
    return false;
  }
}

/** Resolves to whether the boat can be followed. */
export function askForLocation(): Promise<boolean> {
  return follow(true);
}

export function followBoatIfAllowed(): Promise<boolean> {
  return follow(false);
}
