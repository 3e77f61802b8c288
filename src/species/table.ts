import type { Species } from "@/ocean/api/content";
import { defineTable } from "@/platform/repository/tables";

export const speciesTable = defineTable<Species>("species");
