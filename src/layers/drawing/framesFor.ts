import type { Grid } from "@/ocean/grid/open";
import { planFrames, type Frames } from "@/ocean/picture/frames";
import { frameOf, pixelsAsCells, pixelSize } from "@/ocean/picture/lattice";
import type { MapView } from "./types";

/** The map libraries round a picture's corners to 1/8192 of a tile: this far, for the backdrop. */
const ROUNDING_DEG = 0.003;

/** The detail overlaps the backdrop's hole by a hair, or that rounding would open a seam. */
export function framesFor(grid: Grid, { bounds, screen }: MapView): Frames {
  const { detail, backdrop } = planFrames(grid, bounds, screen);
  if (!detail || !backdrop) return { detail, backdrop };
  const pixel = pixelSize(detail);
  const [x, y] = [pixel.x, pixel.y].map((side) => Math.ceil(ROUNDING_DEG / side));
  const wider = { left: -x, top: -y, right: detail.width + x, bottom: detail.height + y };
  return { detail: frameOf(pixelsAsCells(detail), wider, { x: 1, y: 1 }), backdrop };
}
