import { AxeBuilder } from "@axe-core/playwright";
import { stringsIn } from "@/preferences/translations";
import { NICOYA_AREA } from "@tests/support/drafts";
import { scriptFor } from "./support/editor";
import { closeSheet, legend } from "./support/map";
import { expect, goOffline, remember, sheet, test } from "./support/test";

const PHONE = { width: 360, height: 640 };
const TABLET = { width: 820, height: 1180 };

const USERS = [
  { device: "phone", viewport: PHONE, locale: "es-CR", theme: "light", units: "metric" },
  { device: "phone", viewport: PHONE, locale: "en-US", theme: "dark", units: "imperial" },
  { device: "tablet", viewport: TABLET, locale: "es-PA", theme: "dark", units: "imperial" },
  { device: "tablet", viewport: TABLET, locale: "en-US", theme: "light", units: "metric" },
];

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

for (const { device, viewport, locale, theme, units } of USERS) {
  test.describe(`on a ${device}, in ${locale}, ${theme}`, () => {
    const quepos = { latitude: 9.42, longitude: -84.18 };
    test.use({
      viewport,
      locale,
      hasTouch: true,
      geolocation: quepos,
      permissions: ["geolocation"],
    });

    test("a trip from Quepos works offline, and every screen is accessible", async ({
      page,
      server,
    }, info) => {
      test.slow();
      const words = stringsIn(locale.slice(0, 2));
      const tap = (role, name, within = sheet(page)) =>
        within.getByRole(role, { name }).first().tap();
      async function inspect(name) {
        await expect(page.getByRole("progressbar", { name: words.common.loading })).toHaveCount(0);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const serious = violations.filter(
          ({ impact }) => impact === "serious" || impact === "critical",
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
        await page.screenshot({ path: info.outputPath(`${name}.png`) });
      }

      const editor = scriptFor(server);
      const alert = await editor.create("alerts", { areaGeoJson: JSON.stringify(NICOYA_AREA) });
      // The checkout screen would open the authority's site in a new tab.
      await page.addInitScript("window.open = () => null");
      await remember(page, "preferences", { theme, units });
      await page.goto("/");
      await expect(legend(page).getByTestId("tick")).toHaveCount(5);
      await inspect("map");

      await tap("button", words.settings.links.tide, page);
      await tap("button", words.tides.chooseStation);
      await sheet(page).getByText("Quepos").tap();
      await expect(sheet(page)).toContainText(/Quepos.*\d:\d\d/);
      await closeSheet(page);
      await tap("button", words.layers.title, page);
      await inspect("layers");
      await tap("radio", words.layers.tabs.overlay);
      await tap("checkbox", words.grids["sst-high"]);
      await expect(legend(page)).toContainText(new RegExp(`${words.grids["sst-high"]} °`));
      await inspect("overlay");
      await closeSheet(page);
      await tap("button", words.settings.links.downloads, page);
      await tap("button", words.downloads.all);
      await expect(sheet(page)).toContainText(words.downloads.allDone);
      await inspect("downloads");

      await goOffline(page, server);
      await page.goto("/");
      await tap("button", words.layers.title, page);
      await tap("radio", words.layers.tabs.tools);
      await tap("radio", words.layers.breakVariables.sst);
      await inspect("tools");
      await closeSheet(page);
      await page.touchscreen.tap(viewport.width / 2, viewport.height / 2 + 120);
      await expect(sheet(page)).toContainText(/\d{3}°/);
      await inspect("probe");
      await tap("button", words.probe.breakOf.chl);
      await expect(sheet(page).getByTestId("break")).toContainText(words.probe.breakOf.chl);
      await inspect("break");

      await tap("button", words.probe.save);
      await sheet(page).getByRole("textbox").first().fill("El Corte");
      await inspect("point-form");
      await tap("button", words.common.save);
      await expect(sheet(page).getByRole("heading", { name: "El Corte" })).toBeVisible();
      await inspect("point");
      await closeSheet(page);
      await tap("button", words.settings.links.tide, page);
      await expect(sheet(page)).toContainText(/Quepos.*\d:\d\d/);
      await inspect("tide");

      const [[species], [rule]] = [await editor.list("species"), await editor.list("regulations")];
      const others = `points tide/stations colours my-water area go-to more about species species/${species.id}
        regulations regulations/${rule.id} inbox inbox/${alert.id} inbox/settings licenses licenses/edit licenses/checkout`;
      for (const path of others.split(/\s+/)) {
        await page.goto(`/${path}`);
        await expect(sheet(page).getByRole("heading").first()).toBeVisible();
        await inspect(path.replace("/", "-").replace(alert.id, "alert"));
      }
    });
  });
}
