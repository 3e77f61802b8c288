import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Headline } from "@/content/alerts";
import { ALERT_LOOKS } from "@/content/notices";
import { alertPhase } from "@/content/periods";
import { useTimeWords } from "@/content/useTimeWords";
import { inLanguage } from "@/ocean/api/records";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const DAY = { day: "numeric", month: "short" } as const;

type Props = { alert: Headline; unread: boolean; now: number };

export const AlertRow = memo(function AlertRow({ alert, unread, now }: Props): ReactNode {
  const { t } = useTranslation();
  const { language, instant } = useFormat();
  const words = useTimeWords(now);
  const { icon, tone } = ALERT_LOOKS[alert.type];
  const ended = alertPhase(alert, now) === "ended";
  return (
    <Row
      icon={icon}
      tone={ended ? "neutral" : tone}
      muted={ended}
      title={inLanguage(alert, language).title}
      subtitle={
        <>
          <Text variant="detail">
            {unread && <Text variant="label" colour="accent">{`${t("alerts.unread")} · `}</Text>}
            {`${t(`alerts.types.${alert.type}`)} · ${instant(alert.sentAt, DAY)}`}
          </Text>
          <Text variant="label" colour={ended ? "textMuted" : "text"}>
            {words.ofAlert(alert)}
          </Text>
        </>
      }
      onPress={() => router.push(`/inbox/${alert.id}`)}
    />
  );
});
