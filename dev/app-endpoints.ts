import { Platform } from "react-native";

import Constants from "expo-constants";

import { deriveEndpoints } from "./endpoints";

const bundlerUrl = new URL(
  Platform.OS === "web" ? location.href : `http://${Constants.expoConfig?.hostUri}`,
);

/** The emulators that run beside the server from which this bundle was loaded. */
export const APP_ENDPOINTS = deriveEndpoints(bundlerUrl.hostname, Number(bundlerUrl.port));
