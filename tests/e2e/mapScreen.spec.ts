import { stringsIn } from "@/preferences/translations";
import {
  closeSheet,
  drag,
  legend,
  legendRange,
  probedValue,
  reading,
  valueOnMap,
} from "./support/map";
import { press } from "./support/press";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const words = stringsIn("es");
const QUEPOS = {
  name: "Quepos",
  lat: 9.42,
  lon: -84.17,
  country: "CR",
  reachNmi: 60,
  utcOffsetMinutes: -360,
};

const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((element) => element.getBoundingClientRect().toJSON()));
const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The share of the screen's height between the strip and what lies at its foot. */
async function openShare(page, foot) {
  const [[strip], [below]] = [await boxesOf(legend(page)), await boxesOf(foot)];
  return (below.top - strip.bottom) / page.viewportSize().height;
}

test.use({ locale: "es-CR" });

test("with two layers in Spanish the sea keeps its room, and no control cuts a label", async ({
  page,
}) => {
  await remember(page, "home-port", { dismissed: true });
  await remember(page, "layer-choices", {
    base: "sst",
    overlay: "chl",
    opacity: 0.5,
    breaks: null,
  });
  await page.goto("/");
  await expect(page.getByTestId(/^scale-/)).toHaveCount(2);
  expect(await openShare(page, page.getByTestId("bar"))).toBeGreaterThanOrEqual(0.75);

  const expectClearLabels = () =>
    expect(async () => {
      const labels = await boxesOf(page.getByTestId(/-label$/));
      const controls = await boxesOf(
        page.locator("[role=button], [role=radio], [data-testid=legend]"),
      );
      expect(labels.length).toBeGreaterThan(1);
      expect(labels.filter((label) => controls.some((control) => overlap(label, control)))).toEqual(
        [],
      );
    }).toPass({ timeout: 30_000 });
  await drag(page, { x: 250, y: 250 }, { x: 170, y: 330 });
  await expectClearLabels();

  await page.goto("/place/water/8.7,-84.8");
  await expect(page.getByTestId(/^scale-/)).toHaveCount(2);
  for (const shown of ["sst", "chl", "bathy"].map((id) => reading(page, id)))
    await expect(shown).toBeInViewport({ ratio: 1 });
  await expect(sheet(page).getByRole("button", { name: "Guardar punto" })).toBeInViewport({
    ratio: 1,
  });
  await expect.poll(() => openShare(page, sheet(page))).toBeGreaterThanOrEqual(0.5);
  await expectClearLabels();
});

test("offline, the week steps and plays in HD under one scale, and the wind until it runs out", async ({
  page,
  server,
}) => {
  await remember(page, "home-port", { port: QUEPOS, dismissed: true });
  await remember(page, "map-camera", { lat: 8.7, lon: -84.6, zoom: 8 });
  await remember(page, "layer-choices", { overlay: "sst-high" });
  await remember(page, "preferences", { theme: "light" });
  await page.goto("/downloads");
  for (const name of ["Descargar Temperatura HD", "Descargar Clorofila HD"])
    await sheet(page).getByRole("button", { name }).click();
  await sheet(page).getByRole("button", { name: words.downloads.all }).click();
  await expect(sheet(page)).toContainText(words.downloads.allDone, { timeout: 90_000 });
  await goOffline(page, server);

  await page.goto("/place/water/8.7,-84.6");
  await expect(legend(page)).toContainText("Temperatura HD");
  const [scale, latest] = [
    await legendRange(page, "sst"),
    await reading(page, "sst").textContent(),
  ];
  for (let back = 0; back < 6; back++) await press(page, "Un día antes");
  await expect(page.getByRole("button", { name: "Un día antes" })).toBeDisabled();
  await expect(reading(page, "sst")).not.toHaveText(latest);
  const chip = page.getByRole("button", { name: "Ver el último día" });
  const oldest = await chip.textContent();
  await expect(legend(page)).toContainText(new RegExp(`HD.*${oldest.match(/\d+ \w+/)} ·`));
  expect(await legendRange(page, "sst")).toEqual(scale);
  await press(page, "Ver pasar la semana");
  await expect(chip.filter({ hasText: oldest })).toHaveCount(0);
  await page.reload();
  await expect(reading(page, "sst")).toHaveText(latest);

  await page.getByRole("radio", { name: "Viento" }).click();
  await expect(legend(page)).toContainText(/Viento nudos.*≥70Modelo de hace \d+\sh/);
  await press(page, "Horas después");
  await expect(reading(page, "waves")).toContainText(/\d m/);
  const knots = await probedValue(page, "wind");
  await closeSheet(page);
  await expect(async () => {
    // Of a few pixels, as one may lie under an arrow.
    const errors = [];
    for (const [x, y] of [
      [180, 320],
      [192, 328],
      [170, 334],
    ])
      errors.push(Math.abs((await valueOnMap(page, "wind", { x, y })) - knots));
    expect(errors.some((error) => error < 1.5)).toBe(true);
  }).toPass({ timeout: 30_000 });

  await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
  await page.reload();
  await expect(legend(page)).toContainText("Aún no hay pronóstico");
  await expect(page.getByTestId("scale-wind")).toHaveCount(0);
  await page.getByRole("radio", { name: "Color" }).click();
  await expect(legend(page)).toContainText("Clorofila HD");
});
