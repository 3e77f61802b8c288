import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { DataFolder } from "@server/dataFolder";

export type ServerOptions = {
  data: DataFolder;
  /** The operator's `OCEAN_*` settings. */
  env: Record<string, string | undefined>;
};

export type Routes = FastifyPluginAsyncZod<ServerOptions>;

/** For each address and path. A mobile carrier puts thousands of phones behind one address. */
export const PHONE_CALL_RATE = { max: 12_000, timeWindow: "1 minute" };

import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

/**
 * For pages only: on the API these headers would double what a phone pays to hear "nothing new".
 * The admin page sets its own content policy, and HSTS is for the proxy that holds the certificate.
 */
export async function guardPages(app: FastifyInstance): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: false, strictTransportSecurity: false });
}
