import { useTranslation } from "react-i18next";
import { gridKey } from "@/downloads/keys";
import type { LayerId } from "@/ocean/api/layers";
import type { CalendarDate } from "@/ocean/calendar";
import { isStale } from "@/ocean/freshness";
import type { Grid } from "@/ocean/grid/open";
import { KM_PER_DEGREE } from "@/ocean/measures";
import type { ColourRange } from "@/ocean/picture/scale";
import { useNow } from "@/platform/clock";
import { useFormat } from "@/preferences/format";

type GridWords = {
  name(grid: Grid): string;
  /** The day seen, by default the grid's own, and the true size of a cell. */
  origin(grid: Grid, seen?: CalendarDate | null): string;
  staleness(grid: Grid): string | null;
  range(layerId: LayerId, range: ColourRange): string;
};

export function useGridWords(): GridWords {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  return {
    name: ({ info }) => t(`grids.${gridKey(info.layerId, info.variant)}`),
    origin({ info, geometry }, seen = info.dataDate) {
      const cell = format.measure(
        "span",
        Math.max(geometry.cellWidth, geometry.cellHeight) * KM_PER_DEGREE,
      );
      return seen ? `${format.date(seen)} · ${cell.text}` : cell.text;
    },
    staleness: ({ info }) => (isStale(info, now) ? t("common.stale") : null),
    range: (layerId, { min, max }) =>
      t("layers.range", {
        min: format.measure(layerId, min).number,
        max: format.measure(layerId, max).text,
      }),
  };
}
