import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { log } from "@/platform/logger";
import { prepare } from "./prepare";
import { refreshChanged } from "./refreshChanged";

const TASK = "refresh-alerts-and-grids";
/** The system takes this as a lower bound. */
const INTERVAL_MINUTES = 180;

// The system may start the app for this task alone, with no screen, so the entry file defines it.
defineTask(TASK, async () => {
  try {
    await prepare();
    await refreshChanged();
    return BackgroundTaskResult.Success;
  } catch (error) {
    log.error("The background refresh failed", error);
    return BackgroundTaskResult.Failed;
  }
});

export async function scheduleBackgroundTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
