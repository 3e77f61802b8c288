import { useTranslation } from "react-i18next";
import { useHomePort } from "@/boat/homePort";
import { keyOfGrid } from "@/downloads/keys";
import type { LayerId } from "@/ocean/api/layers";
import { isStale, type CalendarDate } from "@/ocean/calendar";
import type { Grid } from "@/ocean/grid/reader";
import type { BreakLine } from "@/ocean/grid/types";
import { LAYERS } from "@/ocean/layers";
import type { ColourRange } from "@/ocean/picture/scale";
import { useNow } from "@/platform/clock";
import { joinFacts, useFormat } from "@/preferences/format";
import { clockTimeIn, COSTA_RICA, dateIn, zoneName } from "@/preferences/zones";
import type { DayShare } from "@/water/summary";
import { cellKm } from "@/water/water";

type GridWords = {
  name(grid: Grid): string;
  /** The day seen or estimated for: by default, the grid's own. */
  day(grid: Grid, seen?: CalendarDate | null): string | null;
  /** A forecast's hour at the home port, with the zone if it is not the phone's. */
  hour(time: number): string;
  /** That day, and the true size of a cell. */
  origin(grid: Grid, seen?: CalendarDate | null): string;
  /** The span of the days that answer for a noticeable share of some water. */
  days(days: DayShare[]): string | null;
  cell(grid: Grid): string;
  /** "0.7 °C across 2 km". */
  breakSize(layerId: LayerId, line: Pick<BreakLine, "step" | "widthKm">): string;
  staleness(grid: Grid): string | null;
  range(layerId: LayerId, range: ColourRange): string;
};

export const NOTICEABLE_SHARE = 0.01;

export function useGridWords(): GridWords {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zone = useHomePort() ?? COSTA_RICA;
  const cell = (grid: Grid): string => format.measure("span", cellKm(grid)).text;
  const dated = (date: string, estimated?: boolean): string =>
    estimated ? t("layers.estimatedFor", { date }) : date;
  const day: GridWords["day"] = ({ info }, seen = info.dataDate) =>
    seen && dated(format.date(seen), info.estimated);
  return {
    cell,
    day,
    hour(time) {
      const date = format.date(dateIn(zone, time), { weekday: "short" });
      const elsewhere = zone.utcOffsetMinutes !== -new Date(time).getTimezoneOffset();
      return [date, clockTimeIn(zone, time, format), elsewhere && zoneName(zone)]
        .filter(Boolean)
        .join(" ");
    },
    name: (grid) => t(`grids.${keyOfGrid(grid)}`),
    origin: (grid, seen) => joinFacts([day(grid, seen), cell(grid)]),
    days(days) {
      const noticeable = days.filter(({ share }) => share >= NOTICEABLE_SHARE);
      const dates = noticeable.flatMap(({ date }) => date ?? []).sort();
      if (dates.length === 0) return null;
      const ends = [...new Set([dates[0], dates[dates.length - 1]])];
      return dated(
        ends.map((date) => format.date(date)).join(" – "),
        noticeable.every(({ grid }) => grid.info.estimated),
      );
    },
    breakSize: (layerId, { step, widthKm }) =>
      t("probe.across", {
        step: LAYERS[layerId].log
          ? t("probe.timesGreener", { ratio: format.number(10 ** step, 1) })
          : format.measure("temperatureStep", step).text,
        width: format.measure("span", widthKm).text,
      }),
    staleness: ({ info }) => (isStale(info, now) ? t("common.stale") : null),
    range: (layerId, { min, max }) =>
      t("layers.range", {
        min: format.measure(layerId, min).number,
        max: format.measure(layerId, max).text,
      }),
  };
}
