import fastifyStatic from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";
import { SERVER_PATHS } from "@/ocean/api/paths";
import { guardPages } from "@server/http/routes";
import { packagePath } from "@server/paths";

const CONTENT_HASH = /[0-9a-f]{32}[^/\\]*$/;

export const webApp: FastifyPluginAsync = async (app) => {
  await guardPages(app);
  await app.register(fastifyStatic, {
    root: packagePath("dist/web"),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        "Cache-Control",
        CONTENT_HASH.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (wantsPage && !SERVER_PATHS.test(request.url)) return reply.sendFile("index.html");
    return reply.code(404).send({ error: `Nothing is served at ${request.method} ${request.url}` });
  });
};
