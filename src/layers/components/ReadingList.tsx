import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { writeBearing } from "@/boat/course";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { FORECAST_IDS, type LayerId } from "@/ocean/api/layers";
import { hueOf, LAYERS } from "@/ocean/layers";
import { placeOf } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { useFormat } from "@/preferences/format";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { Tile, TileRow, Tiles, type TileProps } from "@/ui/Tile";
import { depthOf } from "@/water/depth";
import { headingOf, otherReading, readWater, type Water, type WaterReading } from "@/water/water";
import { compassWord } from "@/weather/words";
import { useGridWords } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";

const FIRST: LayerId[] = ["sst", "chl", "bathy"];
const OTHERS: LayerId[] = ["currents", "thermocline", "sla"];
/** Of a depth from large cells. */
const ROUGH_FIGURES = 2;

type Answer = { water: Water; reading: WaterReading | null };

/** The first three show in a low sheet, so the variable on the map is always among them. */
function orderFor(top: LayerId): LayerId[] {
  const [partner] = (LAYERS[top].forecast ? FORECAST_IDS : FIRST).filter((id) => id !== top);
  const lead: LayerId[] = FIRST.includes(top) ? [] : [top, partner, "bathy"];
  return [...new Set([...lead, ...FIRST, ...OTHERS])];
}

function useAnswers({ lat, lon }: Position): Answer[] {
  const { waters, top } = useShown();
  return useMemo(
    () =>
      orderFor(top.layerId)
        .map((id) => waters[id])
        .filter(({ grids }) => grids.length > 0)
        .map((water) => ({ water, reading: readWater(water, { lat, lon }) })),
    [waters, top.layerId, lat, lon],
  );
}

function useTileOf(position: Position): (answer: Answer) => TileProps {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const ashore = placeOf(position) === "land";

  function depthTile({ water: { layerId }, reading }: Answer): Partial<TileProps> {
    if (!reading) return ashore ? { value: t("probe.land") } : {};
    const depth = depthOf(reading, position);
    if (depth.kind === "nearLand") return { notes: [t("probe.depthNearLand")] };
    const written = (metres: number): string =>
      format.measure(layerId, metres, depth.kind === "exact" ? undefined : ROUGH_FIGURES).number;
    return {
      ...(depth.kind === "about" && { label: t("probe.roughDepth") }),
      value:
        depth.kind === "range"
          ? `${written(depth.min)}–${written(depth.max)}`
          : written(depth.metres),
      unit: format.measure(layerId, 0).unit,
      notes: [t("common.notForNavigation")],
    };
  }

  function datedTile({ water, reading }: Answer): Partial<TileProps> {
    const { layerId, time } = water;
    const grid = reading?.grid ?? water.grids[0];
    const when = time === undefined ? words.day(grid, reading?.dataDate)! : words.hour(time);
    if (!reading) return { notes: ashore ? [] : [when] };

    const { number, unit } = format.measure(layerId, reading.value);
    const hue = hueOf(layerId, reading.value);
    const heading = headingOf(reading);
    const way =
      heading !== null &&
      (LAYERS[layerId].forecast
        ? t("today.from", { compass: compassWord(heading + 180, t) })
        : t("probe.toward", { bearing: writeBearing(heading) }));
    const notes = [
      hue && t(`probe.water.${hue}`),
      way,
      grid.info.variant === "high" ? `${when} · HD` : when,
    ];
    return { value: number, unit, notes: notes.filter((note) => typeof note === "string") };
  }

  return (answer) => {
    const { layerId } = answer.water;
    return {
      label: t(`probe.names.${layerId}`),
      testID: `reading-${layerId}`,
      value: t("common.noData"),
      ...(LAYERS[layerId].dated ? datedTile : depthTile)(answer),
    };
  };
}

/** The three values of a low sheet, at a position in the region. */
export function FirstReadings({ position }: { position: Position }): ReactNode {
  return <TileRow tiles={useAnswers(position).slice(0, FIRST.length).map(useTileOf(position))} />;
}

/** What is simulated or stale, and a tile for each other variable that the phone holds. */
export function OtherReadings({ position }: { position: Position }): ReactNode {
  const words = useGridWords();
  const answers = useAnswers(position);
  const tiles = answers.slice(FIRST.length).map(useTileOf(position));
  const stale = answers.flatMap(({ reading }) => reading?.grid ?? []).filter(words.staleness);
  return (
    <View style={{ gap: 8 }}>
      <SimulatedBadge />
      {stale.length > 0 && (
        <Badge
          tone="warning"
          label={`${stale.map(words.name).join(", ")}: ${words.staleness(stale[0])}`}
        />
      )}
      {tiles.length > 0 && (
        <Tiles>
          {tiles.map((tile) => (
            <Tile key={tile.testID} {...tile} />
          ))}
        </Tiles>
      )}
    </View>
  );
}

/** The size of the cells behind each value, and what the day's other grid says there. */
export function ReadingDetails({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const readings = useAnswers(position).flatMap(({ water, reading }) => {
    const other = LAYERS[water.layerId].dated ? otherReading(water, position, reading) : null;
    return [reading, other].flatMap((each) => (each ? { ...each, isOther: each === other } : []));
  });
  if (readings.length === 0) return null;
  return (
    <Section title={t("probe.details")}>
      {readings.map(({ grid, value, dataDate, isOther }) => (
        <Text key={grid.id} variant="detail">
          <Text variant="label">{words.name(grid)}: </Text>
          {isOther &&
            `${format.measure(grid.info.layerId, value).text}, ${words.day(grid, dataDate)}, `}
          {t("probe.cells", { size: words.cell(grid) })}
        </Text>
      ))}
    </Section>
  );
}
