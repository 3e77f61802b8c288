import { z } from "zod";
import { rememberedStore, useStore } from "@/platform/stores";

const schema = z.object({
  language: z.enum(["auto", "es", "en"]).catch("auto"),
  units: z.enum(["metric", "imperial"]).catch("metric"),
  /** "auto" follows `units`. */
  depthUnit: z.enum(["auto", "metres", "fathoms", "feet"]).catch("auto"),
  bearings: z.enum(["true", "magnetic"]).catch("true"),
  cruiseKnots: z.number().positive().catch(18),
  theme: z.enum(["auto", "light", "dark"]).catch("auto"),
  wifiOnly: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof schema>;

export const preferences = rememberedStore("preferences", schema);

export function usePreferences(): Preferences {
  return useStore(preferences);
}

export function setPreferences(changes: Partial<Preferences>): void {
  Object.assign(preferences, changes);
}
