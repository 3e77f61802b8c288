import type { FastifyInstance, FastifyReply } from "fastify";
import { randomUUID } from "node:crypto";
import type { Publisher } from "@server/content/publisher";
import type { Kind, Records } from "@server/content/store";
import { Refusal } from "@server/http/errors";
import { showDateTime, type Typed } from "../forms/controls";
import { checkForm } from "../forms/errors";
import { HIDDEN_FIELDS } from "../forms/layouts";
import { carry, typedFromPost, typedFromRecord } from "../forms/values";
import { FormView, type FormState } from "../forms/view";
import type { Words } from "../words/en";
import { earlierAreas } from "./areas";
import { renderPage, wordsFor } from "./render";
import { reviewOf } from "./review";

export type RecordRoute = { Params: { id: string } };
type FormPage = FormState & { id?: string; warning?: keyof Words["warnings"] };

/** A form is posted to its own address: for its review, and again with `intent=send` to publish. */
export function addEditingPages(app: FastifyInstance, publisher: Publisher, kind: Kind): void {
  const { store } = publisher;
  const actionOf = (id?: string): string => `/admin/${kind}/${id ? `${id}/edit` : "new"}`;

  function showForm(reply: FastifyReply, { id, warning, ...state }: FormPage): FastifyReply {
    const words = wordsFor(reply.request);
    return renderPage(reply, "form", {
      kind,
      id,
      action: actionOf(id),
      posted: reply.request.method === "POST",
      error: warning && words.warnings[warning],
      sections: new FormView(words, store).sections(kind, state),
      earlierAreas: kind === "species" ? [] : earlierAreas(store, words),
      hasVersions: id && store.earlierVersions(kind, id, 1).length > 0,
      carried: carry({ requestKey: [randomUUID()], ...state.typed }, HIDDEN_FIELDS),
    });
  }

  function submit(reply: FastifyReply, posted: Typed, current?: Records[Kind]): FastifyReply {
    const words = wordsFor(reply.request);
    const requestKey = posted.requestKey?.[0] ?? randomUUID();
    const typed: Typed = { ...posted, requestKey: [requestKey] };
    const id = current?.id;
    const intent = typed.intent?.[0];
    if (intent === "revise") return showForm(reply, { id, typed });

    const { draft, errors } = checkForm(publisher, kind, typed, words);
    if (!draft) return showForm(reply.code(400), { id, typed, errors, warning: "invalid" });

    const seenVersion = typed.updatedAt?.[0] ?? "";
    if (
      current &&
      current.updatedAt !== seenVersion &&
      !publisher.isUnchanged(kind, current, draft)
    ) {
      const rival = typedFromRecord(kind, current);
      typed.updatedAt = rival.updatedAt;
      return showForm(reply.code(409), { id, typed, rival, warning: "editedMeanwhile" });
    }

    const review = reviewOf({ kind, typed, draft, current }, publisher, words);
    if (intent !== "send" || review.stops.length > 0 || !review.isAnswered) {
      const error = intent === "send" && !review.isAnswered && words.warnings.unanswered;
      const page = { ...review, kind, id, draft, typed, error, action: actionOf(id) };
      return renderPage(reply.code(intent === "send" ? 400 : 200), "review", page);
    }

    if (id) publisher.edit(kind, id, draft, seenVersion, Boolean(typed.notifyAgain));
    else publisher.create(kind, draft, requestKey);
    const done = kind === "alerts" && !id ? "sent" : "saved";
    return reply.redirect(`/admin/${kind}?${new URLSearchParams({ done, requestKey })}`, 303);
  }

  app.get(`/${kind}/new`, async (request, reply) => {
    const typed = {
      validFrom: [showDateTime(new Date())],
      country: ["CR"],
      drawing: ["plain"],
      mainLanguage: [wordsFor(request).language],
    };
    return showForm(reply, { typed });
  });

  app.post(`/${kind}/new`, async (request, reply) => submit(reply, typedFromPost(request.body)));

  app.get<RecordRoute>(`/${kind}/:id/edit`, async ({ params: { id } }, reply) =>
    showForm(reply, { id, typed: typedFromRecord(kind, publisher.get(kind, id)) }),
  );

  app.post<RecordRoute>(`/${kind}/:id/edit`, async ({ params: { id }, body }, reply) => {
    const typed = typedFromPost(body);
    const current = store.find(kind, id);
    if (!current) return showForm(reply.code(409), { typed, warning: "deletedMeanwhile" });
    if (!typed.version) return submit(reply, typed, current);

    // Going back to an earlier version is an edit like any other, and gets the same review.
    const [wanted] = typed.version;
    const version = store.earlierVersions(kind, id).find(({ updatedAt }) => updatedAt === wanted);
    if (!version) throw new Refusal(404, "That version is no longer kept");
    const restored = { ...publisher.draftOf(kind, version), updatedAt: current.updatedAt };
    return submit(reply, typedFromRecord(kind, restored), current);
  });
}
