import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";
import { copyCells, emptyCells, type Cells } from "./cells";
import { bandCount, codingOf, MISSING, toCode } from "./codes";
import { writeContainer } from "./container";
import { encodeTiles } from "./encodeTiles";
import { levelsOf, tilesUnder, wholeOf, type Level } from "./levels";
import { encodeLines } from "./lineGroups";
import { overviewOf } from "./overview";
import type { Field, GridInfo, GridLines } from "./types";

/** The same values always give the same bytes. Impossible values are stored as missing. */
export function encodeGrid(info: GridInfo, field: Field, lines: GridLines = {}): Uint8Array {
  const { geometry } = field;
  const source = quantize(info.layerId, field);
  const oldestAge = source.ages?.reduce((oldest, age) => Math.max(oldest, age)) ?? 0;
  const { tiles, models } = encodeTiles(
    levelsOf(geometry).flatMap((level) => cutTiles(source, level)),
    oldestAge,
  );
  const header = {
    info,
    geometry,
    coding: codingOf(info.layerId),
    oldestAge,
    modelCount: models.length,
  };
  return writeContainer(header, [...tiles, ...models, ...encodeLines(geometry, lines)]);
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
