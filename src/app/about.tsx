import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Credits } from "@/settings/components/Credits";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";

export default function AboutRoute(): ReactNode {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Sheet title={t("settings.links.about")} subtitle={`${t("common.appName")} ${version}`}>
      <Text>{t("settings.purpose")}</Text>
      <Notice tone="warning" icon="warning" text={t("settings.warning")} />
      <Section title={t("settings.privacyTitle")}>
        <Text>{t("settings.privacy")}</Text>
      </Section>
      <Credits />
    </Sheet>
  );
}
