import { getDistance, getRhumbLineBearing } from "geolib";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { durationParts, useCourseWords } from "@/boat/course";
import { makesWay, type Fix } from "@/boat/fix";
import { useHomePort } from "@/boat/homePort";
import { useHasLiveFix, useWhereabouts } from "@/boat/position";
import { steerTo, stopSteering, useSteering, useUnderWay, type Target } from "@/boat/steering";
import { useFormat } from "@/preferences/format";
import { usePreferences } from "@/preferences/preferences";
import { Floating } from "@/ui/Floating";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { RADIUS } from "@/ui/styles";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useSteeringFix } from "../hooks";
import { FixNote, PlaceNotes, RunNotes } from "./StripNotes";

/** Closer than this, the bearing swings with every fix. */
const ARRIVED_M = 60;

type Amount = { number: string; unit: string };

/** Large numbers with small units. */
function Figure({ label, amounts }: { label: string; amounts: Amount[] }): ReactNode {
  const spoken = amounts.map(({ number, unit }) => `${number} ${unit}`).join(" ");
  return (
    <View accessible role="group" aria-label={`${label}: ${spoken}`}>
      <Text variant="value">
        {amounts.flatMap(({ number, unit }) => [
          number,
          <Text key={unit} variant="label">{` ${unit} `}</Text>,
        ])}
      </Text>
    </View>
  );
}

const NO_AMOUNT: Amount = { number: "–", unit: "" };

function useMotion(fix: Fix | null): { speed: Amount; heading: Amount } {
  const { t } = useTranslation();
  const { bearing, knots } = useCourseWords();
  return {
    speed:
      fix?.speedMps == null ? NO_AMOUNT : { number: knots(fix.speedMps), unit: t("common.knots") },
    heading: fix?.course == null ? NO_AMOUNT : bearing(fix.course, fix),
  };
}

function Motion(): ReactNode {
  const { t } = useTranslation();
  const motion = useMotion(useSteeringFix());
  return (
    <View style={[styles.fill, styles.wrapping]}>
      {(["speed", "heading"] as const).map((name) => (
        <View key={name} style={styles.cell}>
          <Text variant="detail">{t(`trip.${name}`)}</Text>
          <Figure label={t(`trip.${name}`)} amounts={[motion[name]]} />
        </View>
      ))}
    </View>
  );
}

function HomeButton(): ReactNode {
  const { t } = useTranslation();
  const port = useHomePort();
  if (!port) return null;
  return (
    <Touchable style={styles.home} onPress={() => steerTo(port)}>
      <Icon name="home" colour="accent" />
      <Text variant="label" colour="accent">
        {t("trip.home")}
      </Text>
    </Touchable>
  );
}

function Way({ fix, target }: { fix: Fix; target: Target }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { bearing, cruiseMps } = useCourseWords();
  const metres = getDistance(fix, target);
  if (metres < ARRIVED_M) return <Text variant="value">{t("trip.arrived")}</Text>;
  const seconds = metres / (makesWay(fix) ? fix.speedMps : cruiseMps);
  return (
    <View style={styles.wrapping}>
      <Figure label={t("trip.distance")} amounts={[format.measure("seaDistance", metres / 1000)]} />
      <Figure
        label={t("trip.bearing")}
        amounts={[bearing(getRhumbLineBearing(fix, target), fix)]}
      />
      <Figure label={t("trip.time")} amounts={durationParts(seconds)} />
    </View>
  );
}

function Destination({ target }: { target: Target }): ReactNode {
  const { t } = useTranslation();
  const { cruiseKnots } = usePreferences();
  const fix = useSteeringFix();
  const { speed, heading } = useMotion(fix);
  return (
    <View style={styles.fill}>
      <View style={styles.row}>
        <Text variant="label" numberOfLines={1} style={styles.fill}>
          {target.name}
        </Text>
        {fix && (
          <Text variant="detail" colour="text">
            {makesWay(fix)
              ? `${speed.number} ${speed.unit} · ${heading.number}`
              : t("trip.atSpeed", { speed: `${cruiseKnots} ${t("common.knots")}` })}
          </Text>
        )}
      </View>
      {fix && <Way fix={fix} target={target} />}
    </View>
  );
}

/** Under way, speed and course or the way to the target. While locating, why no boat shows. */
export function UnderWayStrip(): ReactNode {
  const { t } = useTranslation();
  const { target, following } = useSteering();
  const underWay = useUnderWay();
  const whereabouts = useWhereabouts();
  const located = useHasLiveFix() && whereabouts !== "outside";
  if (!underWay && (located || !following)) return null;
  return (
    <Floating testID="under-way" style={styles.card}>
      {underWay && (
        <View style={styles.main}>
          {target ? <Destination target={target} /> : <Motion />}
          {target ? (
            <IconButton icon="close" label={t("trip.stopSteering")} onPress={stopSteering} />
          ) : (
            <HomeButton />
          )}
        </View>
      )}
      <FixNote />
      <PlaceNotes />
      {target && <RunNotes target={target} />}
    </Floating>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, paddingHorizontal: 12, paddingVertical: 6, gap: 2 },
  main: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  row: { flexDirection: "row", gap: 8 },
  fill: { flex: 1 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  cell: { flexGrow: 1 },
  home: { alignItems: "center", justifyContent: "center", paddingHorizontal: 12 },
});
