import { z } from "zod";
import { BODY_SHAPES, COUNTRIES, DRAWINGS, type Species } from "@/ocean/api/content";
import { contentLanguageSchema, type Draft } from "@/ocean/api/records";
import {
  optionalText,
  optionalWebAddress,
  recordedList,
  requiredText,
  TEXT_LIMITS,
  whenValid,
} from "./fields";
import { PROBLEMS } from "./problems";

const lengthCm = z.int().min(1).max(2_000).nullable().default(null);
const months = recordedList(z.int().min(1).max(12), 12);
const methods = recordedList(requiredText(TEXT_LIMITS.name), 20);

const legalCm = z.number().min(0.1).max(2_000);
const legalSize = z
  .object({
    country: z.enum(COUNTRIES),
    minCm: legalCm,
    maxCm: legalCm.nullable().default(null),
    tail: z.boolean().default(false),
  })
  .refine(({ minCm, maxCm }) => minCm <= (maxCm ?? Infinity), {
    path: ["minCm"],
    error: PROBLEMS.aboveMaximum,
  });
const legalSizes = recordedList(legalSize, COUNTRIES.length).refine(
  (sizes) => !sizes || new Set(sizes.map(({ country }) => country)).size === sizes.length,
  PROBLEMS.countryTwice,
);

const UPLOADED_PHOTO = /^\/content\/photos\/[0-9a-f]+\.webp$/;
const imageUrl = optionalText(TEXT_LIMITS.address).refine(
  (address) => UPLOADED_PHOTO.test(address) || optionalWebAddress.safeParse(address).success,
  PROBLEMS.webAddress,
);

const optionalTexts = {
  spawnPlace: optionalText(TEXT_LIMITS.title),
  methods,
  unconfirmedMethods: methods,
  notes: optionalText(TEXT_LIMITS.body),
};

export const speciesInput: z.ZodType<Draft<Species>> = z
  .object({
    commonName: requiredText(TEXT_LIMITS.name),
    scientificName: requiredText(TEXT_LIMITS.name),
    localNameUnconfirmed: z.boolean().default(false),
    typicalCm: lengthCm,
    maxCm: lengthCm,
    minLegalCm: lengthCm,
    legalSizes,
    spawnMonths: months,
    peakSpawnMonths: months,
    ...optionalTexts,
    bodyShape: z.enum(BODY_SHAPES).default("snapper"),
    drawing: z.enum(DRAWINGS).nullable().default(null),
    imageUrl,
    source: optionalText(TEXT_LIMITS.source),
    sourceUrl: optionalWebAddress,
    translation: z
      .object({
        language: contentLanguageSchema,
        commonName: optionalText(TEXT_LIMITS.name),
        ...optionalTexts,
      })
      .nullable()
      .default(null),
  })
  .superRefine(
    (species, context) => {
      for (const size of ["typicalCm", "minLegalCm"] as const) {
        if ((species[size] ?? 0) <= (species.maxCm ?? Infinity)) continue;
        context.addIssue({ code: "custom", path: [size], message: PROBLEMS.aboveMaximum });
      }
    },
    { when: whenValid("typicalCm", "maxCm", "minLegalCm") },
  );
