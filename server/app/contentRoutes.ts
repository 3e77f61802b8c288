import { adminRoutes } from "@server/admin/routes";
import { loadEditorSecret } from "@server/admin/secret";
import { photoRoutes } from "@server/content/photos";
import { Publisher } from "@server/content/publisher";
import { seedContent } from "@server/content/seed";
import { ContentStore } from "@server/content/store";
import { syncRoutes } from "@server/content/syncRoutes";
import { folderFault } from "@server/dataFolder";
import type { Routes } from "@server/http/routes";
import { pushRoutes } from "@server/push/routes";
import { SocketPush } from "@server/push/socketPush";

const MAX_PUSH_CLIENTS = 10_000;

export const contentRoutes: Routes = async (app, server) => {
  const { data, env } = server;
  const store = new ContentStore(data.database);
  const push = new SocketPush(MAX_PUSH_CLIENTS);
  const publisher = new Publisher(store, push, () => folderFault(data));
  const secret = loadEditorSecret(env.OCEAN_ADMIN_TOKEN, data.path);
  seedContent(publisher);

  await app.register(syncRoutes, { store });
  await app.register(photoRoutes, { database: data.database });
  await app.register(pushRoutes, { push });
  await app.register(adminRoutes, { prefix: "/admin", publisher, secret, server });
};
