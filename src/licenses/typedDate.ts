import { z } from "zod";
import type { CalendarDate } from "@/ocean/calendar";

const MONTH_NAMES = [
  ["enero", "january"],
  ["febrero", "february"],
  ["marzo", "march"],
  ["abril", "april"],
  ["mayo", "may"],
  ["junio", "june"],
  ["julio", "july"],
  ["agosto", "august"],
  ["setiembre", "septiembre", "september"],
  ["octubre", "october"],
  ["noviembre", "november"],
  ["diciembre", "december"],
];
const FILLER_WORDS = ["de", "del", "of", "st", "nd", "rd", "th", "ro"];

export type TypedDate =
  | { date: CalendarDate; fault?: never }
  | { date?: never; fault: "unreadable" | "impossible" | "ambiguous" };

type Parts = { day: string; month: string; year: string };

function split(text: string): string[] {
  const words = text
    .trim()
    .toLowerCase()
    .replace(/^(\d\d)(\d\d)(20\d\d)$/, "$1 $2 $3")
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, "$1 $2 $3")
    .match(/\d+|[a-z]+/g);
  return (words ?? []).filter((word) => !FILLER_WORDS.includes(word));
}

/** The ways to read three words as a date, the likeliest first. */
function orders([first, second, third]: string[]): Parts[] {
  if (/^\d{4}$/.test(first)) return [{ year: first, month: second, day: third }];
  return [
    { day: first, month: second, year: third },
    { month: first, day: second, year: third },
  ];
}

function monthDigits(word: string): string {
  const index = MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word)));
  return index >= 0 && word.length >= 3 ? String(index + 1) : word;
}

function join({ day, month, year }: Parts): string {
  const fullYear = year.length === 2 ? `20${year}` : year;
  return `${fullYear}-${monthDigits(month).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

/**
 * Reads a date of this century as people write it in Spanish or English. Central America puts the
 * day first and visitors from the United States the month, so without `dayFirst` 03/04 is refused.
 */
export function readTypedDate(text: string, { dayFirst }: { dayFirst: boolean }): TypedDate {
  const words = split(text);
  const readings = words.length === 3 ? orders(words).map(join) : [];
  const wellFormed = readings.filter((date) => /^20\d\d-\d\d-\d\d$/.test(date));
  if (wellFormed.length === 0) return { fault: "unreadable" };

  const [date, other = date] = wellFormed.filter((day) => z.iso.date().safeParse(day).success);
  if (!date) return { fault: "impossible" };
  return dayFirst || other === date ? { date } : { fault: "ambiguous" };
}
