import { z } from "zod";
import { currentGrids } from "@server/grids/published";
import type { Routes } from "@server/http/routes";
import { feedHealthSchema, readFeedHealth } from "./status";

const healthSchema = z.object({
  ok: z.boolean(),
  simulated: z.boolean(),
  feeds: z.array(feedHealthSchema),
});

export const healthRoutes: Routes = async (app, { data }) => {
  // Always 200: a server whose feeds are failing still has grids that phones need.
  app.get(
    "/health",
    { schema: { summary: "Each feed's age and last error", response: { 200: healthSchema } } },
    (_request, reply) => {
      reply.header("cache-control", "no-store");
      const feeds = readFeedHealth(data);
      return {
        ok: feeds.every(({ stale, lastError }) => !stale && lastError === null),
        simulated: currentGrids(data).some(({ simulated }) => simulated),
        feeds,
      };
    },
  );
};
