import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TideStation } from "@/ocean/api/tides";
import { zoneName } from "@/preferences/zones";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export function StationNotes({ station }: { station: TideStation }): ReactNode {
  const { t } = useTranslation();
  const datum = t(`tides.datums.${station.datum}`, { defaultValue: station.datum });
  return (
    <Section title={t("common.notForNavigation")}>
      {station.approximateTimes && (
        <Text variant="detail" colour="warning">
          {t("tides.approximateWhy")}
        </Text>
      )}
      <Text variant="detail">{t("tides.reference", { zone: zoneName(station), datum })}</Text>
      <Text variant="detail">{station.attribution}</Text>
    </Section>
  );
}
