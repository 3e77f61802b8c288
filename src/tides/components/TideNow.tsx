import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { waterAt, type Tide } from "@/almanac/tides";
import { useFormat } from "@/preferences/format";
import { clockTimeIn, type Zone } from "@/preferences/zones";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

type Props = { tides: Tide[]; zone: Zone; now: number };

/** Says in words what the dot on the curve marks. */
export function TideNow({ tides, zone, now }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const next = waterAt(tides, now)?.next;
  if (!next) return null;
  return (
    <View style={styles.line}>
      <Icon name="ellipse" size={14} colour="danger" />
      <Text variant="label" style={styles.words}>
        {t(`tides.until.${next.kind}`, { time: clockTimeIn(zone, next.at, format) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flex: 1 },
});
