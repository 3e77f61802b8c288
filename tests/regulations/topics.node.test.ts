import seeded from "@assets/content/regulations.json";
import { expect, it } from "vitest";
import { matcherOf } from "@/content/search";
import { groupByTopic, listRules } from "@/regulations/topics";

const APRIL = Date.parse("2027-04-15");

it("groups by topic whatever its spelling or language, with the user's country first", () => {
  const translation = { language: "es", topic: "Áreas protegidas", title: "" };
  const rules = [
    { title: "A", topic: "areas PROTEGIDAS", country: "BZ" },
    { title: "B", topic: "Vedas", country: null },
    { title: "C", topic: "Protected areas", country: "CR", translation },
    { title: "A ended", topic: "Vedas", country: "CR", effectiveTo: "2026-01-01" },
  ].map((rule) => ({ body: "", speciesIds: [], ...rule }));
  const grouped = (country) =>
    groupByTopic(listRules(rules, [], "es"), country, APRIL).map(({ name, rules }) => [
      name,
      ...rules.map(({ title }) => title),
    ]);
  expect(grouped(null)).toEqual([
    ["Áreas protegidas", "C", "A"],
    ["Vedas", "B", "A ended"],
  ]);
  expect(grouped("BZ")[0].slice(1)).toEqual(["A", "C"]);
});

it("puts the seasons in force on top, and lists each rule once", () => {
  const topics = groupByTopic(listRules(seeded, [], "en"), "BZ", APRIL);
  expect(topics[0]).toMatchObject({
    name: null,
    rules: [{ id: "bz-lobster" }, { id: "regional-lobster-closure" }],
  });
  expect(topics.flatMap(({ rules }) => rules)).toHaveLength(seeded.length);
});

it.each([
  ["arpones permiso", ["cr-spearfishing"]],
  ["LANGOSTAS belice", ["bz-lobster"]],
  ["panama pez vela", ["pa-billfish"]],
])("finds %j by a rule's words, country or species", (query, ids) => {
  const sailfish = { fish: { id: "sailfish" }, searchText: "pez vela" };
  const found = listRules(seeded, [sailfish], "es").filter(({ searchText }) =>
    matcherOf(query)(searchText),
  );
  expect(found.map(({ id }) => id)).toEqual(ids);
});
