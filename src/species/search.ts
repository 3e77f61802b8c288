import type { Species } from "@/ocean/api/content";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import { foldName, sortByName } from "@/preferences/names";

export type ListedSpecies = { fish: Species; name: string; searchText: string };

/** In the order of their names in `language`, ready to be searched by any of their names. */
export function listSpecies(species: Species[], language: ContentLanguage): ListedSpecies[] {
  return sortByName(
    species.map((fish) => ({
      fish,
      name: inLanguage(fish, language).commonName,
      searchText: foldName(
        [fish.commonName, fish.translation?.commonName, fish.scientificName].join(" "),
      ),
    })),
  );
}

export function searchSpecies(listed: ListedSpecies[], query: string): ListedSpecies[] {
  const words = foldName(query).split(/[\s-]+/);
  return listed.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
