import type { Job } from "@server/jobs/run";
import type { SeriesDay } from "./days";

export const MEND_JOB: Job<null, void> = {
  name: "mend",
  run: async (data) => (await import("./publish")).mendGrids(data),
};

export const WITHDRAW_JOB: Job<SeriesDay, void> = {
  name: "withdraw",
  run: async (data, day) => (await import("./publish")).withdrawDay(data, day),
};
