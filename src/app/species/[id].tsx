import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentRecord } from "@/content/components/AbsentRecord";
import { speciesTable } from "@/content/tables";
import { useRow } from "@/platform/repository/hooks";
import { SpeciesDetail } from "@/species/components/SpeciesDetail";

export default function SpeciesRoute(): ReactNode {
  const { t } = useTranslation();
  const stored = useRow(speciesTable, useLocalSearchParams<{ id: string }>().id);
  if (stored.data) return <SpeciesDetail species={stored.data} />;
  return (
    <AbsentRecord stored={stored} title={t("species.title")} removedText={t("species.removed")} />
  );
}
