import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { LICENSE_KINDS } from "../licenses";

export function KindPicker(): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ name: "kind" }).field;
  return (
    <View role="radiogroup" aria-label={t("licenses.kind")}>
      <Text variant="label">{t("licenses.kind")}</Text>
      <Section rows>
        {LICENSE_KINDS.map((kind) => (
          <Row
            key={kind}
            role="radio"
            aria-checked={kind === value}
            title={t(`licenses.kinds.${kind}`)}
            trailing={
              <Icon
                name={kind === value ? "radio-button-on" : "radio-button-off"}
                colour="accent"
              />
            }
            onPress={() => onChange(kind)}
          />
        ))}
      </Section>
    </View>
  );
}
