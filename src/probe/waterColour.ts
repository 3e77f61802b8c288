/** In mg/m³. Open-ocean blue turns at about the first, and is plainly green from the second. */
const BLUE_UP_TO = 0.2;
const GREEN_FROM = 0.5;

export function waterColour(chlorophyll: number): "blue" | "mixed" | "green" {
  if (chlorophyll < BLUE_UP_TO) return "blue";
  return chlorophyll < GREEN_FROM ? "mixed" : "green";
}
