import type { FastifyInstance } from "fastify";
import { inLanguage } from "@/ocean/api/records";
import { hasSea } from "@server/content/areas/measure";
import { areaInput, withCircleOutline } from "@server/content/inputs/area";
import type { Publisher } from "@server/content/publisher";
import type { ContentStore } from "@server/content/store";
import { explain } from "../forms/errors";
import { AREA_FIELDS } from "../forms/layouts";
import { spellArea } from "../forms/spelling";
import { carry, readFields, typedFromPost, typedFromRecord } from "../forms/values";
import type { Words } from "../words/en";
import { wordsFor } from "./render";

const AREAS_OFFERED = 1_000;

export type AreaPreview = { areaGeoJson: string | null; note: string; isFault: boolean };

/** Address and name pairs, in the order of their names. */
export function earlierAreas(store: ContentStore, { language }: Words): string[][] {
  const addresses = new Map<string, string>();
  for (const area of store.namedAreas(AREAS_OFFERED)) {
    const { placeName, title, kind, id } = inLanguage(area, language);
    const name = placeName || String(title);
    if (!addresses.has(name)) addresses.set(name, `/admin/${kind}/${id}/area`);
  }
  const { compare } = new Intl.Collator(language);
  return [...addresses].sort(([a], [b]) => compare(a, b)).map(([name, address]) => [address, name]);
}

/** What the form's map asks for. */
export function addAreaCalls(app: FastifyInstance, publisher: Publisher): void {
  app.post("/area-preview", async (request): Promise<AreaPreview> => {
    const words = wordsFor(request);
    const values = readFields(AREA_FIELDS, typedFromPost(request.body));
    const { data, error } = areaInput.safeParse(values, { reportInput: true });
    if (error) {
      const [issue] = error.issues;
      const { key } = AREA_FIELDS.find(({ name }) => issue.path.join(".").startsWith(name))!;
      const note = `${words.fields[key].label}: ${explain(issue, words)}`;
      return { areaGeoJson: null, note, isFault: true };
    }
    const { areaGeoJson } = withCircleOutline(data);
    const isFault = areaGeoJson !== null && !hasSea(areaGeoJson);
    return { areaGeoJson, note: isFault ? words.review.noSea : spellArea(data, words), isFault };
  });

  const names = [...AREA_FIELDS.map(({ name }) => name), "es.placeName", "en.placeName"];
  for (const kind of ["alerts", "regulations"] as const) {
    app.get<{ Params: { id: string } }>(`/${kind}/:id/area`, async ({ params }) =>
      Object.fromEntries(carry(typedFromRecord(kind, publisher.get(kind, params.id)), names)),
    );
  }
}
