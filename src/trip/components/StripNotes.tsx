import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { turnOnLocation } from "@/boat/ask";
import { useCourseWords } from "@/boat/course";
import { makesWay, type Fix } from "@/boat/fix";
import { useHomePort } from "@/boat/homePort";
import {
  useBoatPosition,
  useLiveFix,
  useLocationAccess,
  useSteadied,
  useWhereabouts,
} from "@/boat/position";
import { useAreasAt, useAreasCrossed, type Notice } from "@/content/notices";
import { crossesLand } from "@/ocean/land";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Icon, type IconName } from "@/ui/Icon";
import { openSheet } from "@/ui/sheet/navigation";
import { Text } from "@/ui/Text";
import { TONES, type Tone } from "@/ui/tones";
import { Touchable } from "@/ui/Touchable";
import { RunForecast } from "@/weather/components/RunForecast";
import { useOldFixAge } from "../hooks";

/** Phones give kilometres when only "approximate location" is allowed. */
const ROUGH_FIX_M = 200;
const OBSTACLES_EVERY_M = 100;
const FORECAST_EVERY_M = 2000;

type NoteProps = { text: string; icon?: IconName; tone?: Tone; onPress?: () => void };

function Note({ text, icon = "warning", tone = "warning", onPress }: NoteProps): ReactNode {
  const { ink } = TONES[tone];
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...{ onPress }} style={styles.note}>
      <Icon name={icon} size={18} colour={ink} />
      <Text variant="label" colour={ink} numberOfLines={onPress && 2} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" size={18} colour={ink} />}
    </Frame>
  );
}

/** What is wrong with the fix, if anything. */
export function FixNote(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const fix = useLiveFix();
  const access = useLocationAccess();
  const whereabouts = useWhereabouts();
  const age = useOldFixAge();
  const withAge = (text: string): string => (age ? `${text}. ${t("trip.lastFix", { age })}` : text);

  if (access === "denied" || access === "off") {
    return (
      <Note text={withAge(t(`trip.access.${access}`))} onPress={() => void turnOnLocation()} />
    );
  }
  if (whereabouts === "outside") return <Note icon="earth" text={t("trip.outside")} />;
  if (age) return <Note text={withAge(t("trip.lost"))} />;
  if (!fix) return <Note icon="hourglass-outline" tone="neutral" text={t("trip.searching")} />;
  if (!fix.accuracyM || fix.accuracyM < ROUGH_FIX_M) return null;
  const distance = format.measure("seaDistance", fix.accuracyM / 1000).text;
  return <Note text={t("trip.roughFix", { distance })} />;
}

/** One row for them all, which opens the first: more would hide the sea. */
function AreaNote({ areas, of }: { areas: Notice[]; of: "boat" | "line" }): ReactNode {
  const { t } = useTranslation();
  if (areas.length === 0) return null;
  const [{ title, rough, icon, tone, href }, ...others] = areas;
  const where = t(`trip.area.${of}.${rough ? "near" : "inside"}`);
  const text = `${where}${others.length > 0 ? ` (+${others.length})` : ""}: ${title}`;
  return <Note {...{ text, icon, tone }} onPress={() => openSheet(href)} />;
}

export function PlaceNotes(): ReactNode {
  return <AreaNote of="boat" areas={useAreasAt(useBoatPosition())} />;
}

const Obstacles = memo(function Obstacles({
  from,
  to,
}: {
  from: Position;
  to: Position;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {crossesLand(from, to) && <Note tone="danger" text={t("trip.crossesLand")} />}
      <AreaNote of="line" areas={useAreasCrossed(from, to)} />
    </>
  );
});

const Forecast = memo(RunForecast);

function LineNotes({
  from,
  to,
  cruiseMps,
}: {
  from: Position | Fix;
  to: Position;
  cruiseMps: number;
}): ReactNode {
  const start = useSteadied(from, FORECAST_EVERY_M);
  const speedMps = "speedMps" in start && makesWay(start) ? start.speedMps : cruiseMps;
  return (
    <>
      <Obstacles from={useSteadied(from, OBSTACLES_EVERY_M)} to={to} />
      <Forecast from={start} to={to} speedMps={speedMps} />
    </>
  );
}

/** What lies on the way. Before any fix at sea that is the way from the home port, and says so. */
export function RunNotes({ target }: { target: Position }): ReactNode {
  const { t } = useTranslation();
  const { course, runTime, cruiseMps } = useCourseWords();
  const position = useBoatPosition();
  const whereabouts = useWhereabouts();
  const port = useHomePort();
  if (position && whereabouts !== "outside") {
    return <LineNotes from={position} to={target} cruiseMps={cruiseMps} />;
  }
  if (!port || whereabouts === "sea") return null;
  const fromPort = t("trip.courseFrom.home", { name: port.name, course: course(port, target) });
  const unbrokenTime = runTime(port, target).replaceAll(" ", "\u00a0");
  return (
    <>
      <Text variant="label">{`${fromPort} · ${unbrokenTime}`}</Text>
      <LineNotes from={port} to={target} cruiseMps={cruiseMps} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
