import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { openedStations, stationTable } from "@/almanac/storage";
import type { CalendarDate } from "@/ocean/calendar";
import { useNow } from "@/platform/clock";
import { useRows } from "@/platform/repository/hooks";
import { useStore } from "@/platform/stores";
import { COSTA_RICA, dateIn } from "@/preferences/zones";
import { Notice } from "@/ui/Notice";
import { Pending } from "@/ui/Pending";
import { DateStrip } from "./DateStrip";
import { MoonSection } from "./MoonSection";
import { StationNotes } from "./StationNotes";
import { StationRow } from "./StationRow";
import { StationTides } from "./StationTides";

export function TidesAndMoon({ onChooseStation }: { onChooseStation: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [stationId] = useStore(openedStations).ids;
  const { data: stations, failed } = useRows(stationTable);
  const [picked, setPicked] = useState<CalendarDate>("");
  if (!stations) return <Pending failed={failed} />;

  const station = stations.find(({ id }) => id === stationId);
  const zone = station ?? COSTA_RICA;
  const today = dateIn(zone, now);
  const date = picked > today ? picked : today;
  return (
    <>
      {!station && (
        <Notice
          icon="water"
          text={t(stationId ? "tides.unknownStation" : "tides.noStation")}
          action={{ label: t("tides.chooseStation"), onPress: onChooseStation }}
        />
      )}
      <View>
        {station && <StationRow station={station} onPress={onChooseStation} />}
        <DateStrip zone={zone} today={today} value={date} onChange={setPicked} />
      </View>
      {station && <StationTides station={station} date={date} now={now} />}
      <MoonSection zone={zone} date={date} />
      {station && <StationNotes station={station} />}
    </>
  );
}
