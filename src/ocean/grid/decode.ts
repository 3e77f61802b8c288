import { finish } from "../work";
import { CODE_COUNT, fromCode, MISSING } from "./codes";
import { wholeOf } from "./levels";
import type { Grid } from "./open";
import { readCells } from "./read";
import type { Field } from "./types";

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
