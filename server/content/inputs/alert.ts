import { z } from "zod";
import { ALERT_TYPES, type Alert } from "@/ocean/api/alerts";
import { contentLanguageSchema, type Draft } from "@/ocean/api/records";
import { areaInput, withCircleOutline } from "./area";
import { optionalText, requiredText, TEXT_LIMITS, whenValid } from "./fields";
import { PROBLEMS } from "./problems";

const instant = z.iso.datetime({ offset: true, error: PROBLEMS.dateTime });

export const alertInput: z.ZodType<Draft<Alert>> = areaInput
  .safeExtend({
    type: z.enum(ALERT_TYPES),
    title: requiredText(TEXT_LIMITS.title),
    body: requiredText(TEXT_LIMITS.body),
    placeName: optionalText(TEXT_LIMITS.name),
    validFrom: instant,
    validTo: instant.nullable().default(null),
    translation: z
      .object({
        language: contentLanguageSchema,
        title: optionalText(TEXT_LIMITS.title),
        body: optionalText(TEXT_LIMITS.body),
        placeName: optionalText(TEXT_LIMITS.name),
      })
      .nullable()
      .default(null),
  })
  .refine(({ validFrom, validTo }) => !validTo || Date.parse(validTo) > Date.parse(validFrom), {
    path: ["validTo"],
    error: PROBLEMS.endBeforeStart,
    when: whenValid("validFrom", "validTo"),
  })
  // An id is a digest of the fields in this order, which is that of release 0.1.0.
  .transform(({ type, title, body, ...rest }) => withCircleOutline({ type, title, body, ...rest }));
