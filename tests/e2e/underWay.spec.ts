import { computeDestinationPoint } from "geolib";
import { scriptFor } from "./support/editor";
import { drag, legend, legendRange, onScreen } from "./support/map";
import { receiverOf } from "./support/receiver";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const QUEPOS = { name: "Quepos", lat: 9.4306, lon: -84.1623 };
const HOME = { port: { ...QUEPOS, country: "CR", reachNmi: 60, utcOffsetMinutes: -360 } };
const OFF_THE_DOCK = { lat: 9.41, lon: -84.2 };

const strip = (page) => page.getByTestId("under-way");
const stored = (page, key) => page.evaluate((name) => JSON.parse(localStorage[name]), key);
const button = (page, name) =>
  page.getByRole("button", { name, exact: true }).filter({ visible: true });

function ahead(from, metres, heading) {
  const { latitude, longitude } = computeDestinationPoint(from, metres, heading);
  return { lat: latitude, lon: longitude };
}

async function expectFollowed(page, boat) {
  await expect(async () => {
    const { x, y } = onScreen(await stored(page, "map-camera"), boat);
    const card = await strip(page).boundingBox();
    expect(Math.abs(x - 180)).toBeLessThan(15);
    expect(y).toBeGreaterThan(card.y + card.height + 80);
    expect(y).toBeLessThan(480);
  }).toPass({ timeout: 30_000 });
}

test.describe("in Spanish", () => {
  test.use({ locale: "es-CR", permissions: ["geolocation"] });

  test("a trip to the best edge and home, offline, with a lost fix and a restart", async ({
    page,
    server,
  }) => {
    await remember(page, "home-port", HOME);
    await remember(page, "preferences", { theme: "light" });
    await remember(page, "layer-choices", { overlay: "sst-high" });
    const receiver = await receiverOf(page);
    await receiver.report(QUEPOS);
    await page.goto("/downloads");
    await button(page, /Descargar todo/).click();
    await expect(sheet(page)).toContainText("No hay nada nuevo", { timeout: 90_000 });
    await goOffline(page, server);
    await page.goto("/");

    await button(page, /frentes/i).click();
    await expect(sheet(page)).toContainText("Hasta 60 mn de Quepos");
    // The demo sea changes daily, and the run below needs ten miles of water.
    const best = sheet(page)
      .getByTestId("edge")
      .filter({ hasText: /\d\d,\d mn al/ })
      .first();
    await expect(best).toContainText(/\d\. Frente de .* mn al \d{3}° V · .*(h|min).* en .* km/);
    const heading = Number((await best.innerText()).match(/(\d{3})° V/)[1]);
    await best.click();
    await button(page, "Ir a este lugar").click();
    await expect(sheet(page)).toHaveCount(0);
    const { target } = await stored(page, "steering");

    const running = { speed: 10.3, heading };
    const shortOf = (nmi) => ahead(target, nmi * 1852, heading + 180);
    await receiver.report(shortOf(6), running);
    await expect(strip(page)).toContainText(new RegExp(`20 nudos.*6,0 mn.*${heading}° V.*18 min`));
    await expect(strip(page).getByTestId("run-forecast")).toContainText(/\d nudos/);
    await expectFollowed(page, shortOf(6));
    const variable = (await stored(page, "layer-choices")).base;
    const colours = await legendRange(page, variable);
    for (const nmi of [5.5, 5, 4.5, 4, 3.5, 3]) {
      await receiver.report(shortOf(nmi), running);
      await expect(strip(page)).toContainText(`${nmi.toFixed(1).replace(".", ",")} mn`);
    }
    await expectFollowed(page, shortOf(3));
    expect(await legendRange(page, variable)).toEqual(colours);
    expect((await strip(page).boundingBox()).height).toBeLessThan(640 / 4);

    await page.clock.install();
    await page.reload();
    await expect(strip(page)).toContainText("Frente de");
    await receiver.report(shortOf(2.5), running);
    await expect(strip(page)).toContainText("2,5 mn");
    expect((await stored(page, "trail")).legs.at(-1).points).toHaveLength(8);
    await expect(button(page, "Dejar de seguir el bote")).toBeVisible();

    await receiver.lose();
    await page.clock.fastForward("12:00");
    await expect(strip(page)).toContainText("Sin GPS. Última posición hace 12 min");
    await expect(strip(page)).not.toContainText("°");
    await page.mouse.click(150, 330);
    await expect(sheet(page)).toContainText("Desde Quepos");
    await page.goBack();

    await expect(async () => {
      await receiver.report(target);
      await expect(strip(page)).toContainText("Ya llegó", { timeout: 1000 });
    }).toPass({ timeout: 30_000 });
    await button(page, "Marcar").click();
    await expect(button(page, "Deshacer")).toBeVisible();
    await button(page, "Quitar el destino").click();
    await button(page, "Al puerto").click();
    await receiver.report(OFF_THE_DOCK, { speed: 10.3, heading: 61 });
    await expect(strip(page)).toContainText(/Quepos.*2,6 mn.*061° V.*8 min/);
    await expect(strip(page)).not.toContainText("tierra");
    await expectFollowed(page, OFF_THE_DOCK);
  });
});

test("from refused location to a line over land and a red tide", async ({ page, server }) => {
  const ring = [
    [-85, 9.5],
    [-84.7, 9.5],
    [-84.7, 9.9],
    [-85, 9.9],
    [-85, 9.5],
  ];
  const areaGeoJson = JSON.stringify({ type: "Polygon", coordinates: [ring] });
  await scriptFor(server).create("alerts", { areaGeoJson, validFrom: new Date().toISOString() });
  await remember(page, "home-port", HOME);
  await remember(page, "preferences", { theme: "dark", bearings: "magnetic" });
  const receiver = await receiverOf(page);
  await page.goto("/edges");
  await expect(sheet(page)).toContainText("Nearest blue water");
  await button(page, "How to read this").last().click();
  await expect(sheet(page)).toContainText(/Sea temperature.*Chlorophyll.*Bottom depth.*Waves/);
  await button(page, "Back").click();
  await button(page, "Close").click();
  await expect(legend(page).getByTestId("tick").first()).toBeVisible();
  await expect(button(page, /^Alerts.*1/)).toBeVisible();
  await goOffline(page, server);

  await page.context().grantPermissions([]);
  await button(page, "My position").click();
  await expect(page.getByText("Location is not allowed")).toBeVisible();
  await page.context().grantPermissions(["geolocation"]);
  await receiver.report({ lat: 25.7, lon: -80.1 });
  await button(page, "Retry").click();
  await expect(strip(page)).toContainText("You are outside the area");

  const offSamara = { lat: 9.82, lon: -85.6 };
  await receiver.report(offSamara, { speed: 3.6, heading: 120 });
  await expect(strip(page)).toContainText(/7\.0 kn.*12[23]° M/);
  await expectFollowed(page, offSamara);
  await button(page, "Home").click();
  await expect(strip(page)).toContainText("The straight line crosses land");
  await expect(strip(page)).toContainText("The line crosses: Red tide");
  const inTheGulf = { lat: 9.55, lon: -84.9 };
  await receiver.report(inTheGulf, { speed: 9, heading: 100 });
  await expect(strip(page)).toContainText(/You are inside.*Red tide/, { timeout: 10_000 });
  await expectFollowed(page, inTheGulf);
  await drag(page, { x: 150, y: 360 }, { x: 230, y: 400 });
  await expect(button(page, "My position")).toBeVisible();
  await button(page, /You are inside.*Red tide/).click();
  await expect(sheet(page)).toContainText("Do not gather shellfish.");
});
