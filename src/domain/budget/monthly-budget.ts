import { type CalendarDate, type CalendarMonth, getMonth } from "@/domain/calendar-date";
import { type Centavos, scaleAmount } from "@/domain/money";
import type { BudgetEntry } from "@/domain/schemas/budget-entry";
import type { AccountTotals } from "@/domain/totals";

export interface EntryTotals {
  incomeAmount: Centavos;
  expenseAmount: Centavos;
}

export interface MonthlyBudget extends EntryTotals {
  /** Unpaid dues up to the end of the month, arrears included. */
  dueAmount: Centavos;
  paidAmount: Centavos;
  /** `incomeAmount` − `expenseAmount` − `dueAmount`. May be negative. */
  leftAfterDuesAmount: Centavos;
  /** `leftAfterDuesAmount` − `paidAmount`, so paying a due leaves it unchanged. May be negative. */
  freeToSpendAmount: Centavos;
}

/** Returns what an entry adds to each month in which it counts. */
export function getMonthlyAmount({
  amount,
  frequency,
}: Pick<BudgetEntry, "amount" | "frequency">): Centavos {
  if (frequency === "weekly") return scaleAmount(amount, 52, 12);
  return frequency === "semi_monthly" ? amount * 2 : amount;
}

/** Returns the last month in which `entry` counts, or undefined when it has no end. */
export function getLastMonth(entry: BudgetEntry): CalendarMonth | undefined {
  const lastDate = entry.frequency === "once" ? entry.startDate : entry.endDate;
  return lastDate && getMonth(lastDate);
}

export function isCountedInMonth(entry: BudgetEntry, month: CalendarMonth): boolean {
  return getMonth(entry.startDate) <= month && month <= (getLastMonth(entry) ?? month);
}

export function sumEntries(entries: readonly BudgetEntry[], month: CalendarMonth): EntryTotals {
  const totals = { incomeAmount: 0, expenseAmount: 0 };
  entries.forEach((entry) => {
    if (!isCountedInMonth(entry, month)) return;
    totals[entry.kind === "income" ? "incomeAmount" : "expenseAmount"] += getMonthlyAmount(entry);
  });
  return totals;
}

/** Computes the budget of the month of `today`. `totals` must be for the same day. */
export function computeMonthlyBudget(
  budgetEntries: readonly BudgetEntry[],
  totals: AccountTotals,
  today: CalendarDate,
): MonthlyBudget {
  const { incomeAmount, expenseAmount } = sumEntries(budgetEntries, getMonth(today));
  const leftAfterDuesAmount = incomeAmount - expenseAmount - totals.dueThisMonthAmount;
  return {
    incomeAmount,
    expenseAmount,
    dueAmount: totals.dueThisMonthAmount,
    paidAmount: totals.paidThisMonthAmount,
    leftAfterDuesAmount,
    freeToSpendAmount: leftAfterDuesAmount - totals.paidThisMonthAmount,
  };
}
