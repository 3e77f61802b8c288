import i18next from "i18next";
import type { Alert } from "@/ocean/api/alerts";
import { inLanguage } from "@/ocean/api/records";
import { log } from "@/platform/logger";
import {
  dismissNotification,
  getNotificationPermission,
  showNotification,
} from "@/platform/notifications";
import { languageOf } from "@/preferences/language";
import type { News } from "./inbox";
import { alertPreferences } from "./mutedTypes";

/** The id of the one notification that stands for many alerts. */
export const SUMMARY_ID = "summary";

const MAX_SEPARATE = 3;

async function notify(arrived: Alert[]): Promise<void> {
  const wanted = arrived
    .filter(({ type }) => !alertPreferences.muted.includes(type))
    .map((alert) => inLanguage(alert, languageOf(i18next.language)));
  if (wanted.length === 0 || (await getNotificationPermission()) !== "granted") return;

  const summary = {
    id: SUMMARY_ID,
    title: i18next.t("alerts.several", { total: wanted.length }),
    body: wanted
      .slice(0, MAX_SEPARATE)
      .map(({ title }) => title)
      .join("\n"),
  };
  for (const { id, title, body } of wanted.length > MAX_SEPARATE ? [summary] : wanted) {
    await showNotification({ id, title, body, channelName: i18next.t("alerts.title") });
  }
}

/** The inbox already holds the news, so a notification that fails loses nothing. */
export async function announce({ arrived, withdrawnIds }: News): Promise<void> {
  await Promise.all([notify(arrived), ...withdrawnIds.map(dismissNotification)]).catch(log.warn);
}
