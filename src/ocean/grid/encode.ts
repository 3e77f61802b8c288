import type { LayerId } from "../api/layers";
import { LAYERS } from "../layers";
import { copyCells, emptyCells, type Cells } from "./cells";
import { bandCount, codingOf, MISSING, toCode } from "./codes";
import { writeContainer } from "./container";
import { describeFault, headerSchema } from "./header";
import { levelsOf, tilesUnder, wholeOf } from "./levels";
import { encodeLines } from "./lineGroups";
import { overviewOf } from "./overview";
import { encodeTile } from "./tileCodec";
import type { Field, GridInfo, GridLines } from "./types";

/** The same values always give the same bytes. Impossible values are stored as missing. */
export function encodeGrid(info: GridInfo, field: Field, lines: GridLines = {}): Uint8Array {
  const { geometry } = field;
  const coding = codingOf(info.layerId);
  const { data: header, error } = headerSchema.safeParse({
    info,
    geometry,
    coding,
    hasAges: false,
  });
  if (error) throw new RangeError(`The grid cannot be stored: ${describeFault(error)}.`);

  const source = quantize(info.layerId, field);
  header.hasAges = source.ages !== null;
  const tiles = levelsOf(geometry).flatMap((level) => {
    const cells = level.factor === 1 ? source : overviewOf(source, level);
    return tilesUnder(level, wholeOf(level)).map((place) => {
      const tile = emptyCells(place, cells.bands.length, header.hasAges);
      copyCells(cells, tile);
      return tile;
    });
  });
  return writeContainer(header, [...tiles.map(encodeTile), ...encodeLines(header, lines)]);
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
