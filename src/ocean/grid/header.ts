import { z } from "zod";
import { LAYER_IDS, VARIANTS } from "../api/layers";
import type { Coding } from "./codes";
import { boundsOf } from "./geometry";
import type { Geometry, GridInfo } from "./types";

export type Header = {
  info: GridInfo;
  geometry: Geometry;
  coding: Coding;
  /** In days before the grid's date. */
  oldestAge: number;
  modelCount: number;
};

const MAX_SIDE = 16_384;
const MAX_CELLS = 100_000_000;
const MAX_MODELS = 64;
const MAX_SOURCE_LENGTH = 10_000;
/** Web Mercator ends here. */
const MAX_LATITUDE = 85;

/**
 * A copy with the known keys in one order, so that equal headers are equal bytes. A fault throws a
 * RangeError that names the field. A zod schema would take a fifth of the time to open and probe.
 */
export function checkHeader(header: unknown): Header {
  const { info, geometry, coding, oldestAge, modelCount } = fieldsOf(header);
  return {
    info: checkInfo(info),
    geometry: checkGeometry(geometry),
    coding: checkCoding(coding),
    oldestAge: whole("oldestAge", oldestAge, 0, 255),
    modelCount: whole("modelCount", modelCount, 0, MAX_MODELS),
  };
}

function checkInfo(info: unknown): GridInfo {
  const { layerId, variant, dataDate, source, updateHours, simulated } = fieldsOf(info);
  if (dataDate !== null && (typeof dataDate !== "string" || !z.regexes.date.test(dataDate))) {
    throw fault("info.dataDate", "be a date or null");
  }
  if (typeof source !== "string" || source.length > MAX_SOURCE_LENGTH) {
    throw fault("info.source", `be text of at most ${MAX_SOURCE_LENGTH} characters`);
  }
  return {
    layerId: oneOf("info.layerId", layerId, LAYER_IDS),
    variant: oneOf("info.variant", variant, VARIANTS),
    dataDate,
    source,
    updateHours: within("info.updateHours", updateHours, 0, Number.MAX_SAFE_INTEGER),
    simulated: oneOf("info.simulated", simulated, [true, false]),
  };
}

function checkGeometry(geometry: unknown): Geometry {
  const { west, north, cellWidth, cellHeight, width, height } = fieldsOf(geometry);
  const checked = {
    west: within("geometry.west", west, -180, 180),
    north: within("geometry.north", north, -MAX_LATITUDE, MAX_LATITUDE),
    cellWidth: within("geometry.cellWidth", cellWidth, 0.0001, 45),
    cellHeight: within("geometry.cellHeight", cellHeight, 0.0001, 45),
    width: whole("geometry.width", width, 1, MAX_SIDE),
    height: whole("geometry.height", height, 1, MAX_SIDE),
  };
  within("number of cells", checked.width * checked.height, 1, MAX_CELLS);
  const { south, east } = boundsOf(checked);
  if (south < -MAX_LATITUDE || east > 360) throw fault("geometry", "stay on the map");
  return checked;
}

function checkCoding(coding: unknown): Coding {
  const { step, offset, log } = fieldsOf(coding);
  return {
    step: within("coding.step", step, 0.0001, 100),
    offset: whole("coding.offset", offset, -65_536, 65_536),
    log: oneOf("coding.log", log, [true, false]),
  };
}

function fieldsOf(value: unknown): Record<string, unknown> {
  return Object(value);
}

function within(name: string, value: unknown, min: number, max: number): number {
  if (typeof value === "number" && value >= min && value <= max) return value;
  throw fault(name, `be from ${min} to ${max}`);
}

function whole(name: string, value: unknown, min: number, max: number): number {
  if (Number.isInteger(value)) return within(name, value, min, max);
  throw fault(name, "be a whole number");
}

function oneOf<T>(name: string, value: unknown, choices: readonly T[]): T {
  if (choices.includes(value as T)) return value as T;
  throw fault(name, `be one of ${choices.join(", ")}`);
}

function fault(name: string, rule: string): RangeError {
  return new RangeError(`a grid's ${name} must ${rule}`);
}
