import type { DocumentReference, Firestore, Query, Transaction } from "firebase-admin/firestore";
import type { z } from "zod";

import { applyEarningsChanges, voidCommission } from "@/domain/earnings/commissions";
import {
  type Commission,
  type Earnings,
  commissionSchema,
  payoutSchema,
} from "@/domain/earnings/records";

export async function readDocument<Value>(
  transaction: Transaction,
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const snapshot = await transaction.get(reference);
  return snapshot.exists ? schema.parse(snapshot.data()) : undefined;
}

async function readQuery<Value>(
  transaction: Transaction,
  query: Query,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  return (await transaction.get(query)).docs.map((snapshot) => schema.parse(snapshot.data()));
}

/** Transactions are serialisable, so the result holds until `transaction` commits. */
export async function readEarnings(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<Earnings> {
  const commissions = firestore.collection("commissions").where("referrerId", "==", userId);
  const payouts = firestore.collection("payouts").where("userId", "==", userId);
  return {
    commissions: await readQuery(transaction, commissions, commissionSchema),
    payouts: await readQuery(transaction, payouts, payoutSchema),
  };
}

/**
 * Writes `changes` to the records of `userId` with the voids and settlements that follow from them,
 * and resolves to the written commissions. `transaction` must not have written yet.
 */
export async function updateEarnings(
  firestore: Firestore,
  transaction: Transaction,
  userId: string | undefined,
  changes: Partial<Earnings>,
): Promise<readonly Commission[]> {
  let commissions = changes.commissions ?? [];
  // A deleted referrer has no balance.
  if (userId) {
    const earnings = await readEarnings(firestore, transaction, userId);
    const storedCommissions = new Set(earnings.commissions);
    commissions = applyEarningsChanges(earnings, changes).commissions.filter(
      (commission) => !storedCommissions.has(commission),
    );
  }
  for (const commission of commissions)
    transaction.set(firestore.doc(`commissions/${commission.id}`), commission);
  for (const payout of changes.payouts ?? [])
    transaction.set(firestore.doc(`payouts/${payout.id}`), payout);
  return commissions;
}

/** Applies `voidCommission` with the referrer's balance, which only a released commission needs. */
export async function planVoid(
  firestore: Firestore,
  transaction: Transaction,
  commission: Commission,
): Promise<Commission | undefined> {
  const { status, referrerId } = commission;
  const needsBalance = status === "available" && referrerId !== undefined;
  return voidCommission(
    commission,
    needsBalance ? await readEarnings(firestore, transaction, referrerId) : undefined,
  );
}
