import { useCallback, useEffect } from "react";
import { useChoices } from "@/layers/choices";
import { drawnLevels } from "@/layers/drawing/drawLayers";
import { useShown } from "@/layers/hooks/useShown";
import type { LonLat } from "@/ocean/grid/types";
import type { Work } from "@/ocean/work";
import { useWork } from "@/platform/useWork";
import { breaksIn, depthLinesIn } from "@/water/lines";
import { useRestingView } from "../layout";
import { collectionOf, lineThrough, showShapes } from "../shapes";

function useLinesAs(
  kind: "breaks" | "depth",
  find: () => Work<{ points: LonLat[] }[]> | null,
): void {
  const lines = useWork(find);
  useEffect(() => {
    const parts = (lines ?? []).map(({ points, ...properties }) => ({
      geometry: lineThrough(points),
      properties,
    }));
    showShapes(kind, collectionOf(...parts));
  }, [kind, lines]);
}

export function useLines(): void {
  const view = useRestingView();
  const { waters } = useShown();
  const { breakStrength, ...chosen } = useChoices();
  const breaks = chosen.breaks && waters[chosen.breaks];
  const depthLines = chosen.depthLines && waters.bathy;
  useLinesAs(
    "breaks",
    useCallback(
      () =>
        breaks ? breaksIn(breaks, view.bounds, breakStrength, drawnLevels(breaks, view)) : null,
      [breaks, view, breakStrength],
    ),
  );
  useLinesAs(
    "depth",
    useCallback(
      () =>
        depthLines ? depthLinesIn(depthLines, view.bounds, drawnLevels(depthLines, view)) : null,
      [depthLines, view],
    ),
  );
}
