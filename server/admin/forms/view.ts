import { inLanguage } from "@/ocean/api/records";
import type { ContentStore, Kind } from "@server/content/store";
import type { Words } from "../words/en";
import type { Typed } from "./controls";
import type { FieldErrors } from "./errors";
import { LAYOUTS, type Field } from "./layouts";
import { spellArea, spellDate, spellTime } from "./spelling";

export type FormState = {
  typed: Typed;
  errors?: FieldErrors;
  /** What another editor has published meanwhile. */
  rival?: Typed;
};

type Option = [value: string, label: string];
export type FieldView = Field & {
  label: string;
  hint?: string;
  error?: string;
  rival?: string;
  values: string[];
  options: Option[];
};

/** A row with a `summary` is folded away under it until it is `open`. */
type RowView = { fields: FieldView[]; summary?: string; open: boolean };
type SectionView = { heading: string; title: string; hint?: string; rows: RowView[] };

/** Puts a form's fields and their values into the words of one language. */
export class FormView {
  constructor(
    private readonly words: Words,
    private readonly store: ContentStore,
  ) {}

  sections(kind: Kind, state: FormState): SectionView[] {
    return LAYOUTS[kind].map(({ heading, rows }) => ({
      heading,
      ...this.words.sections[heading],
      rows: rows.map((row) => this.row(row, state)),
    }));
  }

  field(field: Field, { typed, errors, rival }: FormState): FieldView {
    return {
      ...field,
      ...this.words.fields[field.key],
      label: this.label(field),
      options: this.options(field),
      values: typed[field.name] ?? [],
      error: errors?.[field.name],
      rival: rival && differs(field, rival, typed) ? this.spell(field, rival) : undefined,
    };
  }

  /** Label and value pairs. */
  facts(fields: Field[], typed: Typed): string[][] {
    return fields.map((field) => {
      const country = field.country ? `${this.words.countries[field.country]}: ` : "";
      return [country + this.label(field), this.spell(field, typed)];
    });
  }

  private row(row: Field[], state: FormState): RowView {
    const { countries, pasteOutline, otherLanguage } = this.words;
    const [{ country, control, language }] = row;
    const ordered = language === otherLanguage ? [...row].reverse() : row;
    const fields = ordered.map((field) => this.field(field, state));
    if (language) fields[1].hint = undefined;
    return {
      fields,
      summary: control === "outline" ? pasteOutline : country && countries[country],
      open: fields.some(({ error, rival, values }) => error || rival || (country && values[0])),
    };
  }

  private label({ key, language }: Field): string {
    const { label } = this.words.fields[key];
    return language ? `${label} (${this.words.languages[language]})` : label;
  }

  private spell(field: Field, typed: Typed): string {
    const { words } = this;
    const values = typed[field.name]?.filter(Boolean) ?? [];
    if (values.length === 0) return field.control === "tick" ? words.no : words.notRecorded;
    switch (field.control) {
      case "tick":
        return words.yes;
      case "date":
        return spellDate(values[0], words);
      case "dateTime":
        return spellTime(values[0], words);
      case "dayOfYear":
        return `${values[0]} ${words.months[Number(values[1]) - 1]}`;
      case "outline":
        return spellArea({ areaCircle: null, areaGeoJson: values[0] }, words);
      default: {
        const labels = new Map(this.options(field));
        return values.map((value) => labels.get(value) ?? value).join(", ");
      }
    }
  }

  private options({ key, control, language = this.words.language }: Field): Option[] {
    const { words, store } = this;
    const byLabel = (a: Option, b: Option): number => a[1].localeCompare(b[1], language);
    if (control === "months" || control === "dayOfYear") {
      return words.months.map((month, index) => [String(index + 1), month]);
    }
    switch (key) {
      case "type":
        return [["", words.choose], ...Object.entries(words.alertTypes)];
      case "country":
        return [...Object.entries(words.countries), ["", words.notRecorded]];
      case "coast":
        return [["", words.bothCoasts], ...Object.entries(words.coasts)];
      case "effect":
        return [["", words.noEffect], ...Object.entries(words.effects)];
      case "drawing":
        return Object.entries(words.drawings).sort(byLabel);
      case "speciesIds":
        return store
          .list("species")
          .map((fish): Option => [fish.id, inLanguage(fish, language).commonName])
          .sort(byLabel);
      case "topic": {
        const topics = store.list("regulations").map((rule) => inLanguage(rule, language).topic);
        return [...new Set(topics)].map((topic): Option => [topic, topic]).sort(byLabel);
      }
      default:
        return [];
    }
  }
}

/** Apart from spacing, and the order of ticked boxes. */
export function differs({ name, control }: Field, a: Typed, b: Typed): boolean {
  const [first, second] = [a, b].map((typed) => {
    const values = (typed[name] ?? []).map((value) => value.replace(/\s+/g, " ").trim());
    return String((control === "dayOfYear" ? values : values.sort()).filter(Boolean));
  });
  return first !== second;
}
