// Stands in for expo-notifications.
export const AndroidImportance = { HIGH: 6 };
export const addNotificationResponseReceivedListener = jest.fn((_listener) => ({ remove() {} }));
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
