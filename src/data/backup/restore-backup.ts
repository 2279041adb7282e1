import type { AccountStore } from "@/data/store/account-store";
import type { RestoreSource } from "@/domain/backup/backup-archive";
import type { ReceiptCopy } from "@/domain/backup/plan-receipt-restore";
import { type RestorePlan, planRestore } from "@/domain/backup/plan-restore";
import { logError } from "@/lib/log-error";

import { getAccountSnapshot } from "./create-backup";
import { createReceiptWriter } from "./restore-receipts";
import {
  type RestoreServices,
  SAFETY_COPY,
  deleteSafetyCopies,
  writeSafetyCopy,
} from "./safety-copy";

interface RestoreOptions {
  isUndo?: boolean;
  onProgress?: (fraction: number) => void;
}

export interface RestoreResult {
  /** False when the records already matched the backup; the previous safety copy then stays. */
  hasChanges: boolean;
  /** Receipts that were left out because their bytes exist nowhere. */
  missingReceiptCount: number;
}

/**
 * Returns the user's stored receipts whose bytes the archive holds. One without a local file is
 * uploaded again, since the device that attached it may have been lost before its upload.
 */
function listArchivedReceipts(
  { database }: AccountStore,
  { manifest, records }: RestoreSource,
): ReceiptCopy[] {
  return records.receipts.flatMap((source) => {
    const receipt = database.findStoredRecord("receipts", source);
    const isArchived = manifest.receiptChecksums?.[source.id] !== undefined;
    return isArchived && receipt?.uploadedBy === database.userId ? { source, receipt } : [];
  });
}

async function commitRestore(
  store: AccountStore,
  services: RestoreServices,
  source: RestoreSource,
  { isUndo = false, onProgress }: RestoreOptions,
): Promise<RestoreResult> {
  await store.loadHistories();
  const buildPlan = (): RestorePlan =>
    planRestore(source.records, getAccountSnapshot(store), store.services.getCurrentTime());

  // Receipts may need a download, so a provisional plan fetches them outside the write queue.
  const writer = createReceiptWriter(services.files, store.database.userId, source.readReceipt);
  const expectedCopies = source.records.receipts.length > 0 ? buildPlan().receiptCopies : [];
  const copiedSources = new Set(expectedCopies.map((copy) => copy.source));
  const reuploads = await writer.listUnwritten(
    listArchivedReceipts(store, source).filter((copy) => !copiedSources.has(copy.source)),
  );
  await writer.writeFiles(expectedCopies.concat(reuploads), onProgress);

  const result = { hasChanges: false, missingReceiptCount: 0 };
  await store.commitChanges(async () => {
    const { receiptCopies, ...records } = buildPlan();
    const receipts = await writer.writeFiles(receiptCopies);
    const receiptUploads = receipts.concat(await writer.writeFiles(reuploads));
    result.missingReceiptCount = receiptCopies.length - receipts.length;
    result.hasChanges = [receipts, ...Object.values(records)].some((list) => list.length > 0);
    if (!result.hasChanges) return { receiptUploads };

    const safetyCopy = await writeSafetyCopy(store, services, isUndo);
    const localValues = [{ id: SAFETY_COPY.id, value: safetyCopy }];
    return { ...records, receipts, receiptUploads, localValues, isRestore: true };
  });
  return result;
}

/** Makes the user's records match `source` in one commit. On rejection no record has changed. */
export function restoreBackup(
  store: AccountStore,
  services: RestoreServices,
  source: RestoreSource,
  options: RestoreOptions = {},
): Promise<RestoreResult> {
  return commitRestore(store, services, source, options).finally(() =>
    deleteSafetyCopies(store, services.files, "superseded").catch((error) =>
      logError("Deleting superseded safety copies", error),
    ),
  );
}
