import { z } from "zod";

import type { CallableContract } from "@/domain/callable-contract";
import type { Centavos } from "@/domain/money";
import { amountSchema, nameSchema } from "@/domain/schemas/fields";

import { normalizeAccountNumber } from "./account-number";
import { type Balances, OPEN_PAYOUT_STATUSES } from "./balances";
import { PROGRAM_TERMS } from "./program";
import { PAYOUT_METHODS, type Payout, payoutSchema } from "./records";

export const PAYOUT_REFUSALS = ["payout_open", "below_minimum", "insufficient_balance"] as const;
export type PayoutRefusal = (typeof PAYOUT_REFUSALS)[number];

const trimmedNameSchema = z.string().trim().pipe(nameSchema);

const payoutRequestSchema = z
  .object({
    /** Created when the form opens, so that a retried request is recognised. */
    id: z.uuid(),
    method: z.enum(PAYOUT_METHODS),
    providerName: trimmedNameSchema,
    accountName: trimmedNameSchema,
    accountNumber: z.string(),
    amount: amountSchema,
  })
  .transform((request, context) => {
    const accountNumber = normalizeAccountNumber(request.method, request.accountNumber);
    if (accountNumber !== undefined) return { ...request, accountNumber };
    context.addIssue(`accountNumber is invalid for method "${request.method}"`);
    return z.NEVER;
  });

/** Apart from the other contracts, which load at launch, since it needs the phone number metadata. */
export const requestPayoutContract = {
  name: "requestPayout",
  request: payoutRequestSchema,
  response: payoutSchema,
} satisfies CallableContract;

export function findPayoutRefusal(
  amount: Centavos,
  { availableAmount, openAmount }: Balances,
): PayoutRefusal | undefined {
  if (openAmount > 0) return "payout_open";
  if (Math.min(amount, availableAmount) < PROGRAM_TERMS.minimumPayoutAmount) return "below_minimum";
  return amount > availableAmount ? "insufficient_balance" : undefined;
}

/** Only an open payout changes status: `sent` and `rejected` are final. */
export function isPayoutOpen({ status }: Payout): boolean {
  return OPEN_PAYOUT_STATUSES.includes(status);
}

/** Returns `payouts`, latest first. */
export function sortPayouts(payouts: readonly Payout[]): Payout[] {
  return [...payouts].sort((left, right) => right.requestedAt - left.requestedAt);
}
