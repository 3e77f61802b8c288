import type { Alert } from "@/ocean/api/alerts";
import type { ContentLanguage } from "@/ocean/api/records";
import { defineTable } from "@/platform/repository/tables";
import type { Change } from "@/platform/repository/types";

/** Exactly what the server published. */
export const alertsTable = defineTable<Alert>("alerts");

/** What lists need of an alert. */
export type Headline = Omit<Alert, "body" | "areaGeoJson" | "areaCircle" | "translation"> & {
  hasArea: boolean;
  translation: { language: ContentLanguage; title: string; placeName?: string } | null;
};

export const HEADLINES_ID = "alert-headlines";

/** One row, newest first. Reading thousands of whole alerts with their areas takes seconds. */
export const headlinesTable = defineTable<{ id: string; headlines: Headline[] }>("sync_state");

export async function readHeadlines(): Promise<Headline[]> {
  return (await headlinesTable.get(HEADLINES_ID))?.headlines ?? [];
}

function headlineOf({ body, areaGeoJson, areaCircle, translation, ...rest }: Alert): Headline {
  return {
    ...rest,
    hasArea: areaGeoJson !== null,
    translation: translation && {
      language: translation.language,
      title: translation.title,
      placeName: translation.placeName,
    },
  };
}

/** Belongs in the same write as the alerts themselves. */
export function headlineChanges(
  held: Headline[],
  changed: Alert[],
  removedIds: string[],
): Change[] {
  const outdated = new Set([...removedIds, ...changed.map(({ id }) => id)]);
  if (outdated.size === 0) return [];
  const headlines = [...changed.map(headlineOf), ...held.filter(({ id }) => !outdated.has(id))];
  // The server writes every `sentAt` in UTC, so they sort as text.
  headlines.sort((a, b) => (a.sentAt > b.sentAt ? -1 : Number(a.sentAt < b.sentAt)));
  return [headlinesTable.put([{ id: HEADLINES_ID, headlines }])];
}
