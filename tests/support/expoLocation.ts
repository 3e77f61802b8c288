import type { Report } from "@/boat/fix";
import type { Position } from "@/ocean/region";

/** Stands in for expo-location, as its Swift and Kotlin behave. */
export const Accuracy = { High: 4 };

type Watch = {
  options: { distanceInterval: number };
  onReport(report: Report): void;
  onError(reason: string): void;
  lastSent?: Position;
};

export const phone = {
  os: "android",
  switchedOn: true,
  permission: "granted",
  /** What the user says to the system's dialogs. */
  agrees: true,
  dialogs: [] as string[],
  /** The satellites' time less the phone's. */
  clockErrorMs: 0,
  /** How long the receiver must run without a break before its first fix. */
  searchMs: 0,
  searchingSince: 0,
  cached: null as Report | null,
  watches: new Set<Watch>(),
};

export function resetPhone(changes = {}) {
  const usual = { switchedOn: true, permission: "granted", agrees: true, clockErrorMs: 0 };
  Object.assign(phone, usual, { dialogs: [], cached: null, searchMs: 0 }, changes);
}

export async function getForegroundPermissionsAsync() {
  const deniedBySwitch = phone.os === "ios" && !phone.switchedOn;
  return { granted: phone.permission === "granted" && !deniedBySwitch };
}

export function requestForegroundPermissionsAsync() {
  if (phone.permission === "undetermined") {
    phone.dialogs.push("permission");
    phone.permission = phone.agrees ? "granted" : "denied";
  }
  return getForegroundPermissionsAsync();
}

export async function hasServicesEnabledAsync() {
  return phone.switchedOn;
}

export async function enableNetworkProviderAsync() {
  if (phone.os === "ios" || phone.switchedOn) return;
  phone.dialogs.push("switch");
  if (!phone.agrees) throw new Error("Location request failed due to unsatisfied device settings");
  phone.switchedOn = true;
}

/** Android takes a watch with the switch off, and is then silent. iOS opens with its cached report. */
export async function watchPositionAsync(
  options: Watch["options"],
  onReport: Watch["onReport"],
  onError: Watch["onError"],
) {
  if (!(await getForegroundPermissionsAsync()).granted) throw new Error("Not authorized");
  const watch = { options, onReport, onError };
  if (phone.watches.add(watch).size === 1) phone.searchingSince = Date.now();
  if (phone.os === "ios" && phone.cached) onReport(phone.cached);
  return { remove: () => phone.watches.delete(watch) };
}

/** Ends every watch for good. Only iOS says so. */
export function breakWatches() {
  for (const watch of [...phone.watches]) {
    phone.watches.delete(watch);
    if (phone.os === "ios") watch.onError("Cannot obtain current location");
  }
}

export function report({
  lat,
  lon,
  speed,
  heading,
  accuracy = 5,
}: Position & Partial<Report["coords"]>) {
  if (!phone.switchedOn || phone.permission !== "granted") return;
  if (Date.now() - phone.searchingSince < phone.searchMs) return;
  const unknown = phone.os === "ios" ? -1 : 0;
  const motion = { speed: speed ?? unknown, heading: heading ?? unknown };
  const coords = { latitude: lat, longitude: lon, accuracy, ...motion };
  phone.cached = { coords, timestamp: Date.now() + phone.clockErrorMs };
  for (const watch of phone.watches) {
    const { lastSent = { lat: 0, lon: 0 }, options } = watch;
    const metres = 111_000 * Math.hypot(lat - lastSent.lat, lon - lastSent.lon);
    if (metres < options.distanceInterval) continue;
    watch.lastSent = { lat, lon };
    watch.onReport(phone.cached);
  }
}
