import { z } from "zod";
import { PROBLEMS } from "./problems";

export const TEXT_LIMITS = { name: 120, title: 200, source: 1_000, address: 2_000, body: 10_000 };

export function requiredText(limit: number): z.ZodString {
  return z.string().trim().min(1, PROBLEMS.required).max(limit);
}

export function optionalText(limit: number): z.ZodType<string, string | null | undefined> {
  return z
    .string()
    .trim()
    .max(limit)
    .nullish()
    .transform((text) => text ?? "");
}

/** An empty list would read as "none", so it is kept as null: not recorded. */
export function recordedList<T>(item: z.ZodType<T>, limit: number): z.ZodType<T[] | null> {
  return z
    .array(item)
    .max(limit)
    .nullish()
    .transform((items) => (items?.length ? [...new Set(items)] : null));
}

const webUrl = z.url({ protocol: /^https?$/ });

export const optionalWebAddress = optionalText(TEXT_LIMITS.address).refine(
  (address) => address === "" || webUrl.safeParse(address).success,
  PROBLEMS.webAddress,
);

/** Lets a rule about `fields` speak even while other fields are wrong, so all show at once. */
export function whenValid(...fields: string[]): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every(({ path }) => path?.length && !fields.includes(String(path[0])));
}
