import type { TFunction } from "i18next";
import { z } from "zod";
import type { CalendarDate } from "@/ocean/calendar";
import type { Format } from "@/preferences/format";
import { LICENSE_KINDS, type License } from "./licenses";
import { readTypedDate, type TypedDate } from "./typedDate";

type Fields = Pick<License, "number" | "kind" | "expiresOn">;

/** Keyboards and pasted receipts bring spaces, invisible marks and long dashes. */
function tidyNumber(typed: string): string {
  return typed
    .replace(/[\s\u200b-\u200f]/g, "")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .toUpperCase();
}

export function readExpiry(text: string, format: Format): TypedDate {
  const dayFirst = format.date("2000-12-31", { day: "numeric", month: "numeric" }).startsWith("31");
  return readTypedDate(text, { dayFirst });
}

export function writeExpiry(date: CalendarDate, format: Format): string {
  return format.date(date, { day: "numeric", month: "short", year: "numeric" });
}

export function licenseRules(t: TFunction, format: Format): z.ZodType<Fields, Fields> {
  return z.object({
    number: z
      .string()
      .overwrite(tidyNumber)
      .regex(/^[A-Z0-9-]{4,30}$/, t("licenses.badNumber")),
    kind: z.enum(LICENSE_KINDS),
    expiresOn: z.string().transform((text, context) => {
      const { date, fault } = readExpiry(text, format);
      if (fault) context.addIssue(t(`licenses.badDate.${fault}`));
      return date ?? z.NEVER;
    }),
  });
}
