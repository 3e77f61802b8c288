import { z } from "zod";
import { GRID_KEYS, gridKey, variantOf, type GridKey } from "@/downloads/keys";
import { layerIdSchema, type LayerId } from "@/ocean/api/layers";
import { BREAK_LAYERS, hasBreaks, type BreakLayer } from "@/ocean/layers";
import type { ColourRange } from "@/ocean/picture/scale";
import { rememberedStore, useStore } from "@/platform/stores";

const range = z.object({ min: z.number(), max: z.number() });
const wanted = z.object({ on: z.boolean(), range });

const schema = z.object({
  base: layerIdSchema.catch("sst"),
  overlay: z.enum(GRID_KEYS).nullable().catch(null),
  // A blend of two layers matches neither legend, so the overlay starts solid.
  opacity: z.number().min(0).max(1).catch(1),
  /** Whether the next layer that has HD is shown in it. */
  high: z.boolean().catch(false),
  /** Current arrows over whatever is shown. */
  arrows: z.boolean().catch(false),
  latestOnly: z.boolean().catch(false),
  lockedRanges: z.partialRecord(layerIdSchema, range).catch(() => ({})),
  breaks: z.enum(BREAK_LAYERS).nullable().catch("sst"),
  earlierBreaks: z.boolean().catch(false),
  breakStrength: z.literal([1, 2, 3]).catch(2),
  depthLines: z.boolean().catch(true),
  myWater: z.object({ sst: wanted, chl: wanted }).catch(() => ({
    sst: { on: false, range: { min: 27, max: 30 } },
    chl: { on: false, range: { min: 0.01, max: 0.3 } },
  })),
});

export type Choices = z.infer<typeof schema>;

/** Saved settings of version 1 have no `arrows`: there, an overlay of currents meant its arrows alone. */
const arrowsOverlay = z
  .looseObject({ overlay: z.literal("currents"), arrows: z.undefined().optional() })
  .transform((saved) => schema.parse({ ...saved, overlay: null, arrows: true }));

const choices = rememberedStore("layer-choices", arrowsOverlay.or(schema));

export function useChoices(): Choices {
  return useStore(choices);
}

export function choose(changes: Partial<Choices>): void {
  Object.assign(choices, changes);
}

const isHigh = (key: GridKey | null): boolean => key !== null && variantOf(key) === "high";

/** HD follows the layer, and comes back after one that has none. */
function withOwnHigh(base: LayerId): Partial<Choices> {
  const high = choices.high || isHigh(choices.overlay);
  const overlay = high && hasBreaks(base) ? gridKey(base, "high") : null;
  return { base, high, overlay, opacity: 1 };
}

/** A see-through overlay stays. A solid one would hide the new layer, so it is taken off. */
export function chooseBase(base: LayerId): void {
  const { overlay, opacity } = choices;
  choose(overlay && overlay !== base && opacity < 1 ? { base } : withOwnHigh(base));
}

/** One variable with nothing over it but its own HD and its own breaks. */
export function showAlone(base: LayerId): void {
  const breaks = choices.breaks && hasBreaks(base) ? base : choices.breaks;
  choose({ ...withOwnHigh(base), breaks });
}

/** Shows the layer in HD, or temperature if the layer has none. It downloads nothing. */
export function turnHighOn(): void {
  choices.high = true;
  choose(withOwnHigh(hasBreaks(choices.base) ? choices.base : BREAK_LAYERS[0]));
}

export function chooseOverlay(overlay: GridKey | null): void {
  const high = choices.high && !(overlay === null && isHigh(choices.overlay));
  choose({ overlay, high, opacity: choices.opacity || 1 });
}

/** Null goes back to fitting the view. */
export function lockRange(layerId: LayerId, locked: ColourRange | null): void {
  if (locked) choices.lockedRanges[layerId] = { ...locked };
  else delete choices.lockedRanges[layerId];
}

export function wantWater(variable: BreakLayer, changes: Partial<z.infer<typeof wanted>>): void {
  Object.assign(choices.myWater[variable], changes);
}
