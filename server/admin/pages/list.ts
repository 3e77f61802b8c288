import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Publisher } from "@server/content/publisher";
import type { Kind } from "@server/content/store";
import { renderPage, wordsFor } from "./render";
import { summarise } from "./summary";

const PAGE_SIZE = 50;

const querySchema = z.object({
  page: z.coerce.number().int().positive().catch(1),
  done: z.enum(["sent", "saved", "deleted"]).optional().catch(undefined),
});

export function addListPage(app: FastifyInstance, { store }: Publisher, kind: Kind): void {
  app.get(`/${kind}`, async (request, reply) => {
    const words = wordsFor(request);
    const { page, done } = querySchema.parse(request.query);
    const { compare } = new Intl.Collator(words.language);
    const rows = store
      .list(kind)
      .map((record) => summarise(record, words))
      .sort((a, b) => compare(b.sentAt ?? "", a.sentAt ?? "") || compare(a.title, b.title));
    return renderPage(reply, "list", {
      kind,
      rows: rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE),
      page,
      hasMore: rows.length > page * PAGE_SIZE,
      done: done && words.done[done],
    });
  });
}
