import { MISSING, toCode } from "@/ocean/grid/cells";
import { columnAt, rowAt, type XY } from "@/ocean/grid/geometry";
import { readCells, type Grid } from "@/ocean/grid/reader";
import { hueOf, LAYERS } from "@/ocean/layers";
import type { Position } from "@/ocean/region";
import { eachRow, type Work } from "@/ocean/work";
import { readWater, type Water, type WaterReading } from "@/water/water";
import { overviewOf } from "./fronts";
import type { Reach } from "./reach";

export type BlueWater = { position: Position; reading: WaterReading; atStart: boolean };

/** Of a cell and its eight neighbours. Fewer blue ones are a speck, or a cloud's rim. */
const FEWEST_BLUE_CELLS = 5;

/** Adds the grid's blue cells to the list for their distance, in whole kilometres. */
function* addBlueCells(grid: Grid, reach: Reach, byKm: XY[][]): Work<void> {
  const { geometry, coding, info } = grid;
  const level = overviewOf(grid);
  const { west, south, east, north } = reach.bounds;
  const left = Math.floor(columnAt(geometry, west) / level.factor) - 1;
  const top = Math.floor(rowAt(geometry, north) / level.factor) - 1;
  const width = Math.ceil(columnAt(geometry, east) / level.factor) + 1 - left;
  const height = Math.ceil(rowAt(geometry, south) / level.factor) + 1 - top;
  const [codes] = (yield* readCells(grid, level, { left, top, width, height })).bands;

  const limit = toCode(coding, LAYERS[info.layerId].hues![0].below);
  const blue = codes.map((code) => (code !== MISSING && code < limit ? 1 : 0));
  const inRow = (cell: number): number => blue[cell - 1] + blue[cell] + blue[cell + 1];
  yield* eachRow({ width, height: height - 2 }, (above) => {
    const lat = geometry.north - (top + above + 1.5) * level.factor * geometry.cellHeight;
    for (let column = 1, cell = (above + 1) * width + 1; column < width - 1; column++, cell++) {
      if (!blue[cell]) continue;
      if (inRow(cell - width) + inRow(cell) + inRow(cell + width) < FEWEST_BLUE_CELLS) continue;
      const lon = geometry.west + (left + column + 0.5) * level.factor * geometry.cellWidth;
      const place = reach.toPlane([lon, lat]);
      (byKm[Math.floor(reach.kmTo(place))] ??= []).push(place);
    }
  });
}

/** The nearest place in reach that the probe calls blue water. */
export function* nearestBlueWater(water: Water, reach: Reach): Work<BlueWater | null> {
  function blueAt(place: XY): BlueWater | null {
    const position = reach.toPosition(place);
    const reading = readWater(water, position);
    const isBlue = reading && hueOf(water.layerId, reading.value) === "blue";
    return isBlue && reach.isClear(place)
      ? { position, reading, atStart: place === reach.start }
      : null;
  }

  const here = blueAt(reach.start);
  if (here) return here;
  const byKm: XY[][] = [];
  for (const grid of water.grids) yield* addBlueCells(grid, reach, byKm);
  for (const place of byKm.flat()) {
    if (!reach.mayHold(place)) continue;
    const found = blueAt(place);
    if (found) return found;
    yield;
  }
  return null;
}
