const HATCH_SPACING = 8;

/** One row's share of thin rising diagonals, in each ink by turns, on `ground` pixels only. */
export function hatchRow(pixels: Uint8Array, row: number, ground: number, inks: number[]): void {
  inks.forEach((ink, turn) => {
    const period = HATCH_SPACING * inks.length;
    const first = period - 1 - ((row + turn * HATCH_SPACING) % period);
    for (let at = first, end = pixels.length; at < end; at += period) {
      if (pixels[at] === ground) pixels[at] = ink;
    }
  });
}
