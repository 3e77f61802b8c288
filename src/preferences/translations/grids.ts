import { defineStrings } from "./define";

export const grids = defineStrings(
  {
    sst: "Sea temperature",
    "sst-high": "Temperature HD",
    chl: "Chlorophyll",
    "chl-high": "Chlorophyll HD",
    currents: "Currents",
    sla: "Sea level anomaly",
    thermocline: "Thermocline depth",
    bathy: "Bottom depth",
    wind: "Wind",
    waves: "Waves",
  },
  {
    sst: "Temperatura",
    "sst-high": "Temperatura HD",
    chl: "Clorofila",
    "chl-high": "Clorofila HD",
    currents: "Corrientes",
    sla: "Altimetría",
    thermocline: "Termoclina",
    bathy: "Profundidad",
    wind: "Viento",
    waves: "Olas",
  },
);
