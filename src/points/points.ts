import type { TFunction } from "i18next";
import { z } from "zod";
import { getOpenGrids } from "@/downloads/openGrids";
import { SEA_LAYER_IDS, type LayerId } from "@/ocean/api/layers";
import type { Position } from "@/ocean/region";
import type { Sample } from "@/ocean/sample";
import { runInSlices } from "@/ocean/work";
import { log } from "@/platform/logger";
import { defineTable, save } from "@/platform/repository/tables";
import { foldName } from "@/preferences/names";
import { onNewWater } from "@/water/arrivals";
import { waterOf, type Water } from "@/water/water";
import { isRecorded, readingRows, readingsOf, readingTable } from "./readings";
import { SYMBOL_IDS, type SymbolId } from "./symbols";

export const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 500;
/** Older Garmins keep only this much of a name. */
const PLOTTER_NAME_LENGTH = 10;

type Details = { name: string; note: string; symbol?: SymbolId };

/** What one variable read at the moment of a mark. */
export type MarkedValue = Sample & { layerId: LayerId; simulated: boolean };

export type PointDraft = Position & Details & { id: string; water?: MarkedValue[] };

export type SavedPoint = PointDraft & { createdAt: string; updatedAt: string };

export const pointTable = defineTable<SavedPoint>("points");

/** An imported note is kept whole, so `note` may stay as long as it was. */
export function pointRules(t: TFunction, { note }: Details): z.ZodType<Details, Details> {
  const upTo = (max: number): z.ZodString =>
    z
      .string()
      .trim()
      .normalize()
      .superRefine((text, context) => {
        const { length } = [...text];
        if (length > max) context.addIssue(t("points.tooLong", { max, length }));
      });
  return z.object({
    name: upTo(MAX_NAME_LENGTH).min(1, t("points.nameMissing")),
    note: upTo(Math.max(MAX_NOTE_LENGTH, [...note].length)),
    symbol: z.enum(SYMBOL_IDS).optional(),
  });
}

export function savePoint(point: PointDraft | SavedPoint): Promise<void> {
  const now = new Date().toISOString();
  return save(pointTable.put([{ createdAt: now, ...point, updatedAt: now }]));
}

/** Resolves with a function that puts the points and their readings back. */
export async function removePoints(points: SavedPoint[]): Promise<() => Promise<void>> {
  const ids = points.map(({ id }) => id);
  const readings = await readingsOf(ids);
  await save(pointTable.remove(ids), readingTable.remove(readings.map(({ id }) => id)));
  return () => save(pointTable.put(points), readingTable.put(readings));
}

/** What is left of a name after a stay in an old plotter. */
export function plotterName(name: string): string {
  return foldName(name.slice(0, PLOTTER_NAME_LENGTH).trim());
}

/** "Mark 7", "Mark 8" and so on, after the highest in use. No plotter cuts two to the same name. */
export function* automaticNames(word: string, points: Details[]): Generator<string, never> {
  const alike = points.map(({ name }) => name).filter((name) => name.startsWith(`${word} `));
  const taken = new Set(alike.map(plotterName));
  const numbers = 10 ** (PLOTTER_NAME_LENGTH - word.length - 1);
  let number = alike.reduce(
    (last, name) => Math.max(last, parseInt(name.slice(word.length)) || 0),
    0,
  );
  for (;;) {
    const name = `${word} ${(number = (number + 1) % numbers)}`;
    if (!taken.has(plotterName(name)) || taken.size >= numbers) yield name;
  }
}

/** Keeps the values at these points, unless a point is deleted while they are being read. */
export async function recordReadings(points: SavedPoint[], waters: Water[]): Promise<void> {
  const found = await runInSlices(readingRows(points, waters));
  if (found.length === 0) return;
  const left = points.length === 1 ? [await pointTable.get(points[0].id)] : await pointTable.all();
  const ids = new Set(left.map((point) => point?.id));
  await save(readingTable.put(found.flatMap(({ pointId, row }) => (ids.has(pointId) ? row : []))));
}

const warn = (error: unknown): void => log.warn("Recording readings", error);

/** For points that are new since the water last changed. The day that the map shows has no part. */
export function recordLatestReadings(points: SavedPoint[]): void {
  const waters = SEA_LAYER_IDS.map((layerId) => waterOf(getOpenGrids(), layerId));
  recordReadings(points, waters.filter(isRecorded)).catch(warn);
}

/** From now on, records each new day at every point, so that a clear day outlasts a week of cloud. */
export function recordNewReadings(): () => void {
  return onNewWater((water) => {
    if (!isRecorded(water)) return;
    pointTable
      .all()
      .then((points) => recordReadings(points, [water]))
      .catch(warn);
  });
}
