import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNow } from "@/platform/clock";
import { useRows } from "@/platform/repository/hooks";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { IconButton } from "@/ui/IconButton";
import { Pending } from "@/ui/Pending";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { useWriteAttempt } from "@/ui/useWriteAttempt";
import { isExpired, licenseTable, removeLicense, type License } from "../licenses";
import { writeExpiry } from "../rules";

export function LicenseList(): ReactNode {
  const { t } = useTranslation();
  const { data: licenses, failed } = useRows(licenseTable);
  if (!licenses) return <Pending failed={failed} />;
  const latestFirst = [...licenses].sort((a, b) => b.expiresOn.localeCompare(a.expiresOn));
  return (
    <Section title={t("licenses.stored")} rows={licenses.length > 0}>
      {licenses.length === 0 && <Text>{t("licenses.none")}</Text>}
      {latestFirst.map((license) => (
        <LicenseRow key={license.id} license={license} />
      ))}
    </Section>
  );
}

function LicenseRow({ license }: { license: License }): ReactNode {
  const { t } = useTranslation();
  const { id, number, kind, expiresOn } = license;
  const date = writeExpiry(expiresOn, useFormat());
  const expired = isExpired(license, useNow());
  const { attemptDelete, failure } = useWriteAttempt();

  const details = (
    <>
      <Text variant="detail">{t(`licenses.kinds.${kind}`)}</Text>
      <Text variant="detail">{t("licenses.lastDay", { date })}</Text>
      <Badge
        tone={expired ? "danger" : "success"}
        label={t(expired ? "licenses.expired" : "licenses.valid")}
      />
      {failure}
    </>
  );
  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        label={t("licenses.edit")}
        onPress={() => router.navigate({ pathname: "/licenses/edit", params: { id } })}
      />
      <IconButton
        icon="trash-outline"
        colour="danger"
        label={t("licenses.delete")}
        onPress={() =>
          attemptDelete(t("licenses.deleteTitle", { number }), () => removeLicense(id))
        }
      />
    </View>
  );
  return <Row testID="license" title={number} subtitle={details} trailing={actions} />;
}

const styles = StyleSheet.create({ actions: { flexDirection: "row" } });
