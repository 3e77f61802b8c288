import type { Regulation } from "@/ocean/api/content";
import { defineTable } from "@/platform/repository/tables";

export const regulationsTable = defineTable<Regulation>("regulations");
