import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { hasEnded, type Alert } from "@/ocean/api/alerts";
import { inLanguage } from "@/ocean/api/records";
import { useNow } from "@/platform/clock";
import { log } from "@/platform/logger";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { useAlertTime } from "../hooks/useAlertTime";
import { markRead } from "../inbox";
import { AreaButtons } from "./AreaButtons";

export function AlertDetail({ alert }: { alert: Alert }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const spellTime = useAlertTime(now);
  const { title, body } = inLanguage(alert, useFormat().language);
  const ended = hasEnded(alert, now);
  const colour = ended ? "textMuted" : "text";

  useEffect(() => void markRead([alert.id]).catch(log.warn), [alert.id]);

  return (
    <Sheet
      title={t(`alerts.types.${alert.type}`)}
      subtitle={t("alerts.sent", { time: spellTime(alert.sentAt) })}
      footer={
        alert.areaGeoJson && <AreaButtons alertId={alert.id} areaGeoJson={alert.areaGeoJson} />
      }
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
