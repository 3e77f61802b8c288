import borders from "@assets/borders.json";
import { LAND } from "@/ocean/land";
import { REGION, type Bounds } from "@/ocean/region";
import type { Theme } from "@/preferences/theme";
import { WORLD } from "../projection";
import { collectionOf } from "../shapes";
import type { StylePart } from "./types";

function ringOf({ west, south, east, north }: Bounds): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

const SEA = collectionOf({ geometry: { type: "Polygon", coordinates: [ringOf(WORLD)] } });
const BORDERS = collectionOf({ geometry: { type: "MultiLineString", coordinates: borders } });
const OUTSIDE = collectionOf({
  geometry: { type: "Polygon", coordinates: [ringOf(WORLD), ringOf(REGION).reverse()] },
});

export function seaPart(theme: Theme): StylePart {
  return {
    id: "sea",
    source: { type: "geojson", data: SEA },
    layers: [{ id: "sea", type: "fill", paint: { "fill-color": theme.sea } }],
  };
}

/** Drawn above the pictures, which keeps the coast crisp. Only Mapbox's streets need a network. */
export function landParts(theme: Theme, withStreets: boolean): StylePart[] {
  return [
    {
      id: "land",
      source: { type: "geojson", data: LAND },
      inStyle: true,
      layers: [
        { id: "land", type: "fill", paint: { "fill-color": theme.land } },
        { id: "coast", type: "line", paint: { "line-color": theme.coast, "line-width": 0.8 } },
      ],
    },
    {
      id: "streets",
      source: withStreets ? { type: "vector", url: "mapbox://mapbox.mapbox-streets-v8" } : null,
      layers: [
        {
          id: "rivers",
          type: "line",
          "source-layer": "waterway",
          minzoom: 8,
          paint: { "line-color": theme.sea },
        },
        {
          id: "roads",
          type: "line",
          "source-layer": "road",
          minzoom: 8,
          paint: { "line-color": theme.landDetail },
        },
      ],
    },
    {
      id: "borders",
      source: { type: "geojson", data: BORDERS },
      layers: [
        {
          id: "borders",
          type: "line",
          paint: { "line-color": theme.landDetail, "line-width": 1.2 },
        },
      ],
    },
    {
      id: "outside",
      source: { type: "geojson", data: OUTSIDE },
      layers: [
        { id: "outside", type: "fill", paint: { "fill-color": theme.beyond, "fill-opacity": 0.9 } },
      ],
    },
  ];
}
