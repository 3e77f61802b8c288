import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { contentRoutes } from "@server/content/routes";
import { healthRoutes } from "@server/feeds/routes";
import { gridRoutes } from "@server/grids/routes";
import { licenseRoutes } from "@server/licenses/routes";
import { tideRoutes } from "@server/tides/routes";
import { sendError } from "./errors";
import type { ServerOptions } from "./routes";

const MAX_BODY_BYTES = 1024 * 1024;

/** Builds the server without listening. */
export async function createApp(options: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({ bodyLimit: MAX_BODY_BYTES, logger: { level: "error" } });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  await app.register(rateLimit, { global: false });

  for (const routes of [gridRoutes, healthRoutes, tideRoutes, licenseRoutes, contentRoutes]) {
    await app.register(routes, options);
  }
  return app;
}
