// Stands in for expo-notifications.
export const AndroidImportance = { HIGH: 6 };
export const addNotificationResponseReceivedListener = jest.fn((_listener) => ({ remove() {} }));
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const SchedulableTriggerInputTypes = { DATE: "date" };
/** What the system holds for later, by identifier. */
export const pending = new Map();
export const scheduleNotificationAsync = jest.fn(async (request) => {
  pending.delete(request.identifier);
  if (request.trigger.type === "date") pending.set(request.identifier, request);
});
export const getAllScheduledNotificationsAsync = async () => [...pending.values()];
export const cancelScheduledNotificationAsync = async (identifier) => pending.delete(identifier);
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
