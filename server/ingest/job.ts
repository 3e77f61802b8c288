import type { DataFolder } from "@server/dataFolder";
import type { Publication } from "@server/grids/publish";
import { JobTimeout, runJob, type Job } from "@server/jobs/run";
import type { IngestOptions } from "./ingestFile";

/** To open a file, or to read one plane of it. The largest that is accepted takes a few seconds. */
const READ_SECONDS = 30;
const PUBLISH_SECONDS = 20 * 60;

export const INGEST_JOB: Job<{ path: string; options: IngestOptions }, Publication> = {
  name: "ingest",
  run: async (data, { path, options }, setLimit) =>
    (await import("./ingestFile")).ingestFile(data, path, options, (isReading) =>
      setLimit(isReading ? READ_SECONDS : PUBLISH_SECONDS),
    ),
};

/** As `ingestFile`, in a process that is stopped if a damaged file makes the HDF5 library spin. */
export async function ingestInJob(
  data: DataFolder,
  path: string,
  options: IngestOptions,
  signal?: AbortSignal,
): Promise<Publication> {
  try {
    return await runJob(data, INGEST_JOB, { path, options }, signal);
  } catch (error) {
    if (!(error instanceof JobTimeout)) throw error;
    throw new Error("reading it did not end, so the file is probably damaged: get it again", {
      cause: error,
    });
  }
}
