import cookie from "@fastify/cookie";
import formBody from "@fastify/formbody";
import type { FastifyPluginAsync } from "fastify";
import type { Publisher } from "@server/content/publisher";
import { guardPages, type ServerOptions } from "@server/http/routes";
import { EditorGate } from "./gate";
import { pageRoutes } from "./pages/routes";
import { scriptRoutes } from "./scriptRoutes";
import { EditorSessions } from "./sessions";
import { uploadRoutes } from "./uploads";

// Only our own files run as script, so nothing that an editor types or uploads can. The map starts
// its worker from a blob, and has its buttons' icons as data.
const CONTENT_POLICY =
  "default-src 'none'; script-src 'self'; worker-src blob:; connect-src 'self'; style-src 'self'; " +
  "font-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

type AdminOptions = { publisher: Publisher; secret: string; server: ServerOptions };

export const adminRoutes: FastifyPluginAsync<AdminOptions> = async (app, options) => {
  const { publisher, secret, server } = options;
  await guardPages(app);
  await app.register(cookie);
  await app.register(formBody);
  app.removeContentTypeParser("text/plain");
  app.addHook("onRequest", async (_, reply) => {
    reply.headers({ "content-security-policy": CONTENT_POLICY, "cache-control": "no-store" });
  });

  const gate = new EditorGate(app, secret, new EditorSessions(server.data.database, secret));
  await app.register(scriptRoutes, { publisher, gate });
  await app.register(uploadRoutes, { publisher, gate, data: server.data });
  await app.register(pageRoutes, { publisher, gate, server });
};
