import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { validateXML } from "xmllint-wasm";
import { contains, REGION } from "@/ocean/region";
import { finish } from "@/ocean/work";
import { createMemoryRepository } from "@/platform/repository/memory";
import { save, setRepository } from "@/platform/repository/tables";
import { importGpx, MAX_POINTS, undoImport } from "@/points/gpx/import";
import { readGpx } from "@/points/gpx/read";
import { writeGpx } from "@/points/gpx/write";
import { GpxError } from "@/points/gpx/xml";
import { automaticNames, pointTable } from "@/points/points";
import { SYMBOL_IDS } from "@/points/symbols";
import { hasReferenceData, referencePath } from "@tests/support/reference";

vi.mock("@/platform/logger", () => ({ log: console }));

const gpx = (body) => `<?xml version="1.0"?>\n<gpx version="1.1">\n${body}\n</gpx>\n`;
const wpt = (body = "", at = 'lat="9.5" lon="-85"') => `<wpt ${at}>${body}</wpt>`;
const take = (file) => importGpx(Buffer.from(file), randomUUID);
const freshPhone = () => setRepository(createMemoryRepository());
const lasting = ({ id, updatedAt, ...rest }) => rest;

beforeEach(freshPhone);

it("counts the points added, already there and outside the region", async () => {
  const file = gpx(`${wpt("<name>Bajo</name>")}${wpt("", 'lat="22" lon="-85"')}
    <rte><name>Ida</name><desc>Con luna</desc>
      <rtept lat="9.5" lon="-85"><name>Bajo</name></rtept>
      <rtept lat="9" lon="-85"/><rtept lat="8" lon="-85"/>
    </rte>
    <trk><trkseg><trkpt lat="7" lon="-85"><name>Not a point</name></trkpt></trkseg></trk>`);

  expect(await take(file)).toMatchObject({ known: 1, outside: 1 });
  expect(await take(file)).toEqual({ added: [], known: 4, outside: 1 });
  expect((await pointTable.all()).map(({ name, note }) => [name, note])).toEqual([
    ["Bajo", ""],
    ["GPX 1", "Ida\nCon luna"],
    ["GPX 2", "Ida"],
  ]);
});

it("undoes only its own points, and of those only the unedited", async () => {
  await take(gpx(wpt("<name>Old</name>")));
  const imported = await take(
    gpx(["Old", "A", "B"].map((name) => wpt(`<name>${name}</name>`)).join("")),
  );
  await save(pointTable.put([{ ...imported.added[1], updatedAt: "2099-01-01T00:00:00.000Z" }]));
  await undoImport(imported);
  expect(await pointTable.all()).toMatchObject([{ name: "Old" }, { name: "B" }]);
});

it("loses no text", async () => {
  const [name, story] = [`${"🐟".repeat(39)} al sur`, "x".repeat(600)];
  const { added } = await take(
    gpx(`${wpt(`<name>${name}</name><cmt>Pargo</cmt><desc>${story}</desc>`)}
      ${wpt('<name>A</name><cmt>A</cmt><desc>A</desc><link href="http://a.test/?a&amp;b"/>')}
      ${wpt("<name>A</name><cmt>Another no</cmt><desc>Another note</desc>")}`),
  );
  expect(added).toMatchObject([
    { name: "🐟".repeat(39), note: `${name}\nPargo\n${story}` },
    { name: "A", note: "http://a.test/?a&b" },
    { name: "A", note: "Another note" },
  ]);
});

it("knows its own point when an old plotter gives it back cut, in capitals and rounded", async () => {
  await take(
    gpx(wpt("<name>Bajo Tiburón</name><cmt>Pargo grande</cmt>", 'lat="9.512358" lon="-85.254325"')),
  );
  const back = wpt("<name>BAJO TIBUR</name><cmt>PARGO GR</cmt>", 'lat="9.51235" lon="-85.254333"');
  const neighbour = wpt("<name>BAJO TIBUR</name>", 'lat="9.5125" lon="-85.254333"');
  expect(await take(gpx(back + neighbour))).toMatchObject({ added: [{ lat: 9.5125 }], known: 1 });
});

const PLAIN = gpx(wpt("<name>Peñón &amp; cía</name>"));

it.each([
  ["a byte order mark and CRLF", `\ufeff${PLAIN.replaceAll("\n", "\r\n")}`],
  ["declared Latin-1", Buffer.from(PLAIN.replace("?>", ' encoding="ISO-8859-1"?>'), "latin1")],
  ["decomposed accents", PLAIN.normalize("NFD")],
  ["character references", gpx(wpt("<name>Pe&#241;&#xF3;n &#38; cía</name>"))],
  ["CDATA", gpx(wpt("<name>\n <![CDATA[Peñón & ]]>cía </name>"))],
  ["a bare ampersand", PLAIN.replace("&amp;", "&")],
  [
    "decimal commas and single quotes",
    PLAIN.replace('lat="9.5" lon="-85"', "lon = '-85,0'\nlat='9,5'"),
  ],
  ["prefixes", PLAIN.replace(/<(\/?)(?=\w)/g, "<$1g:")],
  ["a point in a comment", PLAIN.replace("<wpt", `<!-- ${wpt("", 'lat="1" lon="-90"')} --><wpt`)],
  [
    "a name in an extension",
    PLAIN.replace("</wpt", '<extensions a=">"><name>No</name></extensions></wpt'),
  ],
])("reads a file with %s", async (_, file) => {
  expect((await take(file)).added).toMatchObject([{ name: "Peñón & cía", lat: 9.5, lon: -85 }]);
});

it.each([
  ["an empty file", "", "notGpx"],
  ["KML", '<?xml version="1.0"?><kml><Placemark/></kml>', "notGpx"],
  ["a page that quotes GPX", `<html>${PLAIN}</html>`, "notGpx"],
  ["a picture", Buffer.of(0xff, 0xd8, 0xff, 0xe0), "notGpx"],
  ["undeclared Latin-1", Buffer.from(PLAIN, "latin1"), "encoding"],
  ["UTF-16", Buffer.from(`\ufeff${PLAIN}`, "utf16le"), "encoding"],
  ["a wrong closing tag", gpx(`${wpt()}\n${wpt("<name>A</cmt>")}`), "damaged", 4],
  ["a bare bracket", gpx(wpt("<name>a < b</name>")), "damaged", 3],
  [
    "entities",
    `<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>${wpt("<name>&a;</name>")}</gpx>`,
    "damaged",
    1,
  ],
  ["deep nesting", gpx("<a>".repeat(1e5)), "damaged", 3],
  ["a missing longitude", gpx(`${wpt()}\n${wpt("", 'lat="9" lon=""')}`), "position", 4],
  ["a latitude of 95", gpx(wpt("", 'lat="95" lon="-85"')), "position", 3],
  ["a book for a note", gpx(wpt(`<desc>${"x".repeat(20_001)}</desc>`)), "longText", 20_000],
  ["no points", gpx(""), "empty"],
  ["only a track", gpx('<trk><trkseg><trkpt lat="9" lon="-85"/></trkseg></trk>'), "onlyTracks"],
])("refuses %s, and saves nothing", async (_, file, problem, detail = undefined) => {
  await expect(take(file)).rejects.toMatchObject({ problem, detail });
  expect(await pointTable.all()).toEqual([]);
});

it("says that a file is cut short, wherever the cut falls", async () => {
  const whole = Buffer.from(PLAIN.trim());
  for (let length = whole.indexOf("<gpx") + 4; length < whole.length; length++) {
    await expect(take(whole.subarray(0, length))).rejects.toEqual(new GpxError("cutShort"));
  }
});

it("refuses to pass the limit on points", async () => {
  const many = Array.from({ length: MAX_POINTS }, (_, n) => ({
    id: `${n}`,
    name: `${n}`,
    note: "",
    lat: 1,
    lon: -90,
  }));
  await save(pointTable.put(many));
  await expect(take(PLAIN)).rejects.toMatchObject({ problem: "tooMany", detail: MAX_POINTS });
});

it("gives automatic names that differ within ten characters", () => {
  const next = (...names) =>
    automaticNames(
      "Marca",
      names.map((name) => ({ name })),
    ).next().value;
  expect(next("Bajo 40")).toBe("Marca 1");
  expect(next("Marca 9", "Marca 12 pargo", "Marca vieja")).toBe("Marca 13");
  expect(next("Marca 9999", "Marca 1000", "Marca 0", "Marca 1")).toBe("Marca 2");
});

const text = (maxLength) =>
  fc
    .string({ unit: fc.constantFrom(..."aÑé <>&\"'🐟", "&amp;", "]]>"), maxLength })
    .map((typed) => [...typed].slice(0, maxLength).join("").trim());
const degrees = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
const anyPoints = fc.uniqueArray(
  fc.record(
    {
      id: fc.uuid(),
      name: text(40).filter(Boolean),
      note: fc.array(text(20)).map((lines) => lines.join("\n").trim()),
      symbol: fc.constantFrom(...SYMBOL_IDS),
      lat: fc.oneof(degrees(0, 19), fc.constant(28 / 3)),
      lon: degrees(-96, -76.5),
      createdAt: fc.constant("2026-01-15T12:34:56.789Z"),
      water: fc.constantFrom(undefined, [
        {
          layerId: "sst",
          value: 27.35,
          u: null,
          v: null,
          dataDate: "2026-01-14",
          simulated: false,
        },
        { layerId: "wind", value: 5, u: 0, v: -5, dataDate: "2026-01-15", simulated: false },
      ]),
    },
    { noNullPrototype: true },
  ),
  { minLength: 1, selector: ({ lon }) => Math.round(lon * 100) },
);

it("changes nothing by export then import, on this phone or a new one", async () => {
  const roundTrip = async (points) => {
    const file = writeGpx(points);
    freshPhone();
    expect((await take(file)).added.map(lasting)).toEqual(points.map(lasting));
    freshPhone();
    await save(pointTable.put(points));
    expect(await take(file)).toEqual({ added: [], known: points.length, outside: 0 });
  };
  await fc.assert(fc.asyncProperty(anyPoints, roundTrip), { seed: 3, numRuns: 100 });
});

describe.skipIf(!hasReferenceData)("with real files", () => {
  const read = (name) => readFileSync(referencePath(`data/gpx/${name}`));

  it("reads each plotter's and program's file as its index says", () => {
    const [heading, ...rows] = String(read("index.csv"))
      .trim()
      .split(/\r?\n/)
      .map((line) => line.replace(/"[^"]*"/g, "").split(","));
    expect(rows).toHaveLength(14);
    for (const cells of rows) {
      const row = Object.fromEntries(heading.map((name, at) => [name, cells[at]]));
      const { waypoints, routePoints, trackPoints } = finish(readGpx(read(row.file)));
      const found = {
        waypoints: waypoints.length,
        first_lat: waypoints[0]?.lat ?? 0,
        first_lon: waypoints[0]?.lon ?? 0,
        unnamed_waypoints: waypoints.filter(({ name }) => !name).length,
        route_points: routePoints.length,
        track_points: trackPoints,
        waypoints_in_box: waypoints.filter((one) => contains(REGION, one)).length,
      };
      const wanted = Object.keys(found).map((name) => [name, Number(row[name])]);
      expect(found, row.file).toEqual(Object.fromEntries(wanted));
      expect(waypoints[0]?.name ?? "").toBe(row.first_name);
    }
  });

  it("exports what the GPX 1.1 schema accepts", async () => {
    const points = fc.sample(anyPoints, { seed: 3, numRuns: 10 }).flat();
    const awkward = { ...points[0], lat: 1e-9, name: "a\u0000\u001b\ud800\uffff" };
    const { errors, valid } = await validateXML({
      xml: [{ fileName: "points.gpx", contents: writeGpx([...points, awkward]) }],
      schema: [String(read("gpx11.xsd"))],
    });
    expect({ errors, valid }).toEqual({ errors: [], valid: true });
  });
});
