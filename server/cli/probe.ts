import { readFileSync } from "node:fs";
import { openGrid, type Grid } from "@/ocean/grid/reader";
import { LAYERS } from "@/ocean/layers";
import { probeGrids, type Probe, type Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { currentDirection } from "@/ocean/sample";
import { openDataFolder } from "@server/dataFolder";
import { listLayers, pathOf } from "@server/grids/catalog";

type ProbeFlags = { at: Position[]; json?: boolean; data: string };

export function probe(flags: ProbeFlags): void {
  const data = openDataFolder(flags.data);
  const grids = listLayers(data)
    .flatMap((layer) => layer.grids)
    .map(({ checksum }) => openGrid(readFileSync(pathOf(data, checksum))));

  if (flags.json) {
    const entries = flags.at.map((at) => ({ ...at, readings: probeGrids(grids, at).readings }));
    console.log(JSON.stringify(entries));
  } else {
    console.log(flags.at.map((at) => describePosition(grids, at)).join("\n\n"));
  }
  if (grids.some(({ info }) => info.simulated)) {
    (flags.json ? console.error : console.log)("Simulated data, not for fishing");
  }
}

function describePosition(grids: Grid[], position: Position): string {
  const heading = `${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}`;
  const { place, readings } = probeGrids(grids, position);
  if (place === "outside") return `${heading}\n  Outside coverage area`;
  const rows = readings.map((reading) => {
    const label = LAYERS[reading.layerId].name + (reading.variant === "high" ? " (high)" : "");
    const value = describeValue(reading, place);
    return `  ${label.padEnd(32)}${value.padEnd(23)}${reading.dataDate ?? ""}`.trimEnd();
  });
  return [heading, ...rows].join("\n");
}

function describeValue({ layerId, value, u, v }: Reading, place: Probe["place"]): string {
  if (value === null) return place === "land" && !LAYERS[layerId].dated ? "Land" : "No data";
  const { unit, step, log } = LAYERS[layerId];
  const number = log ? value.toPrecision(3) : value.toFixed(Math.round(-Math.log10(step)));
  if (u === null || v === null) return `${number} ${unit}`;
  return `${number} ${unit} toward ${Math.round(currentDirection(u, v)) % 360}°`;
}
