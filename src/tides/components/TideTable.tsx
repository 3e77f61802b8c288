import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CURVE_DAYS, datesFrom, type Tide } from "@/almanac/tides";
import type { CalendarDate } from "@/ocean/calendar";
import { useFormat } from "@/preferences/format";
import { clockTimeIn, dateIn, type Zone } from "@/preferences/zones";
import { themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";

type Props = { tides: Tide[]; zone: Zone; date: CalendarDate };

/** A column of highs and lows beneath each day of the curve. */
export function TideTable({ tides, zone, date }: Props): ReactNode {
  const styles = useThemedStyles();
  return (
    <View style={styles.table}>
      {datesFrom(date, CURVE_DAYS).map((day) => (
        <TideDay key={day} tides={tides} zone={zone} date={day} />
      ))}
    </View>
  );
}

function TideDay({ tides, zone, date }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useThemedStyles();
  return (
    <View testID="tide-day" style={styles.day}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.heading}>
        {format.date(date, { weekday: "short" })} {format.date(date, { day: "numeric" })}
      </Text>
      {tides
        .filter(({ at }) => dateIn(zone, at) === date)
        .map(({ at, kind, heightM }) => (
          <View key={at} accessible testID="tide-event" style={styles.event}>
            <Text variant="label" style={styles.centred}>
              {clockTimeIn(zone, at, format)}
            </Text>
            <Text
              variant="detail"
              colour={kind === "high" ? "accent" : "textMuted"}
              style={styles.centred}
            >
              {t(`tides.${kind}`)} {format.measure("tideHeight", heightM).text}
            </Text>
          </View>
        ))}
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  table: { flexDirection: "row" },
  day: { flex: 1 },
  heading: { textAlign: "center", paddingVertical: 6 },
  event: { paddingVertical: 4, borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.line },
  centred: { textAlign: "center" },
}));
