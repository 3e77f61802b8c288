import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import type { z } from "zod";
import { alertsReplySchema } from "@/ocean/api/alerts";
import { contentReplySchema } from "@/ocean/api/content";
import { syncQuerySchema, type SyncReply } from "@/ocean/api/records";
import { PHONE_CALL_RATE } from "@server/http/routes";
import type { Changes, ContentStore, Kind, PageSize } from "./store";

/** Outlines compress to about 45 KB of this, which a weak signal carries in a few seconds. */
const PAGE: PageSize = { changes: 1_000, characters: 125_000 };

/** `unpaged` is for a call with no `limit`. Release 0.1.0 takes such a `/content` reply as whole. */
const STREAMS: Record<"alerts" | "content", { kinds: Kind[]; unpaged?: PageSize }> = {
  alerts: { kinds: ["alerts"], unpaged: { ...PAGE, characters: 1_000_000 } },
  content: { kinds: ["species", "regulations"] },
};

export const syncRoutes: FastifyPluginAsyncZod<{ store: ContentStore }> = async (
  app,
  { store },
) => {
  function pageOf(
    stream: keyof typeof STREAMS,
    { since, limit }: z.infer<typeof syncQuerySchema>,
  ): Changes & SyncReply {
    const { kinds, unpaged } = STREAMS[stream];
    const size = limit ? { ...PAGE, changes: Math.min(limit, PAGE.changes) } : unpaged;
    return store.reading(() => {
      const revision = store.revisionAt(since);
      const { stoppedAt, ...changes } = store.changesAfter(kinds, revision, size);
      const cursor = stoppedAt ?? store.latestCursors()[stream];
      return { ...changes, cursor, full: revision === 0, more: stoppedAt !== undefined };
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
    async ({ query }) => {
      const { changed, ...page } = pageOf("content", query);
      return { ...page, species: changed.species, regulations: changed.regulations };
    },
  );

  app.get(
    "/alerts",
    {
      config: { rateLimit: PHONE_CALL_RATE },
      schema: {
        summary: "Alerts sent, edited or withdrawn since a cursor",
        querystring: syncQuerySchema,
        response: { 200: alertsReplySchema },
      },
    },
    async ({ query }) => {
      const { changed, deleted, ...page } = pageOf("alerts", query);
      const serverTime = new Date().toISOString();
      return { ...page, alerts: changed.alerts, deleted: deleted.alerts, serverTime };
    },
  );
};
