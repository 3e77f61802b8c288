import type { LayerId } from "@/ocean/api/layers";
import type { ColourRange } from "@/ocean/picture/scale";
import type { Bounds } from "@/ocean/region";
import type { Summary } from "@/water/summary";
import type { Water } from "@/water/water";
import type { Screen } from "./frames";

export type MapView = { bounds: Bounds; screen: Screen };

export type Ranges = Partial<Record<LayerId, ColourRange>>;

export type Picture = { url: string; bounds: Bounds };

/** The view in full detail, and a coarse picture of the rest that shows while the map is dragged. */
export type LayerPictures = { detail: Picture | null; backdrop: Picture | null };

export type DrawnLayer = {
  water: Water;
  range: ColourRange;
  summary: Summary;
  pictures: LayerPictures;
};

export type DrawnLayers = { base: DrawnLayer | null; overlay: DrawnLayer | null };
