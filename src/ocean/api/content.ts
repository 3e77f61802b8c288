import { z } from "zod";
import { areaSchema } from "./area";
import { contentLanguageSchema, recordSchema, syncReplySchema } from "./records";
import { COASTS } from "./tides";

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

/** `BODY_SHAPES` cannot grow, since release 0.1.0 refuses any other shape. */
export const DRAWINGS = [
  ...BODY_SHAPES,
  "shrimp",
  "lobster",
  "cockle",
  "catfish",
  "mullet",
  "cuskEel",
  "shark",
  "hammerhead",
  "plain",
] as const;

/** What a rule in force means for its species: no fishing, none for sale, or catch and release. */
export const RULE_EFFECTS = ["closed", "noCommercial", "release"] as const;

export const COUNTRIES = ["CR", "regional", "BZ", "GT", "HN", "SV", "NI", "PA"] as const;

const speciesTextSchema = z.object({
  commonName: z.string(),
  spawnPlace: z.string().describe("Where the spawning months were recorded"),
  methods: z.array(z.string()).nullable(),
  unconfirmedMethods: z.array(z.string()).nullable(),
  notes: z.string(),
});

const legalSizeSchema = z.object({
  country: z.enum(COUNTRIES),
  minCm: z.number(),
  maxCm: z.number().nullable(),
  tail: z.boolean().describe("Measured on the tail alone, as lobsters are"),
});

/** Null is a fact that nobody has recorded. */
export const speciesSchema = recordSchema.extend({
  ...speciesTextSchema.shape,
  scientificName: z.string(),
  localNameUnconfirmed: z.boolean(),
  typicalCm: z.int().nullable(),
  maxCm: z.int().nullable(),
  minLegalCm: z.int().nullable().describe("For a country that `legalSizes` does not name"),
  legalSizes: z.array(legalSizeSchema).nullish(),
  spawnMonths: z.array(z.int()).nullable(),
  peakSpawnMonths: z.array(z.int()).nullable(),
  bodyShape: z.enum(BODY_SHAPES),
  drawing: z.enum(DRAWINGS).nullish().describe("Takes the place of `bodyShape`"),
  imageUrl: z.string().describe("A web address, or a path on this server"),
  source: z.string(),
  sourceUrl: z.string(),
  translation: speciesTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

const regulationTextSchema = z.object({
  topic: z.string(),
  title: z.string(),
  body: z.string(),
  placeName: z.string().optional().describe("The name of its area or rough place"),
  source: z.string(),
});

export const regulationSchema = recordSchema.extend({
  ...regulationTextSchema.shape,
  country: z.enum(COUNTRIES).nullable(),
  coast: z.enum(COASTS).nullish().describe("Null for a rule of both coasts"),
  effectiveFrom: z.iso.date().nullable(),
  effectiveTo: z.iso.date().nullish().describe("Its last day"),
  season: z
    .object({ from: z.string(), to: z.string() })
    .nullish()
    .describe("Its first and last day in each year, as MM-DD. It may cross the new year."),
  ...areaSchema.partial().shape,
  areaRough: z.boolean().optional().describe("The area shows roughly where, and is no boundary"),
  speciesIds: z.array(z.string()),
  effect: z.enum(RULE_EFFECTS).nullish(),
  sourceUrl: z.string(),
  confirmed: z.boolean().describe("An editor has checked the rule with its authority"),
  translation: regulationTextSchema.extend({ language: contentLanguageSchema }).nullable(),
});

export const contentReplySchema = syncReplySchema.extend({
  species: z.array(speciesSchema),
  regulations: z.array(regulationSchema),
  deleted: z.object({ species: z.array(z.string()), regulations: z.array(z.string()) }),
});

export type Drawing = (typeof DRAWINGS)[number];
export type RuleEffect = (typeof RULE_EFFECTS)[number];
export type Country = (typeof COUNTRIES)[number];
export type Species = z.infer<typeof speciesSchema>;
export type Regulation = z.infer<typeof regulationSchema>;
