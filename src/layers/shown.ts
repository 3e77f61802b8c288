import { GRID_KEYS, layerOf, variantOf, type GridKey } from "@/downloads/keys";
import type { OpenGrids } from "@/downloads/openGrids";
import { LAYER_IDS, type LayerId } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import { waterKey, waterOf, type Water, type WaterQuery } from "@/water/water";
import type { Choices } from "./choices";

/** The water behind each thing that the map draws. */
export type Shown = {
  /** Every variable, on the map or not. */
  waters: Record<LayerId, Water>;
  /** Null when a solid overlay hides it, or none of it is held. */
  base: Water | null;
  overlay: Water | null;
  arrows: { water: Water; opacity: number } | null;
  /** Chosen, but not on the phone. */
  missing: GridKey[];
};

export type MapChoices = Pick<Choices, "base" | "overlay" | "opacity" | "arrows" | "latestOnly">;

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
  day: CalendarDate | null,
  before?: Shown,
): Shown {
  const known = before ? [...Object.values(before.waters), before.base] : [];
  const waterFor = (layerId: LayerId, query: WaterQuery): Water => {
    const water = waterOf(open, layerId, { ...query, day });
    return known.find((old) => old && waterKey(old) === waterKey(water)) ?? water;
  };
  const ifHeld = (water: Water): Water | null => (water.grids.length > 0 ? water : null);
  const entries = LAYER_IDS.map((id) => [id, waterFor(id, queryFor(open, choices, id))]);
  const waters: Shown["waters"] = Object.fromEntries(entries);

  const overlayKey = visibleOverlay(open, choices);
  const overlay = overlayKey && ifHeld(waters[layerOf(overlayKey)]);
  const base =
    overlayKey && choices.opacity === 1
      ? null
      : ifHeld(waterFor(choices.base, { onMap: "standard", latestOnly: choices.latestOnly }));
  const [arrows = null] = [
    { water: base, opacity: 1 },
    { water: choices.arrows ? ifHeld(waters[ARROW_LAYER]) : null, opacity: 1 },
    { water: overlay, opacity: choices.opacity },
  ].flatMap(({ water, opacity }) =>
    water && LAYERS[water.layerId].arrows ? { water, opacity } : [],
  );

  const chosen = new Set([choices.base, choices.overlay, choices.arrows ? ARROW_LAYER : null]);
  const missing = GRID_KEYS.filter((key) => chosen.has(key) && !open[key]);
  const sameWaters = before && LAYER_IDS.every((id) => before.waters[id] === waters[id]);
  return { waters: sameWaters ? before.waters : waters, base, overlay, arrows, missing };
}
