import type { Access, Receiver } from "./fix";

/** After a "yes" for this visit only, a browser may still report "prompt". */
let agreed = false;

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
    const id = navigator.geolocation.watchPosition(onReport, onEnd, { enableHighAccuracy: true });
    return () => navigator.geolocation.clearWatch(id);
  },
};
