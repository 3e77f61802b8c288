import i18next from "i18next";
import { alertsTable } from "@/content/alerts";
import type { Alert } from "@/ocean/api/alerts";
import { inLanguage } from "@/ocean/api/records";
import { log } from "@/platform/logger";
import { createMutex } from "@/platform/mutex";
import {
  dismissNotification,
  getNotificationPermission,
  keepScheduled,
  showNotification,
} from "@/platform/notifications";
import { languageOf } from "@/preferences/language";
import type { News } from "./inbox";
import { alertPreferences } from "./mutedTypes";
import { readInboxState } from "./tables";

/** The id of the one notification that stands for many alerts. */
const SUMMARY_ID = "summary";

const MAX_SEPARATE = 3;

/** Not the alert's own id, since a notification replaces any scheduled one of the same id. */
function startId({ id, validFrom }: Pick<Alert, "id" | "validFrom">): string {
  return `${id}@${Date.parse(validFrom)}`;
}

export function sheetOfNotification(id: string): string {
  return id === SUMMARY_ID ? "/inbox" : `/inbox/${id.split("@")[0]}`;
}

/** Those that the user wants to hear of, in their language. */
function unmuted(alerts: Alert[]): Alert[] {
  return alerts
    .filter(({ type }) => !alertPreferences.muted.includes(type))
    .map((alert) => inLanguage(alert, languageOf(i18next.language)));
}

async function notify(arrived: Alert[]): Promise<void> {
  const wanted = unmuted(arrived);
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

const withLock = createMutex();

/** Has each alert that came early raised again when it starts. */
export function scheduleStarts(): Promise<void> {
  return withLock(async () => {
    if ((await getNotificationPermission()) !== "granted") return;
    const { earlyIds = [] } = await readInboxState();
    const early = await Promise.all(earlyIds.map(alertsTable.get));
    await keepScheduled(
      unmuted(early.filter((alert) => alert !== null)).map((alert) => ({
        id: startId(alert),
        at: Date.parse(alert.validFrom),
        title: i18next.t("alerts.started", { title: alert.title }),
        body: alert.body,
        channelName: i18next.t("alerts.title"),
      })),
    );
  }).catch(log.warn);
}

/** The inbox already holds the news, so a notification that fails loses nothing. */
export async function announce({ arrived, withdrawn }: News): Promise<void> {
  await scheduleStarts();
  const withdrawnIds = withdrawn.flatMap((alert) => [alert.id, startId(alert)]);
  await Promise.all([notify(arrived), ...withdrawnIds.map(dismissNotification)]).catch(log.warn);
}
