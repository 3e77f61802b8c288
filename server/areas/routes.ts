import staticFiles, { type SendOptions } from "@fastify/static";
import type { FastifyReply } from "fastify";
import { basename, dirname } from "node:path";
import { setImmediate } from "node:timers/promises";
import { z } from "zod";
import { catalogSchema, FORECAST_IDS, SEA_LAYER_IDS } from "@/ocean/api/layers";
import { listLayers, pathOf } from "@server/grids/catalog";
import { gridPath, isChecksum, isSound } from "@server/grids/files";
import { Refusal } from "@server/http/errors";
import type { Routes } from "@server/http/routes";
import { areaSchema, listArea } from "./catalog";
import { cutPath } from "./cut";
import { createCutter } from "./cutter";

const LISTS = [
  ["/layers", "The layers and their latest grids", SEA_LAYER_IDS],
  ["/forecasts", "The latest runs of wind and waves", FORECAST_IDS],
] as const;

const LARGE_READS = { highWaterMark: 256 * 1024 };
const FOR_EVER = { maxAge: "1y", immutable: true };

// A resume counts a grid's own bytes.
const AS_STORED = { compress: false } as const;

export const gridRoutes: Routes = async (app, { data }) => {
  const closing = new AbortController();
  const cut = createCutter(data, closing.signal);
  app.addHook("preClose", async () => closing.abort());
  await app.register(staticFiles, { serve: false, etag: false, lastModified: false });
  // A 416 carries the file's length in Content-Range.
  app.addHook("onError", async (_request, reply, error: Error & { headers?: object }) => {
    reply.removeHeader("etag").headers({ ...error.headers });
  });

  /** The checksum is the ETag. sendFile's own is weak, and a weak one may not guard a resume. */
  function sendGrid(
    reply: FastifyReply,
    path: string,
    checksum: string,
    caching?: SendOptions,
  ): FastifyReply {
    if (!isSound(path, checksum)) throw noSuchGrid();
    const tag = `"${checksum}"`;
    const { headers } = reply.request.raw;
    reply.headers({ etag: tag, "x-content-type-options": "nosniff" });
    if (headers["if-none-match"]?.includes(tag)) return reply.code(304).send();
    // sendFile takes any condition that is left as failed.
    if (headers["if-range"] === tag) delete headers["if-range"];
    if (headers["if-match"]?.includes(tag)) delete headers["if-match"];
    return reply.sendFile(basename(path), dirname(path), { ...LARGE_READS, ...caching });
  }

  let turn = Promise.resolve();
  for (const [path, summary, layerIds] of LISTS) {
    const querystring = z.object({ area: areaSchema.optional() });
    app.get(
      path,
      { schema: { summary, querystring, response: { 200: catalogSchema } } },
      async ({ query: { area }, ip }, reply) => {
        reply.header("cache-control", "no-cache");
        if (!area) return listLayers(data, layerIds);
        // One area for each turn of the event loop, so that a burst of them lets other calls through.
        await (turn = turn.then(() => setImmediate()));
        return listArea(data, layerIds, area, (sources) => cut(sources, area, ip));
      },
    );
  }

  app.get(
    "/layers/:id/grid",
    {
      ...AS_STORED,
      schema: {
        summary: "A layer's latest standard grid file, whole or by byte range",
        params: z.object({ id: z.string() }),
      },
    },
    ({ params }, reply) => {
      const layer = listLayers(data).find(({ id }) => id === params.id);
      if (!layer) throw new Refusal(404, "There is no such layer.");
      const grid = layer.grids.find(({ variant }) => variant === "standard");
      if (!grid) throw new Refusal(404, "This layer has no standard grid yet.");
      return sendGrid(reply, pathOf(data, grid.checksum), grid.checksum);
    },
  );

  app.get(
    "/layers/:id/grids/:checksum",
    {
      ...AS_STORED,
      schema: {
        summary: "The grid file with this SHA-256, whole or by byte range",
        params: z.object({ id: z.string(), checksum: z.string() }),
        querystring: z.object({ of: z.string().optional(), area: areaSchema.optional() }),
      },
    },
    async ({ params: { checksum }, query: { of: source, area }, ip }, reply) => {
      if (!isChecksum(checksum)) throw noSuchGrid();
      if (!source || !area) return sendGrid(reply, pathOf(data, checksum), checksum, FOR_EVER);

      if (!isChecksum(source) || !isSound(gridPath(data, source), source)) throw noSuchGrid();
      const [found] = await cut([source], area, ip);
      if (found.checksum !== checksum) throw noSuchGrid();
      return sendGrid(reply, cutPath(data, found), checksum, FOR_EVER);
    },
  );
};

function noSuchGrid(): Refusal {
  return new Refusal(404, "There is no such grid.");
}
