import type { Cells } from "./cells";
import { MISSING } from "./codes";
import { corrupt } from "./errors";
import type { VarintReader } from "./varints";

/**
 * Which cells have data, and of which day. A cell's state is 0 when missing, else 1 more than its
 * age. Each run is one number, holding its length and which of the other states it is in.
 */
export function encodeRuns(
  codes: Uint16Array,
  ages: Uint8Array | undefined,
  oldestAge: number,
): number[] {
  const stateOf = (cell: number): number => (codes[cell] === MISSING ? 0 : 1 + (ages?.[cell] ?? 0));
  const others = oldestAge + 1;
  const runs: number[] = [];
  let previous = 0;
  const addRun = (state: number, length: number): void => {
    runs.push(length * others + (state > previous ? state - 1 : state));
    previous = state;
  };

  if (stateOf(0) === 0) addRun(1, 0);
  for (let start = 0, end = 0; start < codes.length; start = end) {
    const state = stateOf(start);
    while (end < codes.length && stateOf(end) === state) end++;
    addRun(state, end - start);
  }
  return runs;
}

/**
 * Reads the runs between two cell numbers and sets their ages in `cells`. Returns start, end, start,
 * end… of the stretches with data, of whatever ages.
 */
export function decodeRuns(
  reader: VarintReader,
  cells: Cells,
  from: number,
  to: number,
  oldestAge: number,
): number[] {
  const { width, height } = cells;
  const others = oldestAge + 1;
  const valid: number[] = [];
  for (let start = from, state = 0, isFirst = true; start < to; isFirst = false) {
    const run = reader.next();
    const choice = run % others;
    const end = start + (run - choice) / others;
    if (end > to || (end === start && !isFirst)) throw corrupt("a tile's runs do not fit it");
    state = choice < state ? choice : choice + 1;
    if (state > 0 && valid.at(-1) === start) valid[valid.length - 1] = end;
    else if (state > 0) valid.push(start, end);
    if (state > 1) (cells.ages ??= new Uint8Array(width * height)).fill(state - 1, start, end);
    start = end;
  }
  return valid;
}
