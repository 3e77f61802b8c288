import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Regulation } from "@/ocean/api/content";
import { joinFacts } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { rulePeriod } from "../periods";
import { useTimeWords } from "../useTimeWords";

export function RegulationRow({ rule, now }: { rule: Regulation; now: number }): ReactNode {
  const { t } = useTranslation();
  const { phase } = rulePeriod(rule, now);
  const status = useTimeWords(now).ofRule(rule);
  const facts = joinFacts([
    rule.country && t(`regulations.countries.${rule.country}`),
    !rule.confirmed && t("regulations.unconfirmed"),
  ]);
  return (
    <Row
      title={rule.title}
      muted={phase === "ended"}
      subtitle={
        <>
          {status && (
            <Text variant="label" colour={phase === "inForce" ? "danger" : "textMuted"}>
              {status}
            </Text>
          )}
          {facts !== "" && <Text variant="detail">{facts}</Text>}
        </>
      }
      onPress={() => router.push(`/regulations/${rule.id}`)}
    />
  );
}
