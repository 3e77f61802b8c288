import { act, renderHook } from "@testing-library/react-native";
import { z } from "zod";
import { getJson, tryGetJson } from "@/api/client";
import { forgetFailures, useOffline } from "@/api/offline";

const schema = z.object({ fine: z.boolean() });
const answer = (status, body) => async () => ({
  ok: status === 200,
  status,
  text: async () => body,
});
const untilAborted = (signal) =>
  new Promise((_, reject) => signal.addEventListener("abort", reject));

beforeEach(() => jest.useFakeTimers());

it.each([
  ["is gone", () => Promise.reject(new TypeError("Network request failed")), "unreachable"],
  ["is silent for 15 s", (_, { signal }) => untilAborted(signal), "unreachable"],
  [
    "stalls in mid-reply",
    async (_, { signal }) => ({ ok: true, text: () => untilAborted(signal) }),
    "unreachable",
  ],
  ["is cut off in mid-reply, which Android does not report", answer(200, '{"fi'), "unreachable"],
  ["refuses", answer(503, ""), "refused"],
  ["is a Wi-Fi login page", answer(200, "<html>"), "unreadable"],
  ["answers in another shape", answer(200, "{}"), "unreadable"],
])("is offline when the server %s, until it answers again", async (_, server, failure) => {
  const { result: offline } = renderHook(useOffline);
  global.fetch = server;
  await act(async () => {
    const outcome = getJson("/layers", schema).catch((error) => error);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toMatchObject({ failure });
  });
  expect(offline.current).toBe(true);

  global.fetch = answer(200, '{"fine":true}');
  await act(async () => expect(await getJson("/layers", schema)).toEqual({ fine: true }));
  expect(offline.current).toBe(false);
});

it.each([
  ["one of them answers", () => getJson("/content?since=2", schema)],
  ["a new round is answered", () => (forgetFailures(), getJson("/alerts", schema))],
])("stays offline after two calls fail, though a third is answered, until %s", async (_, mend) => {
  const { result: offline } = renderHook(useOffline);
  global.fetch = answer(503, "");
  await act(() => tryGetJson("/layers", schema));
  await act(() => tryGetJson("/content?since=1", schema));
  global.fetch = answer(200, '{"fine":true}');
  await act(() => getJson("/alerts", schema));
  expect(offline.current).toBe(true);

  await act(mend);
  expect(offline.current).toBe(false);
});

it("is not offline for one call that the server refuses", async () => {
  const { result: offline } = renderHook(useOffline);
  global.fetch = answer(500, "");
  await act(async () => expect(await tryGetJson("/alerts", schema)).toBeNull());
  expect(offline.current).toBe(false);
});
