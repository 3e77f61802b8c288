import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

/**
 * For pages only: on the API these headers would double what a phone pays to hear "nothing new".
 * The admin page sets its own content policy, and HSTS is for the proxy that holds the certificate.
 */
export async function guardPages(app: FastifyInstance): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: false, strictTransportSecurity: false });
}
