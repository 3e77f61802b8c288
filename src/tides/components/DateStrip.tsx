import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { moonOn } from "@/almanac/moon";
import { MoonDisc } from "@/almanac/MoonDisc";
import { datesFrom, FORECAST_DAYS } from "@/almanac/tides";
import type { CalendarDate } from "@/ocean/calendar";
import { useFormat } from "@/preferences/format";
import type { Zone } from "@/preferences/zones";
import { GUTTER, RADIUS, themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

type Props = {
  zone: Zone;
  today: CalendarDate;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

/** Today and the 30 days ahead, each with its moon. */
export function DateStrip({ zone, today, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useThemedStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("tides.date")}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {datesFrom(today, FORECAST_DAYS + 1).map((date) => (
        <Touchable
          key={date}
          role="radio"
          aria-checked={date === value}
          onPress={() => onChange(date)}
          style={[styles.day, date === value && styles.picked]}
        >
          <Text variant="detail" colour={date === value ? "onAccent" : "textMuted"}>
            {date === today ? t("tides.today") : format.date(date, { weekday: "short" })}
          </Text>
          <Text variant="label" colour={date === value ? "onAccent" : "text"}>
            {format.date(date, { day: "numeric", month: "short" })}
          </Text>
          <MoonDisc moon={moonOn(zone, date)} size={18} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  days: { gap: 6, paddingHorizontal: GUTTER },
  day: {
    minWidth: 68,
    alignItems: "center",
    padding: 6,
    borderRadius: RADIUS,
    backgroundColor: theme.card,
  },
  picked: { backgroundColor: theme.accent },
}));
