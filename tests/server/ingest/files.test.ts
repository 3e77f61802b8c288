import fc from "fast-check";
import { readFileSync, writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { EmptyStep } from "@server/ingest/possible";
import { readField } from "@server/ingest/readFields";
import { saveFile } from "@tests/support/netcdf";
import { listed } from "../grids/folder";
import { ingestAlone } from "./madeUp";

const fixture = (name: string) => readFileSync(`tests/fixtures/${name}.nc`);
const classic = fixture("cases/sst-plain");
const chunked = fixture("netcdf4/chunked-deflated");

test.each([
  ["field report 8: chunked and deflated NetCDF-4 with int64 time", chunked],
  ["big-endian NetCDF-4", fixture("netcdf4/big-endian")],
  ["NetCDF-4 with a group and a scalar time", fixture("netcdf4/group-scalar-time")],
  ["gzipped NetCDF-3", gzipSync(classic)],
  ["gzipped NetCDF-4", gzipSync(chunked)],
])("%s matches its plain twin, whatever its extension", async (_name, bytes) => {
  const { data } = await ingestAlone(saveFile(bytes, "download.txt"));
  expect(listed(data)).toEqual(listed((await ingestAlone(classic)).data));
});

test.each([
  ['the compression filter "lzf" is not supported', fixture("netcdf4/refuse-plugin-filter")],
  ["CDF-5", fixture("netcdf4/refuse-cdf5")],
  ["header is cut short", classic.subarray(0, 100)],
  ["file is cut short", classic.subarray(0, -1)],
  ["NetCDF-4 file is cut short", chunked.subarray(0, -100)],
  ["gzip file is cut short", gzipSync(classic).subarray(0, -20)],
  ["not a NetCDF file", Buffer.from('Error {\n    code=404;\n    message="Not Found";\n}')],
  ["empty", Buffer.alloc(0)],
  ["no such file", "tests/fixtures/absent.nc"],
  ["folder", "tests/fixtures"],
])("refused: %s", async (message, file) => {
  await expect(ingestAlone(file)).rejects.toThrow(message);
});

test.each([
  ["NetCDF-3", fixture("cases/sst-packed-kelvin-record"), 1000],
  ["NetCDF-4", chunked, 150],
])("damaged %s gives a field or an error of our own wording", async (_name, bytes, numRuns) => {
  const path = saveFile(bytes);
  const damage = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 4,
  });
  const isExplained = fc.asyncProperty(fc.noBias(damage), async (changes) => {
    const damaged = Buffer.from(bytes);
    for (const [offset, byte] of changes) damaged[offset] = byte;
    writeFileSync(path, damaged);
    const outcome = await readField(path, { layerId: "sst" }).catch((error: object) => error);
    expect([Object, Error, EmptyStep]).toContain(outcome.constructor);
  });
  await fc.assert(isExplained, { seed: 1, numRuns });
});
