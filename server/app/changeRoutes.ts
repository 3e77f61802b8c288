import { changesSchema } from "@/ocean/api/layers";
import { ContentStore } from "@server/content/store";
import { catalogTag } from "@server/grids/catalog";
import type { Routes } from "@server/http/routes";

export const changeRoutes: Routes = async (app, { data }) => {
  const store = new ContentStore(data.database);
  app.get(
    "/changes",
    {
      schema: { summary: "Whether any list has changed", response: { 200: changesSchema } },
      // Sent there and back, an ETag would cost more than the reply that it stands for.
      onSend: async (_request, reply) => void reply.removeHeader("etag").removeHeader("vary"),
    },
    (_request, reply) => {
      reply.header("cache-control", "no-store");
      return { grids: catalogTag(data), ...store.latestCursors() };
    },
  );
};
