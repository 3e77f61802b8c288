import { markRead } from "@/alerts/inbox";
import { setTypeEnabled } from "@/alerts/mutedTypes";
import { receivePushed, refreshAlerts } from "@/alerts/refresh";
import { readInboxState } from "@/alerts/tables";
import { alertsTable } from "@/content/alerts";
import { DAY_MS, HOUR_MS } from "@/ocean/calendar";
import { setPreferences } from "@/preferences/preferences";
import { answerWith, installInbox, notifiedTitles, publishedAlert } from "@tests/support/inbox";
import * as notifications from "@tests/support/notifications";

jest.mock("expo-notifications", () => jest.requireActual("@tests/support/notifications"));

const refreshWith = (reply) => (answerWith(reply), refreshAlerts());
const unreadIds = async () => (await readInboxState()).unreadIds;
const ago = (ms) => new Date(Date.now() - ms).toISOString();

beforeEach(installInbox);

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
