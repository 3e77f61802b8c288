import Sqlite from "better-sqlite3";
import fc from "fast-check";
import Fastify from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { expect, it, vi } from "vitest";
import { markRead } from "@/alerts/inbox";
import { receivePushed, receiveWithdrawal, refreshAlerts } from "@/alerts/refresh";
import { readInboxState } from "@/alerts/tables";
import { readHeadlines } from "@/content/alerts";
import { syncContent } from "@/content/sync";
import { createMemoryRepository } from "@/platform/repository/memory";
import { setRepository } from "@/platform/repository/tables";
import { Publisher } from "@server/content/publisher";
import { ContentStore, KINDS } from "@server/content/store";
import { syncRoutes } from "@server/content/syncRoutes";
import { migrate } from "@server/database/migrations";
import { DRAFTS } from "@tests/support/drafts";

// The phone's own sync code runs against the server's. Only what needs a phone is left out.
vi.mock("@/alerts/announce", () => ({ announce: async () => {} }));
vi.mock("@server/log");
vi.mock("@/api/offline", () => ({ reportCall: () => {} }));
vi.mock("@/platform/logger", () => ({ log: console }));
vi.mock("@/content/pictures", () => ({ keepPicturesOffline: async () => {} }));

function startWorld() {
  const phone = createMemoryRepository();
  const pushesOnTheWay = [];
  const push = {
    tokens: () => [],
    send: (alert) => pushesOnTheWay.push(() => receivePushed(alert)),
    announceRevision: ({ alert, withdrawnId }) =>
      pushesOnTheWay.push(() => (alert ? receivePushed(alert) : receiveWithdrawal(withdrawnId))),
  };
  let publisher, app;
  let database = new Sqlite();
  migrate(database);
  let backup = database.serialize();

  function restore() {
    database = new Sqlite(backup);
    publisher = new Publisher(new ContentStore(database), push, () => null);
    app = Fastify()
      .setValidatorCompiler(validatorCompiler)
      .setSerializerCompiler(serializerCompiler);
    app.register(syncRoutes, { store: publisher.store });
  }

  async function sync(inTransit = (body) => body) {
    vi.stubGlobal("fetch", async (url) => {
      // Small pages, so that short histories span several.
      const { body } = await app.inject(url.replace(/limit=\d+/, "limit=3"));
      return new Response(inTransit(body));
    });
    await Promise.all([syncContent(), refreshAlerts()]);
  }

  const pick = (items, n) => items[n % items.length];
  const draft = (kind, n) =>
    publisher.inputs[kind].parse({ ...DRAFTS[kind], title: `${n}`, notes: `${n}` });
  const stored = () => Promise.all([...KINDS, "sync_state" as const].map(phone.all));
  const ifAny = (act) => (kind, n) => {
    const record = pick(publisher.store.list(kind), n);
    return record && act(kind, record, n);
  };

  const steps = {
    create: (kind, n) => publisher.create(kind, draft(kind, n)),
    edit: ifAny((kind, { id, updatedAt }, n) =>
      publisher.edit(kind, id, draft(kind, n), updatedAt),
    ),
    remove: ifAny((kind, { id }) => publisher.remove(kind, id)),
    read: ifAny((_, { id }) => markRead([id])),
    backUp: () => (backup = database.serialize()),
    restore,
    // Late, repeated and out of order.
    deliverPush: (_, n) => pushesOnTheWay.length && pick(pushesOnTheWay, n)(),
    async sync() {
      await sync();
      for (const kind of KINDS) {
        expect(new Set(await phone.all(kind))).toEqual(new Set(publisher.store.list(kind)));
      }
      const listed = (alerts) => alerts.map(({ id, title }) => id + title).sort();
      expect(listed(await readHeadlines())).toEqual(listed(publisher.store.list("alerts")));
      const { unreadIds } = await readInboxState();
      expect(unreadIds).toEqual(
        [...new Set(unreadIds)].filter((id) => publisher.store.find("alerts", id)),
      );
    },
    async cutSync(_, n) {
      const before = await stored();
      await sync((body) => (JSON.parse(body).more ? body : body.slice(0, n % body.length)));
      expect(await stored()).toEqual(before);
    },
    async pushOvertakesSync(_, n) {
      const deliveries = new Map();
      await sync((body) => {
        const alert = steps.create("alerts", n);
        deliveries.set(alert, receivePushed(alert));
        return body;
      });
      await Promise.all(deliveries.values());
      expect(await phone.all("alerts")).toEqual(expect.arrayContaining([...deliveries.keys()]));
    },
  };

  setRepository(phone);
  restore();
  return steps;
}

it("leaves a phone with exactly the server's content after any history", async () => {
  const step = fc.tuple(
    fc.constantFrom("create", "create", ...Object.keys(startWorld())),
    fc.constantFrom("alerts", ...KINDS),
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (history) => {
      const world = startWorld();
      for (const [name, kind, n] of history) await world[name](kind, n);
      await world.sync();
    }),
    { seed: 8436, numRuns: 120 },
  );
});
