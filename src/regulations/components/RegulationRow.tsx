import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Regulation } from "@/ocean/api/content";
import { Row } from "@/ui/Row";

export function RegulationRow({ rule }: { rule: Regulation }): ReactNode {
  const { t } = useTranslation();
  const facts = [
    rule.country && t(`regulations.countries.${rule.country}`),
    !rule.confirmed && t("regulations.unconfirmed"),
  ];
  return (
    <Row
      title={rule.title}
      subtitle={facts.filter(Boolean).join(" · ") || undefined}
      onPress={() => router.push(`/regulations/${rule.id}`)}
    />
  );
}
