import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { alertSchema } from "@/ocean/api/alerts";
import { regulationSchema, speciesSchema } from "@/ocean/api/content";
import type { Publisher } from "@server/content/publisher";
import { KINDS } from "@server/content/store";
import type { EditorGate } from "./gate";

const RECORD_SCHEMAS = {
  alerts: alertSchema,
  regulations: regulationSchema,
  species: speciesSchema,
};

const params = z.object({ id: z.string() });
const versionSchema = z.object({
  updatedAt: z.string("Give the updatedAt of the version that you are changing"),
});

const alertEditSchema = versionSchema.extend({ notifyAgain: z.boolean().optional() });

type Options = { publisher: Publisher; gate: EditorGate };

export const scriptRoutes: FastifyPluginAsyncZod<Options> = async (app, { publisher, gate }) => {
  gate.guard(app);

  for (const kind of KINDS) {
    app.post(
      `/${kind}`,
      {
        schema: {
          summary: `Add to the ${kind}`,
          headers: z.looseObject({ "idempotency-key": z.string().optional() }),
          body: publisher.inputs[kind],
          response: { 201: RECORD_SCHEMAS[kind] },
        },
      },
      async ({ body, headers }, reply) =>
        reply.code(201).send(publisher.create(kind, body, headers["idempotency-key"])),
    );

    app.post(
      `/${kind}/:id`,
      {
        schema: {
          summary: `Replace one of the ${kind}`,
          params,
          body: publisher.inputs[kind].and(kind === "alerts" ? alertEditSchema : versionSchema),
          response: { 200: RECORD_SCHEMAS[kind] },
        },
      },
      async ({ params: { id }, body }) => {
        const { updatedAt, notifyAgain, ...draft } = { notifyAgain: false, ...body };
        return publisher.edit(kind, id, draft, updatedAt, notifyAgain);
      },
    );

    app.post(
      `/${kind}/:id/delete`,
      {
        schema: {
          summary: `Delete one of the ${kind}`,
          params,
          body: versionSchema.partial().nullish(),
          response: { 200: z.object({ deleted: z.string() }) },
        },
      },
      async ({ params: { id }, body }) => {
        publisher.remove(kind, id, body?.updatedAt);
        return { deleted: id };
      },
    );

    app.post(
      `/${kind}/:id/restore`,
      {
        schema: {
          summary: `Bring back one of the deleted ${kind}`,
          params,
          response: { 200: RECORD_SCHEMAS[kind] },
        },
      },
      async ({ params: { id } }) => publisher.restore(kind, id),
    );
  }
};
