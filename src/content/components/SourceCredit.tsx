import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { log } from "@/platform/logger";
import { Button } from "@/ui/Button";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

type Props = { source: string; sourceUrl: string };

export function SourceCredit({ source, sourceUrl }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("species.source")}>
      <Text>{source || sourceUrl || t("common.notRecorded")}</Text>
      {sourceUrl !== "" && (
        <Button
          kind="secondary"
          icon="open-outline"
          label={t("species.openSource")}
          onPress={() => void Linking.openURL(sourceUrl).catch(log.warn)}
        />
      )}
    </Section>
  );
}
