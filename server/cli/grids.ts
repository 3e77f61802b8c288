import { LAYER_IDS, VARIANTS, type LayerId, type Variant } from "@/ocean/api/layers";
import { isStale, type CalendarDate } from "@/ocean/calendar";
import { isForecast, LAYERS } from "@/ocean/layers";
import { openDataFolder, type DataFolder } from "@server/dataFolder";
import { dayName, recordedDays, withdrawnDays, type SeriesDay } from "@server/grids/days";
import { damagedGrids } from "@server/grids/mend";
import { withdrawDay } from "@server/grids/publish";
import { currentGrids, type BuiltGrid } from "@server/grids/published";
import { coverOf } from "@server/grids/seaShare";
import { aligned, kilobytes, percent, utcMinute } from "./print";

const HEADINGS = ["Layer", "Variant", "Date", "Cell", "Sea covered", "Size", "Notes", "Source"];

export function grids(flags: { data: string }): void {
  const data = openDataFolder(flags.data);
  const rows = LAYER_IDS.flatMap((layerId) =>
    VARIANTS.flatMap((variant) => currentGrids(data, { layerId, variant })),
  ).map((grid) => toCells(data, grid));
  console.log(
    rows.length > 0
      ? aligned([HEADINGS, ...rows])
      : "Nothing is published but the built-in relief.",
  );
  printDays("Withdrawn", withdrawnDays(data));
  printDays("Damaged or lost", damagedGrids(data));
}

function toCells(data: DataFolder, grid: BuiltGrid): string[] {
  const notes = [
    grid.forecast && `run of ${utcMinute(grid.forecast.runAt)}`,
    grid.simulated && "simulated",
    grid.estimated && "estimated",
    grid.checksum === currentGrids(data, grid)[0].checksum && isStale(grid, Date.now()) && "stale",
  ];
  return [
    grid.layerId,
    grid.variant,
    grid.dataDate ?? "-",
    `${Number(grid.resolutionDeg.toPrecision(3))}°`,
    percent(coverOf(data, grid)),
    kilobytes(grid.bytes),
    notes.filter(Boolean).join(", ") || "-",
    grid.source,
  ];
}

function printDays(heading: string, days: SeriesDay[]): void {
  if (days.length > 0) console.log(`\n${heading}: ${days.map(dayName).join(", ")}`);
}

type WithdrawFlags = { layer: LayerId; variant?: Variant; date?: CalendarDate; data: string };

export function withdraw({ layer: layerId, variant, date, ...flags }: WithdrawFlags): void {
  if (!date && LAYERS[layerId].dated && !isForecast(layerId)) {
    throw new Error("name the day with --date YYYY-MM-DD");
  }
  const data = openDataFolder(flags.data);
  const days = (variant ? [variant] : VARIANTS)
    .flatMap((each) => recordedDays(data, { layerId, variant: each }))
    .filter(({ dataDate }) => !date || dataDate === date);
  const name = [layerId, variant, date].filter(Boolean).join(" ");
  if (days.length === 0) throw new Error(`there is no ${name}: \`grids\` lists what is published`);
  if (days.length > 1) throw new Error(`${name} has two variants: choose one with --variant`);
  withdrawDay(data, days[0]);
  console.log(`withdrew ${dayName(days[0])}; ingest it again to bring it back`);
}
