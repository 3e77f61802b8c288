import { openDatabaseAsync } from "expo-sqlite";
import { downloader } from "@/downloads/appDownloader";
import { createSqlRepository } from "@/platform/repository/sql";
import { setRepository } from "@/platform/repository/tables";
import { storesRestored } from "@/platform/stores";
import { recordNewReadings } from "@/points/points";
import { startTranslations } from "@/preferences/language";
import { migrate } from "./migrations";

let prepared: Promise<void> | undefined;

async function openStorage(): Promise<void> {
  startTranslations();
  const database = await openDatabaseAsync("ocean-fishing.db");
  await migrate(database);
  setRepository(createSqlRepository(database));
  await downloader.restore();
  recordNewReadings();
}

/** Opens what the phone has stored, with no network. The screen and the background task share it. */
export async function prepare(): Promise<void> {
  // Each time: a screen that opens after the background task brings stores of its own.
  await storesRestored();
  await (prepared ??= openStorage());
}
