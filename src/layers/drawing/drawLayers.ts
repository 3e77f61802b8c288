import type { LayerId } from "@/ocean/api/layers";
import { boundsOf } from "@/ocean/grid/geometry";
import type { Level } from "@/ocean/grid/levels";
import type { Grid } from "@/ocean/grid/reader";
import type { Frame } from "@/ocean/picture/lattice";
import { paint, type PaintOptions } from "@/ocean/picture/paint";
import { levelFor } from "@/ocean/picture/raster";
import { fitRange, steadyRange, type ColourRange } from "@/ocean/picture/scale";
import type { Work } from "@/ocean/work";
import { waterKey, type Water } from "@/water/water";
import { framesFor } from "./frames";
import { PictureFiles } from "./pictureFiles";
import { pngOf, rastersOf, summaryOf } from "./reuse";
import type { DrawnLayer, DrawnLayers, MapView, Ranges } from "./types";

type Slot = keyof DrawnLayers;

type Request = Record<Slot, Water | null> & {
  lockedRanges: Ranges;
  /** Ranges that stay for as long as they still tell the water in view apart. */
  heldRanges?: Ranges;
  /** The waters that the colours are fitted to, so that they hold still from day to day. */
  latest?: Record<LayerId, Water>;
  files: Record<Slot, PictureFiles>;
  view: MapView;
};

export function* drawLayers(request: Request): Work<DrawnLayers> {
  const overlay = yield* drawLayer("overlay", request);
  // Under its own high grid, a layer takes that grid's colours.
  const shared = overlay?.water.layerId === request.base?.layerId ? overlay?.range : undefined;
  return { overlay, base: yield* drawLayer("base", request, shared) };
}

/** Paints ahead and stores no file, so that drawing the same later is only a write. */
export function* prepareLayers(request: Omit<Request, "files">): Work<void> {
  const nowhere = new PictureFiles({ storePicture: () => "", releasePicture() {} });
  yield* drawLayers({ ...request, files: { base: nowhere, overlay: nowhere } });
}

function* drawLayer(slot: Slot, request: Request, shared?: ColourRange): Work<DrawnLayer | null> {
  const { [slot]: water, files, view, lockedRanges, heldRanges, latest } = request;
  if (!water) return null;
  const { layerId, grids } = water;
  const summary = yield* summaryOf(water, view.bounds);
  const fitted = fitRange(layerId, [yield* summaryOf(latest?.[layerId] ?? water, view.bounds)]);
  const range =
    shared ?? lockedRanges[layerId] ?? steadyRange(layerId, fitted, heldRanges?.[layerId]);

  const frames = framesFor(water, view.bounds, view.screen);
  const inputs = [waterKey(water), range];
  const pictures = yield* files[slot].draw(frames, inputs, (frame, hole) => {
    const hatched = slot === "overlay" && frame === frames.detail;
    const options = { hole, hatchWithin: hatched ? boundsOf(grids[0].geometry) : undefined };
    return pngOf([inputs, frame, options], paintWater(water, frame, range, options));
  });
  return { water, range, summary, pictures };
}

function* paintWater(
  water: Water,
  frame: Frame,
  range: ColourRange,
  options: PaintOptions,
): Work<Uint8Array> {
  return yield* paint(yield* rastersOf(water, frame), range, options);
}

/** Which overview of each grid the water's picture is drawn from, for the lines laid over it. */
export function drawnLevels(water: Water, { bounds, screen }: MapView): (grid: Grid) => Level {
  const detail = water.grids.length > 0 && framesFor(water, bounds, screen).detail;
  return (grid) => levelFor(grid, detail || { bounds, ...screen });
}
