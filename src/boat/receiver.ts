import * as Location from "expo-location";
import type { Receiver } from "./fix";

const FIXES: Location.LocationOptions = {
  // Offshore only satellites give a fix, and lower accuracies don't ask them.
  accuracy: Location.Accuracy.High,
  // With a least distance, a boat at anchor could not be told from a lost fix.
  distanceInterval: 0,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
};

export const receiver: Receiver = {
  async access(asking) {
    const { granted } = await (asking
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (asking && granted && !(await Location.hasServicesEnabledAsync())) {
      // Android's dialog to turn location on, which rejects at a "no". iOS has none.
      await Location.enableNetworkProviderAsync().catch(() => {});
    }
    // First, because with the switch off iOS calls the permission denied.
    if (!(await Location.hasServicesEnabledAsync())) return "off";
    return granted ? "allowed" : "denied";
  },

  async watch(onReport, onEnd) {
    const subscription = await Location.watchPositionAsync(FIXES, onReport, onEnd);
    return () => subscription.remove();
  },
};
