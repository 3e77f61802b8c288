import { tz } from "@date-fns/tz";
import { format, isValid, parseISO } from "date-fns";
import type { Position } from "@/ocean/region";
import { parsePosition } from "@/ocean/typedPosition";

/** Editors type and read times in Costa Rica's zone, wherever they or the server are. */
export const IN_EDITOR_ZONE = { in: tz("America/Costa_Rica") };

/** A form's text exactly as typed, by field name. */
export type Typed = Record<string, string[] | undefined>;

/**
 * Turns what a control posts into a record's value, and back. Text that cannot be read is passed
 * on as it is, for the input's rules to refuse.
 */
type Codec = { read(typed: string[]): unknown; show(value: unknown): string[] };

function single(read: (text: string) => unknown, show: (value: unknown) => string = String): Codec {
  return {
    read: ([typed = ""]) => (typed.trim() ? read(typed.trim().replaceAll("\r\n", "\n")) : null),
    show: (value) => [show(value)],
  };
}

function readNumber(text: string): number | string {
  const plain = text.replace(",", ".");
  // "1,000" is one to some people and a thousand to others.
  if (/^[1-9]\d*\.000$/.test(plain)) return text;
  return /^-?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : text;
}

function readPosition(text: string): Position | string {
  try {
    return parsePosition(text);
  } catch {
    return text;
  }
}

function showPosition(position: unknown): string {
  const { lat, lon } = position as Position;
  return `${lat} N, ${-lon} W`;
}

function readDateTime(text: string): string {
  const instant = parseISO(text, IN_EDITOR_ZONE);
  return isValid(instant) ? new Date(+instant).toISOString() : text;
}

export function showDateTime(instant: unknown): string {
  return format(instant as string | Date, "yyyy-MM-dd'T'HH:mm", IN_EDITOR_ZONE);
}

const text = single((typed) => typed);
const showEach = (values: unknown): string[] => (values as unknown[]).map(String);

export const CONTROLS = {
  text,
  prose: text,
  outline: text,
  address: text,
  choice: text,
  date: text,
  number: single(readNumber),
  position: single(readPosition, showPosition),
  dateTime: single(readDateTime, showDateTime),
  lines: single(
    (typed) => typed.split("\n").filter((line) => line.trim()),
    (lines) => showEach(lines).join("\n"),
  ),
  // Posted as a day and a month.
  dayOfYear: {
    read: ([day = "", month = ""]) =>
      day || month ? `${month.padStart(2, "0")}-${day.padStart(2, "0")}` : null,
    show: (monthDay) => String(monthDay).split("-").reverse().map(Number).map(String),
  },
  tick: { read: (typed) => typed.length > 0, show: (ticked) => (ticked ? ["on"] : []) },
  choices: { read: (typed) => typed, show: showEach },
  months: { read: (typed) => typed.map(readNumber), show: showEach },
} satisfies Record<string, Codec>;

export type Control = keyof typeof CONTROLS;
