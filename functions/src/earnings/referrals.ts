import { hash, randomInt, randomUUID } from "node:crypto";

import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { CallableError } from "@/domain/callable-contract";
import type { applyReferralContract } from "@/domain/earnings/callables";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import type { Referral } from "@/domain/earnings/records";
import { generateReferralCode } from "@/domain/earnings/referral-code";

import { isAccountDeleted } from "../account/tombstones";
import type { CallableHandler } from "../create-callable";
import type { FunctionDependencies } from "../dependencies";
import { stampSyncedAt } from "../stamp-synced-at";

/** Returns the empty document that bars a deleted account's `email` from a second referral. */
export function locateReferredEmail(firestore: Firestore, email: string): DocumentReference {
  return firestore.doc(`referredEmails/${hash("sha256", email.toLowerCase())}`);
}

/** Returns the user's code, and creates it on the first call. `referralCodes/{code}` makes it unique. */
export function ensureReferralCode(
  { firestore }: FunctionDependencies,
  userId: string,
  generateCode = (): string => generateReferralCode(randomInt),
): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted(firestore, userId, transaction))
      throw new CallableError("unauthenticated");
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    const existingCode: string | undefined = user.get("referralCode");
    if (existingCode) return existingCode;

    let candidate;
    do candidate = await transaction.get(firestore.doc(`referralCodes/${generateCode()}`));
    while (candidate.exists);
    transaction.create(candidate.ref, { userId });
    transaction.set(user.ref, stampSyncedAt({ referralCode: candidate.id }), { merge: true });
    return candidate.id;
  });
}

/** Records that the caller signed up with `code`. Repeating a successful call succeeds. */
export const applyReferral: CallableHandler<typeof applyReferralContract> = async (
  { firestore, auth, getCurrentTime },
  { uid: userId },
  { code },
) => {
  const { email, metadata } = await auth.getUser(userId);
  const signedUpAt = Date.parse(metadata.creationTime);
  await firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted(firestore, userId, transaction))
      throw new CallableError("unauthenticated");
    // Only this server-side document connects the referral to the referred user.
    const link = await transaction.get(firestore.doc(`referredUsers/${userId}`));
    if (link.get("code") === code) return;
    if (link.exists) throw new CallableError("already_referred");

    const codeOwner = await transaction.get(firestore.doc(`referralCodes/${code}`));
    const referrerId: string | undefined = codeOwner.get("userId");
    if (!referrerId) throw new CallableError("unknown_code");
    if (referrerId === userId) throw new CallableError("own_code");
    if (getCurrentTime() - signedUpAt > PROGRAM_TERMS.referralWindowMs)
      throw new CallableError("window_closed");
    const subscriptions = firestore.collection("subscriptions").where("userId", "==", userId);
    if (!(await transaction.get(subscriptions.limit(1))).empty)
      throw new CallableError("already_purchased");
    if (email && (await transaction.get(locateReferredEmail(firestore, email))).exists)
      throw new CallableError("previously_referred");

    const referral: Referral = { id: randomUUID(), referrerId, signedUpAt, status: "signed_up" };
    transaction.create(firestore.doc(`referrals/${referral.id}`), referral);
    transaction.create(link.ref, { code, referralId: referral.id });
    transaction.set(firestore.doc(`users/${userId}`), stampSyncedAt({ referredByCode: code }), {
      merge: true,
    });
  });
  return {};
};
