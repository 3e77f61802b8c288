import type { Grid } from "@/ocean/grid/open";
import type { Screen } from "@/ocean/picture/frames";
import type { ColourRange } from "@/ocean/picture/scale";
import type { Bounds } from "@/ocean/region";
import type { Summary } from "@/ocean/summary";

export type MapView = { bounds: Bounds; screen: Screen };

export type Picture = { url: string; bounds: Bounds };

/** The view in full detail, and a coarse picture of the rest that shows while the map is dragged. */
export type LayerPictures = { detail: Picture | null; backdrop: Picture | null };

export type DrawnLayer = {
  grid: Grid;
  range: ColourRange;
  summary: Summary;
  pictures: LayerPictures;
};

export type DrawnLayers = { base: DrawnLayer | null; overlay: DrawnLayer | null };
