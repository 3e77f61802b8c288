import { boundsOf } from "@/ocean/grid/geometry";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { depthLinesIn, nearestBreak } from "@/water/lines";
import { hasReferenceData, referencePath } from "@tests/support/reference";
import {
  apart,
  CENTRE,
  colourAt,
  drag,
  legend,
  legendRange,
  lookAt,
  numbersIn,
  onScreen,
  openPicker,
  pickLayer,
  publishedGrid,
  reading,
  readPixels,
  slide,
  valueOfColour,
  valueOnMap,
} from "./support/map";
import { expect, goOffline, remember, sheet, test, toggle } from "./support/test";

const OPEN_PACIFIC = { west: -95, south: 2, east: -88, north: 9 };
const ABOVE_SHEET = { x: CENTRE.x, y: 260 };
const BLANK_SEA = [0xb4, 0xbb, 0xc2];
const SETTLING = { timeout: 30_000 };
const waterFrom = (grid) => ({ grids: [grid] });
const high = (layer) => ["--layer", layer, "--variant", "high"];

const SEAS = {
  "the demo": {},
  "real scenes": {
    [referencePath("data/region/sst-mur25-global-20181231.nc")]: ["--layer", "sst"],
    [referencePath("data/scenes/sst-acspo-750m-20241020.nc")]: high("sst"),
    [referencePath("data/scenes/chl-viirs-750m-20220411.nc")]: high("chl"),
    [referencePath("data/scenes/chl-viirs-750m-20220408.nc")]: high("chl"),
  },
};

const square = (centre, step, reach) => {
  const offsets = Array.from({ length: 2 * reach + 1 }, (_, n) => (n - reach) * step);
  const [first, second] = Object.keys(centre);
  return offsets.flatMap((a) =>
    offsets.map((b) => ({ [first]: centre[first] + a, [second]: centre[second] + b })),
  );
};

/** The demo's clouds move with the date, so each test looks for the water that it needs. */
function findPatch(grid, suits, reach = 4) {
  const { west, south, east, north } = boundsOf(grid.geometry);
  for (
    let lat = Math.max(south + 0.3, OPEN_PACIFIC.south);
    lat < Math.min(north - 0.3, OPEN_PACIFIC.north);
    lat += 0.05
  ) {
    for (
      let lon = Math.max(west + 0.3, OPEN_PACIFIC.west);
      lon < Math.min(east - 0.3, OPEN_PACIFIC.east);
      lon += 0.05
    ) {
      if (square({ lat, lon }, 0.007, reach).every((at) => suits(sampleGrid(grid, at), at)))
        return { lat, lon };
    }
  }
  throw new Error("The grid has no such water");
}

/** A camera that shows the place at ABOVE_SHEET. */
const raising = ({ lat, lon }, zoom) => ({
  lat: lat - ((CENTRE.y - ABOVE_SHEET.y) * 360) / (512 * 2 ** zoom),
  lon,
  zoom,
});

async function expectPixelsMatchLegend(page, grid, camera, places) {
  const { layerId } = grid.info;
  await expect(async () => {
    const [range, pixel] = [await legendRange(page, layerId), await readPixels(page)];
    const along = (value) => (layerId === "chl" ? Math.log(value) : value);
    const errors = places.map((place) => {
      const right = Math.min(range.max, Math.max(range.min, sampleGrid(grid, place).value));
      const shown = valueOfColour(layerId, range, pixel(onScreen(camera, place)));
      return Math.abs(along(shown) - along(right)) / (along(range.max) - along(range.min));
    });
    expect(errors.filter((error) => error < 0.06).length / errors.length).toBeGreaterThan(0.9);
  }).toPass(SETTLING);
}

for (const [sea, ingested] of Object.entries(SEAS)) {
  test.describe(`offline, on ${sea}`, () => {
    test.skip(sea !== "the demo" && !hasReferenceData, "OCEAN_REFERENCE_DIR is not set");
    test.use({ ingested });
    let sst, chl;

    test.beforeEach(async ({ page, server }) => {
      [sst, chl] = [
        await publishedGrid(server, "sst", "high"),
        await publishedGrid(server, "chl", "high"),
      ];
      await remember(page, "preferences", { theme: "light" });
      await remember(page, "layer-choices", { breaks: null, depthLines: false });
      await remember(page, "home-port", { dismissed: true });
      await page.goto("/");
      await pickLayer(page, "Temperature HD", { overlay: true });
      await pickLayer(page, "Chlorophyll HD", { overlay: true });
      await expect(page.getByTestId("scale-chl")).toBeVisible();
      await goOffline(page, server);
    });

    test("the overlay shows each cell, fades without redrawing, and pans with no blank", async ({
      page,
    }) => {
      const place = findPatch(chl, Boolean, 6);
      const camera = raising(place, 11);
      await lookAt(page, camera);
      await expect(legend(page)).toContainText(/Chlorophyll HD mg\/m³.* · (1\.1|0\.8) km/);
      await expectPixelsMatchLegend(page, chl, camera, square(place, 0.007, 2));

      await openPicker(page, "Overlay");
      const solid = await colourAt(page, ABOVE_SHEET);

      await slide(page, "Opacity", -250);
      await expect(sheet(page)).toContainText("Opacity0%");
      await expect.poll(() => valueOnMap(page, "sst", ABOVE_SHEET)).not.toBeNaN();
      const base = await colourAt(page, ABOVE_SHEET);
      await page.getByTestId("opacity").click();
      const blend = solid.map((channel, index) => (channel + base[index]) / 2);
      await expect
        .poll(async () => apart(await colourAt(page, ABOVE_SHEET), blend))
        .toBeLessThan(6);
      await page.evaluate(() => (URL.createObjectURL = () => (document.title = "redrawn")));
      await slide(page, "Opacity", 40);
      await expect
        .poll(async () => apart(await colourAt(page, ABOVE_SHEET), blend))
        .toBeGreaterThan(0);
      expect(await page.title()).not.toBe("redrawn");

      await lookAt(page, { ...place, zoom: 9 });
      await expect.poll(async () => apart(await colourAt(page), BLANK_SEA)).toBeGreaterThan(9);
      // With no timers the map never comes to rest, so this is what shows in mid-drag.
      await page.evaluate(() => (window.setTimeout = () => 0));
      await drag(page, { x: 70, y: 300 }, { x: 350, y: 300 }, { release: false });
      const row = Array.from({ length: 360 }, (_, x) => ({ x, y: 300 })).map(
        await readPixels(page),
      );
      expect(row.filter((colour) => apart(colour, BLANK_SEA) < 9)).toEqual([]);
    });

    test("the colour range fits the view, is shared, locks, and follows its handles", async ({
      page,
    }) => {
      const place = findPatch(sst, Boolean, 6);
      const camera = raising(place, 11);
      await pickLayer(page, "Temperature HD", { overlay: true });
      await lookAt(page, { ...place, zoom: 4 });
      const wide = await legendRange(page, "sst");
      await lookAt(page, camera, "/colours");
      await expect(legend(page)).toContainText("Temperature HD");
      await expect(page.getByTestId(/^scale-/)).toHaveCount(1);
      const near = await legendRange(page, "sst");
      expect(near.max - near.min).toBeLessThan(wide.max - wide.min);
      expect(near.max - near.min).toBeGreaterThan(1.4);
      await expectPixelsMatchLegend(page, sst, camera, square(place, 0.007, 2));

      await slide(page, "Sea temperature: lowest", -50);
      await expect.poll(async () => (await legendRange(page, "sst")).min).toBeLessThan(near.min);
      await expect(sheet(page).getByRole("switch", { name: "Lock the range" })).toBeChecked();
      await expectPixelsMatchLegend(page, sst, camera, square(place, 0.007, 2));

      const [min, max] = numbersIn(
        await sheet(page)
          .getByText(/^Sea temperature: .* °C$/)
          .innerText(),
      );
      await lookAt(page, { ...place, zoom: 4 }, "/colours");
      expect(await legendRange(page, "sst")).toEqual({ min, max });
      await toggle(page, "Lock the range");
      await expect.poll(() => legendRange(page, "sst")).toEqual(wide);

      await sheet(page).getByLabel("From (°C)").fill("12,5");
      await page.keyboard.press("Enter");
      await expect.poll(() => legendRange(page, "sst")).toEqual({ min: 12.5, max: wide.max });
      await sheet(page).getByLabel("To (°C)").fill("10");
      await page.keyboard.press("Enter");
      await expect(sheet(page).getByRole("alert")).toHaveText(
        "The first number must be the lower one.",
      );
    });

    test("older cells tell their day and can be hidden, which leaves hatching and no temperature", async ({
      page,
    }) => {
      const place = findPatch(chl, (sample) => sample && sample.dataDate !== chl.info.dataDate);
      const seen = new Date(sampleGrid(chl, place).dataDate).toLocaleDateString("en-US", {
        month: "short",
        day: "numeric",
        timeZone: "UTC",
      });
      await lookAt(page, raising(place, 10));
      await page.mouse.click(ABOVE_SHEET.x, ABOVE_SHEET.y);
      await expect(reading(page, "chl")).toContainText(seen);
      await expect(legend(page)).toContainText("Cloud gaps filled from earlier days");

      await legend(page).getByRole("button", { name: "Chlorophyll HD" }).click();
      await expect(sheet(page)).toContainText(
        /Chlorophyll HD: \d\d?% of the water in view was seen on .*Another \d+%/,
      );
      await toggle(page, "Hide older cells");
      await expect(async () => {
        const pixel = await readPixels(page);
        const points = square(ABOVE_SHEET, 1, 16);
        const ruled = points.filter(
          ({ x, y }) => apart(pixel({ x, y }), pixel({ x: x + 3, y: y + 3 })) > 20,
        );
        expect(ruled.length / points.length).toBeGreaterThan(0.1);
        await expect(page.getByTestId("scale-sst")).toHaveCount(0);
      }).toPass(SETTLING);
    });

    test("temperature breaks draw over chlorophyll and tell their size and distance", async ({
      page,
    }) => {
      const { line } = nearestBreak(waterFrom(sst), { lat: 6, lon: -91 }, 3);
      const [lon, lat] = line.points[line.points.length >> 1];
      await lookAt(page, raising({ lat, lon }, 11));
      await openPicker(page, "Tools");
      await sheet(page).getByRole("radio", { name: "Temperature" }).click();
      await sheet(page).getByRole("radio", { name: "Strong" }).click();
      const darkest = async () =>
        Math.min(
          ...square(ABOVE_SHEET, 1, 2)
            .map(await readPixels(page))
            .map((colour) => apart(colour, [16, 22, 29])),
        );
      await expect.poll(darkest).toBeLessThan(20);

      await page.mouse.click(ABOVE_SHEET.x, ABOVE_SHEET.y);
      await expect(sheet(page).getByTestId("break")).toContainText(
        new RegExp(`${line.step.toFixed(1)} °C across [\\d.]+ kmStrong`),
      );

      const from = { lat: lat + 0.03, lon };
      const miles = nearestBreak(waterFrom(sst), from, 3).distanceKm / 1.852;
      await page.goto(`/place/water/${from.lat},${from.lon}`);
      await expect(sheet(page).getByRole("button", { name: "Temperature break" })).toContainText(
        new RegExp(`${miles.toFixed(1)} nmi at \\d{3}° true`),
      );
    });

    test("My water leaves wanted water, dims the rest, and pales the unknown", async ({ page }) => {
      const brightness = async () => (await colourAt(page, ABOVE_SHEET)).reduce((a, b) => a + b);
      await lookAt(
        page,
        raising(
          findPatch(chl, (sample) => sample?.value > 0.03 && sample.value < 3),
          11,
        ),
        "/my-water",
      );
      await expect.poll(() => valueOnMap(page, "chl", ABOVE_SHEET)).not.toBeNaN();
      const plain = await brightness();
      await slide(page, "Chlorophyll: highest", -150);
      await expect.poll(brightness).toBeLessThan(plain * 0.6);
      await slide(page, "Chlorophyll: highest", 250);
      await expect.poll(brightness).toBe(plain);

      if (sea === "the demo") {
        // A week of the demo's passes leaves no gap unfilled.
        await page.goto("/colours");
        await toggle(page, "Hide older cells");
        await page.goto("/downloads");
        await page.getByRole("button", { name: "Delete Chlorophyll", exact: true }).click();
        await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
        await expect(
          page.getByRole("button", { name: "Delete Chlorophyll", exact: true }),
        ).toHaveCount(0);
      }
      await lookAt(
        page,
        raising(
          findPatch(chl, (sample) =>
            sea === "the demo" ? sample?.dataDate !== chl.info.dataDate : !sample,
          ),
          11,
        ),
      );
      await expect
        .poll(async () => Math.min(...(await colourAt(page, ABOVE_SHEET))))
        .toBeGreaterThan(119);
    });

    test("depth lines lie above the colours, labelled in the user's units", async ({
      page,
      server,
    }) => {
      const offQuepos = { west: -85, south: 8.5, east: -84, north: 9.3 };
      const lines = finish(
        depthLinesIn(waterFrom(await publishedGrid(server, "bathy")), offQuepos),
      );
      await openPicker(page, "Tools");
      await toggle(page, "Depth lines");
      for (const [fathoms, units, label] of [
        [100, "°C, meters", "180 m"],
        [1000, "°F, fathoms", "1,000 fm"],
      ]) {
        await page.goto("/more");
        await page.getByRole("radio", { name: units }).click();
        const { points } = lines.find(({ depthM }) => Math.round(depthM / 1.8288) === fathoms);
        const [lon, lat] = points.find(([x, y]) => x > -85 && x < -84 && y > 8.5 && y < 9.3);
        await lookAt(page, { lat, lon, zoom: 9 });
        await expect(page.getByTestId("depth-label").getByText(label).first()).toBeVisible();
        await page.addStyleTag({ content: "[data-testid$=-label] { display: none }" });
        const whitish = async () =>
          square(CENTRE, 1, 10)
            .map(await readPixels(page))
            .filter((colour) => Math.min(...colour) > 190).length;
        await expect.poll(whitish).toBeGreaterThan(3);
      }
    });
  });
}
