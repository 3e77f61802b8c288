import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { log } from "@/platform/logger";
import {
  askNotificationPermission,
  getNotificationPermission,
  openNotificationSettings,
  type NotificationPermission,
} from "@/platform/notifications";
import { Notice } from "@/ui/Notice";
import { scheduleStarts } from "../announce";

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const check = (): void => void getNotificationPermission().then(setPermission, log.warn);
    check();
    // The user may be coming back from the system's settings.
    const appState = AppState.addEventListener("change", check);
    return () => appState.remove();
  }, []);

  useEffect(() => {
    if (permission === "granted") void scheduleStarts();
  }, [permission]);

  if (permission === "askable") {
    const ask = (): void =>
      void askNotificationPermission(t("alerts.title"))
        .then(getNotificationPermission)
        .then(setPermission, log.warn);
    const action = { label: t("alerts.allow"), onPress: ask };
    return <Notice tone="accent" icon="notifications" text={t("alerts.askable")} action={action} />;
  }
  if (permission !== "denied") return null;
  const onPress = openNotificationSettings;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      text={t(onPress ? "alerts.denied" : "alerts.deniedInBrowser")}
      action={onPress && { label: t("alerts.openSettings"), onPress }}
    />
  );
}
