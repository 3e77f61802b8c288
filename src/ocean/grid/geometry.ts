import type { Bounds } from "../region";
import type { Geometry } from "./types";

export function boundsOf({ west, north, cellWidth, cellHeight, width, height }: Geometry): Bounds {
  return { west, north, east: west + width * cellWidth, south: north - height * cellHeight };
}

/** Cells from the west edge, with a fraction: the first cell's centre is at 0.5. */
export function columnAt({ west, cellWidth }: Geometry, lon: number): number {
  return (lon - west) / cellWidth;
}

export function rowAt({ north, cellHeight }: Geometry, lat: number): number {
  return (north - lat) / cellHeight;
}
