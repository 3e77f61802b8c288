import { z } from "zod";
import { COUNTRIES, type Regulation } from "@/ocean/api/content";
import { contentLanguageSchema, type Draft } from "@/ocean/api/records";
import { optionalText, optionalWebAddress, requiredText, TEXT_LIMITS } from "./fields";
import { PROBLEMS } from "./problems";

export function regulationInput(isSpecies: (id: string) => boolean): z.ZodType<Draft<Regulation>> {
  return z.object({
    topic: requiredText(TEXT_LIMITS.name),
    title: requiredText(TEXT_LIMITS.title),
    body: requiredText(TEXT_LIMITS.body),
    country: z.enum(COUNTRIES).nullable().default(null),
    effectiveFrom: z.iso.date(PROBLEMS.date).nullable().default(null),
    speciesIds: z
      .array(z.string())
      .max(1_000, { abort: true })
      .refine((ids) => ids.every(isSpecies), PROBLEMS.unknownSpecies)
      .default([]),
    source: optionalText(TEXT_LIMITS.source),
    sourceUrl: optionalWebAddress,
    confirmed: z.boolean().default(false),
    translation: z
      .object({
        language: contentLanguageSchema,
        topic: optionalText(TEXT_LIMITS.name),
        title: optionalText(TEXT_LIMITS.title),
        body: optionalText(TEXT_LIMITS.body),
        source: optionalText(TEXT_LIMITS.source),
      })
      .nullable()
      .default(null),
  });
}
