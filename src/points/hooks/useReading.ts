import { useMemo } from "react";
import { useHeldGrids } from "@/downloads/heldGrids";
import type { GridKey } from "@/downloads/keys";
import { useRow } from "@/platform/repository/hooks";
import type { SavedPoint } from "../points";
import { knownReadings, readingId, readingTable, type KnownReading } from "../readings";

/** The value in the grid that the phone holds or, failing that, the last one recorded. */
type GridReading = { live?: KnownReading; recorded?: KnownReading | null };

export function useReading({ id, lat, lon }: SavedPoint, key: GridKey): GridReading {
  const grid = useHeldGrids()[key];
  const live = useMemo(() => grid && knownReadings([grid], { lat, lon }).at(0), [grid, lat, lon]);
  const { data: recorded } = useRow(readingTable, readingId(id, key));
  return live ? { live } : { recorded };
}
