import { strToU8, zipSync } from "fflate";
import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { crc32 } from "node:zlib";
import inside from "point-in-polygon-hao";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { readAreaFile } from "@server/content/areas/file";
import { boundsOf, polygonsOf } from "@server/content/areas/outline";
import { areaInput } from "@server/content/inputs/area";
import { PROBLEMS, UPLOAD_LIMITS } from "@server/content/inputs/problems";
import { PHOTO_BYTES } from "@server/content/photos";
import { openContentServer } from "@tests/support/contentServer";
import { DRAFTS, kmlOf, MARKUP, NICOYA_AREA, NICOYA_RING } from "@tests/support/drafts";
import { hasReferenceData, referencePath } from "@tests/support/reference";

const holds = ({ areaGeoJson }, lat, lon) =>
  polygonsOf(areaGeoJson).some((rings) => inside([lon, lat], rings));
const collection = (features) => strToU8(JSON.stringify({ type: "FeatureCollection", features }));
const feature = (properties, geometry = NICOYA_AREA) => ({ type: "Feature", properties, geometry });
const picture = (width, height, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });

async function openUploads() {
  const server = await openContentServer();
  // As curl sends a file when it is told nothing of its type.
  const upload = (what, bytes, headers = {}) =>
    server.post(`uploads/${what}`, Buffer.from(bytes), {
      "content-type": "application/x-www-form-urlencoded",
      ...headers,
    });
  return { ...server, upload };
}

describe("an area file", () => {
  const kml = strToU8(kmlOf({ [MARKUP]: NICOYA_RING }));
  const geoJson = collection([feature({ id: "a1", NOMBRE: MARKUP })]);

  it.each([
    ["GeoJSON", geoJson],
    ["KML", kml],
    ["typed KML", strToU8(kmlOf({ [MARKUP]: NICOYA_RING }).replaceAll(",", ", "))],
    ["KMZ", zipSync({ "doc.kml": kml, "files/icon.png": new Uint8Array(9) })],
    [
      "a Mac's zip",
      zipSync({ "Áreas/A.GEOJSON": geoJson, "__MACOSX/Áreas/._A.GEOJSON": new Uint8Array(9) }),
    ],
  ])("is read from %s", (_, bytes) => {
    const [area] = readAreaFile(bytes).areas;
    expect(area).toMatchObject({ name: MARKUP, areaGeoJson: JSON.stringify(NICOYA_AREA) });
    expect(area.km2).toBeCloseTo(3_046, -1);
  });

  it("counts what it leaves out, and says why when nothing is left", () => {
    const inMetres = {
      type: "Polygon",
      coordinates: [NICOYA_RING.map(([x, y]) => [x * -5e3, y * 1e5])],
    };
    const unusable = [
      feature(null, { type: "Point", coordinates: [-85, 9] }),
      feature({}, inMetres),
    ];
    expect(readAreaFile(collection([...unusable, feature({})]))).toMatchObject({
      areas: [{ name: "" }],
      skipped: 2,
    });
    expect(() => readAreaFile(collection(unusable))).toThrow(PROBLEMS.notDegrees);
  });

  it("is refused past each limit, before it is unpacked", async () => {
    const { upload } = await openUploads();
    const bomb = zipSync(
      { "a.shp": new Uint8Array(UPLOAD_LIMITS.unpackedMb * 1e6 + 1) },
      { level: 1 },
    );
    const crowded = Array.from({ length: UPLOAD_LIMITS.entries + 1 }, (_, name) => [
      name,
      new Uint8Array(),
    ]);
    expect(() => readAreaFile(bomb)).toThrow(PROBLEMS.zipTooLarge);
    expect(() => readAreaFile(zipSync(Object.fromEntries(crowded), { level: 0 }))).toThrow(
      PROBLEMS.zipTooLarge,
    );
    expect(() =>
      readAreaFile(collection(Array(UPLOAD_LIMITS.features + 1).fill(feature({})))),
    ).toThrow(PROBLEMS.tooManyFeatures);

    const large = await upload("areas", Buffer.alloc(UPLOAD_LIMITS.fileMb * 1e6 + 1), {
      "accept-language": "es",
    });
    expect([large.statusCode, large.json().error]).toEqual([413, "El archivo pasa de 20 MB"]);
    expect((await upload("areas", kml.subarray(0, -30))).json().error).toBe(PROBLEMS.notAreaFile);
    expect((await upload("areas", "")).json().error).toBe(PROBLEMS.emptyFile);
  });

  describe.skipIf(!hasReferenceData)("from the field", () => {
    const read = (name) => readAreaFile(readFileSync(referencePath(`data/${name}`)));

    it("gives the same parks from CRTM05, from KML and from a shapefile at full detail", () => {
      const files = ["asp-2021-crtm05.geojson", "marine-2021.kml", "asp-2021-wgs84-shp.zip"].map(
        (name) => read(`areas/sinac-${name}`),
      );
      expect(files.map(({ areas, skipped }) => [areas.length, skipped])).toEqual([
        [172, 0],
        [23, 0],
        [172, 0],
      ]);
      const cocos = files.map(({ areas }) =>
        areas.find(({ name, km2 }) => name === "Isla del Coco" && km2 > 1000),
      );
      const [first, ...others] = cocos.map(({ areaGeoJson }) =>
        boundsOf(polygonsOf(areaGeoJson).flat(2)),
      );
      for (const bounds of others)
        for (const side in first) expect(bounds[side]).toBeCloseTo(first[side], 2);
      for (const park of cocos)
        expect([holds(park, 5.65, -87.06), holds(park, 5.525, -87.06)]).toEqual([true, false]);

      const { areas } = files[2];
      expect(areas.find(({ name }) => name === "Braulio Carrillo").seaKm2).toBe(0);
      const simplified = areas.filter(({ withinM }) => withinM > 0);
      expect(simplified.map(({ name }) => name)).toContain("Ostional");
      for (const { areaGeoJson, withinM } of simplified) {
        expect(withinM).toBeLessThanOrEqual(10);
        expect(areaInput.parse({ areaGeoJson }).areaGeoJson).toBe(areaGeoJson);
      }
    });

    it("takes an area with a sliver", () => {
      expect(holds(read("field-cases/area-sliver-part.geojson").areas[0], 4, -93)).toBe(true);
    });
  });
});

describe("a photo", () => {
  it("is set upright, shrunk, stripped of its place and served for good", async () => {
    const { app, upload } = await openUploads();
    const noise = sharp(randomBytes(1200 * 800 * 3), {
      raw: { width: 1200, height: 800, channels: 3 },
    });
    const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "9/1 30/1 0/1" } };
    const original = await noise.withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();

    const { rawPayload, headers } = await app.inject(
      (await upload("photo", original)).json().imageUrl,
    );
    const served = await sharp(rawPayload).metadata();
    expect(rawPayload.length).toBeLessThanOrEqual(PHOTO_BYTES);
    expect(served.height / served.width).toBeCloseTo(1.5, 1);
    expect([served.exif, served.xmp, served.iptc]).toEqual([undefined, undefined, undefined]);
    expect(headers).toMatchObject({
      "content-type": "image/webp",
      "cache-control": expect.stringContaining("immutable"),
    });
  });

  it("is refused when it is a drawing, is cut short or claims too many pixels", async () => {
    const { upload } = await openUploads();
    const fault = async (bytes) => (await upload("photo", bytes)).json().error;
    const bomb = await picture(8, 8).png().toBuffer();
    for (const side of [16, 20]) bomb.writeUInt32BE(30_000, side);
    bomb.writeUInt32BE(crc32(bomb.subarray(12, 29)), 29);

    expect(await fault(bomb)).toBe(PROBLEMS.tooManyPixels);
    expect(await fault('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).toBe(
      PROBLEMS.notPhoto,
    );
    expect(await fault((await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000))).toBe(
      PROBLEMS.notPhoto,
    );
  });

  it("is cleared after a month, unless a species or one of its versions uses it", async () => {
    const { app, data, post, upload } = await openUploads();
    const store = async (colour) =>
      (await upload("photo", await picture(8, 8, colour).png().toBuffer())).json().imageUrl;
    const paths = [await store("red"), await store("green"), await store("blue")];
    const fish = (await post("species", { ...DRAFTS.species, imageUrl: paths[0] })).json();
    await post(`species/${fish.id}`, { ...fish, imageUrl: paths[1] });
    await post("species/wahoo/delete");
    data.database.exec("UPDATE photos SET uploadedAt = 0");
    await store("black");
    const replies = await Promise.all(paths.map((path) => app.inject(path)));
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404]);
  });
});

it("takes no upload without the secret, or with a session but not its token", async () => {
  const { upload, signIn } = await openUploads();
  const { headers } = await signIn();
  for (const what of ["areas", "photo"]) {
    expect((await upload(what, "x", { authorization: "" })).statusCode).toBe(401);
    expect((await upload(what, "x", { authorization: "", ...headers })).statusCode).toBe(403);
  }
});
