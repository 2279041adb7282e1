/** The requests that the system holds, by identifier, as the native scheduler receives them. */
export const pendingNotifications = new Map();
export const keychain = new Map();
/** The native `open` of Android's date and time dialogs. */
export const openPickerDialog = jest.fn();
export const pickDocument = jest.fn();
export const openShareSheet = jest.fn();
export const biometricsModule = { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() };
export const imagePickerModule = {
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
};
export const manipulateImage = jest.fn();
