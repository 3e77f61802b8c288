import { writeFileSync } from "node:fs";
import type { GridInfo } from "@/ocean/grid/types";
import { encodeGrid } from "@/ocean/grid/writer";
import { RELIEF_PATH } from "@server/grids/relief";
import { withDataset } from "@server/ingest/netcdf/open";
import { creditOf } from "@server/ingest/product";
import { readField } from "@server/ingest/readFields";
import { findLines } from "@server/lines/findLines";
import { messageOf } from "@server/messageOf";

async function bundleRelief(path?: string, credit?: string): Promise<void> {
  if (!path) throw new Error('name a relief file: npm run bundle-relief -- FILE.nc ["CREDIT"]');
  const field = await readField(path, { layerId: "bathy" });
  const info: GridInfo = {
    layerId: "bathy",
    variant: "standard",
    dataDate: null,
    source: credit ?? (await withDataset(path, creditOf)),
    updateHours: 0,
    simulated: false,
  };
  const file = encodeGrid(info, field, findLines("bathy", field));
  writeFileSync(RELIEF_PATH, file);
  console.log(`Wrote ${RELIEF_PATH}: ${file.length} bytes, credited to "${info.source}"`);
}

await bundleRelief(process.argv[2], process.argv[3]).catch((error) => {
  console.error(`error: ${messageOf(error)}`);
  process.exitCode = 1;
});
