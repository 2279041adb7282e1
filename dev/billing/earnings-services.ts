import { randomUUID } from "expo-crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";

import {
  type EarningsServices,
  createEarningsServices,
} from "@/services/earnings/earnings-services";
import type { FirebaseClient } from "@/services/firebase/firebase-client";

import { createFakeBillingGateway } from "./fake-billing-gateway";

export function createDevEarningsServices(firebase: FirebaseClient): EarningsServices {
  const billing = createFakeBillingGateway({
    storage: AsyncStorage,
    createId: randomUUID,
    // One store account per email, so that the test logins can share a browser.
    async getStoreAccountId() {
      await firebase.auth.authStateReady();
      return firebase.auth.currentUser?.email ?? "";
    },
  });
  return { ...createEarningsServices(firebase), billing };
}
