import { act, renderHook, waitFor } from "@testing-library/react-native";
import { scheduleStarts, sheetOfNotification } from "@/alerts/announce";
import { markRead } from "@/alerts/inbox";
import { setTypeEnabled } from "@/alerts/mutedTypes";
import { checkAlerts, receivePushed, receiveWithdrawal, refreshAlerts } from "@/alerts/refresh";
import { readInboxState } from "@/alerts/tables";
import { latestFirst, unreadAmong, useBellCount } from "@/alerts/unread";
import { alertsTable, readHeadlines } from "@/content/alerts";
import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { setPreferences } from "@/preferences/preferences";
import { answerWith, installInbox, notifiedTitles, publishedAlert } from "@tests/support/inbox";
import * as notifications from "@tests/support/notifications";

jest.mock("expo-notifications", () => jest.requireActual("@tests/support/notifications"));

const refreshWith = (reply) => (answerWith(reply), refreshAlerts());
const unreadIds = async () => (await readInboxState()).unreadIds;
const ago = (ms) => new Date(Date.now() - ms).toISOString();

const ahead = (ms) => ago(-ms);
const idsOf = (alerts) => alerts.map(({ id }) => id);

beforeEach(installInbox);
afterEach(() => jest.useRealTimers());

it("fills a new inbox quietly, with only the alerts still in force unread", async () => {
  const ended = publishedAlert("ended", { validTo: ago(HOUR_MS) });
  await refreshWith({ full: true, alerts: [publishedAlert("standing"), ended] });
  expect(await alertsTable.all()).toHaveLength(2);
  expect(await unreadIds()).toEqual(["standing"]);
  expect(notifiedTitles()).toEqual([]);
});

describe("after a first sync", () => {
  beforeEach(() => refreshWith({ full: true }));

  it("notifies once when push and refresh both bring an alert, in any order", async () => {
    const [a, b, c] = ["a", "b", "c"].map((id) => publishedAlert(id));
    await receivePushed(a);
    await refreshWith({ alerts: [a, b] });
    await receivePushed(b);
    await Promise.all([receivePushed(c), receivePushed(c), refreshWith({ alerts: [c] })]);
    expect(notifiedTitles()).toEqual(["a", "b", "c"]);
    expect(await unreadIds()).toEqual(["a", "b", "c"]);
  });

  it("stores a muted type without a notification", async () => {
    setTypeEnabled("tournament", false);
    const [pushed, fetched] = ["a", "b"].map((id) => publishedAlert(id, { type: "tournament" }));
    await receivePushed(pushed);
    await refreshWith({ alerts: [pushed, fetched, publishedAlert("ban", { type: "ban" })] });
    expect(notifiedTitles()).toEqual(["ban"]);
    expect(await alertsTable.all()).toHaveLength(3);
  });

  it("fills the inbox when notifications are denied", async () => {
    notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
    await refreshWith({ alerts: [publishedAlert("a")] });
    expect([await unreadIds(), notifiedTitles()]).toEqual([["a"], []]);
  });

  it("notifies in the reader's language, and sums up a long absence", async () => {
    setPreferences({ language: "es" });
    const translation = { language: "es", title: "Marea roja", body: "" };
    await refreshWith({ alerts: [publishedAlert("a", { translation })] });
    await refreshWith({ alerts: [..."bcdef"].map((id) => publishedAlert(id)) });
    expect(notifiedTitles()).toEqual(["Marea roja", "5 alertas nuevas"]);
    const [{ content }] = notifications.scheduleNotificationAsync.mock.calls[0];
    expect(content.body).toBe("Do not gather shellfish.");
  });

  it("warns of a short storm on a phone whose clock is a day fast", async () => {
    const storm = { sentAt: ago(DAY_MS), validTo: ago(DAY_MS - 6 * HOUR_MS) };
    const [pushed, fetched] = ["a", "b"].map((id) => publishedAlert(id, storm));
    await receivePushed(pushed);
    await refreshWith({ alerts: [pushed, fetched], serverTime: ago(DAY_MS) });
    expect(notifiedTitles()).toEqual(["a", "b"]);
  });

  it("keeps an alert read, and quiet, through an edit and a full snapshot", async () => {
    await refreshWith({ alerts: [publishedAlert("a")] });
    await markRead(["a"]);
    await refreshWith({ full: true, alerts: [publishedAlert("a", { title: "edited" })] });
    expect((await alertsTable.get("a")).title).toBe("edited");
    expect([await unreadIds(), notifiedTitles()]).toEqual([[], ["a"]]);
  });

  it("takes a withdrawn ban out of the inbox, the count and the notification tray", async () => {
    await refreshWith({ alerts: [publishedAlert("ban")] });
    await refreshWith({ deleted: ["ban"] });
    expect([await alertsTable.all(), await unreadIds()]).toEqual([[], []]);
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith("ban");
  });

  it("applies a pushed edit with no call, and notifies again only when the editor asked", async () => {
    const alert = publishedAlert("a");
    await refreshWith({ alerts: [alert] });
    await markRead(["a"]);
    answerWith({});
    await receivePushed({ ...alert, title: "typo mended", updatedAt: ahead(1000) });
    expect(await unreadIds()).toEqual([]);

    const notifiedAt = ahead(2000);
    const worse = { ...alert, title: "worse", updatedAt: notifiedAt, notifiedAt };
    await receivePushed(worse);
    await receivePushed(alert);
    expect(fetch).not.toHaveBeenCalled();
    expect((await alertsTable.get("a")).title).toBe("worse");
    await refreshWith({ alerts: [{ ...worse, updatedAt: ahead(3000) }] });
    expect([await unreadIds(), notifiedTitles()]).toEqual([["a"], ["a", "worse"]]);
  });

  it("drops an alert a month after its end, by the server's clock and not the phone's", async () => {
    await refreshWith({
      alerts: [publishedAlert("a", { validTo: ahead(0) }), publishedAlert("b")],
    });
    const [dayBefore, dayAfter] = [ahead(29 * DAY_MS), ahead(31 * DAY_MS)];
    jest.useFakeTimers({ now: Date.now() + 400 * DAY_MS });
    await refreshWith({ serverTime: dayBefore });
    expect(await alertsTable.all()).toHaveLength(2);
    await refreshWith({ serverTime: dayAfter });
    expect([await alertsTable.all(), await readHeadlines()].map(idsOf)).toEqual([["b"], ["b"]]);
  });

  it("notes a quiet check without a call", async () => {
    answerWith({});
    jest.useFakeTimers({ now: Date.now() + HOUR_MS });
    await checkAlerts("c");
    expect(fetch).not.toHaveBeenCalled();
    expect((await readInboxState()).checkedAt).toBe(Date.now());
    await checkAlerts("d");
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it("leaves muted and ended alerts out of the bell's count", async () => {
    jest.useFakeTimers();
    const squall = publishedAlert("squall", { type: "weather", validTo: ahead(90_000) });
    const open = publishedAlert("open", { type: "tournament" });
    await refreshWith({ alerts: [squall, open, publishedAlert("bloom")] });
    const { result } = renderHook(useBellCount);
    await waitFor(() => expect(result.current).toBe(3));
    act(() => setTypeEnabled("tournament", false));
    expect(result.current).toBe(2);
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    expect(result.current).toBe(1);
  });

  describe("a ban that starts in four months", () => {
    const start = Date.now() + 120 * DAY_MS;
    const ban = publishedAlert("ban", { type: "ban", validFrom: new Date(start).toISOString() });
    const scheduled = () => [...notifications.pending.values()];
    const unreadAt = async (now) =>
      idsOf(unreadAmong(await readHeadlines(), await readInboxState(), now));

    beforeEach(() => refreshWith({ alerts: [ban] }));

    it("is left with the system to raise then, and leads back to itself", () => {
      expect(notifiedTitles()).toEqual(["ban"]);
      expect(scheduled()).toMatchObject([
        { content: { title: "Now in force: ban" }, trigger: { date: start, channelId: "alerts" } },
      ]);
      expect(sheetOfNotification(scheduled()[0].identifier)).toBe("/inbox/ban");
    });

    it("follows a new date, muting and a withdrawal", async () => {
      const validFrom = new Date(start + DAY_MS).toISOString();
      await refreshWith({ alerts: [{ ...ban, validFrom }] });
      expect(scheduled()).toMatchObject([{ trigger: { date: start + DAY_MS } }]);
      for (const enabled of [false, true]) {
        setTypeEnabled("ban", enabled);
        await scheduleStarts();
        expect(scheduled()).toHaveLength(Number(enabled));
      }
      await receiveWithdrawal("ban");
      expect(scheduled()).toEqual([]);
    });

    it("is unread again and on top when it starts, though Android has yet to raise it", async () => {
      await refreshWith({ alerts: [publishedAlert("later", { sentAt: ahead(DAY_MS) })] });
      await markRead(["ban", "later"]);
      expect([await unreadAt(start - 1), await unreadAt(start)]).toEqual([[], ["ban"]]);
      expect(idsOf(latestFirst(await readHeadlines(), start - 1))).toEqual(["later", "ban"]);
      expect(idsOf(latestFirst(await readHeadlines(), start))).toEqual(["ban", "later"]);

      jest.useFakeTimers({ now: start + 1000 });
      await refreshWith({});
      expect(scheduled()).toHaveLength(1);
      await markRead(["ban"]);
      expect(await unreadAt(start + 1000)).toEqual([]);
    });
  });

  it.each([
    ["no signal", () => Promise.reject(new Error("Network request failed"))],
    ["a refusal", async () => ({ ok: false, status: 503 })],
    ["a login page", async () => ({ ok: true, text: async () => "<html>" })],
  ])("changes nothing on %s", async (_, answer) => {
    const before = await readInboxState();
    jest.mocked(fetch).mockImplementation(answer);
    await refreshAlerts();
    expect(await readInboxState()).toEqual(before);
  });

  it("answers a burst of calls with one request, from the server's cursor", async () => {
    answerWith({});
    await Promise.all(Array.from({ length: 50 }, refreshAlerts));
    expect(jest.mocked(fetch).mock.calls).toEqual([
      [expect.stringContaining("/alerts?since=c&"), expect.anything()],
    ]);
  });
});
