import type { Kind } from "@server/content/store";
import type { Words } from "../words/en";
import type { Control } from "./controls";

/** `name` is the field's dotted path in the record. */
export type Field = { name: string; control: Control };
export type Section = { heading: keyof Words["sections"]; fields: Field[] };

function section(heading: Section["heading"], controls: Record<string, Control>): Section {
  return {
    heading,
    fields: Object.entries(controls).map(([name, control]) => ({ name, control })),
  };
}

export const LAYOUTS: Record<Kind, Section[]> = {
  alerts: [
    section("message", { type: "choice", title: "text", body: "prose" }),
    section("period", { validFrom: "dateTime", validTo: "dateTime" }),
    section("area", {
      "areaCircle.centre": "position",
      "areaCircle.radiusKm": "number",
      areaGeoJson: "code",
    }),
    section("translation", {
      "translation.language": "choice",
      "translation.title": "text",
      "translation.body": "prose",
    }),
  ],
  regulations: [
    section("rule", {
      topic: "text",
      title: "text",
      body: "prose",
      country: "choice",
      effectiveFrom: "date",
    }),
    section("origin", { source: "text", sourceUrl: "address", confirmed: "tick" }),
    section("related", { speciesIds: "choices" }),
    section("translation", {
      "translation.language": "choice",
      "translation.topic": "text",
      "translation.title": "text",
      "translation.body": "prose",
      "translation.source": "text",
    }),
  ],
  species: [
    section("names", { commonName: "text", scientificName: "text", localNameUnconfirmed: "tick" }),
    section("sizes", { typicalCm: "number", maxCm: "number", minLegalCm: "number" }),
    section("spawning", { spawnMonths: "months", peakSpawnMonths: "months", spawnPlace: "text" }),
    section("fishing", { methods: "lines", unconfirmedMethods: "lines", notes: "prose" }),
    section("picture", { bodyShape: "choice", imageUrl: "address" }),
    section("origin", { source: "text", sourceUrl: "address" }),
    section("translation", {
      "translation.language": "choice",
      "translation.commonName": "text",
      "translation.spawnPlace": "text",
      "translation.methods": "lines",
      "translation.unconfirmedMethods": "lines",
      "translation.notes": "prose",
    }),
  ],
};
