import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MapButton } from "@/ui/MapButton";
import { openSheet } from "@/ui/sheet/navigation";
import { useBellCount } from "../unread";

export function AlertBell(): ReactNode {
  const { t } = useTranslation();
  const unread = useBellCount();
  return (
    <MapButton
      icon={unread > 0 ? "notifications" : "notifications-outline"}
      label={unread > 0 ? t("alerts.bell", { unread }) : t("alerts.title")}
      word={t("alerts.title")}
      count={unread}
      onPress={() => openSheet("/inbox")}
    />
  );
}
