import { useEffect, useMemo } from "react";
import { proxy } from "valtio/vanilla";
import type { MapView } from "@/layers/drawing/types";
import type { Box } from "@/ocean/grid/geometry";
import type { Bounds } from "@/ocean/region";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { useRestingCamera } from "./camera";
import { visibleBounds, type Viewpoint } from "./projection";

/** The bar of buttons at the foot of the map, and the row above it for Mapbox's logo. */
export const BAR_HEIGHT = 44;
export const LOGO_ROW = 28;

/** The map's size, and how far down it the legend reaches, in points. */
export const mapLayout = proxy({ screen: { width: 0, height: 0 }, legendBottom: 0 });

export type RestingView = MapView & Viewpoint;

export function useRestingView(): RestingView {
  const camera = useRestingCamera();
  const { screen } = useStore(mapLayout);
  return useMemo(
    () => ({ camera, screen, bounds: visibleBounds({ camera, screen }) }),
    [camera, screen],
  );
}

/** The part of the screen that neither the strip nor a sheet hides. Null when there is none. */
export function useUncoveredRect(): Box | null {
  const { screen, legendBottom: top } = useStore(mapLayout);
  const { left, bottom: covered } = useSheetLayout().covers;
  const [right, bottom] = [screen.width, screen.height - covered];
  return useMemo(
    () => (bottom > top ? { left, top, right, bottom } : null),
    [left, top, right, bottom],
  );
}

/** The least that a sheet has covered since the map came to rest. */
const leastCover = proxy({ left: 0, bottom: 0 });
let coveredView: RestingView | undefined;

function noteCover(view: RestingView, left: number, bottom: number): void {
  const before = view === coveredView ? leastCover : { left, bottom };
  coveredView = view;
  Object.assign(leastCover, {
    left: Math.min(before.left, left),
    bottom: Math.min(before.bottom, bottom),
  });
}

/** The map screen calls this, so that `useBoundsInSight` knows what showed before a sheet opened. */
export function useCoverTracking(): void {
  const view = useRestingView();
  const { covers, heights } = useSheetLayout();
  // A sheet pulled up to be read still speaks of the water that showed above it.
  const bottom = Math.min(covers.bottom, heights.half);
  useEffect(() => noteCover(view, covers.left, bottom), [view, covers.left, bottom]);
}

/** The water that has been in sight since the map came to rest: under neither strip nor sheet. */
export function useBoundsInSight(): Bounds {
  const view = useRestingView();
  const cover = useStore(leastCover);
  const top = useStore(mapLayout).legendBottom;
  return useMemo(() => visibleBounds(view, { ...cover, top }), [view, cover, top]);
}
