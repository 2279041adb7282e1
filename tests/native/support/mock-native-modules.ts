import { NativeModules } from "react-native";

import {
  biometricsModule,
  imagePickerModule,
  keychain,
  manipulateImage,
  openPickerDialog,
  openShareSheet,
  pendingNotifications,
  pickDocument,
} from "./device-state";

// The libraries' own mocks.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Gesture Handler asks for the UI runtime, which the JavaScript build of Worklets lacks.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

// `require.context` is a feature of Metro.
jest.mock("@/root/route-context", () => ({
  routeContext: jest
    .requireActual("expo-router/internal/testing")
    .requireContext(`${process.cwd()}/src/app`),
}));

// jest-expo's mocks report Expo Go and return nothing, so those whose results are read get a body.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digestStringAsync: async (_algorithm, text) => hash("sha256", text),
  };
});
jest.mock("expo-task-manager", () => {
  const taskManager = jest.requireActual("expo-task-manager");
  return { ...taskManager, defineTask: jest.fn(taskManager.defineTask) };
});

const getGrantedPermission = async () => ({ status: "granted", granted: true, canAskAgain: true });

Object.assign(globalThis.expo.modules, {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: getGrantedPermission,
    getExactAlarmPermissionsAsync: getGrantedPermission,
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [...pendingNotifications.values()],
    scheduleNotificationAsync: async (identifier, content, trigger) =>
      pendingNotifications.set(identifier, { identifier, content, trigger }),
    cancelScheduledNotificationAsync: async (identifier) => pendingNotifications.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => pendingNotifications.clear(),
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => [],
    dismissAllNotificationsAsync: jest.fn(),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoHaptics: {
    impactAsync: jest.fn(),
    selectionAsync: jest.fn(),
    notificationAsync: jest.fn(),
    performHapticsAsync: jest.fn(),
  },
  ExpoNetwork: {},
  ExpoDocumentPicker: { getDocumentAsync: pickDocument },
  ExpoSharing: { shareAsync: openShareSheet },
  ExpoLocalAuthentication: biometricsModule,
  ExponentImagePicker: imagePickerModule,
  ExpoImageManipulator: { manipulate: manipulateImage },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
});

NativeModules.RNCDatePicker = NativeModules.RNCTimePicker = { open: openPickerDialog };
NativeModules.RNCMaterialDatePicker = NativeModules.RNCMaterialTimePicker = {};

// Unistyles' mock has a screen of zero size, which would select the narrowest layouts.
const { UnistylesRuntime } = jest.requireMock("react-native-unistyles");
UnistylesRuntime.screen = UnistylesRuntime.miniRuntime.screen = { width: 390, height: 844 };

// The backend is unreachable: Auth and Functions use `fetch`, and Firestore's requests hang.
globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
globalThis.XMLHttpRequest = class {
  open() {}
  setRequestHeader() {}
  send() {}
  abort() {}
};
for (const name of ["API_KEY", "AUTH_DOMAIN", "PROJECT_ID", "APP_ID"])
  Object.assign(process.env, { [`EXPO_PUBLIC_FIREBASE_${name}`]: "demo-siloy" });
