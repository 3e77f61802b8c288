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
  limit: z.coerce.number().int().positive().optional().describe("The most changes to return"),
});

export const syncReplySchema = z.object({
  cursor: z.string().describe("The next call's `since`"),
  full: z.boolean().describe("A whole snapshot, which replaces what the caller holds"),
  more: z.boolean().describe("The reply was cut short: call again with this cursor"),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

type Translated = { translation: Record<string, string | string[] | null> | null };

/** Each text in `language`, or in the other one where it was left blank. */
export function inLanguage<T extends Translated>(record: T, language: ContentLanguage): T {
  const { language: translatedTo, ...texts } = record.translation ?? {};
  const isWanted = (field: string): boolean =>
    translatedTo === language || !record[field as keyof T];
  const written = Object.entries(texts).filter(([field, text]) => text?.length && isWanted(field));
  return written.length === 0 ? record : { ...record, ...Object.fromEntries(written) };
}
