import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCourse } from "@/boat/course";
import { useBoatPosition } from "@/boat/position";
import { ReadingList } from "@/layers/components/ReadingList";
import { useShown } from "@/layers/hooks/useShown";
import { useSelectionMark } from "@/map/hooks/useSelectionMark";
import { LAYER_IDS } from "@/ocean/api/layers";
import { BREAK_LAYERS } from "@/ocean/layers";
import { log } from "@/platform/logger";
import { writeDegrees, writeMinutes } from "@/preferences/coordinates";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { useWriteAttempt } from "@/ui/useWriteAttempt";
import { recordReadings, removePoints, type SavedPoint } from "../points";
import { HistoryChart } from "./HistoryChart";
import { RecordedReading } from "./RecordedReading";
import { WithPoint } from "./WithPoint";

export function PointDetail({ id }: { id: string }): ReactNode {
  return <WithPoint id={id}>{(point) => <PointSheet point={point} />}</WithPoint>;
}

function Whereabouts({ point }: { point: SavedPoint }): ReactNode {
  const { t } = useTranslation();
  const boat = useBoatPosition();
  const course = useCourse();
  const fromBoat = boat && t("probe.fromBoat", { course: course(boat, point) });
  return <Row icon="navigate" title={writeMinutes(point, t)} subtitle={fromBoat} />;
}

function PointSheet({ point }: { point: SavedPoint }): ReactNode {
  const { t } = useTranslation();
  const { id, name, note } = point;
  const { waters } = useShown();
  const { attemptDelete, failure } = useWriteAttempt();
  useSelectionMark(point);
  useEffect(() => {
    recordReadings([point], Object.values(waters)).catch((error) =>
      log.warn("Recording readings", error),
    );
  }, [point, waters]);

  const edit = (): void => router.push({ pathname: "/points/edit", params: { id } });
  const remove = async (): Promise<void> => {
    if (
      await attemptDelete(
        t("points.deleteTitle", { name }),
        async () => void (await removePoints([point])),
      )
    )
      router.back();
  };
  return (
    <Sheet
      size="half"
      title={name}
      subtitle={writeDegrees(point)}
      action={
        <IconButton icon="create-outline" colour="accent" label={t("points.edit")} onPress={edit} />
      }
    >
      <ReadingList position={point} />
      <View>
        {LAYER_IDS.map((layerId) => (
          <RecordedReading key={layerId} point={point} layerId={layerId} />
        ))}
        <Whereabouts point={point} />
      </View>
      {note !== "" && (
        <Section title={t("points.note")}>
          <Text selectable>{note}</Text>
        </Section>
      )}
      {BREAK_LAYERS.map((layerId) => (
        <HistoryChart key={layerId} layerId={layerId} position={point} />
      ))}
      <Button kind="secondary" icon="create-outline" label={t("points.rename")} onPress={edit} />
      {failure}
      <Button kind="destructive" icon="trash-outline" label={t("points.delete")} onPress={remove} />
    </Sheet>
  );
}
