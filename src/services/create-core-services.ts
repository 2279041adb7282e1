import { AppState } from "react-native";

import { randomUUID } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";

import AsyncStorage from "@react-native-async-storage/async-storage";

import type { CoreServices, DeviceEvents } from "./core-services";
import { type FirebaseClient, createBackendServices } from "./firebase/firebase-client";

const deviceEvents: DeviceEvents = {
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive"),
    );
    return () => subscription.remove();
  },
  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
    return () => subscription.remove();
  },
};

export function createCoreServices(firebase: FirebaseClient): CoreServices {
  return {
    ...createBackendServices(firebase),
    storage: AsyncStorage,
    deviceEvents,
    createId: randomUUID,
    getCurrentTime: () => Date.now(),
  };
}
