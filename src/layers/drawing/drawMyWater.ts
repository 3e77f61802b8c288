import type { Grid } from "@/ocean/grid/open";
import { paintMyWater, type WaterCondition } from "@/ocean/picture/myWater";
import type { Raster } from "@/ocean/picture/raster";
import { planRegionFrames } from "@/ocean/picture/regionFrames";
import type { ColourRange } from "@/ocean/picture/scale";
import type { Work } from "@/ocean/work";
import type { Easel } from "./easel";
import { rasterOf } from "./reuse";
import type { LayerPictures, MapView } from "./types";

type Request = {
  /** For each variable, its grids, most trusted first. */
  wanted: { grids: Grid[]; range: ColourRange }[];
  latestOnly: boolean;
  easel: Easel;
  view: MapView;
};

export function* drawMyWater({
  wanted,
  latestOnly,
  easel,
  view,
}: Request): Work<LayerPictures | null> {
  if (wanted.length === 0) return null;
  const inputs = [latestOnly, wanted.map(({ grids, range }) => [grids.map(({ id }) => id), range])];
  const frames = planRegionFrames(
    view.bounds,
    view.screen,
    wanted.flatMap(({ grids }) => grids),
  );
  return yield* easel.draw(frames, inputs, function* (frame, hole) {
    const conditions: WaterCondition[] = [];
    for (const { grids, range } of wanted) {
      const rasters: Raster[] = [];
      for (const grid of grids) rasters.push(yield* rasterOf(grid, frame, latestOnly));
      conditions.push({ rasters, range });
    }
    return yield* paintMyWater(frame, conditions, { hole });
  });
}
