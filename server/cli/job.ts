import { Worker } from "node:worker_threads";
import { CUT_JOB } from "@server/areas/cut";
import { AREA_FILE_JOB } from "@server/content/areas/fileJob";
import { openDataFolder } from "@server/dataFolder";
import { DEMO_JOB } from "@server/demo/start";
import { MEND_JOB, WITHDRAW_JOB } from "@server/grids/jobs";
import { INGEST_JOB } from "@server/ingest/job";
import type { Job, JobMessage, JobReply, JobRequest } from "@server/jobs/run";
import { messageOf } from "@server/messageOf";

const JOBS: Job<never, unknown>[] = [
  INGEST_JOB,
  DEMO_JOB,
  MEND_JOB,
  WITHDRAW_JOB,
  CUT_JOB,
  AREA_FILE_JOB,
];

/**
 * The system closes our input however the parent ends. A thread of its own watches for that, since
 * a damaged file can make the main one spin for ever inside WebAssembly.
 */
const END_WITH_PARENT = `
  new (require("node:net").Socket)({ fd: 0, writable: false })
    .on("close", () => process.kill(process.pid, "SIGKILL"))
    .resume();`;

function setLimit(limitSeconds: number): void {
  process.send?.({ limitSeconds } satisfies JobMessage);
}

async function answer({ dataDir, name, input }: JobRequest): Promise<JobReply> {
  try {
    const job = JOBS.find((listed) => listed.name === name)!;
    return { result: await job.run(openDataFolder(dataDir), input as never, setLimit) };
  } catch (error) {
    return { error: messageOf(error) };
  }
}

new Worker(END_WITH_PARENT, { eval: true }).unref();
process.once("message", async (request: JobRequest) => {
  process.send?.(await answer(request), () => process.exit());
});
