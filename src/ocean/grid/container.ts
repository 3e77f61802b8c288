import { strFromU8, strToU8 } from "fflate";
import { z } from "zod";
import { LAYER_IDS, MAX_GRID_BYTES, VARIANTS } from "../api/layers";
import type { Coding } from "./cells";
import { boundsOf } from "./geometry";
import type { ForecastRun, Geometry, GridInfo } from "./types";

const MAGIC = 0x5247434f; // "OCGR"
/** Only a forecast needs version 2, so any other grid is written as one that older apps read. */
const VERSIONS = { day: 1, forecast: 2 };
const VERSION_AT = 4;
const HEADER_LENGTH_AT = 6;
const CHUNK_COUNT_AT = 8;
const HEADER_AT = 12;

export type Container = {
  header: Header;
  chunkCount: number;
  chunk: (index: number) => Uint8Array;
};

export function writeContainer(header: Header, chunks: Uint8Array[]): Uint8Array {
  const text = strToU8(JSON.stringify(checkHeader(header)));
  const indexAt = HEADER_AT + text.length;
  let end = indexAt + 4 * chunks.length;
  const length = chunks.reduce((sum, chunk) => sum + chunk.length, end);
  if (length > MAX_GRID_BYTES) throw new RangeError(`The grid is over ${MAX_GRID_BYTES} bytes.`);
  const bytes = new Uint8Array(length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, MAGIC, true);
  view.setUint16(VERSION_AT, header.info.forecast ? VERSIONS.forecast : VERSIONS.day, true);
  view.setUint16(HEADER_LENGTH_AT, text.length, true);
  view.setUint32(CHUNK_COUNT_AT, chunks.length, true);
  bytes.set(text, HEADER_AT);
  chunks.forEach((chunk, index) => {
    bytes.set(chunk, end);
    end += chunk.length;
    view.setUint32(indexAt + 4 * index, end, true);
  });
  return bytes;
}

/** Reads the header alone, so opening costs the same for any size of grid. */
export function readContainer(bytes: Uint8Array): Container {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < HEADER_AT || view.getUint32(0, true) !== MAGIC) {
    throw corrupt("it does not start as a grid does");
  }
  checkVersion(view.getUint16(VERSION_AT, true));

  const indexAt = HEADER_AT + view.getUint16(HEADER_LENGTH_AT, true);
  const chunkCount = view.getUint32(CHUNK_COUNT_AT, true);
  const chunksAt = indexAt + 4 * chunkCount;
  const startOf = (index: number): number =>
    index === 0 ? chunksAt : view.getUint32(indexAt + 4 * (index - 1), true);
  if (chunksAt > bytes.length || startOf(chunkCount) !== bytes.length) {
    throw corrupt("it is cut short or has bytes added");
  }

  return {
    header: parseHeader(bytes.subarray(HEADER_AT, indexAt)),
    chunkCount,
    chunk(index) {
      const start = startOf(index);
      const end = startOf(index + 1);
      if (start < chunksAt || start > end || end > bytes.length) {
        throw corrupt("its index is out of order");
      }
      return new Uint8Array(bytes.buffer, bytes.byteOffset + start, end - start);
    },
  };
}

function checkVersion(version: number): void {
  if (version > VERSIONS.forecast) {
    const message = `The grid file is of a newer format (version ${version}): update the app.`;
    throw new GridFormatError("newer-version", message);
  }
  if (version < VERSIONS.day) throw corrupt(`there is no version ${version}`);
}

function parseHeader(text: Uint8Array): Header {
  try {
    return checkHeader(JSON.parse(strFromU8(text)));
  } catch (error) {
    throw corrupt(error instanceof RangeError ? error.message : "its header is not JSON");
  }
}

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
const MAX_STEPS = 256;
const LAST_TIME = Date.UTC(9999, 0);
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
  const { layerId, variant, dataDate, source, updateHours, simulated, estimated, forecast } =
    fieldsOf(info);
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
    ...(estimated === true && { estimated }),
    ...(forecast !== undefined && { forecast: checkForecast(forecast) }),
  };
}

function checkForecast(forecast: unknown): ForecastRun {
  const { runAt, steps } = fieldsOf(forecast);
  if (!Array.isArray(steps)) throw fault("info.forecast.steps", "be a list");
  whole("number of steps", steps.length, 1, MAX_STEPS);
  return {
    runAt: whole("info.forecast.runAt", runAt, 0, LAST_TIME),
    steps: steps.map((time, at) =>
      whole("info.forecast.steps", time, (steps[at - 1] ?? 0) + 1, LAST_TIME),
    ),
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

export class GridFormatError extends Error {
  readonly reason: "corrupt" | "newer-version";

  constructor(reason: GridFormatError["reason"], message: string) {
    super(message);
    this.name = "GridFormatError";
    this.reason = reason;
  }
}

export function corrupt(cause: string): GridFormatError {
  return new GridFormatError("corrupt", `The grid file is damaged: ${cause}.`);
}
