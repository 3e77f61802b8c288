import { getOpenGrids, setOpenGrids } from "@/downloads/openGrids";

/** Makes these the open days of a grid, newest first. With none, the grid is not on the phone. */
export function holdGrid(key, ...days) {
  const others = Object.entries(getOpenGrids()).filter(([other]) => other !== key);
  setOpenGrids(Object.fromEntries(days.length > 0 ? [...others, [key, days]] : others));
}
