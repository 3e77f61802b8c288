import { proxy } from "valtio/vanilla";
import { z } from "zod";
import { clamp } from "@/ocean/measures";
import { REGION } from "@/ocean/region";
import { rememberedStore, useStore } from "@/platform/stores";
import type { Camera } from "./oceanMap";

export const MIN_ZOOM = 3.5;
export const MAX_ZOOM = 12;

/** The map is at rest once it has not moved for this long. */
const REST_MS = 90;

// The first view is the Pacific coast of Costa Rica, where most users fish.
const resting = rememberedStore(
  "map-camera",
  z.object({ lat: z.number().catch(9.3), lon: z.number().catch(-85), zoom: z.number().catch(5.8) }),
);
const motion = proxy<{ camera: Camera | null }>({ camera: null });
let restTimer: ReturnType<typeof setTimeout> | undefined;

/** The map libraries' own "idle" events wait for tiles, which at sea never come. */
export function trackCamera(camera: Camera): void {
  motion.camera = camera;
  clearTimeout(restTimer);
  restTimer = setTimeout(() => Object.assign(resting, camera), REST_MS);
}

export function currentCamera(): Camera {
  return { ...(motion.camera ?? resting) };
}

export function useRestingCamera(): Camera {
  return useStore(resting);
}

export function useMovingCamera(): Camera {
  const atRest = useRestingCamera();
  return useStore(motion).camera ?? atRest;
}

/** Only the centre is held inside the region, so its surroundings can be seen and tapped. */
export function clampCamera({ lat, lon, zoom }: Camera): Camera {
  return {
    lat: clamp(lat, REGION.south, REGION.north),
    lon: clamp(lon, REGION.west, REGION.east),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}
