import Sqlite from "better-sqlite3";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { HOUR_MS } from "@/ocean/calendar";
import { Publisher } from "@server/content/publisher";
import { seedContent } from "@server/content/seed";
import { ContentStore, VERSIONS_KEPT } from "@server/content/store";
import { migrate } from "@server/database/migrations";
import { VERSION_1 } from "@server/database/version1";
import { DRAFTS } from "@tests/support/drafts";

vi.mock("@server/log");

function openPublisher(database = new Sqlite()) {
  migrate(database);
  const push = { tokens: () => [], send: vi.fn(), announceRevision: vi.fn() };
  const store = new ContentStore(database);
  const publisher = new Publisher(store, push, () => null);
  const create = (kind, fields = {}) =>
    publisher.create(kind, publisher.inputs[kind].parse({ ...DRAFTS[kind], ...fields }));
  const edit = (kind, record, changes, notifyAgain?) =>
    publisher.edit(
      kind,
      record.id,
      publisher.inputs[kind].parse({ ...record, ...changes }),
      record.updatedAt,
      notifyAgain,
    );
  return { publisher, store, push, create, edit };
}

describe("an edit to an alert", () => {
  const SENT = Date.parse("2027-05-01T12:00:00Z");
  const period = ([from, to]) => ({
    validFrom: new Date(SENT + from * HOUR_MS).toISOString(),
    validTo: new Date(SENT + to * HOUR_MS).toISOString(),
  });
  beforeEach(() => void vi.setSystemTime(SENT));
  afterEach(() => void vi.useRealTimers());

  // In hours from its sending. The edit comes at hour 10.
  it.each([
    ["mends an end that had passed when it was sent", true, [-9, -1], [-9, 99]],
    ["moves one that was sent ended into the future", true, [-9, -1], [50, 99]],
    ["brings its start forward to now", true, [50, 99], [9, 99]],
    ["moves a start that is still ahead", false, [50, 99], [40, 99]],
    ["extends a live one", false, [0, 20], [0, 99]],
    ["extends one that started by itself and ended", false, [2, 5], [2, 99]],
    ["leaves it ended", false, [-9, -1], [-9, 5]],
  ])("that %s notifies: %s", (_, notifies, sent, edited) => {
    const { create, edit } = openPublisher();
    const alert = create("alerts", period(sent));
    vi.setSystemTime(SENT + 10 * HOUR_MS);
    const { notifiedAt, updatedAt } = edit("alerts", alert, period(edited));
    expect(notifiedAt).toBe(notifies ? updatedAt : undefined);
  });

  it("notifies again when asked, once for a repeated request, and not at the next edit", () => {
    const { create, edit, push } = openPublisher();
    const alert = create("alerts");
    const again = edit("alerts", alert, {}, true);
    expect(again.notifiedAt).toBe(again.updatedAt);
    expect(edit("alerts", alert, {}, true)).toEqual(again);
    expect(push.announceRevision.mock.calls).toEqual([[{ alert: again }]]);
    expect(edit("alerts", again, { title: "Typo" }).notifiedAt).toBe(again.notifiedAt);
  });
});

describe("undo", () => {
  it("keeps a record's latest versions", () => {
    const { create, edit, store } = openPublisher();
    let rule = create("regulations", { title: "0" });
    for (let count = 1; count <= VERSIONS_KEPT + 2; count++)
      rule = edit("regulations", rule, { title: `${count}` });
    const titles = store.earlierVersions("regulations", rule.id).map(({ title }) => title);
    expect([titles[0], titles.at(-1)]).toEqual([`${VERSIONS_KEPT + 1}`, "2"]);
  });

  it("restores a species onto its rules, which meanwhile close nothing else", () => {
    const { create, publisher, store } = openPublisher();
    const fish = create("species");
    const rule = create("regulations", { speciesIds: [fish.id], effect: "closed" });
    publisher.remove("species", fish.id);
    expect(store.find("regulations", rule.id)).toMatchObject({ speciesIds: [], effect: null });
    expect(store.deleted("species", { offset: 0, limit: 9 })).toEqual([fish]);

    const restored = publisher.restore("species", fish.id);
    expect(restored).toEqual({ ...fish, updatedAt: expect.any(String) });
    expect(publisher.restore("species", fish.id)).toEqual(restored);
    expect(store.find("regulations", rule.id)).toEqual({ ...rule, updatedAt: expect.any(String) });
    expect(() => publisher.restore("species", "kraken")).toThrow("no such record");
  });

  it("restores a rule without a species that was deleted after it", () => {
    const { create, publisher } = openPublisher();
    const [kept, gone] = [create("species").id, create("species").id];
    const { id } = create("regulations", { speciesIds: [kept, gone] });
    publisher.remove("regulations", id);
    publisher.remove("species", gone);
    expect(publisher.restore("regulations", id).speciesIds).toEqual([kept]);
  });
});

describe.each(["version 1", "version 2"])("new seeds on a %s database", (version) => {
  const IDS = ["untouched", "confirmed", "rewritten", "unlinked", "deleted"];
  const translation = { language: "es", topic: "Vedas", title: "Veda", body: "No pesque." };
  const OLD = {
    species: ["jack", "gone"].map((id) => ({ ...DRAFTS.species, id })),
    regulations: IDS.map((id) => ({
      ...DRAFTS.regulations,
      id,
      translation,
      speciesIds: ["jack"],
    })),
  };
  const PLACE = {
    areaCircle: { centre: { lat: 5.5, lon: -87 }, radiusKm: 20 },
    areaRough: true,
    placeName: "Cocos",
    translation: { ...translation, placeName: "Coco" },
  };
  const MEANING = { season: { from: "03-01", to: "06-30" }, effect: "closed" };
  const NEW = {
    species: [...OLD.species, { ...DRAFTS.species, id: "lobster" }],
    regulations: OLD.regulations.map((rule) => ({
      ...rule,
      ...PLACE,
      ...MEANING,
      title: "Retitled",
      speciesIds: ["jack", "gone", "lobster"],
    })),
  };
  const EDITS = {
    confirmed: { confirmed: true },
    rewritten: { body: "Other dates." },
    unlinked: { speciesIds: [] },
  };

  function editedOnVersion1() {
    const database = new Sqlite().exec(`${VERSION_1} PRAGMA user_version = 1`);
    let revision = 0;
    const put = (kind, id, record) => {
      database.prepare("INSERT INTO contentRevisions (revision) VALUES (?)").run(++revision);
      const document =
        record && JSON.stringify({ ...record, updatedAt: "2027-01-01T00:00:00.000Z" });
      database
        .prepare("REPLACE INTO contentRecords VALUES (?, ?, ?, ?)")
        .run(kind, id, revision, document);
    };
    for (const kind in OLD) for (const seed of OLD[kind]) put(kind, seed.id, seed);
    revision = 60;
    for (const id in EDITS) put("regulations", id, { ...OLD.regulations[0], id, ...EDITS[id] });
    put("regulations", "deleted", null);
    put("species", "gone", null);
    return openPublisher(database);
  }

  function editedOnVersion2() {
    const opened = openPublisher();
    const { publisher, edit } = opened;
    seedContent(publisher, (kind) => OLD[kind]);
    for (const id in EDITS) edit("regulations", publisher.get("regulations", id), EDITS[id]);
    publisher.remove("regulations", "deleted");
    publisher.remove("species", "gone");
    return opened;
  }

  it("add to it once, and undo nothing that an editor did", () => {
    const { publisher, store, edit } =
      version === "version 1" ? editedOnVersion1() : editedOnVersion2();
    const rule = (id) => store.find("regulations", id);
    seedContent(publisher, (kind) => NEW[kind]);

    const speciesIds = ["jack", "lobster"];
    expect(
      store
        .list("species")
        .map(({ id }) => id)
        .sort(),
    ).toEqual(speciesIds);
    expect(rule("untouched")).toMatchObject({
      ...PLACE,
      ...MEANING,
      speciesIds,
      title: "Retitled",
    });
    expect(rule("confirmed")).toMatchObject({
      ...MEANING,
      speciesIds,
      title: DRAFTS.regulations.title,
    });
    const kept = { ...EDITS, unlinked: { speciesIds: ["lobster"] } };
    for (const id in kept) expect(rule(id)).toMatchObject({ ...PLACE, ...kept[id] });
    for (const id of ["rewritten", "unlinked"])
      expect(rule(id).season ?? rule(id).effect).toBeFalsy();
    expect(rule("deleted")).toBeNull();

    edit("regulations", rule("untouched"), { season: null, effect: null });
    const cursors = store.latestCursors();
    seedContent(publisher, (kind) => NEW[kind]);
    expect(store.latestCursors()).toEqual(cursors);
    seedContent(publisher, (kind) =>
      NEW[kind].map((seed) => ({ ...seed, source: "A later release" })),
    );
    expect(rule("untouched").season).toBeNull();
  });
});
