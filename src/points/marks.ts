import { randomUUID } from "expo-crypto";
import type { Fix } from "@/boat/fix";
import { LAYERS } from "@/ocean/layers";
import { createMutex } from "@/platform/mutex";
import { save } from "@/platform/repository/tables";
import { readWater, type Water } from "@/water/water";
import { automaticNames, pointTable, recordLatestReadings, type SavedPoint } from "./points";

// Two quick taps must not take the same number.
const oneMarkAtATime = createMutex();

/** Saves a fix under the next name, with its time and what the water reads there. */
export function saveMark(fix: Fix, word: string, waters: Water[]): Promise<SavedPoint> {
  return oneMarkAtATime(async () => {
    const createdAt = new Date(fix.fixedAt).toISOString();
    const water = waters.flatMap((one) => {
      // The bottom does not change, and a later relief may know it better.
      const reading = LAYERS[one.layerId].dated && readWater(one, fix);
      if (!reading) return [];
      const { grid, ...sample } = reading;
      return { ...sample, layerId: one.layerId, simulated: grid.info.simulated };
    });
    const mark: SavedPoint = {
      id: randomUUID(),
      name: automaticNames(word, await pointTable.all()).next().value,
      note: "",
      symbol: "fish",
      lat: fix.lat,
      lon: fix.lon,
      water,
      createdAt,
      updatedAt: createdAt,
    };
    await save(pointTable.put([mark]));
    recordLatestReadings([mark]);
    return mark;
  });
}
