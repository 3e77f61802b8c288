import type { Bounds } from "../region";
import { columnAt, rowAt } from "./geometry";
import type { Geometry } from "./types";

const TILE_SIZE = 64;
/** A tile is stored in strips of this many rows, which decode alone. */
export const STRIP_ROWS = 8;
const OVERVIEW_STEP = 4;
const COARSEST_SIDE = 256;

/** The source's cells or one overview of them, cut into tiles. */
export type Level = {
  /** Source cells along each side of one of this level's cells. */
  factor: number;
  width: number;
  height: number;
  tilesAcross: number;
  /** The number of its first tile, counting through all levels from the finest. */
  firstTile: number;
  tileCount: number;
};

/** A block of one level's cells. */
export type CellRect = { left: number; top: number; width: number; height: number };

export type TilePlace = CellRect & { index: number };

export function levelsOf(geometry: Geometry): Level[] {
  const levels: Level[] = [];
  for (let factor = 1, firstTile = 0; ; factor *= OVERVIEW_STEP) {
    const width = Math.ceil(geometry.width / factor);
    const height = Math.ceil(geometry.height / factor);
    const tilesAcross = Math.ceil(width / TILE_SIZE);
    const tileCount = tilesAcross * Math.ceil(height / TILE_SIZE);
    levels.push({ factor, width, height, tilesAcross, firstTile, tileCount });
    if (Math.max(width, height) <= COARSEST_SIDE) return levels;
    firstTile += tileCount;
  }
}

export function wholeOf({ width, height }: Level): CellRect {
  return { left: 0, top: 0, width, height };
}

/** The tiles that a block touches, row by row. The block may reach beyond the level. */
export function tilesUnder(level: Level, rect: CellRect): TilePlace[] {
  const firstOf = (cell: number): number => Math.max(0, Math.floor(cell / TILE_SIZE) * TILE_SIZE);
  const right = Math.min(level.width, rect.left + rect.width);
  const bottom = Math.min(level.height, rect.top + rect.height);
  const tiles: TilePlace[] = [];
  if (rect.left >= right || rect.top >= bottom) return tiles;
  for (let top = firstOf(rect.top); top < bottom; top += TILE_SIZE) {
    for (let left = firstOf(rect.left); left < right; left += TILE_SIZE) {
      tiles.push({
        index: level.firstTile + (top * level.tilesAcross + left) / TILE_SIZE,
        left,
        top,
        width: Math.min(TILE_SIZE, level.width - left),
        height: Math.min(TILE_SIZE, level.height - top),
      });
    }
  }
  return tiles;
}

/** Cuts a block between rows of tiles, so that reading it piece by piece decodes each tile once. */
export function cutAtTileRows(level: Level, rect: CellRect): CellRect[] {
  return tilesUnder(level, { ...rect, width: Math.min(1, rect.width) }).map((tile) => {
    const top = Math.max(rect.top, tile.top);
    return { ...rect, top, height: Math.min(rect.top + rect.height, tile.top + tile.height) - top };
  });
}

/** The finest level that holds this many source cells in no more than `budget` of its own. */
export function finestLevelWithin<L extends Pick<Level, "factor">>(
  levels: L[],
  sourceCells: number,
  budget: number,
): L {
  return (
    levels.find(({ factor }) => sourceCells / factor ** 2 <= budget) ?? levels[levels.length - 1]
  );
}

/** The source cells whose centres lie within the bounds. */
export function centresWithin(geometry: Geometry, { west, south, east, north }: Bounds): CellRect {
  const left = Math.round(columnAt(geometry, west));
  const top = Math.round(rowAt(geometry, north));
  const width = Math.round(columnAt(geometry, east)) - left;
  return { left, top, width, height: Math.round(rowAt(geometry, south)) - top };
}

/** Blocks that do not meet share one of no width or no height. */
export function sharedCells(a: CellRect, b: CellRect): CellRect {
  const left = Math.max(a.left, b.left);
  const top = Math.max(a.top, b.top);
  const width = Math.max(0, Math.min(a.left + a.width, b.left + b.width) - left);
  return {
    left,
    top,
    width,
    height: Math.max(0, Math.min(a.top + a.height, b.top + b.height) - top),
  };
}
