import { AppState } from "react-native";

import { randomUUID } from "expo-crypto";
import { addNetworkStateListener } from "expo-network";

import AsyncStorage from "@react-native-async-storage/async-storage";

import type { CoreServices, DeviceEvents } from "./core-services";
import { createDeviceClock } from "./device-clock";
import { type FirebaseClient, createBackendServices } from "./firebase/firebase-client";

const deviceEvents: DeviceEvents = {
  subscribeToActivity(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active" || state === "background" ? state : "inactive"),
    );
    return () => subscription.remove();
  },
  subscribeToConnectivity(listener) {
    let previousKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the event whenever the signal strength or the estimated bandwidth changes.
      const key = `${type}/${isConnected}/${isInternetReachable}`;
      if (key !== previousKey) listener(isConnected === true);
      previousKey = key;
    });
    return () => subscription.remove();
  },
};

export function createCoreServices(firebase: FirebaseClient): CoreServices {
  return {
    ...createBackendServices(firebase),
    storage: AsyncStorage,
    deviceEvents,
    createId: randomUUID,
    getCurrentTime: createDeviceClock(),
  };
}
