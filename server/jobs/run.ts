import { fork, type ChildProcess } from "node:child_process";
import type { DataFolder } from "@server/dataFolder";
import { packagePath } from "@server/paths";

/** Work for a child process, listed in `cli/job.ts`. Input and result must survive `structuredClone`. */
export type Job<Input, Result> = {
  name: string;
  run(data: DataFolder, input: Input): Promise<Result>;
};

export type JobRequest = { dataDir: string; name: string; input: unknown };
export type JobReply = { result: unknown } | { error: string };

const running = new Set<ChildProcess>();

// For an exit that was not planned. Publishing survives a kill at any point.
process.on("exit", () => running.forEach((child) => child.kill("SIGKILL")));

/** Runs heavy work in a process of its own, so that HTTP never stalls and its memory is given back. */
export async function runJob<Input, Result>(
  data: DataFolder,
  { name }: Job<Input, Result>,
  input: Input,
  signal?: AbortSignal,
): Promise<Result> {
  signal?.throwIfAborted();
  const child = fork(packagePath("dist/job.js"), {
    execArgv: [],
    serialization: "advanced",
    signal,
  });
  const replies: JobReply[] = [];
  running.add(child);
  child.on("message", (reply: JobReply) => replies.push(reply));
  child.on("error", (error) => replies.push({ error: error.message }));
  // A process that dies before it has read this is reported below.
  child.send({ dataDir: data.path, name, input } satisfies JobRequest, () => {});

  await endOf(child);
  running.delete(child);
  signal?.throwIfAborted();
  const [reply] = replies;
  if (!reply)
    throw new Error(`the ${name} job was stopped (${child.signalCode ?? child.exitCode})`);
  if ("error" in reply) throw new Error(reply.error);
  return reply.result as Result;
}

/** Resolves once the jobs now running have ended. Exiting sooner would leave them as orphans. */
export async function jobsEnded(): Promise<void> {
  await Promise.all([...running].map(endOf));
}

function endOf(child: ChildProcess): Promise<unknown> {
  return new Promise((ended) => child.on("close", ended));
}
