import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LicenseGuide } from "@/licenses/components/LicenseGuide";
import { LicenseList } from "@/licenses/components/LicenseList";
import { licenseTable } from "@/licenses/licenses";
import { watchTable } from "@/platform/repository/tables";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

export default function LicensesRoute(): ReactNode {
  const { t } = useTranslation();
  const [mayHaveBought, setMayHaveBought] = useState(false);
  useEffect(() => watchTable(licenseTable.name, () => setMayHaveBought(false)), []);

  const store = { label: t("licenses.store"), onPress: () => router.navigate("/licenses/edit") };
  const buy = (): void => {
    setMayHaveBought(true);
    router.navigate("/licenses/checkout");
  };
  return (
    <Sheet title={t("licenses.title")}>
      <LicenseList />
      {mayHaveBought ? (
        <Notice tone="accent" icon="card" text={t("licenses.offer")} action={store} />
      ) : (
        <Button kind="secondary" icon="add" {...store} />
      )}
      <Button
        kind={mayHaveBought ? "secondary" : "primary"}
        icon="globe-outline"
        label={t("licenses.buy")}
        onPress={buy}
      />
      <Text variant="detail">{t("licenses.buying")}</Text>
      <LicenseGuide />
    </Sheet>
  );
}
