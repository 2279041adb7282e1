import type { AccountWorkerFactory } from "@/data/session/account";
import { startTodayWorker } from "@/data/session/today-worker";
import { startBackupWorker } from "@/features/backup/lib/backup-worker";
import { startReferralWorker } from "@/features/earn/lib/referral-worker";
import { startStatementWorker } from "@/features/payments/lib/statement-worker";
import { startPinLockWorker } from "@/features/pin-lock/lib/pin-lock-worker";
import { startPurchaseWorker } from "@/features/premium/lib/purchase-worker";
import { startReceiptWorker } from "@/features/receipts/lib/receipt-worker";
import { startPushWorker } from "@/features/reminders/lib/push-worker";
import { startReminderWorker } from "@/features/reminders/lib/reminder-worker";
import { startAccountDeletionWorker } from "@/features/settings/lib/account-deletion-worker";
import { startSharingWorker } from "@/features/sharing/lib/sharing-worker";

import { startPreferencesWorker } from "./preferences-worker";

/** Started in this order when an account opens, and run in this order by the background task. */
export const ACCOUNT_WORKERS: readonly AccountWorkerFactory[] = [
  startPreferencesWorker,
  startTodayWorker,
  startStatementWorker,
  startReminderWorker,
  startPushWorker,
  startReceiptWorker,
  startSharingWorker,
  startPurchaseWorker,
  startReferralWorker,
  startBackupWorker,
  startPinLockWorker,
  startAccountDeletionWorker,
];
