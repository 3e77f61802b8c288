import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCourseWords } from "@/boat/course";
import { hueOf, LAYERS } from "@/ocean/layers";
import { currentDirection } from "@/ocean/sample";
import { useFormat, WITH_YEAR } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { compassWord } from "@/weather/words";
import type { MarkedValue, SavedPoint } from "../points";

/** When a mark was made, and what the water read then. Nothing for any other point. */
export function MarkedWater({ point }: { point: SavedPoint }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { bearing } = useCourseWords();
  const { water, createdAt } = point;
  if (!water) return null;

  function notesOn({ layerId, value, u, v, dataDate }: MarkedValue): string[] {
    const hue = hueOf(layerId, value);
    const toward = u === null || v === null ? null : currentDirection(u, v);
    const notes = LAYERS[layerId].forecast
      ? [
          toward !== null && t("today.from", { compass: compassWord(toward + 180, t) }),
          t("points.forecast"),
        ]
      : [
          hue && t(`probe.water.${hue}`),
          toward !== null && t("probe.toward", { bearing: bearing(toward, point).text }),
          dataDate && format.date(dataDate),
        ];
    return notes.filter((note) => typeof note === "string");
  }

  return (
    <Section title={t("points.markedAt", { time: format.instant(createdAt, WITH_YEAR) })}>
      {water.some(({ simulated }) => simulated) && (
        <Badge tone="warning" label={t("common.simulated")} />
      )}
      <Tiles>
        {water.map((marked) => {
          const { number, unit } = format.measure(marked.layerId, marked.value);
          return (
            <Tile
              key={marked.layerId}
              testID={`marked-${marked.layerId}`}
              label={t(`grids.${marked.layerId}`)}
              value={number}
              unit={unit}
              notes={notesOn(marked)}
            />
          );
        })}
      </Tiles>
    </Section>
  );
}
