/** The requests that the system holds, by identifier, as the native scheduler receives them. */
export const pendingNotifications = new Map();
export const keychain = new Map();
/** The native `open` of Android's date and time dialogs. */
export const openPickerDialog = jest.fn();
export const pickDocument = jest.fn();
