import { z } from "zod";
import { rememberedStore, useStore } from "@/platform/stores";
import { useMoving, useWhereabouts } from "./position";

const targetSchema = z.object({ lat: z.number(), lon: z.number(), name: z.string() });

export type Target = z.infer<typeof targetSchema>;

const schema = z.object({
  target: targetSchema.nullable().catch(null),
  /** Whether the map keeps the boat in view. */
  following: z.boolean().catch(false),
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

/** Steering somewhere, or at sea and moving or followed. A lost fix does not end it. */
export function useUnderWay(): boolean {
  const { target, following } = useSteering();
  const moving = useMoving();
  const atSea = useWhereabouts() === "sea";
  return target !== null || moving || (atSea && following);
}
