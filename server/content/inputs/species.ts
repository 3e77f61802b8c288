import { z } from "zod";
import { BODY_SHAPES, type Species } from "@/ocean/api/content";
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
    spawnMonths: months,
    peakSpawnMonths: months,
    ...optionalTexts,
    bodyShape: z.enum(BODY_SHAPES).default("snapper"),
    imageUrl: optionalWebAddress,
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
