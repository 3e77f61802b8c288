import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCourseWords } from "@/boat/course";
import type { Origin } from "@/boat/origin";
import type { Target } from "@/boat/steering";
import { useGridWords } from "@/layers/hooks/useGridWords";
import type { LonLat } from "@/ocean/grid/types";
import type { BreakLayer } from "@/ocean/layers";
import { joinFacts, useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { WaterReading } from "@/water/water";
import { compassWord } from "@/weather/words";
import type { Edge } from "../bestEdges";
import type { BlueWater } from "../blueWater";

/** What a row puts on the map. */
export type Choice = { target: Target; variable: BreakLayer; paths: LonLat[][] };

export type Choosing = { from: Origin; chosen: Choice | null; onChoose(choice: Choice): void };

function useDateWords({ grid, dataDate }: WaterReading): string {
  const words = useGridWords();
  return joinFacts([words.day(grid, dataDate), words.staleness(grid)]);
}

type PlaceProps = Choosing & { title: string; choice: Choice; way?: string; children: ReactNode };

function PlaceRow({ title, choice, way, from, chosen, onChoose, children }: PlaceProps): ReactNode {
  const { course, runTime } = useCourseWords();
  const { target } = choice;
  const isChosen = chosen?.target.lat === target.lat && chosen.target.lon === target.lon;
  return (
    <Row
      testID="edge"
      role="radio"
      aria-checked={isChosen}
      title={title}
      subtitle={
        <>
          <Text variant="label">
            {way ?? joinFacts([course(from, target), runTime(from, target)])}
          </Text>
          {children}
        </>
      }
      trailing={
        <Icon
          name={isChosen ? "location" : "location-outline"}
          colour={isChosen ? "accent" : "textMuted"}
        />
      }
      onPress={() => onChoose(choice)}
    />
  );
}

function useHistoryWords({ days, startKnown, drift }: Edge): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (days === 1) return t(startKnown ? "edges.isNew" : "edges.noEarlierDay");
  return joinFacts([
    t(startKnown ? "edges.held" : "edges.heldOrMore", { days }),
    drift
      ? t("edges.drifts", {
          compass: compassWord(drift.towardDeg, t),
          distance: format.measure("seaDistance", drift.kmPerDay).text,
        })
      : t("edges.stays"),
  ]);
}

export function EdgeRow({
  edge,
  rank,
  ...choosing
}: Choosing & { edge: Edge; rank: number }): ReactNode {
  const { t } = useTranslation();
  const { variable, position, line, paths, reading, shared, dropOff } = edge;
  const size = useGridWords().breakSize(variable, line);
  const name = t(`probe.breakOf.${variable}`);
  const choice = { target: { ...position, name }, variable, paths };
  return (
    <PlaceRow title={`${rank}. ${name}`} choice={choice} {...choosing}>
      <Text variant="detail">{joinFacts([size, useDateWords(reading)])}</Text>
      <Text variant="detail">{useHistoryWords(edge)}</Text>
      {(shared || dropOff) && (
        <View style={styles.badges}>
          {shared && <Badge tone="success" label={t(`edges.shared.${variable}`)} />}
          {dropOff && <Badge tone="accent" label={t("edges.dropOff")} />}
        </View>
      )}
    </PlaceRow>
  );
}

export function BlueWaterRow({ blue, ...choosing }: Choosing & { blue: BlueWater }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { position, reading, atStart } = blue;
  const name = t("edges.blue");
  return (
    <PlaceRow
      title={name}
      choice={{ target: { ...position, name }, variable: "chl", paths: [] }}
      way={atStart ? t(`edges.inBlue.${choosing.from.kind}`) : undefined}
      {...choosing}
    >
      <Text variant="detail">
        {joinFacts([format.measure("chl", reading.value).text, useDateWords(reading)])}
      </Text>
    </PlaceRow>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, paddingTop: 2 },
});
