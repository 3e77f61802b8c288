import type { TFunction } from "i18next";
import { z } from "zod";
import type { Position } from "@/ocean/region";
import { defineTable, save } from "@/platform/repository/tables";
import { forgetReadings } from "./readings";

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
