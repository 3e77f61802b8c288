import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ALERT_LOOKS } from "@/content/notices";
import { alertPhase } from "@/content/periods";
import { useTimeWords } from "@/content/useTimeWords";
import type { Alert } from "@/ocean/api/alerts";
import { inLanguage } from "@/ocean/api/records";
import { useNow } from "@/platform/clock";
import { log } from "@/platform/logger";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { markRead } from "../inbox";

export function AlertDetail({ alert, footer }: { alert: Alert; footer: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const words = useTimeWords(now);
  const { title, body, placeName } = inLanguage(alert, useFormat().language);
  const phase = alertPhase(alert, now);
  const colour = phase === "ended" ? "textMuted" : "text";

  useEffect(() => void markRead([alert.id]).catch(log.warn), [alert.id, alert.notifiedAt, phase]);

  return (
    <Sheet
      title={t(`alerts.types.${alert.type}`)}
      subtitle={t("alerts.sent", { time: words.time(alert.sentAt) })}
      footer={footer}
    >
      <Badge
        label={words.ofAlert(alert)}
        tone={phase === "inForce" ? ALERT_LOOKS[alert.type].tone : "neutral"}
      />
      <Text role="heading" aria-level={2} variant="title" colour={colour}>
        {title}
      </Text>
      <Text selectable colour={colour}>
        {body}
      </Text>
      {Boolean(placeName) && (
        <Section title={t("regulations.place")}>
          <Text colour={colour}>{placeName}</Text>
        </Section>
      )}
      <Section title={t("alerts.validFrom")}>
        <Text colour={colour}>{words.time(alert.validFrom)}</Text>
      </Section>
      <Section title={t("alerts.validTo")}>
        <Text colour={colour}>{alert.validTo ? words.time(alert.validTo) : t("alerts.noEnd")}</Text>
      </Section>
    </Sheet>
  );
}
