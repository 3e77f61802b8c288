import { act, renderHook } from "@testing-library/react-native";

import { choose, chooseBase, useChoices } from "@/layers/choices";

it.each([
  ["takes off a solid overlay that would hide it", { overlay: "sst-high", opacity: 1 }, null],
  ["takes off an overlay of the same grid", { overlay: "chl", opacity: 0.5 }, null],
  ["keeps its own sharp variant", { overlay: "chl-high", opacity: 1 }, "chl-high"],
  ["keeps a see-through overlay", { overlay: "sst-high", opacity: 0.5 }, "sst-high"],
])("picking a layer %s", (_, before, overlay) => {
  choose({ base: "sst", ...before });
  const { result } = renderHook(useChoices);
  act(() => chooseBase("chl"));
  expect(result.current).toMatchObject({ base: "chl", overlay });
});
