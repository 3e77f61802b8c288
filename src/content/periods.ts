import { hasEnded, type Alert } from "@/ocean/api/alerts";
import type { Regulation } from "@/ocean/api/content";
import { HOUR_MS, utcDate, type CalendarDate } from "@/ocean/calendar";

export type Phase = "upcoming" | "inForce" | "ended";

export type AlertTimes = Pick<Alert, "validFrom" | "validTo" | "updatedAt">;

export function alertPhase(alert: AlertTimes, now: number): Phase {
  if (hasEnded(alert, now)) return "ended";
  // What had begun when the server saved it has begun, however slow the phone's clock.
  const latest = Math.max(now, Date.parse(alert.updatedAt));
  return Date.parse(alert.validFrom) > latest ? "upcoming" : "inForce";
}

export type RuleTimes = Pick<Regulation, "country" | "effectiveFrom" | "effectiveTo" | "season">;

/** Both days are included. */
type Spell = { from: CalendarDate; to: CalendarDate | null };

/** A rule's day turns at its country's midnight, wherever the phone's zone is set. */
function todayIn(country: Regulation["country"], now: number): CalendarDate {
  return utcDate(now - (country === "PA" ? 5 : 6) * HOUR_MS);
}

function dayOfYear(year: number, monthDay: string): CalendarDate {
  return monthDay === "02-29" ? utcDate(Date.UTC(year, 2, 0)) : `${year}-${monthDay}`;
}

/** What is left of the season on `day`, or else the whole of the next one. */
function seasonFrom({ from, to }: NonNullable<Regulation["season"]>, day: CalendarDate): Spell {
  const year = Number(day.slice(0, 4));
  const lastYear = dayOfYear(year, to) < day ? year + 1 : year;
  const first = dayOfYear(from > to ? lastYear - 1 : lastYear, from);
  return { from: first > day ? first : day, to: dayOfYear(lastYear, to) };
}

/** The days, from today on, of the rule's present or next spell in force. */
export function rulePeriod(rule: RuleTimes, now: number): Spell & { phase: Phase } {
  const { country, effectiveFrom, effectiveTo, season } = rule;
  const today = todayIn(country, now);
  const earliest = effectiveFrom && effectiveFrom > today ? effectiveFrom : today;
  const spell = season ? seasonFrom(season, earliest) : { from: earliest, to: null };
  const to = effectiveTo && (!spell.to || effectiveTo < spell.to) ? effectiveTo : spell.to;
  if (to && to < spell.from) return { phase: "ended", from: to, to };
  return { phase: spell.from > today ? "upcoming" : "inForce", from: spell.from, to };
}

/** In force today but not always, as a closed season is: the rules that a fisher must be told of. */
export function isInSeason(rule: RuleTimes, now: number): boolean {
  const { phase, to } = rulePeriod(rule, now);
  return phase === "inForce" && to !== null;
}
