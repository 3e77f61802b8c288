import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { isStale } from "@/ocean/calendar";
import type { Position } from "@/ocean/region";
import { useNow } from "@/platform/clock";
import { useFormat } from "@/preferences/format";
import { Text } from "@/ui/Text";
import { worstAlong } from "../outlook";
import { useForecasts } from "../useOutlook";
import { fromWords } from "../words";

/** Far less than a model's cell. Rounding to it spares the work at most fixes. */
const STEPS_PER_DEGREE = 50;

type Props = { from: Position; to: Position; speedMps: number };

/** One line: the worst wind and waves on the straight way to a target. Nothing if no model is held. */
export function RunForecast({ from, to: { lat, lon }, speedMps }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const forecasts = useForecasts();
  const now = useNow();
  const [fromLat, fromLon] = [from.lat, from.lon].map(
    (degrees) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  );
  const speed = Math.max(1, Math.round(speedMps));
  const { wind, waves } = useMemo(
    () => worstAlong(forecasts, { lat: fromLat, lon: fromLon }, { lat, lon }, speed, now),
    [forecasts, fromLat, fromLon, lat, lon, speed, now],
  );
  const runs = Object.values(forecasts).flatMap((run) => run?.info ?? []);
  if (runs.length === 0) return null;

  const figures = [
    wind && [format.measure("wind", wind.speed).text, fromWords(wind, t)].filter(Boolean).join(" "),
    waves && t("today.wavesOf", { height: format.measure("waves", waves.height).text }),
  ].filter(Boolean);
  const warnings = [
    runs.some(({ simulated }) => simulated) && t("today.simulation"),
    runs.some((info) => isStale(info, now)) && t("common.stale"),
  ].filter(Boolean);
  return (
    <Text testID="run-forecast" variant="detail" colour="text">
      {figures.length > 0
        ? [t("today.onTheWay", { worst: figures.join(", ") }), ...warnings].join(" · ")
        : t("tides.noForecast")}
    </Text>
  );
}
