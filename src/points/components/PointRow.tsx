import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { hrefOf } from "@/map/selection";
import { writeDegrees } from "@/preferences/coordinates";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { SavedPoint } from "../points";
import { useReading } from "../hooks/useReading";

function Temperature({ point }: { point: SavedPoint }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { live, earlier } = useReading(point, "sst");
  const reading = live ?? earlier;
  if (!reading) return <Text variant="detail">{t("common.noData")}</Text>;
  return (
    <View style={styles.end}>
      <Text variant="heading">{format.measure("sst", reading.value).text}</Text>
      {reading.dataDate && <Text variant="detail">{format.date(reading.dataDate)}</Text>}
    </View>
  );
}

export const PointRow = memo(function PointRow({ point }: { point: SavedPoint }): ReactNode {
  return (
    <Row
      testID="point"
      icon="bookmark"
      title={point.name}
      subtitle={writeDegrees(point)}
      trailing={<Temperature point={point} />}
      onPress={() => router.navigate(hrefOf({ kind: "point", id: point.id }))}
    />
  );
});

const styles = StyleSheet.create({ end: { alignItems: "flex-end" } });
