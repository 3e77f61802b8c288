import type { JOBS } from "./table";

export type JobName = keyof typeof JOBS;
export type JobInput<Name extends JobName> = Parameters<(typeof JOBS)[Name]>[1];
export type JobResult<Name extends JobName> = Awaited<ReturnType<(typeof JOBS)[Name]>>;

export type JobRequest = { dataDir: string; name: JobName; input: unknown };
export type JobReply = { result: unknown } | { error: string };
