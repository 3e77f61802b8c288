import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { DataFolder } from "@server/dataFolder";

export type ServerOptions = {
  data: DataFolder;
  /** The operator's `OCEAN_*` settings. */
  env: Record<string, string | undefined>;
};

export type Routes = FastifyPluginAsyncZod<ServerOptions>;
