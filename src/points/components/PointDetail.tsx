import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SteerButton } from "@/boat/components/SteerButton";
import { useCourse } from "@/boat/course";
import { useCourseFromOrigin, useOrigin } from "@/boat/origin";
import { WhatApplies } from "@/content/components/WhatApplies";
import { gridKey } from "@/downloads/keys";
import { FirstReadings, OtherReadings, ReadingDetails } from "@/layers/components/ReadingList";
import { useSelectionMark } from "@/map/hooks/useSelectionMark";
import { SEA_LAYER_IDS } from "@/ocean/api/layers";
import { BREAK_LAYERS } from "@/ocean/layers";
import { writeDegrees, writeMinutes } from "@/preferences/coordinates";
import { useFormat } from "@/preferences/format";
import { Button, ButtonRow } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/sheet/Sheet";
import { ExpandButton } from "@/ui/sheet/TitleBar";
import { Text } from "@/ui/Text";
import { useWriteAttempt } from "@/ui/useWriteAttempt";
import { ForecastTable } from "@/weather/components/ForecastTable";
import { recordLatestReadings, type SavedPoint } from "../points";
import type { KnownReading } from "../readings";
import { symbolOf } from "../symbols";
import { deleteWithUndo } from "../undo";
import { HistoryChart } from "./HistoryChart";
import { MarkedWater } from "./MarkedWater";
import { PointReading } from "./PointReading";
import { ShareButton } from "./ShareButton";
import { SymbolDisc } from "./Symbols";
import { WithPoint } from "./WithPoint";

export function PointDetail({ id }: { id: string }): ReactNode {
  return <WithPoint id={id}>{(point) => <PointSheet point={point} />}</WithPoint>;
}

/** The last value seen at a point, shown only while the water has none there. */
function RecordedReading({ layerId, variant, dataDate, value }: KnownReading): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!dataDate) return null;
  return (
    <Row
      title={t(`grids.${gridKey(layerId, variant)}`)}
      subtitle={t("points.recorded", { date: format.date(dataDate) })}
      trailing={<Text variant="heading">{format.measure(layerId, value).text}</Text>}
    />
  );
}

function PointSheet({ point }: { point: SavedPoint }): ReactNode {
  const { t } = useTranslation();
  const { id, name, note } = point;
  const [origin, course, courseTo] = [useOrigin(), useCourse(), useCourseFromOrigin()];
  // "From you" goes unsaid: beside Back it would wrap.
  const way = origin?.kind === "boat" ? course(origin, point) : courseTo(point);
  const { attemptDelete, failure } = useWriteAttempt();
  useSelectionMark(point);
  useEffect(() => recordLatestReadings([point]), [point]);

  const edit = (): void => router.navigate({ pathname: "/points/edit", params: { id } });
  async function remove(): Promise<void> {
    const question = t("points.deleteTitle", { name });
    if (await attemptDelete(question, () => deleteWithUndo([point]))) router.back();
  }
  const lead = (
    <>
      <WhatApplies position={point} />
      <FirstReadings position={point} />
      <ButtonRow>
        <SteerButton target={{ lat: point.lat, lon: point.lon, name }} />
        <Button
          kind="secondary"
          icon="create-outline"
          label={t("points.editWord")}
          aria-label={t("points.edit")}
          onPress={edit}
        />
        <ShareButton position={point} name={name} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet
      size="low"
      title={name}
      subtitle={way ?? writeMinutes(point, t)}
      action={<ExpandButton />}
      lead={lead}
    >
      <View style={{ gap: 8 }}>
        {note !== "" && <Text selectable>{note}</Text>}
        <OtherReadings position={point} />
        {SEA_LAYER_IDS.map((layerId) => (
          <PointReading key={layerId} point={point} layerId={layerId}>
            {({ earlier }) => earlier && <RecordedReading {...earlier} />}
          </PointReading>
        ))}
        <Row
          leading={<SymbolDisc symbol={symbolOf(point)} />}
          title={writeMinutes(point, t)}
          subtitle={writeDegrees(point)}
        />
      </View>
      <MarkedWater point={point} />
      {BREAK_LAYERS.map((layerId) => (
        <HistoryChart key={layerId} layerId={layerId} position={point} />
      ))}
      <ForecastTable position={point} />
      <ReadingDetails position={point} />
      {failure}
      <Button kind="destructive" icon="trash-outline" label={t("points.delete")} onPress={remove} />
    </Sheet>
  );
}
