import { checkpoint, dropListeners } from "./device";
import { Platform } from "react-native";
import { network, settle } from "@tests/support/faultyNetwork";

// These hold none of the app's state, and loading them at every launch would take most of the time.
const SHARED = [
  ...["react", "react-native", "zod", "i18next", "valtio/vanilla", "valtio/vanilla/utils"],
  ...["expo-file-system", "@/ocean/grid/open", "@/ocean/api/layers"],
  ...["@/platform/repository/tables", "@/ui/confirm"],
];
for (const name of SHARED) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}
jest.requireMock("expo-crypto");
jest.mock("@/platform/logger", () => ({ log: { warn() {}, error() {} } }));

const OWN = ["refresh", "actions", "activity", "heldGrids", "inventory", "status", "queue"];

function load() {
  for (const adapter of ["@/platform/files/folder", "@/platform/files/transfer"]) {
    const twin = Platform.OS === "web" ? `${adapter}.web` : adapter;
    jest.doMock(adapter, () => jest.requireActual(twin));
  }
  const app: any = {};
  jest.isolateModules(() => {
    OWN.forEach((name) => Object.assign(app, jest.requireActual(`@/downloads/${name}`)));
    Object.assign(app, jest.requireActual("@/preferences/preferences"));
  });
  return app;
}

/** Starts the app afresh, knowing only what is on the device. */
export async function launch({ wifiOnly = false } = {}) {
  dropListeners();
  const app = load();
  await app.restoreGrids();
  app.setPreferences({ wifiOnly });
  const idle = () => settle(app.downloadsEnded(() => true));
  return {
    ...app,
    idle,
    refresh: () => settle(app.refreshGrids()),
    request: (...keys) => settle(app.requestDownloads(keys)),
    /** Names the grid that the map and the probe would use. */
    held: (key) => app.getHeldGrids()[key]?.info.source,
    history: (key) => app.getInventory().holdings[key].earlier.map(({ dataDate }) => dataDate),
    row: (key) =>
      app.describeDownload(key, {
        inventory: app.getInventory(),
        grids: app.getHeldGrids(),
        activity: app.activity,
        wifiOnly: app.preferences.wifiOnly,
        now: Date.now(),
      }),

    /** JavaScript can't be stopped dead, so this lets it run out and undoes all that it did since. */
    async kill(rewind = checkpoint()) {
      const { fault, requests } = network;
      Object.assign(network, { fault: () => ({ gone: true }), requests: [] });
      await jest.runAllTimersAsync();
      Object.assign(network, { fault, requests });
      dropListeners();
      await rewind();
    },
  };
}
