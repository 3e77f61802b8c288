import { InvalidArgumentError, Option } from "commander";
import { homedir } from "node:os";
import { join } from "node:path";
import { z } from "zod";
import type { CalendarDate } from "@/ocean/calendar";
import type { Position } from "@/ocean/region";
import { parsePosition } from "@/ocean/typedPosition";
import { parseInstant } from "@server/ingest/cf/time";

export function dataOption(): Option {
  return new Option("--data <dir>", "the folder where the server keeps everything").default(
    join(homedir(), ".ocean-fishing"),
    "~/.ocean-fishing",
  );
}

export function oneOf<Choice extends string>(choices: readonly Choice[]): (text: string) => Choice {
  return (text) => {
    const choice = choices.find((name) => name === text.trim().toLowerCase());
    if (!choice) throw new InvalidArgumentError(`Choose from ${choices.join(", ")}.`);
    return choice;
  };
}

export function toPort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError("A port is a whole number from 0 to 65535.");
}

export function addNames(text: string, earlier: string[] = []): string[] {
  return [...earlier, ...text.split(",").map((name) => name.trim())];
}

export function toDate(text: string): CalendarDate {
  const parts = /^(\d{4})(?:(\d\d)(\d\d)|[-/.](\d\d?)[-/.](\d\d?))$/.exec(text.trim()) ?? [];
  const date = parts
    .slice(1)
    .flatMap((part) => part?.padStart(2, "0") ?? [])
    .join("-");
  if (z.iso.date().safeParse(date).success) return date;
  throw new InvalidArgumentError(
    date
      ? "There is no such day."
      : "Write it as YYYY-MM-DD, so that day and month cannot be mistaken for each other.",
  );
}

export function toTime(text: string): number {
  const [, day = ""] = /^(\d{8}|[\d/-]+)/.exec(text.trim()) ?? [];
  const instant = parseInstant(text.trim());
  if (Number.isNaN(instant)) throw new InvalidArgumentError("Write it as 2026-01-15T12:00Z.");
  // Throws for a day such as 30 February, which a model's calendar may have.
  toDate(day);
  return instant;
}

export function addPosition(text: string, earlier: Position[] = []): Position[] {
  return [...earlier, parsePosition(text)];
}
