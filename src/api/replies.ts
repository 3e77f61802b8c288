import { z } from "zod";
import { alertSchema, alertsReplySchema, pushMessageSchema } from "@/ocean/api/alerts";
import {
  BODY_SHAPES,
  contentReplySchema,
  regulationSchema,
  speciesSchema,
} from "@/ocean/api/content";
import { catalogSchema } from "@/ocean/api/layers";
import { tideEventsSchema, tideStationsSchema } from "@/ocean/api/tides";

// How the app reads the server's replies. A newer server may list kinds that this release does not
// know: those are shown plainly or skipped, and never cost the rest of the reply.

/** A list of those entries that fit the schema. */
export function knownEntries<T>(schema: z.ZodType<T>): z.ZodType<T[]> {
  return z
    .array(schema.nullable().catch(null))
    .transform((entries) => entries.filter((entry): entry is T => entry !== null));
}

const layer = catalogSchema.element;
export const catalogReply = knownEntries(
  layer.extend({
    grids: knownEntries(layer.shape.grids.element),
    history: knownEntries(layer.shape.history.unwrap().element).optional(),
  }),
);

const alert = alertSchema.extend({
  type: alertSchema.shape.type.catch("other"),
  translation: alertSchema.shape.translation.catch(null),
});
export const alertsReply = alertsReplySchema.extend({ alerts: knownEntries(alert) });
export const pushMessage = pushMessageSchema.or(
  z.object({ event: z.enum(["alert", "revised"]), alert }),
);

const species = speciesSchema
  .extend({
    bodyShape: speciesSchema.shape.bodyShape.nullable().catch(null),
    drawing: speciesSchema.shape.drawing.catch("plain"),
    legalSizes: knownEntries(speciesSchema.shape.legalSizes.unwrap().unwrap().element).nullish(),
    translation: speciesSchema.shape.translation.catch(null),
  })
  .transform(({ bodyShape, ...fish }) =>
    bodyShape
      ? { ...fish, bodyShape }
      : { ...fish, bodyShape: BODY_SHAPES[0], drawing: fish.drawing ?? ("plain" as const) },
  );
const regulation = regulationSchema.extend({
  country: regulationSchema.shape.country.catch(null),
  coast: regulationSchema.shape.coast.catch(null),
  effect: regulationSchema.shape.effect.catch(null),
  translation: regulationSchema.shape.translation.catch(null),
});
export const contentReply = contentReplySchema.extend({
  species: knownEntries(species),
  regulations: knownEntries(regulation),
  // A server of release 0.1.0 sends everything at once, and does not say so.
  more: z.boolean().default(false),
});

export const stationsReply = knownEntries(tideStationsSchema.element);
export const tidesReply = knownEntries(tideEventsSchema.element);
