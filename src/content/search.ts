import { foldName } from "@/preferences/names";

const SEPARATORS = /[\s-]+/g;
const SHORTEST_SINGULAR = 3;

/** Each name is also kept run together, so that "mahimahi" and "pezvela" are found. */
export function searchTextOf(names: (string | undefined)[]): string {
  return foldName(names.flatMap((name = "") => [name, name.replace(SEPARATORS, "")]).join(" "));
}

/** What the word may be the plural of, in Spanish or English: pargos, tiburones, peces, sanctuaries. */
function singularsOf(word: string): string[] {
  return [
    word.replace(/s$/, ""),
    word.replace(/([dhjlnrsxyz])es$/, "$1"),
    word.replace(/ces$/, "z"),
    word.replace(/ies$/, "y"),
  ].filter(({ length }) => length >= SHORTEST_SINGULAR);
}

/** Tells whether a folded text has every word of the query, as typed or in the singular. */
export function matcherOf(query: string): (searchText: string) => boolean {
  const words = foldName(query)
    .split(SEPARATORS)
    .map((word) => [...new Set([word, ...singularsOf(word)])]);
  return (searchText) => words.every((forms) => forms.some((form) => searchText.includes(form)));
}
