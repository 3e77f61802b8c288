import type { CalendarDate } from "@/ocean/calendar";
import type { DataFolder } from "@server/dataFolder";
import type { Publication } from "@server/grids/publish";
import { runJob } from "@server/jobs/run";
import type { FeedClient } from "./client";
import type { Feed, Source } from "./list";

/** One feed's turn in a round. */
export type Visit = {
  data: DataFolder;
  feed: Feed;
  client: FeedClient;
  /** Where each reply is saved, over the one before. */
  path: string;
  signal: AbortSignal;
  progress: (source: Source, news: string) => void;
  complain: (source: Source, problem: string) => void;
};

export async function fetchAndIngest(
  { data, feed: { layerId, variant }, client, path, signal }: Visit,
  { credit, updateHours, variables }: Source,
  url: string,
  notBefore?: CalendarDate,
): Promise<Publication> {
  await client.download(url, path);
  const options = { layerId, variant, source: credit, updateHours, variables, notBefore };
  return runJob(data, "ingest", { path, options }, signal);
}
