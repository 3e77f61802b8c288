import { proxy, ref } from "valtio/vanilla";
import { useStore } from "@/platform/stores";
import type { DrawnLayer, DrawnLayers } from "./drawing/types";

const drawn = proxy({ scales: ref<DrawnLayer[][]>([]) });

/** Set with the map's pictures, not with the choices, so that the legend never runs ahead of them. */
export function setDrawnLayers({ base, overlay }: DrawnLayers): void {
  const layers = [overlay, base].filter((layer) => layer !== null);
  const shared = base && base.grid.info.layerId === overlay?.grid.info.layerId;
  drawn.scales = ref(shared ? [layers] : layers.map((layer) => [layer]));
}

/** The layers on screen, topmost first, grouped by the colour scale that they share. */
export function useDrawnScales(): DrawnLayer[][] {
  return useStore(drawn).scales;
}
