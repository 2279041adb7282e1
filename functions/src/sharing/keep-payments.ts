import { getAccessRole } from "@/domain/access";
import { CallableError } from "@/domain/callable-contract";
import type { Obligation } from "@/domain/schemas/obligation";
import type { keepPaymentsContract } from "@/domain/sharing/contracts";

import type { CallableHandler } from "../create-callable";
import { stampSyncedAt } from "../stamp-synced-at";

/** Bounds the obligation's size. Only recent dues are examined for doubles, so old ids are unused. */
const MAXIMUM_KEPT_COUNT = 200;

/** Records on the obligation, which every member pulls, that a possible double was intended. */
export const keepPayments: CallableHandler<typeof keepPaymentsContract> = async (
  { firestore },
  caller,
  { obligationId, paymentIds },
) => {
  const reference = firestore.doc(`obligations/${obligationId}`);
  await firestore.runTransaction(async (transaction) => {
    const obligation = (await transaction.get(reference)).data() as Obligation | undefined;
    const role = obligation && getAccessRole(obligation, caller.uid);
    if (!role || role === "viewer") throw new CallableError("forbidden");
    const keptIds = new Set([...(obligation.keptPaymentIds ?? []), ...paymentIds]);
    transaction.update(
      reference,
      stampSyncedAt({ keptPaymentIds: [...keptIds].slice(-MAXIMUM_KEPT_COUNT) }),
    );
  });
  return {};
};
