import type { Page } from "@playwright/test";
import { openGrid } from "@/ocean/grid/reader";
import { sampleGrid } from "@/ocean/sample";
import { legend, probedValue } from "./support/map";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const OFF_QUEPOS = { lat: 9.1, lon: -84.5 };

const choose = (page: Page, name, role: "button" | "radio" = "button") =>
  sheet(page).getByRole(role, { name }).click();

const storedPort = (page: Page) => page.evaluate(() => JSON.parse(localStorage["home-port"]).port);

const storedFiles = (page: Page) =>
  page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("grids");
    return (await Array.fromAsync((folder as any).keys())).join();
  });

/** The week of HD temperature for the area that the app last asked for, newest first. */
async function askedWeek(server) {
  const { url } = server.requests.findLast(({ url }) => url.startsWith("/layers?area="));
  const [{ grids }] = await (await fetch(server.directUrl + url)).json();
  return [grids[1], ...grids[1].history];
}

test("four taps and a typed port put HD on the map, and its week steps offline after a restart", async ({
  page,
  server,
}) => {
  await page.goto("/");
  await expect(page.getByTestId("home-port-card")).toContainText("not for navigation");
  await press(page, "Where do you fish from?");
  await expect(page.getByLabel("Port or town")).toBeFocused();
  await page.keyboard.type("QUEPOS");
  await choose(page, "Quepos");
  await expect(sheet(page).getByRole("radio")).toHaveText(Array(5).fill(/B now · .*B a month/));
  await choose(page, "120 nautical miles", "radio");
  await press(page, "Save and download");
  await expect(legend(page)).toContainText("Temperature HD °C");
  await expect(page.getByTestId("home-port-card")).toBeHidden();

  await press(page, "Downloads");
  await expect(sheet(page)).toContainText("7 layers ready");
  await expect(page.getByTestId("data-used")).toContainText(/[\d.]+\sMB/);
  const week = await askedWeek(server);
  expect(week).toHaveLength(7);
  for (const { checksum } of week)
    await expect.poll(() => storedFiles(page)).toContain(`${checksum}.grid`);
  await expect.poll(() => storedFiles(page)).not.toContain(".part");

  await goOffline(page, server);
  await page.goto(`/place/water/${OFF_QUEPOS.lat},${OFF_QUEPOS.lon}`);
  for (const [age, { url }] of week.entries()) {
    if (age > 0) await press(page, "Day before");
    const file = await (await fetch(server.directUrl + url)).arrayBuffer();
    const { value } = sampleGrid(openGrid(new Uint8Array(file)), OFF_QUEPOS);
    await expect
      .poll(async () => Math.abs((await probedValue(page, "sst")) - value))
      .toBeLessThan(0.051);
    await expect(legend(page)).toContainText("Temperature HD °C");
  }
  await expect(page.getByRole("button", { name: "Day before" })).toBeDisabled();
  await page.goto("/tide");
  await expect(sheet(page)).toContainText("Quepos");
});

test("moving the home port keeps the old area until the new one has arrived, then frees it", async ({
  page,
  server,
}) => {
  const port = {
    ...OFF_QUEPOS,
    name: "Quepos",
    country: "CR",
    reachNmi: 25,
    utcOffsetMinutes: -360,
  };
  await remember(page, "home-port", { port });
  await page.goto("/downloads");
  await expect(sheet(page)).toContainText("7 layers ready");
  const old = await askedWeek(server);

  server.setFaults({ only: /\/grids\//, refuse: 500 });
  await choose(page, "Home port");
  await press(page, "Change port");
  await page.getByLabel("Port or town").fill("limon, costa rica");
  await choose(page, /(?<!de )Limón/);
  await press(page, "Save and download");
  await press(page, "Downloads");
  await expect(page.getByTestId("download-sst-high")).toContainText(/failed.*still works/);
  await expect(sheet(page)).toContainText("your home waters have not come yet");
  expect(await storedFiles(page)).toContain(old[0].checksum);

  server.setFaults({});
  await page.reload();
  await expect(sheet(page)).toContainText("7 layers ready");
  expect(await storedFiles(page)).toContain((await askedWeek(server))[0].checksum);
  for (const { checksum } of old)
    await expect.poll(() => storedFiles(page)).not.toContain(checksum);
});

test.describe("in Spanish, at a landing that is in no list", () => {
  const geolocation = { latitude: 9.77, longitude: -84.63 };
  test.use({ locale: "es-CR", geolocation, permissions: ["geolocation"] });

  test("the card can be dismissed, and the port set later by map or position, and removed", async ({
    page,
    server,
  }) => {
    await page.addInitScript(() => {
      navigator.storage.persist = async () => ((localStorage.asked = "storage"), false);
    });
    await page.goto("/");
    await press(page, "Ahora no");
    await page.reload();
    await press(page, "Descargas");
    await expect(page.getByTestId("download-sst")).toContainText("listo");
    expect(server.requests.filter(({ url }) => /area=|wind/.test(url))).toEqual([]);

    await page.evaluate(() => {
      const prompt = async () => (localStorage.asked += ", install");
      dispatchEvent(Object.assign(new Event("beforeinstallprompt"), { prompt }));
    });
    await press(page, "Instalar la app");
    expect(await page.evaluate(() => localStorage.asked)).toBe("storage, install");

    await choose(page, "Puerto de salida");
    await choose(page, "Marcar en el mapa");
    await page.getByTestId("map").click({ position: { x: 180, y: 320 } });
    await expect(page.getByLabel("Nombre del lugar")).toBeVisible();
    await choose(page, "Atrás");
    await choose(page, "Atrás");
    await choose(page, "Usar mi posición");
    await page.getByLabel("Nombre del lugar").fill(" La Playita ");
    await press(page, "Guardar y descargar");
    await expect
      .poll(() => storedPort(page))
      .toEqual({
        name: "La Playita",
        lat: 9.77,
        lon: -84.63,
        country: "CR",
        reachNmi: 60,
        utcOffsetMinutes: -360,
      });

    await press(page, "Descargas");
    await choose(page, "La Playita");
    await press(page, "Quitar el puerto de salida");
    await press(page, "Quitar");
    await expect(sheet(page)).toHaveCount(0);
    await expect(page.getByTestId("home-port-card")).toBeHidden();
    expect(await storedPort(page)).toBeNull();
  });
});
