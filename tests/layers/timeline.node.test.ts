import { expect, it } from "vitest";
import { shownOf } from "@/layers/shown";
import { PRESENT, timelineOf } from "@/layers/timeline";
import { windBands } from "@/ocean/forecast";
import { madeGrid } from "@tests/support/madeGrid";
import { HOUR, madeRun, STEPS } from "./madeRun";

const days = (variant, ...dates) =>
  dates.map((date) => madeGrid({ layerId: "sst", variant, dataDate: `2026-01-${date}` }, () => 20));
const open = {
  sst: days("standard", 20, 19, 18, 17),
  "sst-high": days("high", 19, 17, 13, 12),
  currents: [
    madeGrid(
      { layerId: "currents", dataDate: "2026-01-20" },
      () => 1,
      () => 1,
    ),
  ],
  wind: [madeRun("wind", (plane) => windBands({ u: plane(() => 5), v: plane(() => 0) }))],
};

function look(choices, moment = {}, now = STEPS[0]) {
  const shown = shownOf(
    open,
    { opacity: 1, breaks: "sst", ...choices },
    { ...PRESENT, ...moment, now },
  );
  return { shown, ...timelineOf(open, shown, now) };
}

it("ends the week on the day of the grid that is shown, and starts it with the first day held", () => {
  const dates = (choices) => look(choices).stops.map(({ day }) => day && Number(day.slice(-2)));
  expect(dates({ base: "sst" })).toEqual([17, 18, 19, null]);
  expect(dates({ base: "sst", overlay: "sst-high" })).toEqual([13, 14, 15, 16, 17, 18, null]);
});

it("moves the breaks with the day", () => {
  const { shown, at } = look({ base: "sst" }, { day: "2026-01-18" });
  expect([at, shown.breaks.grids[0].info.dataDate]).toEqual([1, "2026-01-18"]);
});

it("shows a layer that has no week at its latest, whatever day was chosen", () => {
  const { shown, stops } = look({ base: "currents" }, { day: "2026-01-18" });
  expect([stops, shown.day, shown.base.grids]).toEqual([undefined, null, open.currents]);
});

it("steps a forecast from now to one stop past its end, where nothing is drawn", () => {
  const now = STEPS[1] - HOUR;
  const { stops, shown } = look({ base: "wind" }, {}, now);
  expect(stops.map(({ time }) => time)).toEqual([null, STEPS[2], STEPS[3], STEPS[3] + 3 * HOUR]);
  expect([shown.top.time, shown.breaks]).toEqual([STEPS[1], null]);
  expect(look({ base: "wind" }, stops[2], now).next).toEqual(PRESENT);
  expect(look({ base: "wind" }, stops[3], now)).toMatchObject({
    at: 3,
    shown: { base: null, arrows: null },
  });
});

it("has nothing to show or step to once a forecast has run out", () => {
  expect(look({ base: "wind" }, {}, STEPS[3] + 1)).toMatchObject({
    stops: [PRESENT],
    shown: { base: null },
  });
});
