import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { alertsReplySchema } from "@/ocean/api/alerts";
import { contentReplySchema } from "@/ocean/api/content";
import { syncQuerySchema } from "@/ocean/api/records";
import type { ContentStore } from "./store";

// A mobile carrier puts thousands of phones behind one address.
const config = { rateLimit: { max: 12_000, timeWindow: "1 minute" } };

export const syncRoutes: FastifyPluginAsyncZod<{ store: ContentStore }> = async (
  app,
  { store },
) => {
  function replySince<T>(
    since: string | undefined,
    collect: (revision: number) => T,
  ): T & { cursor: string; full: boolean } {
    return store.reading(() => {
      const revision = store.revisionAt(since);
      return { ...collect(revision), cursor: store.latestCursor(), full: revision === 0 };
    });
  }

  app.addHook("onRequest", async (_, reply) => {
    reply.header("cache-control", "no-cache");
  });

  app.get(
    "/content",
    {
      config,
      schema: {
        summary: "Species and regulations that changed since a cursor",
        querystring: syncQuerySchema,
        response: { 200: contentReplySchema },
      },
    },
    async ({ query }) =>
      replySince(query.since, (revision) => {
        const species = store.changesAfter("species", revision);
        const regulations = store.changesAfter("regulations", revision);
        return {
          species: species.changed,
          regulations: regulations.changed,
          deleted: { species: species.deleted, regulations: regulations.deleted },
        };
      }),
  );

  app.get(
    "/alerts",
    {
      config,
      schema: {
        summary: "Alerts sent, edited or withdrawn since a cursor",
        querystring: syncQuerySchema,
        response: { 200: alertsReplySchema },
      },
    },
    async ({ query }) =>
      replySince(query.since, (revision) => {
        const { changed, deleted } = store.changesAfter("alerts", revision);
        return { alerts: changed, deleted };
      }),
  );
};
