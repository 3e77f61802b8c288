import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Grid } from "@/ocean/grid/open";
import { LAYERS } from "@/ocean/layers";
import type { Bounds } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { choose, useChoices } from "../choices";
import { useDrawnScales } from "../drawn";
import { useGridWords } from "../hooks/useGridWords";
import { useSummary } from "../hooks/useSummary";

function ShareSeen({ grid, bounds }: { grid: Grid; bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useGridWords().name(grid);
  const summary = useSummary(grid, bounds);
  if (!summary) return <Pending />;
  const latest = format.percent(summary.shareLatest);
  const earlier = format.percent(summary.shareWithData - summary.shareLatest);
  return (
    <Text>
      {t("layers.seen", { name, latest, date: format.date(grid.info.dataDate!) })}
      {earlier !== format.percent(0) && ` ${t("layers.seenEarlier", { earlier })}`}
    </Text>
  );
}

export function CloudControls({ bounds }: { bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const { latestOnly } = useChoices();
  const layers = useDrawnScales()
    .flat()
    .filter(({ grid }) => LAYERS[grid.info.layerId].cloudFillDays > 0);
  if (layers.length === 0 && !latestOnly) return null;
  return (
    <Section title={t("layers.clouds")}>
      {layers.map(({ grid }) => (
        <ShareSeen key={grid.id} grid={grid} bounds={bounds} />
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
