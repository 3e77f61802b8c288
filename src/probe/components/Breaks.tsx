import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectionAt, useSelect } from "@/map/selection";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { useCourse } from "../course";
import type { NearbyBreak } from "../nearbyBreaks";

function useBreakWords(): (found: NearbyBreak) => { name: string; size: string; note: string } {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ variable, line, seen }) => {
    const step =
      variable === "sst"
        ? format.measure("temperatureStep", line.step).text
        : t("probe.timesGreener", { ratio: format.number(10 ** line.step, 1) });
    return {
      name: t(`probe.breakOf.${variable}`),
      size: t("probe.across", { step, width: format.measure("span", line.widthKm).text }),
      note: `${t(`layers.strength${line.strength}`)} · ${format.date(seen)}`,
    };
  };
}

export function SelectedBreak({ found }: { found: NearbyBreak }): ReactNode {
  const { name, size, note } = useBreakWords()(found);
  return (
    <Tiles>
      <Tile testID="break" label={name} value={size} notes={[note]} />
    </Tiles>
  );
}

export function NearestBreaks({
  from,
  breaks,
}: {
  from: Position;
  breaks: NearbyBreak[];
}): ReactNode {
  const { t } = useTranslation();
  const describe = useBreakWords();
  const course = useCourse();
  const select = useSelect();
  if (breaks.length === 0) return null;
  return (
    <Section rows title={t("probe.nearestBreaks")}>
      {breaks.map((found) => {
        const { name, size, note } = describe(found);
        return (
          <Row
            key={found.variable}
            icon={found.variable === "sst" ? "thermometer" : "water"}
            title={name}
            subtitle={[
              t("probe.fromHere", { course: course(from, found.position) }),
              size,
              note,
            ].join("\n")}
            onPress={() => select(selectionAt(found.position, `${found.variable}-break`))}
          />
        );
      })}
    </Section>
  );
}
