import type { FastifyInstance, FastifyReply } from "fastify";
import { EditConflict, type Publisher } from "@server/content/publisher";
import type { Kind } from "@server/content/store";
import { fieldsOf } from "../forms/layouts";
import { spellTime, summarise } from "../forms/spelling";
import { typedFromPost, typedFromRecord } from "../forms/values";
import { differs, FormView } from "../forms/view";
import type { RecordRoute } from "./editing";
import { renderPage, wordsFor } from "./render";

/** A record's earlier versions, its deletion, and the undoing of that. */
export function addHistoryPages(app: FastifyInstance, publisher: Publisher, kind: Kind): void {
  const { store } = publisher;

  app.get<RecordRoute>(`/${kind}/:id/versions`, async (request, reply) => {
    const words = wordsFor(request);
    const view = new FormView(words, store);
    const current = publisher.get(kind, request.params.id);
    const published = typedFromRecord(kind, current);
    const versions = store.earlierVersions(kind, current.id).map((version) => {
      const typed = typedFromRecord(kind, version);
      const differing = fieldsOf(kind).filter((field) => differs(field, typed, published));
      const { updatedAt } = version;
      return { updatedAt, time: spellTime(updatedAt, words), facts: view.facts(differing, typed) };
    });
    return renderPage(reply, "versions", { kind, row: summarise(current, words), versions });
  });

  function askBeforeRemoving(reply: FastifyReply, id: string, error?: string): FastifyReply {
    const record = publisher.get(kind, id);
    const row = summarise(record, wordsFor(reply.request));
    return renderPage(reply, "remove", { kind, row, error, updatedAt: record.updatedAt });
  }

  app.get<RecordRoute>(`/${kind}/:id/remove`, async ({ params }, reply) =>
    askBeforeRemoving(reply, params.id),
  );

  app.post<RecordRoute>(`/${kind}/:id/remove`, async (request, reply) => {
    const { id } = request.params;
    try {
      publisher.remove(kind, id, typedFromPost(request.body).updatedAt?.[0] ?? "");
    } catch (error) {
      if (!(error instanceof EditConflict)) throw error;
      const { changedBeforeDelete } = wordsFor(request).warnings;
      return askBeforeRemoving(reply.code(409), id, changedBeforeDelete);
    }
    return reply.redirect(
      `/admin/${kind}?${new URLSearchParams({ done: "deleted", undo: id })}`,
      303,
    );
  });

  app.post<RecordRoute>(`/${kind}/:id/undelete`, async ({ params }, reply) => {
    publisher.restore(kind, params.id);
    return reply.redirect(`/admin/${kind}?done=restored`, 303);
  });
}
