import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LAYERS } from "@/ocean/layers";
import { colourOf } from "@/ocean/picture/palette";
import { placeOf } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { DAY_PARTS, hasForecast, type Worst } from "../outlook";
import { useOutlook } from "../useOutlook";
import { fromWords, gustKnots } from "../words";
import { ForecastNotes, ForecastWarnings, NoForecast } from "./ForecastNotes";

function Cell({ worst, spoken }: { worst?: Worst; spoken: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { wind, waves } = worst ?? {};
  const gust = wind && gustKnots(wind, format);
  const [first, ...rest] = [
    wind && format.measure("wind", wind.speed).text,
    wind && fromWords(wind, t),
    gust && t("today.gustShort", { gust }),
    waves &&
      [
        format.measure("waves", waves.height).text,
        waves.period && `${format.number(waves.period)}\u00a0s`,
      ]
        .filter(Boolean)
        .join(" "),
  ].filter(Boolean);
  if (!first) return <View style={styles.cell} />;

  const borderColor = wind ? colourOf("wind", LAYERS.wind, wind.speed) : "transparent";
  return (
    <View
      accessible
      role="group"
      aria-label={`${spoken}: ${[first, ...rest].join(", ")}`}
      style={[styles.cell, { borderColor }]}
    >
      <Text variant="label">{first}</Text>
      <Text variant="detail" colour="text">
        {rest.join("\n")}
      </Text>
    </View>
  );
}

/** The coming days at a place at sea: the most wind and the highest waves in each part of each. */
export function ForecastTable({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const outlook = useOutlook(position);
  if (!outlook || placeOf(position) !== "sea") return null;

  const days = outlook.days.filter(hasForecast);
  if (days.length === 0)
    return (
      <Section title={t("today.table")}>
        <NoForecast />
      </Section>
    );
  return (
    <Section title={t("today.table")}>
      <ForecastWarnings />
      <View testID="forecast" style={styles.table}>
        <View aria-hidden style={styles.row}>
          <View style={styles.day} />
          {DAY_PARTS.map((part) => (
            <Text key={part} variant="detail" style={styles.cell}>
              {t(`today.parts.${part}`)}
            </Text>
          ))}
        </View>
        {days.map(({ date, parts }) => (
          <View key={date} testID="forecast-day" style={styles.row}>
            <Text variant="label" style={styles.day}>
              {`${format.date(date, { weekday: "short" })}\n${format.date(date, { day: "numeric" })}`}
            </Text>
            {DAY_PARTS.map((part) => (
              <Cell key={part} worst={parts[part]} spoken={t(`today.parts.${part}`)} />
            ))}
          </View>
        ))}
      </View>
      <ForecastNotes outlook={outlook} position={position} />
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10 },
  row: { flexDirection: "row" },
  day: { flex: 2.5 },
  cell: { flex: 5, paddingLeft: 5, borderLeftWidth: 5, borderColor: "transparent" },
});
