import { readFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import type { Regulation } from "@/ocean/api/content";
import { packagePath } from "@server/paths";
import { withoutSpecies } from "./inputs/regulation";
import type { Publisher } from "./publisher";
import type { Drafts, Records } from "./store";

// Species first, since rules name them.
const SEEDED_KINDS = ["species", "regulations"] as const;
type SeededKind = (typeof SEEDED_KINDS)[number];
type Fields = Record<string, unknown>;

/** What a seed may add to a record that an editor changed. Fields that qualify each other go together. */
const ADDITIONS = [
  ["areaGeoJson", "areaCircle", "areaRough", "placeName"],
  ["legalSizes"],
  ["drawing"],
];

/** These restate a rule's text, so they would contradict a text that an editor rewrote. */
const READ_FROM_TEXT = ["season", "effect", "effectiveTo", "coast"];

export function readSeeds(kind: SeededKind): { id: string }[] {
  return JSON.parse(readFileSync(packagePath(`assets/content/${kind}.json`), "utf8"));
}

/**
 * Brings a database up to this release's seeds. A record that nobody changed follows its seed, one
 * that an editor changed only gains what it lacks, and a deleted one stays deleted.
 */
export function seedContent({ store, inputs }: Publisher, seedsOf = readSeeds): void {
  const newIds = new Set<string>();
  const isDeletedSpecies = (id: string): boolean => store.find("species", id) === null;

  function receive(kind: SeededKind, id: string, seed: Drafts[SeededKind]): void {
    const lastSeed = store.lastSeed(kind, id);
    const current = store.find(kind, id);
    if (current === null || isDeepStrictEqual(seed, lastSeed)) return;
    store.noteSeed(kind, id, seed);
    if (!current) newIds.add(id);

    const wasEdited =
      current && !isDeepStrictEqual(current, { ...lastSeed, id, updatedAt: current.updatedAt });
    const next = wasEdited
      ? withAdditions(current, seed, lastSeed ?? {}, newIds)
      : { ...current, ...seed };
    if (isDeepStrictEqual(next, current)) return;
    store.put(kind, id, { ...next, id, updatedAt: new Date().toISOString() });
  }

  store.writing(() => {
    for (const kind of SEEDED_KINDS) {
      for (const entry of seedsOf(kind)) {
        const seed =
          "speciesIds" in entry ? withoutSpecies(entry as Regulation, isDeletedSpecies) : entry;
        receive(kind, entry.id, inputs[kind].parse(seed));
      }
    }
  });
}

function withAdditions(
  record: Records[SeededKind],
  seed: Drafts[SeededKind],
  lastSeed: Fields,
  newIds: Set<string>,
): Records[SeededKind] {
  // Blank in the last seed too, or it was the editor who cleared it.
  const isLacking = (field: string): boolean => !(record as Fields)[field] && !lastSeed[field];
  const lacking = (groups: string[][]): Fields => {
    const fields = groups.filter((group) => group.every(isLacking)).flat();
    return Object.fromEntries(Object.entries(seed).filter(([field]) => fields.includes(field)));
  };

  const added = lacking(ADDITIONS);
  if (!("body" in record && "body" in seed)) return { ...record, ...added };

  const rule = { ...record, ...added };
  if (
    added.placeName &&
    rule.translation &&
    rule.translation.language === seed.translation?.language
  ) {
    rule.translation = { ...rule.translation, placeName: seed.translation.placeName };
  }
  if (rule.body !== seed.body || rule.translation?.body !== seed.translation?.body) return rule;

  const offeredBefore = lastSeed.speciesIds as string[] | undefined;
  const gained = seed.speciesIds.filter((id) =>
    offeredBefore ? !offeredBefore.includes(id) : newIds.has(id),
  );
  const speciesIds = [...new Set([...rule.speciesIds, ...gained])];
  // The seed's effect was meant for the seed's species, and not for a list that an editor chose.
  const sameSpecies = isDeepStrictEqual(new Set(speciesIds), new Set(seed.speciesIds));
  return { ...rule, speciesIds, ...(sameSpecies && lacking([READ_FROM_TEXT])) };
}
