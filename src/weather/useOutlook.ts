import { useCallback, useMemo } from "react";
import { useHomePort } from "@/boat/homePort";
import { useOpenGrids } from "@/downloads/openGrids";
import type { Position } from "@/ocean/region";
import { useNow } from "@/platform/clock";
import { useWork } from "@/platform/useWork";
import { COSTA_RICA } from "@/preferences/zones";
import { outlookAt, type Forecasts, type Outlook } from "./outlook";

export function useForecasts(): Forecasts {
  const open = useOpenGrids();
  const [wind, waves] = [open.wind?.[0], open.waves?.[0]];
  return useMemo(() => ({ wind, waves }), [wind, waves]);
}

/** In the home port's time. Null until it has been worked out. */
export function useOutlook({ lat, lon }: Position, isPort = false): Outlook | null {
  const forecasts = useForecasts();
  const zone = useHomePort() ?? COSTA_RICA;
  const now = useNow();
  return useWork(
    useCallback(
      () => outlookAt(forecasts, { lat, lon }, { zone, now, isPort }),
      [forecasts, lat, lon, zone, now, isPort],
    ),
  );
}
