import { z } from "zod";
import { contentLanguageSchema, recordSchema, syncReplySchema } from "./records";

export const BODY_SHAPES = [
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

export const COUNTRIES = ["CR", "regional", "BZ", "GT", "HN", "SV", "NI", "PA"] as const;

const speciesTextSchema = z.object({
  commonName: z.string(),
  spawnPlace: z.string().describe("Where the spawning months were recorded"),
  methods: z.array(z.string()).nullable(),
  unconfirmedMethods: z.array(z.string()).nullable(),
  notes: z.string(),
});

/** Null is a fact that nobody has recorded. */
export const speciesSchema = recordSchema.extend({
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

export const regulationSchema = recordSchema.extend({
  ...regulationTextSchema.shape,
  country: z.enum(COUNTRIES).nullable(),
  effectiveFrom: z.iso.date().nullable(),
  speciesIds: z.array(z.string()),
  sourceUrl: z.string(),
  confirmed: z.boolean().describe("An editor has checked the rule with its authority"),
  translation: regulationTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const contentReplySchema = syncReplySchema.extend({
  species: z.array(speciesSchema),
  regulations: z.array(regulationSchema),
  deleted: z.object({ species: z.array(z.string()), regulations: z.array(z.string()) }),
});

export type BodyShape = (typeof BODY_SHAPES)[number];
export type Country = (typeof COUNTRIES)[number];
export type Species = z.infer<typeof speciesSchema>;
export type Regulation = z.infer<typeof regulationSchema>;
