import { isDeepStrictEqual } from "node:util";

import { CallableError } from "@/domain/callable-contract";
import { computeBalances } from "@/domain/earnings/balances";
import { findPayoutRefusal, type requestPayoutContract } from "@/domain/earnings/payouts";
import type { Payout } from "@/domain/earnings/records";

import { isAccountDeleted } from "../account/tombstones";
import type { CallableHandler } from "../create-callable";
import { readEarnings } from "./documents";

/** Opens a payout. A repeat of a successful request returns the payout that it opened. */
export const requestPayout: CallableHandler<typeof requestPayoutContract> = (
  { firestore, getCurrentTime },
  { uid: userId },
  request,
) =>
  firestore.runTransaction(async (transaction) => {
    if (await isAccountDeleted(firestore, userId, transaction))
      throw new CallableError("unauthenticated");
    const earnings = await readEarnings(firestore, transaction, userId);
    const storedPayout = earnings.payouts.find(({ id }) => id === request.id);
    if (storedPayout && isDeepStrictEqual(storedPayout, { ...storedPayout, ...request }))
      return storedPayout;

    const refusal = findPayoutRefusal(request.amount, computeBalances(earnings));
    if (refusal) throw new CallableError(refusal);
    const reference = firestore.doc(`payouts/${request.id}`);
    if ((await transaction.get(reference)).exists) throw new CallableError("invalid_request");

    const payout: Payout = {
      ...request,
      userId,
      status: "requested",
      requestedAt: getCurrentTime(),
    };
    transaction.create(reference, payout);
    return payout;
  });
