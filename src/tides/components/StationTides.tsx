import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { forecastTable } from "@/almanac/storage";
import { FORECAST_DAYS, holdsCurve } from "@/almanac/tides";
import type { TideStation } from "@/ocean/api/tides";
import { daysBetween, type CalendarDate } from "@/ocean/calendar";
import { useRow } from "@/platform/repository/hooks";
import { dateIn, midnightIn } from "@/preferences/zones";
import { EmptyState } from "@/ui/EmptyState";
import { Pending } from "@/ui/Pending";
import { useTideRefresh } from "../hooks/useTideRefresh";
import { TideCurve } from "./TideCurve";
import { TideNow } from "./TideNow";
import { TideTable } from "./TideTable";

type Props = { station: TideStation; date: CalendarDate; now: number };

export function StationTides({ station, date, now }: Props): ReactNode {
  const { t } = useTranslation();
  const today = dateIn(station, now);
  const { loading, retry } = useTideRefresh(`${station.id} ${today}`);
  const { data: forecast, failed } = useRow(forecastTable, station.id);

  const title = t("tides.noForecast");
  if (daysBetween(today, date) >= FORECAST_DAYS) {
    return <EmptyState icon="calendar" title={title} text={t("tides.tooFarAhead")} />;
  }
  if (!forecast || !holdsCurve(forecast, date)) {
    if (loading || forecast === undefined) return <Pending failed={failed} />;
    const action = { label: t("common.retry"), onPress: retry };
    return (
      <EmptyState icon="cloud-offline" title={title} text={t("tides.notHeld")} action={action} />
    );
  }

  const { tides } = forecast;
  return (
    <View>
      {date === today && <TideNow tides={tides} zone={station} now={now} />}
      <TideCurve tides={tides} start={midnightIn(station, date)} now={now} />
      <TideTable tides={tides} zone={station} date={date} />
    </View>
  );
}
