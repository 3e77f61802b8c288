import { FINE_CELL_KM } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { cornerValues } from "@/ocean/sample";
import { cellKm, type WaterReading } from "./water";

/** A bottom depth in metres, said no more exactly than the relief's cells allow. */
export type Depth =
  | { kind: "exact" | "about"; metres: number }
  | { kind: "range"; min: number; max: number }
  /** Large cells beside the coast say nothing of the water between them. */
  | { kind: "nearLand" };

/** Above this depth, large cells are out by a factor of two at over a third of places. */
const SHELF_M = 200;
const SHALLOWEST_RANGE_M = 30;

export function depthOf({ grid, value }: WaterReading, position: Position): Depth {
  if (cellKm(grid) <= FINE_CELL_KM) return { kind: "exact", metres: value };
  if (value >= SHELF_M) return { kind: "about", metres: value };
  const corners = cornerValues(grid, position);
  if (corners.length < 4) return { kind: "nearLand" };
  const max = 2 * Math.max(...corners);
  return max > SHALLOWEST_RANGE_M
    ? { kind: "range", min: Math.min(...corners) / 2, max }
    : { kind: "range", min: 0, max: SHALLOWEST_RANGE_M };
}
