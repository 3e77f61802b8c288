import { useMemo } from "react";
import { proxy } from "valtio/vanilla";
import type { MapView } from "@/layers/drawing/types";
import type { Bounds } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { useRestingCamera } from "./camera";
import { visibleBounds, type Viewpoint } from "./projection";

/** The map's size, and how far down it the legend reaches, in points. */
export const stage = proxy({ screen: { width: 0, height: 0 }, legendBottom: 0 });

export type RestingView = MapView & Viewpoint;

export function useRestingView(): RestingView {
  const camera = useRestingCamera();
  const { screen } = useStore(stage);
  return useMemo(
    () => ({ camera, screen, bounds: visibleBounds({ camera, screen }) }),
    [camera, screen],
  );
}

/** The part of the map that the sheet does not hide. */
export function useUncoveredBounds(): Bounds {
  const view = useRestingView();
  const { covers, heights } = useSheetLayout();
  // A sheet pulled up to be read still speaks of the water that showed above it.
  const bottom = Math.min(covers.bottom, heights.half);
  return useMemo(
    () => visibleBounds(view, { left: covers.left, bottom }),
    [view, covers.left, bottom],
  );
}
