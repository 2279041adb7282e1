import { type CalendarDate, getDateInMonth, getMonthIndex } from "@/domain/calendar-date";
import { compareStrings } from "@/domain/compare-strings";
import { compareByNextDue } from "@/domain/ledger/compare-items";
import { listDues } from "@/domain/ledger/list-dues";
import type { ObligationItem } from "@/domain/ledger/summary";
import { countPeriodsPerYear, getInterestRatePct } from "@/domain/ledger/terms";
import type { LedgerRow } from "@/domain/ledger/types";
import { type Centavos, scaleAmount } from "@/domain/money";
import { isOwnPayable } from "@/domain/totals";

import {
  type DebtProjection,
  FixedDebtProjection,
  InterestDebtProjection,
  type PlannedPayment,
} from "./debt-projection";

/** A debt that is not cleared within this many years counts as never ending. */
export const PLAN_HORIZON_YEARS = 50;
export const PAYOFF_STRATEGIES = ["smallest_first", "costliest_first", "unchanged"] as const;

export type PayoffStrategy = (typeof PAYOFF_STRATEGIES)[number];

export interface PlannedDebt {
  item: ObligationItem;
  payments: readonly PlannedPayment[];
  /** Null when the plan never clears the debt. */
  clearedOn: CalendarDate | null;
  /** The interest that is still to be posted; null when the debt is never cleared. */
  interestAmount: Centavos | null;
}

export interface PayoffPlan {
  /** In the order in which they are cleared. */
  debts: PlannedDebt[];
  /** Null when any debt is never cleared. */
  debtFreeOn: CalendarDate | null;
  /** Null when an interest-bearing debt is never cleared. */
  interestAmount: Centavos | null;
}

export interface PayoffInput {
  /** From `listOpenDebts`. */
  debts: readonly ObligationItem[];
  getRows: (obligationId: string) => readonly LedgerRow[];
  today: CalendarDate;
  extraAmount: Centavos;
}

/** Returns the user's own unpaid debts. Bills are left out, since they are not paid off. */
export function listOpenDebts(items: readonly ObligationItem[], userId: string): ObligationItem[] {
  return items.filter(
    ({ obligation, summary }) =>
      isOwnPayable(obligation, userId) &&
      obligation.type !== "recurring" &&
      summary.remainingAmount > 0,
  );
}

/** Returns the monthly interest that clearing the debt stops, in percent of what clearing it takes. */
function computeAvoidableRate({ obligation, summary }: ObligationItem): number {
  // A card's interest is never guessed, but it ranks above the debts that are known to have none.
  if (obligation.type !== "monthly_interest")
    return obligation.type === "one_time" && obligation.category === "credit_card"
      ? Number.EPSILON
      : 0;
  const ratePct = getInterestRatePct(obligation, Infinity);
  return obligation.interestBasis === "diminishing"
    ? ratePct
    : (ratePct * obligation.startBalance) / summary.remainingAmount;
}

/** Returns the regular payment per month that becomes available once the debt is cleared. */
function computeReleasedAmount(
  { obligation, summary }: ObligationItem,
  today: CalendarDate,
): Centavos {
  const amounts = listDues(obligation, summary.dueRuns, { fromDate: today, limit: 2 }).map(
    (due) => due.amount,
  );
  // A single due is a lump sum, unless it is the last of a plan of installments.
  const isRegular =
    amounts.length === 2 ||
    (amounts.length === 1 &&
      obligation.type === "installment" &&
      obligation.installmentCount !== 1);
  return isRegular ? scaleAmount(Math.min(...amounts), countPeriodsPerYear(obligation), 12) : 0;
}

function summarizeProjections(projections: readonly DebtProjection[]): PayoffPlan {
  const debts = projections.map(({ item, payments, balance }): PlannedDebt => {
    if (balance > 0) return { item, payments, clearedOn: null, interestAmount: null };
    const paidAmount = payments.reduce((sum, payment) => sum + payment.amount, 0);
    return {
      item,
      payments,
      clearedOn: payments.at(-1)?.paidOn ?? null,
      interestAmount: paidAmount - item.summary.remainingAmount,
    };
  });
  debts.sort(
    (left, right) =>
      Number(!left.clearedOn) - Number(!right.clearedOn) ||
      compareStrings(left.clearedOn ?? "", right.clearedOn ?? ""),
  );
  const isInterestUnbounded = debts.some(
    (debt) => !debt.clearedOn && debt.item.obligation.type === "monthly_interest",
  );
  return {
    debts,
    debtFreeOn: debts.at(-1)?.clearedOn ?? null,
    interestAmount: isInterestUnbounded
      ? null
      : debts.reduce((sum, debt) => sum + (debt.interestAmount ?? 0), 0),
  };
}

/**
 * Pays arrears today and every due on its date. Unless `strategy` is `unchanged`, `extraAmount` and
 * the regular payments of the debts already cleared go each month to the first open debt in its order.
 */
function buildPayoffPlan(
  { debts, getRows, today, extraAmount }: PayoffInput,
  strategy: PayoffStrategy,
): PayoffPlan {
  const projections = debts
    .map((item) => ({
      item,
      rate: strategy === "costliest_first" ? computeAvoidableRate(item) : 0,
    }))
    .sort(
      (left, right) =>
        right.rate - left.rate ||
        left.item.summary.remainingAmount - right.item.summary.remainingAmount ||
        compareByNextDue(left.item, right.item),
    )
    .map(({ item }): DebtProjection =>
      item.obligation.type === "monthly_interest"
        ? new InterestDebtProjection(item, today, getRows(item.obligation.id))
        : new FixedDebtProjection(item, today),
    );

  const isAccelerated = strategy !== "unchanged";
  let monthlyAmount = isAccelerated ? extraAmount : 0;
  let availableAmount = 0;
  let openProjections = projections;
  for (
    let monthOffset = 0;
    monthOffset < PLAN_HORIZON_YEARS * 12 && openProjections.length > 0;
    monthOffset++
  ) {
    const monthIndex = getMonthIndex(today) + monthOffset;
    const monthStart = monthOffset === 0 ? today : getDateInMonth(monthIndex, 1);
    const monthEnd = getDateInMonth(monthIndex, 31);
    availableAmount += monthlyAmount;
    openProjections.forEach((projection) => {
      projection.payDuesThrough(monthEnd);
      if (availableAmount > 0) availableAmount -= projection.payExtra(availableAmount, monthStart);
    });
    openProjections = openProjections.filter(({ item, balance }) => {
      if (balance === 0 && isAccelerated) monthlyAmount += computeReleasedAmount(item, today);
      return balance > 0;
    });
  }
  return summarizeProjections(projections);
}

export function comparePayoffPlans(input: PayoffInput): Record<PayoffStrategy, PayoffPlan> {
  return {
    smallest_first: buildPayoffPlan(input, "smallest_first"),
    costliest_first: buildPayoffPlan(input, "costliest_first"),
    unchanged: buildPayoffPlan(input, "unchanged"),
  };
}
