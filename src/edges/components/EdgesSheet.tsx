import { router } from "expo-router";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { turnOnLocation } from "@/boat/ask";
import { SteerButton } from "@/boat/components/SteerButton";
import { useCourse } from "@/boat/course";
import { useHomePort } from "@/boat/homePort";
import { useOrigin, type Origin } from "@/boat/origin";
import { useSteadied } from "@/boat/position";
import { setFollowing } from "@/boat/steering";
import { useOpenGrids } from "@/downloads/openGrids";
import { showAlone } from "@/layers/choices";
import { showMoment } from "@/layers/moment";
import { PRESENT } from "@/layers/timeline";
import { showSelection } from "@/map/hooks/useSelectionMark";
import { revealBounds } from "@/map/reveal";
import { seaAround } from "@/ocean/land";
import { LAYERS } from "@/ocean/layers";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import type { Position } from "@/ocean/region";
import { useWork } from "@/platform/useWork";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Segmented } from "@/ui/Segmented";
import { resizeSheet, useSheetLayout } from "@/ui/sheet/layout";
import { Sheet } from "@/ui/sheet/Sheet";
import { Text } from "@/ui/Text";
import { findBestEdges, type BestEdges } from "../bestEdges";
import { BlueWaterRow, EdgeRow, type Choice, type Choosing } from "./EdgeRows";

const REACHES_NMI = [10, 25, 60, 120, 250];
const USUAL_REACH_NMI = 60;
/** The list holds still until the boat has gone this far. Its courses are always live. */
const SEARCH_AGAIN_M = 2000;
const MARGIN_DEG = 0.08;

function useBestEdges(origin: Position, reachNmi: number): BestEdges | null {
  const anchor = useSteadied(origin, SEARCH_AGAIN_M);
  const open = useOpenGrids();
  return useWork(
    useCallback(() => findBestEdges(open, anchor, reachNmi), [open, anchor, reachNmi]),
  );
}

function show({ target, variable }: Choice, from: Position): void {
  showAlone(variable);
  showMoment(PRESENT);
  resizeSheet("half");
  revealBounds({
    west: Math.min(from.lon, target.lon - MARGIN_DEG),
    south: Math.min(from.lat, target.lat - MARGIN_DEG),
    east: Math.max(from.lon, target.lon + MARGIN_DEG),
    north: Math.max(from.lat, target.lat + MARGIN_DEG),
  });
}

type ListProps = Omit<Choosing, "from"> & { origin: Origin; reachNmi: number; reach: string };

function EdgeList({ origin, reachNmi, reach, ...rest }: ListProps): ReactNode {
  const { t } = useTranslation();
  const course = useCourse();
  const found = useBestEdges(origin, reachNmi);
  const hidesMap = useSheetLayout().size === "full";
  if (!found) return <Pending />;

  const { openSea, edges, blueWater, grids } = found;
  const download = { label: t("downloads.title"), onPress: () => router.push("/downloads") };
  if (grids.length === 0) return <Notice text={t("edges.noWater")} action={download} />;
  const choosing = { ...rest, from: { ...origin, ...openSea } };
  const hasHigh = grids.some(({ variant }) => variant === "high");
  const hasColour = grids.some(({ layerId }) => LAYERS[layerId].hues);
  return (
    <>
      {hidesMap && grids.some(({ simulated }) => simulated) && (
        <Badge tone="warning" label={t("common.simulated")} />
      )}
      {openSea && (
        <Text variant="detail">{t("edges.fromOpenSea", { course: course(origin, openSea) })}</Text>
      )}
      {edges.length === 0 && (
        <Notice
          text={t("edges.none", { reach }) + (hasHigh ? "" : ` ${t("edges.tryHd")}`)}
          action={hasHigh ? undefined : download}
        />
      )}
      <View role="radiogroup" aria-label={t("edges.title")}>
        <Section rows>
          {edges.map((edge, index) => (
            <EdgeRow key={index} edge={edge} rank={index + 1} {...choosing} />
          ))}
          {blueWater ? (
            <BlueWaterRow blue={blueWater} {...choosing} />
          ) : (
            <Row
              title={t("edges.blue")}
              subtitle={hasColour ? t("edges.noBlue", { reach }) : t("edges.noColour")}
            />
          )}
        </Section>
      </View>
      {edges.length > 0 && <Text variant="detail">{t("edges.ranking")}</Text>}
    </>
  );
}

export function EdgesSheet(): ReactNode {
  const { t } = useTranslation();
  const origin = useOrigin();
  const port = useHomePort();
  const [pickedNmi, setPickedNmi] = useState<number>();
  const [chosen, setChosen] = useState<Choice | null>(null);
  const reachNmi = pickedNmi ?? port?.reachNmi ?? USUAL_REACH_NMI;
  const reach = `${reachNmi} ${t("common.nauticalMiles")}`;

  // On a coast that faces south, the sheet would cover all of the sea that it speaks of.
  useEffect(() => {
    if (origin?.kind === "home") revealBounds(seaAround(origin, reachNmi * KM_PER_NAUTICAL_MILE));
  }, [origin, reachNmi]);

  useEffect(() => {
    if (chosen) return showSelection(chosen.target, chosen.paths);
  }, [chosen]);

  const guide = { label: t("edges.guide.title"), onPress: () => router.push("/guide") };
  return (
    <Sheet
      size="half"
      title={t("edges.title")}
      subtitle={origin ? t(`edges.within.${origin.kind}`, { reach, name: port?.name }) : undefined}
      action={<IconButton icon="help-circle-outline" {...guide} />}
      footer={chosen && <SteerButton target={chosen.target} label={t("edges.steer")} />}
    >
      {origin ? (
        <>
          <EdgeList
            {...{ origin, reachNmi, reach, chosen }}
            onChoose={(choice) => {
              setChosen(choice);
              show(choice, origin);
            }}
          />
          <Section title={t("edges.lookWithin")}>
            <Segmented
              label={t("edges.lookWithin")}
              options={REACHES_NMI.map((value) => ({ value, label: String(value) }))}
              value={reachNmi}
              onChange={setPickedNmi}
            />
          </Section>
        </>
      ) : (
        <>
          <Text>{t("edges.noOrigin")}</Text>
          <Button label={t("edges.choosePort")} onPress={() => router.push("/home")} />
          <Button
            kind="secondary"
            label={t("edges.useLocation")}
            onPress={() => void turnOnLocation().then(setFollowing)}
          />
        </>
      )}
      <Button kind="secondary" icon="help-circle-outline" {...guide} />
    </Sheet>
  );
}
