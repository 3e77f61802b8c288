import websocket from "@fastify/websocket";
import type { FastifyPluginAsync } from "fastify";
import { PHONE_CALL_RATE } from "@server/http/routes";
import type { SocketPush } from "./socketPush";

const MAX_MESSAGE_BYTES = 256;
// Under the minute after which proxies close an idle connection.
const PING_INTERVAL_MS = 50_000;

export const pushRoutes: FastifyPluginAsync<{ push: SocketPush }> = async (app, { push }) => {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A broken connection is routine at sea and not worth a line in the log.
    errorHandler: (_, socket) => socket.terminate(),
  });

  app.server.once("listening", () => {
    const pings = setInterval(() => push.dropSilentClients(), PING_INTERVAL_MS);
    app.server.once("close", () => clearInterval(pings));
  });

  app.get("/push", { websocket: true, config: { rateLimit: PHONE_CALL_RATE } }, (socket) =>
    push.admit(socket),
  );
};
