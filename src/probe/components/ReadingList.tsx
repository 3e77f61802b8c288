import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SimulatedBadge } from "@/downloads/components/SimulatedBadge";
import { useHeldGrids } from "@/downloads/heldGrids";
import { gridKey, type GridKey } from "@/downloads/keys";
import { useGridWords } from "@/layers/hooks/useGridWords";
import type { Grid } from "@/ocean/grid/open";
import { probeGrids, type Reading } from "@/ocean/probe";
import type { Position } from "@/ocean/region";
import { currentDirection } from "@/ocean/sample";
import { useFormat } from "@/preferences/format";
import { Tile, Tiles } from "@/ui/Tile";
import { writeBearing } from "../course";
import { waterColour } from "../waterColour";

const ORDER: GridKey[] = [
  "sst-high",
  "sst",
  "chl-high",
  "chl",
  "bathy",
  "currents",
  "thermocline",
  "sla",
];

type TileProps = { grid: Grid; reading: Reading; ashore: boolean };

function ReadingTile({ grid, reading, ashore }: TileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGridWords();
  const { layerId, variant, dataDate, value, u, v } = reading;
  const named = { label: words.name(grid), testID: `reading-${gridKey(layerId, variant)}` };
  if (ashore)
    return <Tile {...named} value={t(layerId === "bathy" ? "probe.land" : "common.noData")} />;
  if (value === null)
    return <Tile {...named} value={t("common.noData")} notes={[words.origin(grid)]} />;

  const { number, unit } = format.measure(layerId, value);
  const notes = [
    layerId === "chl" && t(`probe.water.${waterColour(value)}`),
    u !== null &&
      v !== null &&
      t("probe.toward", { bearing: writeBearing(currentDirection(u, v)) }),
    layerId === "bathy" && t("common.notForNavigation"),
    words.origin(grid, dataDate),
    words.staleness(grid),
  ];
  return (
    <Tile
      {...named}
      value={number}
      unit={unit}
      notes={notes.filter((note) => typeof note === "string")}
    />
  );
}

/** The value of every downloaded grid at a position in the region. */
export function ReadingList({ position: { lat, lon } }: { position: Position }): ReactNode {
  const held = useHeldGrids();
  const tiles = useMemo(() => {
    const grids = ORDER.flatMap((key) => held[key] ?? []);
    const { place, readings } = probeGrids(grids, { lat, lon });
    const all = readings.map((reading, index) => ({
      grid: grids[index],
      reading,
      ashore: place === "land",
    }));
    // Ashore, "Land" is the answer, so it comes first.
    const leads = ({ ashore, reading }: TileProps): number =>
      Number(ashore && reading.layerId === "bathy");
    return all.sort((a, b) => leads(b) - leads(a));
  }, [held, lat, lon]);

  return (
    <View style={{ gap: 8 }}>
      <SimulatedBadge />
      <Tiles>
        {tiles.map((tile) => (
          <ReadingTile key={tile.grid.id} {...tile} />
        ))}
      </Tiles>
    </View>
  );
}
