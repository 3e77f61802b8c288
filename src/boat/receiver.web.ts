import type { Access, Receiver } from "./fix";

/** So that a watch opens with the position that asking for access has just found. */
const CACHED_MS = 10_000;

/** After a "yes" for this visit only, a browser may still report "prompt". */
let agreed = false;
let answeredId: number | undefined;

// expo-location's web watch drops errors, never asks for satellites, and loses every report once
// the browser's watch ids differ from its own.
export const receiver: Receiver = {
  async access(asking) {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    if (!asking)
      return state === "granted" || (state === "prompt" && agreed) ? "allowed" : "denied";
    const access = await new Promise<Access>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("allowed"),
        (error) => {
          if (error.code === error.TIMEOUT) resolve("allowed");
          else resolve(error.code === error.PERMISSION_DENIED ? "denied" : "off");
        },
        { enableHighAccuracy: true, timeout: 1000 },
      ),
    );
    agreed = access !== "denied";
    return access;
  },

  async watch(onReport, onEnd) {
    const { geolocation } = navigator;
    // Chrome tells a still position again only once every watch that has heard it is gone.
    if (answeredId !== undefined) geolocation.clearWatch(answeredId);
    const id = geolocation.watchPosition(
      (report) => {
        answeredId = id;
        onReport(report);
      },
      onEnd,
      { enableHighAccuracy: true, maximumAge: CACHED_MS },
    );
    return () => geolocation.clearWatch(id);
  },
};
