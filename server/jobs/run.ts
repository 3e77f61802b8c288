import { fork, type ChildProcess } from "node:child_process";
import { clearTimeout, setTimeout } from "node:timers";
import type { DataFolder } from "@server/dataFolder";
import { packagePath } from "@server/paths";

const DEFAULT_LIMIT_SECONDS = 20 * 60;

/** Work for a child process, listed in `cli/job.ts`. Input and result must survive `structuredClone`. */
export type Job<Input, Result> = {
  name: string;
  /** The process is killed after this long. `setLimit` starts the count again, for its next stage. */
  limitSeconds?: number;
  run(data: DataFolder, input: Input, setLimit: (seconds: number) => void): Promise<Result>;
};

export type JobRequest = { dataDir: string; name: string; input: unknown };
export type JobReply = { result: unknown } | { error: string };
export type JobMessage = JobReply | { limitSeconds: number };

export class JobTimeout extends Error {}

const running = new Set<ChildProcess>();

/** Runs heavy work in a process of its own, so that HTTP never stalls and its memory is given back. */
export async function runJob<Input, Result>(
  data: DataFolder,
  { name, limitSeconds = DEFAULT_LIMIT_SECONDS }: Job<Input, Result>,
  input: Input,
  signal?: AbortSignal,
): Promise<Result> {
  signal?.throwIfAborted();
  const child = fork(packagePath("dist/job.js"), {
    execArgv: [],
    serialization: "advanced",
    // Nothing is written to its input: the child watches for that pipe to close.
    stdio: ["pipe", "inherit", "inherit", "ipc"],
    // Publishing survives a kill at any point.
    killSignal: "SIGKILL",
    signal,
  });
  const replies: JobReply[] = [];
  let timer: NodeJS.Timeout | undefined;
  let timeout: JobTimeout | undefined;
  const setLimit = (seconds: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timeout = new JobTimeout(`the ${name} job did not end within ${seconds} s, and was stopped`);
      child.kill("SIGKILL");
    }, seconds * 1000);
  };
  setLimit(limitSeconds);
  running.add(child);
  child.on("message", (message: JobMessage) =>
    "limitSeconds" in message ? setLimit(message.limitSeconds) : replies.push(message),
  );
  child.on("error", (error) => replies.push({ error: error.message }));
  // A process that dies before it has read this is reported below.
  child.send({ dataDir: data.path, name, input } satisfies JobRequest, () => {});

  await endOf(child);
  clearTimeout(timer);
  running.delete(child);
  signal?.throwIfAborted();
  const [reply] = replies;
  if (!reply)
    throw (
      timeout ?? new Error(`the ${name} job was stopped (${child.signalCode ?? child.exitCode})`)
    );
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
