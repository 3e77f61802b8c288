import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { useEffect, useState, type ReactNode } from "react";
import { z } from "zod";
import { log } from "@/platform/logger";
import { rememberedStore } from "@/platform/stores";
import { NoMap } from "../components/NoMap";
import { MapboxMap } from "./MapboxMap";
import type { MapSurfaceProps } from "./useMapAdapter";

// Mapbox remembers the choice, and on Android each call leaks a whole map (rnmapbox/maps#4458).
const mapbox = rememberedStore("mapbox", z.object({ telemetryOff: z.boolean().catch(false) }));

/** The phones' map: Mapbox. Android crashes at any Mapbox call made before it has a token. */
export function MapSurface(props: MapSurfaceProps): ReactNode {
  const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const [state, setState] = useState<"starting" | "ready" | "failed">("starting");

  useEffect(() => {
    if (!token) return;
    setAccessToken(token)
      .then(() => {
        if (!mapbox.telemetryOff) setTelemetryEnabled(false);
        mapbox.telemetryOff = true;
        setState("ready");
      })
      .catch((error) => {
        log.error("Mapbox did not start", error);
        setState("failed");
      });
  }, [token]);

  if (!token || state === "failed") return <NoMap reason={token ? "failed" : "noToken"} />;
  return state === "ready" && <MapboxMap {...props} />;
}
