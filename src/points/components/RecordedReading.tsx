import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { GridKey } from "@/downloads/keys";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useReading } from "../hooks/useReading";
import type { SavedPoint } from "../points";

/** The last value seen at a point, shown only while its grid has none there. */
export function RecordedReading({ point, grid }: { point: SavedPoint; grid: GridKey }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { recorded } = useReading(point, grid);
  if (!recorded?.dataDate) return null;
  return (
    <Row
      title={t(`grids.${grid}`)}
      subtitle={t("points.recorded", { date: format.date(recorded.dataDate) })}
      trailing={
        <Text variant="heading">{format.measure(recorded.layerId, recorded.value).text}</Text>
      }
    />
  );
}
