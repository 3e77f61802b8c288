import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LAYERS } from "@/ocean/layers";
import type { Bounds } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import type { DayShare } from "@/water/summary";
import type { Water } from "@/water/water";
import { choose, useChoices } from "../choices";
import { useDrawnScales } from "../drawn";
import { useGridWords } from "../hooks/useGridWords";
import { useSummary } from "../hooks/useShown";

function ShareSeen({ water, bounds }: { water: Water; bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const summary = useSummary(water, bounds);
  if (!summary) return <Pending />;

  const percentOf = (days: DayShare[]): string =>
    format.percent(days.reduce((sum, { share }) => sum + share, 0));
  return water.grids.map((grid, index) => {
    const own = summary.days.filter((day) => day.grid === grid);
    const older = own.filter(({ date }) => date !== grid.info.dataDate);
    if (index > 0 && percentOf(own) === format.percent(0)) return null;
    const latest = percentOf(own.filter((day) => !older.includes(day)));
    const dates = words.days(older);
    return (
      <Text key={grid.id}>
        {t(grid.info.estimated ? "layers.estimated" : "layers.seen", {
          name: words.name(grid),
          latest,
          date: format.date(grid.info.dataDate!),
        })}
        {dates && ` ${t("layers.seenEarlier", { earlier: percentOf(older), dates })}`}
      </Text>
    );
  });
}

export function CloudControls({ bounds }: { bounds: Bounds }): ReactNode {
  const { t } = useTranslation();
  const { latestOnly } = useChoices();
  const layers = useDrawnScales().filter(({ water }) => LAYERS[water.layerId].cloudFillDays > 0);
  if (layers.length === 0 && !latestOnly) return null;
  return (
    <Section title={t("layers.clouds")}>
      {layers.map(({ water }) => (
        <ShareSeen key={water.layerId} water={water} bounds={bounds} />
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
