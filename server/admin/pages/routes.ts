import fastifyStatic from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";
import type { Publisher } from "@server/content/publisher";
import { KINDS } from "@server/content/store";
import type { ServerOptions } from "@server/http/routes";
import { packagePath } from "@server/paths";
import type { EditorGate } from "../gate";
import { statusRoutes } from "../status/routes";
import { addAreaCalls } from "./areas";
import { addEditingPages } from "./editing";
import { addHistoryPages } from "./history";
import { addListPages } from "./list";
import { showRefusal } from "./refusal";
import { LANGUAGE_COOKIE, renderPage, TABS } from "./render";

const HOME = "/admin/alerts";
const YEAR_S = 365 * 24 * 3600;

type Options = { publisher: Publisher; gate: EditorGate; server: ServerOptions };

export const pageRoutes: FastifyPluginAsync<Options> = async (app, { publisher, gate, server }) => {
  app.setErrorHandler(showRefusal);
  // Pages are not part of the API's description.
  app.addHook("onRoute", (route) => {
    Object.assign(route, { schema: { hide: true } });
  });

  await app.register(fastifyStatic, {
    root: [packagePath("assets/admin/styles"), packagePath("assets/fonts")],
    prefix: "/styles/",
    decorateReply: false,
  });

  await app.register(fastifyStatic, {
    root: packagePath("dist/admin"),
    prefix: "/scripts/",
    decorateReply: false,
  });

  app.get("/", async (request, reply) =>
    gate.recognise(request, reply) ? reply.redirect(HOME, 303) : renderPage(reply, "signIn", {}),
  );

  app.post("/sign-in", async (request, reply) => {
    await gate.signIn(request, reply);
    return reply.redirect(HOME, 303);
  });

  app.get<{ Params: { language: string }; Querystring: { from?: string } }>(
    "/language/:language(^es$|^en$)",
    async ({ params, query }, reply) =>
      reply
        .setCookie(LANGUAGE_COOKIE, params.language, { path: "/admin", maxAge: YEAR_S })
        .redirect(`/admin/${TABS.find((tab) => tab === query.from) ?? ""}`, 303),
  );

  await app.register(async (editorsOnly) => {
    gate.guard(editorsOnly);
    editorsOnly.post("/sign-out", async (request, reply) => {
      gate.signOut(request, reply);
      return reply.redirect("/admin", 303);
    });
    addAreaCalls(editorsOnly, publisher);
    await editorsOnly.register(statusRoutes, server);
    for (const kind of KINDS) {
      addListPages(editorsOnly, publisher, kind);
      addEditingPages(editorsOnly, publisher, kind);
      addHistoryPages(editorsOnly, publisher, kind);
    }
  });
};
