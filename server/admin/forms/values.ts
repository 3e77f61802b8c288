import type { Kind, Records } from "@server/content/store";
import { CONTROLS } from "./controls";
import { LAYOUTS, type Field } from "./layouts";

/** A form's text exactly as typed, by field name. */
export type Typed = Record<string, string[] | undefined>;

type Values = Record<string, unknown>;

export function fieldsOf(kind: Kind): Field[] {
  return LAYOUTS[kind].flatMap(({ fields }) => fields);
}

export function typedFromPost(body: unknown): Typed {
  const posted = Object.entries(body ?? {}).map(([name, value]) => [
    name,
    [value].flat().filter((text) => typeof text === "string"),
  ]);
  return Object.fromEntries(posted);
}

export function typedFromRecord(kind: Kind, record: Records[Kind]): Typed {
  const typed: Typed = { updatedAt: [record.updatedAt] };
  for (const { name, control } of fieldsOf(kind)) {
    const value = name.split(".").reduce<unknown>((group, key) => (group as Values)?.[key], record);
    typed[name] = value === null || value === undefined ? [] : CONTROLS[control].show(value);
  }
  // A circle's outline is ours, not something that the editor typed.
  if ("areaCircle" in record && record.areaCircle) typed.areaGeoJson = [];
  return typed;
}

/** The same object that a script would post. */
export function inputFromTyped(kind: Kind, typed: Typed): Values {
  const input: Values = {};
  const groups: Record<string, Values> = {};
  for (const { name, control } of fieldsOf(kind)) {
    const [key, member] = name.split(".");
    const value = CONTROLS[control].read(typed[name] ?? []);
    if (member) groups[key] = { ...groups[key], [member]: value };
    else input[key] = value;
  }
  for (const [key, group] of Object.entries(groups)) {
    // A translation's language is always chosen, so it alone does not make a translation.
    const used = Object.entries(group).some(
      ([name, value]) => name !== "language" && value !== null,
    );
    input[key] = used ? group : null;
  }
  return input;
}
