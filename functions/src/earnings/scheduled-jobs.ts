import { releaseCommission } from "@/domain/earnings/commissions";
import { commissionSchema } from "@/domain/earnings/records";

import type { FunctionDependencies } from "../dependencies";
import { processMatches } from "../process-matches";
import type { SubscriptionDependencies } from "./conversion";
import { readDocument, updateEarnings } from "./documents";
import { reconcileSubscription } from "./subscriptions";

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
  return processMatches(dueCommissions, ({ ref }) =>
    firestore.runTransaction(async (transaction) => {
      const commission = await readDocument(transaction, ref, commissionSchema);
      if (!commission) return;
      await updateEarnings(firestore, transaction, commission.referrerId, {
        commissions: [releaseCommission(commission, currentTime)],
      });
    }),
  );
}

/** Ends Premium where the store's `expiry` notification never arrived. */
export function expireLapsedSubscriptions(dependencies: SubscriptionDependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  return processMatches(
    firestore.collection("subscriptions").where("activeUntil", "<=", getCurrentTime()),
    ({ ref }) => reconcileSubscription(dependencies, ref),
  );
}
