import { defineStrings } from "./define";

export const map = defineStrings(
  {
    name: "Map",
    edges: "Edges",
    tides: "Tides",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    noToken:
      "This build has no Mapbox token, so it can't draw the map. You can still read the values at any position.",
    failed: "The map can't be drawn on this device. You can still read the values at any position.",
  },
  {
    name: "Mapa",
    edges: "Frentes",
    tides: "Mareas",
    zoomIn: "Acercar",
    zoomOut: "Alejar",
    noToken:
      "Esta versión no tiene clave de Mapbox y no puede dibujar el mapa. Aún puede consultar los valores de cualquier posición.",
    failed:
      "El mapa no se puede dibujar en este dispositivo. Aún puede consultar los valores de cualquier posición.",
  },
);
