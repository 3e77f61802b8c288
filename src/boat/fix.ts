import { getDistance, getRhumbLineBearing } from "geolib";
import type { Position } from "@/ocean/region";

export type Fix = Position & {
  /** Over the ground. Null while unknown. */
  speedMps: number | null;
  /** Degrees true. Null while unknown, and when the boat is too slow to have one. */
  course: number | null;
  accuracyM: number | null;
  /** Milliseconds, by the phone's clock. */
  fixedAt: number;
};

/** The fields that expo-location and the browser both give. */
export type Report = {
  coords: {
    latitude: number;
    longitude: number;
    accuracy: number | null;
    speed: number | null;
    heading: number | null;
  };
  timestamp: number;
};

/** "off" is the phone's own switch; "denied" is this app's permission. */
export type Access = "allowed" | "denied" | "off";

export type Receiver = {
  /** With `asking`, the system may show its dialogs. */
  access(asking: boolean): Promise<Access>;
  /** Resolves to the function that stops the watch. */
  watch(onReport: (report: Report) => void, onEnd: () => void): Promise<() => void>;
};

/** At 20 knots a boat goes 300 m in this time. */
export const OLD_AFTER_MS = 30_000;

/** Three knots: faster than a drift or a walk. */
const MAKING_WAY_MPS = 1.5;

export function makesWay(fix: Fix): fix is Fix & { speedMps: number } {
  return (fix.speedMps ?? 0) >= MAKING_WAY_MPS;
}

const SLOWEST_WITH_COURSE_MPS = 0.5;
/** Anything faster is a jump in the position. */
const FASTEST_MPS = 40;
const MOTION_SPAN_MS = 10_000;

type Motion = Pick<Fix, "speedMps" | "course">;

const UNKNOWN: Motion = { speedMps: null, course: null };

function motionBetween(from: Report, to: Report): Motion {
  const metres = getDistance(from.coords, to.coords, 0.1);
  const speedMps = (metres / (to.timestamp - from.timestamp)) * 1000;
  if (!(speedMps <= FASTEST_MPS)) return UNKNOWN;
  const error = Math.max(from.coords.accuracy ?? 0, to.coords.accuracy ?? 0);
  if (metres <= error) return { speedMps: 0, course: null };
  return { speedMps, course: getRhumbLineBearing(from.coords, to.coords) };
}

/** For "unknown", iOS gives -1, a browser null, and Android 0 for both speed and heading. */
function reportedMotion({ coords: { speed, heading } }: Report): Motion | null {
  if (speed === null || speed < 0 || (speed === 0 && heading === 0)) return null;
  return { speedMps: speed, course: heading !== null && heading >= 0 ? heading : null };
}

/**
 * Turns reports into fixes: null for one that is invalid or was given before. The first report of
 * a watch may be cached, so its own time counts. Later ones are new, and their time may be the
 * satellites', which a phone's clock can be minutes away from.
 */
export function createFixReader(): (report: Report, isFirst: boolean) => Fix | null {
  let recent: Report[] = [];
  return (report, isFirst) => {
    const { coords, timestamp } = report;
    const last = recent.at(-1);
    const repeated = last && (isFirst ? timestamp <= last.timestamp : timestamp === last.timestamp);
    if (repeated || (coords.accuracy ?? 0) < 0) return null;
    recent = [...recent, report].filter((each) => {
      const ageMs = timestamp - each.timestamp;
      return ageMs >= 0 && ageMs <= (each === last ? OLD_AFTER_MS : MOTION_SPAN_MS);
    });
    const { speedMps, course } = reportedMotion(report) ?? motionBetween(recent[0], report);
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      speedMps,
      course: (speedMps ?? 0) < SLOWEST_WITH_COURSE_MPS ? null : course,
      accuracyM: coords.accuracy,
      fixedAt: isFirst ? Math.min(Date.now(), timestamp) : Date.now(),
    };
  };
}
