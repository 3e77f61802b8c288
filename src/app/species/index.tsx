import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useContentSync } from "@/content/useContentSync";
import { SpeciesList } from "@/species/components/SpeciesList";
import { Sheet } from "@/ui/sheet/Sheet";

export default function SpeciesListRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("species.title")} scroll={false}>
      <SpeciesList onRetry={useContentSync()} />
    </Sheet>
  );
}
