import type { Receiver } from "./fix";

// expo-location's web watch drops errors, never asks for satellites, and loses every report once
// the browser's watch ids differ from its own.
export const receiver: Receiver = {
  async access(asking) {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    if (!asking) return state === "granted" ? "allowed" : "denied";
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("allowed"),
        (error) => {
          if (error.code === error.TIMEOUT) resolve("allowed");
          else resolve(error.code === error.PERMISSION_DENIED ? "denied" : "off");
        },
        { enableHighAccuracy: true, timeout: 1000 },
      ),
    );
  },

  async watch(onReport, onEnd) {
    const id = navigator.geolocation.watchPosition(onReport, onEnd, { enableHighAccuracy: true });
    return () => navigator.geolocation.clearWatch(id);
  },
};
