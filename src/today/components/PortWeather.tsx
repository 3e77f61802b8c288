import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { HomePort } from "@/boat/homePort";
import { LAYERS } from "@/ocean/layers";
import { colourOf } from "@/ocean/picture/palette";
import { useFormat } from "@/preferences/format";
import { Pending } from "@/ui/Pending";
import { Section } from "@/ui/Section";
import { RADIUS, themedStyles } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { Tiles } from "@/ui/Tile";
import { ForecastNotes, ForecastWarnings, NoForecast } from "@/weather/components/ForecastNotes";
import { DAY_PARTS, hasForecast, type DayPart, type Worst } from "@/weather/outlook";
import { useOutlook } from "@/weather/useOutlook";
import { fromWords, gustKnots, wavesWords, windWords } from "@/weather/words";

function PartCard({ part, worst: { wind, waves } }: { part: DayPart; worst: Worst }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useThemedStyles();
  const gust = wind && gustKnots(wind, format);
  const lines = [
    wind && {
      words: windWords(wind, format, t),
      colour: colourOf("wind", LAYERS.wind, wind.speed),
      figures: [format.measure("wind", wind.speed).text, fromWords(wind, t)],
      more: gust && t("today.gusts", { gust }),
    },
    waves && {
      words: wavesWords(waves, t),
      colour: colourOf("waves", LAYERS.waves, waves.height),
      figures: [
        format.measure("waves", waves.height).text,
        waves.period && t("today.period", { seconds: format.number(waves.period) }),
      ],
      more: null,
    },
  ].filter((line) => line !== null);

  return (
    <View accessible testID={`part-${part}`} style={styles.card}>
      <Text variant="detail">{t(`today.during.${part}`)}</Text>
      {lines.length === 0 && <Text variant="label">{t("tides.noForecast")}</Text>}
      {lines.map(({ words, colour, figures, more }) => (
        <View key={words} style={[styles.line, { borderColor: colour }]}>
          <Text variant="label">{words}</Text>
          <Text variant="detail" colour="text">
            {figures.filter(Boolean).join(" ")}
          </Text>
          {more ? (
            <Text variant="detail" colour="text">
              {more}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

/** Wind and sea off the port, today and tomorrow, in words. */
export function PortWeather({ port }: { port: HomePort }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const outlook = useOutlook(port, true);
  if (!outlook) return <Pending />;
  if (!outlook.days.some(hasForecast)) return <NoForecast />;

  return (
    <View style={{ gap: 8 }}>
      <ForecastWarnings />
      {(["title", "tomorrow"] as const).map((name, index) => {
        const { date, parts } = outlook.days[index];
        return (
          <Section
            key={name}
            title={`${t(`today.${name}`)}, ${format.date(date, { weekday: "long" })}`}
          >
            <Tiles>
              {DAY_PARTS.flatMap((part) =>
                parts[part] ? <PartCard key={part} part={part} worst={parts[part]} /> : [],
              ).slice(0, 2)}
            </Tiles>
          </Section>
        );
      })}
      <ForecastNotes outlook={outlook} position={port} />
    </View>
  );
}

const useThemedStyles = themedStyles((theme) => ({
  card: { flex: 1, gap: 6, padding: 10, borderRadius: RADIUS, backgroundColor: theme.card },
  line: { paddingLeft: 7, borderLeftWidth: 6 },
}));
