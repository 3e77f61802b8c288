import { decode } from "fast-png";
import { openGrid } from "@/ocean/grid/reader";
import type { Field, Geometry, GridInfo, GridLines } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";
import { latitudeOf, mercatorY } from "@/ocean/mercator";
import type { Frame } from "@/ocean/picture/lattice";
import type { Bounds } from "@/ocean/region";

export const SEEDED = { seed: 20260115, numRuns: 100 };
export const PHONE = { width: 360, height: 640 };
export const OPEN_SEA = { west: -95, south: 3, east: -91, north: 7 };

type Cell = { lat: number; lon: number; column: number; row: number };

export function cellsOver(
  { west, south, east, north }: Bounds,
  cellWidth: number,
  cellHeight = cellWidth,
): Geometry {
  const width = Math.round((east - west) / cellWidth);
  const height = Math.round((north - south) / cellHeight);
  return { west, north, cellWidth, cellHeight, width, height };
}

export function planeOf(geometry: Geometry, valueAt: (cell: Cell) => number) {
  const { west, north, cellWidth, cellHeight, width, height } = geometry;
  return new Float32Array(width * height).map((_, cell) => {
    const [column, row] = [cell % width, Math.floor(cell / width)];
    const [lon, lat] = [west + (column + 0.5) * cellWidth, north - (row + 0.5) * cellHeight];
    return valueAt({ lat, lon, column, row });
  });
}

export function fieldOf(geometry: Geometry, ...bands: ((cell: Cell) => number)[]): Field {
  return { geometry, bands: bands.map((valueAt) => planeOf(geometry, valueAt)) };
}

export function withAges(field: Field, ageAt: (cell: Cell) => number): Field {
  return { ...field, ages: new Uint8Array(planeOf(field.geometry, ageAt)) };
}

export function infoOf(layerId: GridInfo["layerId"]): GridInfo {
  const dataDate = layerId === "bathy" ? null : "2026-01-15";
  return {
    layerId,
    variant: "standard",
    dataDate,
    source: "Océano de prueba",
    updateHours: 48,
    simulated: false,
  };
}

export function gridOf(layerId: GridInfo["layerId"], field: Field, lines?: GridLines) {
  return openGrid(encodeGrid(infoOf(layerId), field, lines));
}

/** A seeded stream of numbers from 0 up to 1. */
export function randomFrom(seed: number) {
  return () => ((seed = (Math.imul(seed, 1664525) + 1013904223) | 0) >>> 0) / 2 ** 32;
}

export function centreOf({ bounds, width, height }: Frame, x: number, y: number) {
  const [top, bottom] = [mercatorY(bounds.north), mercatorY(bounds.south)];
  return {
    lon: bounds.west + ((x + 0.5) / width) * (bounds.east - bounds.west),
    lat: latitudeOf(top + ((y + 0.5) / height) * (bottom - top)),
  };
}

/** Decodes with another library, which checks every checksum, and gives each pixel's RGBA. */
export function pixelsOf(png: Uint8Array) {
  const { data, palette, width } = decode(png, { checkCrc: true });
  return (x: number, y: number) => palette[data[y * width + x]];
}
