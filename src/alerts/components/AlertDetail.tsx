import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTimeWords } from "@/content/useTimeWords";
import { hasEnded, type Alert } from "@/ocean/api/alerts";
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
  const spellTime = useTimeWords(now).time;
  const { title, body } = inLanguage(alert, useFormat().language);
  const ended = hasEnded(alert, now);
  const colour = ended ? "textMuted" : "text";

  useEffect(() => void markRead([alert.id]).catch(log.warn), [alert.id]);

  return (
    <Sheet
      title={t(`alerts.types.${alert.type}`)}
      subtitle={t("alerts.sent", { time: spellTime(alert.sentAt) })}
      footer={footer}
    >
      {ended && <Badge label={t("alerts.ended")} />}
      <Text role="heading" aria-level={2} variant="title" colour={colour}>
        {title}
      </Text>
      <Text selectable colour={colour}>
        {body}
      </Text>
      <Section title={t("alerts.validFrom")}>
        <Text colour={colour}>{spellTime(alert.validFrom)}</Text>
      </Section>
      <Section title={t("alerts.validTo")}>
        <Text colour={colour}>{alert.validTo ? spellTime(alert.validTo) : t("alerts.noEnd")}</Text>
      </Section>
    </Sheet>
  );
}
