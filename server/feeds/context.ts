import type { CalendarDate } from "@/ocean/calendar";
import type { DataFolder } from "@server/dataFolder";
import type { Publication } from "@server/grids/publish";
import type { IngestOptions } from "@server/ingest/ingestFile";
import { runJob, type Job } from "@server/jobs/run";
import type { FeedClient } from "./client";
import type { Feed, Source } from "./list";

/** One feed's turn in a round. */
export type FeedContext = {
  data: DataFolder;
  feed: Feed;
  client: FeedClient;
  /** Where each reply is saved, over the one before. */
  path: string;
  signal: AbortSignal;
  progress: (source: Source, news: string) => void;
  reportError: (source: Source, problem: string) => void;
};

export const INGEST_JOB: Job<{ path: string; options: IngestOptions }, Publication> = {
  name: "ingest",
  run: async (data, { path, options }) =>
    (await import("@server/ingest/ingestFile")).ingestFile(data, path, options),
};

export async function fetchAndIngest(
  { data, feed: { layerId, variant }, client, path, signal }: FeedContext,
  { credit, updateHours, variables }: Source,
  url: string,
  notBefore?: CalendarDate,
): Promise<Publication> {
  await client.download(url, path);
  const options = { layerId, variant, source: credit, updateHours, variables, notBefore };
  return runJob(data, INGEST_JOB, { path, options }, signal);
}
