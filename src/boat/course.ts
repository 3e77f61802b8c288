import { getDistance, getRhumbLineBearing } from "geolib";
import { useTranslation } from "react-i18next";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";

/** Three digits, as a bearing is spoken. */
export function writeBearing(degrees: number): string {
  return `${String(Math.round(degrees) % 360).padStart(3, "0")}°`;
}

/** Nautical miles, and the one true heading that gets there. */
export function useCourse(): (from: Position, to: Position) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (from, to) =>
    t("probe.course", {
      distance: format.measure("seaDistance", getDistance(from, to) / 1000).text,
      bearing: writeBearing(getRhumbLineBearing(from, to)),
    });
}
