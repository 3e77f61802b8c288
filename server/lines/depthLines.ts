import { contours } from "d3-contour";
import type { XY } from "@/ocean/grid/geometry";
import { DEPTH_LEVELS_M } from "@/ocean/grid/lines";
import type { DepthLine, Field } from "@/ocean/grid/types";
import { DEPTH_LINES_M, FINE_CELL_KM, KM_PER_DEGREE } from "@/ocean/measures";
import { toCoordinates } from "./path";

/** A ring around a single cell has five. */
const MIN_POINTS = 6;
const TOLERANCE_CELLS = 0.25;

export function findDepthLines(field: Field): DepthLine[] {
  const { geometry, bands } = field;
  // Large cells would put the shallow lines in the wrong place.
  const isFine = geometry.cellHeight * KM_PER_DEGREE <= FINE_CELL_KM;
  const tracer = contours().size([geometry.width, geometry.height]);
  return (isFine ? Object.values(DEPTH_LEVELS_M).flat() : DEPTH_LINES_M).flatMap((depthM) =>
    tracer
      // The library only indexes its input, though its types ask for an array.
      .contour(bands[0] as unknown as number[], depthM)
      .coordinates.flat()
      .map((ring) => ring.map(([x, y]) => ({ x: x - 0.5, y: y - 0.5 })))
      .flatMap((ring) => soundedStretches(ring, field, depthM))
      .filter((path) => path.length >= MIN_POINTS)
      .map((path) => ({ points: toCoordinates(path, geometry, TOLERANCE_CELLS), depthM })),
  );
}

/** Rings are closed along the grid's rim and the coast, where the bottom is not at their depth. */
function soundedStretches(ring: XY[], field: Field, depthM: number): XY[][] {
  const { width } = field.geometry;
  const excess = (x: number, y: number): number =>
    x < 0 || x >= width ? NaN : field.bands[0][y * width + x] - depthM;

  const stretches: XY[][] = [[]];
  for (const point of ring) {
    const before = excess(Math.floor(point.x), Math.floor(point.y));
    const after = excess(Math.ceil(point.x), Math.ceil(point.y));
    if (before * after <= 0) stretches[stretches.length - 1].push(point);
    else stretches.push([]);
  }
  return stretches;
}
