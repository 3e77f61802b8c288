import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCourse } from "@/boat/course";
import { hrefOf } from "@/map/selection";
import type { Position } from "@/ocean/region";
import { writeMinutes } from "@/preferences/coordinates";
import { useFormat, WITH_YEAR } from "@/preferences/format";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { Order } from "../list";
import type { SavedPoint } from "../points";
import type { KnownReading } from "../readings";
import { symbolOf } from "../symbols";
import { PointReading } from "./PointReading";
import { SymbolDisc } from "./Symbols";

const Temperature = memo(function Temperature({ reading }: { reading?: KnownReading }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!reading) return <Text variant="detail">{t("common.noData")}</Text>;
  return (
    <View style={styles.end}>
      <Text variant="heading">{format.measure("sst", reading.value).text}</Text>
      {reading.dataDate && <Text variant="detail">{format.date(reading.dataDate)}</Text>}
    </View>
  );
});

export function Tick({ on }: { on: boolean }): ReactNode {
  return (
    <Icon
      name={on ? "checkbox" : "square-outline"}
      size={26}
      colour={on ? "accent" : "textMuted"}
    />
  );
}

type Props = {
  point: SavedPoint;
  /** The second line shows what the list is sorted by. */
  order: Order;
  from: Position | null;
  /** Undefined unless the user is selecting. */
  ticked?: boolean;
  onTick: (ids: string[], on: boolean) => void;
};

export const PointRow = memo(function PointRow(props: Props): ReactNode {
  const { point, order, from, ticked, onTick } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const course = useCourse();
  const place = from ? course(from, point) : writeMinutes(point, t);
  const words = {
    testID: "point",
    leading: <SymbolDisc symbol={symbolOf(point)} />,
    title: point.name,
    subtitle: order === "date" ? format.instant(point.createdAt, WITH_YEAR) : place,
  };
  if (ticked === undefined) {
    const open = (): void => router.navigate(hrefOf({ kind: "point", id: point.id }));
    const temperature = (
      <PointReading point={point} layerId="sst">
        {({ live, earlier }) => <Temperature reading={live ?? earlier} />}
      </PointReading>
    );
    return <Row {...words} trailing={temperature} onPress={open} />;
  }
  return (
    <Row
      {...words}
      role="checkbox"
      aria-checked={ticked}
      trailing={<Tick on={ticked} />}
      onPress={() => onTick([point.id], !ticked)}
    />
  );
});

const styles = StyleSheet.create({ end: { alignItems: "flex-end" } });
