import type { Crest } from "./crests";
import { valueAt, type Surface } from "./surface";

const SAMPLES_PER_CELL = 2;
const MAX_SAMPLES = 12 * SAMPLES_PER_CELL;
/** A break ends where the water changes at less than this share of its rate on the line. */
const LEVEL_SHARE = 0.2;
/** The share of a line that must have known water beside it for that water to be judged. */
const MIN_SEEN_SHARE = 0.4;

/**
 * Measures a break on the mean cross-section of the unsmoothed water. Null if the water is still
 * changing fast where a gap hides it: that is the rim of a cloud or a coast, not two waters meeting.
 */
export function measureBreak(
  water: Surface,
  line: Crest[],
): { step: number; widthKm: number } | null {
  const spacingKm = water.cellHeightKm / SAMPLES_PER_CELL;
  const lowSide = risesBeside(water, line, -spacingKm);
  const highSide = risesBeside(water, line, spacingKm);
  if (!lowSide || !highSide) return null;

  const rises = [...lowSide.reverse(), ...highSide];
  const step = rises.reduce((sum, rise) => sum + rise);
  // Half of an even ramp's step lies in half of its width. The ends are too faint to go by.
  const middleHalf = samplesToRise(rises, 0.75 * step) - samplesToRise(rises, 0.25 * step);
  return { step, widthKm: 2 * middleHalf * spacingKm };
}

/** The change from each sample to the next, going out from the line until the water levels off. */
function risesBeside(water: Surface, line: Crest[], spacingKm: number): number[] | null {
  const rises: number[] = [];
  let steepest = 0;
  let last = Infinity;
  while (rises.length < MAX_SAMPLES) {
    const rise = meanRise(water, line, rises.length * spacingKm, spacingKm);
    const easing = last < steepest / 2;
    if (Number.isNaN(rise)) return easing ? rises : null;
    // Steepening again is the next break's doing.
    if (rise <= 0 || (easing && rise > last)) break;
    rises.push(rise);
    steepest = Math.max(steepest, rise);
    last = rise;
    if (rise < LEVEL_SHARE * steepest) break;
  }
  return rises.length > 0 ? rises : null;
}

function meanRise(water: Surface, line: Crest[], fromKm: number, spacingKm: number): number {
  let sum = 0;
  let seen = 0;
  for (const crest of line) {
    const rise = valueBeside(water, crest, fromKm + spacingKm) - valueBeside(water, crest, fromKm);
    if (Number.isNaN(rise)) continue;
    sum += rise;
    seen++;
  }
  return seen >= MIN_SEEN_SHARE * line.length ? (Math.sign(spacingKm) * sum) / seen : NaN;
}

function valueBeside(water: Surface, { x, y, east, south }: Crest, km: number): number {
  const across = (east * km) / water.cellWidthsKm[Math.round(y)];
  const down = (south * km) / water.cellHeightKm;
  return valueAt(water.values, water.width, x + across, y + down);
}

function samplesToRise(rises: number[], height: number): number {
  let sample = 0;
  while (height > rises[sample]) height -= rises[sample++];
  return sample + height / rises[sample];
}
