import { clamp } from "../measures";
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

/** A rectangle on a lattice whose y grows southward. */
export type Box = { left: number; top: number; right: number; bottom: number };

export type XY = { x: number; y: number };

export function overlap(a: Box, b: Box): boolean {
  return a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;
}

export function clip(box: Box, limits: Box): Box {
  return {
    left: clamp(box.left, limits.left, limits.right),
    top: clamp(box.top, limits.top, limits.bottom),
    right: clamp(box.right, limits.left, limits.right),
    bottom: clamp(box.bottom, limits.top, limits.bottom),
  };
}

export function enclose(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

export function sizeOf(box: Box): XY {
  return { x: box.right - box.left, y: box.bottom - box.top };
}

export function longSide(box: Box): number {
  return Math.max(box.right - box.left, box.bottom - box.top);
}

export function areaOf(box: Box): number {
  return (box.right - box.left) * (box.bottom - box.top);
}
