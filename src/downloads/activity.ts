import { proxy } from "valtio/vanilla";
import type { Connection } from "@/platform/connection";
import type { Failure } from "./failures";
import type { GridKey } from "./keys";

/** What is happening to each grid's latest file. None of it outlives the app. */
export type Activity = {
  connection: Connection;
  /** Tapped, and waiting for the server to say what its latest is. */
  checking: Partial<Record<GridKey, boolean>>;
  /** From 0 to 1, for those downloading or in line to. */
  progress: Partial<Record<GridKey, number>>;
  failures: Partial<Record<GridKey, Failure>>;
};

export const activity = proxy<Activity>({
  connection: "none",
  checking: {},
  progress: {},
  failures: {},
});
