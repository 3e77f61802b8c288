import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LAYERS } from "@/ocean/layers";
import { useFormat } from "@/preferences/format";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { choose, useChoices } from "../choices";
import { useDrawnScales } from "../drawn";
import { useGridWords } from "../hooks/useGridWords";

export function CloudControls(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const { latestOnly } = useChoices();
  const layers = useDrawnScales()
    .flat()
    .filter(({ grid }) => LAYERS[grid.info.layerId].cloudFillDays > 0);
  if (layers.length === 0 && !latestOnly) return null;
  return (
    <Section title={t("layers.clouds")}>
      {layers.map(({ grid, summary: { shareLatest, shareWithData } }) => (
        <Text key={grid.id}>
          {t("layers.seen", {
            name: words.name(grid),
            latest: format.percent(shareLatest),
            date: format.date(grid.info.dataDate!),
          })}
          {shareWithData - shareLatest >= 0.005 &&
            ` ${t("layers.seenEarlier", { earlier: format.percent(shareWithData - shareLatest) })}`}
        </Text>
      ))}
      <SwitchRow
        icon="cloudy"
        title={t("layers.hideOlder")}
        subtitle={t("layers.hideOlderHint")}
        value={latestOnly}
        onChange={(value) => choose({ latestOnly: value })}
      />
    </Section>
  );
}
