import { format } from "date-fns";
import { hasEnded } from "@/ocean/api/alerts";
import { openArea } from "@/ocean/api/area";
import { inLanguage } from "@/ocean/api/records";
import type { Drafts, Kind, Records } from "@server/content/store";
import { IN_EDITOR_ZONE } from "../forms/controls";
import type { Words } from "../words/en";

type Summary = { id: string; title: string; detail: string; badge?: string };

function spellTime(instant: string, { dateLocale }: Words): string {
  return format(instant, "d MMM yyyy, HH:mm", { ...IN_EDITOR_ZONE, locale: dateLocale });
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

function spellArea({ areaCircle, areaGeoJson }: Drafts["alerts"], { review }: Words): string {
  if (areaCircle) {
    const { lat, lon } = areaCircle.centre;
    return review.circle(areaCircle.radiusKm, lat.toFixed(4), (-lon).toFixed(4));
  }
  if (!areaGeoJson) return review.noArea;
  const { south, north, west, east } = openArea(areaGeoJson).bounds;
  const span = (from: number, to: number): string => `${from.toFixed(2)}–${to.toFixed(2)}`;
  return review.outline(span(south, north), span(-east, -west));
}

/** What the editor checks before an alert goes out: label and value pairs. */
export function alertFacts(alert: Drafts["alerts"], words: Words): string[][] {
  const { fields, review } = words;
  return [
    [fields.type.label, words.alertTypes[alert.type]],
    [fields.validFrom.label, spellTime(alert.validFrom, words)],
    [fields.validTo.label, alert.validTo ? spellTime(alert.validTo, words) : review.noEnd],
    [words.sections.area.title, spellArea(alert, words)],
  ];
}
