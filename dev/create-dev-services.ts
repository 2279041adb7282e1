import { Platform } from "react-native";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, getReactNativePersistence } from "firebase/auth";

import { createCoreServices } from "@/services/create-core-services";
import { createPhoneServices } from "@/services/create-phone-services";
import type { EarningsServices } from "@/services/earnings/earnings-services";
import type { FirebaseClient } from "@/services/firebase/firebase-client";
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
import { addRedundantListener } from "./listener-recovery/add-redundant-listener";
import { createDocumentReader } from "./listener-recovery/create-document-reader";
import { recoverMissedChanges } from "./listener-recovery/recover-missed-changes";

function createBrowserServices(firebase: FirebaseClient): Omit<Services, keyof EarningsServices> {
  return {
    ...createCoreServices(firebase),
    ...createBrowserUiServices(),
    ...createBrowserFileServices(),
    ...createBrowserNotificationServices(firebase),
    ...createBrowserReceiptServices(firebase),
    ...createBrowserBackupServices(firebase),
    ...createBrowserSecurityServices(firebase),
  };
}

/** The emulators and fake billing, with the real adapters on a phone and replacements in a browser. */
export function createDevServices(endpoints: Endpoints): Services {
  const isBrowser = Platform.OS === "web";
  const persistence = isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
  const firebase = connectToEmulators(endpoints, persistence);
  const services = isBrowser ? createBrowserServices(firebase) : createPhoneServices(firebase);
  const readDocuments = createDocumentReader(firebase.auth.app, endpoints);
  return {
    ...services,
    ...createDevEarningsServices(firebase),
    database: recoverMissedChanges(services.database, readDocuments),
    pushQueue: addRedundantListener(services.pushQueue, services.database),
  };
}
