import { loadReceiptBytes } from "@/data/receipts/receipt-files";
import type { Account } from "@/data/session/account";
import { BackupError } from "@/domain/backup/backup-error";
import type { Receipt } from "@/domain/schemas/receipt";
import { PermissionDeniedError } from "@/services/remote-database";

import type { ReportProgress } from "./backup-task";

/** Syncs when online. Refuses a device that has never held the whole account. */
export async function syncAccount(
  { store, sync }: Account,
  reportProgress: ReportProgress,
): Promise<void> {
  reportProgress("syncing");
  if (sync.state.getState().status !== "offline") await sync.refreshFromServer();
  if (!store.getState().hasCompletedPull) throw new BackupError("pull_incomplete");
}

/** Reads a receipt from the device or the server. Resolves to null when neither has it. */
export function readAccountReceipt(account: Account, receipt: Receipt): Promise<Uint8Array | null> {
  return loadReceiptBytes(account, receipt).catch((cause) => {
    // The rules deny reading the chunks of a receipt that the server does not have.
    if (cause instanceof PermissionDeniedError) return null;
    throw new BackupError("receipts_offline", { cause });
  });
}
