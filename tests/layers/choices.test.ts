import { act, renderHook } from "@testing-library/react-native";
import { bestGrids } from "@/layers/bestGrids";
import { choose, chooseBase, useChoices } from "@/layers/choices";

it.each([
  ["takes off a solid overlay that would hide it", { overlay: "sst-high", opacity: 1 }, null],
  ["takes off an overlay of the same grid", { overlay: "chl", opacity: 0.5 }, null],
  ["keeps its own sharp variant", { overlay: "chl-high", opacity: 1 }, "chl-high"],
  ["keeps a see-through overlay", { overlay: "sst-high", opacity: 0.5 }, "sst-high"],
  ["keeps arrows", { overlay: "currents", opacity: 1 }, "currents"],
])("picking a layer %s", (_, before, overlay) => {
  choose({ base: "sst", ...before });
  const { result } = renderHook(useChoices);
  act(() => chooseBase("chl"));
  expect(result.current).toMatchObject({ base: "chl", overlay });
});

it("trusts the sharp grid first, unless it is days behind and off the screen", () => {
  const [standard, recent, old] = ["2026-01-15", "2026-01-13", "2026-01-05"].map((dataDate) => ({
    info: { dataDate },
  }));
  expect(bestGrids("sst", { sst: standard, "sst-high": recent }, null)).toEqual([recent, standard]);
  expect(bestGrids("sst", { sst: standard, "sst-high": old }, null)).toEqual([standard, old]);
  expect(bestGrids("sst", { sst: standard, "sst-high": old }, "sst-high")).toEqual([old, standard]);
  expect(bestGrids("chl", { sst: standard }, null)).toEqual([]);
});
