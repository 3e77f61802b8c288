import { GRID_KEYS, layerOf, variantOf, type GridKey } from "@/downloads/keys";
import type { OpenGrids } from "@/downloads/openGrids";
import { LAYER_IDS, type LayerId } from "@/ocean/api/layers";
import { LAYERS } from "@/ocean/layers";
import { waterKey, waterOf, type Water, type WaterQuery } from "@/water/water";
import type { Choices } from "./choices";
import type { Moment } from "./timeline";

/** The water behind each thing that the map draws, and the moment, where that applies to it. */
export type Shown = Moment & {
  /** Every variable, on the map or not. */
  waters: Record<LayerId, Water>;
  /** The same on the latest day, to which the colours are fitted. */
  latest: Record<LayerId, Water>;
  /** The uppermost variable, even if none of it is held. */
  top: Water;
  /** Null when a solid overlay hides it, or none of it is held. */
  base: Water | null;
  overlay: Water | null;
  arrows: { water: Water; opacity: number } | null;
  breaks: Water | null;
  depthLines: Water | null;
  /** Chosen, but not on the phone. */
  missing: GridKey[];
};

export type MapChoices = Pick<
  Choices,
  "base" | "overlay" | "opacity" | "arrows" | "breaks" | "depthLines" | "latestOnly"
>;

/** The layer whose arrows have a switch of their own. */
export const ARROW_LAYER = "currents";

function visibleOverlay(open: OpenGrids, { base, overlay, opacity }: MapChoices): GridKey | null {
  return overlay && overlay !== base && opacity > 0 && open[overlay] ? overlay : null;
}

/** What the choices ask of one variable. */
export function queryFor(open: OpenGrids, choices: MapChoices, layerId: LayerId): WaterQuery {
  const { base, opacity, latestOnly } = choices;
  const overlay = visibleOverlay(open, choices);
  if (overlay && layerOf(overlay) === layerId) return { onMap: variantOf(overlay), latestOnly };
  const showsAsBase = base === layerId && open[base] && !(overlay && opacity === 1);
  return { onMap: showsAsBase ? "standard" : null, latestOnly };
}

/** A water that is the same as `before` keeps its identity, so that nothing is redrawn for it. */
export function shownOf(
  open: OpenGrids,
  choices: MapChoices,
  moment: Moment & { now: number },
  before?: Shown,
): Shown {
  const overlayKey = visibleOverlay(open, choices);
  const topId = layerOf(overlayKey ?? choices.base);
  const day = LAYERS[topId].history ? moment.day : null;
  const time = LAYERS[topId].forecast ? moment.time : null;

  const old = before
    ? [before.waters, before.latest].flatMap(Object.values).concat(before.base ?? [])
    : [];
  const known = new Map<string, Water>(old.map((water) => [waterKey(water), water]));
  const waterFor = (layerId: LayerId, query: WaterQuery): Water => {
    const water = waterOf(open, layerId, { day, time: time ?? moment.now, ...query });
    return known.get(waterKey(water)) ?? water;
  };
  const everyWater = (query: WaterQuery, last?: Shown["waters"]): Shown["waters"] => {
    const all = LAYER_IDS.map((id) => waterFor(id, { ...queryFor(open, choices, id), ...query }));
    if (last && all.every((water) => last[water.layerId] === water)) return last;
    return Object.fromEntries(all.map((water) => [water.layerId, water])) as Shown["waters"];
  };
  const ifHeld = (water: Water): Water | null => (water.grids.length > 0 ? water : null);
  const waters = everyWater({}, before?.waters);
  const latest = day ? everyWater({ day: null }, before?.latest) : waters;

  const overlay = overlayKey && ifHeld(waters[layerOf(overlayKey)]);
  const base =
    overlayKey && choices.opacity === 1
      ? null
      : ifHeld(waterFor(choices.base, { onMap: "standard", latestOnly: choices.latestOnly }));
  // Over a forecast, the sea's arrows and lines would be taken for the weather's.
  const ofSea = !LAYERS[topId].forecast;
  const withCurrents = ofSea && choices.arrows;
  const breaks = ofSea && choices.breaks ? ifHeld(waters[choices.breaks]) : null;
  const depthLines = ofSea && choices.depthLines ? ifHeld(waters.bathy) : null;
  const [arrows = null] = [
    { water: overlay, opacity: choices.opacity },
    { water: base, opacity: 1 },
    { water: withCurrents ? ifHeld(waters[ARROW_LAYER]) : null, opacity: 1 },
  ].flatMap(({ water, opacity }) =>
    water && LAYERS[water.layerId].arrows ? { water, opacity } : [],
  );

  const chosen = new Set([choices.base, choices.overlay, withCurrents ? ARROW_LAYER : null]);
  const missing = GRID_KEYS.filter((key) => chosen.has(key) && !open[key]);
  return {
    day,
    time,
    waters,
    latest,
    top: waters[topId],
    base,
    overlay,
    arrows,
    breaks,
    depthLines,
    missing,
  };
}
