import compress from "@fastify/compress";
import etag from "@fastify/etag";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { gridRoutes } from "@server/areas/routes";
import { healthRoutes } from "@server/health/routes";
import { sendError } from "@server/http/errors";
import type { ServerOptions } from "@server/http/routes";
import { licenseRoutes } from "@server/licenses/routes";
import { tideRoutes } from "@server/tides/routes";
import { version } from "../../package.json";
import { changeRoutes } from "./changeRoutes";
import { contentRoutes } from "./contentRoutes";
import { webApp } from "./webApp";

const MAX_BODY_BYTES = 1024 * 1024;
const REQUEST_TIME_LIMIT_MS = 60_000;

/** Builds the server without listening. */
export async function createApp(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIME_LIMIT_MS,
    forceCloseConnections: true,
    // Forwarded addresses are believed only from a named proxy, or anyone could dodge a rate limit.
    trustProxy: options.env.OCEAN_TRUST_PROXY ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  await app.register(rateLimit, { global: false });
  await app.register(etag, { weak: true });
  await app.register(compress, { customTypes: /^application\/json/, globalDecompression: false });
  await app.register(swagger, {
    openapi: { info: { title: "Ocean Conditions Fishing", version } },
    transform: jsonSchemaTransform,
  });

  for (const routes of [
    gridRoutes,
    healthRoutes,
    tideRoutes,
    licenseRoutes,
    contentRoutes,
    changeRoutes,
  ]) {
    await app.register(routes, options);
  }
  app.get("/openapi.json", { schema: { hide: true } }, async () => app.swagger());
  await app.register(webApp);
  return app;
}
