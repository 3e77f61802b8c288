import type { Page } from "@playwright/test";
import { decode } from "fast-png";
import { openGrid } from "@/ocean/grid/reader";
import { colourOf } from "@/ocean/picture/palette";
import { expect, sheet } from "./test";

export const CENTRE = { x: 180, y: 320 };

export const legend = (page: Page) => page.getByTestId("legend");

/** Web Mercator, worked out here so that the app's own projection is checked too. */
export function onScreen(camera, { lat, lon }) {
  const world = 512 * 2 ** camera.zoom;
  const northing = (degrees) => Math.log(Math.tan(Math.PI / 4 + (degrees * Math.PI) / 360));
  return {
    x: CENTRE.x + ((lon - camera.lon) / 360) * world,
    y: CENTRE.y - ((northing(lat) - northing(camera.lat)) / (2 * Math.PI)) * world,
  };
}

/** Opens the app afresh with this remembered view. */
export async function lookAt(page: Page, camera, path = "/") {
  // Stored as the new page starts: the old one saves its own view whenever its map comes to rest.
  const storing = await page.addInitScript(
    (json) => localStorage.setItem("map-camera", json),
    JSON.stringify(camera),
  );
  await page.goto(path);
  await storing.dispose();
  await expect(legend(page).getByTestId("tick").first()).toBeVisible();
}

/** A function that gives the screen's red, green and blue at a point. */
export async function readPixels(page: Page) {
  const { data, width, channels } = decode(await page.screenshot());
  return ({ x, y }) => {
    const at = (Math.floor(y) * width + Math.floor(x)) * channels;
    return [...data.subarray(at, at + 3)];
  };
}

export const colourAt = async (page: Page, point = CENTRE) => (await readPixels(page))(point);

export const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

export const numbersIn = (text) =>
  text.match(/-?\d[\d,]*(\.\d+)?/g).map((n) => Number(n.replaceAll(",", "")));

export async function legendRange(page: Page, layerId) {
  const ticks = await page.getByTestId(`scale-${layerId}`).getByTestId("tick").allInnerTexts();
  const values = ticks.flatMap(numbersIn);
  return { min: values[0], max: values.at(-1) };
}

/** What a user would read for a colour from the legend; NaN for a colour that is not on it. */
export function valueOfColour(layerId, { min, max }, colour) {
  const values = Array.from({ length: 253 }, (_, at) =>
    layerId === "chl" ? min * (max / min) ** (at / 252) : min + ((max - min) * at) / 252,
  );
  const distances = values.map((value) => {
    const byDay = colourOf(layerId, { min, max }, value).match(/\d+/g).map(Number);
    const byNight = byDay.map((channel) => channel * 0.7);
    return Math.min(apart(byDay, colour), apart(byNight, colour));
  });
  const nearest = Math.min(...distances);
  return nearest > 12 ? NaN : values[distances.indexOf(nearest)];
}

export async function valueOnMap(page: Page, layerId, point = CENTRE) {
  return valueOfColour(layerId, await legendRange(page, layerId), await colourAt(page, point));
}

export const reading = (page: Page, key) => sheet(page).getByTestId(`reading-${key}`);

export const probedValue = async (page: Page, key) =>
  numbersIn(await reading(page, key).innerText())[0];

export async function closeSheet(page: Page) {
  await sheet(page)
    .getByRole("button", { name: /^(Close|Cerrar)$/ })
    .click();
  await expect(sheet(page)).toHaveCount(0);
}

export async function openPicker(page: Page, tab) {
  await page.getByRole("button", { name: "Layers" }).click();
  await sheet(page).getByRole("radio", { name: tab, exact: true }).click();
}

export async function pickLayer(page: Page, name, { overlay = false } = {}) {
  await openPicker(page, overlay ? "Overlay" : "Layer");
  const row = sheet(page).getByRole(overlay ? "checkbox" : "radio", { name });
  await row.click();
  await expect(row).toContainText(/\d (km|nmi)/);
  await closeSheet(page);
}

export async function typePosition(page: Page, text) {
  await page.getByRole("button", { name: "Search", exact: true }).click();
  await page.getByLabel("Place or position").fill(text);
  await page.keyboard.press("Enter");
}

export async function drag(page: Page, from, to, { release = true } = {}) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  if (release) await page.mouse.up();
}

export async function slide(page: Page, name, points) {
  const handle = sheet(page).getByRole("slider", { name });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  const from = { x: x + width / 2, y: y + height / 2 };
  await drag(page, from, { ...from, x: from.x + points });
}

export async function publishedGrid(server, layerId, variant = "standard") {
  const layers = await (await fetch(`${server.directUrl}/layers`)).json();
  const { url } = layers
    .find(({ id }) => id === layerId)
    .grids.find((grid) => grid.variant === variant);
  return openGrid(new Uint8Array(await (await fetch(server.directUrl + url)).arrayBuffer()));
}
