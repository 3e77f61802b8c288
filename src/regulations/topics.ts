import { isInSeason, rulePeriod } from "@/content/periods";
import { byCountry } from "@/content/rules";
import { searchTextOf } from "@/content/search";
import type { ListedSpecies } from "@/content/species";
import type { Regulation } from "@/ocean/api/content";
import { COUNTRY_NAMES } from "@/ocean/api/names";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import { foldName, sortByName } from "@/preferences/names";

export type ListedRule = Regulation & { searchText: string };

/** By title in `language`, ready to be searched by their words or by any name of their species. */
export function listRules(
  regulations: Regulation[],
  species: ListedSpecies[],
  language: ContentLanguage,
): ListedRule[] {
  const speciesNames = new Map(species.map(({ fish, searchText }) => [fish.id, searchText]));
  return sortByName(
    regulations.map((stored) => {
      const rule = inLanguage(stored, language);
      const country = rule.country ? COUNTRY_NAMES[language][rule.country] : undefined;
      const searchText = [
        searchTextOf([
          stored.title,
          stored.translation?.title,
          rule.topic,
          rule.placeName,
          country,
        ]),
        foldName(rule.body),
        ...rule.speciesIds.map((id) => speciesNames.get(id)),
      ].join(" ");
      return { ...rule, name: rule.title, searchText };
    }),
  );
}

/** The name is null for the rules that are in season today. */
type Topic = { name: string | null; rules: Regulation[] };

/**
 * What is in season comes first. Topics that differ only in case or accents are one, and each opens
 * with the user's country and closes with what has ended.
 */
export function groupByTopic(rules: Regulation[], country: string | null, now: number): Topic[] {
  const ended = new Set(rules.filter((rule) => rulePeriod(rule, now).phase === "ended"));
  const homeFirst = byCountry(country);
  const sorted = [...rules].sort(
    (a, b) => Number(ended.has(a)) - Number(ended.has(b)) || homeFirst(a, b),
  );
  const inSeason: Topic = { name: null, rules: [] };
  const topics = new Map<string, Topic & { name: string }>();
  for (const rule of sorted) {
    const key = foldName(rule.topic);
    const topic = topics.get(key) ?? { name: rule.topic, rules: [] };
    (isInSeason(rule, now) ? inSeason : topic).rules.push(rule);
    topics.set(key, topic);
  }
  return [inSeason, ...sortByName([...topics.values()])].filter((topic) => topic.rules.length > 0);
}
