import { getDistance } from "geolib";
import simplify from "simplify-js";
import { ref } from "valtio/vanilla";
import { z } from "zod";
import type { Fix } from "@/boat/fix";
import { HOUR_MS } from "@/ocean/calendar";
import { placeOf } from "@/ocean/probe";
import { rememberedStore, useStore } from "@/platform/stores";

const STEP_M = 50;
/** Further than this between two points, the way between them is unknown and is not drawn. */
const GAP_M = 1000;
const WORST_ACCURACY_M = 100;
/** A leg is simplified as it fills, so that no fix pays for the whole day. */
const POINTS_PER_LEG = 64;
/** About 10 m. */
const TOLERANCE_DEG = 0.0001;
/** Some 700 nautical miles. */
const MOST_LEGS = 400;
/** So that midnight does not wipe a night's fishing. */
const ALWAYS_KEPT_MS = 8 * HOUR_MS;

/** `x` is the longitude. */
const legSchema = z.object({
  endedAt: z.number(),
  points: z.array(z.object({ x: z.number(), y: z.number() })).min(1),
});

type Leg = z.infer<typeof legSchema>;

const trail = rememberedStore(
  "trail",
  z.object({
    legs: z
      .array(legSchema)
      .catch(() => [])
      .transform((legs): Leg[] => ref(legs)),
  }),
);

export function useTrail(): Leg[] {
  return useStore(trail).legs;
}

export function todaysLegs(legs: Leg[], now: number): Leg[] {
  const since = Math.min(new Date(now).setHours(0, 0, 0, 0), now - ALWAYS_KEPT_MS);
  return legs.filter(({ endedAt }) => endedAt >= since);
}

/** The same legs, if the fix adds nothing. */
export function withFix(legs: Leg[], fix: Fix): Leg[] {
  const leg = legs.at(-1);
  const end = leg?.points.at(-1);
  const metres = end ? getDistance({ lon: end.x, lat: end.y }, fix) : Infinity;
  const isRough = (fix.accuracyM ?? 0) > WORST_ACCURACY_M;
  if (metres < STEP_M || isRough || placeOf(fix) !== "sea") return legs;

  const point = { x: Number(fix.lon.toFixed(5)), y: Number(fix.lat.toFixed(5)) };
  const endingHere = (...points: Leg["points"]): Leg => ({
    endedAt: fix.fixedAt,
    points: [...points, point],
  });
  const kept = todaysLegs(legs, fix.fixedAt).slice(-MOST_LEGS);
  if (!leg || !end || kept.length === 0 || metres > GAP_M) return [...kept, endingHere()];
  const before = kept.slice(0, -1);
  return leg.points.length < POINTS_PER_LEG
    ? [...before, endingHere(...leg.points)]
    : [...before, { ...leg, points: simplify(leg.points, TOLERANCE_DEG, true) }, endingHere(end)];
}

export function extendTrail(fix: Fix): void {
  trail.legs = ref(withFix(trail.legs, fix));
}
