import { bandCount, cutStrips, MISSING, type Cells } from "./cells";
import { corrupt } from "./container";
import { STRIP_ROWS, type CellRect, type TilePlace } from "./levels";
import { decodeBand, firstCode, predictBest, type Band, type PredictedBand } from "./predictor";
import { encodeResiduals, fitModel, slotTable, type Model } from "./rans";
import type { Grid } from "./reader";
import { encodeVarints, VarintReader, zigzag } from "./varints";

type ModelledBand = PredictedBand & { modelIndex: number; model: Model };

/** Tiles that are about equally hard to predict share one model of their residuals. */
export function encodeTiles(
  tiles: Cells[],
  oldestAge: number,
): { tiles: Uint8Array[]; models: Uint8Array[] } {
  const predicted = tiles.map(({ bands, width }) =>
    firstCode(bands[0]) ? bands.map((codes) => predictBest(codes, width)) : [],
  );
  const all = predicted.flat();
  const grades = [...new Set(all.map(gradeOf))];
  const models = grades.map((grade) => {
    const strips = all.filter((band) => gradeOf(band) === grade).flatMap((band) => band.strips);
    return fitModel(strips.map((strip) => strip.residuals));
  });

  const withModel = (band: PredictedBand): ModelledBand => {
    const modelIndex = grades.indexOf(gradeOf(band));
    return { ...band, modelIndex, model: models[modelIndex] };
  };
  return {
    tiles: tiles.map((tile, index) => encodeTile(tile, predicted[index].map(withModel), oldestAge)),
    models: models.map(encodeVarints),
  };
}

function encodeTile(tile: Cells, bands: ModelledBand[], oldestAge: number): Uint8Array {
  if (bands.length === 0) return new Uint8Array();
  const opening = bands.flatMap(({ modelIndex, weight, first }) => [modelIndex, weight, first]);
  const ages = tile.ages && cutStrips(tile.ages, tile.width);
  const strips = cutStrips(tile.bands[0], tile.width).flatMap((codes, strip) => {
    const parts = firstCode(codes)
      ? [
          encodeVarints(encodeRuns(codes, ages?.[strip], oldestAge)),
          ...bands.flatMap((band) => encodeBand(band, strip)),
        ]
      : [];
    return [encodeVarints([lengthOf(parts)]), ...parts];
  });
  return join([encodeVarints(opening), ...strips]);
}

type Part = ArrayLike<number>;

function encodeBand(band: ModelledBand, strip: number): Part[] {
  const { first, residuals } = band.strips[strip];
  return [encodeVarints([zigzag(first - band.first)]), encodeResiduals(residuals, band.model)];
}

function lengthOf(parts: Part[]): number {
  return parts.reduce((sum, { length }) => sum + length, 0);
}

function join(parts: Part[]): Uint8Array {
  const bytes = new Uint8Array(lengthOf(parts));
  let end = 0;
  for (const part of parts) {
    bytes.set(part, end);
    end += part.length;
  }
  return bytes;
}

function gradeOf({ meanMiss }: PredictedBand): number {
  return Math.round(1.5 * Math.log2(meanMiss + 0.1));
}

/** Rows of a tile that include those of `wanted`. A tile with no data has no bands. */
export function decodeTile(grid: Grid, place: TilePlace, wanted: CellRect): Cells {
  const reader = new VarintReader(grid.chunk(place.index));
  if (reader.done) return { ...place, bands: [], ages: null };

  const { left, width } = place;
  const count = bandCount(grid.info.layerId);
  const firstStrip = Math.floor(Math.max(0, wanted.top - place.top) / STRIP_ROWS);
  const firstRow = firstStrip * STRIP_ROWS;
  // A strip's second band can only be found by decoding all of its first.
  const step = count > 1 ? STRIP_ROWS : 1;
  const wantedEnd = wanted.top + wanted.height - place.top;
  const endRow = Math.min(place.height, Math.ceil(wantedEnd / step) * step);
  const height = endRow - firstRow;

  const bands: Band[] = [];
  while (bands.length < count) bands.push(openBand(grid, reader, width, height));
  const codes = bands.map((band) => band.codes);
  const cells: Cells = { left, top: place.top + firstRow, width, height, bands: codes, ages: null };
  const starts = findStrips(reader, Math.ceil(endRow / STRIP_ROWS));
  // From the south, so that the row over each strip is still missing, as it was for the encoder.
  for (let strip = starts.length - 1; strip >= firstStrip; strip--) {
    const start = starts[strip];
    if (start === null) continue;
    reader.position = start;
    const from = (strip * STRIP_ROWS - firstRow) * width;
    const to = (Math.min(place.height, (strip + 1) * STRIP_ROWS) - firstRow) * width;
    const valid = decodeRuns(reader, cells, from, to, grid.oldestAge);
    for (const band of bands) decodeBand(reader, band, valid);
  }
  return cells;
}

function openBand(grid: Grid, reader: VarintReader, width: number, height: number): Band {
  const table = tableOf(grid, reader.next());
  const weight = reader.next();
  const firstCode = reader.next();
  const above = new Uint16Array(width * (height + 1));
  return { table, weight, firstCode, width, above, codes: above.subarray(width) };
}

/** Where each of the first strips starts in the chunk, or null if it has no data. */
function findStrips(reader: VarintReader, count: number): (number | null)[] {
  const starts = [];
  while (starts.length < count) {
    const length = reader.next();
    starts.push(length > 0 ? reader.position : null);
    reader.position += length;
  }
  return starts;
}

// By file, since the steps of a forecast share their models.
const slotTables = new WeakMap<Grid["chunk"], Int32Array[]>();

function tableOf(grid: Grid, model: number): Int32Array {
  if (model >= grid.modelCount) throw corrupt("a tile has no model");
  const tables = slotTables.get(grid.chunk) ?? [];
  slotTables.set(grid.chunk, tables);
  return (tables[model] ??= slotTable(grid.chunk(grid.tileCount + model)));
}

/**
 * Which cells have data, and of which day. A cell's state is 0 when missing, else 1 more than its
 * age. Each run is one number, holding its length and which of the other states it is in.
 */
function encodeRuns(codes: Uint16Array, ages: Uint8Array | undefined, oldestAge: number): number[] {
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
function decodeRuns(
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
