import { listenForAlerts } from "@/alerts/listen";
import { keepRegistered } from "@/alerts/registration";
import { alertsTable } from "@/content/alerts";
import { onConnectionChange } from "@/platform/network";
import { openSheet } from "@/ui/sheet/navigation";
import { answerWith, installInbox, notifiedTitles, publishedAlert } from "@tests/support/inbox";
import * as notifications from "@tests/support/notifications";
import { createLocalPush } from "@tests/support/localPush";

jest.mock("expo-notifications", () => jest.requireActual("@tests/support/notifications"));
jest.mock("@/platform/network", () => ({ onConnectionChange: jest.fn(() => () => {}) }));
jest.mock("@/ui/sheet/navigation", () => ({ openSheet: jest.fn() }));
jest.useFakeTimers();

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let stop;

beforeEach(installInbox);
afterEach(() => stop());

describe("registration", () => {
  it("stores and announces a pushed alert, and fetches its withdrawal", async () => {
    const push = createLocalPush();
    stop = keepRegistered(push.provider);
    await pass(0);
    push.send(publishedAlert("ban"), push.tokens());
    await pass(0);
    expect([await alertsTable.all(), notifiedTitles()]).toEqual([push.sent, ["ban"]]);

    answerWith({ deleted: ["ban"] });
    push.announceRevision();
    await pass(0);
    expect(await alertsTable.all()).toEqual([]);
  });

  it("returns after a loss and fetches what it missed", async () => {
    const push = createLocalPush();
    stop = keepRegistered(push.provider);
    await pass(0);
    push.dropAll();
    answerWith({ alerts: [publishedAlert("missed")] });
    await pass(1);
    expect(push.tokens()).toHaveLength(1);
    expect(notifiedTitles()).toEqual(["missed"]);
  });

  it("backs off while refused, rests with no network, and tries at once when it returns", async () => {
    const push = Object.assign(createLocalPush(), { refusing: true });
    stop = keepRegistered(push.provider);
    await pass(600);
    const { attempts } = push;
    expect(attempts).toBeGreaterThanOrEqual(11);
    expect(attempts).toBeLessThanOrEqual(16);

    const [changeConnection] = jest.mocked(onConnectionChange).mock.lastCall;
    changeConnection("none");
    await pass(600);
    expect(push.attempts).toBe(attempts);

    push.refusing = false;
    changeConnection("cellular");
    await pass(0);
    expect(push.tokens()).toHaveLength(1);

    stop();
    await pass(600);
    expect([push.tokens(), push.attempts]).toEqual([[], attempts + 1]);
  });
});

describe("listening", () => {
  const tapOn = (identifier) => ({ notification: { request: { identifier } } });
  const sockets = () => jest.mocked(WebSocket).mock.results.map(({ value }) => value);

  beforeEach(() => {
    Object.assign(global, { WebSocket: jest.fn((url) => ({ url, close: jest.fn() })) });
  });

  it("reads the server's messages and skips those it does not know", async () => {
    stop = listenForAlerts();
    const [socket] = sockets();
    expect(socket.url).toBe("ws://127.0.0.1:8787/push");
    const registered = { event: "registered", token: "t" };
    for (const message of [
      registered,
      { event: "new" },
      { event: "alert", alert: publishedAlert("a") },
      { event: "revised", alert: publishedAlert("b", { type: "tsunami" }) },
      { event: "revised", withdrawnId: "a" },
    ]) {
      socket.onmessage({ data: JSON.stringify(message) });
      await pass(20);
    }
    expect(notifiedTitles()).toEqual(["a", "b"]);
    expect(await alertsTable.all()).toMatchObject([{ id: "b" }]);
    expect(sockets()).toHaveLength(1);
  });

  it("lets a start that an earlier run scheduled show while the app is in front", async () => {
    notifications.setNotificationHandler.mockClear();
    jest.isolateModules(() => {
      jest.doMock("expo-notifications", () => notifications);
      stop = jest.requireActual("@/platform/notifications").onNotificationTap(() => {});
    });
    const [handler] = notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it("gives up on a socket that stays silent, and opens another", async () => {
    stop = listenForAlerts();
    await pass(16);
    expect(sockets().map(({ close }) => close.mock.calls.length > 0)).toEqual([true, false]);
  });

  it("opens the alert whose notification launched the app, and the inbox for a summary", () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("abc"));
    stop = listenForAlerts();
    notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn("summary"));
    expect(jest.mocked(openSheet).mock.calls).toEqual([["/inbox/abc"], ["/inbox"]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
