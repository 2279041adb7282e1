import type { CalendarDate } from "@/domain/calendar-date";
import { listDues, sumUnpaidThrough } from "@/domain/ledger/list-dues";
import type { LedgerFigures, LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import type { Centavos } from "@/domain/money";

import { type PaymentDifference, type PaymentInput, buildPayment } from "./payment-rows";
import { type RowContext, projectLedger, projectLedgerWithout } from "./row-context";

interface AmountSuggestion {
  kind: "due" | "arrears" | "payoff";
  amount: Centavos;
}

/** Returns the amount that Record payment starts on, given the due that it was opened from. */
export function getInitialAmount(
  terms: LedgerTerms,
  { dueRuns, nextDue, payoffAmount }: LedgerFigures,
  openedDueDate?: CalendarDate,
): Centavos {
  if (!openedDueDate || !nextDue) return payoffAmount;
  return sumUnpaidThrough(terms, dueRuns, openedDueDate) || nextDue.amount;
}

/** Returns the distinct one-tap amounts: the next due, everything due so far, and the payoff. */
export function listAmountSuggestions(
  terms: LedgerTerms,
  { dueRuns, nextDue, payoffAmount }: LedgerFigures,
  today: CalendarDate,
): AmountSuggestion[] {
  const suggestions: AmountSuggestion[] = [
    { kind: "due", amount: nextDue?.amount ?? 0 },
    { kind: "arrears", amount: sumUnpaidThrough(terms, dueRuns, today) },
    { kind: "payoff", amount: payoffAmount },
  ];
  return suggestions.filter(
    ({ amount }, index) =>
      amount > 0 &&
      amount <= LIMITS.amountCentavos &&
      suggestions.findIndex((other) => other.amount === amount) === index,
  );
}

/** Compares `amount` with the nearest total of a bill's oldest unpaid dues up to `throughDate`. */
function findBillDifference(
  terms: LedgerTerms,
  { dueRuns }: LedgerFigures,
  amount: Centavos,
  throughDate: CalendarDate,
): PaymentDifference | undefined {
  let nearest: PaymentDifference | undefined;
  let excessAmount = amount;
  for (const due of listDues(terms, dueRuns, { isUnpaidOnly: true, throughDate })) {
    excessAmount -= due.unpaidAmount;
    if (nearest && Math.abs(excessAmount) >= Math.abs(nearest.amount)) break;
    nearest = { reason: "bill_difference", amount: excessAmount, dueDate: due.date };
  }
  return nearest?.amount === 0 ? undefined : nearest;
}

/** Returns the difference that the user must accept or decline before `input` is saved, if any. */
export function findPaymentDifference(
  context: RowContext,
  input: PaymentInput,
  openedDueDate: CalendarDate = context.today,
): PaymentDifference | undefined {
  const { amount, correctedRow } = input;
  if (correctedRow?.amount === amount) return undefined;
  const ledger = projectLedgerWithout(context, correctedRow);

  if (context.obligation.type === "recurring" && ledger.nextDue) {
    const throughDate = [context.today, openedDueDate, ledger.nextDue.date].sort()[2]!;
    const difference = findBillDifference(context.obligation, ledger, amount, throughDate);
    // Credits cover dues oldest first, so removing an old payment uncovers a later due than its own.
    return (
      difference && { ...difference, dueDate: correctedRow?.targetDueDate ?? difference.dueDate }
    );
  }
  // The excess depends on `paidOn`, through interest and statements, so it is projected.
  const { overpaidAmount } = projectLedger(context, buildPayment(context, input));
  const excessAmount = Math.min(amount, overpaidAmount - ledger.overpaidAmount);
  return excessAmount > 0 ? { reason: "fee", amount: excessAmount } : undefined;
}
