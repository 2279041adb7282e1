import { z } from "zod";

import { normalizeAccountNumber } from "@/domain/earnings/account-number";
import { type Balances, computeBalances } from "@/domain/earnings/balances";
import { matchRefusal } from "@/domain/earnings/callables";
import {
  PAYOUT_REFUSALS,
  type PayoutRefusal,
  findPayoutRefusal,
  sortPayouts,
} from "@/domain/earnings/payouts";
import { PROGRAM_TERMS } from "@/domain/earnings/program";
import { type Earnings, PAYOUT_METHODS, type Payout } from "@/domain/earnings/records";
import { formatAmount, formatAmountDigits } from "@/domain/money";
import { amountField, nameField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

type Destination = Pick<Payout, "method" | "providerName" | "accountName" | "accountNumber">;
export type PayoutFormValues = Destination & { amount: string };
export type PayoutFormOutput = Destination & Pick<Payout, "amount">;

export function describePayoutRefusal(refusal: PayoutRefusal, balances: Balances): string {
  return i18n.t(`earn:payout.refusals.${refusal}`, {
    minimum: formatAmount(PROGRAM_TERMS.minimumPayoutAmount),
    available: formatAmount(balances.availableAmount),
  });
}

export function describePayoutError(error: unknown, balances: Balances): string {
  const refusal = matchRefusal(error, PAYOUT_REFUSALS);
  if (refusal) return describePayoutRefusal(refusal, balances);
  return i18n.t(matchRefusal(error, ["offline"]) ? "earn:payout.offline" : "earn:payout.failed");
}

/** Attaches a message to each of the rules that `requestPayout` enforces. */
export function createPayoutFormSchema(
  balances: Balances,
): z.ZodType<PayoutFormOutput, PayoutFormValues> {
  return z
    .object({
      method: z.enum(PAYOUT_METHODS),
      providerName: nameField,
      accountName: nameField,
      accountNumber: z.string(),
      amount: amountField.superRefine((amount, context) => {
        const refusal = findPayoutRefusal(amount, balances);
        if (refusal) context.addIssue(describePayoutRefusal(refusal, balances));
      }),
    })
    .refine(({ method, accountNumber }) => normalizeAccountNumber(method, accountNumber), {
      path: ["accountNumber"],
      // Also while another field is invalid, so that all errors show at once.
      when: () => true,
      error: ({ input }) =>
        i18n.t(`earn:payout.methods.${(input as PayoutFormValues).method}.invalidNumber`),
    });
}

export function createDefaultValues(earnings: Earnings): PayoutFormValues {
  const { availableAmount } = computeBalances(earnings);
  const [latestPayout] = sortPayouts(earnings.payouts);
  return {
    method: latestPayout?.method ?? "mobile_wallet",
    providerName: latestPayout?.providerName ?? "",
    accountName: latestPayout?.accountName ?? "",
    accountNumber: latestPayout?.accountNumber ?? "",
    amount: availableAmount > 0 ? formatAmountDigits(availableAmount) : "",
  };
}
