import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HomePortRow } from "@/home/components/HomePortRow";
import { PreferenceControls } from "@/settings/components/PreferenceControls";
import { ScreenLinks } from "@/settings/components/ScreenLinks";
import { Sheet } from "@/ui/sheet/Sheet";

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("settings.more")}>
      <ScreenLinks first={<HomePortRow />} />
      <PreferenceControls />
    </Sheet>
  );
}
