import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { openStation } from "@/almanac/storage";
import { StationList } from "@/tides/components/StationList";
import { Sheet } from "@/ui/sheet/Sheet";

function showStation(id: string): void {
  openStation(id);
  router.dismissTo("/tide");
}

export default function StationsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("tides.stations")} scroll={false}>
      <StationList onPick={showStation} />
    </Sheet>
  );
}
