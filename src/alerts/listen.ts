import i18next from "i18next";
import { subscribe } from "valtio/vanilla";
import { onNotificationTap } from "@/platform/notifications";
import { openSheet } from "@/ui/sheet/navigation";
import { scheduleStarts, sheetOfNotification } from "./announce";
import { alertPreferences } from "./mutedTypes";
import { socketPush } from "./push";
import { keepRegistered } from "./registration";

/** Call once the navigator is mounted: the tap that launched the app opens its alert at once. */
export function listenForAlerts(): () => void {
  void scheduleStarts();
  i18next.on("languageChanged", scheduleStarts);
  const stops = [
    () => i18next.off("languageChanged", scheduleStarts),
    subscribe(alertPreferences, scheduleStarts),
    keepRegistered(socketPush),
    onNotificationTap((id) => openSheet(sheetOfNotification(id))),
  ];
  return () => stops.forEach((stop) => stop());
}
