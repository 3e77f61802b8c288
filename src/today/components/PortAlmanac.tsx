import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getTimes } from "suncalc";
import { useHomeTides } from "@/almanac/homeTides";
import { moonOn, tideRangeOn } from "@/almanac/moon";
import { MoonDisc } from "@/almanac/MoonDisc";
import type { HomePort } from "@/boat/homePort";
import { DAY_MS } from "@/ocean/calendar";
import { useFormat } from "@/preferences/format";
import { clockTimeIn, dateIn, midnightIn } from "@/preferences/zones";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Tile, Tiles } from "@/ui/Tile";

export function NextTides({ now }: { now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeTides();
  const next = home?.tides.filter(({ at }) => at > now).slice(0, 2) ?? [];
  if (!home || next.length === 0) return <Notice icon="water" text={t("today.noTides")} />;

  const { station } = home;
  const today = dateIn(station, now);
  // The Caribbean's small tides follow the moon's declination more than its phase.
  const range = station.coast === "pacific" ? tideRangeOn(station, today) : "small";
  return (
    <Section title={t("today.tides", { station: station.name })}>
      <Tiles>
        {next.map(({ at, kind, heightM }) => (
          <Tile
            key={at}
            testID="next-tide"
            label={t(`today.tide.${kind}`)}
            value={clockTimeIn(station, at, format)}
            notes={[
              `${t(dateIn(station, at) === today ? "today.title" : "today.tomorrow")} · ${format.measure("tideHeight", heightM).text}`,
            ]}
          />
        ))}
      </Tiles>
      <Text variant="label">{t(`today.tideRange.${range}`)}</Text>
      {station.approximateTimes && <Text variant="detail">{t("tides.approximateWhy")}</Text>}
    </Section>
  );
}

export function SunAndMoon({ port, now }: { port: HomePort; now: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateIn(port, now);
  const sun = getTimes(new Date(midnightIn(port, today) + DAY_MS / 2), port.lat, port.lon);
  const moon = moonOn(port, today);
  return (
    <Section title={t("today.light")}>
      <Tiles>
        {(["sunrise", "sunset"] as const).map((event) => (
          <Tile
            key={event}
            testID={event}
            label={t(`today.${event}`)}
            value={clockTimeIn(port, Number(sun[event]), format)}
          />
        ))}
      </Tiles>
      <Row
        leading={<MoonDisc moon={moon} size={40} />}
        title={t(`tides.phases.${moon.phase}`)}
        subtitle={t("tides.illumination", { share: format.percent(moon.illumination) })}
      />
    </Section>
  );
}
