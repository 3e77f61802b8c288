import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRow } from "@/platform/repository/hooks";
import { RegulationDetail } from "@/regulations/components/RegulationDetail";
import { regulationsTable } from "@/regulations/table";
import { AbsentRecord } from "@/species/components/AbsentRecord";

export default function RegulationRoute(): ReactNode {
  const { t } = useTranslation();
  const stored = useRow(regulationsTable, useLocalSearchParams<{ id: string }>().id);
  if (stored.data) return <RegulationDetail regulation={stored.data} />;
  return (
    <AbsentRecord
      stored={stored}
      title={t("regulations.title")}
      removedText={t("regulations.removed")}
    />
  );
}
