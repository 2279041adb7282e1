import { compareStrings } from "@/domain/compare-strings";
import type { Receipt } from "@/domain/schemas/receipt";

import { getOriginalRowId } from "./row-ids";

/** Returns a lookup of the newest receipt of a payment, which all its corrections share. */
export function createReceiptLookup(
  receipts: readonly Receipt[],
): (paymentId: string) => Receipt | undefined {
  if (receipts.length === 0) return () => undefined;
  const receiptsByOriginalId = new Map(
    receipts
      .slice()
      .sort((left, right) => left.createdAt - right.createdAt || compareStrings(left.id, right.id))
      .map((receipt) => [getOriginalRowId(receipt.paymentId), receipt]),
  );
  return (paymentId) => receiptsByOriginalId.get(getOriginalRowId(paymentId));
}
