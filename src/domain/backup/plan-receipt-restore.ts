import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import type { Payment } from "@/domain/schemas/payment";
import type { Receipt } from "@/domain/schemas/receipt";

import { createIdAllocator, getLineageKey } from "./restore-ids";

export interface ReceiptCopy {
  /** The backup's receipt, whose bytes `receipt` needs. */
  source: Receipt;
  receipt: Receipt;
}

/** Returns the receipts to append, so that each of `restoredRows` shows the backup's receipt. */
export function planReceiptRestore(
  backupReceipts: readonly Receipt[],
  storedReceipts: readonly Receipt[],
  restoredRows: ReadonlyMap<string, Payment>,
): ReceiptCopy[] {
  const allocateId = createIdAllocator(storedReceipts);
  const findReceipt = createReceiptLookup(storedReceipts);
  return backupReceipts.flatMap((source) => {
    const ownerId = source.obligationOwnerId;
    const row = restoredRows.get(source.paymentId);
    if (row?.recordedBy !== ownerId) return [];
    const currentReceipt = findReceipt(row.id);
    if (currentReceipt && getLineageKey(currentReceipt) === getLineageKey(source)) return [];
    // The newest receipt of a row replaces its others.
    const createdAt = Math.max(source.createdAt, (currentReceipt?.createdAt ?? -1) + 1);
    const id = allocateId(source.id);
    return {
      source,
      receipt: { ...source, id, paymentId: row.id, uploadedBy: ownerId, createdAt },
    };
  });
}
