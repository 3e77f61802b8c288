import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { useGridWords } from "@/layers/hooks/useGridWords";
import { useShown, useSummary } from "@/layers/hooks/useShown";
import { useBoundsInSight } from "@/map/layout";
import { useFormat } from "@/preferences/format";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { waterKey, type Water } from "@/water/water";

function AreaRow({ water }: { water: Water }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const summary = useSummary(water, useBoundsInSight());
  if (!summary) return <Pending />;

  const { values, shareWithData, days } = summary;
  const grid = days[0]?.grid ?? water.grids[0];
  const when = water.time ? words.hour(water.time) : (words.days(days) ?? words.day(grid));
  const notes = [
    t("layers.withData", { share: format.percent(shareWithData) }),
    when ?? t("common.notForNavigation"),
    words.staleness(grid),
  ];
  return (
    <View accessible testID={`area-${water.layerId}`} style={styles.row}>
      <Text variant="heading">{words.name(grid)}</Text>
      <Text variant="detail">{notes.filter(Boolean).join(" · ")}</Text>
      {values && (
        <View style={styles.columns}>
          {(["min", "mean", "max"] as const).map((column) => (
            <View key={column} style={styles.column}>
              <Text variant="detail">{t(`layers.areaColumns.${column}`)}</Text>
              <Text variant="label">{format.measure(grid.info.layerId, values[column]).text}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

/** Each variable on the phone, over the water in sight. */
export function AreaValues(): ReactNode {
  const held = Object.values(useShown().waters).filter(({ grids }) => grids.length > 0);
  return (
    <View>
      <SimulatedBadge />
      <Section rows>
        {held.map((water) => (
          <AreaRow key={waterKey(water)} water={water} />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  columns: { flexDirection: "row", gap: 8, marginTop: 4 },
  column: { flex: 1 },
});
