export type Turn = { at: number; level: number; high: boolean };

/** A smaller rise or fall is a stand of the tide, which tables do not list. */
const LEAST_RANGE_M = 0.03;

function keepMostExtreme(turns: Turn[]): Turn[] {
  const kept: Turn[] = [];
  for (const turn of turns) {
    const last = kept.at(-1);
    if (last?.high !== turn.high) kept.push(turn);
    else if (turn.high === turn.level > last.level) kept[kept.length - 1] = turn;
  }
  return kept;
}

/**
 * Drops small turns in pairs. The predictor's own filter drops them singly, which leaves two highs
 * in a row on the Caribbean's mixed tides.
 */
export function alternate(turns: Turn[]): Turn[] {
  const kept = keepMostExtreme(turns);
  for (;;) {
    const ranges = kept.slice(1).map((turn, index) => Math.abs(turn.level - kept[index].level));
    const least = Math.min(...ranges);
    if (least >= LEAST_RANGE_M) return kept;
    kept.splice(ranges.indexOf(least), 2);
  }
}
