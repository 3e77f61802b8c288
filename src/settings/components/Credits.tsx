import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { keyOfGrid } from "@/downloads/keys";
import { useShown } from "@/layers/hooks/useShown";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const CREDITS = [
  ["relief", "NOAA ETOPO1 (Amante & Eakins 2009)"],
  ["coast", "GSHHG 2.3.7 (Wessel & Smith), LGPL-3+"],
  ["borders", "Natural Earth"],
  ["towns", "GeoNames, CC BY 4.0; © OpenStreetMap contributors, ODbL"],
  ["tides", "NOAA CO-OPS; TICON-4 (Hart-Davis, Dettmering & Seitz 2025), CC BY 4.0; Neaps"],
  ["species", "FishBase (Froese & Pauly) and SeaLifeBase, CC BY-NC 3.0; FAO"],
  ["parks", "SINAC (2021)"],
  ["climate", "NOAA (Levitus)"],
  ["map", "MapLibre; © Mapbox, © OpenStreetMap"],
  ["type", "Inter, SIL OFL 1.1; Ionicons, MIT"],
] as const;

export function Credits(): ReactNode {
  const { t } = useTranslation();
  const grids = Object.values(useShown().waters).flatMap((water) => [
    ...water.grids,
    ...water.leftOut,
  ]);
  return (
    <>
      <Section rows title={t("settings.heldTitle")}>
        {grids.map((grid) => (
          <Row
            key={grid.id}
            title={t(`grids.${keyOfGrid(grid)}`)}
            subtitle={grid.info.simulated ? t("common.simulated") : grid.info.source}
          />
        ))}
      </Section>
      <Section rows title={t("settings.creditsTitle")}>
        {CREDITS.map(([what, credit]) => (
          <Row key={what} title={t(`settings.credits.${what}`)} subtitle={credit} />
        ))}
      </Section>
    </>
  );
}
