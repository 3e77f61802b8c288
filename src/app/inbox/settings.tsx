import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertToggles } from "@/alerts/components/AlertToggles";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

export default function AlertSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("alerts.settings")}>
      <AlertToggles />
      <Text variant="detail">{t("alerts.mutedHint")}</Text>
      <Text variant="detail">{t("alerts.closedAppHint")}</Text>
    </Sheet>
  );
}
