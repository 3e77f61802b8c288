import type { LayerId } from "../api/layers";
import { CODE_COUNT, eachGap, MISSING, toCode } from "../grid/cells";
import type { Bounds } from "../region";
import type { Work } from "../work";
import { pixelsWithin } from "./lattice";
import { colourTable, stretchesOf } from "./palette";
import { drawPng, pngPalette, type PngPalette, type Rgba } from "./png";
import type { Raster } from "./raster";
import { fromFraction, type ColourRange } from "./scale";

export type PaintOptions = {
  /** Left clear, for a sharper picture to fill. */
  hole?: Bounds;
  /** Where the first raster's gaps are ruled, so that what shows in them is not taken for it. */
  hatchWithin?: Bounds;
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

/** One variable's rasters as a PNG. The first with data at a pixel colours it; gaps are clear. */
export function* paint(
  rasters: readonly Raster[],
  range: ColourRange,
  { hole, hatchWithin }: PaintOptions = {},
): Work<Uint8Array> {
  const [{ frame, layerId }] = rasters;
  const palette = (palettes[layerId] ??= pngPalette([...GAP_COLOURS, ...colourTable(layerId)]));
  const [top, ...beneath] = rasters.map((raster) => ({
    codes: raster.codes,
    colourOfCode: colourLookup(raster, range),
  }));
  const colourRow = rowColourer(top.codes, top.colourOfCode, frame.width);
  const hatched = hatchWithin && pixelsWithin(frame, hatchWithin);
  yield;
  return yield* drawPng(frame, { palette, hole }, (pixels, row) => {
    const start = row * frame.width;
    colourRow(start, pixels);
    if (hatched && row >= hatched.top && row < hatched.bottom) {
      hatchRow(pixels.subarray(hatched.left, hatched.right), row, CLEAR, HATCH_INKS);
    }
    for (const { codes, colourOfCode } of beneath) {
      const ofRow = codes.subarray(start);
      eachGap(pixels, (from, to) => colourGap(ofRow, colourOfCode, pixels, from, to));
    }
  });
}

/** Filled a colour at a time, so a log scale costs a logarithm a colour, not one a code. */
function colourLookup({ layerId, coding }: Raster, range: ColourRange): Uint8Array {
  const lookup = new Uint8Array(CODE_COUNT);
  let start = MISSING + 1;
  for (const { below, first, last, range: spread } of stretchesOf(layerId, range)) {
    for (let colour = first; colour <= last; colour++) {
      const limit =
        colour < last
          ? fromFraction(layerId, spread, (colour - first + 0.5) / (last - first))
          : below;
      const end = Math.max(start, Math.ceil(toCode(coding, limit)));
      lookup.fill(GAP_COLOURS.length + colour, start, end);
      start = end;
    }
  }
  return lookup;
}

function colourGap(
  codes: Uint16Array,
  colourOfCode: Uint8Array,
  pixels: Uint8Array,
  start: number,
  end: number,
): void {
  for (let at = start; at < end; at++) {
    const code = codes[at];
    if (code && !pixels[at]) pixels[at] = colourOfCode[code];
  }
}

/** Reads codes two at a time and writes pixels four at a time, a third faster without a JIT. */
function rowColourer(
  codes: Uint16Array,
  colourOfCode: Uint8Array,
  width: number,
): (start: number, pixels: Uint8Array) => void {
  const pairs = new Int32Array(codes.buffer, codes.byteOffset, codes.length >> 1);
  const words = new Int32Array((width >> 2) + 1);
  const fromEvenAndOdd = [0, 1].map((skip) => new Uint8Array(words.buffer, skip, width));
  return (start, pixels) => {
    colourWords(pairs, start >> 1, colourOfCode, words);
    pixels.set(fromEvenAndOdd[start & 1]);
    // The raster's very last code may belong to no pair.
    pixels[width - 1] = colourOfCode[codes[start + width - 1]];
  };
}

function colourWords(
  pairs: Int32Array,
  pair: number,
  colourOf: Uint8Array,
  words: Int32Array,
): void {
  for (let at = 0, end = words.length; at < end; at++, pair++) {
    const first = pairs[pair];
    const second = pairs[++pair];
    words[at] =
      colourOf[first & 0xffff] |
      (colourOf[first >>> 16] << 8) |
      (colourOf[second & 0xffff] << 16) |
      (colourOf[second >>> 16] << 24);
  }
}

const HATCH_SPACING = 8;

/** One row's share of thin rising diagonals, in each ink by turns, on `ground` pixels only. */
export function hatchRow(pixels: Uint8Array, row: number, ground: number, inks: number[]): void {
  inks.forEach((ink, turn) => {
    const period = HATCH_SPACING * inks.length;
    const first = period - 1 - ((row + turn * HATCH_SPACING) % period);
    for (let at = first, end = pixels.length; at < end; at += period) {
      if (pixels[at] === ground) pixels[at] = ink;
    }
  });
}
