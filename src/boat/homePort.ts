import { getBoundsOfDistance } from "geolib";
import { snapshot } from "valtio/vanilla";
import { subscribeKey } from "valtio/vanilla/utils";
import { z } from "zod";
import { inWholeDegrees } from "@/ocean/cuts";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import { intersect, REGION, type Bounds } from "@/ocean/region";
import { rememberedStore, useStore } from "@/platform/stores";

export const METRES_PER_NMI = 1000 * KM_PER_NAUTICAL_MILE;

const portSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** ISO 3166 code, or null far from any port. */
  country: z.string().nullable(),
  /** Null for the whole region. */
  reachNmi: z.number().positive().nullable(),
  /** East of Greenwich is positive, so Costa Rica is -360. */
  utcOffsetMinutes: z.number(),
});

export type HomePort = z.infer<typeof portSchema>;

const home = rememberedStore(
  "home-port",
  z.object({ port: portSchema.nullable().catch(null), dismissed: z.boolean().catch(false) }),
);

export function useHomePort(): HomePort | null {
  return useStore(home).port;
}

export function getHomePort(): HomePort | null {
  return snapshot(home).port;
}

/** Null takes it away. Either way the question has been answered. */
export function setHomePort(port: HomePort | null): void {
  Object.assign(home, { port: port && { ...port }, dismissed: true });
}

/** Also fires when the saved port is restored, unless called after `storesRestored`. */
export function onHomePortChange(listener: () => void): () => void {
  return subscribeKey(home, "port", () => listener());
}

export function useAsksForHomePort(): boolean {
  const { port, dismissed } = useStore(home);
  return !port && !dismissed;
}

export function dismissHomePortCard(): void {
  home.dismissed = true;
}

type Reach = Pick<HomePort, "lat" | "lon" | "reachNmi">;

/** The box around the port's circle, within the region. */
function reachOf({ lat, lon, reachNmi }: Reach): Bounds {
  if (reachNmi === null) return REGION;
  const [southWest, northEast] = getBoundsOfDistance({ lat, lon }, reachNmi * METRES_PER_NMI);
  const box = {
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  };
  return intersect(box, REGION) ?? REGION;
}

/** What is downloaded. Whole degrees let phones share files, and name only a stretch of coast. */
export function areaOf(port: Reach): Bounds {
  return inWholeDegrees(reachOf(port));
}
