// Import before app code, which asks for its saved settings as it loads.
import { newDevice } from "../downloads/support/device";
import { openDatabaseAsync } from "expo-sqlite";
import { readdirSync, readFileSync } from "node:fs";
import { writeFile } from "@/platform/files/folder";
import { openTestDatabase } from "@tests/support/sqlite";

let giveSettings;
const mockSettings = new Promise((resolve) => (giveSettings = resolve));

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key) => (await mockSettings)[key],
}));

/** Phones hold files like these. Never write them again: a new format gets new fixtures. */
export async function installStoredPhone(version: number) {
  const folder = `tests/fixtures/v${version}/phone`;
  await newDevice();
  giveSettings(JSON.parse(readFileSync(`${folder}/async-storage.json`, "utf8")));
  for (const name of readdirSync(`${folder}/grids`)) {
    await writeFile(name, new Uint8Array(readFileSync(`${folder}/grids/${name}`)));
  }
  openDatabaseAsync.mockImplementation((name) =>
    openTestDatabase(readFileSync(`${folder}/${name}`)),
  );
}
