import { format, parseISO } from "date-fns";
import { hasEnded } from "@/ocean/api/alerts";
import { inLanguage } from "@/ocean/api/records";
import { measureArea } from "@server/content/areas/measure";
import { boundsOf, polygonsOf } from "@server/content/areas/outline";
import type { Drafts, Kind, Records } from "@server/content/store";
import type { Words } from "../words/en";
import { IN_EDITOR_ZONE } from "./controls";

type Summary = { id: string; title: string; detail: string; badge?: string };
type WithArea = Pick<Drafts["regulations"], "areaCircle" | "areaGeoJson">;

export function spellDate(iso: string, { dateLocale }: Words, pattern = "d MMM yyyy"): string {
  return format(parseISO(iso, IN_EDITOR_ZONE), pattern, { locale: dateLocale });
}

export function spellTime(iso: string, words: Words): string {
  return spellDate(iso, words, "d MMM yyyy, HH:mm");
}

export function spellArea(
  { areaCircle, areaGeoJson }: WithArea,
  { review, language }: Words,
): string {
  if (areaCircle) {
    const { lat, lon } = areaCircle.centre;
    return review.circle(areaCircle.radiusKm, lat.toFixed(4), (-lon).toFixed(4));
  }
  if (!areaGeoJson) return review.noArea;
  const polygons = polygonsOf(areaGeoJson);
  const { south, north, west, east } = boundsOf(polygons.flat(2));
  const span = (from: number, to: number): string => `${from.toFixed(2)}–${to.toFixed(2)}`;
  const size = measureArea(polygons).km2.toLocaleString(language, {
    maximumSignificantDigits: 3,
    useGrouping: false,
  });
  return review.outline(size, span(south, north), span(-east, -west));
}

/** A record in one row, in the page's language. */
export function summarise(published: Records[Kind], words: Words): Summary {
  const record = inLanguage(published, words.language);
  const { id } = record;
  if ("commonName" in record)
    return { id, title: record.commonName, detail: record.scientificName };
  if ("topic" in record) {
    const country = record.country ? ` · ${words.countries[record.country]}` : "";
    const badge = record.confirmed ? undefined : words.unconfirmed;
    return { id, title: record.title, detail: record.topic + country, badge };
  }
  return {
    id,
    title: record.title,
    detail: `${words.alertTypes[record.type]} · ${spellTime(record.sentAt, words)}`,
    badge: hasEnded(record, Date.now()) ? words.ended : undefined,
  };
}
