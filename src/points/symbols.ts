import type { IconName } from "@/ui/Icon";

type PointSymbol = {
  icon: IconName;
  /** Light, so that it takes a dark icon and a dark rim on any water. */
  colour: string;
  /** Garmin's name, which other makers read too. */
  gpxName: string;
  /** The names that plotters and chart programs give to the like. */
  gpxNames: RegExp;
};

export const SYMBOLS = {
  spot: { icon: "location", colour: "#FFC400", gpxName: "Waypoint", gpxNames: /^waypoint$/i },
  fish: { icon: "fish", colour: "#7CE38B", gpxName: "Fishing Area", gpxNames: /fish/i },
  bank: {
    icon: "triangle",
    colour: "#D9B3FF",
    gpxName: "Reef",
    gpxNames: /reef|shoal|ledge|hump/i,
  },
  buoy: { icon: "help-buoy", colour: "#FFFFFF", gpxName: "Buoy, White", gpxNames: /buoy|navaid/i },
  danger: {
    icon: "warning",
    colour: "#FF8E86",
    gpxName: "Skull and Crossbones",
    gpxNames: /skull|danger|hazard|wreck|rock/i,
  },
} satisfies Record<string, PointSymbol>;

export type SymbolId = keyof typeof SYMBOLS;

export const SYMBOL_IDS = Object.keys(SYMBOLS) as SymbolId[];

export function symbolOf({ symbol = "spot" }: { symbol?: SymbolId }): SymbolId {
  return symbol;
}
