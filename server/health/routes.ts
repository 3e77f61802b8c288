import { z } from "zod";
import { layerIdSchema, variantSchema } from "@/ocean/api/layers";
import { HOUR_MS } from "@/ocean/calendar";
import { LAYERS } from "@/ocean/layers";
import type { Routes } from "@server/http/routes";
import { checkHealth, isWarning, type LayerHealth } from "./check";

const feedSchema = z.object({
  layerId: layerIdSchema,
  variant: variantSchema,
  source: z.string().nullable(),
  dataDate: z.iso.date().nullable(),
  ageHours: z.int().nullable(),
  stale: z.boolean(),
  checkedAt: z.iso.datetime().nullable(),
  lastError: z.string().nullable(),
});

const findingsSchema = z.array(z.object({ kind: z.string(), message: z.string() }));

const healthSchema = z.object({
  ok: z.boolean(),
  /** Why `ok` is false. */
  problems: findingsSchema.optional(),
  warnings: findingsSchema.optional(),
  simulated: z.boolean(),
  feeds: z.array(feedSchema),
  /** Apart from `feeds`, whose readers know six layers. */
  forecasts: z.array(feedSchema).optional(),
});

export const healthRoutes: Routes = async (app, server) => {
  // Always 200: a server whose feeds are failing still has grids that phones need.
  app.get(
    "/health",
    {
      schema: {
        summary: "What is wrong, and each feed's age and last error",
        response: { 200: healthSchema },
      },
    },
    (_request, reply) => {
      reply.header("cache-control", "no-store");
      const { findings, layers } = checkHealth(server);
      const all = [...findings, ...layers.flatMap((layer) => layer.findings)];
      const feeds = layers.flatMap(describeFeed);
      return {
        ok: all.every(isWarning),
        problems: unlessEmpty(all.filter((finding) => !isWarning(finding))),
        warnings: unlessEmpty(all.filter(isWarning)),
        simulated: layers.some(({ grid }) => grid?.simulated),
        feeds: feeds.filter(({ layerId }) => !LAYERS[layerId].forecast),
        forecasts: unlessEmpty(feeds.filter(({ layerId }) => LAYERS[layerId].forecast)),
      };
    },
  );
};

function describeFeed({ feed, grid, findings }: LayerHealth): z.infer<typeof feedSchema> | [] {
  if (!feed) return [];
  const datedAt = grid?.dataDate && (grid.forecast?.runAt ?? Date.parse(grid.dataDate));
  return {
    ...feed,
    source: grid?.source ?? null,
    dataDate: grid?.dataDate ?? null,
    ageHours: datedAt ? Math.max(0, Math.floor((Date.now() - datedAt) / HOUR_MS)) : null,
    stale: findings.some(({ kind }) => kind === "stale"),
  };
}

function unlessEmpty<T>(items: T[]): T[] | undefined {
  return items.length > 0 ? items : undefined;
}
