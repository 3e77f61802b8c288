import type { ZodType } from "zod";
import type { SyncReply } from "@/ocean/api/records";
import { tryGetJson } from "./client";

// The server also ends a page by its size, so a weak signal carries one inside a call's time limit.
const PAGE_SIZE = 100;

export type RecordChanges<T> = { changed: T[]; deleted: string[] };

/** Every page of changes after `cursor`, oldest first, or null if any cannot be had. */
export async function getPages<Page extends SyncReply>(
  path: string,
  schema: ZodType<Page>,
  cursor = "",
): Promise<Page[] | null> {
  const getPage = (): Promise<Page | null> =>
    tryGetJson(`${path}?since=${encodeURIComponent(cursor)}&limit=${PAGE_SIZE}`, schema);
  const pages: Page[] = [];
  let page = await getPage();
  while (page) {
    pages.push(page);
    if (!page.more) return pages;
    cursor = page.cursor;
    // A second try costs less than fetching the earlier pages again.
    page = (await getPage()) ?? (await getPage());
    // A later page starts over only if the server's database was swapped in between.
    if (page?.full) break;
  }
  return null;
}

/** What several pages come to: the last word on each record. */
export function mergeChanges<T extends { id: string }>(
  pages: RecordChanges<T>[],
): RecordChanges<T> {
  const latest = new Map<string, T>();
  for (const { changed, deleted } of pages) {
    for (const record of changed) latest.set(record.id, record);
    for (const id of deleted) latest.delete(id);
  }
  return { changed: [...latest.values()], deleted: pages.flatMap(({ deleted }) => deleted) };
}
