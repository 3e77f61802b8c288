import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { StorageRefusal } from "@server/content/publisher";
import { KINDS } from "@server/content/store";
import { log } from "@server/log";
import { fieldsOf, HIDDEN_FIELDS } from "../forms/layouts";
import { carry, typedFromPost } from "../forms/values";
import { renderPage, wordsFor } from "./render";

// Anyone may post, so what is sent back is bounded.
const MAX_FIELDS = 1_000;
const FORM_FIELDS = new Set([
  ...KINDS.flatMap(fieldsOf).map(({ name }) => name),
  ...HIDDEN_FIELDS,
  ...["intent", "version", "stillRight", "endNow", "notifyAgain"],
]);

/** Only our own page's form is kept, or signing in would publish what another site had posted. */
function unsavedFields({ headers, body }: FastifyRequest): string[][] {
  if (headers["sec-fetch-site"] !== "same-origin") return [];
  const fields = carry(typedFromPost(body), [...FORM_FIELDS]);
  return fields.length > MAX_FIELDS ? [] : fields;
}

export function showRefusal(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status === 401 && request.method !== "POST") return reply.redirect("/admin", 303);
  if (status === 500) log("error", `${request.method} ${request.routeOptions.url}: ${error.stack}`);

  const { refusals } = wordsFor(request);
  const carried = [401, 403, 429].includes(status) ? unsavedFields(request) : [];
  const kept = carried.length > 0 ? refusals.signInToSave : undefined;
  const messages: Record<number, string | undefined> = {
    401: typedFromPost(request.body).secret ? refusals.wrongSecret : (kept ?? refusals.signedOut),
    403: kept ?? refusals.foreignForm,
    404: refusals.missing,
    413: refusals.tooLarge,
    429: refusals.tooManyGuesses,
    503: error instanceof StorageRefusal ? refusals[error.fault.kind] : undefined,
  };
  const template = kept || status === 401 || status === 429 ? "signIn" : "refusal";
  return renderPage(reply.code(status), template, {
    error: messages[status] ?? refusals.failed,
    carried,
  });
}
