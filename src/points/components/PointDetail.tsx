import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useHeldGrids } from "@/downloads/heldGrids";
import { GRID_KEYS } from "@/downloads/keys";
import { useBoatPosition } from "@/map/boat";
import { useSelectionMark } from "@/map/hooks/useSelectionMark";
import { log } from "@/platform/logger";
import { ReadingList } from "@/probe/components/ReadingList";
import { writeDegrees, writeMinutes } from "@/probe/coordinates";
import { useCourse } from "@/probe/course";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { useWriteAttempt } from "@/ui/useWriteAttempt";
import { removePoint, type SavedPoint } from "../points";
import { recordReadings } from "../readings";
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
  const held = useHeldGrids();
  const { attemptDelete, failure } = useWriteAttempt();
  useSelectionMark(point);
  useEffect(() => {
    recordReadings(point, Object.values(held)).catch((error) =>
      log.warn("Recording readings", error),
    );
  }, [point, held]);

  const edit = (): void => router.navigate({ pathname: "/points/edit", params: { id } });
  const remove = async (): Promise<void> => {
    if (await attemptDelete(t("points.deleteTitle", { name }), () => removePoint(id)))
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
        {GRID_KEYS.map((grid) => (
          <RecordedReading key={grid} point={point} grid={grid} />
        ))}
        <Whereabouts point={point} />
      </View>
      {note !== "" && (
        <Section title={t("points.note")}>
          <Text selectable>{note}</Text>
        </Section>
      )}
      <HistoryChart layerId="sst" position={point} />
      <HistoryChart layerId="chl" position={point} />
      <Button kind="secondary" icon="create-outline" label={t("points.rename")} onPress={edit} />
      {failure}
      <Button kind="destructive" icon="trash-outline" label={t("points.delete")} onPress={remove} />
    </Sheet>
  );
}
