// The system around the app: its disk, database, network and foreground. Import before app code.
import "@tests/support/expoFileSystem";
import { AppState, Platform } from "react-native";
import { createSqlRepository } from "@/platform/repository/sql";
import { setRepository } from "@/platform/repository/tables";
import { migrate } from "@/startup/migrations";
import { disk } from "@tests/support/disk";
import { network } from "@tests/support/faultyNetwork";
import { nativeTasks } from "@tests/support/nativeDownloadTask";
import { installOpfs } from "@tests/support/opfs";
import { openTestDatabase } from "@tests/support/sqlite";
import { makeGrid, TODAY } from "./server";

export const SYSTEMS = ["android", "ios", "web"];
export const BUNDLED_RELIEF = makeGrid("bathy");

const mockRadio = { state: {}, listeners: new Set<(state) => void>() };
const appStateListeners = new Set<(state) => void>();

function mockListen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => mockRadio.state,
  addNetworkStateListener: (listener) => mockListen(mockRadio.listeners, listener),
}));

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digest: async (algorithm, bytes) =>
    Uint8Array.from(jest.requireActual("node:crypto").hash(algorithm, bytes, "buffer")).buffer,
}));

jest.mock("expo-asset", () => {
  const asset = { uri: "/relief.grid", localUri: "file:///bundle/app/relief.grid" };
  return { Asset: { fromModule: () => ({ ...asset, downloadAsync: async () => asset }) } };
});

export function connectTo(type: "WIFI" | "CELLULAR" | "UNKNOWN" | "NONE") {
  mockRadio.state = { type, isConnected: type !== "NONE" };
  mockRadio.listeners.forEach((listener) => listener(mockRadio.state));
}

export function setAppState(state: "active" | "inactive" | "background") {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

export function dropListeners() {
  mockRadio.listeners.clear();
  appStateListeners.clear();
}

let journal = [];
let database;

async function openDatabase(committed) {
  database?.close();
  database = openTestDatabase();
  await migrate(database);
  const repository = createSqlRepository(database);
  await repository.write((journal = committed));
  setRepository({
    ...repository,
    async write(changes) {
      if (disk.free() === 0) throw new Error("database or disk is full");
      await repository.write(changes);
      journal = [...journal, ...changes];
      disk.onChange();
    },
  });
}

/** Gives a way back to the disk and database as they are at this instant. */
export function checkpoint() {
  const [files, folders, committed] = [new Map(disk.files), new Set(disk.folders), journal];
  return async () => {
    Object.assign(disk, { files: new Map(files), folders: new Set(folders) });
    await openDatabase(committed);
  };
}

/** A device with the app installed and never opened, on Wi-Fi, at noon on `TODAY`. */
export async function newDevice(system = "android") {
  jest.useFakeTimers({ now: Date.parse(`${TODAY}T12:00Z`) });
  Object.assign(Platform, { OS: system });
  Object.assign(AppState, {
    currentState: "active",
    addEventListener: (_event, listener) => mockListen(appStateListeners, listener),
  });
  if (system === "web") installOpfs();
  dropListeners();
  nativeTasks.length = 0;
  network.reset();
  disk.reset();
  disk.write("file:///bundle/app/relief.grid", BUNDLED_RELIEF.file);
  connectTo("WIFI");
  await openDatabase([]);
}

export function gridFiles() {
  const folder = Platform.OS === "web" ? "opfs:/grids/" : "/documents/grids/";
  return [...disk.files.keys()].flatMap((path) => path.split(folder).slice(1)).sort();
}

export const fileNames = (...grids) => grids.map(({ checksum }) => `${checksum}.grid`).sort();
