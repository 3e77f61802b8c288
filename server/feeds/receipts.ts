import { isDeepStrictEqual } from "node:util";
import type { CalendarDate } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import type { DataFolder } from "@server/dataFolder";
import { relabelDays } from "@server/grids/mend";
import type { Publication } from "@server/grids/publish";
import type { Feed, Source } from "./list";

/** What an address last gave, so that no large file is fetched twice. */
export type Receipt = {
  dataDate: CalendarDate | null;
  /** A digest of what the source's cheap check said just before. */
  checkDigest: string | null;
  /** Why the day was not stored, or null if it was. */
  skipped: Publication["outcome"] | null;
  /** Null in the receipts of release 0.1.0. */
  updateHours: number | null;
  /** When a forecast's model was run. */
  runAt: number | null;
};

// A source is known by all of its settings, so one that the operator has edited is fetched afresh.
function keyOf(source: Source): string {
  return JSON.stringify(source);
}

export function readReceipt(
  { database }: DataFolder,
  source: Source,
  url = source.url,
): Receipt | undefined {
  const query = "SELECT * FROM feedReceipts WHERE source = ? AND url = ?";
  return database.prepare<string[], Receipt>(query).get(keyOf(source), url);
}

export function saveReceipt(
  { database }: DataFolder,
  source: Source,
  url: string,
  receipt: Receipt,
): void {
  database
    .prepare(
      `INSERT OR REPLACE INTO feedReceipts
       VALUES (:source, :url, :dataDate, :checkDigest, :skipped, :updateHours, :runAt)`,
    )
    .run({ ...receipt, source: keyOf(source), url });
}

/** Applies the edits made to a list since its last use, which the receipts' keys remember. */
export function followEdits(data: DataFolder, feeds: Feed[]): void {
  const { database } = data;
  const keys = JSON.stringify(feeds.flatMap(({ sources }) => sources.map(keyOf)));
  const unlisted = "FROM feedReceipts WHERE source NOT IN (SELECT value FROM json_each(?))";
  const oldKeys = database.prepare<[string], string>(`SELECT DISTINCT source ${unlisted}`).pluck();
  const follow = database.transaction(() => {
    for (const old of oldKeys.all(keys).map((key): Source => JSON.parse(key))) {
      for (const feed of feeds) {
        const edited = feed.sources.find(({ url }) => url === old.url);
        if (edited) followLabels(data, feed, old, edited);
      }
    }
    database.prepare(`DELETE ${unlisted}`).run(keys);
  });
  follow.immediate();
}

/** New labels need no download, so the grids take them even while their provider is down. */
function followLabels(data: DataFolder, feed: Feed, old: Source, edited: Source): void {
  const { layerId, variant, sources } = feed;
  // Days are told apart by their credit. Where both sources have one, fetching afresh settles it.
  if (sources.some((other) => other !== edited && other.credit === old.credit)) return;
  const hoursOf = (source: Source): number => source.updateHours ?? LAYERS[layerId].updateHours;
  const addedHours = hoursOf(edited) - hoursOf(old);
  const labels = { credit: edited.credit, addedHours, estimated: edited.gapFilled };
  relabelDays(data, { layerId, variant, source: old.credit }, labels);

  const withOldLabels = { ...edited, credit: old.credit, updateHours: old.updateHours };
  if (!isDeepStrictEqual(JSON.parse(keyOf(withOldLabels)), old)) return;
  data.database
    .prepare(
      "UPDATE OR REPLACE feedReceipts SET source = ?, updateHours = updateHours + ? WHERE source = ?",
    )
    .run(keyOf(edited), addedHours, keyOf(old));
}

export function keepReceiptsAt({ database }: DataFolder, source: Source, urls: string[]): void {
  database
    .prepare(
      "DELETE FROM feedReceipts WHERE source = ? AND url NOT IN (SELECT value FROM json_each(?))",
    )
    .run(keyOf(source), JSON.stringify(urls));
}
