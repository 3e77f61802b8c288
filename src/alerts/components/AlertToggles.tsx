import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ALERT_LOOKS } from "@/content/notices";
import { ALERT_TYPES } from "@/ocean/api/alerts";
import { useStore } from "@/platform/stores";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { alertPreferences, setTypeEnabled } from "../mutedTypes";

export function AlertToggles(): ReactNode {
  const { t } = useTranslation();
  const { muted } = useStore(alertPreferences);
  return (
    <Section rows title={t("alerts.notifyAbout")}>
      {ALERT_TYPES.map((type) => (
        <SwitchRow
          key={type}
          {...ALERT_LOOKS[type]}
          title={t(`alerts.types.${type}`)}
          value={!muted.includes(type)}
          onChange={(enabled) => setTypeEnabled(type, enabled)}
        />
      ))}
    </Section>
  );
}
