import type { Transaction } from "firebase-admin/firestore";

import { DAY_MS } from "@/domain/calendar-date";
import { createCommission, isRefundedBeforeRelease } from "@/domain/earnings/commissions";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { type Commission, type Referral, commissionSchema } from "@/domain/earnings/records";
import type { SubscriptionEvent } from "@/domain/earnings/subscription-events";

import type { FunctionDependencies } from "../dependencies";
import { recordAuditEvent } from "./audit";
import { planVoid, readDocument, updateEarnings } from "./documents";

export interface SubscriptionDependencies extends FunctionDependencies {
  /** Returns the amount of a new commission, in centavos. */
  getCommissionAmount(): number;
}

/** Returns the commission that `events` earn, if they convert `referral`. */
async function planCommission(
  { firestore, getCurrentTime, getCommissionAmount }: SubscriptionDependencies,
  transaction: Transaction,
  referral: Referral,
  events: readonly SubscriptionEvent[],
): Promise<Commission | undefined> {
  const purchase = events.find(({ kind }) => kind === "purchase");
  if (!purchase || referral.status !== "signed_up" || !referral.referrerId) return undefined;
  const currentTime = getCurrentTime();
  const recentCommissions = await transaction.get(
    firestore
      .collection("commissions")
      .where("referrerId", "==", referral.referrerId)
      .where("createdAt", ">", currentTime - DAY_MS)
      .limit(PROGRAM_TERMS.dailyConversionLimit),
  );
  return createCommission(referral, {
    amount: getCommissionAmount(),
    paidAt: purchase.occurredAt,
    currentTime,
    recentConversionCount: recentCommissions.size,
  });
}

/** Voids `commission`, or marks it for recovery from later earnings if a payout has drawn on it. */
async function applyRefund(
  { firestore, getCurrentTime }: FunctionDependencies,
  transaction: Transaction,
  commission: Commission,
): Promise<void> {
  const { id, referrerId, amount } = commission;
  const voidedCommission = await planVoid(firestore, transaction, commission);
  const writtenCommissions = await updateEarnings(firestore, transaction, referrerId, {
    commissions: [voidedCommission ?? { ...commission, isRefundUnrecovered: true }],
  });
  if (!writtenCommissions.some(({ isRefundUnrecovered }) => isRefundUnrecovered)) return;
  recordAuditEvent(firestore, transaction, {
    action: "refund_unrecovered",
    targetId: id,
    userId: referrerId,
    amount,
    createdAt: getCurrentTime(),
  });
}

/**
 * Brings `referral` and its commission in line with the `events` of the referred user's
 * subscription. It reads and then writes, so `transaction` must not have written yet.
 */
export async function reconcileCommission(
  dependencies: SubscriptionDependencies,
  transaction: Transaction,
  referral: Referral,
  events: readonly SubscriptionEvent[],
): Promise<void> {
  const { firestore } = dependencies;
  const reference = firestore.doc(`commissions/${referral.id}`);
  const storedCommission = await readDocument(transaction, reference, commissionSchema);
  const commission =
    storedCommission ?? (await planCommission(dependencies, transaction, referral, events));
  if (!commission || commission.status === "void" || commission.isRefundUnrecovered) return;

  if (isRefundedBeforeRelease(commission, events))
    await applyRefund(dependencies, transaction, commission);
  else if (!storedCommission) transaction.create(reference, commission);
  if (!storedCommission) {
    transaction.update(firestore.doc(`referrals/${referral.id}`), {
      status: "converted",
      convertedAt: commission.createdAt,
    });
  }
}
