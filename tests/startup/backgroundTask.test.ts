import { getStatusAsync, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { scheduleBackgroundTask } from "@/startup/backgroundTask";
import { prepare } from "@/startup/prepare";
import { refreshChanged } from "@/startup/refreshChanged";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock("@/startup/refreshChanged", () => ({ refreshChanged: jest.fn() }));
jest.mock("@/startup/prepare", () => ({ prepare: jest.fn() }));
jest.mock("@/platform/logger");

const [[name, runTask]] = defineTask.mock.calls;

it("refreshes alerts and grids, but only once storage has opened", async () => {
  prepare.mockRejectedValueOnce(new Error("disk full"));
  expect(await runTask()).toBe(2);
  expect(await runTask()).toBe(1);
  expect(refreshChanged).toHaveBeenCalledTimes(1);
});

it("is scheduled only where the system runs background tasks", async () => {
  getStatusAsync.mockResolvedValueOnce(1).mockResolvedValueOnce(2);
  await scheduleBackgroundTask();
  expect(registerTaskAsync).not.toHaveBeenCalled();
  await scheduleBackgroundTask();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 180 });
});
