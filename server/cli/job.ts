import { Worker } from "node:worker_threads";
import { openDataFolder } from "@server/dataFolder";
import type { Job, JobMessage, JobReply, JobRequest } from "@server/jobs/run";
import { messageOf } from "@server/messageOf";

// By name. Each is loaded only when it runs: their libraries together take longer than a cut does.
const JOBS: Record<string, () => Promise<Job<never, unknown>>> = {
  ingest: async () => (await import("@server/ingest/job")).INGEST_JOB,
  demo: async () => (await import("@server/demo/start")).DEMO_JOB,
  mend: async () => (await import("@server/grids/jobs")).MEND_JOB,
  withdraw: async () => (await import("@server/grids/jobs")).WITHDRAW_JOB,
  cut: async () => (await import("@server/areas/cut")).CUT_JOB,
  "area file": async () => (await import("@server/content/areas/fileJob")).AREA_FILE_JOB,
};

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
    const job = await JOBS[name]();
    return { result: await job.run(openDataFolder(dataDir), input as never, setLimit) };
  } catch (error) {
    return { error: messageOf(error) };
  }
}

new Worker(END_WITH_PARENT, { eval: true }).unref();
process.once("message", async (request: JobRequest) => {
  process.send?.(await answer(request), () => process.exit());
});
