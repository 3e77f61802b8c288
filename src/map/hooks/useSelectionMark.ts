import { useEffect } from "react";
import type { LonLat } from "@/ocean/grid/types";
import type { Position } from "@/ocean/region";
import { revealPosition } from "../reveal";
import { collectionOf, lineThrough, NO_SHAPES, pointAt, showShapes } from "../shapes";

/** Returns the function that takes the marks away. */
export function showSelection(position: Position, lines: LonLat[][]): () => void {
  const marks = [pointAt(position), ...lines.map(lineThrough)];
  showShapes("selection", collectionOf(...marks.map((geometry) => ({ geometry }))));
  return () => showShapes("selection", NO_SHAPES);
}

/** Rings a position, and picks out a line, for as long as their sheet is open. */
export function useSelectionMark({ lat, lon }: Position, line?: LonLat[]): void {
  useEffect(() => showSelection({ lat, lon }, line ? [line] : []), [lat, lon, line]);
  useEffect(() => revealPosition({ lat, lon }), [lat, lon]);
}
