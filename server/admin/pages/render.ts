import { Eta } from "eta";
import type { FastifyReply, FastifyRequest } from "fastify";
import { KINDS } from "@server/content/store";
import { packagePath } from "@server/paths";
import { ENGLISH, type Words } from "../words/en";
import { SPANISH } from "../words/es";

export const LANGUAGE_COOKIE = "editor-language";

export const TABS = [...KINDS, "status"] as const;

const templates = new Eta({ views: packagePath("assets/admin"), cache: true });

export function wordsFor({ cookies, headers }: FastifyRequest): Words {
  const wanted = cookies[LANGUAGE_COOKIE] ?? headers["accept-language"] ?? "";
  return /^es/i.test(wanted) ? SPANISH : ENGLISH;
}

export function renderPage(reply: FastifyReply, template: string, data: object): FastifyReply {
  const { request } = reply;
  const frame = { words: wordsFor(request), tabs: TABS, formToken: request.formToken };
  return reply
    .type("text/html; charset=utf-8")
    .send(templates.render(template, { ...frame, ...data }));
}
