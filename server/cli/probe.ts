import { readFileSync } from "node:fs";
import { FORECAST_IDS } from "@/ocean/api/layers";
import { wavesAt, windAt, type Waves, type Wind } from "@/ocean/forecast";
import { openGrid, type Grid } from "@/ocean/grid/reader";
import { LAYERS } from "@/ocean/layers";
import { placeOf, probeGrids, type Probe, type Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { currentDirection } from "@/ocean/sample";
import { openDataFolder } from "@server/dataFolder";
import { listLayers, pathOf } from "@server/grids/catalog";
import { openStored } from "@server/grids/files";
import { currentGrids } from "@server/grids/published";
import { utcMinute } from "./print";

type ProbeFlags = { at: Position[]; time?: number; json?: boolean; data: string };

type Entry = Position & { readings: Reading[]; wind: Wind | null; waves: Waves | null };

export function probe({ time = Date.now(), ...flags }: ProbeFlags): void {
  const data = openDataFolder(flags.data);
  const grids = listLayers(data)
    .flatMap((layer) => layer.grids)
    .map(({ checksum }) => openGrid(readFileSync(pathOf(data, checksum))));
  const [wind, waves] = FORECAST_IDS.map((layerId) =>
    currentGrids(data, { layerId })
      .map((run) => openStored(data, run))
      .at(0),
  );
  const entries = flags.at.map((at): Entry => ({
    ...at,
    readings: probeGrids(grids, at).readings,
    wind: wind ? windAt(wind, at, time) : null,
    waves: waves ? wavesAt(waves, at, time) : null,
  }));

  const describe = (entry: Entry): string => {
    const heading = `${entry.lat.toFixed(4)}, ${entry.lon.toFixed(4)}`;
    const place = placeOf(entry);
    if (place === "outside") return `${heading}\n  Outside coverage area`;
    const rows = entry.readings.map((reading) => readingRow(reading, place));
    if (wind) rows.push(forecastRow(wind, time, entry.wind && describeWind(entry.wind)));
    if (waves) rows.push(forecastRow(waves, time, entry.waves && describeWaves(entry.waves)));
    return [heading, ...rows].join("\n");
  };
  console.log(flags.json ? JSON.stringify(entries) : entries.map(describe).join("\n\n"));
  if ([...grids, wind, waves].some((grid) => grid?.info.simulated)) {
    (flags.json ? console.error : console.log)("Simulated data, not for fishing");
  }
}

function row(label: string, value: string, date: string): string {
  return `  ${label.padEnd(32)}${value.padEnd(21)}  ${date}`.trimEnd();
}

function readingRow(reading: Reading, place: Probe["place"]): string {
  const label = LAYERS[reading.layerId].name + (reading.variant === "high" ? " (high)" : "");
  return row(label, describeValue(reading, place), reading.dataDate ?? "");
}

function describeValue({ layerId, value, u, v }: Reading, place: Probe["place"]): string {
  if (value === null) return place === "land" && !LAYERS[layerId].dated ? "Land" : "No data";
  const { unit, step, log } = LAYERS[layerId];
  const number = log ? value.toPrecision(3) : value.toFixed(Math.round(-Math.log10(step)));
  if (u === null || v === null) return `${number} ${unit}`;
  return `${number} ${unit} toward ${Math.round(currentDirection(u, v)) % 360}°`;
}

function forecastRow({ info }: Grid, time: number, value: string | null): string {
  const { runAt, steps } = info.forecast!;
  const absence = time > steps[steps.length - 1] ? "No forecast yet" : "No data";
  return row(LAYERS[info.layerId].name, value ?? absence, `run of ${utcMinute(runAt)}`);
}

function describeWind({ speed, gust, fromDeg }: Wind): string {
  return `${speed.toFixed(1)} m/s${origin(fromDeg)}${gust ? `, gusts ${gust.toFixed(1)}` : ""}`;
}

function describeWaves({ height, period, fromDeg }: Waves): string {
  return `${height.toFixed(1)} m${origin(fromDeg)}${period ? `, ${period.toFixed(0)} s` : ""}`;
}

function origin(fromDeg: number | null): string {
  return fromDeg === null ? "" : ` from ${Math.round(fromDeg) % 360}°`;
}
