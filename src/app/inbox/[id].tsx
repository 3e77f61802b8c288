import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertDetail } from "@/alerts/components/AlertDetail";
import { alertsTable } from "@/alerts/tables";
import { AbsentRecord } from "@/content/components/AbsentRecord";
import { useRow } from "@/platform/repository/hooks";

export default function AlertRoute(): ReactNode {
  const { t } = useTranslation();
  const stored = useRow(alertsTable, useLocalSearchParams<{ id: string }>().id);
  if (stored.data) return <AlertDetail alert={stored.data} />;
  return (
    <AbsentRecord stored={stored} title={t("alerts.title")} removedText={t("alerts.withdrawn")} />
  );
}
