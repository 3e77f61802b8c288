import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { log } from "@server/log";

/** An error whose cause the caller is told. `fields` maps a dotted path to what is wrong there. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll("/", "."),
      message,
    ]);
    const summary = faults.map((fault) => fault.filter(Boolean).join(": ")).join("; ");
    reply.code(400).send({ error: summary, fields: Object.fromEntries(faults) });
  } else if (error instanceof Refusal) {
    reply.code(error.statusCode).send({ error: error.message, fields: error.fields });
  } else if (error.statusCode && error.statusCode < 500) {
    reply.code(error.statusCode).send({ error: error.message });
  } else {
    // The route's pattern, since the address itself may hold a user's area.
    log("error", `${request.method} ${request.routeOptions.url}: ${error.stack}`);
    reply.code(500).send({ error: "The server failed. Its log has the cause." });
  }
}
