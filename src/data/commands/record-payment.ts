import { z } from "zod";

import type { LocalValueDefinition } from "@/data/local-values";
import type { Account } from "@/data/session/account";
import { type PaymentInput, buildPayment } from "@/domain/payments/payment-rows";
import type { ReceiptImage } from "@/services/receipts/receipt-picker";

import { prepareReceipt } from "./attach-receipt";
import { assertCorrectable, commitRows } from "./commit-rows";

export const LAST_PAYMENT_METHOD: LocalValueDefinition<string> = {
  id: "lastPaymentMethod",
  schema: z.string(),
  defaultValue: "",
};

/** Records or corrects a payment, with its difference and its receipt, in one commit. */
export function recordPayment(
  account: Account,
  obligationId: string,
  input: PaymentInput,
  receiptImage?: ReceiptImage,
): Promise<void> {
  const { id, method, correctedRow } = input;
  return commitRows(account.store, obligationId, async (context) => {
    assertCorrectable(context, correctedRow);
    return {
      ...buildPayment(context, input),
      ...(receiptImage && (await prepareReceipt(account, context, id, receiptImage))),
      localValues: method && !correctedRow ? [{ id: LAST_PAYMENT_METHOD.id, value: method }] : [],
    };
  });
}
