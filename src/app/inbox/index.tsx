import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertList } from "@/alerts/components/AlertList";
import { refreshAlerts } from "@/alerts/refresh";
import { log } from "@/platform/logger";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/sheet/Sheet";

export default function InboxRoute(): ReactNode {
  const { t } = useTranslation();
  useEffect(() => void refreshAlerts().catch(log.warn), []);
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t("alerts.settings")}
      onPress={() => router.push("/inbox/settings")}
    />
  );
  return (
    <Sheet title={t("alerts.title")} action={settings} scroll={false}>
      <AlertList />
    </Sheet>
  );
}
