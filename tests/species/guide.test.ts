import seeded from "@assets/content/species.json";
import { listSpecies, searchSpecies } from "@/content/species";
import { isSpawning, MONTHS, monthSpells } from "@/species/spawning";

describe.each(["es", "en"])("searching in %s", (language) => {
  it.each([
    ["SABALO", ["tarpon"]],
    ["sa\u0301balo", ["tarpon"]],
    ["tárpon", ["tarpon"]],
    [" megalops  ", ["tarpon"]],
    ["mahi mahi", ["mahi-mahi"]],
    ["amarilla atun", ["yellowfin-tuna"]],
    ["mahimahi", ["mahi-mahi"]],
    ["pezvela", ["sailfish"]],
    ["peces gallos", ["roosterfish"]],
    ["pargos negros", ["pacific-cubera-snapper"]],
    ["camarones", ["western-white-shrimp"]],
    ["langostas", ["caribbean-spiny-lobster", "green-spiny-lobster"]],
    ["piangua", ["piangua"]],
    ["bagres", ["red-sea-catfish"]],
    ["lisa", ["white-mullet"]],
    ["congrio", ["pacific-bearded-brotula"]],
    ["Tiburón", ["scalloped-hammerhead", "silky-shark"]],
    ["sharks", ["scalloped-hammerhead", "silky-shark"]],
    [".*", []],
  ])("finds %j", (query, ids) => {
    const found = searchSpecies(listSpecies(seeded, language), query);
    expect(found.map(({ fish }) => fish.id)).toEqual(ids);
  });
});

it("sorts by the name in the reader's language, or the only one there is", () => {
  const untranslated = { commonName: "Almaco jack", scientificName: "Seriola", translation: null };
  const names = listSpecies([...seeded, untranslated], "es").map(({ name }) => name);
  expect(names.slice(0, 3)).toEqual(["Almaco jack", "Atún aleta amarilla", "Atún ojo grande"]);
});

it("is spawning season to the last local minute of a spawning month", () => {
  const fish = { spawnMonths: [12, 1], peakSpawnMonths: null };
  expect(isSpawning(fish, +new Date(2027, 0, 31, 23, 59))).toBe(true);
  expect(isSpawning(fish, +new Date(2027, 1, 1))).toBe(false);
  expect(isSpawning({ ...fish, spawnMonths: null }, +new Date(2027, 0, 1))).toBe(false);
});

it("joins months into spells, across New Year too", () => {
  expect(monthSpells([1, 2, 3, 12])).toEqual([[12, 3]]);
  expect(monthSpells([12, 4, 10, 11]).join(" ")).toBe("4,4 10,12");
  expect(monthSpells(MONTHS)).toEqual([]);
});
