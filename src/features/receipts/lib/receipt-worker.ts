import { deleteReceiptFiles, pruneReceiptFiles } from "@/data/receipts/prune-receipt-files";
import { listUploadableReceipts, uploadReceipt } from "@/data/receipts/upload-receipts";
import type { Account, AccountWorker } from "@/data/session/account";
import type { AccountState } from "@/data/store/account-state";
import { RetryTimer } from "@/lib/async/retry-timer";
import { logError } from "@/lib/log-error";

/** Returns whether an obligation has disappeared, or an upload for an absent one has ended. */
function hasOrphanedFiles(state: AccountState, previousState: AccountState): boolean {
  const { items, itemsById, receiptUploads } = state;
  return (
    (items !== previousState.items &&
      previousState.items.some(({ obligation }) => !itemsById.has(obligation.id))) ||
    (receiptUploads !== previousState.receiptUploads &&
      previousState.receiptUploads.some(({ obligationId }) => !itemsById.has(obligationId)))
  );
}

/** Uploads receipt bytes independently of the outbox, and deletes the files that access no longer covers. */
export function startReceiptWorker(account: Account): AccountWorker {
  const { store, sync } = account;
  const retryTimer = new RetryTimer(() => startUpload());
  let runningUpload: Promise<void> | undefined;
  let hasPrunedSinceLaunch = false;
  let isStopped = false;

  async function uploadAll(): Promise<void> {
    try {
      while (!isStopped) {
        const receipts = listUploadableReceipts(account);
        if (receipts.length === 0) break;
        // Each retry starts with another receipt, so that one that keeps failing blocks no other.
        await uploadReceipt(account, receipts[retryTimer.failureCount % receipts.length]!);
      }
      retryTimer.resetBackoff();
    } catch {
      if (!isStopped) retryTimer.scheduleRetry();
    }
  }

  function startUpload(): Promise<void> {
    return (runningUpload ??= uploadAll().finally(() => (runningUpload = undefined)));
  }

  function pruneFiles(): void {
    hasPrunedSinceLaunch = true;
    pruneReceiptFiles(account).catch((error) => {
      hasPrunedSinceLaunch = false;
      if (!isStopped) logError("Pruning receipt files", error);
    });
  }

  const unsubscribers = [
    store.state.subscribe((state, previousState) => {
      if (hasOrphanedFiles(state, previousState)) pruneFiles();
      if (retryTimer.failureCount === 0 && listUploadableReceipts(account).length > 0)
        void startUpload();
    }),
    sync.state.subscribe(({ status }) => {
      if (status !== "synced") return;
      // The app may have been closed between the removal of an obligation and that of its files.
      if (!hasPrunedSinceLaunch) pruneFiles();
      void startUpload();
    }),
  ];

  return {
    stop() {
      isStopped = true;
      retryTimer.cancelRetry();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    async cleanUpForSignOut(retention) {
      await store.waitForWrites();
      await deleteReceiptFiles(
        account,
        retention === "unsynced" ? store.getState().receiptUploads : [],
      );
    },
    runInBackground: startUpload,
  };
}
