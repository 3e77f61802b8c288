import { COUNTRIES, type Country } from "@/ocean/api/content";
import { contentLanguageSchema, type ContentLanguage } from "@/ocean/api/records";
import type { Kind } from "@server/content/store";
import type { Words } from "../words/en";
import type { Control } from "./controls";

type Key = keyof Words["fields"];

/** `name` is the field's dotted path in the form, and `key` finds its words. */
export type Field = {
  name: string;
  key: Key;
  control: Control;
  language?: ContentLanguage;
  country?: Country;
};

/** The fields of a row stand side by side. */
export type Section = { heading: keyof Words["sections"]; rows: Field[][] };

export const LANGUAGES = contentLanguageSchema.options;

/** Every form carries these without showing them. */
export const HIDDEN_FIELDS = ["requestKey", "updatedAt", "mainLanguage", "bodyShape"];

function one(key: Key, control: Control): Field[] {
  return [{ name: key, key, control }];
}

function pair(key: Key, control: Control): Field[] {
  return LANGUAGES.map((language) => ({ name: `${language}.${key}`, key, control, language }));
}

function legalSize(country: Country): Field[] {
  return [
    { name: `legalSizes.${country}.minCm`, key: "legalMinCm", control: "number", country },
    { name: `legalSizes.${country}.maxCm`, key: "legalMaxCm", control: "number", country },
    { name: `legalSizes.${country}.tail`, key: "tail", control: "tick", country },
  ];
}

function section(heading: Section["heading"], ...rows: Field[][]): Section {
  return { heading, rows };
}

const CIRCLE: Field[] = [
  { name: "areaCircle.centre", key: "centre", control: "position" },
  { name: "areaCircle.radiusKm", key: "radiusKm", control: "number" },
];
const OUTLINE = one("areaGeoJson", "outline");
export const AREA_FIELDS = [...CIRCLE, ...OUTLINE];

const SEASON: Field[] = [
  { name: "season.from", key: "seasonFrom", control: "dayOfYear" },
  { name: "season.to", key: "seasonTo", control: "dayOfYear" },
];

export const LAYOUTS: Record<Kind, Section[]> = {
  alerts: [
    section("message", one("type", "choice"), pair("title", "text"), pair("body", "prose")),
    section("period", [...one("validFrom", "dateTime"), ...one("validTo", "dateTime")]),
    section("area", CIRCLE, OUTLINE, pair("placeName", "text")),
  ],
  regulations: [
    section(
      "rule",
      [...one("country", "choice"), ...one("coast", "choice")],
      pair("topic", "text"),
      pair("title", "text"),
      pair("body", "prose"),
    ),
    section("inForce", [...one("effectiveFrom", "date"), ...one("effectiveTo", "date")], SEASON),
    section("area", CIRCLE, OUTLINE, pair("placeName", "text"), one("areaRough", "tick")),
    section("related", one("speciesIds", "choices"), one("effect", "choice")),
    section(
      "origin",
      pair("source", "text"),
      one("sourceUrl", "address"),
      one("confirmed", "tick"),
    ),
  ],
  species: [
    section(
      "names",
      pair("commonName", "text"),
      one("scientificName", "text"),
      one("localNameUnconfirmed", "tick"),
    ),
    section("sizes", [...one("typicalCm", "number"), ...one("maxCm", "number")]),
    section("legalSizes", ...COUNTRIES.map(legalSize), one("minLegalCm", "number")),
    section(
      "spawning",
      one("spawnMonths", "months"),
      one("peakSpawnMonths", "months"),
      pair("spawnPlace", "text"),
    ),
    section(
      "fishing",
      pair("methods", "lines"),
      pair("unconfirmedMethods", "lines"),
      pair("notes", "prose"),
    ),
    section("picture", one("imageUrl", "address"), one("drawing", "choice")),
    section("origin", one("source", "text"), one("sourceUrl", "address")),
  ],
};

export function fieldsOf(kind: Kind): Field[] {
  return LAYOUTS[kind].flatMap(({ rows }) => rows.flat());
}
