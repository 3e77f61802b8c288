import type { ContentLanguage } from "@/ocean/api/records";
import type { Kind } from "@server/content/store";
import { fieldsOf, type Field } from "./layouts";
import type { Typed } from "./controls";

// A record holds a main text and a translation, and only the translation names its language. The
// editor never meets that: a form has Spanish fields and English fields.

const REQUIRED = ["topic", "title", "body", "commonName"];
const SPANISH_SIGNS = /[áéíóúñ¿¡]|\b(el|la|los|las|de|del|en|y|que|se|por|para|con|una?|es)\b/gi;
const ENGLISH_SIGNS = /\b(the|of|and|is|are|in|to|for|not|with|from|on|at|it|be|must|\w+ing)\b/gi;

export function otherLanguage(language: ContentLanguage): ContentLanguage {
  return language === "es" ? "en" : "es";
}

/** For a record with no translation, which does not say. The form can swap a wrong guess. */
export function guessLanguage(texts: Record<string, unknown>): ContentLanguage {
  const prose = [texts.title, texts.body, texts.commonName, texts.notes].join(" ");
  const count = (signs: RegExp): number => prose.match(signs)?.length ?? 0;
  return count(ENGLISH_SIGNS) > count(SPANISH_SIGNS) ? "en" : "es";
}

function textOf(typed: Typed, name: string): string {
  return typed[name]?.[0]?.trim().replaceAll("\r\n", "\n") ?? "";
}

/** The language to store as the main text: a complete one, and if possible the one that was. */
export function mainLanguage(kind: Kind, typed: Typed): ContentLanguage {
  const preferred = typed.mainLanguage?.[0] === "en" ? "en" : "es";
  const filled = (language: ContentLanguage): number =>
    fieldsOf(kind).filter(
      (field) =>
        field.language === language && REQUIRED.includes(field.key) && textOf(typed, field.name),
    ).length;
  const other = otherLanguage(preferred);
  return filled(other) > filled(preferred) ? other : preferred;
}

/** Texts that stand as published while their twin in the other language was rewritten. */
export function leftBehind(kind: Kind, published: Typed, edited: Typed): Field[] {
  const isRewritten = (name: string): boolean =>
    textOf(published, name) !== "" && textOf(published, name) !== textOf(edited, name);
  return fieldsOf(kind).filter(
    ({ name, key, language }) =>
      language &&
      textOf(published, name) &&
      !isRewritten(name) &&
      isRewritten(`${otherLanguage(language)}.${key}`),
  );
}
