import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Publisher } from "@server/content/publisher";
import type { ContentStore, Kind, Records } from "@server/content/store";
import type { Words } from "../words/en";
import { renderPage, wordsFor } from "./render";
import { summarise } from "./summary";

const PAGE_SIZE = 50;

const querySchema = z.object({
  page: z.coerce.number().int().positive().catch(1),
  done: z.enum(["sent", "saved", "deleted"]).optional().catch(undefined),
});

function listInOrder(store: ContentStore, kind: Kind, words: Words): Records[Kind][] {
  const { compare } = new Intl.Collator(words.language);
  if (kind === "alerts") return store.list(kind).sort((a, b) => compare(b.sentAt, a.sentAt));
  return store
    .list(kind)
    .sort((a, b) => compare(summarise(a, words).title, summarise(b, words).title));
}

export function addListPage(app: FastifyInstance, { store }: Publisher, kind: Kind): void {
  app.get(`/${kind}`, async (request, reply) => {
    const words = wordsFor(request);
    const { page, done } = querySchema.parse(request.query);
    const records = listInOrder(store, kind, words);
    return renderPage(reply, "list", {
      kind,
      rows: records
        .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
        .map((record) => summarise(record, words)),
      page,
      hasMore: records.length > page * PAGE_SIZE,
      done: done && words.done[done],
    });
  });
}
