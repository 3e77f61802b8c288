import { getDistance, getRhumbLineBearing } from "geolib";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { downloader, useEveryDownload } from "@/downloads/appDownloader";
import { isForecast } from "@/downloads/keys";
import { formatSize } from "@/downloads/sizes";
import { FORECAST_IDS } from "@/ocean/api/layers";
import { hoursSince, isStale } from "@/ocean/calendar";
import type { Position } from "@/ocean/region";
import { useNow } from "@/platform/clock";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { Text } from "@/ui/Text";
import type { Outlook } from "../outlook";
import { useForecasts } from "../useOutlook";
import { compassWord } from "../words";

const HOURS_TOLD = 48;

/** Where the figures were read, whose they are, how old, and what they miss. */
export function ForecastNotes({
  outlook,
  position,
}: {
  outlook: Outlook;
  position: Position;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const forecasts = useForecasts();
  const now = useNow();

  const { wind, waves } = outlook.places;
  const places =
    wind === waves
      ? [["both", wind] as const]
      : ([
          ["wind", wind],
          ["waves", waves],
        ] as const);
  const moved = places.flatMap(([id, place]) => {
    const km = place ? getDistance(position, place) / 1000 : 0;
    if (!place || km === 0) return [];
    const compass = compassWord(getRhumbLineBearing(position, place), t);
    return t(`today.readAt.${id}`, { distance: format.measure("seaDistance", km).text, compass });
  });
  const runs = FORECAST_IDS.flatMap((id) => forecasts[id]?.info ?? []);
  const sources = runs.map((info) => {
    const hours = hoursSince(info.forecast!.runAt, now);
    return t("today.source", {
      name: t(`grids.${info.layerId}`),
      source: info.simulated ? t("today.simulation") : info.source,
      age:
        hours < HOURS_TOLD
          ? t("today.hours", { hours })
          : t("today.days", { days: Math.floor(hours / 24) }),
    });
  });

  return (
    <>
      {moved.length > 0 && (
        <Text variant="detail" colour="text">
          {moved.join(" ")}
        </Text>
      )}
      <Text variant="detail" colour="text">
        {t("today.caution")}
      </Text>
      <Text variant="detail">{sources.join("\n")}</Text>
    </>
  );
}

/** What must be known before the figures are read. */
export function ForecastWarnings(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const runs = Object.values(useForecasts()).flatMap((run) => run?.info ?? []);
  return (
    <>
      {runs.some(({ simulated }) => simulated) && (
        <Badge tone="warning" label={t("common.simulated")} />
      )}
      {runs.some((info) => isStale(info, now)) && (
        <Badge tone="warning" icon="time" label={t("today.old")} />
      )}
    </>
  );
}

/** Says that there is none, and offers the server's with its size. */
export function NoForecast(): ReactNode {
  const { t } = useTranslation();
  const downloads = useEveryDownload().filter(({ key }) => isForecast(key));
  const bytes = downloads.reduce((sum, { missingBytes }) => sum + missingBytes, 0);
  const failure = downloads.find((download) => download.failure)?.failure;
  const offline = downloads.some((download) => download.offline);
  if (downloads.some(({ state }) => state === "downloading")) return <Pending />;

  const why = offline ? t("today.connect") : failure && t(`downloads.failure.${failure}`);
  const action = {
    label: bytes > 0 ? t("today.download", { size: formatSize(bytes, t) }) : t("common.retry"),
    onPress: () => void downloader.request(FORECAST_IDS),
  };
  return (
    <Notice
      icon="cloud-outline"
      text={[t("tides.noForecast"), why].filter(Boolean).join(". ")}
      action={!offline && (bytes > 0 || failure) ? action : undefined}
    />
  );
}
