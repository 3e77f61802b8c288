import { openDataFolder } from "@server/dataFolder";
import { messageOf } from "@server/messageOf";
import type { JobReply, JobRequest } from "./messages";
import { JOBS } from "./table";

async function answer({ dataDir, name, input }: JobRequest): Promise<JobReply> {
  try {
    return { result: await JOBS[name](openDataFolder(dataDir), input as never) };
  } catch (error) {
    return { error: messageOf(error) };
  }
}

process.once("message", async (request: JobRequest) => {
  process.send?.(await answer(request), () => process.exit());
});
