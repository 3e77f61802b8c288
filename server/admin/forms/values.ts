import { BODY_SHAPES } from "@/ocean/api/content";
import type { Drafts, Kind } from "@server/content/store";
import { CONTROLS, type Typed } from "./controls";
import { guessLanguage, mainLanguage, otherLanguage } from "./languages";
import { fieldsOf, type Field } from "./layouts";

type Values = Record<string, unknown>;

export function typedFromPost(body: unknown): Typed {
  const posted = Object.entries(body ?? {}).map(([name, value]) => [
    name,
    [value].flat().filter((text) => typeof text === "string"),
  ]);
  return Object.fromEntries(posted);
}

export function typedFromRecord(kind: Kind, record: Drafts[Kind] & { updatedAt?: string }): Typed {
  const { translation, updatedAt = "" } = record;
  const main = translation ? otherLanguage(translation.language) : guessLanguage(record);
  const values: Values = { ...record, [main]: record, [otherLanguage(main)]: translation };
  const typed: Typed = { updatedAt: [updatedAt], mainLanguage: [main] };
  if ("bodyShape" in record) {
    values.legalSizes = Object.fromEntries(
      (record.legalSizes ?? []).map((size) => [size.country, size]),
    );
    values.drawing ??= record.bodyShape;
    typed.bodyShape = [record.bodyShape];
  } else if (record.areaCircle) {
    // A circle's outline is ours, not something that the editor typed.
    values.areaGeoJson = null;
  }

  for (const { name, control } of fieldsOf(kind)) {
    const value = name.split(".").reduce<unknown>((group, key) => (group as Values)?.[key], values);
    typed[name] = value === null || value === undefined ? [] : CONTROLS[control].show(value);
  }
  return typed;
}

/** Nested by the dots in their names. A group in which nothing was filled in is left out. */
export function readFields(fields: Field[], typed: Typed): Values {
  const read = fields.map(({ name, control }) => ({
    groups: name.split(".").slice(0, -1),
    key: name.split(".").at(-1)!,
    value: CONTROLS[control].read(typed[name] ?? []),
  }));
  const filled = read.filter(({ value }) => value !== null && value !== false);
  const used = new Set(["", ...filled.map(({ groups }) => String(groups))]);

  const values: Values = {};
  for (const { groups, key, value } of read.filter(({ groups }) => used.has(String(groups)))) {
    groups.reduce((outer, group) => (outer[group] ??= {}) as Values, values)[key] = value;
  }
  return values;
}

/** The same object that a script would post. */
export function inputFromTyped(kind: Kind, typed: Typed): Values {
  const fields = fieldsOf(kind);
  const main = mainLanguage(kind, typed);
  const language = otherLanguage(main);
  const { [main]: written, [language]: translated, ...facts } = readFields(fields, typed);
  const blanks = fields.filter((field) => field.language === main).map(({ key }) => [key, null]);
  const texts = (written ?? Object.fromEntries(blanks)) as Values;

  // A blank translation is how a record says which language it is in, where a guess would be wrong.
  const needsTranslation = translated || guessLanguage(texts) !== main;
  const translation = needsTranslation ? { language, ...(translated as Values) } : null;
  const input = { ...facts, ...texts, translation };
  if (kind !== "species") return input;

  const sizes = Object.entries((facts.legalSizes ?? {}) as Record<string, Values>);
  const bodyShape = BODY_SHAPES.find((shape) => shape === facts.drawing);
  return {
    ...input,
    legalSizes: sizes.map(([country, size]) => ({ country, ...size })),
    bodyShape: bodyShape ?? BODY_SHAPES.find((shape) => shape === typed.bodyShape?.[0]),
    drawing: bodyShape ? null : facts.drawing,
  };
}

/** The form's field for a path in what `inputFromTyped` gave. */
export function fieldAt(path: PropertyKey[], kind: Kind, typed: Typed): string {
  const main = mainLanguage(kind, typed);
  const [first, second, third] = path.map(String);
  if (first === "translation") return `${otherLanguage(main)}.${second}`;
  if (first === "legalSizes") {
    const countries = Object.keys(readFields(fieldsOf(kind), typed).legalSizes as Values);
    return `legalSizes.${countries[Number(second)]}.${third}`;
  }
  const isText = fieldsOf(kind).some(({ key, language }) => language && key === first);
  return isText ? `${main}.${first}` : path.filter((step) => typeof step === "string").join(".");
}

/** Name and value pairs, for a page that holds a form's text without showing it. */
export function carry(typed: Typed, names: string[]): string[][] {
  return names.flatMap((name) => (typed[name] ?? []).map((value) => [name, value]));
}
