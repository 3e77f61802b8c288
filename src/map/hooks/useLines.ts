import { useCallback, useEffect } from "react";
import { useOpenGrids } from "@/downloads/openGrids";
import { useChoices } from "@/layers/choices";
import { drawnLevels } from "@/layers/drawing/drawLayers";
import { useShown } from "@/layers/hooks/useShown";
import type { LonLat } from "@/ocean/grid/types";
import type { Work } from "@/ocean/work";
import { useWork } from "@/platform/useWork";
import { usePreferences } from "@/preferences/preferences";
import { depthUnitOf } from "@/preferences/units";
import { breaksIn, depthLinesIn } from "@/water/lines";
import { drawArrows } from "../arrows";
import { useRestingView } from "../layout";
import { depthLevelsAt, earlierBreaksIn } from "../lines";
import type { ShapeKind } from "../oceanMap";
import { collectionOf, lineThrough, NO_SHAPES, showShapes } from "../shapes";

function useLinesAs(kind: ShapeKind, find: () => Work<{ points: LonLat[] }[]> | null): void {
  const lines = useWork(find);
  useEffect(() => {
    const parts = (lines ?? []).map(({ points, ...properties }) => ({
      geometry: lineThrough(points),
      properties,
    }));
    showShapes(kind, collectionOf(...parts));
  }, [kind, lines]);
}

export function useBreakLines(): void {
  const view = useRestingView();
  const open = useOpenGrids();
  const { breaks } = useShown();
  const { breakStrength, earlierBreaks } = useChoices();
  useLinesAs(
    "breaks",
    useCallback(
      () => breaks && breaksIn(breaks, view.bounds, breakStrength, drawnLevels(breaks, view)),
      [breaks, view, breakStrength],
    ),
  );
  useLinesAs(
    "earlierBreaks",
    useCallback(
      () => (breaks && earlierBreaks ? earlierBreaksIn(open, breaks, view, breakStrength) : null),
      [open, breaks, earlierBreaks, view, breakStrength],
    ),
  );
}

export function useDepthLines(): void {
  const view = useRestingView();
  const relief = useShown().depthLines;
  const unit = depthUnitOf(usePreferences());
  useLinesAs(
    "depth",
    useCallback(() => {
      const levels = depthLevelsAt(view.camera.zoom, unit);
      return relief && depthLinesIn(relief, view.bounds, levels, drawnLevels(relief, view));
    }, [relief, unit, view]),
  );
}

export function useArrows(): void {
  const view = useRestingView();
  const { water, opacity } = useShown().arrows ?? {};
  const coordinates = useWork(
    useCallback(() => (water ? drawArrows(water, view) : null), [water, view]),
  );
  useEffect(() => {
    const shapes = coordinates?.length
      ? collectionOf({
          geometry: { type: "MultiLineString", coordinates },
          properties: { opacity },
        })
      : NO_SHAPES;
    showShapes("arrows", shapes);
  }, [coordinates, opacity]);
}
