import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CloudControls } from "@/layers/components/CloudControls";
import { ColourRangeControl } from "@/layers/components/ColourRangeControl";
import { useDrawnScales } from "@/layers/drawn";
import { useBoundsInSight } from "@/map/layout";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/sheet/Sheet";

export default function ColoursRoute(): ReactNode {
  const { t } = useTranslation();
  const scales = useDrawnScales();
  const bounds = useBoundsInSight();
  return (
    <Sheet title={t("layers.colours")} size="half">
      {scales.length === 0 && <EmptyState icon="layers-outline" text={t("layers.nothingDrawn")} />}
      {scales.map(({ water: { layerId }, range }) => (
        <ColourRangeControl key={layerId} layerId={layerId} drawn={range} />
      ))}
      <CloudControls bounds={bounds} />
    </Sheet>
  );
}
