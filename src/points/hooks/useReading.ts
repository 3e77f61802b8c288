import { useMemo } from "react";
import { gridKey } from "@/downloads/keys";
import { useWater, useWeek } from "@/layers/hooks/useShown";
import type { LayerId } from "@/ocean/api/layers";
import { useRow } from "@/platform/repository/hooks";
import { knownReading, readingId, readingTable, type KnownReading, type Place } from "../readings";

/** The water's answer at a point or, failing that, the newest value of the week or on record. */
export function useReading(
  { id, lat, lon }: Place,
  layerId: LayerId,
): { live?: KnownReading; earlier?: KnownReading } {
  const water = useWater(layerId);
  const week = useWeek(layerId);
  const high = useRow(readingTable, readingId(id, gridKey(layerId, "high"))).data;
  const standard = useRow(readingTable, readingId(id, layerId)).data;
  return useMemo(() => {
    const live = knownReading(water, { lat, lon });
    if (live) return { live };
    const [earlier] = [...week.map((day) => knownReading(day.water, { lat, lon })), high, standard]
      .flatMap((reading) => reading ?? [])
      .sort((a, b) => Date.parse(b.dataDate ?? "") - Date.parse(a.dataDate ?? ""));
    return { earlier };
  }, [water, week, high, standard, lat, lon]);
}
