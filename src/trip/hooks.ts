import { writeDuration } from "@/boat/course";
import type { Fix } from "@/boat/fix";
import { useLastFix, useLiveFix, useWhereabouts } from "@/boat/position";
import { useNow } from "@/platform/clock";

/** The fix to steer by: live, and within the region. */
export function useSteeringFix(): Fix | null {
  const fix = useLiveFix();
  return useWhereabouts() === "outside" ? null : fix;
}

/** "12 min". Null while the fix is live, and before there has been one. */
export function useOldFixAge(): string | null {
  const [last, live, now] = [useLastFix(), useLiveFix(), useNow()];
  return last && !live ? writeDuration((now - last.fixedAt) / 1000) : null;
}
