import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { gridKey } from "@/downloads/keys";
import type { LayerId } from "@/ocean/api/layers";
import { useFormat } from "@/preferences/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { SavedPoint } from "../points";
import { useReading } from "../hooks/useReading";

/** The last value seen at a point, shown only while the water has none there. */
export function RecordedReading({
  point,
  layerId,
}: {
  point: SavedPoint;
  layerId: LayerId;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { earlier: recorded } = useReading(point, layerId);
  if (!recorded?.dataDate) return null;
  return (
    <Row
      title={t(`grids.${gridKey(layerId, recorded.variant)}`)}
      subtitle={t("points.recorded", { date: format.date(recorded.dataDate) })}
      trailing={
        <Text variant="heading">{format.measure(recorded.layerId, recorded.value).text}</Text>
      }
    />
  );
}
