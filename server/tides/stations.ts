import { tzOffset } from "@date-fns/tz";
import type { ExtremeOffsets, HarmonicConstituent } from "@neaps/tide-predictor";
import { readFile } from "node:fs/promises";
import type { TideStation } from "@/ocean/api/tides";
import { packagePath } from "@server/paths";

export type Station = TideStation & {
  constituents: HarmonicConstituent[];
  mslAboveDatumM: number;
  /** How this station differs from the port whose constituents it borrows. */
  offsets: ExtremeOffsets | null;
};

type StationFile = {
  stations: (Omit<Station, "constituents" | "utcOffsetMinutes"> & { constituentsOf: string })[];
  constituents: Record<string, HarmonicConstituent[]>;
};

export async function readStations(): Promise<Station[]> {
  const path = packagePath("assets/tide-stations.json");
  const { stations, constituents }: StationFile = JSON.parse(await readFile(path, "utf8"));
  return stations.map((station) => ({
    ...station,
    constituents: constituents[station.constituentsOf],
    utcOffsetMinutes: tzOffset(station.timeZone, new Date()),
  }));
}
