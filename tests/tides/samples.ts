import type { TideStation } from "@/ocean/api/tides";

export const PUNTARENAS: TideStation = {
  id: "noaa/9684403",
  name: "Puntarenas",
  country: "CR",
  lat: 9.97,
  lon: -84.83,
  coast: "pacific",
  timeZone: "America/Costa_Rica",
  utcOffsetMinutes: -360,
  datum: "MLLW",
  approximateTimes: false,
  attribution: "Neaps tide database",
};

export const BALBOA: TideStation = {
  ...PUNTARENAS,
  id: "noaa/9812501",
  name: "Balboa",
  country: "PA",
  lat: 8.97,
  lon: -79.57,
  timeZone: "America/Panama",
  utcOffsetMinutes: -300,
};

export const LIMON: TideStation = {
  ...PUNTARENAS,
  id: "ticon/limon",
  name: "Limón",
  lat: 10,
  lon: -83.03,
  coast: "caribbean",
};
