import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCourseWords } from "@/boat/course";
import { useCourseFromOrigin, useOrigin } from "@/boat/origin";
import { WhatApplies } from "@/content/components/WhatApplies";
import { FirstReadings, OtherReadings, ReadingDetails } from "@/layers/components/ReadingList";
import { useSelectionMark } from "@/map/hooks/useSelectionMark";
import type { Selection } from "@/map/selection";
import { placeOf } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { writeMinutes } from "@/preferences/coordinates";
import { ButtonRow } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/sheet/Sheet";
import { ExpandButton } from "@/ui/sheet/TitleBar";
import { ForecastTable } from "@/weather/components/ForecastTable";
import { RunForecast } from "@/weather/components/RunForecast";
import { useNearbyBreaks } from "../nearbyBreaks";
import { NearestBreaks, SelectedBreak } from "./Breaks";

type Props = { position: Position; kind: Selection["kind"]; actions: ReactNode };

export function ProbeSheet({ position, kind, actions }: Props): ReactNode {
  const { t } = useTranslation();
  const origin = useOrigin();
  const course = useCourseFromOrigin()(position);
  const { cruiseMps } = useCourseWords();
  const breaks = useNearbyBreaks(position);
  const selected = breaks.find(({ variable }) => kind === `${variable}-break`)?.found;
  useSelectionMark(position, selected?.line.points);

  const place = placeOf(position);
  const header = {
    size: "low",
    title: writeMinutes(position, t),
    subtitle: course ?? undefined,
  } as const;
  if (place === "outside") {
    return (
      <Sheet {...header}>
        <Row
          icon="globe-outline"
          tone="neutral"
          title={t("probe.outside")}
          subtitle={t("probe.outsideHint")}
        />
      </Sheet>
    );
  }
  const lead = (
    <>
      <WhatApplies position={position} />
      {selected && <SelectedBreak found={selected} />}
      <FirstReadings position={position} />
      <ButtonRow>{actions}</ButtonRow>
    </>
  );
  return (
    <Sheet {...header} action={<ExpandButton />} lead={lead}>
      <OtherReadings position={position} />
      <NearestBreaks
        from={position}
        breaks={breaks.filter(({ variable }) => variable !== selected?.variable)}
      />
      <ForecastTable position={position} />
      {origin && place === "sea" && (
        <RunForecast from={origin} to={position} speedMps={cruiseMps} />
      )}
      <ReadingDetails position={position} />
      <Row
        icon="stats-chart"
        title={t("layers.area")}
        subtitle={t("layers.areaHint")}
        onPress={() => router.push("/area")}
      />
    </Sheet>
  );
}
