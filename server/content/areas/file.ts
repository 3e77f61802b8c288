import { kml } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import { unzipSync, type Unzipped } from "fflate";
import { combine, parseDbf, parseShp } from "shpjs";
import { z } from "zod";
import { TEXT_LIMITS } from "../inputs/fields";
import { UnusableInput, UPLOAD_LIMITS } from "../inputs/problems";
import { projectionOf, readPolygons } from "./geoJson";
import { measureArea } from "./measure";
import { fitPolygons, writeArea } from "./outline";

export type FileArea = {
  name: string;
  description: string;
  km2: number;
  seaKm2: number;
  /** How far simplifying may have moved its edge. */
  withinM: number;
  areaGeoJson: string;
};

/** `skipped` counts the features that are no polygon, are slivers, or lie outside the region. */
export type AreaFile = { areas: FileArea[]; skipped: number };

const featureSchema = z.looseObject({ properties: z.record(z.string(), z.unknown()).catch({}) });
const collectionSchema = z.object({ features: z.array(featureSchema) });
type Properties = Record<string, unknown>;

const NAME_KEY = /(^|_)(name|nombre|nom)/i;
const DESCRIPTION_KEY = /^descr/i;
const WANTED_ENTRY = /^(?!__MACOSX).*\.(shp|dbf|prj|cpg|kml|json|geojson)$/i;

const decode = (bytes?: Uint8Array): string => new TextDecoder().decode(bytes).trim();

function unzip(bytes: Uint8Array): Unzipped {
  let entries = 0;
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    // No entry is unpacked past the size that it declares here.
    filter({ name, size, originalSize }) {
      const isWanted = WANTED_ENTRY.test(name);
      if (isWanted) unpackedBytes += Math.max(size, originalSize);
      if (++entries > UPLOAD_LIMITS.entries || unpackedBytes > UPLOAD_LIMITS.unpackedMb * 1e6) {
        throw new UnusableInput("zipTooLarge");
      }
      return isWanted;
    },
  });
  return Object.fromEntries(
    Object.entries(files).map(([name, file]) => [name.toLowerCase(), file]),
  );
}

function readShapefile(files: Unzipped, stem: string): unknown {
  const [shp, dbf, prj, cpg] = ["shp", "dbf", "prj", "cpg"].map((end) => files[`${stem}.${end}`]);
  // The reader stops without a word where a file is cut short.
  const declaredBytes = Buffer.from(shp.subarray(24, 28)).readInt32BE() * 2;
  if (shp.length < declaredBytes) throw new UnusableInput("notAreaFile");
  const table = dbf ? parseDbf(Buffer.from(dbf), Buffer.from(decode(cpg) || "latin1")) : [];
  return combine([parseShp(Buffer.from(shp), decode(prj)), table]);
}

function readText(bytes: Uint8Array): unknown {
  const text = decode(bytes);
  if (!text.startsWith("<")) return JSON.parse(text);
  const document = new DOMParser({ onError() {} }).parseFromString(text, "text/xml");
  // People who type corners put a space after the comma, which would part longitude from latitude.
  for (const list of Array.from(document.getElementsByTagName("coordinates"))) {
    list.textContent = (list.textContent ?? "").replace(/,\s+/g, ",");
  }
  return kml(document);
}

/** As GeoJSON. A zip may hold several layers. */
function readLayers(bytes: Uint8Array): unknown[] {
  if (decode(bytes.subarray(0, 2)) !== "PK") return [readText(bytes)];
  const files = unzip(bytes);
  return Object.entries(files).flatMap(([name, file]) => {
    if (name.endsWith(".shp")) return [readShapefile(files, name.slice(0, -".shp".length))];
    return /(kml|json)$/.test(name) ? [readText(file)] : [];
  });
}

function textOf(value: unknown): string {
  return typeof value === "string" ? value.trim().slice(0, TEXT_LIMITS.name) : "";
}

/** The column that tells the most features apart, among those called a name if there are any. */
function nameKey(rows: Properties[]): string {
  const distinct = new Map<string, Set<string>>();
  for (const [key, value] of rows.flatMap(Object.entries)) {
    if (textOf(value)) distinct.set(key, (distinct.get(key) ?? new Set<string>()).add(value));
  }
  const keys = [...distinct].sort((a, b) => b[1].size - a[1].size).map(([key]) => key);
  return keys.find((key) => NAME_KEY.test(key)) ?? keys[0];
}

/** Reads GeoJSON, KML, KMZ or a zipped shapefile, whatever its name, into areas that fit a record. */
export function readAreaFile(bytes: Uint8Array): AreaFile {
  const features = readLayers(bytes).flatMap((layer) => {
    const listed = collectionSchema.safeParse(layer).data?.features ?? [featureSchema.parse(layer)];
    const key = nameKey(listed.map(({ properties }) => properties));
    const projection = projectionOf(layer);
    return listed.map((feature) => ({
      feature,
      name: textOf(feature.properties[key]),
      projection,
    }));
  });
  if (features.length > UPLOAD_LIMITS.features) throw new UnusableInput("tooManyFeatures");

  const areas: FileArea[] = [];
  const faults: UnusableInput[] = [];
  for (const { feature, name, projection } of features) {
    try {
      const { polygons, withinM } = fitPolygons(readPolygons(feature, projection));
      const described = Object.entries(feature.properties).find(([key]) =>
        DESCRIPTION_KEY.test(key),
      );
      const description = textOf(described?.[1]);
      areas.push({
        name,
        description,
        ...measureArea(polygons),
        withinM,
        areaGeoJson: writeArea(polygons),
      });
    } catch (error) {
      if (!(error instanceof UnusableInput)) throw error;
      faults.push(error);
    }
  }
  if (areas.length > 0) return { areas, skipped: faults.length };
  const ofPolygon = faults.find(({ problem }) => problem !== "noPolygon");
  throw ofPolygon ?? faults[0] ?? new UnusableInput("notAreaFile");
}
