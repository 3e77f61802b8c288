import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { comingMoons, moonOn } from "@/almanac/moon";
import { MoonDisc } from "@/almanac/MoonDisc";
import type { CalendarDate } from "@/ocean/calendar";
import { useFormat } from "@/preferences/format";
import type { Zone } from "@/preferences/zones";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";

export function MoonSection({ zone, date }: { zone: Zone; date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const moon = moonOn(zone, date);
  return (
    <Section title={t("tides.moonOn", { date: format.date(date) })}>
      <Row
        testID="moon"
        leading={<MoonDisc moon={moon} size={48} />}
        title={t(`tides.phases.${moon.phase}`)}
        subtitle={t("tides.illumination", { share: format.percent(moon.illumination) })}
      />
      <Tiles>
        {comingMoons(zone, date).map((coming) => (
          <Tile
            key={coming.phase}
            testID={`next-${coming.phase}-moon`}
            label={t(`tides.next.${coming.phase}`)}
            value={format.date(coming.date, { weekday: "short", day: "numeric", month: "short" })}
          />
        ))}
      </Tiles>
    </Section>
  );
}
