/** Lower case without accents, so that "limon" finds "Limón". */
export function foldName(name: string): string {
  return name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Tells whether a folded text has every word of a search, in any order. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldName(query).match(/\S+/g) ?? [];
  return (folded) => words.every((word) => folded.includes(word));
}

function sortKey(name: string): string {
  // "~" follows every letter, which puts ñ between n and o.
  return foldName(name.normalize().replace(/ñ/gi, "n~"))
    .replace(/^[¡¿"'“«(]+/, "")
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"));
}

/**
 * Ignores case and accents, and puts "Bajo 2" before "Bajo 10". Keys are built once, because on a
 * phone every comparison by Intl.Collator is a call into native code.
 */
export function sortByName<T extends { name: string }>(items: readonly T[]): T[] {
  return items
    .map((item) => ({ item, key: sortKey(item.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
