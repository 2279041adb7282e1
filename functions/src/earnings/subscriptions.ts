import { createHash } from "node:crypto";

import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from "firebase-admin/firestore";
import { z } from "zod";

import { CallableError } from "@/domain/callable-contract";
import { type Referral, referralSchema } from "@/domain/earnings/records";
import {
  type SubscriptionEvent,
  computeActiveUntil,
  mergeEvents,
  subscriptionEventSchema,
} from "@/domain/earnings/subscription-events";

import { isAccountDeleted } from "../account/tombstones";
import { stampSyncedAt } from "../stamp-synced-at";
import { type SubscriptionDependencies, reconcileCommission } from "./conversion";
import { readDocument } from "./documents";
import type { StoreNotification, SubscriptionUpdate } from "./receipt-verifier";

const subscriptionSchema = z.object({
  events: z.array(subscriptionEventSchema),
  /** The account that claimed the receipt. Absent before the claim and after a deletion. */
  userId: z.string().optional(),
  /** Outlives `userId`, so that a later account gets Premium but earns no second commission. */
  wasClaimed: z.boolean(),
  /** The referral of the first account to claim the receipt. */
  referralId: z.string().optional(),
  /** Absent once lapsed. */
  activeUntil: z.number().optional(),
});

type Subscription = z.infer<typeof subscriptionSchema>;

const UNKNOWN_SUBSCRIPTION: Subscription = { events: [], wasClaimed: false };

/** A store's id may be long or contain slashes, so its digest is the document's id. */
function locateSubscription(
  firestore: Firestore,
  { subscriptionId }: SubscriptionUpdate,
): DocumentReference {
  return firestore.doc(
    `subscriptions/${createHash("sha256").update(subscriptionId).digest("hex")}`,
  );
}

async function readReferral(
  firestore: Firestore,
  transaction: Transaction,
  referralId: string | undefined,
): Promise<Referral | undefined> {
  if (!referralId) return undefined;
  return readDocument(transaction, firestore.doc(`referrals/${referralId}`), referralSchema);
}

/** Reads whether the user is entitled to Premium, and returns the write that records a change. */
async function planEntitlement(
  { firestore, getCurrentTime }: SubscriptionDependencies,
  transaction: Transaction,
  reference: DocumentReference,
  { userId, activeUntil }: Subscription,
): Promise<{ isPremium: boolean; writeProfile?: () => void }> {
  if (!userId || (await isAccountDeleted(firestore, userId, transaction)))
    return { isPremium: false };
  const currentTime = getCurrentTime();
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  const isPremium =
    activeUntil !== undefined ||
    (await transaction.get(reference.parent.where("userId", "==", userId))).docs.some(
      (other) => other.id !== reference.id && other.get("activeUntil") > currentTime,
    );
  if (isPremium === (user.get("isPremium") === true)) return { isPremium };
  const fields = { isPremium, premiumSince: isPremium ? currentTime : FieldValue.delete() };
  return {
    isPremium,
    writeProfile: () => transaction.set(user.ref, stampSyncedAt(fields), { merge: true }),
  };
}

/**
 * Adds `receivedEvents` to a subscription, lets `claimantId` claim it, and derives Premium and the
 * commission from all its events. Resolves to whether the subscription's account has Premium.
 */
export function reconcileSubscription(
  dependencies: SubscriptionDependencies,
  reference: DocumentReference,
  receivedEvents: readonly SubscriptionEvent[] = [],
  claimantId?: string,
): Promise<boolean> {
  const { firestore, getCurrentTime } = dependencies;
  return firestore.runTransaction(async (transaction) => {
    const stored =
      (await readDocument(transaction, reference, subscriptionSchema)) ?? UNKNOWN_SUBSCRIPTION;
    let claimantReferral: Referral | undefined;
    if (claimantId && claimantId !== stored.userId) {
      if (stored.userId) throw new CallableError("receipt_claimed");
      if (await isAccountDeleted(firestore, claimantId, transaction))
        throw new CallableError("unauthenticated");
      const link = await transaction.get(firestore.doc(`referredUsers/${claimantId}`));
      claimantReferral = await readReferral(firestore, transaction, link.get("referralId"));
    }

    const events = mergeEvents(stored.events, receivedEvents);
    const subscription = subscriptionSchema.parse({
      events,
      userId: stored.userId ?? claimantId,
      wasClaimed: stored.wasClaimed || claimantId !== undefined,
      referralId: stored.wasClaimed ? stored.referralId : claimantReferral?.id,
      activeUntil: computeActiveUntil(events, getCurrentTime()),
    });
    const entitlement = await planEntitlement(dependencies, transaction, reference, subscription);
    const referral = await readReferral(firestore, transaction, subscription.referralId);

    if (referral) await reconcileCommission(dependencies, transaction, referral, events);
    if (stored.wasClaimed && claimantReferral?.status === "signed_up")
      transaction.update(firestore.doc(`referrals/${claimantReferral.id}`), {
        status: "ineligible",
      });
    transaction.set(reference, subscription);
    entitlement.writeProfile?.();
    return entitlement.isPremium;
  });
}

export async function verifyPurchase(
  dependencies: SubscriptionDependencies,
  userId: string,
  receipt: string,
): Promise<{ isPremium: boolean }> {
  const update = await dependencies.receiptVerifier.verifyReceipt(receipt);
  if (!update) throw new CallableError("invalid_receipt");
  const reference = locateSubscription(dependencies.firestore, update);
  return { isPremium: await reconcileSubscription(dependencies, reference, update.events, userId) };
}

/** Resolves to whether `notification` is authentic. It may precede the claim of its receipt. */
export async function applyStoreNotification(
  dependencies: SubscriptionDependencies,
  notification: StoreNotification,
): Promise<boolean> {
  const update = await dependencies.receiptVerifier.verifyNotification(notification);
  if (update?.events.length) {
    const reference = locateSubscription(dependencies.firestore, update);
    await reconcileSubscription(dependencies, reference, update.events);
  }
  return update !== null;
}
