import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCourse } from "@/boat/course";
import { useBoatPosition } from "@/boat/position";
import { ReadingList } from "@/layers/components/ReadingList";
import { useSelectionMark } from "@/map/hooks/useSelectionMark";
import type { Selection } from "@/map/selection";
import { contains, REGION, type Position } from "@/ocean/region";
import { writeDegrees, writeMinutes } from "@/preferences/coordinates";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/sheet/Sheet";
import { useNearbyBreaks } from "../nearbyBreaks";
import { NearestBreaks, SelectedBreak } from "./Breaks";

type Props = { position: Position; kind: Selection["kind"]; onSave: () => void };

export function ProbeSheet({ position, kind, onSave }: Props): ReactNode {
  const { t } = useTranslation();
  const boat = useBoatPosition();
  const course = useCourse();
  const breaks = useNearbyBreaks(position);
  const selected = breaks.find(({ variable }) => kind === `${variable}-break`)?.found;
  useSelectionMark(position, selected?.line.points);

  const header = {
    size: "half",
    title: writeMinutes(position, t),
    subtitle: boat
      ? t("probe.fromBoat", { course: course(boat, position) })
      : writeDegrees(position),
  } as const;

  if (!contains(REGION, position)) {
    return (
      <Sheet {...header}>
        <EmptyState icon="globe-outline" title={t("probe.outside")} text={t("probe.outsideHint")} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...header}
      action={
        <IconButton icon="bookmark" colour="accent" label={t("probe.save")} onPress={onSave} />
      }
    >
      <View style={{ gap: 8 }}>
        {selected && <SelectedBreak found={selected} />}
        <ReadingList position={position} />
      </View>
      <NearestBreaks
        from={position}
        breaks={breaks.filter(({ variable }) => variable !== selected?.variable)}
      />
      <Button icon="bookmark" label={t("probe.saveThis")} onPress={onSave} />
      <Row
        icon="stats-chart"
        title={t("layers.area")}
        subtitle={t("layers.areaHint")}
        onPress={() => router.push("/area")}
      />
    </Sheet>
  );
}
