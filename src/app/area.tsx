import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AreaValues } from "@/probe/components/AreaValues";
import { Sheet } from "@/ui/sheet/Sheet";

export default function AreaRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("layers.area")} size="half">
      <AreaValues />
    </Sheet>
  );
}
