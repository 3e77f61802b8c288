import { deflateSync, inflateSync } from "fflate";
import { corrupt } from "./errors";

export type Tile = { bands: Uint16Array[]; ages: Uint8Array | null };

export function encodeTile({ bands, ages }: Tile): Uint8Array {
  const cells = bands[0].length;
  const planes = new Uint16Array(cells * (bands.length + 1));
  [...bands, ages ?? []].forEach((plane, index) => planes.set(plane, index * cells));
  return deflateSync(new Uint8Array(planes.buffer), { level: 1 });
}

export function decodeTile(chunk: Uint8Array, cells: number, bandCount: number): Tile {
  const planes = new Uint16Array(cells * (bandCount + 1));
  try {
    inflateSync(chunk, { out: new Uint8Array(planes.buffer) });
  } catch {
    throw corrupt("a tile does not decode");
  }
  return {
    bands: Array.from({ length: bandCount }, (_, n) => planes.slice(n * cells, (n + 1) * cells)),
    ages: new Uint8Array(planes.subarray(bandCount * cells)),
  };
}
