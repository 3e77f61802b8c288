import { z } from "zod";
import { ALERT_TYPES, type Alert } from "@/ocean/api/alerts";
import { contentLanguageSchema, type Draft } from "@/ocean/api/records";
import { circleInput, outlineCircle } from "./circle";
import { optionalText, requiredText, TEXT_LIMITS, whenValid } from "./fields";
import { areaGeoJsonInput } from "./geoJson";
import { PROBLEMS } from "./problems";

const instant = z.iso.datetime({ offset: true, error: PROBLEMS.dateTime });

export const alertInput: z.ZodType<Draft<Alert>> = z
  .object({
    type: z.enum(ALERT_TYPES),
    title: requiredText(TEXT_LIMITS.title),
    body: requiredText(TEXT_LIMITS.body),
    areaGeoJson: areaGeoJsonInput,
    areaCircle: circleInput.nullable().default(null),
    validFrom: instant,
    validTo: instant.nullable().default(null),
    translation: z
      .object({
        language: contentLanguageSchema,
        title: optionalText(TEXT_LIMITS.title),
        body: optionalText(TEXT_LIMITS.body),
      })
      .nullable()
      .default(null),
  })
  .refine(({ validFrom, validTo }) => !validTo || Date.parse(validTo) > Date.parse(validFrom), {
    path: ["validTo"],
    error: PROBLEMS.endBeforeStart,
    when: whenValid("validFrom", "validTo"),
  })
  // A published alert holds both a circle and its outline, and may be posted back as it is.
  .refine(
    ({ areaCircle, areaGeoJson }) =>
      !areaCircle || !areaGeoJson || areaGeoJson === outlineCircle(areaCircle),
    {
      path: ["areaGeoJson"],
      error: PROBLEMS.twoAreas,
      when: whenValid("areaCircle", "areaGeoJson"),
    },
  )
  .transform((alert) =>
    alert.areaCircle ? { ...alert, areaGeoJson: outlineCircle(alert.areaCircle) } : alert,
  );
