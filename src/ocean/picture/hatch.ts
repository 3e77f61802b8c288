const HATCH_SPACING = 8;

/** Draws one row's share of thin rising diagonals, on the pixels that hold `ground` only. */
export function hatchRow(pixels: Uint8Array, row: number, ground: number, ink: number): void {
  const first = HATCH_SPACING - 1 - (row % HATCH_SPACING);
  for (let at = first, end = pixels.length, spacing = HATCH_SPACING; at < end; at += spacing) {
    if (pixels[at] === ground) pixels[at] = ink;
  }
}
