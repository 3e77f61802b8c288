import type { LayerId } from "../api/layers";
import { CODE_COUNT, MISSING, toCode } from "../grid/codes";
import type { Bounds } from "../region";
import type { Work } from "../work";
import { hatchRow } from "./hatch";
import { COLOUR_COUNT, colourTable } from "./palette";
import { drawPng, pngPalette, type PngPalette, type Rgba } from "./png";
import type { Raster } from "./raster";
import { fromFraction, type ColourRange } from "./scale";

export type PaintOptions = {
  /** Left clear, for a sharper picture to fill. */
  hole?: Bounds;
  /** Rules the gaps, so that what shows through them is not taken for this layer. */
  hatchGaps?: boolean;
};

const CLEAR = 0;
/** Light and dark, since either alone is lost on some of the colours beneath. */
const HATCH_INKS = [1, 2];
const GAP_COLOURS: Rgba[] = [
  [0, 0, 0, 0],
  [255, 255, 255, 170],
  [16, 22, 29, 130],
];

const palettes: Partial<Record<LayerId, PngPalette>> = {};

/** The raster as a PNG. Values beyond the range take its end colours; gaps are clear. */
export function* paint(
  raster: Raster,
  range: ColourRange,
  { hole, hatchGaps }: PaintOptions = {},
): Work<Uint8Array> {
  const { frame, layerId, codes } = raster;
  const palette = (palettes[layerId] ??= pngPalette([...GAP_COLOURS, ...colourTable(layerId)]));
  const colourOfCode = colourLookup(raster, range);
  yield;
  return yield* drawPng(frame, { palette, hole }, (pixels, row) => {
    colourRow(codes.subarray(row * frame.width), colourOfCode, pixels);
    if (hatchGaps) hatchRow(pixels, row, CLEAR, HATCH_INKS);
  });
}

/** Filled a colour at a time, so a log scale costs a logarithm a colour, not one a code. */
function colourLookup({ layerId, coding }: Raster, range: ColourRange): Uint8Array {
  const lookup = new Uint8Array(CODE_COUNT);
  const last = COLOUR_COUNT - 1;
  for (let colour = 0, start = MISSING + 1; colour <= last; colour++) {
    const limit = toCode(coding, fromFraction(layerId, range, (colour + 0.5) / last));
    const end = colour === last ? CODE_COUNT : Math.max(start, Math.ceil(limit));
    lookup.fill(GAP_COLOURS.length + colour, start, end);
    start = end;
  }
  return lookup;
}

function colourRow(codes: Uint16Array, colourOfCode: Uint8Array, pixels: Uint8Array): void {
  for (let at = 0, end = pixels.length; at < end; at++) pixels[at] = colourOfCode[codes[at]];
}
