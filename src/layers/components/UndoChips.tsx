import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CalendarDate } from "@/ocean/calendar";
import { BREAK_LAYERS, LAYERS } from "@/ocean/layers";
import { useFormat } from "@/preferences/format";
import { UndoChip } from "@/ui/Badge";
import { choose, lockRange, useChoices, wantWater } from "../choices";
import { useDrawnScales } from "../drawn";
import { useShown } from "../hooks/useShown";
import { showMoment } from "../moment";
import { PRESENT } from "../timeline";

function DayChip({ day }: { day: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { grids } = useShown().top;
  const date = useFormat().date(day, { weekday: "short", day: "numeric", month: "short" });
  const own = grids.findIndex(({ info }) => info.dataDate === day);
  const missing = own < 0 ? "layers.days.missing" : "layers.days.missingHigh";
  return (
    <UndoChip
      tone={own === 0 ? "accent" : "warning"}
      label={own === 0 ? date : t(missing, { date })}
      undo={t("layers.days.present")}
      onPress={() => showMoment(PRESENT)}
    />
  );
}

/** A chip for each choice that changes what the colours mean. A tap undoes it. */
export function UndoChips(): ReactNode {
  const { t } = useTranslation();
  const { day, time } = useShown();
  const { lockedRanges, latestOnly, myWater } = useChoices();
  const drawn = useDrawnScales().map(({ water }) => water.layerId);
  const locked = drawn.filter((id) => lockedRanges[id]);
  const undo = t("layers.turnOff");
  return (
    <>
      {day && <DayChip day={day} />}
      {time !== null && (
        <UndoChip
          label={t("layers.hours.present")}
          icon="arrow-undo"
          onPress={() => showMoment(PRESENT)}
        />
      )}
      {locked.length > 0 && (
        <UndoChip
          label={t("layers.rangeLocked")}
          undo={undo}
          onPress={() => locked.forEach((id) => lockRange(id, null))}
        />
      )}
      {latestOnly && drawn.some((id) => LAYERS[id].cloudFillDays > 0) && (
        <UndoChip
          label={t("layers.olderHidden")}
          undo={undo}
          onPress={() => choose({ latestOnly: false })}
        />
      )}
      {BREAK_LAYERS.some((id) => myWater[id].on) && (
        <UndoChip
          label={t("layers.myWater")}
          undo={undo}
          onPress={() => BREAK_LAYERS.forEach((id) => wantWater(id, { on: false }))}
        />
      )}
    </>
  );
}
