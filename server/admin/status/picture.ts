import { fromCode, MISSING } from "@/ocean/grid/cells";
import type { Grid } from "@/ocean/grid/reader";
import { waterRuns } from "@/ocean/land";
import { pixelsAsCells, rowLatitudes, type Frame } from "@/ocean/picture/lattice";
import { paint } from "@/ocean/picture/paint";
import { drawPng, pngPalette } from "@/ocean/picture/png";
import { rasterize, type Raster } from "@/ocean/picture/raster";
import { fitRange, type ColourRange } from "@/ocean/picture/scale";
import { REGION } from "@/ocean/region";
import { runInSlices, type Work } from "@/ocean/work";

/** The region is all but square in Web Mercator. */
const FRAME: Frame = { bounds: REGION, width: 400, height: 400 };
/** The share of the pixels at each end that the colours are not fitted to. */
const OUTLIERS = 0.02;

/** The whole region as the app colours it, as WebP. Land is grey, and gaps are clear. */
export async function drawPicture(grid: Grid): Promise<Buffer> {
  const { default: sharp } = await import("sharp");
  const raster = await runInSlices(rasterize(grid, FRAME));
  const water = await runInSlices(paint([raster], rangeOf(raster)));
  const land = Buffer.from(await runInSlices(drawLand()));
  return sharp(water)
    .composite([{ input: land }])
    .webp()
    .toBuffer();
}

function rangeOf({ layerId, coding, codes }: Raster): ColourRange {
  const seen = codes.filter((code) => code !== MISSING).sort();
  const [low, high] = [OUTLIERS, 1 - OUTLIERS].map((share) =>
    fromCode(coding, seen[Math.floor(share * seen.length)]),
  );
  return fitRange(layerId, [{ values: seen.length > 0 ? { low, high } : null }]);
}

function drawLand(): Work<Uint8Array> {
  const latitudes = rowLatitudes(FRAME);
  const palette = pngPalette([
    [0, 0, 0, 0],
    [123, 133, 145, 255],
  ]);
  return drawPng(FRAME, { palette }, (pixels, row) => {
    pixels.fill(1);
    for (const { start, end } of waterRuns(pixelsAsCells(FRAME), latitudes[row])) {
      pixels.fill(0, start, end);
    }
  });
}
