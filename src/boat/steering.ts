import { z } from "zod";
import { rememberedStore, useStore } from "@/platform/stores";
import { useWhereabouts } from "./position";

const targetSchema = z.object({ lat: z.number(), lon: z.number(), name: z.string() });

export type Target = z.infer<typeof targetSchema>;

const schema = z.object({
  target: targetSchema.nullable().catch(null),
  /** Whether the map keeps the boat in view. */
  following: z.boolean().catch(false),
  /** Whether the boat has made way at sea of late. */
  moving: z.boolean().catch(false),
});

const steering = rememberedStore("steering", schema);

export function useSteering(): z.infer<typeof schema> {
  return useStore(steering);
}

export function steerTo({ lat, lon, name }: Target): void {
  steering.target = { lat, lon, name };
  steering.following = true;
}

export function stopSteering(): void {
  steering.target = null;
}

export function isFollowing(): boolean {
  return steering.following;
}

export function setFollowing(following: boolean): void {
  steering.following = following;
}

export function setMoving(moving: boolean): void {
  steering.moving = moving;
}

/** Steering somewhere, or at sea and moving or followed. A lost fix does not end it. */
export function useUnderWay(): boolean {
  const { target, following, moving } = useSteering();
  const atSea = useWhereabouts() === "sea";
  return target !== null || (atSea && (following || moving));
}
