import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { coastOf } from "@/almanac/homeTides";
import { stationTable } from "@/almanac/storage";
import { useHomePort } from "@/boat/homePort";
import { InForceToday } from "@/content/components/InForceToday";
import { KM_PER_NAUTICAL_MILE } from "@/ocean/measures";
import { useNow } from "@/platform/clock";
import { useRows } from "@/platform/repository/hooks";
import { NextTides, SunAndMoon } from "@/today/components/PortAlmanac";
import { PortWeather } from "@/today/components/PortWeather";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/sheet/Sheet";

export default function TodayRoute(): ReactNode {
  const { t } = useTranslation();
  const port = useHomePort();
  const now = useNow();
  const { data: stations = [] } = useRows(stationTable);
  return (
    <Sheet title={t("today.title")} subtitle={port?.name}>
      {port ? (
        <>
          <InForceToday
            position={port}
            country={port.country}
            coast={coastOf(stations, port)}
            reachKm={port.reachNmi && port.reachNmi * KM_PER_NAUTICAL_MILE}
          />
          <PortWeather port={port} />
          <NextTides now={now} />
          <SunAndMoon port={port} now={now} />
        </>
      ) : (
        <EmptyState
          icon="boat-outline"
          text={t("today.noPort")}
          action={{ label: t("today.choosePort"), onPress: () => router.push("/home") }}
        />
      )}
      <Button
        kind="secondary"
        icon="moon"
        label={t("tides.title")}
        onPress={() => router.push("/tide")}
      />
    </Sheet>
  );
}
