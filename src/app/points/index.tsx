import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PointList } from "@/points/components/PointList";
import { Sheet } from "@/ui/sheet/Sheet";

export default function PointsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("points.title")} scroll={false}>
      <PointList />
    </Sheet>
  );
}
