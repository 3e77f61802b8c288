import { z } from "zod";
import { DAY_MS } from "../calendar";
import { areaSchema } from "./area";
import { contentLanguageSchema, recordSchema, syncReplySchema } from "./records";

export const ALERT_TYPES = ["weather", "red_tide", "ban", "tournament", "other"] as const;

const alertTextSchema = z.object({
  title: z.string(),
  body: z.string(),
  placeName: z.string().optional().describe("The name of its area"),
});

/** For this long after its end an alert is still sent to phones, and kept by them. */
export const ENDED_ALERT_KEPT_MS = 30 * DAY_MS;

export const alertSchema = recordSchema.extend({
  ...alertTextSchema.shape,
  type: z.enum(ALERT_TYPES),
  ...areaSchema.shape,
  validFrom: z.iso.datetime({ offset: true }),
  validTo: z.iso.datetime({ offset: true }).nullable(),
  sentAt: z.iso.datetime(),
  notifiedAt: z.iso.datetime().optional().describe("When an edit last asked to notify again"),
  translation: alertTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const alertsReplySchema = syncReplySchema.extend({
  alerts: z.array(alertSchema),
  deleted: z.array(z.string()),
  serverTime: z.iso.datetime(),
});

/** What the server says on the `/push` socket. `revised` follows an edit or a withdrawal. */
export const pushMessageSchema = z.discriminatedUnion("event", [
  z.object({ event: z.literal("registered"), token: z.string() }),
  z.object({ event: z.literal("alert"), alert: alertSchema }),
  z.object({
    event: z.literal("revised"),
    alert: alertSchema.optional().describe("The alert as it now stands"),
    withdrawnId: z.string().optional(),
  }),
]);

export type AlertType = (typeof ALERT_TYPES)[number];
export type Alert = z.infer<typeof alertSchema>;
export type AlertsReply = z.infer<typeof alertsReplySchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;

export function hasEnded({ validTo }: Pick<Alert, "validTo">, now: number): boolean {
  return validTo !== null && Date.parse(validTo) < now;
}
