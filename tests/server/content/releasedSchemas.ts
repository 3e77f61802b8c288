import { z } from "zod";

// How phones on release 0.1.0 read replies. They cannot be changed, so neither can this file.

const contentLanguageSchema = z.enum(["es", "en"]);

const recordSchema = z.object({ id: z.string(), updatedAt: z.iso.datetime() });

const syncReplySchema = z.object({
  cursor: z.string(),
  full: z.boolean(),
});

const ALERT_TYPES = ["weather", "red_tide", "ban", "tournament", "other"] as const;

const alertTextSchema = z.object({ title: z.string(), body: z.string() });

const centreSchema = z.object({ lat: z.number(), lon: z.number() });

const alertSchema = recordSchema.extend({
  ...alertTextSchema.shape,
  type: z.enum(ALERT_TYPES),
  areaGeoJson: z.string().nullable(),
  areaCircle: z.object({ centre: centreSchema, radiusKm: z.number() }).nullable(),
  validFrom: z.iso.datetime({ offset: true }),
  validTo: z.iso.datetime({ offset: true }).nullable(),
  sentAt: z.iso.datetime(),
  translation: alertTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const alertsReplySchema = syncReplySchema.extend({
  alerts: z.array(alertSchema),
  deleted: z.array(z.string()),
  more: z.boolean(),
  serverTime: z.iso.datetime(),
});

export const pushMessageSchema = z.discriminatedUnion("event", [
  z.object({ event: z.literal("registered"), token: z.string() }),
  z.object({ event: z.literal("alert"), alert: alertSchema }),
  z.object({ event: z.literal("revised") }),
]);

const BODY_SHAPES = [
  "snapper",
  "grouper",
  "corvina",
  "snook",
  "tarpon",
  "bonefish",
  "jack",
  "permit",
  "roosterfish",
  "mahi",
  "mackerel",
  "tuna",
  "marlin",
  "sailfish",
  "swordfish",
] as const;

const COUNTRIES = ["CR", "regional", "BZ", "GT", "HN", "SV", "NI", "PA"] as const;

const speciesTextSchema = z.object({
  commonName: z.string(),
  spawnPlace: z.string(),
  methods: z.array(z.string()).nullable(),
  unconfirmedMethods: z.array(z.string()).nullable(),
  notes: z.string(),
});

const speciesSchema = recordSchema.extend({
  ...speciesTextSchema.shape,
  scientificName: z.string(),
  localNameUnconfirmed: z.boolean(),
  typicalCm: z.int().nullable(),
  maxCm: z.int().nullable(),
  minLegalCm: z.int().nullable(),
  spawnMonths: z.array(z.int()).nullable(),
  peakSpawnMonths: z.array(z.int()).nullable(),
  bodyShape: z.enum(BODY_SHAPES),
  imageUrl: z.string(),
  source: z.string(),
  sourceUrl: z.string(),
  translation: speciesTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

const regulationTextSchema = z.object({
  topic: z.string(),
  title: z.string(),
  body: z.string(),
  source: z.string(),
});

const regulationSchema = recordSchema.extend({
  ...regulationTextSchema.shape,
  country: z.enum(COUNTRIES).nullable(),
  effectiveFrom: z.iso.date().nullable(),
  speciesIds: z.array(z.string()),
  sourceUrl: z.string(),
  confirmed: z.boolean(),
  translation: regulationTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const contentReplySchema = syncReplySchema.extend({
  species: z.array(speciesSchema),
  regulations: z.array(regulationSchema),
  deleted: z.object({ species: z.array(z.string()), regulations: z.array(z.string()) }),
});
