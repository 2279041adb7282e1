import { createBackupServices } from "./backup/backup-services";
import { createCoreServices } from "./create-core-services";
import { createEarningsServices } from "./earnings/earnings-services";
import { createFileServices } from "./files/file-services";
import type { FirebaseClient } from "./firebase/firebase-client";
import { createNotificationServices } from "./notifications/notification-services";
import { createReceiptServices } from "./receipts/receipt-services";
import { createSecurityServices } from "./security/security-services";
import type { Services } from "./services";
import { createUiServices } from "./ui/ui-services";

export function createPhoneServices(firebase: FirebaseClient): Services {
  return {
    ...createCoreServices(firebase),
    ...createUiServices(),
    ...createFileServices(),
    ...createNotificationServices(firebase),
    ...createReceiptServices(firebase),
    ...createBackupServices(firebase),
    ...createSecurityServices(firebase),
    ...createEarningsServices(firebase),
  };
}
