import { decode } from "fast-png";
import { HOUR_MS } from "@/ocean/calendar";
import { NICOYA_AREA } from "@tests/support/drafts";
import { draftAlert, scriptFor, signInAsEditor } from "./support/editor";
import { expect, goOffline, goOnline, remember, sheet, test, toggle } from "./support/test";

const button = (page, name) => page.getByRole("button", { name }).filter({ visible: true });
const notified = (page) => page.evaluate(() => Notification.titles);

/** A headless browser shows no notifications, so this notes the ones that the app raises. */
function recordNotifications(page, permission) {
  return page.addInitScript((permission) => {
    const titles = [];
    function Recorded(title) {
      titles.push(title);
      this.close = () => {};
    }
    Object.assign(window, { Notification: Object.assign(Recorded, { permission, titles }) });
  }, permission);
}

/** How much of the screen has the magenta that outlines an alert's area. */
async function outlinePixels(page) {
  const { data, channels } = decode(await page.screenshot());
  let count = 0;
  for (let at = 0; at < data.length; at += channels) {
    if (data[at] === 0xd6 && data[at + 1] === 0x14 && data[at + 2] === 0x9b) count++;
  }
  return count;
}

test("acceptance check 1: a fresh install has SST, and nothing of the user's", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByTestId("legend")).toContainText("°C");
  await expect(page.getByTestId("legend")).toContainText(/[A-Z][a-z]{2} \d{1,2}/);
  await button(page, /^Alerts$/).click();
  await expect(sheet(page)).toContainText("No alerts");
  await page.goto("/points");
  await expect(sheet(page)).toContainText("Long-press the map to save a point.");
  await page.goto("/licenses");
  await expect(sheet(page)).toContainText(/No licenses/);
});

test("acceptance check 10: a red tide is pushed, listed and drawn", async ({
  page,
  browser,
  server,
}) => {
  await recordNotifications(page, "granted");
  await remember(page, "home-port", { port: null, dismissed: true });
  const registered = new Promise((heard) =>
    page.on("websocket", (socket) => socket.on("framereceived", heard)),
  );
  await page.goto("/inbox");
  await expect(sheet(page)).toContainText("No alerts");
  await registered;
  await button(page, "Close").click();
  // From here only a push can bring the alert.
  server.setFaults({ only: /^\/alerts/, refuse: 503 });

  const editor = await signInAsEditor(await browser.newPage(), server);
  const GeoJSON = JSON.stringify({ type: "Feature", properties: {}, geometry: NICOYA_AREA });
  await draftAlert(editor, "Red tide", { Title: "Nicoya bloom", Text: "No shellfish.", GeoJSON });
  await button(editor, "Send alert").click();

  await button(page, "Alerts, 1 unread").click();
  await button(page, "Nicoya bloom").click();
  await expect(sheet(page)).toContainText("No shellfish.");
  expect(await outlinePixels(page)).toBeLessThan(100);
  await button(page, "Show on map").click();
  await expect.poll(() => outlinePixels(page)).toBeGreaterThan(1000);
  await expect(page.getByText("Nicoya bloom")).toBeVisible();
  await expect(button(page, /^Alerts$/)).toBeVisible();

  server.setFaults({});
  await editor.getByRole("link", { name: "Nicoya bloom" }).click();
  await editor.getByRole("link", { name: "Delete" }).click();
  await button(editor, "Delete").click();
  await expect.poll(() => outlinePixels(page)).toBe(0);
  expect(await notified(page)).toEqual(["Nicoya bloom"]);
  await editor.close();
});

test("a muted type stays muted after a restart, and still reaches the inbox", async ({
  page,
  server,
}) => {
  await recordNotifications(page, "granted");
  await page.goto("/inbox");
  await expect(sheet(page)).toContainText("No alerts");
  await button(page, "Alert settings").click();
  await toggle(page, "Tournament");
  await expect(page.getByRole("switch", { name: "Tournament" })).not.toBeChecked();
  await page.goto("/inbox");

  await scriptFor(server).create("alerts", { type: "tournament", title: "Quepos Open" });
  await scriptFor(server).create("alerts", { type: "weather", title: "Quepos squall" });
  await expect(button(page, "Quepos")).toHaveText([/squall.*New/, /Open.*New/]);
  await expect.poll(() => notified(page)).toEqual(["Quepos squall"]);

  await button(page, "Mark all as read").click();
  await expect(sheet(page)).not.toContainText("New");
});

test("a ban that starts in May says so in January, and is raised again with no signal", async ({
  page,
  server,
}) => {
  await recordNotifications(page, "granted");
  await page.clock.install({ time: "2090-01-15T12:00-06:00" });
  await scriptFor(server).create("alerts", {
    type: "ban",
    title: "Gulf ban",
    validFrom: "2090-05-01T00:00:00-06:00",
    areaGeoJson: JSON.stringify(NICOYA_AREA),
  });
  await page.goto("/inbox");
  await expect(button(page, "Gulf ban")).toContainText("Starts May 1");
  await goOffline(page, server);
  await button(page, "Gulf ban").click();
  await expect(sheet(page)).toContainText("Further notice");
  await button(page, "Back").click();
  await expect(button(page, "Gulf ban")).not.toContainText("New");
  await button(page, "Gulf ban").click();
  await button(page, "Show on map").click();
  await expect(page.getByText("Gulf ban (not in force today)")).toBeVisible();
  await expect(button(page, /^Alerts$/)).toBeVisible();

  await page.clock.setSystemTime("2090-05-01T00:00-06:00");
  await expect(async () => {
    await page.clock.fastForward("01:00");
    await expect(button(page, "Alerts, 1 unread")).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(page.getByText("Gulf ban", { exact: true })).toBeVisible();
  await button(page, "Alerts, 1 unread").click();
  await expect(button(page, "Gulf ban")).toContainText(/New.*In force/);
  expect(await notified(page)).toEqual(["Now in force: Gulf ban"]);
});

test("with push refused and notifications denied, the inbox still catches up", async ({
  page,
  server,
}) => {
  await recordNotifications(page, "denied");
  await page.routeWebSocket("**/push", (socket) => socket.close());
  const editor = scriptFor(server);
  const ban = await editor.create("alerts", { type: "ban", title: "Gulf ban" });
  const bloom = await editor.create("alerts", {
    title: "Gulf bloom",
    validFrom: "2020-01-01T00:00:00Z",
  });
  await page.goto("/inbox");
  await expect(sheet(page)).toContainText("Notifications are off");
  await expect(button(page, "Gulf")).toHaveCount(2);

  await goOffline(page, server);
  await editor.remove("alerts", ban.id);
  await editor.edit("alerts", bloom, { validTo: new Date(Date.now() - HOUR_MS).toISOString() });
  await editor.create("alerts", { type: "weather", title: "Gulf wind" });
  await page.reload();
  await expect(button(page, "Gulf")).toHaveText([/bloom/, /ban/]);

  await goOnline(page, server);
  await button(page, "Check now").click();
  await expect(button(page, "Gulf")).toHaveText([/wind/, /bloom.*Ended/]);
  const colourOf = (text) =>
    sheet(page)
      .getByText(text)
      .evaluate((node) => getComputedStyle(node).color);
  expect(await colourOf("Gulf bloom")).toBe(await colourOf("Last checked"));
  expect(await colourOf("Gulf wind")).not.toBe(await colourOf("Last checked"));
});
