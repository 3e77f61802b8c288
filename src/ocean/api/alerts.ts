import { z } from "zod";
import { contentLanguageSchema, recordSchema, syncQuerySchema, syncReplySchema } from "./records";

export const ALERT_TYPES = ["weather", "red_tide", "ban", "tournament", "other"] as const;

const alertTextSchema = z.object({ title: z.string(), body: z.string() });

export const centreSchema = z.object({ lat: z.number(), lon: z.number() });

export const alertSchema = recordSchema.extend({
  ...alertTextSchema.shape,
  type: z.enum(ALERT_TYPES),
  areaGeoJson: z.string().nullable().describe("A Polygon or MultiPolygon geometry"),
  areaCircle: z.object({ centre: centreSchema, radiusKm: z.number() }).nullable(),
  validFrom: z.iso.datetime({ offset: true }),
  validTo: z.iso.datetime({ offset: true }).nullable(),
  sentAt: z.iso.datetime(),
  translation: alertTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const alertsQuerySchema = syncQuerySchema.extend({
  limit: z.coerce.number().int().positive().optional().describe("The most changes to return"),
});

export const alertsReplySchema = syncReplySchema.extend({
  alerts: z.array(alertSchema),
  deleted: z.array(z.string()),
  more: z.boolean().describe("`limit` cut the reply short: call again with this cursor"),
  serverTime: z.iso.datetime(),
});

/** What the server says on the `/push` socket. `revised` follows an edit or a withdrawal. */
export const pushMessageSchema = z.discriminatedUnion("event", [
  z.object({ event: z.literal("registered"), token: z.string() }),
  z.object({ event: z.literal("alert"), alert: alertSchema }),
  z.object({ event: z.literal("revised") }),
]);

export type AlertType = (typeof ALERT_TYPES)[number];
export type Alert = z.infer<typeof alertSchema>;
export type AlertsReply = z.infer<typeof alertsReplySchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;

export function hasEnded({ validTo }: Pick<Alert, "validTo">, now: number): boolean {
  return validTo !== null && Date.parse(validTo) < now;
}
