import { planFrames } from "@/layers/drawing/frames";
import { GridFormatError } from "@/ocean/grid/container";
import { boundsOf } from "@/ocean/grid/geometry";
import { wholeOf } from "@/ocean/grid/levels";
import { decodeField, openGrid, readCells } from "@/ocean/grid/reader";
import { encodeGrid } from "@/ocean/grid/writer";
import { paint } from "@/ocean/picture/paint";
import { rasterize } from "@/ocean/picture/raster";
import { fitRange } from "@/ocean/picture/scale";
import { sampleGrid } from "@/ocean/sample";
import { finish } from "@/ocean/work";
import { breaksIn, depthLinesIn, nearestBreak } from "@/water/lines";
import { summarize } from "@/water/summary";
import { waterFrom } from "@tests/support/madeGrid";
import { infoOf, PHONE, randomFrom } from "../grids";
import { SAMPLES } from "./samples";

const [count, seed] = process.argv.slice(2).map(Number);
const random = randomFrom(seed);
const below = (limit: number) => Math.floor(random() * limit);
const oneOf = <T>(items: T[]) => items[below(items.length)];

const HEADER_AT = 12;
const ODD_VALUES = [
  "0",
  "-1",
  "1",
  "0.0001",
  "1e-300",
  "45",
  "255",
  "16384",
  "65536",
  "1e300",
  "null",
  '"x"',
  "true",
];

/** Changes one value in the header and moves the index to match, so that the file still opens. */
function rewriteHeader(file: Buffer) {
  const indexAt = HEADER_AT + file.readUInt16LE(6);
  const text = file.toString("utf8", HEADER_AT, indexAt);
  const { index, 0: old } = oneOf([...text.matchAll(/(?<=:)[-\w.]+/g)]);
  const header = Buffer.from(
    text.slice(0, index) + oneOf(ODD_VALUES) + text.slice(index + old.length),
  );
  const changed = Buffer.concat([file.subarray(0, HEADER_AT), header, file.subarray(indexAt)]);
  changed.writeUInt16LE(header.length, 6);
  for (let chunk = 0; chunk < file.readUInt32LE(8); chunk++) {
    const end = file.readUInt32LE(indexAt + 4 * chunk) + changed.length - file.length;
    changed.writeUInt32LE(end, HEADER_AT + header.length + 4 * chunk);
  }
  return changed;
}

/** Mostly past the header, where a change is least likely to be refused at once. */
const placeIn = ({ length }: Buffer) => Math.max(below(length), below(length));

const MUTATIONS: ((file: Buffer, at: number) => Uint8Array)[] = [
  (file, at) => file.with(at, file[at] ^ (1 << below(8))),
  (file, at) => file.with(at, below(256)).with(below(file.length), below(256)),
  (file) => file.with(-1 - below(50), below(256)),
  (file, at) => new Uint8Array(file).fill(oneOf([0, 0x7f, 0x80, 0xff]), at, at + 1 + below(16)),
  (file, at) => new Uint8Array(file).copyWithin(below(file.length), at, at + 1 + below(64)),
  (file, at) => Buffer.concat([file.subarray(0, at), file.subarray(below(file.length))]),
  rewriteHeader,
];

function readAll(bytes: Uint8Array, alsoDraw: boolean) {
  const grid = openGrid(bytes);
  const bounds = boundsOf(grid.geometry);
  const position = { lat: 4.95, lon: -91.93 };
  sampleGrid(grid, position);
  nearestBreak(waterFrom(grid), position, 1);
  finish(breaksIn(waterFrom(grid), bounds, 1));
  finish(depthLinesIn(waterFrom(grid), bounds));
  for (const level of grid.levels) finish(readCells(grid, level, wholeOf(level)));
  if (!alsoDraw) return;
  decodeField(grid);
  const range = fitRange(grid.info.layerId, [finish(summarize(waterFrom(grid), bounds))]);
  for (const frame of Object.values(planFrames(grid, bounds, PHONE))) {
    if (frame) finish(paint([finish(rasterize(grid, frame))], range));
  }
}

const files = (["sst", "chl", "currents", "bathy"] as const).map((layerId) =>
  Buffer.from(encodeGrid(infoOf(layerId), SAMPLES[layerId].field, SAMPLES[layerId].lines)),
);
// Collecting stacks would be the largest cost of the run.
Error.stackTraceLimit = 1;
const outcomes = { read: 0, refused: 0 };
for (let attempt = 0; attempt < count; attempt++) {
  const file = oneOf(files);
  try {
    readAll(oneOf(MUTATIONS)(file, placeIn(file)), attempt % 100 === 0);
    outcomes.read++;
  } catch (error) {
    if (!(error instanceof GridFormatError))
      throw new Error(`Attempt ${attempt}`, { cause: error });
    outcomes.refused++;
  }
}
console.log(JSON.stringify({ ...outcomes, peakMegabytes: process.resourceUsage().maxRSS / 1024 }));
