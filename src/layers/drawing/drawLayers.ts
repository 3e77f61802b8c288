import type { Grid } from "@/ocean/grid/open";
import { paint } from "@/ocean/picture/paint";
import { fitRange } from "@/ocean/picture/scale";
import type { Summary } from "@/ocean/summary";
import type { Work } from "@/ocean/work";
import type { Choices } from "../choices";
import type { Easel } from "./easel";
import { framesFor } from "./framesFor";
import { rasterOf, summaryOf } from "./reuse";
import type { DrawnLayer, DrawnLayers, MapView } from "./types";

type Slot = keyof DrawnLayers;

type Request = Pick<Choices, "latestOnly" | "lockedRanges"> & {
  grids: Record<Slot, Grid | undefined>;
  easels: Record<Slot, Easel>;
  view: MapView;
};

export function* drawLayers(request: Request): Work<DrawnLayers> {
  return { base: yield* drawLayer("base", request), overlay: yield* drawLayer("overlay", request) };
}

function* drawLayer(slot: Slot, request: Request): Work<DrawnLayer | null> {
  const { grids, easels, view, latestOnly, lockedRanges } = request;
  const grid = grids[slot];
  if (!grid) return null;
  const { layerId } = grid.info;

  const sharingScale: Summary[] = [];
  for (const each of [grid, grids[slot === "base" ? "overlay" : "base"]]) {
    if (each?.info.layerId === layerId)
      sharingScale.push(yield* summaryOf(each, view.bounds, latestOnly));
  }
  const range = lockedRanges[layerId] ?? fitRange(layerId, sharingScale);

  const frames = framesFor(grid, view);
  const pictures = yield* easels[slot].draw(
    frames,
    [grid.id, latestOnly, range],
    function* (frame, hole) {
      const raster = yield* rasterOf(grid, frame, latestOnly);
      return yield* paint(raster, range, {
        hole,
        hatchGaps: slot === "overlay" && frame === frames.detail,
      });
    },
  );
  return { grid, range, summary: sharingScale[0], pictures };
}
