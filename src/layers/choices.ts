import { z } from "zod";
import { GRID_KEYS, layerOf, type GridKey } from "@/downloads/keys";
import { layerIdSchema, type LayerId } from "@/ocean/api/layers";
import type { ColourRange } from "@/ocean/picture/scale";
import { rememberedStore, useStore } from "@/platform/stores";

/** The two variables that have a sharp variant, breaks, and a say in "My water". */
export const WATER_VARIABLES = ["sst", "chl"] as const;

export type WaterVariable = (typeof WATER_VARIABLES)[number];

const range = z.object({ min: z.number(), max: z.number() });
const wanted = z.object({ on: z.boolean(), range });

const schema = z.object({
  base: layerIdSchema.catch("sst"),
  overlay: z.enum(GRID_KEYS).nullable().catch(null),
  // A blend of two layers matches neither legend, so the overlay starts solid.
  opacity: z.number().min(0).max(1).catch(1),
  latestOnly: z.boolean().catch(false),
  lockedRanges: z.partialRecord(layerIdSchema, range).catch(() => ({})),
  breaks: z.enum(WATER_VARIABLES).nullable().catch(null),
  breakStrength: z.literal([1, 2, 3]).catch(2),
  depthLines: z.boolean().catch(true),
  myWater: z.object({ sst: wanted, chl: wanted }).catch(() => ({
    sst: { on: false, range: { min: 27, max: 30 } },
    chl: { on: false, range: { min: 0.01, max: 0.3 } },
  })),
});

export type Choices = z.infer<typeof schema>;

const choices = rememberedStore("layer-choices", schema);

export function useChoices(): Choices {
  return useStore(choices);
}

export function choose(changes: Partial<Choices>): void {
  Object.assign(choices, changes);
}

/** A solid overlay of another variable would hide the new layer, so it is taken off. */
export function chooseBase(base: LayerId): void {
  const { overlay, opacity } = choices;
  const hides = overlay && overlay !== "currents" && layerOf(overlay) !== base && opacity === 1;
  choose({ base, overlay: hides || overlay === base ? null : overlay });
}

export function chooseOverlay(overlay: GridKey | null): void {
  choose({ overlay, opacity: choices.opacity || 1 });
}

/** Null goes back to fitting the view. */
export function lockRange(layerId: LayerId, locked: ColourRange | null): void {
  if (locked) choices.lockedRanges[layerId] = { ...locked };
  else delete choices.lockedRanges[layerId];
}

export function wantWater(variable: WaterVariable, changes: Partial<z.infer<typeof wanted>>): void {
  Object.assign(choices.myWater[variable], changes);
}
