import { render, screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { Text } from "react-native";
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
