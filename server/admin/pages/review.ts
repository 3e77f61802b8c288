import { hasEnded } from "@/ocean/api/alerts";
import { inLanguage, type ContentLanguage } from "@/ocean/api/records";
import { hasSea } from "@server/content/areas/measure";
import type { Publisher } from "@server/content/publisher";
import type { Drafts, Kind, Records } from "@server/content/store";
import { showDateTime, type Typed } from "../forms/controls";
import { leftBehind } from "../forms/languages";
import { AREA_FIELDS, fieldsOf, HIDDEN_FIELDS } from "../forms/layouts";
import { spellArea } from "../forms/spelling";
import { carry, typedFromRecord } from "../forms/values";
import { FormView, type FieldView } from "../forms/view";
import type { Words } from "../words/en";

type Change = { kind: Kind; typed: Typed; draft: Drafts[Kind]; current?: Records[Kind] };
type PhoneText = { language: ContentLanguage; texts: Record<string, string>; borrows: boolean };

type Review = {
  /** Faults that only a change to the form can mend. */
  stops: string[];
  /** Texts to update, or to vouch for with the tick `stillRight`. */
  questions: FieldView[];
  /** The edit ends a record that is in force, which takes the tick `endNow`. */
  endsNow: boolean;
  isAnswered: boolean;
  notifying: "always" | "offered" | "never";
  phones: PhoneText[];
  facts: string[][];
  carried: string[][];
};

function endHasPassed(record: Drafts[Kind]): boolean {
  if ("validTo" in record) return hasEnded(record, Date.now());
  const today = showDateTime(new Date()).slice(0, 10);
  return "topic" in record && (record.effectiveTo ?? today) < today;
}

function outlineOf(record?: Drafts[Kind]): string | null | undefined {
  return record && "title" in record ? record.areaGeoJson : null;
}

function phoneText({ kind, draft }: Change, edited: Typed, language: ContentLanguage): PhoneText {
  const record: Record<string, unknown> = inLanguage(draft, language);
  const shown = fieldsOf(kind).filter((field) => field.language === language && record[field.key]);
  return {
    language,
    texts: Object.fromEntries(shown.map(({ key }) => [key, [record[key]].flat().join(", ")])),
    // A place is usually called the same in both.
    borrows: shown.some(({ name, key }) => key !== "placeName" && !edited[name]?.[0]),
  };
}

function notifyingOf({ draft, current }: Change, publisher: Publisher): Review["notifying"] {
  if (!("validFrom" in draft) || endHasPassed(draft)) return "never";
  return !current || publisher.goesLiveFirst(current.id, draft) ? "always" : "offered";
}

/** What an editor is shown, and asked, before a change reaches phones. */
export function reviewOf(change: Change, publisher: Publisher, words: Words): Review {
  const { kind, typed, draft, current } = change;
  const view = new FormView(words, publisher.store);
  const edited = typedFromRecord(kind, draft);
  const fields = fieldsOf(kind);

  const stops = [];
  const outline = outlineOf(draft);
  if (outline && outline !== outlineOf(current) && !hasSea(outline)) stops.push(words.review.noSea);
  if (!current && endHasPassed(draft)) stops.push(words.review.endPassed);

  const endsNow = current !== undefined && !endHasPassed(current) && endHasPassed(draft);
  const asked = current ? leftBehind(kind, typedFromRecord(kind, current), edited) : [];

  const stated = fields.filter(
    (field) => !field.language && !AREA_FIELDS.includes(field) && edited[field.name]?.[0],
  );
  const facts = view.facts(stated, edited);
  if ("validTo" in draft && !draft.validTo)
    facts.push([words.fields.validTo.label, words.review.noEnd]);
  if ("title" in draft) facts.push([words.sections.area.title, spellArea(draft, words)]);

  const unasked = fields.filter((field) => !asked.includes(field)).map(({ name }) => name);
  return {
    stops,
    questions: asked.map((field) => view.field(field, { typed })),
    endsNow,
    isAnswered:
      asked.every(({ name }) => typed.stillRight?.includes(name)) &&
      (!endsNow || Boolean(typed.endNow)),
    notifying: notifyingOf(change, publisher),
    phones: [words.language, words.otherLanguage].map((language) =>
      phoneText(change, edited, language),
    ),
    facts,
    carried: carry(typed, [...HIDDEN_FIELDS, ...unasked]),
  };
}
