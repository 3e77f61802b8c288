import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { Text } from "react-native";
import { z } from "zod";
import { rememberedStore } from "@/platform/stores";
import { prepare } from "@/startup/prepare";
import { StartupGate } from "@/startup/StartupGate";
import { openTestDatabase } from "@tests/support/sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock("@/platform/logger");

test("a database from a newer release asks for an update, and is left as it was", async () => {
  const database = openTestDatabase();
  await database.execAsync("PRAGMA user_version = 999");
  openDatabaseAsync.mockResolvedValue(database);
  render(
    <StartupGate>
      <Text>The map</Text>
    </StartupGate>,
  );

  // The splash stays until there is something to show.
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hideAsync).not.toHaveBeenCalled();
  expect(await screen.findByText("Update the app")).toBeVisible();
  expect(hideAsync).toHaveBeenCalled();
  expect(screen.queryByText("The map")).toBeNull();
  expect(await database.getAllAsync("PRAGMA user_version", [])).toEqual([{ user_version: 999 }]);
});

test("a screen that opens after the background task waits for its own saved settings", async () => {
  await Promise.allSettled([prepare()]);
  const slowRead = new Promise<string>((resolve) => setTimeout(resolve, 0, '{"zoom":9}'));
  jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(slowRead);
  const view = rememberedStore("view", z.object({ zoom: z.number().catch(5) }));
  await Promise.allSettled([prepare()]);
  expect(view.zoom).toBe(9);
});
