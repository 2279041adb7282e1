import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";

import { CallableError } from "@/domain/callable-contract";
import { OPEN_PAYOUT_STATUSES } from "@/domain/earnings/balances";

import type { FunctionDependencies } from "../dependencies";
import { findAccount } from "../sharing/find-account";
import { locateReferredEmail } from "./referrals";

const PAGE_SIZE = 400;

/**
 * Throws `payout_open` while the user has an open payout. Call it in the transaction that writes
 * `deletedAccounts/{userId}`, which `requestPayout` reads, so that the two cannot both succeed.
 */
export async function assertNoOpenPayout(
  { firestore }: FunctionDependencies,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const openPayouts = firestore
    .collection("payouts")
    .where("userId", "==", userId)
    .where("status", "in", OPEN_PAYOUT_STATUSES);
  if (!(await transaction.get(openPayouts.limit(1))).empty) throw new CallableError("payout_open");
}

/** Removes `ownerField` from the user's documents in `collection`, and applies `changes` to them. */
async function removeOwner(
  firestore: Firestore,
  collection: string,
  ownerField: string,
  userId: string,
  changes: object = {},
): Promise<void> {
  const query = firestore.collection(collection).where(ownerField, "==", userId).limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    const batch = firestore.batch();
    page.forEach(({ ref }) => batch.update(ref, { ...changes, [ownerField]: FieldValue.delete() }));
    await batch.commit();
  }
}

/**
 * Deletes the user's own code and their link to the referral through which they signed up. If that
 * referral converted or was barred, their address cannot be referred again.
 */
async function deleteReferralLinks(
  { firestore, auth }: FunctionDependencies,
  userId: string,
): Promise<void> {
  const email = (await findAccount(auth, { uid: userId }))?.email;
  await firestore.runTransaction(async (transaction) => {
    const codes = await transaction.get(
      firestore.collection("referralCodes").where("userId", "==", userId),
    );
    const link = await transaction.get(firestore.doc(`referredUsers/${userId}`));
    if (link.exists) {
      const referral = await transaction.get(firestore.doc(`referrals/${link.get("referralId")}`));
      if (referral.get("status") === "signed_up")
        transaction.update(referral.ref, { status: "ineligible" });
      else if (email) transaction.set(locateReferredEmail(firestore, email), {});
      transaction.delete(link.ref);
    }
    codes.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Keeps the user's money records and receipt claims, without anything that identifies them. Idempotent. */
export async function anonymizeEarnings(
  dependencies: FunctionDependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  // In this order, no step leaves a way to create a document that an earlier step would have changed.
  await deleteReferralLinks(dependencies, userId);
  await removeOwner(firestore, "subscriptions", "userId", userId);
  await removeOwner(firestore, "referrals", "referrerId", userId);
  await removeOwner(firestore, "commissions", "referrerId", userId);
  // An administrator's free-text reason may name the user.
  const reason = FieldValue.delete();
  await removeOwner(firestore, "payouts", "userId", userId, {
    providerName: "",
    accountName: "",
    accountNumber: "",
    reason,
  });
  await removeOwner(firestore, "auditEvents", "userId", userId, { reason });
}
