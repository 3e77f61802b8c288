import { useMemo } from "react";
import type { Species } from "@/ocean/api/content";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import { useRows, type Stored } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { sortByName } from "@/preferences/names";
import { matcherOf, searchTextOf } from "./search";
import { speciesTable } from "./tables";

export type ListedSpecies = { fish: Species; name: string; searchText: string };

/** In the order of their names in `language`, ready to be searched by any of their names. */
export function listSpecies(species: Species[], language: ContentLanguage): ListedSpecies[] {
  return sortByName(
    species.map((fish) => ({
      fish,
      name: inLanguage(fish, language).commonName,
      searchText: searchTextOf([
        fish.commonName,
        fish.translation?.commonName,
        fish.scientificName,
      ]),
    })),
  );
}

export function searchSpecies(listed: ListedSpecies[], query: string): ListedSpecies[] {
  const matches = matcherOf(query);
  return listed.filter(({ searchText }) => matches(searchText));
}

export function useSpeciesList(): Stored<ListedSpecies[]> {
  const { data, failed } = useRows(speciesTable);
  const { language } = useFormat();
  return { data: useMemo(() => data && listSpecies(data, language), [data, language]), failed };
}
