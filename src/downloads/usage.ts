import { z } from "zod";
import { useNow } from "@/platform/clock";
import type { Connection } from "@/platform/connection";
import { rememberedStore, useStore } from "@/platform/stores";

const schema = z.object({
  month: z.string().catch(""),
  bytes: z.number().catch(0),
  cellularBytes: z.number().catch(0),
});

/** The bytes of grids received in one month of the phone's own calendar. */
type Usage = z.infer<typeof schema>;

const usage = rememberedStore("data-used", schema);

function usageAt(counted: Usage, now: number): Usage {
  const date = new Date(now);
  const month = `${date.getFullYear()}-${date.getMonth() + 1}`;
  return counted.month === month ? counted : { month, bytes: 0, cellularBytes: 0 };
}

export function countUsage(bytes: number, connection: Connection): void {
  Object.assign(usage, usageAt(usage, Date.now()));
  usage.bytes += bytes;
  if (connection !== "wifi") usage.cellularBytes += bytes;
}

export function useUsage(): Usage {
  return usageAt(useStore(usage), useNow());
}
