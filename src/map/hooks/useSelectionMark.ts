import { useEffect } from "react";
import type { LonLat } from "@/ocean/grid/types";
import type { Position } from "@/ocean/region";
import { revealPosition } from "../reveal";
import { collectionOf, lineThrough, NO_SHAPES, pointAt, showShapes } from "../shapes";

/** Rings a position, and picks out a line, for as long as their sheet is open. */
export function useSelectionMark({ lat, lon }: Position, line?: LonLat[]): void {
  useEffect(() => {
    const marks = [pointAt({ lat, lon }), ...(line ? [lineThrough(line)] : [])];
    showShapes("selection", collectionOf(...marks.map((geometry) => ({ geometry }))));
    return () => showShapes("selection", NO_SHAPES);
  }, [lat, lon, line]);
  useEffect(() => revealPosition({ lat, lon }), [lat, lon]);
}
