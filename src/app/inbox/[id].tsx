import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AlertDetail } from "@/alerts/components/AlertDetail";
import { alertsTable } from "@/content/alerts";
import { AbsentRecord } from "@/content/components/AbsentRecord";
import { useRow } from "@/platform/repository/hooks";
import { AreaButtons } from "@/regulations/components/AreaMarks";

export default function AlertRoute(): ReactNode {
  const { t } = useTranslation();
  const stored = useRow(alertsTable, useLocalSearchParams<{ id: string }>().id);
  if (stored.data) {
    const { id, areaGeoJson } = stored.data;
    const footer = areaGeoJson && <AreaButtons id={id} areaGeoJson={areaGeoJson} />;
    return <AlertDetail alert={stored.data} footer={footer} />;
  }
  return (
    <AbsentRecord stored={stored} title={t("alerts.title")} removedText={t("alerts.withdrawn")} />
  );
}
