import { LRUCache } from "lru-cache";
import { finish, type Work } from "../work";
import {
  bandCount,
  CODE_COUNT,
  copyCells,
  emptyCells,
  fromCode,
  MISSING,
  type Cells,
} from "./cells";
import { corrupt, readContainer, type Container, type Header } from "./container";
import { levelsOf, tilesUnder, wholeOf, type CellRect, type Level, type TilePlace } from "./levels";
import { decodeTile } from "./tileCodec";
import type { Field } from "./types";

/** An opened grid file. It holds the compressed bytes; tiles are decoded when they are read. */
export type Grid = Header &
  Omit<Container, "header"> & {
    /** Tells this opening's tiles from others' in the shared cache. */
    id: number;
    /** Of a forecast, those of one step: the first, unless this came from `stepOf`. */
    levels: Level[];
    tileCount: number;
    /** Whether any cell is older than the grid's date. */
    hasAges: boolean;
  };

let opened = 0;

/** Throws `GridFormatError`, as does any later read that meets a damaged tile. */
export function openGrid(bytes: Uint8Array): Grid {
  const { header, chunk, chunkCount } = readContainer(bytes);
  const { info, geometry, coding, oldestAge, modelCount } = header;
  const levels = levelsOf(geometry);
  const tilesPerStep = levels.reduce((sum, level) => sum + level.tileCount, 0);
  const tileCount = tilesPerStep * (info.forecast?.steps.length ?? 1);
  if (chunkCount <= tileCount + modelCount) throw corrupt("tiles are missing");
  const hasAges = oldestAge > 0;
  return {
    info,
    geometry,
    coding,
    oldestAge,
    modelCount,
    id: opened++,
    levels,
    tileCount,
    hasAges,
    chunk,
    chunkCount,
  };
}

const stepGrids = new WeakMap<Grid, Grid[]>();

/** One step of an opened forecast, which reads as any grid does. */
export function stepOf(forecast: Grid, step: number): Grid {
  const known = stepGrids.get(forecast) ?? [forecast];
  stepGrids.set(forecast, known);
  const tilesBefore = (step * forecast.tileCount) / forecast.info.forecast!.steps.length;
  return (known[step] ??= {
    ...forecast,
    id: opened++,
    levels: forecast.levels.map((level) => ({
      ...level,
      firstTile: level.firstTile + tilesBefore,
    })),
  });
}

/** Any block of a level. Cells beyond the grid are missing. */
export function* readCells(
  grid: Grid,
  level: Level,
  rect: CellRect,
  tileAt = readTile,
): Work<Cells> {
  const cells = emptyCells(rect, bandCount(grid.info.layerId), grid.hasAges);
  for (const place of tilesUnder(level, rect)) {
    copyCells(tileAt(grid, place, rect), cells);
    yield;
  }
  return cells;
}

/** For all grids together: some fifteen phone screens of cells. */
const CACHE_BYTES = 16 * 1024 * 1024;
const TILE_OVERHEAD_BYTES = 1024;

const cache = new LRUCache<string, Cells>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ bands, ages }) =>
    bands.reduce((sum, band) => sum + band.byteLength, TILE_OVERHEAD_BYTES + (ages?.length ?? 0)),
});

/** A first read decodes only the strips wanted, and a later one that wants others decodes all. */
export function readTile(grid: Grid, place: TilePlace, wanted: CellRect): Cells {
  const key = keyOf(grid, place);
  const held = cache.get(key);
  if (held && suffices(held, place, wanted)) return held;
  const tile = decodeTile(grid, place, held ? place : wanted);
  cache.set(key, tile);
  return tile;
}

/** As `readTile`, but leaves the cache as it is: a pass over a whole grid would empty it. */
export function peekTile(grid: Grid, place: TilePlace, wanted: CellRect): Cells {
  const held = cache.peek(keyOf(grid, place));
  return held && suffices(held, place, wanted) ? held : decodeTile(grid, place, wanted);
}

function suffices(held: CellRect, place: CellRect, wanted: CellRect): boolean {
  const bottom = Math.min(place.top + place.height, wanted.top + wanted.height);
  return held.top <= Math.max(place.top, wanted.top) && held.top + held.height >= bottom;
}

function keyOf(grid: Grid, place: TilePlace): string {
  return `${grid.id}/${place.index}`;
}

/** Every source cell at once, for the server. A phone reads only what it shows. */
export function decodeField(grid: Grid): Field {
  const [source] = grid.levels;
  const cells = finish(readCells(grid, source, wholeOf(source)));
  const valueOf = new Float32Array(CODE_COUNT).map((_, code) => fromCode(grid.coding, code));
  valueOf[MISSING] = NaN;
  const bands = cells.bands.map((codes) => {
    const values = new Float32Array(codes.length);
    for (let cell = 0; cell < codes.length; cell++) values[cell] = valueOf[codes[cell]];
    return values;
  });
  return { geometry: grid.geometry, bands, ...(cells.ages && { ages: cells.ages }) };
}
