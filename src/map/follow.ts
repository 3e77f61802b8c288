import { proxy } from "valtio/vanilla";
import type { Position } from "@/ocean/region";
import { useStore } from "@/platform/stores";

// Two stores, so that a fix each second draws again only what reads the position.
const mode = proxy({ following: false });
const followed = proxy<{ position: Position | null }>({ position: null });

/** Until the user drags the map, or something out of sight is revealed. The colours hold still. */
export function startFollowing(): void {
  mode.following = true;
}

export function stopFollowing(): void {
  mode.following = false;
}

export function useFollowing(): boolean {
  return useStore(mode).following;
}

/** What the map keeps in its middle while it follows. With null it stays where it is. */
export function setFollowedPosition(position: Position | null): void {
  followed.position = position && { lat: position.lat, lon: position.lon };
}

export function useFollowedPosition(): Position | null {
  return useStore(followed).position;
}
