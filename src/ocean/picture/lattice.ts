import { columnAt, type Box, type XY } from "../grid/geometry";
import type { Geometry } from "../grid/types";
import { latitudeOf, mercatorY } from "../mercator";
import type { Bounds } from "../region";

/** Pixels spaced evenly in Web Mercator. `bounds` are the outer pixels' outer edges. */
export type Frame = {
  bounds: Bounds;
  width: number;
  height: number;
  /** Its pixels are so small on screen that one interpolated value can serve two by two. */
  dense?: boolean;
  /** It shows only while the map moves, so each grid's coarsest overview will do. */
  rough?: boolean;
};

/**
 * A grid's lattice starts at its north-west corner. A unit of x is one column. A unit of y is, in
 * Web Mercator, the height of a row at the equator, where rows are lowest, so none is skipped.
 */
export function onLattice(geometry: Geometry, { west, south, east, north }: Bounds): Box {
  const yOf = (lat: number): number =>
    (mercatorY(geometry.north) - mercatorY(lat)) / geometry.cellHeight;
  return {
    left: columnAt(geometry, west),
    top: yOf(north),
    right: columnAt(geometry, east),
    bottom: yOf(south),
  };
}

/** `pixel` is in lattice units, and the box holds a whole number of them. */
export function frameOf(geometry: Geometry, { left, top, right, bottom }: Box, pixel: XY): Frame {
  const lonOf = (x: number): number => geometry.west + x * geometry.cellWidth;
  const latOf = (y: number): number =>
    latitudeOf(mercatorY(geometry.north) - y * geometry.cellHeight);
  return {
    bounds: { west: lonOf(left), south: latOf(bottom), east: lonOf(right), north: latOf(top) },
    width: Math.round((right - left) / pixel.x),
    height: Math.round((bottom - top) / pixel.y),
  };
}

/** Keeps an edge that already lies on a step from moving for a rounding error. */
const SNAP_TOLERANCE = 1e-6;

export function snapOutward({ left, top, right, bottom }: Box, step: XY): Box {
  return {
    left: Math.floor(left / step.x + SNAP_TOLERANCE) * step.x,
    top: Math.floor(top / step.y + SNAP_TOLERANCE) * step.y,
    right: Math.ceil(right / step.x - SNAP_TOLERANCE) * step.x,
    bottom: Math.ceil(bottom / step.y - SNAP_TOLERANCE) * step.y,
  };
}

/** A pixel's size in degrees of longitude and in `mercatorY`'s units. */
export function pixelSize({ bounds, width, height }: Frame): XY {
  return {
    x: (bounds.east - bounds.west) / width,
    y: (mercatorY(bounds.north) - mercatorY(bounds.south)) / height,
  };
}

/** The latitude of each row's centre. */
export function rowLatitudes(frame: Frame): Float64Array {
  const top = mercatorY(frame.bounds.north);
  const { y } = pixelSize(frame);
  return new Float64Array(frame.height).map((_, row) => latitudeOf(top - (row + 0.5) * y));
}

/** The geometry whose lattice is the frame's pixels. */
export function pixelsAsCells(frame: Frame): Geometry {
  const { bounds, width, height } = frame;
  const { x, y } = pixelSize(frame);
  return { west: bounds.west, north: bounds.north, cellWidth: x, cellHeight: y, width, height };
}

/** The pixels whose centres lie within the bounds. */
export function pixelsWithin(frame: Frame, bounds: Bounds): Box {
  const { left, top, right, bottom } = onLattice(pixelsAsCells(frame), bounds);
  const nearest = (edge: number): number => Math.max(0, Math.round(edge));
  return { left: nearest(left), top: nearest(top), right: nearest(right), bottom: nearest(bottom) };
}

export function powerOfTwoFrom(least: number): number {
  return 2 ** Math.ceil(Math.log2(least));
}
