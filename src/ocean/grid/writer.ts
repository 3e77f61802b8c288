import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";
import { bandCount, codingOf, copyCells, emptyCells, MISSING, toCode, type Cells } from "./cells";
import { writeContainer, type Header } from "./container";
import { levelsOf, tilesUnder, wholeOf, type Level } from "./levels";
import { encodeLines } from "./lines";
import { encodeTiles } from "./tileCodec";
import { encodeTileTotals } from "./tileTotals";
import type { Field, GridInfo, GridLines } from "./types";

/**
 * The same values always give the same bytes. Impossible values are stored as missing. A forecast
 * has a field for each step, all on the same cells.
 */
export function encodeGrid(
  info: GridInfo,
  content: Field | Field[],
  lines?: GridLines,
): Uint8Array {
  const fields = [content].flat();
  if (fields.length !== (info.forecast?.steps.length ?? 1))
    throw new RangeError("A grid needs one field for each step.");
  const [{ geometry }] = fields;
  const sources = fields.map((field) => quantize(info.layerId, { ...field, geometry }));
  return encodeCells({ info, geometry, coding: codingOf(info.layerId) }, sources, lines);
}

/** As `encodeGrid`, for values that are codes already. Each block starts at row and column 0. */
export function encodeCells(
  { info, geometry, coding }: Pick<Header, "info" | "geometry" | "coding">,
  sources: Cells[],
  lines?: GridLines,
): Uint8Array {
  const oldestAge = oldestAgeIn(sources[0]);
  const { tiles, models } = encodeTiles(
    sources.flatMap((source) => levelsOf(geometry).flatMap((level) => cutTiles(source, level))),
    oldestAge,
  );
  const header = { info, geometry, coding, oldestAge, modelCount: models.length };
  // Only a file for phones is given lines, and only phones need the totals.
  const totals = lines ? encodeTileTotals(header, sources[0]) : null;
  return writeContainer(header, [
    ...tiles,
    ...models,
    ...encodeLines(geometry, lines ?? {}, totals),
  ]);
}

function oldestAgeIn({ ages }: Cells): number {
  let oldest = 0;
  for (let cell = 0; ages && cell < ages.length; cell++)
    if (ages[cell] > oldest) oldest = ages[cell];
  return oldest;
}

function cutTiles(source: Cells, level: Level): Cells[] {
  const cells = level.factor === 1 ? source : overviewOf(source, level);
  return tilesUnder(level, wholeOf(level)).map((place) => {
    const tile = emptyCells(place, cells.bands.length, cells.ages !== null);
    copyCells(cells, tile);
    return tile;
  });
}

function quantize(layerId: LayerId, { geometry: { width, height }, bands, ages }: Field): Cells {
  const count = width * height;
  const planes = ages ? [...bands, ages] : bands;
  if (bands.length !== bandCount(layerId) || planes.some((plane) => plane.length !== count)) {
    throw new RangeError(`A ${layerId} grid needs ${bandCount(layerId)} × ${count} values.`);
  }

  const coding = codingOf(layerId);
  const highest = Math.round(toCode(coding, LAYERS[layerId].possible.max));
  const cells = emptyCells({ left: 0, top: 0, width, height }, bands.length, false);
  for (let cell = 0; cell < count; cell++) {
    let valid = true;
    for (let band = 0; band < bands.length; band++) {
      const code = Math.round(toCode(coding, bands[band][cell]));
      cells.bands[band][cell] = code;
      valid &&= code > MISSING && code <= highest;
    }
    if (!valid) for (const codes of cells.bands) codes[cell] = MISSING;
    else if (ages?.[cell]) (cells.ages ??= new Uint8Array(count))[cell] = ages[cell];
  }
  return cells;
}

/**
 * The source cell at a block's middle decides whether the block has data, and of which day, so
 * clouds cover the same share at every level. Its value is the mean of that day's cells.
 */
function overviewOf(source: Cells, level: Level): Cells {
  const { factor } = level;
  const { width, height, ages } = source;
  const overview = emptyCells(wholeOf(level), source.bands.length, ages !== null);

  source.bands.forEach((codes, band) => {
    for (let top = 0, target = 0; top < height; top += factor) {
      const bottom = Math.min(height, top + factor);
      for (let left = 0; left < width; left += factor, target++) {
        const right = Math.min(width, left + factor);
        const middle = ((top + bottom) >> 1) * width + ((left + right) >> 1);
        if (codes[middle] === MISSING) continue;

        let sum = 0;
        let count = 0;
        for (let row = top; row < bottom; row++) {
          for (let cell = row * width + left; cell < row * width + right; cell++) {
            if (codes[cell] === MISSING || (ages && ages[cell] !== ages[middle])) continue;
            sum += codes[cell];
            count++;
          }
        }
        overview.bands[band][target] = Math.round(sum / count);
        if (ages && overview.ages) overview.ages[target] = ages[middle];
      }
    }
  });
  return overview;
}
