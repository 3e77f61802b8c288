import type { FastifyError, FastifyPluginAsync, FastifyRequest } from "fastify";
import { readAreaFileInJob } from "@server/content/areas/fileJob";
import { UnusableInput, UPLOAD_LIMITS } from "@server/content/inputs/problems";
import { shrinkPhoto, storePhoto } from "@server/content/photos";
import { StorageRefusal, type Publisher } from "@server/content/publisher";
import type { DataFolder } from "@server/dataFolder";
import { Refusal } from "@server/http/errors";
import type { EditorGate } from "./gate";
import { wordsFor } from "./pages/render";

type Options = { publisher: Publisher; gate: EditorGate; data: DataFolder };

function fileOf({ body }: FastifyRequest): Buffer {
  if (body instanceof Buffer && body.length > 0) return body;
  throw new UnusableInput("emptyFile");
}

/** The file is the whole body, whatever type it claims. Both the page and scripts call these. */
export const uploadRoutes: FastifyPluginAsync<Options> = async (app, { publisher, gate, data }) => {
  gate.guard(app, "onRequest");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    "*",
    { parseAs: "buffer", bodyLimit: UPLOAD_LIMITS.fileMb * 1e6 },
    (_, body, done) => done(null, body),
  );

  app.setErrorHandler((error: FastifyError, request) => {
    const { problems, refusals } = wordsFor(request);
    if (error instanceof UnusableInput) throw new Refusal(400, problems[error.problem]);
    if (error instanceof StorageRefusal) throw new Refusal(503, refusals[error.fault.kind]);
    throw error.statusCode === 413 ? new Refusal(413, problems.fileTooLarge) : error;
  });

  const config = { rateLimit: { max: UPLOAD_LIMITS.perMinute, timeWindow: "1 minute" } };

  app.post(
    "/uploads/areas",
    { config, schema: { summary: "List the areas in GeoJSON, KML, KMZ or a zipped shapefile" } },
    async (request) => readAreaFileInJob(data, fileOf(request)),
  );

  app.post(
    "/uploads/photo",
    { config, schema: { summary: "Store a photo, and get an imageUrl for a species" } },
    async (request, reply) => {
      const photo = await shrinkPhoto(fileOf(request));
      const imageUrl = publisher.writing(() => storePhoto(data.database, photo));
      return reply.code(201).send({ imageUrl });
    },
  );
};
