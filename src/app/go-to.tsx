import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PositionForm } from "@/probe/components/PositionForm";
import { Sheet } from "@/ui/sheet/Sheet";

export default function GoToRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("probe.goTo")} size="half">
      <PositionForm />
    </Sheet>
  );
}
