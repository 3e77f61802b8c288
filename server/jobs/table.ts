import type { DataFolder } from "@server/dataFolder";
import { publishDemo } from "@server/demo/publish";
import { ingestFile, type IngestOptions } from "@server/ingest/ingestFile";

/** The work that `runJob` can do. Inputs and results must survive `structuredClone`. */
export const JOBS = {
  ingest: (data: DataFolder, input: { path: string; options: IngestOptions }) =>
    ingestFile(data, input.path, input.options),
  demo: publishDemo,
} satisfies Record<string, (data: DataFolder, input: never) => unknown>;
