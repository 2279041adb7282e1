import { Platform } from "react-native";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";

import { createCoreServices } from "@/services/create-core-services";
import { createPhoneServices } from "@/services/create-phone-services";
import type { Services } from "@/services/services";

import { createDevEarningsServices } from "./billing/earnings-services";
import { createBrowserBackupServices } from "./browser/backup-services";
import { createBrowserFileServices } from "./browser/file-services";
import { createBrowserNotificationServices } from "./browser/notification-services";
import { createBrowserReceiptServices } from "./browser/receipt-services";
import { createBrowserSecurityServices } from "./browser/security-services";
import { createBrowserUiServices } from "./browser/ui-services";
import { connectToEmulators } from "./connect-emulators";
import type { Endpoints } from "./endpoints";

/** The emulators and fake billing, with the real adapters on a phone and replacements in a browser. */
export function createDevServices(endpoints: Endpoints): Services {
  if (Platform.OS !== "web") {
    const firebase = connectToEmulators(endpoints, getReactNativePersistence(AsyncStorage));
    return { ...createPhoneServices(firebase), ...createDevEarningsServices(firebase) };
  }
  const firebase = connectToEmulators(endpoints, browserLocalPersistence);
  return {
    ...createCoreServices(firebase),
    ...createBrowserUiServices(),
    ...createBrowserFileServices(),
    ...createBrowserNotificationServices(firebase),
    ...createBrowserReceiptServices(firebase),
    ...createBrowserBackupServices(firebase),
    ...createBrowserSecurityServices(firebase),
    ...createDevEarningsServices(firebase),
  };
}
