import { COUNTRIES, type Regulation } from "@/ocean/api/content";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import { foldName, sortByName } from "@/preferences/names";

type Topic = { name: string; rules: Regulation[] };

const countryRank = ({ country }: Regulation): number =>
  country ? COUNTRIES.indexOf(country) : COUNTRIES.length;

/** Topics that differ only in case or accents are one. Costa Rica's rules come first in each. */
export function groupByTopic(regulations: Regulation[], language: ContentLanguage): Topic[] {
  const translated = regulations.map((rule) => inLanguage(rule, language));
  const byTitle = sortByName(translated.map((rule) => ({ ...rule, name: rule.title })));
  const topics = new Map<string, Topic>();
  for (const rule of byTitle.sort((a, b) => countryRank(a) - countryRank(b))) {
    const key = foldName(rule.topic);
    const topic = topics.get(key) ?? { name: rule.topic, rules: [] };
    topic.rules.push(rule);
    topics.set(key, topic);
  }
  return sortByName([...topics.values()]);
}
