import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRow } from "@/platform/repository/hooks";
import { AbsentRecord } from "@/species/components/AbsentRecord";
import { SpeciesDetail } from "@/species/components/SpeciesDetail";
import { speciesTable } from "@/species/table";

export default function SpeciesRoute(): ReactNode {
  const { t } = useTranslation();
  const stored = useRow(speciesTable, useLocalSearchParams<{ id: string }>().id);
  if (stored.data) return <SpeciesDetail species={stored.data} />;
  return (
    <AbsentRecord stored={stored} title={t("species.title")} removedText={t("species.removed")} />
  );
}
