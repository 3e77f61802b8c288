import { CONTENT_TABLES } from "@server/content/tables";
import { FEED_TABLES } from "@server/feeds/tables";
import { GRID_TABLES } from "@server/grids/tables";

/** Entry n takes a database from version n to n + 1. A released entry never changes. */
export const MIGRATIONS: string[] = [GRID_TABLES + CONTENT_TABLES + FEED_TABLES];
