import { z } from "zod";
import { ALERT_TYPES, type AlertType } from "@/ocean/api/alerts";
import { rememberedStore } from "@/platform/stores";

export const alertPreferences = rememberedStore(
  "alert-preferences",
  z.object({ muted: z.array(z.enum(ALERT_TYPES)).catch([]) }),
);

export function setTypeEnabled(type: AlertType, enabled: boolean): void {
  const others = alertPreferences.muted.filter((muted) => muted !== type);
  alertPreferences.muted = enabled ? others : [...others, type];
}
