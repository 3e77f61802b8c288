import { z } from "zod";

const MAX_TIDE_DAYS = 366;
const DAYS_RULE = `must be a whole number from 1 to ${MAX_TIDE_DAYS}`;

export const COASTS = ["pacific", "caribbean"] as const;
export type Coast = (typeof COASTS)[number];

const tideStationSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** ISO 3166 two-letter code. */
  country: z.string(),
  lat: z.number(),
  lon: z.number(),
  coast: z.enum(COASTS),
  timeZone: z.string(),
  /** Phones tell the station's time by this, since their own zone rules may be years old. */
  utcOffsetMinutes: z.int(),
  /** The level that heights are measured from, such as MLLW. */
  datum: z.string(),
  /** Derived from a distant port, so times can be an hour or more out. */
  approximateTimes: z.boolean(),
  attribution: z.string(),
});

const tideEventSchema = z.object({
  stationId: z.string(),
  time: z.iso.datetime(),
  heightM: z.number(),
  kind: z.enum(["high", "low"]),
});

export const tideStationsSchema = z.array(tideStationSchema);
export const tideEventsSchema = z.array(tideEventSchema);

export const tideQuerySchema = z.object({
  /** A day in the station's zone. Blank or missing means today there. */
  from: z.preprocess(
    (text) => text || undefined,
    z.iso
      .date({ error: "must be a real date, written as 2027-01-31", abort: true })
      .refine((date) => date >= "1900" && date < "2200", "must lie in the years 1900 to 2199")
      .optional(),
  ),
  days: z.coerce
    .number(DAYS_RULE)
    .int(DAYS_RULE)
    .min(1, DAYS_RULE)
    .max(MAX_TIDE_DAYS, DAYS_RULE)
    .default(30),
});

export type TideStation = z.infer<typeof tideStationSchema>;
export type TideEvent = z.infer<typeof tideEventSchema>;
