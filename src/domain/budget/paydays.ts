import type { CalendarDate } from "@/domain/calendar-date";
import { sumUnpaidDues } from "@/domain/ledger/due-runs";
import type { ObligationItem, ObligationSummary } from "@/domain/ledger/summary";
import { getDueSchedule } from "@/domain/ledger/terms";
import type { Centavos } from "@/domain/money";
import { type Schedule, countDatesThrough } from "@/domain/schedule";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import { isOwnPayable } from "@/domain/totals";

import { type PayPeriod, listPayPeriods } from "./pay-periods";

/** The current pay period and the next. */
const SHORTFALL_PERIOD_COUNT = 2;

export interface PaydayBalance extends PayPeriod {
  /** Unpaid dues of the period. The current period also holds everything dated before it. */
  dueAmount: Centavos;
  /** The user's payments since `payday`; 0 for a future period. */
  paidAmount: Centavos;
  /** `incomeAmount` − `expenseAmount` − `dueAmount` − `paidAmount`. Negative when short. */
  leftAmount: Centavos;
}

export interface Shortfall {
  payday: CalendarDate;
  /** Positive. */
  amount: Centavos;
  /** Whether what is left of the earlier periods covers `amount`. */
  isCoverable: boolean;
}

/** Computes up to `periodCount` pay periods from the current one, from summaries only. */
export function computePaydayBalances(
  items: readonly ObligationItem[],
  budgetEntries: readonly BudgetEntry[],
  userId: string,
  today: CalendarDate,
  periodCount: number,
): PaydayBalance[] {
  const balances = listPayPeriods(budgetEntries, today, periodCount).map((period) => ({
    ...period,
    dueAmount: 0,
    paidAmount: 0,
    leftAmount: 0,
  }));
  const currentBalance = balances[0];
  if (!currentBalance) return balances;

  const addPayment = ({ paidOn, amount }: ObligationSummary["recentPayments"][number]): void => {
    if (paidOn >= currentBalance.payday) currentBalance.paidAmount += amount;
  };
  items.forEach(({ obligation, summary: { nextDue, dueRuns, recentPayments } }) => {
    if (obligation.balanceType !== "receivable") recentPayments.forEach(addPayment);
    if (!nextDue || !isOwnPayable(obligation, userId)) return;
    let schedule: Schedule | undefined;
    let assignedAmount = 0;
    for (let index = 0; index < balances.length; index++) {
      const balance = balances[index]!;
      if (nextDue.date > balance.endDate) continue;
      schedule ??= getDueSchedule(obligation)!;
      const unpaidAmount = sumUnpaidDues(dueRuns, countDatesThrough(schedule, balance.endDate));
      balance.dueAmount += unpaidAmount - assignedAmount;
      assignedAmount = unpaidAmount;
    }
  });
  balances.forEach((balance) => {
    balance.leftAmount =
      balance.incomeAmount - balance.expenseAmount - balance.dueAmount - balance.paidAmount;
  });
  return balances;
}

export function findFirstShortfall(balances: readonly PaydayBalance[]): Shortfall | null {
  let surplusAmount = 0;
  for (const { payday, leftAmount } of balances) {
    surplusAmount += leftAmount;
    if (leftAmount < 0) return { payday, amount: -leftAmount, isCoverable: surplusAmount >= 0 };
  }
  return null;
}

/** Returns the first short pay period among the current one and the next, or null. */
export function findShortfall(
  items: readonly ObligationItem[],
  budgetEntries: readonly BudgetEntry[],
  userId: string,
  today: CalendarDate,
): Shortfall | null {
  return findFirstShortfall(
    computePaydayBalances(items, budgetEntries, userId, today, SHORTFALL_PERIOD_COUNT),
  );
}
