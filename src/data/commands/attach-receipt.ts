import { getReceiptPath } from "@/data/receipts/receipt-files";
import type { Account } from "@/data/session/account";
import type { ChangeSet } from "@/data/store/account-state";
import { countChunks } from "@/domain/byte-chunks";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import type { RowContext } from "@/domain/payments/row-context";
import type { Receipt } from "@/domain/schemas/receipt";
import type { ReceiptImage } from "@/services/receipts/receipt-picker";

import { commitRows } from "./commit-rows";

/**
 * Writes `image` to its file and returns the records to commit. Call it inside the write queue,
 * where the clean-up of unreferenced files cannot run in between.
 */
export async function prepareReceipt(
  { store, services }: Account,
  { obligation, userId, currentTime }: RowContext,
  paymentId: string,
  { bytes, width, height }: ReceiptImage,
): Promise<Pick<ChangeSet, "receipts" | "receiptUploads">> {
  const { receipts } = store.database.getHistory(obligation.id);
  const replacedReceipt = createReceiptLookup(receipts)(paymentId);
  const receipt: Receipt = {
    id: services.createId(),
    paymentId,
    obligationId: obligation.id,
    obligationOwnerId: obligation.ownerId,
    uploadedBy: userId,
    sizeBytes: bytes.length,
    chunkCount: countChunks(bytes.length),
    width,
    height,
    // The newest receipt is the one shown, and the clock of another device may be ahead.
    createdAt: Math.max(currentTime, (replacedReceipt?.createdAt ?? 0) + 1),
  };
  await services.files.writeFile(getReceiptPath(userId, receipt.id), bytes);
  return { receipts: [receipt], receiptUploads: [receipt] };
}

/** Attaches `image` to a stored payment, in place of the receipt that it may have. */
export function attachReceipt(
  account: Account,
  { obligationId, paymentId }: Pick<Receipt, "obligationId" | "paymentId">,
  image: ReceiptImage,
): Promise<void> {
  return commitRows(account.store, obligationId, async (context) => ({
    rows: [],
    ...(await prepareReceipt(account, context, paymentId, image)),
  }));
}
