import type { DocumentReference, Query } from "firebase-admin/firestore";

import { releaseCommission } from "@/domain/earnings/commissions";
import { commissionSchema } from "@/domain/earnings/records";

import type { FunctionDependencies } from "../dependencies";
import type { SubscriptionDependencies } from "./conversion";
import { readDocument } from "./documents";
import { reconcileSubscription } from "./subscriptions";

const PAGE_SIZE = 50;

/** Runs `processDocument` on every match of `query`. An interrupted run leaves the rest to the next. */
async function processMatches(
  query: Query,
  processDocument: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    for (const { ref } of page.docs) await processDocument(ref);
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

export function releaseDueCommissions({
  firestore,
  getCurrentTime,
}: FunctionDependencies): Promise<void> {
  const currentTime = getCurrentTime();
  const dueCommissions = firestore
    .collection("commissions")
    .where("isHeld", "==", false)
    .where("status", "==", "pending")
    .where("availableAt", "<=", currentTime);
  // A refund may void a commission after the query has listed it.
  return processMatches(dueCommissions, (reference) =>
    firestore.runTransaction(async (transaction) => {
      const commission = await readDocument(transaction, reference, commissionSchema);
      if (commission) transaction.set(reference, releaseCommission(commission, currentTime));
    }),
  );
}

/** Ends Premium where the store's `expiry` notification never arrived. */
export function expireLapsedSubscriptions(dependencies: SubscriptionDependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  return processMatches(
    firestore.collection("subscriptions").where("activeUntil", "<=", getCurrentTime()),
    (reference) => reconcileSubscription(dependencies, reference),
  );
}
