import type { Species } from "@/ocean/api/content";

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** By the month on the phone's own calendar. */
export function isSpawning({ spawnMonths, peakSpawnMonths }: Species, now: number): boolean {
  const month = new Date(now).getMonth() + 1;
  return [spawnMonths, peakSpawnMonths].some((months) => months?.includes(month));
}

/** Unbroken spells as first and last month; one may run over New Year. A whole year has none. */
export function monthSpells(months: number[]): [first: number, last: number][] {
  const after = (month: number): number => (month % 12) + 1;
  const firsts = MONTHS.filter(
    (month) => months.includes(month) && !months.map(after).includes(month),
  );
  return firsts.map((first) => {
    let last = first;
    while (months.includes(after(last))) last = after(last);
    return [first, last];
  });
}
