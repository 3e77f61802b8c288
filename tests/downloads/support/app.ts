import { checkpoint, dropListeners } from "./device";
import { Platform } from "react-native";
import { serverUrl } from "@/api/client";
import { DEVICE } from "@/downloads/appDownloader";
import { createDownloader } from "@/downloads/downloader";
import { describeDownload } from "@/downloads/status";
import * as webFolder from "@/platform/files/folder.web";
import { transfer as webTransfer } from "@/platform/files/transfer.web";
import { setPreferences } from "@/preferences/preferences";
import { network, settle } from "@tests/support/faultyNetwork";

jest.mock("@/platform/logger", () => ({ log: { warn() {}, error() {} } }));

const BROWSER = {
  folder: webFolder,
  transfer: (request) => webTransfer({ ...request, url: serverUrl(request.url) }),
};

let launches = 0;

/** Starts the app afresh, knowing only what is on the device. */
export async function launch({ wifiOnly = false } = {}, replaced = {}) {
  const own = ++launches;
  dropListeners();
  setPreferences({ wifiOnly });
  const downloader = createDownloader({
    ...DEVICE,
    ...(Platform.OS === "web" && BROWSER),
    watchDevice: (changed) => DEVICE.watchDevice((to) => own === launches && changed(to)),
    ...replaced,
  });
  await downloader.restore();
  const openGrids = () => downloader.getSnapshot().openGrids;
  return {
    downloader,
    setPreferences,
    openGrids,
    idle: () => settle(downloader.idle()),
    refresh: () => settle(downloader.refresh()),
    request: (...keys) => settle(downloader.request(keys)),
    /** Names the grid that the map and the probe would use. */
    held: (key) => openGrids()[key]?.[0].info.source,
    history: (key) => downloader.getSnapshot().records[key].earlier.map(({ dataDate }) => dataDate),
    row: (key) => describeDownload(downloader.getSnapshot(), key, Date.now()),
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
