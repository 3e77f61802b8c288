import { defineStrings } from "./define";

export const map = defineStrings(
  {
    name: "Map",
    search: "Search",
    edges: "Edges",
    bestEdges: "Best edges",
    tides: "Tides",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    locate: "My position",
    noLocationTitle: "Location is off",
    noLocation:
      "Turn on location and allow it for this app in the settings, to see your boat and get distances and bearings. Everything else works without it.",
    noToken:
      "This build has no Mapbox token, so it can't draw the map. You can still read the values at any position.",
    failed: "The map can't be drawn on this device. You can still read the values at any position.",
  },
  {
    name: "Mapa",
    search: "Buscar",
    edges: "Frentes",
    bestEdges: "Mejores frentes",
    tides: "Mareas",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
    locate: "Mi posición",
    noLocationTitle: "La ubicación está apagada",
    noLocation:
      "Active la ubicación y permítala para esta app en los ajustes, para ver su bote y obtener distancias y rumbos. Todo lo demás funciona sin ella.",
    noToken:
      "Esta versión no tiene clave de Mapbox y no puede dibujar el mapa. Aún puede consultar los valores de cualquier posición.",
    failed:
      "El mapa no se puede dibujar en este dispositivo. Aún puede consultar los valores de cualquier posición.",
  },
);
