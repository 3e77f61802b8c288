import type { Cells } from "./cells";
import { bandCount } from "./codes";
import { corrupt } from "./errors";
import type { CellRect, TilePlace } from "./levels";
import type { Grid } from "./open";
import { ESCAPE, LOWEST_STATE, slotTable } from "./rans";
import { decodeRuns } from "./runs";
import { VarintReader } from "./varints";

/** At least the first `rows` rows of a tile. One with no data has no bands. */
export function decodeTile(grid: Grid, place: TilePlace, rows: number): Cells {
  const { left, top, width, height } = place;
  const reader = new VarintReader(grid.chunk(place.index));
  if (reader.done) return { left, top, width, height, bands: [], ages: null };

  const { valid, ages } = decodeRuns(reader, width * height, grid.oldestAge);
  const count = bandCount(grid.info.layerId);
  // A second band can only be found by decoding all of the first.
  const part = { left, top, width, height: count > 1 ? height : rows };
  const bands: Uint16Array[] = [];
  while (bands.length < count) {
    bands.push(decodeBand(reader, tableOf(grid, reader.next()), part, valid));
  }
  return { ...part, bands, ages };
}

const slotTables = new WeakMap<Grid, Int32Array[]>();

function tableOf(grid: Grid, model: number): Int32Array {
  if (model >= grid.modelCount) throw corrupt("a tile has no model");
  const tables = slotTables.get(grid) ?? [];
  slotTables.set(grid, tables);
  return (tables[model] ??= slotTable(grid.chunk(grid.tileCount + model)));
}

/**
 * Most of a new view's time is spent here. Phones have no JIT, so entropy decoding and prediction
 * are one loop that calls nothing and keeps everything in local variables.
 */
function decodeBand(
  reader: VarintReader,
  table: Int32Array,
  { width, height }: CellRect,
  valid: number[],
): Uint16Array {
  const weight = reader.next();
  const isPlanar = weight === 8;
  let code = reader.next();
  const { bytes } = reader;
  let at = reader.position;
  let state = (bytes[at++] << 24) | (bytes[at++] << 16) | (bytes[at++] << 8) | bytes[at++];
  const lowestState = LOWEST_STATE;
  const escape = ESCAPE;

  // Two views of one array, a row apart, so that `above[cell]` is missing for the first row.
  const above = new Uint16Array(width * (height + 1));
  const codes = above.subarray(width);
  for (let run = 0; run < valid.length && valid[run] < codes.length; run += 2) {
    const runEnd = Math.min(valid[run + 1], codes.length);
    for (let cell = valid[run]; cell < runEnd;) {
      const rowEnd = cell + width - (cell % width);
      const end = rowEnd < runEnd ? rowEnd : runEnd;
      code = above[cell] || code;
      for (let corner = 0; cell < end; cell++) {
        const up = above[cell];
        if (up) {
          if (!corner) code = (code + up) >> 1;
          else if (isPlanar) code = up - corner + code;
          else code = (((code + up - corner - corner) * weight + 4) >> 3) + corner;
        }
        corner = up;

        // `slotTable` gives the layout. Literals, because a named constant costs a load each time.
        const entry = table[state & 2047];
        state = (state >> 11) * (entry & 4095) + ((entry >> 12) & 2047);
        if (state < lowestState) state = (state << 16) | (bytes[at++] << 8) | bytes[at++];
        const residual = entry >> 23;
        codes[cell] = code +=
          residual === escape ? ((bytes[at++] << 24) >> 16) | bytes[at++] : residual;
      }
    }
  }

  const isWhole = valid[valid.length - 1] <= codes.length;
  if ((isWhole && state !== lowestState) || at > bytes.length)
    throw corrupt("a tile does not decode");
  reader.position = at;
  return codes;
}
