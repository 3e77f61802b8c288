import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { alertsQuerySchema, alertsReplySchema } from "@/ocean/api/alerts";
import { contentReplySchema } from "@/ocean/api/content";
import { syncQuerySchema } from "@/ocean/api/records";
import { PHONE_CALL_RATE } from "@server/http/routes";
import type { ContentStore } from "./store";

const ALERTS_PAGE = { changes: 1_000, characters: 1_000_000 };

export const syncRoutes: FastifyPluginAsyncZod<{ store: ContentStore }> = async (
  app,
  { store },
) => {
  function replySince<T>(
    since: string | undefined,
    collect: (revision: number) => T,
  ): T & { full: boolean } {
    return store.reading(() => {
      const revision = store.revisionAt(since);
      return { ...collect(revision), full: revision === 0 };
    });
  }

  app.addHook("onRequest", async (_, reply) => {
    reply.header("cache-control", "no-cache");
  });

  app.get(
    "/content",
    {
      config: { rateLimit: PHONE_CALL_RATE },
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
          cursor: store.latestCursors().content,
        };
      }),
  );

  app.get(
    "/alerts",
    {
      config: { rateLimit: PHONE_CALL_RATE },
      schema: {
        summary: "Alerts sent, edited or withdrawn since a cursor",
        querystring: alertsQuerySchema,
        response: { 200: alertsReplySchema },
      },
    },
    async ({ query }) =>
      replySince(query.since, (revision) => {
        const changes = Math.min(query.limit ?? Infinity, ALERTS_PAGE.changes);
        const { changed, deleted, stoppedAt } = store.changesAfter("alerts", revision, {
          ...ALERTS_PAGE,
          changes,
        });
        return {
          alerts: changed,
          deleted,
          cursor: stoppedAt ?? store.latestCursors().alerts,
          more: stoppedAt !== undefined,
          serverTime: new Date().toISOString(),
        };
      }),
  );
};
