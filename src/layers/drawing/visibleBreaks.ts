import { MISSING } from "@/ocean/grid/codes";
import type { Grid } from "@/ocean/grid/open";
import type { BreakLine } from "@/ocean/grid/types";
import { breaksIn } from "@/ocean/lines";
import { mercatorY } from "@/ocean/mercator";
import { pixelSize } from "@/ocean/picture/lattice";
import { contains } from "@/ocean/region";
import type { Work } from "@/ocean/work";
import type { Choices } from "../choices";
import { framesFor } from "./framesFor";
import { rasterOf } from "./reuse";
import type { MapView } from "./types";

/** The breaks in and around the view. Hiding older cells hides the breaks found in them. */
export function* visibleBreaks(
  grid: Grid,
  view: MapView,
  { breakStrength, latestOnly }: Pick<Choices, "breakStrength" | "latestOnly">,
): Work<BreakLine[]> {
  const { detail: frame } = framesFor(grid, view);
  if (!frame) return [];
  const lines = yield* breaksIn(grid, view.bounds, breakStrength);
  if (!latestOnly || !grid.hasAges) return lines;

  const { codes } = yield* rasterOf(grid, frame, true);
  const pixel = pixelSize(frame);
  return lines.filter(({ points }) => {
    const framed = points.filter(([lon, lat]) => contains(frame.bounds, { lat, lon }));
    if (framed.length === 0) return false;
    const [lon, lat] = framed[framed.length >> 1];
    const row = Math.floor((mercatorY(frame.bounds.north) - mercatorY(lat)) / pixel.y);
    return codes[row * frame.width + Math.floor((lon - frame.bounds.west) / pixel.x)] !== MISSING;
  });
}
