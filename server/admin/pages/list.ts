import type { FastifyInstance } from "fastify";
import { z } from "zod";
import type { Publisher } from "@server/content/publisher";
import type { Kind, Records, Slice } from "@server/content/store";
import { summarise } from "../forms/spelling";
import type { Words } from "../words/en";
import { renderPage, wordsFor } from "./render";

const PAGE_SIZE = 50;

const querySchema = z.object({
  page: z.coerce.number().int().positive().catch(1),
  done: z.enum(["sent", "saved", "deleted", "restored"]).optional().catch(undefined),
  undo: z.string().catch(""),
});

export function addListPages(app: FastifyInstance, { store }: Publisher, kind: Kind): void {
  function published(slice: Slice, words: Words): Records[Kind][] {
    if (kind === "alerts") return store.sentAlerts(slice);
    const { compare } = new Intl.Collator(words.language);
    return store
      .list(kind)
      .sort((a, b) => compare(summarise(a, words).title, summarise(b, words).title))
      .slice(slice.offset, slice.offset + slice.limit);
  }

  for (const ofDeleted of [false, true]) {
    app.get(ofDeleted ? `/${kind}/deleted` : `/${kind}`, async (request, reply) => {
      const words = wordsFor(request);
      const { page, done, undo } = querySchema.parse(request.query);
      const slice = { offset: (page - 1) * PAGE_SIZE, limit: PAGE_SIZE + 1 };
      const records = ofDeleted ? store.deleted(kind, slice) : published(slice, words);
      return renderPage(reply, "list", {
        kind,
        ofDeleted,
        rows: records.slice(0, PAGE_SIZE).map((record) => summarise(record, words)),
        page,
        hasMore: records.length > PAGE_SIZE,
        hasDeleted: store.deleted(kind, { offset: 0, limit: 1 }).length > 0,
        undoId: store.find(kind, undo) === null && undo,
        done: done && words.done[done],
      });
    });
  }
}
