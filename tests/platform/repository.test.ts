import { createMemoryRepository } from "@/platform/repository/memory";
import { createSqlRepository } from "@/platform/repository/sql";
import { defineTable, save, setRepository, watchTable } from "@/platform/repository/tables";
import { migrate } from "@/startup/migrations";
import { openTestDatabase } from "@tests/support/sqlite";

async function createSqliteRepository() {
  const database = openTestDatabase();
  await migrate(database);
  return createSqlRepository(database);
}

const points = defineTable("points");
const readings = defineTable("readings");
const ids = async (table) => (await table.all()).map(({ id }) => id).sort();

describe.each([
  ["in memory", createMemoryRepository],
  ["on SQLite", createSqliteRepository],
])("the repository %s", (_, create) => {
  beforeEach(async () => setRepository(await create()));

  it("starts empty", async () => {
    expect(await points.all()).toEqual([]);
    expect(await points.get("a")).toBeNull();
  });

  it("gives back exactly what was put, quotes and accents included", async () => {
    const row = {
      id: "a'; --",
      name: `Peñón "O'Hara" \\ 🐟\n`,
      lat: 9.123456789012345,
      tags: [null],
    };
    await save(points.put([row]));
    expect(await points.get(row.id)).toEqual(row);
    expect(await readings.all()).toEqual([]);
  });

  it("replaces a row with the same id", async () => {
    await save(points.put([{ id: "1", name: "old", note: "gone" }]));
    await save(points.put([{ id: "1", name: "new" }]));
    expect(await points.all()).toEqual([{ id: "1", name: "new" }]);
  });

  it("applies changes in order", async () => {
    await save(points.put([{ id: "a" }, { id: "b" }]), readings.put([{ id: "a" }]));
    await save(points.remove(["a", "unknown"]), readings.clear(), readings.put([{ id: "b" }]));
    expect([await ids(points), await ids(readings)]).toEqual([["b"], ["b"]]);
  });

  it("applies nothing of a write that fails, and spares the writes around it", async () => {
    const outcomes = await Promise.allSettled([
      save(points.put([{ id: "before" }])),
      save(points.clear(), readings.put([{ id: "a", unstorable: BigInt(1) }])),
      save(points.put([{ id: "after" }])),
    ]);
    expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    expect(await ids(points)).toEqual(["after", "before"]);
  });

  it("takes 5,000 rows at once", async () => {
    await save(points.put(Array.from({ length: 5000 }, (_, n) => ({ id: String(n) }))));
    expect(await points.all()).toHaveLength(5000);
  });

  it("tells a table's watchers once for each write that touches it", async () => {
    const changed = jest.fn();
    const stop = watchTable("points", changed);
    await save(points.clear(), points.put([{ id: "a" }]));
    await save(readings.clear());
    stop();
    await save(points.clear());
    expect(changed).toHaveBeenCalledTimes(1);
  });
});
