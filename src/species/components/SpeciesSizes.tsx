import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Species } from "@/ocean/api/content";
import { useFormat } from "@/preferences/format";
import { Tile, Tiles } from "@/ui/Tile";

const SIZES = ["typicalCm", "maxCm", "minLegalCm"] as const;

export function SpeciesSizes({ fish }: { fish: Species }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Tiles>
      {SIZES.map((size) => {
        const length = fish[size] === null ? null : format.measure("fishLength", fish[size]);
        return (
          <Tile
            key={size}
            testID={size}
            label={t(`species.${size}`)}
            value={length?.number ?? t("common.notRecorded")}
            unit={length?.unit}
            notes={size === "minLegalCm" && !length ? [t("species.limitMayApply")] : []}
          />
        );
      })}
    </Tiles>
  );
}
