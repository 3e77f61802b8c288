import { groupByTopic } from "@/regulations/topics";

it("groups by topic whatever its spelling or language, with Costa Rica first", () => {
  const translation = { language: "es", topic: "Áreas protegidas", title: "" };
  const rules = [
    { title: "A", topic: "areas PROTEGIDAS", country: "BZ" },
    { title: "B", topic: "Vedas", country: null },
    { title: "C", topic: "Protected areas", country: "CR", translation },
  ];
  const topics = groupByTopic(rules, "es");
  expect(topics.map(({ name, rules }) => [name, ...rules.map(({ title }) => title)])).toEqual([
    ["Áreas protegidas", "C", "A"],
    ["Vedas", "B"],
  ]);
});
