import { newDevice } from "./support/device";
import { act, renderHook } from "@testing-library/react-native";
import { discardGrid } from "@/downloads/actions";
import { useHistoryGrids } from "@/downloads/history";
import { refreshGrids } from "@/downloads/refresh";
import { disk } from "@tests/support/disk";
import { settle } from "@tests/support/faultyNetwork";
import { daysAgo, fetchedBy, makeGrid, publish } from "./support/server";

const refresh = () => act(() => settle(refreshGrids()));

it("gives the held days oldest first, opens each once, and follows every change", async () => {
  await newDevice();
  const days = [1, 2, 4, 5].map((age) => makeGrid("sst", { age }));
  publish(...days);
  await refresh();
  [...disk.files].find(([path]) => path.includes(days[2].checksum))[1].fill(0, -8);

  const { result, rerender } = renderHook(() => useHistoryGrids("sst"));
  const shown = () => result.current.map(({ info }) => info.dataDate);
  expect(shown()).toEqual([daysAgo(1)]);
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(shown()).toEqual([5, 2, 1].map(daysAgo));
  const before = result.current;
  rerender({});
  expect(result.current).toBe(before);

  const today = makeGrid("sst");
  publish(today, ...days);
  expect(await fetchedBy(refresh)).toEqual([today.url, days[2].url]);
  expect(shown()).toEqual([5, 4, 2, 1, 0].map(daysAgo));
  expect(result.current[0]).toBe(before[0]);

  await act(() => discardGrid("sst"));
  expect(shown()).toEqual([]);
});
