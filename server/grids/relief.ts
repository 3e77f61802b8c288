import { readFileSync } from "node:fs";
import { openGrid } from "@/ocean/grid/reader";
import { packagePath } from "@server/paths";
import { checksumOf } from "./files";
import { resolutionOf, type GridFile } from "./published";

export const RELIEF_PATH = packagePath("assets/relief.grid");

let relief: GridFile | undefined;

/** The bathymetry that ships inside the app, and stands until the operator ingests another. */
export function bundledRelief(): GridFile {
  if (!relief) {
    const file = readFileSync(RELIEF_PATH);
    const { info, geometry } = openGrid(file);
    const resolutionDeg = resolutionOf(geometry);
    relief = { ...info, checksum: checksumOf(file), bytes: file.length, resolutionDeg };
  }
  return relief;
}
