import { z } from "zod";

export const contentLanguageSchema = z.enum(["es", "en"]);
export type ContentLanguage = z.infer<typeof contentLanguageSchema>;

/** What the server adds to everything an editor publishes. `updatedAt` is also its version. */
export const recordSchema = z.object({ id: z.string(), updatedAt: z.iso.datetime() });
type PublishedRecord = z.infer<typeof recordSchema>;

/** A record as an editor writes it. */
export type Draft<T> = Omit<T, keyof PublishedRecord | "sentAt">;

export const syncQuerySchema = z.object({
  since: z.string().max(200).optional().describe("The `cursor` of the last reply"),
});

export const syncReplySchema = z.object({
  cursor: z.string().describe("The next call's `since`"),
  full: z.boolean().describe("A whole snapshot, which replaces what the caller holds"),
});

type Translated = { translation: Record<string, string | string[] | null> | null };

/** Each text comes from the translation if that is in `language` and has it. */
export function inLanguage<T extends Translated>(record: T, language: ContentLanguage): T {
  const { language: translatedTo, ...texts } = record.translation ?? {};
  if (translatedTo !== language) return record;
  const written = Object.entries(texts).filter(([, text]) => text?.length);
  return { ...record, ...Object.fromEntries(written) };
}
