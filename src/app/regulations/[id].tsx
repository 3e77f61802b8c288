import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AbsentRecord } from "@/content/components/AbsentRecord";
import { regulationsTable } from "@/content/tables";
import { useRow } from "@/platform/repository/hooks";
import { RegulationDetail } from "@/regulations/components/RegulationDetail";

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
