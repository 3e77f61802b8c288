import type { Cells } from "./cells";
import { bandCount } from "./codes";
import { decodeBand, type Band } from "./decodeBand";
import { corrupt } from "./errors";
import { STRIP_ROWS, type CellRect, type TilePlace } from "./levels";
import type { Grid } from "./open";
import { slotTable } from "./rans";
import { decodeRuns } from "./runs";
import { VarintReader } from "./varints";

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

const slotTables = new WeakMap<Grid, Int32Array[]>();

function tableOf(grid: Grid, model: number): Int32Array {
  if (model >= grid.modelCount) throw corrupt("a tile has no model");
  const tables = slotTables.get(grid) ?? [];
  slotTables.set(grid, tables);
  return (tables[model] ??= slotTable(grid.chunk(grid.tileCount + model)));
}
