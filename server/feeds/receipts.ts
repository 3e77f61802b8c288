import type { CalendarDate } from "@/ocean/calendar";
import type { DataFolder } from "@server/dataFolder";
import type { Source } from "./list";

/** The day inside a downloaded file, and a digest of what the source's cheap check said just before. */
export type Receipt = { dataDate: CalendarDate | null; checkDigest: string | null };

// A source is known by all of its settings, so one that the operator has edited is fetched afresh.
function keyOf(source: Source): string {
  return JSON.stringify(source);
}

export function readReceipt(
  { database }: DataFolder,
  source: Source,
  url = source.url,
): Receipt | undefined {
  const query = "SELECT dataDate, checkDigest FROM feedReceipts WHERE source = ? AND url = ?";
  return database.prepare<string[], Receipt>(query).get(keyOf(source), url);
}

export function saveReceipt(
  { database }: DataFolder,
  source: Source,
  url: string,
  { dataDate, checkDigest }: Receipt,
): void {
  database
    .prepare("INSERT OR REPLACE INTO feedReceipts VALUES (?, ?, ?, ?)")
    .run(keyOf(source), url, dataDate, checkDigest);
}

export function keepReceiptsOf({ database }: DataFolder, sources: Source[]): void {
  database
    .prepare("DELETE FROM feedReceipts WHERE source NOT IN (SELECT value FROM json_each(?))")
    .run(JSON.stringify(sources.map(keyOf)));
}
