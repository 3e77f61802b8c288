import { AxeBuilder } from "@axe-core/playwright";
import { stringsIn } from "@/preferences/translations";
import { NICOYA_AREA } from "@tests/support/drafts";
import { scriptFor } from "./support/editor";
import { closeSheet, legend } from "./support/map";
import { receiverOf } from "./support/receiver";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };

const USERS = [
  { device: "phone", viewport: PHONE, locale: "es-CR", theme: "light", units: "metric" },
  { device: "phone", viewport: PHONE, locale: "es-PA", theme: "dark", units: "imperial" },
  { device: "phone", viewport: PHONE, locale: "en-US", theme: "light", units: "metric" },
  { device: "phone", viewport: PHONE, locale: "en-US", theme: "dark", units: "imperial" },
  { device: "tablet", viewport: TABLET, locale: "es-PA", theme: "dark", units: "imperial" },
];

const OFF_QUEPOS = { lat: 9.3, lon: -84.3 };

/** Runs in the page: small or cut-off text, untranslated keys, and targets too small for a thumb. */
function layoutFaults() {
  return [...document.querySelectorAll("#root *")].flatMap((element) => {
    const { width, height } = element.getBoundingClientRect();
    const words = [...element.childNodes].map((node) => node.nodeValue ?? "").join("");
    const faults = {
      "small text": /\w/.test(words) && parseFloat(getComputedStyle(element).fontSize) < 15,
      "cut off":
        /\w/.test(words) &&
        element instanceof HTMLElement &&
        element.scrollWidth > element.clientWidth + 1,
      untranslated: /^[a-z]+(\.[a-zA-Z]+){1,2}$|{{/.test(words) && !element.closest("[role=link]"),
      "small target":
        element.matches("[role=button], [role=radio], [role=checkbox]") &&
        Math.min(width, height) < 43.9,
    };
    return Object.keys(faults)
      .filter((fault) => width > 0 && faults[fault])
      .map((fault) => `${fault}: ${element.textContent || element.ariaLabel}`);
  });
}

async function axeFaults(page) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).setLegacyMode();
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { device, viewport, locale, theme, units } of USERS) {
  test.describe(`on a ${device}, in ${locale}, ${theme}`, () => {
    test.use({ viewport, locale, hasTouch: true, permissions: ["geolocation"] });

    test("a trip from Quepos works offline, and every screen is accessible", async ({
      page,
      server,
    }, info) => {
      test.slow();
      const words = stringsIn(locale.slice(0, 2));
      const { links } = words.settings;
      const map = page.getByTestId("map");
      const tap = (name, role: any = "button", within = sheet(page)) =>
        within.getByRole(role, { name }).first().tap();
      const open = (name) => tap(name, "button", map);
      const back = () => tap(new RegExp(`^${words.common.back}$`));
      const type = (text) => sheet(page).locator("input").first().fill(text);
      async function inspect(name) {
        await expect(page.getByRole("progressbar", { name: words.common.loading })).toHaveCount(0);
        expect.soft(await axeFaults(page), name).toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        await page.screenshot({ path: info.outputPath(`${name}.png`) });
      }
      /** Taps each link in turn, inspects the screen that it opens, and comes back. */
      async function visit(screens) {
        for (const [name, link] of Object.entries(screens)) {
          const before = page.url();
          await tap(link);
          await expect(page).not.toHaveURL(before);
          await inspect(name);
        }
        for (let left = Object.keys(screens).length; left > 0; left--) await back();
      }

      const receiver = await receiverOf(page);
      const areaGeoJson = JSON.stringify(NICOYA_AREA);
      const alert = await scriptFor(server).create("alerts", { areaGeoJson });
      // The checkout screen would open the authority's site in a new tab.
      await page.addInitScript("window.open = () => null");
      await remember(page, "preferences", { theme, units });
      await page.goto("/");
      await expect(legend(page).getByTestId("tick")).toHaveCount(5);
      await inspect("first-map");

      await open(words.home.question);
      await type("que");
      await inspect("port");
      await tap("Quepos");
      await expect(sheet(page).getByRole("radio")).toHaveText(Array(5).fill(/\d\s[kKM]B/));
      await inspect("reach");
      await tap(words.home.save);
      await expect(legend(page)).toContainText(`${words.grids["sst-high"]} °`);
      await open(links.downloads);
      await tap(words.downloads.all);
      await expect(sheet(page)).toContainText(words.downloads.allDone, { timeout: 90_000 });
      await inspect("downloads");

      await goOffline(page, server);
      await page.goto("/");
      await open(words.today.title);
      await expect(sheet(page).getByTestId("next-tide")).toHaveCount(2);
      await inspect("today");
      await tap(words.tides.title);
      await expect(sheet(page)).toContainText(/Quepos.*\d:\d\d/);
      await inspect("tide");
      await visit({ stations: "Quepos" });
      await closeSheet(page);

      await open(words.layers.days.earlier);
      await inspect("week");
      await open(words.layers.days.present);
      await tap(words.layers.quick.wind.label, "radio", map);
      await expect(page.getByTestId("scale-wind")).toBeVisible();
      await inspect("wind");
      await tap(words.layers.quick.sst.label, "radio", map);

      await open(words.layers.title);
      await inspect("layers");
      await tap(words.layers.tabs.overlay, "radio");
      await inspect("overlay");
      await tap(words.layers.tabs.tools, "radio");
      await inspect("tools");
      await visit({ colours: words.layers.colours });
      await visit({ "my-water": words.layers.myWater });
      await visit({ area: words.layers.area });
      await closeSheet(page);

      await page.touchscreen.tap(viewport.width / 2 - 30, viewport.height / 2 + 100);
      await expect(sheet(page)).toContainText(/\d{3}°/);
      await inspect("probe");
      await closeSheet(page);

      await open(words.search.title);
      await type("9,30,85,00");
      await expect(sheet(page)).toContainText(words.search.problems.ambiguous);
      await inspect("search");
      // The demo sea changes daily, but its colour always breaks near the shore.
      await type(`${OFF_QUEPOS.lat}, ${OFF_QUEPOS.lon}`);
      await expect(sheet(page)).not.toContainText(words.search.problems.ambiguous);
      await tap(words.search.readAs.degrees);
      await tap(words.probe.breakOf.chl);
      await expect(sheet(page).getByTestId("break")).toContainText(words.probe.breakOf.chl);
      await inspect("break");
      await tap(words.probe.save);
      await type("El Corte de los Dorados, frente a Quepos");
      await inspect("point-form");
      await tap(words.common.save);
      await expect(sheet(page).getByRole("heading", { name: "El Corte" })).toBeVisible();
      await closeSheet(page);

      await open(links.points);
      await inspect("points");
      await tap("El Corte");
      await expect(sheet(page).getByRole("heading", { name: "El Corte" })).toBeVisible();
      await inspect("point");
      await expect
        .soft(sheet(page).getByRole("button", { name: words.points.edit }))
        .toBeInViewport({ ratio: 1, timeout: 2000 });
      await back();
      await tap(words.points.select);
      await tap("El Corte", "checkbox");
      await inspect("selection");
      await closeSheet(page);

      await open(words.settings.more);
      await inspect("more");
      await visit({ species: links.species, fish: /[A-Z][a-z]+us [a-z]+$/ });
      await visit({ regulations: links.regulations, rule: words.regulations.unconfirmed });
      await visit({ licenses: links.licenses, "license-form": words.licenses.store });
      await tap(links.licenses);
      await visit({ checkout: words.licenses.buy });
      await back();
      await visit({ guide: links.guide });
      await visit({ about: links.about });
      await closeSheet(page);

      await open(words.alerts.title);
      await inspect("inbox");
      await visit({ alert: alert.title });
      await visit({ "alert-settings": words.alerts.settings });
      await closeSheet(page);

      await open(words.edges.title);
      await sheet(page).getByTestId("edge").first().tap();
      await inspect("edges");
      await tap(words.edges.steer);
      await receiver.report(OFF_QUEPOS, { speed: 10, heading: 215 });
      await open(words.points.mark);
      await expect(page.getByTestId("under-way")).toContainText(/\d{3}°/);
      await inspect("under-way");
    });
  });
}
