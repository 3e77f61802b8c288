import { proxy, ref } from "valtio/vanilla";
import { useStore } from "@/platform/stores";
import type { DrawnLayer, DrawnLayers, Ranges } from "./drawing/types";

const drawn = proxy({ scales: ref<DrawnLayer[]>([]) });

/** Set with the map's pictures, not with the choices, so that the legend never runs ahead of them. */
export function setDrawnLayers({ base, overlay }: DrawnLayers): void {
  const shared = base?.water.layerId === overlay?.water.layerId;
  drawn.scales = ref([overlay, shared ? null : base].filter((layer) => layer !== null));
}

export function drawnRanges(): Ranges {
  return Object.fromEntries(drawn.scales.map(({ water, range }) => [water.layerId, range]));
}

/** One layer for each variable that can be seen, topmost first. */
export function useDrawnScales(): DrawnLayer[] {
  return useStore(drawn).scales;
}
