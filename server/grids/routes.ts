import staticFiles, { type SendOptions } from "@fastify/static";
import type { FastifyReply } from "fastify";
import { basename, dirname } from "node:path";
import { z } from "zod";
import { catalogSchema } from "@/ocean/api/layers";
import { Refusal } from "@server/http/errors";
import type { Routes } from "@server/http/routes";
import { pathOf, listLayers } from "./catalog";
import { forgetLostFiles, isChecksum } from "./files";

const LARGE_READS = { highWaterMark: 256 * 1024 };
const FOR_EVER = { maxAge: "1y", immutable: true };

// A resume counts a grid's own bytes.
const AS_STORED = { compress: false } as const;

export const gridRoutes: Routes = async (app, { data }) => {
  forgetLostFiles(data);
  await app.register(staticFiles, { serve: false, etag: false, lastModified: false });
  // A 416 carries the file's length in Content-Range.
  app.addHook("onError", async (_request, reply, error: Error & { headers?: object }) => {
    reply.removeHeader("etag").headers({ ...error.headers });
  });

  /** The checksum is the ETag. sendFile's own is weak, and a weak one may not guard a resume. */
  function sendGrid(reply: FastifyReply, checksum: string, caching?: SendOptions): FastifyReply {
    const tag = `"${checksum}"`;
    const { headers } = reply.request.raw;
    reply.headers({ etag: tag, "x-content-type-options": "nosniff" });
    if (headers["if-none-match"]?.includes(tag)) return reply.code(304).send();
    // sendFile takes any condition that is left as failed.
    if (headers["if-range"] === tag) delete headers["if-range"];
    if (headers["if-match"]?.includes(tag)) delete headers["if-match"];
    const path = pathOf(data, checksum);
    return reply.sendFile(basename(path), dirname(path), { ...LARGE_READS, ...caching });
  }

  app.get(
    "/layers",
    { schema: { summary: "The layers and their latest grids", response: { 200: catalogSchema } } },
    (_request, reply) => {
      reply.header("cache-control", "no-cache");
      return listLayers(data);
    },
  );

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
      return sendGrid(reply, grid.checksum);
    },
  );

  app.get(
    "/layers/:id/grids/:checksum",
    {
      ...AS_STORED,
      schema: {
        summary: "The grid file with this SHA-256, whole or by byte range",
        params: z.object({ id: z.string(), checksum: z.string() }),
      },
    },
    ({ params: { checksum } }, reply) => {
      if (!isChecksum(checksum)) throw new Refusal(404, "There is no such grid.");
      return sendGrid(reply, checksum, FOR_EVER);
    },
  );
};
