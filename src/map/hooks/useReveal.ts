import { useEffect } from "react";
import { useStore } from "@/platform/stores";
import { useSheetLayout } from "@/ui/sheet/layout";
import { currentCamera } from "../camera";
import type { OceanMap } from "../oceanMap";
import { cameraFor, revealing } from "../reveal";
import { mapLayout } from "../layout";

/** Long enough for a sheet that opens with the target to have claimed its room. */
const SHEET_CHANGE_MS = 120;

export function useReveal(map: OceanMap): void {
  const { target } = useStore(revealing);
  const { screen, legendBottom } = useStore(mapLayout);
  const { left, bottom } = useSheetLayout().covers;

  useEffect(() => {
    const uncovered = {
      left,
      top: legendBottom,
      right: screen.width,
      bottom: screen.height - bottom,
    };
    if (!target || uncovered.bottom <= uncovered.top) return;
    const timer = setTimeout(() => {
      const camera = cameraFor(target, { camera: currentCamera(), screen }, uncovered);
      if (camera) map.moveTo(camera);
      revealing.target = null;
    }, SHEET_CHANGE_MS);
    return () => clearTimeout(timer);
  }, [map, target, screen, legendBottom, left, bottom]);
}
