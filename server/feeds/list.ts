import { parse, printParseErrorCode, type ParseError } from "jsonc-parser";
import { readFileSync, statSync } from "node:fs";
import { z } from "zod";
import { layerIdSchema, variantSchema } from "@/ocean/api/layers";
import { HOUR_MS, shiftDate, type CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import type { Series } from "@server/grids/days";
import { messageOf } from "@server/messageOf";

/** `{date}`, or so many days after or before it, as in `{date+5}`. */
const DATE_MARKS = /\{date([+-]\d{1,2})?\}/gi;
const MAX_LIST_BYTES = 1024 * 1024;

const word = z.string().trim().toLowerCase();

const address = z
  .url({ protocol: /^https?$/, abort: true, error: unlessMissing("must be an http(s) address") })
  .refine((url) => !new URL(url).username, "must not hold a user name or password")
  .refine(
    (url) => !/\{[\w +-]*\}/.test(url.replace(DATE_MARKS, "")),
    "may hold {date} or the like of {date+5}, and no other word in braces",
  )
  // Data servers may refuse raw brackets, and `URL` leaves them in a query as they are.
  .transform((url) => url.replace(/(?<=\?.*)[[\]]/g, encodeURIComponent));

const sourceSchema = z.strictObject({
  url: address,
  checkUrl: address.optional(),
  earlierUrl: address.refine(holdsDate, "must hold {date}").optional(),
  credit: z.string().trim().min(1).max(200),
  updateHours: quotable(z.number().positive().max(8760)).optional(),
  variables: z.array(z.string().trim().min(1)).min(1).max(3).optional(),
  gapFilled: z.union([z.boolean(), z.stringbool()], "must be true or false").optional(),
});

const feedSchema = sourceSchema
  .extend({
    layer: word.pipe(layerIdSchema),
    variant: word.pipe(variantSchema).default("standard"),
    fallback: sourceSchema.optional(),
  })
  .refine(({ layer, variant }) => LAYERS[layer].variants.includes(variant), {
    path: ["variant"],
    error: "only sst and chl have a high variant",
  })
  .transform(({ layer, variant, fallback, ...first }) => ({
    layerId: layer,
    variant,
    sources: fallback ? [first, fallback] : [first],
  }));

const listSchema = z.strictObject({
  contact: z
    .string()
    .trim()
    .regex(/^[ -~]{1,200}$/, "must be an e-mail or web address, without accents")
    .optional(),
  checkHours: quotable(z.number().positive().max(168)).default(6),
  spacingSeconds: quotable(z.number().min(0).max(3600)).default(10),
  retrySeconds: quotable(z.number().min(0).max(3600)).default(60),
  timeoutSeconds: quotable(z.number().positive().max(3600)).default(600),
  maxMegabytes: quotable(z.number().positive().max(2000)).default(200),
  feeds: z
    .array(feedSchema)
    .min(1, "needs at least one entry")
    .superRefine((feeds, context) => {
      const names = feeds.map(feedName);
      names.forEach((name, entry) => {
        if (names.indexOf(name) === entry) return;
        const message = `entry ${names.indexOf(name) + 1} is already ${name}; make one the other's fallback`;
        context.addIssue({ code: "custom", path: [entry, "layer"], message });
      });
    }),
});

export type FeedList = z.infer<typeof listSchema>;
export type Feed = z.infer<typeof feedSchema>;
export type Source = z.infer<typeof sourceSchema>;

export function feedName({ layerId, variant }: Series): string {
  return `${layerId} ${variant}`;
}

/** A sixth of `checkHours`, doubling with each failure in a row until it is the whole. */
export function pauseAfter(failures: number, { checkHours }: FeedList): number {
  return checkHours * HOUR_MS * Math.min(1, 2 ** (failures - 1) / 6);
}

export function holdsDate(url: string): boolean {
  return url.search(DATE_MARKS) >= 0;
}

export function addressOn(date: CalendarDate, url: string): string {
  return url.replace(DATE_MARKS, (_, days = 0) => shiftDate(date, Number(days)));
}

export function readFeedList(path: string): FeedList {
  const { data, error } = listSchema.safeParse(readJson(path), {
    error: ({ input }) => (input === undefined ? "is missing" : undefined),
  });
  if (error) throw new Error(`${path}: ${error.issues.map(describeMistake).join("; ")}`);
  return data;
}

function readJson(path: string): unknown {
  try {
    if (statSync(path).size > MAX_LIST_BYTES) throw new Error("it is larger than 1 MB");
    const text = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(path));
    const mistakes: ParseError[] = [];
    const list = parse(text, mistakes, { allowTrailingComma: true });
    if (mistakes.length === 0) return list;
    const [{ error, offset }] = mistakes;
    const mistake = printParseErrorCode(error).replace(/\B[A-Z]/g, " $&");
    throw new Error(`line ${text.slice(0, offset).split("\n").length}: ${mistake.toLowerCase()}`);
  } catch (error) {
    throw new Error(`${path} cannot be read as a feed list in JSON: ${messageOf(error)}`);
  }
}

/** Takes "48" and "0,5" too, but not "1,000", which could be either one or a thousand. */
function quotable(number: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => {
    const isQuoted = typeof value === "string" && /^\d+([.,]\d\d?)?$/.test(value.trim());
    return isQuoted ? Number(value.replace(",", ".")) : value;
  }, number);
}

function unlessMissing(message: string): (issue: { input?: unknown }) => string | undefined {
  return ({ input }) => (input === undefined ? undefined : message);
}

function describeMistake({ path, message }: z.core.$ZodIssue): string {
  const [, entry, ...inEntry] = path;
  const field = (typeof entry === "number" ? inEntry : path).join(".");
  const place = [typeof entry === "number" && `entry ${entry + 1}`, field && `field "${field}"`];
  return `${place.filter(Boolean).join(", ") || "the list"}: ${message}`;
}
