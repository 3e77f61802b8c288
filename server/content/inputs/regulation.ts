import { z } from "zod";
import { COUNTRIES, RULE_EFFECTS, type Regulation } from "@/ocean/api/content";
import { contentLanguageSchema, type Draft } from "@/ocean/api/records";
import { COASTS } from "@/ocean/api/tides";
import { areaInput, withCircleOutline } from "./area";
import { optionalText, optionalWebAddress, requiredText, TEXT_LIMITS, whenValid } from "./fields";
import { PROBLEMS } from "./problems";

const date = z.iso.date(PROBLEMS.date);

// Checked in a leap year, so that a season may end on 29 February.
const dayOfYear = z
  .string(PROBLEMS.dayOfYear)
  .refine((day) => date.safeParse(`2000-${day}`).success, PROBLEMS.dayOfYear);

export function regulationInput(isSpecies: (id: string) => boolean): z.ZodType<Draft<Regulation>> {
  return areaInput
    .safeExtend({
      topic: requiredText(TEXT_LIMITS.name),
      title: requiredText(TEXT_LIMITS.title),
      body: requiredText(TEXT_LIMITS.body),
      country: z.enum(COUNTRIES).nullable().default(null),
      coast: z.enum(COASTS).nullable().default(null),
      effectiveFrom: date.nullable().default(null),
      effectiveTo: date.nullable().default(null),
      season: z.object({ from: dayOfYear, to: dayOfYear }).nullable().default(null),
      placeName: optionalText(TEXT_LIMITS.name),
      areaRough: z.boolean().default(false),
      effect: z.enum(RULE_EFFECTS).nullable().default(null),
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
          placeName: optionalText(TEXT_LIMITS.name),
          source: optionalText(TEXT_LIMITS.source),
        })
        .nullable()
        .default(null),
    })
    .refine(({ effectiveFrom: from, effectiveTo: to }) => !from || !to || to >= from, {
      path: ["effectiveTo"],
      error: PROBLEMS.endBeforeStart,
      when: whenValid("effectiveFrom", "effectiveTo"),
    })
    .transform(withCircleOutline);
}

/** A rule that loses its last species loses its effect too, or it would close all fishing. */
export function withoutSpecies(rule: Regulation, isGone: (id: string) => boolean): Regulation {
  if (!rule.speciesIds.some(isGone)) return rule;
  const speciesIds = rule.speciesIds.filter((id) => !isGone(id));
  return { ...rule, speciesIds, ...(speciesIds.length === 0 && { effect: null }) };
}
