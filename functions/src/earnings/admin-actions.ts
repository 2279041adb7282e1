import type { Firestore, Transaction } from "firebase-admin/firestore";
import type { z } from "zod";

import { CallableError } from "@/domain/callable-contract";
import type { AdminAction } from "@/domain/earnings/admin-callables";
import { isOpenPayoutUnfunded, releaseCommission } from "@/domain/earnings/commissions";
import { isPayoutOpen } from "@/domain/earnings/payouts";
import {
  type Commission,
  type Payout,
  commissionSchema,
  payoutSchema,
  referralSchema,
} from "@/domain/earnings/records";
import type { Centavos } from "@/domain/money";

import { planVoid, readDocument, readEarnings, updateEarnings } from "./documents";

interface ActionContext {
  firestore: Firestore;
  transaction: Transaction;
  currentTime: number;
  targetId: string;
  reason?: string;
}

/** Whose record an action changed, and its amount. Null when the action had been applied already. */
type ActionResult = { userId: string | undefined; amount: Centavos | undefined } | null;

async function readTarget<Value>(
  { firestore, transaction, targetId }: ActionContext,
  collection: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const target = await readDocument(
    transaction,
    firestore.doc(`${collection}/${targetId}`),
    schema,
  );
  if (!target) throw new CallableError("not_found");
  return target;
}

async function writeCommission(
  { firestore, transaction }: ActionContext,
  commission: Commission,
): Promise<void> {
  await updateEarnings(firestore, transaction, commission.referrerId, {
    commissions: [commission],
  });
}

async function approveCommission(context: ActionContext): Promise<ActionResult> {
  const commission = await readTarget(context, "commissions", commissionSchema);
  if (commission.status === "void") throw new CallableError("status_final");
  if (!commission.isHeld) return null;
  await writeCommission(
    context,
    releaseCommission({ ...commission, isHeld: false }, context.currentTime),
  );
  return { userId: commission.referrerId, amount: commission.amount };
}

async function applyVoid(context: ActionContext, commission: Commission): Promise<ActionResult> {
  if (commission.status === "void") return null;
  const voidedCommission = await planVoid(context.firestore, context.transaction, commission);
  if (!voidedCommission) throw new CallableError("commission_committed");
  await writeCommission(context, voidedCommission);
  return { userId: commission.referrerId, amount: commission.amount };
}

async function markReferralIneligible(context: ActionContext): Promise<ActionResult> {
  const { firestore, transaction, targetId } = context;
  const referral = await readTarget(context, "referrals", referralSchema);
  if (referral.status === "ineligible") return null;
  const commissionReference = firestore.doc(`commissions/${targetId}`);
  const commission = await readDocument(transaction, commissionReference, commissionSchema);
  const voidResult = commission && (await applyVoid(context, commission));
  transaction.update(firestore.doc(`referrals/${targetId}`), { status: "ineligible" });
  return { userId: referral.referrerId, amount: voidResult?.amount };
}

async function markPayout(context: ActionContext, status: Payout["status"]): Promise<ActionResult> {
  const { firestore, transaction, reason } = context;
  const storedPayout = await readTarget(context, "payouts", payoutSchema);
  if (storedPayout.status === status) return null;
  if (!isPayoutOpen(storedPayout)) throw new CallableError("status_final");

  const payout = { ...storedPayout, status, reason };
  // `sent` records a transfer that has happened, so only the start of one can be refused.
  if (status === "processing" && payout.userId) {
    const earnings = await readEarnings(firestore, transaction, payout.userId);
    if (isOpenPayoutUnfunded(earnings)) throw new CallableError("payout_unfunded");
  }
  await updateEarnings(firestore, transaction, payout.userId, { payouts: [payout] });
  return { userId: payout.userId, amount: payout.amount };
}

export const ACTION_HANDLERS: Record<
  AdminAction["action"],
  (context: ActionContext) => Promise<ActionResult>
> = {
  commission_approved: approveCommission,
  commission_voided: async (context) =>
    applyVoid(context, await readTarget(context, "commissions", commissionSchema)),
  referral_ineligible: markReferralIneligible,
  payout_processing: (context) => markPayout(context, "processing"),
  payout_sent: (context) => markPayout(context, "sent"),
  payout_rejected: (context) => markPayout(context, "rejected"),
};
