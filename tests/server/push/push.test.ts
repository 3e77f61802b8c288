import Fastify from "fastify";
import { on, once } from "node:events";
import { expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { pushRoutes } from "@server/push/routes";
import { SocketPush } from "@server/push/socketPush";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS } from "@tests/support/drafts";
import { pushMessageSchema } from "../content/releasedSchemas";

const LOOPBACK = { host: "127.0.0.1", port: 0 };

function connect(url, options = {}) {
  const socket = new WebSocket(`${url}/push`, options);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, "message");
  return {
    socket,
    next: async () => JSON.parse((await messages.next()).value[0]),
    closeCode: new Promise((closed) => socket.on("close", closed)),
  };
}

async function listenForPush(maxClients) {
  const push = new SocketPush(maxClients);
  const app = await Fastify().register(pushRoutes, { push });
  onTestFinished(() => app.close());
  return { push, url: await app.listen(LOOPBACK) };
}

it("pushes a new alert once to every phone, then its edit and its withdrawal", async () => {
  const { app, post } = await openContentServer();
  const url = await app.listen(LOOPBACK);
  const phones = [connect(url), connect(url)];
  for (const phone of phones) expect((await phone.next()).event).toBe("registered");

  const send = () => post("alerts", DRAFTS.alerts, { "idempotency-key": "twice" });
  const alert = (await Promise.all([send(), send()]))[0].json();
  const edited = (await post(`alerts/${alert.id}`, { ...alert, title: "Lifted" })).json();
  await post(`alerts/${alert.id}/delete`);

  for (const { next } of phones) {
    const heard = [await next(), await next(), await next()];
    expect(heard.map((message) => pushMessageSchema.parse(message).event)).toEqual([
      "alert",
      "revised",
      "revised",
    ]);
    expect(heard).toEqual([
      { event: "alert", alert },
      { event: "revised", alert: edited },
      { event: "revised", withdrawnId: alert.id },
    ]);
  }
});

it("turns clients away at its limit, until one leaves", async () => {
  const { push, url } = await listenForPush(1);
  const first = connect(url);
  await first.next();
  expect(await connect(url).closeCode).toBe(1013);

  first.socket.close();
  await vi.waitUntil(() => push.tokens().length === 0, 30_000);
  expect((await connect(url).next()).event).toBe("registered");
});

it("closes a client that talks, and does not read a long message", async () => {
  const { url } = await listenForPush(2);
  const [short, long] = [connect(url), connect(url)];
  await Promise.all([short.next(), long.next()]);
  short.socket.send("hello");
  long.socket.send("x".repeat(257));
  expect([await short.closeCode, await long.closeCode]).toEqual([1008, 1009]);
});

it("drops a phone that stops answering, and keeps one that answers", async () => {
  const { push, url } = await listenForPush(2);
  const [silent, alive] = [connect(url, { autoPong: false }), connect(url)];
  const [, { token }] = await Promise.all([silent.next(), alive.next()]);

  push.dropSilentClients();
  await once(alive.socket, "ping");
  // The answer to this ping shows that the server has read the pong before it.
  alive.socket.ping();
  await once(alive.socket, "pong");
  push.dropSilentClients();

  await vi.waitFor(() => expect(push.tokens()).toEqual([token]), 30_000);
});
