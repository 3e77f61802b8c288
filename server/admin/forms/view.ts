import { inLanguage } from "@/ocean/api/records";
import type { ContentStore, Kind } from "@server/content/store";
import type { Words } from "../words/en";
import type { FieldErrors } from "./errors";
import { LAYOUTS, type Field } from "./layouts";
import type { Typed } from "./values";

export type FormState = {
  kind: Kind;
  typed: Typed;
  errors?: FieldErrors;
  /** What another editor has published meanwhile. */
  rival?: Typed;
};

type Option = [value: string, label: string];
type FieldView = Field & {
  label: string;
  hint?: string;
  error?: string;
  rival?: string;
  values: string[];
  options: Option[];
};
type SectionView = { heading: string; title: string; hint?: string; fields: FieldView[] };

function optionsFor(key: string, words: Words, store: ContentStore): Option[] {
  const byLabel = (a: Option, b: Option): number => a[1].localeCompare(b[1], words.language);
  switch (key) {
    case "type":
      return [["", words.choose], ...Object.entries(words.alertTypes)];
    case "country":
      return [...Object.entries(words.countries), ["", words.notRecorded]];
    case "bodyShape":
      return Object.entries(words.bodyShapes);
    case "language":
      return Object.entries(words.languages);
    case "spawnMonths":
    case "peakSpawnMonths":
      return words.months.map((month, index) => [String(index + 1), month]);
    case "speciesIds":
      return store
        .list("species")
        .map((fish): Option => [fish.id, inLanguage(fish, words.language).commonName])
        .sort(byLabel);
    case "topic": {
      const rules = store.list("regulations");
      const topics = rules.flatMap((rule) => [rule.topic, rule.translation?.topic || rule.topic]);
      return [...new Set(topics)].map((topic): Option => [topic, topic]).sort(byLabel);
    }
    default:
      return [];
  }
}

export function viewForm(state: FormState, words: Words, store: ContentStore): SectionView[] {
  function viewField(field: Field): FieldView {
    const key = field.name.split(".").at(-1) as keyof Words["fields"];
    const options = optionsFor(key, words, store);
    const labels = new Map(field.control === "tick" ? [["on", words.yes]] : options);
    const spell = (typed: Typed): string =>
      (typed[field.name] ?? [])
        .map((value) => labels.get(value) ?? value.replace(/\s+/g, " ").trim())
        .sort()
        .join(", ") || words.notRecorded;
    const rival = state.rival && spell(state.rival);
    return {
      ...field,
      ...words.fields[key],
      options,
      values: state.typed[field.name] ?? [],
      error: state.errors?.[field.name],
      rival: rival === spell(state.typed) ? undefined : rival,
    };
  }

  return LAYOUTS[state.kind].map(({ heading, fields }) => ({
    heading,
    ...words.sections[heading],
    fields: fields.map(viewField),
  }));
}
