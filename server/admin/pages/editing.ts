import type { FastifyInstance, FastifyReply } from "fastify";
import { randomUUID } from "node:crypto";
import { EditConflict, type Publisher } from "@server/content/publisher";
import type { Drafts, Kind } from "@server/content/store";
import { showDateTime } from "../forms/controls";
import { checkForm } from "../forms/errors";
import { fieldsOf, typedFromPost, typedFromRecord, type Typed } from "../forms/values";
import { viewForm, type FormState } from "../forms/view";
import type { Words } from "../words/en";
import { renderPage, wordsFor } from "./render";
import { alertFacts } from "./summary";

export type RecordRoute = { Params: { id: string } };
type FormPage = Omit<FormState, "kind"> & { id?: string; warning?: keyof Words["warnings"] };

function askBeforeSending(
  reply: FastifyReply,
  alert: Drafts["alerts"],
  typed: Typed,
): FastifyReply {
  return renderPage(reply, "review", {
    kind: "alerts",
    alert,
    facts: alertFacts(alert, wordsFor(reply.request)),
    carried: fieldsOf("alerts").map(({ name }) => [name, typed[name]?.[0] ?? ""]),
    requestKey: typed.requestKey?.[0] ?? randomUUID(),
  });
}

export function addEditingPages(app: FastifyInstance, publisher: Publisher, kind: Kind): void {
  function showForm(reply: FastifyReply, { id, warning, ...state }: FormPage): FastifyReply {
    const words = wordsFor(reply.request);
    return renderPage(reply, "form", {
      kind,
      id,
      translated: id && publisher.get(kind, id).translation !== null,
      error: warning && words.warnings[warning],
      sections: viewForm({ kind, ...state }, words, publisher.store),
      updatedAt: (state.rival ?? state.typed).updatedAt?.[0] ?? "",
      requestKey: randomUUID(),
    });
  }

  app.get(`/${kind}/new`, async (request, reply) => {
    const typed = {
      validFrom: [showDateTime(new Date())],
      country: ["CR"],
      "translation.language": [wordsFor(request).otherLanguage],
    };
    return showForm(reply, { typed });
  });

  app.post(`/${kind}/new`, async (request, reply) => {
    const typed = typedFromPost(request.body);
    const intent = typed.intent?.[0];
    if (intent === "revise") return showForm(reply, { typed });

    const { draft, errors } = checkForm(publisher, kind, typed, wordsFor(request));
    if (!draft) return showForm(reply.code(400), { typed, errors, warning: "invalid" });
    const isAlert = "validFrom" in draft;
    if (isAlert && intent !== "send") return askBeforeSending(reply, draft, typed);

    publisher.create(kind, draft, typed.requestKey?.[0]);
    return reply.redirect(`/admin/${kind}?done=${isAlert ? "sent" : "saved"}`, 303);
  });

  app.get<RecordRoute>(`/${kind}/:id/edit`, async ({ params: { id } }, reply) =>
    showForm(reply, { id, typed: typedFromRecord(kind, publisher.get(kind, id)) }),
  );

  app.post<RecordRoute>(`/${kind}/:id/edit`, async (request, reply) => {
    const { id } = request.params;
    const typed = typedFromPost(request.body);
    if (!publisher.store.find(kind, id)) {
      return showForm(reply.code(409), { typed, warning: "deletedMeanwhile" });
    }
    const { draft, errors } = checkForm(publisher, kind, typed, wordsFor(request));
    if (!draft) return showForm(reply.code(400), { id, typed, errors, warning: "invalid" });

    try {
      publisher.edit(kind, id, draft, typed.updatedAt?.[0] ?? "");
    } catch (error) {
      if (!(error instanceof EditConflict)) throw error;
      const rival = typedFromRecord(kind, publisher.get(kind, id));
      return showForm(reply.code(409), { id, typed, rival, warning: "editedMeanwhile" });
    }
    return reply.redirect(`/admin/${kind}?done=saved`, 303);
  });
}
