import { LAYERS } from "@/ocean/layers";
import { chartLevels, historyAt } from "@/points/history";
import { weekOf } from "@/water/water";
import { BANK, evenSea } from "./samples";

test("a missing day, a clouded day and a day filled from an earlier one are gaps", () => {
  const week = historyAt(
    weekOf(
      {
        sst: [
          evenSea(20, { dataDate: "2026-01-08" }),
          evenSea(26, { dataDate: "2026-01-09" }),
          evenSea(NaN, { dataDate: "2026-01-11" }),
          evenSea(27, { dataDate: "2026-01-12" }),
          evenSea(27, { dataDate: "2026-01-13", age: 1 }),
          evenSea(28, { dataDate: "2026-01-15" }),
        ].reverse(),
      },
      "sst",
    ),
    BANK,
  );

  expect(week[0].date).toBe("2026-01-09");
  expect(week.map(({ value }) => value)).toEqual([26, null, null, 27, null, null, 28]);
  expect(chartLevels(week, LAYERS.sst)).toEqual([0, null, null, 0.5, null, null, 1]);
});

test("a steady week is drawn nearly flat", () => {
  const [low, high] = chartLevels(
    [28, 28.1].map((value) => ({ date: "", value })),
    LAYERS.sst,
  );

  expect(high - low).toBeCloseTo(0.07, 1);
});
