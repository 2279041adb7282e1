import type { BackupServices } from "./backup/backup-services";
import type { CoreServices } from "./core-services";
import type { EarningsServices } from "./earnings/earnings-services";
import type { FileServices } from "./files/file-services";
import type { NotificationServices } from "./notifications/notification-services";
import type { ReceiptServices } from "./receipts/receipt-services";
import type { SecurityServices } from "./security/security-services";
import type { UiServices } from "./ui/ui-services";

/** Every device capability and gateway. An entry point builds it and hands it to `registerApp`. */
export type Services = CoreServices &
  UiServices &
  FileServices &
  NotificationServices &
  ReceiptServices &
  BackupServices &
  SecurityServices &
  EarningsServices;
