import type { TFunction } from "i18next";
import { z } from "zod";
import type { Position } from "@/ocean/region";
import { runInSlices } from "@/ocean/work";
import { log } from "@/platform/logger";
import { defineTable, save } from "@/platform/repository/tables";
import { onNewWater } from "@/water/arrivals";
import type { Water } from "@/water/water";
import { forgetReadings, readingRows, readingTable } from "./readings";

const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 500;

type Words = { name: string; note: string };

export type PointDraft = Position & Words & { id: string };

export type SavedPoint = PointDraft & { createdAt: string; updatedAt: string };

export const pointTable = defineTable<SavedPoint>("points");

export function pointRules(t: TFunction): z.ZodType<Words, Words> {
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
    note: upTo(MAX_NOTE_LENGTH),
  });
}

export function savePoint(point: PointDraft | SavedPoint): Promise<void> {
  const now = new Date().toISOString();
  return save(pointTable.put([{ createdAt: now, ...point, updatedAt: now }]));
}

export function removePoint(id: string): Promise<void> {
  return save(pointTable.remove([id]), forgetReadings(id));
}

/** Keeps the values at these points, unless a point is deleted while they are being read. */
export async function recordReadings(points: SavedPoint[], waters: Water[]): Promise<void> {
  const found = await runInSlices(readingRows(points, waters));
  if (found.length === 0) return;
  const left = points.length === 1 ? [await pointTable.get(points[0].id)] : await pointTable.all();
  const ids = new Set(left.map((point) => point?.id));
  await save(readingTable.put(found.flatMap(({ pointId, row }) => (ids.has(pointId) ? row : []))));
}

/** From now on, records each new day at every point, so that a clear day outlasts a week of cloud. */
export function recordNewReadings(): () => void {
  return onNewWater((water) => {
    pointTable
      .all()
      .then((points) => recordReadings(points, [water]))
      .catch((error) => log.warn("Recording readings", error));
  });
}
