import { z } from "zod";

import { type CallableContract, CallableError } from "@/domain/callable-contract";
import { amountSchema } from "@/domain/schemas/fields";

import { referralCodeSchema } from "./referral-code";

const MAXIMUM_RECEIPT_LENGTH = 100_000;

export const REFERRAL_REFUSALS = [
  "unknown_code",
  "own_code",
  "already_referred",
  "previously_referred",
  "window_closed",
  "already_purchased",
] as const;
export const RECEIPT_REFUSALS = ["invalid_receipt", "receipt_claimed"] as const;

/** Returns the reason of `error` if it is a `CallableError` with one of `reasons`. */
export function matchRefusal<const Reason extends string>(
  error: unknown,
  reasons: readonly Reason[],
): Reason | undefined {
  return reasons.find((reason) => error instanceof CallableError && error.reason === reason);
}

/** Returns the caller's code, which the first call creates, and the current commission. */
export const getReferralProgramContract = {
  name: "getReferralProgram",
  request: z.object({}),
  response: z.object({ referralCode: z.string(), commissionAmount: amountSchema }),
} satisfies CallableContract;

export const applyReferralContract = {
  name: "applyReferral",
  request: z.object({ code: referralCodeSchema }),
  response: z.object({}),
} satisfies CallableContract;

export const verifyPurchaseContract = {
  name: "verifyPurchase",
  request: z.object({ receipt: z.string().min(1).max(MAXIMUM_RECEIPT_LENGTH) }),
  response: z.object({ isPremium: z.boolean() }),
} satisfies CallableContract;

export type ReferralProgram = z.infer<typeof getReferralProgramContract.response>;
