import type { Href } from "expo-router";

import { closeToast, showSaveError, showToast } from "@/components/feedback/overlays";
import { recordPayment } from "@/data/commands/record-payment";
import { undoPayment } from "@/data/commands/undo-payment";
import type { Account } from "@/data/session/account";
import type { AccountStore } from "@/data/store/account-store";
import { formatAmount } from "@/domain/money";
import { findMilestone } from "@/domain/payments/milestones";
import type { PaymentInput } from "@/domain/payments/payment-rows";
import type { Payment } from "@/domain/schemas/payment";
import { formatMonth } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";
import { logError } from "@/lib/log-error";
import type { ReceiptImage } from "@/services/receipts/receipt-picker";

import { getBalanceType, listBalanceSentences } from "./describe-balance";

export function undoWithFeedback(
  store: AccountStore,
  row: Pick<Payment, "id" | "obligationId">,
): Promise<void> {
  return undoPayment(store, row).then(() => showToast(i18n.t("payments:undo.done")), showSaveError);
}

/**
 * Records the payment. Resolves to the route of the full-screen celebration when it brought the
 * balance to zero, and otherwise shows the bird's toast.
 */
export async function recordAndCelebrate(
  account: Account,
  obligationId: string,
  input: PaymentInput,
  receiptImage?: ReceiptImage,
): Promise<Href | void> {
  const { store, userId } = account;
  const previousState = store.getState();
  await recordPayment(account, obligationId, input, receiptImage);
  // The Undo of an earlier toast would be mistaken for this payment's.
  closeToast();
  if (input.correctedRow) return showToast(i18n.t("payments:correction.done"));

  const { items, itemsById, today } = store.getState();
  const item = itemsById.get(obligationId);
  if (!item) return;
  if (
    item.summary.status === "paid" &&
    previousState.itemsById.get(obligationId)?.summary.status !== "paid"
  )
    return { pathname: "/celebration", params: { obligationId, paymentId: input.id } };

  // The payment is saved, so an unreadable history of another obligation must not fail this call.
  const milestone = await findMilestone(
    { obligationId, previousItems: previousState.items, items, userId, today },
    async (id) => (await store.loadHistory(id)).payments,
  ).catch((error) => logError("Finding a milestone", error));
  const headline = milestone
    ? i18n.t(`payments:milestones.${milestone}`, { month: formatMonth(today, today) })
    : i18n.t(`payments:${getBalanceType(item.obligation)}.recorded`, {
        amount: formatAmount(input.amount),
      });
  showToast(`${headline} ${listBalanceSentences(item.obligation, item.summary, today)[0]}`, {
    birdPose: "payment",
    action: {
      label: i18n.t("payments:undo.action"),
      onPress: () => undoWithFeedback(store, { id: input.id, obligationId }),
    },
  });
}
