import fastifyStatic from "@fastify/static";
import type { FastifyError, FastifyPluginAsync, FastifyReply, FastifyRequest } from "fastify";
import type { Publisher } from "@server/content/publisher";
import { KINDS } from "@server/content/store";
import { packagePath } from "@server/paths";
import { typedFromPost } from "../forms/values";
import type { EditorGate } from "../gate";
import { addEditingPages } from "./editing";
import { addListPage } from "./list";
import { addRemovalPages } from "./removal";
import { LANGUAGE_COOKIE, renderPage, wordsFor } from "./render";

const HOME = "/admin/alerts";
const YEAR_S = 365 * 24 * 3600;

function showRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): unknown {
  const status = error.statusCode ?? 500;
  if (status === 401 && request.method !== "POST") return reply.redirect("/admin", 303);
  if (status >= 500) request.log.error(error);

  const { refusals } = wordsFor(request);
  const signingIn = request.routeOptions.url === "/admin/sign-in";
  const messages: Record<number, string | undefined> = {
    401: signingIn ? refusals.wrongSecret : refusals.signedOut,
    403: refusals.foreignForm,
    404: refusals.missing,
    413: refusals.tooLarge,
    429: refusals.tooManyGuesses,
  };
  const template = status === 401 || status === 429 ? "signIn" : "refusal";
  return renderPage(reply.code(status), template, { error: messages[status] ?? refusals.failed });
}

type Options = { publisher: Publisher; gate: EditorGate };

export const pageRoutes: FastifyPluginAsync<Options> = async (app, { publisher, gate }) => {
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

  app.get("/", async (request, reply) =>
    gate.recognise(request, reply) ? reply.redirect(HOME, 303) : renderPage(reply, "signIn", {}),
  );

  app.post("/sign-in", async (request, reply) => {
    await gate.signIn(request, reply, typedFromPost(request.body).secret?.[0] ?? "");
    return reply.redirect(HOME, 303);
  });

  app.get<{ Params: { language: string }; Querystring: { from?: string } }>(
    "/language/:language(^es$|^en$)",
    async ({ params, query }, reply) =>
      reply
        .setCookie(LANGUAGE_COOKIE, params.language, { path: "/admin", maxAge: YEAR_S })
        .redirect(`/admin/${KINDS.find((kind) => kind === query.from) ?? ""}`, 303),
  );

  await app.register(async (editorsOnly) => {
    gate.guard(editorsOnly);
    editorsOnly.post("/sign-out", async (request, reply) => {
      gate.signOut(request, reply);
      return reply.redirect("/admin", 303);
    });
    for (const kind of KINDS) {
      addListPage(editorsOnly, publisher, kind);
      addEditingPages(editorsOnly, publisher, kind);
      addRemovalPages(editorsOnly, publisher, kind);
    }
  });
};
