import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { utcDate, type CalendarDate } from "@/ocean/calendar";
import { languageOf } from "./language";
import { usePreferences } from "./preferences";
import type { Language } from "./translations/define";
import { unitsOf, type Quantity, type UnitChoices } from "./units";

/** `shown` is the number as rounded, in the user's unit. */
type Measure = { shown: number; number: string; unit: string; text: string };

export type Format = {
  language: Language;
  locale: string;
  number(value: number, digits?: number): string;
  percent(share: number): string;
  /** Converts from the stored unit to the user's. `figures` keeps only so many significant ones. */
  measure(quantity: Quantity, value: number, figures?: number): Measure;
  fromShown(quantity: Quantity, shown: number): number;
  /** A calendar day, the same in every time zone. By default the year shows unless it is this one. */
  date(date: CalendarDate, options?: Intl.DateTimeFormatOptions): string;
  /** An instant, in the phone's zone unless the options name another. */
  instant(time: number | string, options?: Intl.DateTimeFormatOptions): string;
};

// Building an Intl formatter takes milliseconds on a cheap phone, and lists need hundreds.
const built = new Map<string, unknown>();

function once<T>(key: unknown[], build: () => T): T {
  const name = JSON.stringify(key);
  if (!built.has(name)) built.set(name, build());
  return built.get(name) as T;
}

const DAY: Intl.DateTimeFormatOptions = { day: "numeric", month: "short" };

function createFormat(locale: string, choices: UnitChoices): Format {
  const units = unitsOf(choices, i18next.getFixedT(locale));

  const number: Format["number"] = (value, digits = 0) => {
    const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    const formatter = once([locale, digits], () => new Intl.NumberFormat(locale, options));
    // Without this a small negative value would read "-0".
    return formatter.format(Number(value.toFixed(digits)) === 0 ? 0 : value);
  };

  const instant: Format["instant"] = (
    time,
    options = { ...DAY, hour: "numeric", minute: "2-digit" },
  ) =>
    once([locale, options], () => new Intl.DateTimeFormat(locale, options)).format(new Date(time));

  return {
    language: languageOf(locale),
    locale,
    number,
    instant,
    percent: (share) => `${number(share * 100)}%`,
    fromShown: (quantity, shown) => (shown - units[quantity].offset) / units[quantity].factor,
    measure(quantity, value, figures) {
      const { symbol, digits, factor, offset, finerBelow = -Infinity } = units[quantity];
      const decimals = value < finerBelow ? digits + 1 : digits;
      const converted = Number((value * factor + offset).toPrecision(figures));
      const written = number(converted, decimals);
      return {
        shown: Number(converted.toFixed(decimals)),
        number: written,
        unit: symbol,
        text: `${written} ${symbol}`,
      };
    },
    date(date, options) {
      const year = date.startsWith(utcDate(Date.now()).slice(0, 4)) ? undefined : "numeric";
      return instant(date, { ...(options ?? { ...DAY, year }), timeZone: "UTC" });
    },
  };
}

/** Numbers, units and dates as this user reads them. */
export function useFormat(): Format {
  const locale = useTranslation().i18n.language;
  const { units, depthUnit } = usePreferences();
  return once([locale, units, depthUnit], () => createFormat(locale, { units, depthUnit }));
}

/** A typed number, with a decimal point or comma. NaN if it is none, or if "1,500" could be either. */
export function readNumber(text: string): number {
  const plain = text.replace(/\s/g, "").replace("−", "-").replace(",", ".");
  const isNumber = /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain);
  return isNumber && !/^[+-]?[1-9]\d{0,2}\.\d{3}$/.test(plain) ? Number(plain) : NaN;
}

/** For `instant`, where the year cannot go unsaid. */
export const WITH_YEAR: Intl.DateTimeFormatOptions = {
  day: "numeric",
  month: "short",
  year: "numeric",
  hour: "numeric",
  minute: "2-digit",
};

/** One line of the facts that are known, each said once. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return [...new Set(facts)].filter(Boolean).join(" · ");
}
