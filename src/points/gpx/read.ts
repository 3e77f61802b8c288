import { z } from "zod";
import { LAYER_IDS } from "@/ocean/api/layers";
import type { Position } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import type { MarkedValue } from "../points";
import { OWN_NAMESPACE } from "./write";
import { attributesOf, decodeGpx, GpxError, lineAt, scanXml, unescapeXml } from "./xml";

type Words = { name: string; note: string };

export type Waypoint = Position &
  Words & {
    sym: string;
    time: string | null;
    water: MarkedValue[];
    /** Of a route's point. The points of one route share the object. */
    route: Words | null;
  };

export type Gpx = { waypoints: Waypoint[]; routePoints: Waypoint[]; trackPoints: number };

/** The text of a point's or route's children, by their names. */
type Fields = Partial<Record<string, string>>;

const MAX_FIELD_LENGTH = 20_000;
const FIELD_NAMES = new Set(["name", "cmt", "desc", "url", "sym", "time"]);

function readDegrees(written = ""): number {
  const plain = written.trim().replace(",", ".").replace("−", "-");
  return /^[+-]?[\d.]+(e-?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

/** GPX times are UTC, with or without their Z. */
function readTime(written = ""): string | null {
  if (!/^[12]\d{3}-\d\d-\d\dT/.test(written)) return null;
  const time = Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(written) ? written : `${written}Z`);
  return Number.isNaN(time) ? null : new Date(time).toISOString();
}

/** Programs copy a name or a description into the other fields, often cut short. Each is kept once. */
function readWords({ name = "", cmt = "", desc = "", url = "" }: Fields, isOwn: boolean): Words {
  if (isOwn && cmt === desc) return { name, note: desc };
  const texts = desc.includes(cmt) ? [desc] : cmt.includes(desc) ? [cmt] : [cmt, desc];
  return { name, note: [...texts, url].filter((text) => text && text !== name).join("\n") };
}

const component = z.coerce.number().nullable().default(null);
const waterAttributes = z.object({
  layer: z.enum(LAYER_IDS),
  value: z.coerce.number(),
  u: component,
  v: component,
  date: z.iso.date().nullable().default(null),
});

/** Nothing for a value that this release doesn't know. */
function readWater(attributes: string): MarkedValue[] {
  const { data } = waterAttributes.safeParse(attributesOf(attributes));
  if (!data) return [];
  const { layer, date, ...values } = data;
  return [{ ...values, layerId: layer, dataDate: date, simulated: false }];
}

/** GPX 1.0 or 1.1. Throws `GpxError`. */
export function* readGpx(bytes: Uint8Array): Work<Gpx> {
  const xml = decodeGpx(bytes);
  const gpx: Gpx = { waypoints: [], routePoints: [], trackPoints: 0 };
  let isOwn = false;
  let route: { fields: Fields; words: Words } | null = null;
  let point: (Position & { depth: number; fields: Fields; water: MarkedValue[] }) | null = null;
  let field: { depth: number; of: Fields; text: string } | null = null;

  function openPoint(depth: number, attributes: string, offset: number): void {
    const written = attributesOf(attributes);
    const [lat, lon] = [readDegrees(written.lat), readDegrees(written.lon)];
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new GpxError("position", lineAt(xml, offset));
    }
    point = { lat, lon, depth, fields: {}, water: [] };
  }

  function open(path: string[], attributes: string, offset: number): void {
    const depth = path.length;
    const name = path[depth - 1];
    if (point) {
      if (name === "water") point.water.push(...readWater(attributes));
      if (depth > point.depth + 1) return;
      if (FIELD_NAMES.has(name)) field = { depth, of: point.fields, text: "" };
      if (name === "link") point.fields.url ??= unescapeXml(attributesOf(attributes).href ?? "");
    } else if (depth === 1) {
      if (name !== "gpx") throw new GpxError("notGpx");
      isOwn = attributes.includes(OWN_NAMESPACE);
    } else if (name === "trkpt") {
      gpx.trackPoints++;
    } else if (depth === 2) {
      if (name === "wpt") openPoint(depth, attributes, offset);
      if (name === "rte") route = { fields: {}, words: { name: "", note: "" } };
    } else if (route && depth === 3) {
      if (name === "rtept") openPoint(depth, attributes, offset);
      if (FIELD_NAMES.has(name)) field = { depth, of: route.fields, text: "" };
    }
  }

  function close(path: string[]): void {
    const depth = path.length;
    if (depth === field?.depth) {
      if (field.text.length > MAX_FIELD_LENGTH) throw new GpxError("longText", MAX_FIELD_LENGTH);
      field.of[path[depth - 1]] = field.text.replace(/\r\n?/g, "\n").trim().normalize();
      field = null;
    } else if (depth === point?.depth) {
      const { lat, lon, fields, water } = point;
      const { name, note } = readWords(fields, isOwn);
      const [sym, time] = [fields.sym ?? "", readTime(fields.time)];
      const list = route ? gpx.routePoints : gpx.waypoints;
      list.push({ lat, lon, name, note, sym, time, water, route: route?.words ?? null });
      point = null;
    } else if (route && depth === 2) {
      Object.assign(route.words, readWords(route.fields, false));
      route = null;
    }
  }

  function text(written: string, literal: boolean): void {
    if (field) field.text += literal ? written : unescapeXml(written);
  }

  yield* scanXml(xml, { open, text, close });
  return gpx;
}
