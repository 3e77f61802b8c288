import { openDataFolder } from "@server/dataFolder";
import { DEMO_JOB } from "@server/demo/start";
import { INGEST_JOB } from "@server/feeds/context";
import type { Job, JobReply, JobRequest } from "@server/jobs/run";
import { messageOf } from "@server/messageOf";

const JOBS: Job<never, unknown>[] = [INGEST_JOB, DEMO_JOB];

async function answer({ dataDir, name, input }: JobRequest): Promise<JobReply> {
  try {
    const job = JOBS.find((listed) => listed.name === name)!;
    return { result: await job.run(openDataFolder(dataDir), input as never) };
  } catch (error) {
    return { error: messageOf(error) };
  }
}

process.once("message", async (request: JobRequest) => {
  process.send?.(await answer(request), () => process.exit());
});
