import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TidesAndMoon } from "@/tides/components/TidesAndMoon";
import { Sheet } from "@/ui/sheet/Sheet";

export default function TideRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("tides.title")}>
      <TidesAndMoon onChooseStation={() => router.navigate("/tide/stations")} />
    </Sheet>
  );
}
