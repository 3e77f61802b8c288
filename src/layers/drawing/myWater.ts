import { CODE_COUNT, MISSING, toCode } from "@/ocean/grid/cells";
import type { Frame } from "@/ocean/picture/lattice";
import { hatchRow, type PaintOptions } from "@/ocean/picture/paint";
import { drawPng, pngPalette, type Rgba } from "@/ocean/picture/png";
import type { Raster } from "@/ocean/picture/raster";
import type { ColourRange } from "@/ocean/picture/scale";
import type { Work } from "@/ocean/work";
import { waterKey, type Water } from "@/water/water";
import { planRegionFrames } from "./frames";
import { PictureFiles } from "./pictureFiles";
import { rastersOf } from "./reuse";
import type { LayerPictures, MapView } from "./types";

export type WaterCondition = {
  /** One variable on the picture's frame, best first: the first with data at a pixel decides. */
  rasters: readonly Raster[];
  /** Its ends are accepted. Either may be infinite. */
  range: ColourRange;
};

// Palette indices. Of two verdicts on a pixel, the higher stands.
const ACCEPTED = 0;
const UNKNOWN = 1;
const REJECTED = 2;
const UNKNOWN_HATCH = 3;
const COLOURS: Rgba[] = [
  [0, 0, 0, 0],
  [236, 240, 244, 130],
  [6, 12, 24, 185],
  [255, 255, 255, 235],
];

/** Keeps a value that equals an end of the range inside it, despite binary fractions. */
const CODE_TOLERANCE = 1e-6;

/** A PNG to lay over the colours: clear where every condition holds, dark where one fails. */
export function* paintMyWater(
  frame: Frame,
  conditions: readonly WaterCondition[],
  { hole }: Pick<PaintOptions, "hole"> = {},
): Work<Uint8Array> {
  const judges = conditions.map(({ rasters, range }) =>
    rasters.map((raster) => ({ codes: raster.codes, lookup: verdictLookup(raster, range) })),
  );
  const verdicts = new Uint8Array(frame.width);
  return yield* drawPng(frame, { palette: pngPalette(COLOURS), hole }, (pixels, row) => {
    for (const sources of judges) {
      verdicts.fill(UNKNOWN);
      for (const { codes, lookup } of sources) {
        judgeUnknown(codes.subarray(row * frame.width), lookup, verdicts);
      }
      keepWorse(verdicts, pixels);
    }
    hatchRow(pixels, row, UNKNOWN, [UNKNOWN_HATCH]);
  });
}

function verdictLookup({ coding }: Raster, { min, max }: ColourRange): Uint8Array {
  const codeOf = (value: number): number =>
    Math.max(0, toCode(coding, coding.log ? Math.max(0, value) : value));
  const lookup = new Uint8Array(CODE_COUNT).fill(REJECTED);
  lookup.fill(
    ACCEPTED,
    Math.ceil(codeOf(min) - CODE_TOLERANCE),
    Math.floor(codeOf(max) + CODE_TOLERANCE) + 1,
  );
  lookup[MISSING] = UNKNOWN;
  return lookup;
}

function judgeUnknown(codes: Uint16Array, lookup: Uint8Array, verdicts: Uint8Array): void {
  const unknown = UNKNOWN;
  const end = verdicts.lastIndexOf(unknown) + 1;
  for (let at = 0; at < end; at++) if (verdicts[at] === unknown) verdicts[at] = lookup[codes[at]];
}

function keepWorse(verdicts: Uint8Array, pixels: Uint8Array): void {
  for (let at = 0, end = pixels.length; at < end; at++) {
    const verdict = verdicts[at];
    if (verdict && verdict > pixels[at]) pixels[at] = verdict;
  }
}

export type WantedRange = { water: Water; range: ColourRange };

export function* drawMyWater(
  wanted: WantedRange[],
  files: PictureFiles,
  view: MapView,
): Work<LayerPictures | null> {
  if (wanted.length === 0) return null;
  const inputs = wanted.map(({ water, range }) => [waterKey(water), range]);
  const frames = planRegionFrames(
    view.bounds,
    view.screen,
    wanted.flatMap(({ water }) => water.grids),
  );
  return yield* files.draw(frames, inputs, function* (frame, hole) {
    const conditions: WaterCondition[] = [];
    for (const { water, range } of wanted)
      conditions.push({ rasters: yield* rastersOf(water, frame), range });
    return yield* paintMyWater(frame, conditions, { hole });
  });
}
