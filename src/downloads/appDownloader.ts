import reliefAsset from "@assets/relief.grid";
import { t } from "i18next";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { subscribeKey } from "valtio/vanilla/utils";
import { useHomeTides } from "@/almanac/homeTides";
import { CURVE_DAYS } from "@/almanac/tides";
import { getJson, serverUrl } from "@/api/client";
import { reportCall } from "@/api/offline";
import { catalogReply } from "@/api/replies";
import { areaOf, getHomePort, onHomePortChange, useHomePort } from "@/boat/homePort";
import { DAY_MS } from "@/ocean/calendar";
import { writeArea } from "@/ocean/cuts";
import { useNow } from "@/platform/clock";
import { readAsset } from "@/platform/files/assets";
import * as folder from "@/platform/files/folder";
import { transfer } from "@/platform/files/transfer";
import { getConnection, onConnectionChange } from "@/platform/network";
import { defineTable, save } from "@/platform/repository/tables";
import { preferences } from "@/preferences/preferences";
import { confirm } from "@/ui/confirm";
import { createDownloader, type DownloaderDependencies } from "./downloader";
import { GRID_KEYS, type GridKey } from "./keys";
import { setOpenGrids } from "./openGrids";
import type { GridRecord } from "./records";
import { formatSize } from "./sizes";
import type { CheckedCatalog, DownloadSnapshot } from "./snapshot";
import { describeDownload, judgeReadiness, type Download, type Readiness } from "./status";
import { countUsage } from "./usage";

const CATALOG_ID = "catalog";
const recordTable = defineTable<GridRecord>("grids");
const catalogTable = defineTable<CheckedCatalog & { id: string }>("sync_state");

/** The phone's own disk, database, network and dialog. */
export const DEVICE: DownloaderDependencies = {
  folder,
  gridRecords: { all: recordTable.all, put: (record) => save(recordTable.put([record])) },
  catalogCache: {
    get: () => catalogTable.get(CATALOG_ID),
    put: (checked) => save(catalogTable.put([{ ...checked, id: CATALOG_ID }])),
  },
  readBundled: async () => [await readAsset(reliefAsset)],
  fetchCatalog: (path) => getJson(path, catalogReply),
  getArea() {
    const port = getHomePort();
    return port && writeArea(areaOf(port));
  },
  countUsage,
  transfer: (request) => transfer({ ...request, url: serverUrl(request.url) }),
  reportServer: (outcome) => reportCall("grids", outcome),
  getConnection,
  isWifiOnly: () => preferences.wifiOnly,
  appState: () => AppState.currentState,
  watchDevice(changed) {
    onConnectionChange(changed);
    onHomePortChange(changed);
    subscribeKey(preferences, "wifiOnly", () => changed(), true);
    AppState.addEventListener("change", () => changed());
  },
  askAboutCellular: (bytes) =>
    confirm({
      title: t("downloads.cellularTitle"),
      message: t("downloads.cellularBody", { size: formatSize(bytes, t) }),
      confirmLabel: t("downloads.cellularConfirm"),
    }),
};

export const downloader = createDownloader(DEVICE);
downloader.subscribe(() => setOpenGrids(downloader.getSnapshot().openGrids));

export function useDownloadSnapshot(): DownloadSnapshot {
  return useSyncExternalStore(downloader.subscribe, downloader.getSnapshot);
}

export function useDownload(key: GridKey): Download {
  return describeDownload(useDownloadSnapshot(), key, useNow());
}

export function useEveryDownload(): Download[] {
  const [snapshot, now] = [useDownloadSnapshot(), useNow()];
  return GRID_KEYS.map((key) => describeDownload(snapshot, key, now));
}

export function useReadiness(): Readiness {
  const [port, tides, now] = [useHomePort(), useHomeTides()?.tides ?? [], useNow()];
  const holdsTides = tides.some(({ at }) => at > now + CURVE_DAYS * DAY_MS);
  return judgeReadiness(useEveryDownload(), port ? { holdsTides } : undefined);
}
