import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { writeBearing } from "@/boat/course";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import type { LayerId } from "@/ocean/api/layers";
import { hueOf, LAYERS } from "@/ocean/layers";
import { placeOf } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { currentDirection } from "@/ocean/sample";
import { useFormat } from "@/preferences/format";
import { Tile, Tiles } from "@/ui/Tile";
import { depthOf } from "@/water/depth";
import { otherReading, readWater, type Water } from "@/water/water";
import { useGridWords } from "../hooks/useGridWords";
import { useShown } from "../hooks/useShown";

const ORDER: LayerId[] = ["sst", "chl", "bathy", "currents", "thermocline", "sla"];
/** Of a depth from large cells. */
const ROUGH_FIGURES = 2;

type TileProps = { water: Water; position: Position; ashore: boolean };

function DepthTile({ water, position, ashore }: TileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const { layerId } = water;
  const reading = useMemo(() => readWater(water, position), [water, position]);
  const named = { label: t(`grids.${layerId}`), testID: `reading-${layerId}` };
  if (!reading) return <Tile {...named} value={t(ashore ? "probe.land" : "common.noData")} />;

  const depth = depthOf(reading, position);
  if (depth.kind === "nearLand") {
    return <Tile {...named} value={t("common.noData")} notes={[t("probe.depthNearLand")]} />;
  }
  const written = (metres: number): string =>
    format.measure(layerId, metres, depth.kind === "exact" ? undefined : ROUGH_FIGURES).number;
  const number =
    depth.kind === "range" ? `${written(depth.min)}–${written(depth.max)}` : written(depth.metres);
  return (
    <Tile
      {...named}
      prefix={depth.kind === "about" ? t("probe.about") : undefined}
      value={number}
      unit={format.measure(layerId, 0).unit}
      notes={[t("common.notForNavigation"), words.origin(reading.grid)]}
    />
  );
}

function DailyTile({ water, position, ashore }: TileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const { layerId } = water;
  const [reading, other] = useMemo(() => {
    const answer = readWater(water, position);
    return [answer, otherReading(water, position, answer)];
  }, [water, position]);

  const grid = reading?.grid ?? water.grids[0];
  const measured = reading && format.measure(layerId, reading.value);
  const hue = reading && hueOf(layerId, reading.value);
  const notes = [
    hue && t(`probe.water.${hue}`),
    reading &&
      reading.u !== null &&
      reading.v !== null &&
      t("probe.toward", { bearing: writeBearing(currentDirection(reading.u, reading.v)) }),
    words.origin(grid, reading?.dataDate),
    words.staleness(grid),
    other &&
      `${words.name(other.grid)}: ${format.measure(layerId, other.value).text}, ${words.day(other.grid, other.dataDate)}`,
  ];
  return (
    <Tile
      label={words.name(grid)}
      testID={`reading-${layerId}`}
      value={measured?.number ?? t("common.noData")}
      unit={measured?.unit}
      notes={ashore ? [] : notes.filter((note) => typeof note === "string")}
    />
  );
}

/** A tile for each variable that the phone holds, at a position in the region. */
export function ReadingList({ position: { lat, lon } }: { position: Position }): ReactNode {
  const { waters } = useShown();
  const position = useMemo(() => ({ lat, lon }), [lat, lon]);
  const ashore = placeOf(position) === "land";
  const held = ORDER.map((id) => waters[id]).filter(({ grids }) => grids.length > 0);
  // Ashore, "Land" is the answer, so it comes first.
  if (ashore)
    held.sort((a, b) => Number(LAYERS[a.layerId].dated) - Number(LAYERS[b.layerId].dated));

  return (
    <View style={{ gap: 8 }}>
      <SimulatedBadge />
      <Tiles>
        {held.map((water) => {
          const WaterTile = LAYERS[water.layerId].dated ? DailyTile : DepthTile;
          return (
            <WaterTile key={water.layerId} water={water} position={position} ashore={ashore} />
          );
        })}
      </Tiles>
    </View>
  );
}
