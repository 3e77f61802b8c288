import { useCallback, useEffect } from "react";
import { useChoices } from "@/layers/choices";
import { visibleBreaks } from "@/layers/drawing/visibleBreaks";
import { useChosenGrids } from "@/layers/hooks/useChosenGrids";
import { useWork } from "@/layers/hooks/useWork";
import type { LonLat } from "@/ocean/grid/types";
import { depthLinesIn } from "@/ocean/lines";
import type { Work } from "@/ocean/work";
import { collectionOf, lineThrough, showShapes } from "../shapes";
import { useRestingView } from "../stage";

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
  const { breaks, depthLines } = useChosenGrids();
  const { breakStrength, latestOnly } = useChoices();
  useLinesAs(
    "breaks",
    useCallback(
      () => (breaks ? visibleBreaks(breaks, view, { breakStrength, latestOnly }) : null),
      [breaks, view, breakStrength, latestOnly],
    ),
  );
  useLinesAs(
    "depth",
    useCallback(
      () => (depthLines ? depthLinesIn(depthLines, view.bounds) : null),
      [depthLines, view],
    ),
  );
}
