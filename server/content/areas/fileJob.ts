import type { DataFolder } from "@server/dataFolder";
import { JobTimeout, runJob, type Job } from "@server/jobs/run";
import { UnusableInput, UPLOAD_LIMITS, type Problem } from "../inputs/problems";
import type { AreaFile } from "./file";

export const AREA_FILE_JOB: Job<Uint8Array, AreaFile | Problem> = {
  name: "area file",
  limitSeconds: UPLOAD_LIMITS.seconds,
  async run(_, bytes) {
    // Imported here, so that neither the server nor any other job loads these readers.
    const { readAreaFile } = await import("./file");
    try {
      return readAreaFile(bytes);
    } catch (error) {
      return error instanceof UnusableInput ? error.problem : "notAreaFile";
    }
  },
};

/** In a process of its own: a file at full detail takes seconds, and a damaged one may never end. */
export async function readAreaFileInJob(data: DataFolder, bytes: Uint8Array): Promise<AreaFile> {
  const outcome = await runJob(data, AREA_FILE_JOB, bytes).catch((error) => {
    throw error instanceof JobTimeout ? new UnusableInput("fileTooSlow") : error;
  });
  if (typeof outcome === "string") throw new UnusableInput(outcome);
  return outcome;
}
