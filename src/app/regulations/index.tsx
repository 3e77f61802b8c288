import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RegulationList } from "@/regulations/components/RegulationList";
import { Sheet } from "@/ui/sheet/Sheet";

export default function RegulationListRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("regulations.title")} scroll={false}>
      <RegulationList />
    </Sheet>
  );
}
