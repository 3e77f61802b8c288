import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LicenseForm } from "@/licenses/components/LicenseForm";
import { licenseTable } from "@/licenses/licenses";
import { useRow } from "@/platform/repository/hooks";
import { Pending } from "@/ui/Pending";
import { Sheet } from "@/ui/sheet/Sheet";

export default function EditLicenseRoute(): ReactNode {
  const { t } = useTranslation();
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const { data: license, failed } = useRow(licenseTable, id);
  if (license !== undefined) return <LicenseForm license={license} />;
  return (
    <Sheet title={t("licenses.title")}>
      <Pending failed={failed} />
    </Sheet>
  );
}
