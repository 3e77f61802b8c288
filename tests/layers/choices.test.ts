import { act, renderHook } from "@testing-library/react-native";

import {
  choose,
  chooseBase,
  chooseOverlay,
  showAlone,
  turnHighOn,
  useChoices,
} from "@/layers/choices";

it.each([
  ["takes off a solid overlay that would hide it", { overlay: "sla", opacity: 1 }, null],
  ["takes HD along", { overlay: "sst-high", opacity: 1 }, "chl-high"],
  ["takes off an overlay of the same grid", { overlay: "chl", opacity: 0.5 }, null],
  ["keeps its own sharp variant", { overlay: "chl-high", opacity: 1 }, "chl-high"],
  ["keeps a see-through overlay", { overlay: "sst-high", opacity: 0.5 }, "sst-high"],
])("picking a layer %s", (_, before, overlay) => {
  choose({ base: "sst", high: false, ...before });
  const { result } = renderHook(useChoices);
  act(() => chooseBase("chl"));
  expect(result.current).toMatchObject({ base: "chl", overlay });
});

it("brings HD back after a layer that has none, until it is turned off", () => {
  choose({ base: "bathy", overlay: null, high: false });
  const { result } = renderHook(useChoices);
  const steps = [
    turnHighOn,
    () => showAlone("wind"),
    () => showAlone("chl"),
    () => chooseOverlay(null),
    () => showAlone("sst"),
  ];
  expect(steps.map((step) => (act(step), result.current.overlay))).toEqual([
    "sst-high",
    null,
    "chl-high",
    null,
    null,
  ]);
});
