import type { FastifyInstance, FastifyReply } from "fastify";
import { EditConflict, type Publisher } from "@server/content/publisher";
import type { Kind } from "@server/content/store";
import { typedFromPost } from "../forms/values";
import type { RecordRoute } from "./editing";
import { renderPage, wordsFor } from "./render";
import { summarise } from "./summary";

export function addRemovalPages(app: FastifyInstance, publisher: Publisher, kind: Kind): void {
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
    return reply.redirect(`/admin/${kind}?done=deleted`, 303);
  });
}
