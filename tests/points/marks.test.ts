import { createMemoryRepository } from "@/platform/repository/memory";
import { setRepository } from "@/platform/repository/tables";
import { saveMark } from "@/points/marks";
import { pointTable } from "@/points/points";
import { waterOf } from "@/water/water";
import { evenSea } from "./samples";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

test("two marks at once each get a name, the fix's own time, and only the values known there", async () => {
  setRepository(createMemoryRepository());
  const createdAt = "2026-01-15T12:42:07.000Z";
  const fix = {
    lat: 5,
    lon: -93,
    speedMps: 3,
    course: 90,
    accuracyM: 5,
    fixedAt: Date.parse(createdAt),
  };
  const open = { sst: [evenSea(27, { age: 1 })], chl: [evenSea(NaN, { layerId: "chl" })] };
  const waters = [waterOf(open, "sst"), waterOf(open, "chl")];

  await Promise.all([saveMark(fix, "Marca", waters), saveMark(fix, "Marca", waters)]);

  const water = [{ layerId: "sst", value: 27, dataDate: "2026-01-14", simulated: false }];
  expect(await pointTable.all()).toMatchObject(
    ["Marca 1", "Marca 2"].map((name) => ({ name, lat: 5, lon: -93, createdAt, water })),
  );
});
